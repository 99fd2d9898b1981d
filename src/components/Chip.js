import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Section tabs do not scroll away, so at the largest text size they would crowd out the fields.
const MAX_FONT_SCALE = 1.4;

/** A selectable pill. `role` is `tab` or `radio`. */
export function Chip({ label, icon, iconColor, role = 'tab', isSelected = false, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'secondaryText';
  const stateProps = { [role === 'tab' ? 'aria-selected' : 'aria-checked']: isSelected };
  return (
    <Touchable role={role} style={styles.target} {...stateProps} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={iconColor ?? color} />}
        <Text
          variant="secondary"
          weight={isSelected ? 'semiBold' : 'medium'}
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.primaryTint },
}));
