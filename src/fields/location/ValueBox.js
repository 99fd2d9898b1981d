import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';

/** A row in the shape of a filled input: `children` on the left, `actions` on the right. */
export function ValueBox({ children, actions }) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.content}>{children}</View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.input,
    backgroundColor: colors.inputBackground,
  },
  content: {
    minHeight: sizes.input,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  actions: { flexDirection: 'row' },
}));
