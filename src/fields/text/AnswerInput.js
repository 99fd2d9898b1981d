import { useLayoutEffect, useRef, useState } from 'react';
import { TextField } from '../../components';
import { mapCursorIndex } from './mapCursorIndex';

/** A TextField whose cursor stays at its character when another participant changes `value`. */
export function AnswerInput({ value, onChangeText, onBlur, ...props }) {
  const shownTextRef = useRef(value);
  const selectionRef = useRef(null);
  // The selection is controlled only from an outside change until the user's next input.
  const [restoredSelection, setRestoredSelection] = useState(undefined);

  useLayoutEffect(() => {
    const previousText = shownTextRef.current;
    shownTextRef.current = value;
    if (selectionRef.current && value !== previousText) {
      selectionRef.current = {
        start: mapCursorIndex(selectionRef.current.start, previousText, value),
        end: mapCursorIndex(selectionRef.current.end, previousText, value),
      };
      setRestoredSelection(selectionRef.current);
    }
  }, [value]);

  function recordSelection(selection) {
    selectionRef.current = selection;
    setRestoredSelection(undefined);
  }

  function handleChangeText(text) {
    shownTextRef.current = text;
    setRestoredSelection(undefined);
    onChangeText(text);
  }

  function handleBlur() {
    recordSelection(null);
    onBlur();
  }

  return (
    <TextField
      value={value}
      selection={restoredSelection}
      onChangeText={handleChangeText}
      onSelectionChange={event => recordSelection(event.nativeEvent.selection)}
      onBlur={handleBlur}
      {...props}
    />
  );
}
