import { useTheme } from '@rneui/themed';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { makeStyles } from '../theme/makeStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';
import { Touchable } from './Touchable';

// A strip does not scroll away, so at the largest text size it would cover the content.
const STRIP_MAX_FONT_SCALE = 1.4;

/**
 * A full-width strip under the header, or with `isInset` a rounded notice within the content.
 * `tone` may also be `inverse`. `action` is `{ label, onPress }`.
 */
export function Banner({
  title,
  message,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  action,
  isInset = false,
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  useAnnouncement([title, message].filter(Boolean).join('. '));

  const isInverse = tone === 'inverse';
  const color = isInverse ? 'onInverse' : tone;
  const backgroundColor = isInverse ? colors.inverse : colors[`${tone}Tint`];
  const maxFontSizeMultiplier = isInset ? undefined : STRIP_MAX_FONT_SCALE;
  const textProps = { variant: 'secondary', color, maxFontSizeMultiplier };

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, isInset && styles.inset, { backgroundColor }, style]}
    >
      <View style={styles.content}>
        <Icon
          name={icon}
          size={18}
          allowFontScaling
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          color={color}
          style={styles.icon}
        />
        <View style={styles.texts}>
          {Boolean(title) && (
            <Text {...textProps} weight="bold" style={styles.text}>
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text {...textProps} weight="medium" style={styles.text}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text {...textProps} weight="bold" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ radii, sizes, spacing }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  inset: { paddingHorizontal: spacing.md, paddingVertical: spacing.md, borderRadius: radii.button },
  content: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  icon: { marginTop: 1 },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  text: { flexShrink: 1 },
  // The touch target reaches into the banner's padding.
  action: { minWidth: sizes.touchTarget, marginVertical: -spacing.md, paddingVertical: spacing.md },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
}));
