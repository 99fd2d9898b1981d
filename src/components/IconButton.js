import { makeStyles } from '../theme/makeStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'secondaryText',
  tinted: 'primary',
  primary: 'onPrimary',
};

/** A round button. `label` is its accessible name. */
export function IconButton({ icon, label, variant = 'plain', color, size = 22, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} size={size} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  tinted: { backgroundColor: colors.primaryTint },
  primary: { backgroundColor: colors.primary },
}));
