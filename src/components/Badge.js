import { memo } from 'react';
import { View } from 'react-native';
import { makeStyles, mapToStyles } from '../theme/makeStyles';
import { Icon } from './Icon';
import { Text } from './Text';

/** A small pill that shows a count or a status. */
export const Badge = memo(({ label, tone = 'primary', icon, style, ...props }) => {
  const styles = useStyles();
  const backgroundStyles = useBackgroundStyles();
  return (
    <View style={[styles.badge, backgroundStyles[`${tone}Tint`], style]} {...props}>
      {icon && <Icon name={icon} size={14} allowFontScaling color={tone} />}
      <Text variant="caption" weight="semiBold" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const useBackgroundStyles = makeStyles(({ colors }) => mapToStyles(colors, 'backgroundColor'));

const useStyles = makeStyles(({ radii, spacing }) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
}));
