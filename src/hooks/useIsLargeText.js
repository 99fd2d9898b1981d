import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** Returns whether the phone's text size needs the space that decoration takes. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
