import { useTheme } from '@rneui/themed';
import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useEditorState } from '../../hooks/useEditorState';

/**
 * Returns the props that connect an input to the text answer at `fieldPath`. A controlled input
 * renders on each keystroke and writes its text back to the native view. This one is controlled
 * only once the answer has differed from the typed text: after a refused or a remote edit.
 */
export function useTextProps(fieldPath, onChange) {
  const editor = useDraftEditor();
  const getAnswer = () => editor.getValue(fieldPath) ?? '';
  const typedTextRef = useRef(getAnswer());
  const [isControlled, setIsControlled] = useState(false);
  const value = useEditorState(() =>
    isControlled || getAnswer() !== typedTextRef.current ? getAnswer() : undefined,
  );
  if (value !== undefined && !isControlled) {
    setIsControlled(true);
  }

  // A new colour or font scale resets the native text to `defaultValue`, so both must refresh it.
  useTheme();
  useWindowDimensions();

  async function onChangeText(text) {
    typedTextRef.current = text;
    if (!(await onChange(text === '' ? null : text))) {
      setIsControlled(true);
    }
  }

  return isControlled ? { value, onChangeText } : { defaultValue: getAnswer(), onChangeText };
}
