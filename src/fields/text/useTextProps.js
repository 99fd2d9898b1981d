import { useRef, useState } from 'react';
import { useEditorState } from '../../hooks/useEditorState';

/**
 * Returns the props that connect an input to the text answer at `fieldPath`. A controlled input
 * renders on each keystroke and writes its text back to the native view, so `value` is undefined
 * for as long as the answer is exactly what was typed into the empty input.
 *
 * `defaultValue` cannot extend this to a stored answer: both platforms reset the native text to it,
 * for example when the colour scheme changes.
 */
export function useTextProps(fieldPath, onChange) {
  const typedTextRef = useRef('');
  const [isControlled, setIsControlled] = useState(false);
  const value = useEditorState(editor => {
    const answer = editor.getValue(fieldPath) ?? '';
    return isControlled || answer !== typedTextRef.current ? answer : undefined;
  }, fieldPath);
  if (value !== undefined && !isControlled) {
    setIsControlled(true);
  }

  async function onChangeText(text) {
    typedTextRef.current = text;
    if (!(await onChange(text === '' ? null : text))) {
      setIsControlled(true);
    }
  }

  return { value, onChangeText };
}
