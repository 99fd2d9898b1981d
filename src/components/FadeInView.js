import { useTheme } from '@rneui/themed';
import { useLayoutEffect, useRef } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/**
 * Fades in each time `contentKey` changes; the first content shows at once. Reanimated skips the
 * animation under reduced motion.
 */
export function FadeInView({ contentKey, style, children }) {
  const duration = useTheme().theme.durationsMs.short;
  const shownKeyRef = useRef(contentKey);
  const opacity = useSharedValue(1);
  const animatedOpacity = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  useLayoutEffect(() => {
    if (shownKeyRef.current !== contentKey) {
      shownKeyRef.current = contentKey;
      opacity.set(0);
      opacity.set(withTiming(1, { duration }));
    }
  }, [contentKey, duration, opacity]);

  return <Animated.View style={[style, animatedOpacity]}>{children}</Animated.View>;
}
