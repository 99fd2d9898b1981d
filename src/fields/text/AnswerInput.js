import { useLayoutEffect, useRef, useState } from 'react';
import { InputBox } from '../../components';
import { mapCursorIndex } from './mapCursorIndex';

/**
 * An InputBox whose cursor stays at its character when another participant changes `value`.
 * `formatText` reformats typed text, again without moving the cursor.
 */
export function AnswerInput({ value, formatText, onChangeText, onBlur, ...props }) {
  const shownTextRef = useRef(value);
  const selectionRef = useRef(null);
  const typedCursorIndexRef = useRef(undefined);
  const isCursorPendingRef = useRef(false);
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

  useLayoutEffect(() => {
    isCursorPendingRef.current = false;
  });

  function recordSelection(selection) {
    selectionRef.current = selection;
    setRestoredSelection(undefined);
  }

  // React Native reports the cursor in the change event; a DOM input holds it on the target.
  function recordTypedCursor({ nativeEvent, target }) {
    typedCursorIndexRef.current = nativeEvent.selection?.end ?? target.selectionEnd;
  }

  function handleChangeText(typedText) {
    const text = formatText?.(typedText) ?? typedText;
    shownTextRef.current = text;
    if (text === typedText) {
      setRestoredSelection(undefined);
    } else {
      const cursorIndex = formatText(typedText.slice(0, typedCursorIndexRef.current)).length;
      isCursorPendingRef.current = true;
      setRestoredSelection({ start: cursorIndex, end: cursorIndex });
    }
    onChangeText(text);
  }

  // A phone reports the cursor in the unformatted text in the same batch as the change.
  function handleSelectionChange({ nativeEvent }) {
    if (!isCursorPendingRef.current) {
      recordSelection(nativeEvent.selection);
    }
  }

  function handleBlur() {
    recordSelection(null);
    onBlur();
  }

  return (
    <InputBox
      value={value}
      selection={restoredSelection}
      onChange={recordTypedCursor}
      onChangeText={handleChangeText}
      onSelectionChange={handleSelectionChange}
      onBlur={handleBlur}
      {...props}
    />
  );
}
