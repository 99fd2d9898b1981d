import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

// Leaves room for suggestions and messages between the focused input and the keyboard.
const KEYBOARD_CLEARANCE = 120;

/** Scrolls field cards, and keeps the focused input above the keyboard. */
export function FieldScrollView(props) {
  return (
    <KeyboardAwareScrollView
      testID="field-list"
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}
