import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { Touchable } from './Touchable';

/** A button when it has `onPress`. `isPadded={false}` suits a stack of ListRows. */
export function Card({ isPadded = true, hasError = false, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isPadded && styles.padded, hasError && styles.invalid, style]}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    ...shadows.card,
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  padded: { gap: spacing.md, padding: 14 },
  invalid: { borderColor: colors.error },
}));
