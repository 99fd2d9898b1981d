import { makeStyles, Skeleton as BaseSkeleton } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Card } from './Card';

/** One pulsing placeholder block. */
export function Skeleton({ width, height = 14, style }) {
  const styles = useStyles();
  return (
    <BaseSkeleton
      aria-hidden
      animation={useReducedMotion() ? 'none' : 'pulse'}
      width={width}
      height={height}
      style={[styles.block, style]}
      skeletonStyle={styles.pulse}
    />
  );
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
  pulse: { backgroundColor: colors.inputBackground },
  cards: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center' },
  tile: { borderRadius: radii.button },
  lines: { flex: 1, gap: spacing.sm },
}));
