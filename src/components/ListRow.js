import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { makeStyles } from '../theme/makeStyles';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

// At a larger scale, a long German word no longer fits on one line.
const MAX_TITLE_SCALE = 1.7;

/**
 * A row for a Card or a Sheet. With `onPress` it is a button with a chevron, which `trailing`
 * replaces (null removes it). With `isSelected` it is a radio button with a check mark. Large text
 * takes the space of `icon`.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'primary',
  iconSize = 40,
  leading,
  trailing,
  isSelected,
  style,
  ...props
}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const Container = props.onPress ? Touchable : View;
  const isChoice = isSelected !== undefined;
  const choiceProps = isChoice && { role: 'radio', 'aria-checked': isSelected };
  const hasChevron = Boolean(props.onPress) && !isChoice && trailing === undefined;

  return (
    <Container
      style={[styles.row, isSelected && styles.selected, style]}
      {...choiceProps}
      {...props}
    >
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} size={iconSize} />}
      {leading}
      <View style={styles.texts}>
        <Text
          variant="label"
          weight={isChoice && !isSelected ? 'medium' : 'semiBold'}
          color={tone === 'error' ? 'error' : 'text'}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      </View>
      {trailing}
      {isSelected && <Icon name="checkmark-circle" size={22} color="primary" />}
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </Container>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  selected: { backgroundColor: colors.primaryTint },
  texts: { flex: 1, gap: 1 },
}));
