import { Platform } from 'react-native';

/** Latin letters without word suggestions, whose composing text breaks a reformatted input. */
export const CODE_KEYBOARD_TYPE = Platform.select({
  ios: 'ascii-capable',
  android: 'visible-password',
});

/** Digits with the minus sign and separators, which the decimal pad lacks. */
export const NUMERIC_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});
