import { useTheme } from '@rneui/themed';
import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Fades in when it mounts. Reanimated skips the animation under reduced motion. */
export function FadeInView({ style, children }) {
  const duration = useTheme().theme.durationsMs.short;
  const opacity = useSharedValue(0);
  const animatedOpacity = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  useEffect(() => {
    opacity.set(withTiming(1, { duration }));
  }, [duration, opacity]);

  return <Animated.View style={[style, animatedOpacity]}>{children}</Animated.View>;
}
