import { useFocusEffect } from '@react-navigation/native';
import { useTheme } from '@rneui/themed';
import { useCallback, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { makeStyles } from '../../theme/makeStyles';

const SCROLL_EVENT_INTERVAL_MS = 50;

/**
 * Scrolls `tabs` horizontally and centres the one at `selectedIndex`. `renderTab(tab, ref)` must
 * attach `ref`. Tabs are mounted as they come within reach, and then stay mounted.
 */
export function TabStrip({ tabs, selectedIndex, renderTab }) {
  const styles = useStyles();
  const minTabWidth = useTheme().theme.sizes.touchTarget;
  const isMotionReduced = useReducedMotion();
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const selectedTabRef = useRef(null);
  const [maxPageIndex, setMaxPageIndex] = useState(0);

  const maxTabsPerPage = Math.ceil(width / minTabWidth);
  const tabCount = Math.max(selectedIndex, maxPageIndex * maxTabsPerPage) + maxTabsPerPage;

  function recordOffset({ nativeEvent }) {
    const pageIndex = Math.ceil(nativeEvent.contentOffset.x / width);
    setMaxPageIndex(index => Math.max(index, pageIndex));
  }

  // A covered screen has no layout, so it scrolls when it is shown again.
  useFocusEffect(
    useCallback(() => {
      const scrollTo = x => scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
      if (selectedIndex >= 0) {
        selectedTabRef.current.measureLayout(contentRef.current, (x, _y, tabWidth) =>
          scrollTo(Math.max(x + (tabWidth - width) / 2, 0)),
        );
      }
    }, [selectedIndex, width, isMotionReduced]),
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      contentContainerStyle={styles.content}
      onScroll={recordOffset}
    >
      {tabs
        .slice(0, tabCount)
        .map((tab, index) => renderTab(tab, index === selectedIndex ? selectedTabRef : null))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.sm },
}));
