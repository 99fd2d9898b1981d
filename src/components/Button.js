import { useIsLargeText } from '../hooks/useIsLargeText';
import { makeStyles } from '../theme/makeStyles';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  outline: 'primary',
  tinted: 'primary',
  text: 'primary',
  danger: 'onPrimary',
  dangerOutline: 'error',
  dangerText: 'error',
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isLoading && styles.loading,
        style,
      ]}
      {...props}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && !isLargeText && (
        <Icon name={icon} color={color} size={isCompact ? 18 : 20} />
      )}
      <Text
        variant={isCompact ? 'secondary' : 'label'}
        weight="semiBold"
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  loading: { opacity: 1 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.primary },
  tinted: { backgroundColor: colors.primaryTint },
  text: { minHeight: sizes.touchTarget },
  danger: { backgroundColor: colors.error },
  dangerOutline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.error },
  dangerText: { minHeight: sizes.touchTarget },
}));
