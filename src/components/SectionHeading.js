import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { Badge } from './Badge';
import { Text } from './Text';

/** `badge` is a count or a short text; `trailing` is a control at the right edge. */
export function SectionHeading({ title, badge, trailing, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" aria-level={2} variant="label" style={styles.title}>
        {title}
      </Text>
      {Boolean(badge) && <Badge label={badge} />}
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingLeft: 2,
  },
  title: { flexShrink: 1 },
  // The control's touch target must not make this heading taller than the others.
  trailing: { marginLeft: 'auto', marginVertical: -10, marginRight: -spacing.sm },
}));
