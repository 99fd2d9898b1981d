import { useTheme } from '@rneui/themed';
import { Text as NativeText, StyleSheet } from 'react-native';

const SECONDARY_VARIANTS = ['secondary', 'caption'];

/** `variant`, `weight` and `color` are keys of the theme's typography, fonts and colors. */
export function Text({ variant = 'body', weight, color, isCentered, isTabular, style, ...props }) {
  const { theme } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'secondaryText' : 'text';
  return (
    <NativeText
      style={[
        theme.typography[variant],
        { color: theme.colors[color ?? defaultColor] },
        weight && { fontFamily: theme.fonts[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
