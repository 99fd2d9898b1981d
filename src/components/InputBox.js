import { useTheme } from '@rneui/themed';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { Icon } from './Icon';

/** A filled input. Other props, `ref` and `aria-label` included, go to the TextInput. */
export function InputBox({
  hasError = false,
  isReadOnly = false,
  icon,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { theme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View
      style={[
        styles.box,
        style,
        isFocused && styles.focused,
        isReadOnly && styles.readOnly,
        hasError && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} color="secondaryText" style={styles.icon} />}
      <TextInput
        aria-invalid={hasError}
        readOnly={isReadOnly}
        keyboardAppearance={theme.mode}
        placeholderTextColor={theme.colors.secondaryText}
        cursorColor={theme.colors.primary}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
        {...inputProps}
      />
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const BORDER_WIDTH = 2;

const useStyles = makeStyles(({ colors, fonts, radii, sizes, spacing, typography }) => ({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.inputBackground,
    borderRadius: radii.input,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.inputBackground,
  },
  focused: { backgroundColor: colors.card, borderColor: colors.primary },
  // Grey text would look like a placeholder, so the box loses its fill instead.
  readOnly: { backgroundColor: colors.card, borderColor: colors.inputBackground },
  invalid: { borderColor: colors.error },
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2 * BORDER_WIDTH,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 92, paddingTop: spacing.md, textAlignVertical: 'top' },
  trailing: { minWidth: sizes.touchTarget, alignItems: 'center' },
}));
