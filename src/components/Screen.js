import { useTheme } from '@rneui/themed';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/makeStyles';

/**
 * The frame of a screen: `header` (with any banner) on top, `footer` above the home bar or the
 * keyboard. Scrollable content gets the page gutter. With `isScrollable={false}` the children fill
 * the screen and handle the bottom inset themselves, as List does. `hasFooterEdge` draws the line
 * above the footer for such children that scroll.
 */
export function Screen({
  header,
  footer,
  background = 'background',
  isScrollable = true,
  hasFooterEdge = false,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const { colors, spacing } = useTheme().theme;
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  const isFooterEdgeShown = hasFooterEdge || Math.floor(contentHeight) > Math.ceil(viewportHeight);
  const surface = { backgroundColor: colors[background] };
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottomPadding = { paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) };

  return (
    <View style={[styles.fill, surface]}>
      {header}
      <View style={[styles.fill, sideInsets]}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={(footer ? footerHeight : 0) + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            contentContainerStyle={[styles.column, styles.content, bottomPadding, contentStyle]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {Boolean(footer) && (
          <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            style={[
              surface,
              isFooterEdgeShown && styles.footerEdge,
              { paddingBottom: insets.bottom },
            ]}
          >
            <View
              style={[styles.column, styles.footer]}
              onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footerEdge: { borderTopWidth: 1, borderTopColor: colors.border },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
