import { useEffect, useRef, useState } from 'react';
import { Modal, Platform, useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTranslation } from '../hooks/useTranslation';
import { makeStyles } from '../theme/makeStyles';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_HEIGHT_RATIO = 0.84;
const ORIENTATIONS = ['portrait', 'landscape'];
// The close button offers the same action to screen readers and keyboards.
const BACKDROP_PROPS = { accessible: false, 'aria-hidden': true, tabIndex: -1 };

/**
 * The children scroll, within the page gutter unless `isPadded` is false. With `hasList` the sheet
 * takes its full height and the child is a List. `header` (a search input) and `footer` stay fixed.
 */
export function SheetPanel({
  isOpen,
  title,
  subtitle,
  header,
  footer,
  hasList = false,
  isPadded = true,
  onClose,
  onHidden,
  children,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const sheetRef = useRef(null);
  const [isModalVisible, setIsModalVisible] = useState(true);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;

  // ActionSheet keeps the callbacks of an earlier render, and also calls them for `hide()`.
  const onCloseRef = useRef(null);
  const requestClose = () => onCloseRef.current?.();
  useEffect(() => {
    onCloseRef.current = isOpen ? onClose : null;
  });

  useEffect(() => {
    if (isOpen) {
      sheetRef.current.show();
    } else {
      sheetRef.current.hide();
    }
  }, [isOpen]);

  // iOS dismisses a modal asynchronously, and would present a picker on it until `onDismiss`.
  const hideModal = Platform.OS === 'ios' ? () => setIsModalVisible(false) : onHidden;

  // ActionSheet's own Modal cannot be given an accessible name.
  return (
    <Modal
      aria-label={title}
      visible={isModalVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={requestClose}
      onDismiss={onHidden}
    >
      <GestureHandlerRootView>
        <ActionSheet
          ref={sheetRef}
          isModal={false}
          closeOnPressBack={false}
          gestureEnabled={!hasList}
          defaultOverlayOpacity={0.5}
          backdropProps={BACKDROP_PROPS}
          containerStyle={styles.container}
          indicatorStyle={styles.indicator}
          onBeforeClose={requestClose}
          onClose={hideModal}
        >
          <View
            onAccessibilityEscape={requestClose}
            style={[
              styles.panel,
              hasList ? [styles.listPanel, { height: maxHeight }] : { maxHeight },
            ]}
          >
            <View style={styles.titleRow}>
              <View style={styles.fill}>
                <Text
                  role="heading"
                  variant="heading"
                  numberOfLines={4}
                  maxFontSizeMultiplier={1.7}
                >
                  {title}
                </Text>
                {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
              </View>
              <IconButton icon="close" label={t('close')} onPress={requestClose} />
            </View>
            {Boolean(header) && <View style={styles.header}>{header}</View>}
            {hasList ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                tabIndex={0}
                contentContainerStyle={isPadded ? styles.paddedContent : styles.rowContent}
              >
                {children}
              </ScrollView>
            )}
            {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
          </View>
        </ActionSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  container: {
    maxWidth: sizes.contentMaxWidth,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  indicator: {
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: 0,
    backgroundColor: colors.strongBorder,
  },
  panel: { flexShrink: 1 },
  listPanel: { paddingTop: spacing.sm },
  fill: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  paddedContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  rowContent: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
}));
