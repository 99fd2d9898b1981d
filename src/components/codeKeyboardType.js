import { Platform } from 'react-native';

/** Latin letters without word suggestions, whose composing text breaks a reformatted input. */
export const CODE_KEYBOARD_TYPE = Platform.select({
  ios: 'ascii-capable',
  android: 'visible-password',
});
