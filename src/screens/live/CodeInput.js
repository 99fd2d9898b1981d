import { parseSessionCodeInput, SESSION_CODE_LENGTH } from '@constata/core';
import { useTheme } from '@rneui/themed';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { CODE_KEYBOARD_TYPE } from '../../components/keyboardTypes';
import { makeStyles } from '../../theme/makeStyles';
import { CodeBoxes } from './CodeBoxes';

/**
 * One invisible input over the boxes, so that pasting and screen readers work as in any input.
 * `onChange` receives `{ code, instanceHost? }`.
 */
export function CodeInput({ code, hasError, onChange, ...inputProps }) {
  const styles = useStyles();
  const { mode } = useTheme().theme;
  const [isFocused, setIsFocused] = useState(false);
  const nextIndex = Math.min(code.length, SESSION_CODE_LENGTH - 1);

  // A pasted code or link replaces what was typed before it.
  function handleTextChange(text) {
    const addedText = text.startsWith(code) ? text.slice(code.length) : text;
    onChange(parseSessionCodeInput(addedText.length >= SESSION_CODE_LENGTH ? addedText : text));
  }

  return (
    <View>
      <CodeBoxes
        aria-hidden
        code={code}
        variant={hasError ? 'invalid' : 'input'}
        focusedIndex={isFocused && !hasError ? nextIndex : null}
      />
      <TextInput
        aria-invalid={hasError}
        value={code}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        caretHidden
        keyboardAppearance={mode}
        keyboardType={CODE_KEYBOARD_TYPE}
        style={styles.input}
        onChangeText={handleTextChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.card },
}));
