import { useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { DeferredMount } from '../../components';
import { FieldCard } from '../../fields/FieldCard';
import { FieldErrorBoundary } from '../../fields/FieldErrorBoundary';
import { makeStyles } from '../../theme/makeStyles';
import { FieldScrollView } from './FieldScrollView';

// Cards that grow, appear or vanish above the visible ones must not move what the user is reading.
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

/**
 * The cards of one row's `cellPaths`, scrolled to `highlightedPath`. A row has at most 30 cells, so
 * they are not virtualised.
 */
export function CellList({ cellPaths, highlightedPath, onEdits }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  const hasScrolledRef = useRef(false);

  function scrollToCard({ nativeEvent }) {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    }
  }

  // The editor starts to slide in with its first card, and the others are mounted meanwhile.
  // Android would clamp a scroll to the height of that one card.
  return (
    <FieldScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      contentContainerStyle={styles.content}
      onScrollBeginDrag={Keyboard.dismiss}
    >
      {cellPaths.map((cellPath, index) => {
        const isHighlighted = cellPath === highlightedPath;
        return (
          <DeferredMount key={cellPath} isImmediate={index === 0 || Boolean(highlightedPath)}>
            <View style={styles.item} onLayout={isHighlighted ? scrollToCard : null}>
              <FieldErrorBoundary fieldPath={cellPath}>
                <FieldCard fieldPath={cellPath} isHighlighted={isHighlighted} onEdits={onEdits} />
              </FieldErrorBoundary>
            </View>
          </DeferredMount>
        );
      })}
    </FieldScrollView>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  item: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingTop: spacing.md,
  },
}));
