import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Runs a Sheet in which the user picks a field's value. `onChange` is called after the sheet has
 * gone, because an edit may ask for confirmation and iOS presents one modal at a time.
 */
export function usePickerSheet({ onChange, onFocus, onBlur }) {
  const [isOpen, setIsOpen] = useState(false);
  const pickRef = useRef(null);

  function openSheet() {
    Keyboard.dismiss();
    pickRef.current = null;
    setIsOpen(true);
    onFocus();
  }

  function pickValue(value) {
    pickRef.current = { value };
    setIsOpen(false);
  }

  function applyPick() {
    if (pickRef.current) {
      onChange(pickRef.current.value);
    }
    onBlur();
  }

  const sheetProps = { isOpen, onClose: () => setIsOpen(false), onHidden: applyPick };
  return { sheetProps, openSheet, pickValue };
}
