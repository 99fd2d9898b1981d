import { useTheme } from '@rneui/themed';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Icon, Spinner } from '../../components';

const STAGGER_MS = 90;

/** Two discs and an icon that grow into view one after another. Without `icon` it shows a spinner. */
export function StatusMark({ tone, icon }) {
  const { colors } = useTheme().theme;
  // The warning colour is a brown for text, too dull as a large surface.
  const [discColor, iconColor] = tone === 'warning' ? ['amber', 'black'] : [tone, 'onPrimary'];
  return (
    <View aria-hidden style={styles.mark}>
      <GrowingLayer index={1} style={[styles.halo, { backgroundColor: colors[`${tone}Tint`] }]} />
      <GrowingLayer index={0} style={[styles.disc, { backgroundColor: colors[discColor] }]} />
      <GrowingLayer index={2}>
        {icon ? (
          <Icon name={icon} size={44} color={iconColor} />
        ) : (
          <Spinner size="large" color={iconColor} />
        )}
      </GrowingLayer>
    </View>
  );
}

// Reanimated skips the animation under reduced motion.
function GrowingLayer({ index, style, children }) {
  const duration = useTheme().theme.durationsMs.long;
  const scale = useSharedValue(0);
  const animatedScale = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }), [scale]);

  useEffect(() => {
    const easing = Easing.out(Easing.back(2));
    scale.set(withDelay(index * STAGGER_MS, withTiming(1, { duration, easing })));
  }, [duration, index, scale]);

  return <Animated.View style={[style, animatedScale]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  mark: { width: 120, height: 120, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', width: 120, height: 120, borderRadius: 60 },
  disc: { position: 'absolute', width: 84, height: 84, borderRadius: 42 },
});
