import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/**
 * One line of a review: `label` and `caption` on the left, `value` on the right or, if it is long,
 * below. Consecutive rows from `isFirst` to `isLast` form a card. `children` follow the line.
 */
export function ReviewRow({
  label,
  caption,
  value,
  isFirst,
  isLast,
  isHeading,
  onPress,
  children,
}) {
  const styles = useStyles();
  const Line = onPress ? Touchable : View;
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        isHeading && styles.heading,
      ]}
    >
      <Line onPress={onPress} style={[styles.line, isHeading && styles.headingLine]}>
        <View style={styles.labels}>
          <Text
            variant="secondary"
            weight={caption || isHeading ? 'semiBold' : 'regular'}
            color={caption ? 'text' : 'secondaryText'}
          >
            {label}
          </Text>
          {Boolean(caption) && <Text variant="caption">{caption}</Text>}
        </View>
        {value}
      </Line>
      {children && <View style={styles.details}>{children}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  heading: { backgroundColor: colors.inputBackground },
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  headingLine: { minHeight: 0, paddingVertical: 6 },
  labels: { flexShrink: 1 },
  details: { gap: spacing.sm, paddingHorizontal: 14, paddingBottom: spacing.md },
}));
