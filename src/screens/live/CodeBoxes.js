import { SESSION_CODE_LENGTH } from '@constata/core';
import { View } from 'react-native';
import { Text } from '../../components';
import { makeStyles } from '../../theme/makeStyles';

/** One box per character of `code`. `variant` is `display`, `input` or `invalid`. */
export function CodeBoxes({ code, variant, focusedIndex, ...props }) {
  const styles = useStyles();
  return (
    <View style={styles.row} {...props}>
      {Array.from({ length: SESSION_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.box, styles[variant], index === focusedIndex && styles.focused]}
        >
          <Text
            variant="title"
            color={variant === 'display' ? 'primary' : 'text'}
            maxFontSizeMultiplier={1.2}
            isTabular
          >
            {code[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  row: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  display: { height: 50, backgroundColor: colors.primaryTint },
  input: { backgroundColor: colors.inputBackground },
  invalid: { borderWidth: 2, borderColor: colors.error },
  focused: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.card },
}));
