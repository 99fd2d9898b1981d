import { getValueAtPath, isControllingPath, isValueFilled, resolveFieldPath } from '@constata/core';

const TYPING_PAUSE_MS = 2000;

/** Recognises consecutive keystrokes in one text answer of `form` that no condition reads. */
export function createTypingTracker(form) {
  let lastKeystroke = null;

  const isTextChange = ({ fieldPath, value }, previousValues) =>
    isValueFilled(value) &&
    value !== getValueAtPath(form, previousValues, fieldPath) &&
    resolveFieldPath(form, fieldPath).field.type === 'text' &&
    !isControllingPath(form, fieldPath);

  return {
    /** The listener for the editor's `onEdits`. */
    recordEdits({ edits, origin, previousValues }) {
      const isKeystroke =
        origin === 'user' && edits.length === 1 && isTextChange(edits[0], previousValues);
      lastKeystroke = isKeystroke ? { fieldPath: edits[0].fieldPath, timeMs: Date.now() } : null;
    },

    isContinuation: edits =>
      edits.length === 1 &&
      edits[0].fieldPath === lastKeystroke?.fieldPath &&
      Date.now() - lastKeystroke.timeMs < TYPING_PAUSE_MS,
  };
}
