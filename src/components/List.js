import { useTheme } from '@rneui/themed';
import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// FlashList would otherwise keep the old first row in place and hide rows added above it.
const NO_SCROLL_ANCHOR = { disabled: true };

/** A FlashList with the page gutter that ends clear of the home bar. */
export const List = memo(({ contentContainerStyle, ...props }) => {
  const { spacing } = useTheme().theme;
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.lg + insets.bottom,
        ...contentContainerStyle,
      }}
      {...props}
    />
  );
});
