import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTranslation } from '../hooks/useTranslation';
import { makeStyles } from '../theme/makeStyles';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;

/** One pulsing placeholder block. RNEUI's Skeleton keeps animating after it is unmounted. */
export function Skeleton({ width = '100%', height = 14, style }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const animatedOpacity = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return <Animated.View style={[styles.block, { width, height }, style, animatedOpacity]} />;
}

/** The loading state of a list of cards. */
export function SkeletonCards({ count = 4, style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={[styles.cards, style]}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={44} height={44} style={styles.tile} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '70%' : '55%'} />
            <Skeleton width="40%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  block: { borderRadius: 6, backgroundColor: colors.neutralTint },
  cards: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center' },
  tile: { borderRadius: radii.button },
  lines: { flex: 1, gap: spacing.sm },
}));
