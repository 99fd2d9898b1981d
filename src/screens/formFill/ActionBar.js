import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme/makeStyles';

/** A row of buttons above the home bar. The keyboard covers it, which leaves more room for fields. */
export function ActionBar({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  buttons: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
