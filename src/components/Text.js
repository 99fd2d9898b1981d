import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { makeStyles, mapToStyles } from '../theme/makeStyles';

const SECONDARY_VARIANTS = ['secondary', 'caption'];

/** `variant`, `weight` and `color` are keys of the theme's typography, fonts and colors. */
export const Text = memo(
  ({ variant = 'body', weight, color, isCentered, isTabular, style, ...props }) => {
    const variantStyles = useVariantStyles();
    const colorStyles = useColorStyles();
    const weightStyles = useWeightStyles();
    const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'secondaryText' : 'text';
    return (
      <NativeText
        style={[
          variantStyles[variant],
          colorStyles[color ?? defaultColor],
          weightStyles[weight],
          isCentered && styles.centered,
          isTabular && styles.tabular,
          style,
        ]}
        {...props}
      />
    );
  },
);

const useVariantStyles = makeStyles(({ typography }) => typography);
const useColorStyles = makeStyles(({ colors }) => mapToStyles(colors, 'color'));
const useWeightStyles = makeStyles(({ fonts }) => mapToStyles(fonts, 'fontFamily'));

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
