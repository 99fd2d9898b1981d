import { isControllingPath, isValueFilled, resolveFieldPath } from '@constata/core';

const TYPING_PAUSE_MS = 2000;

/** Recognises consecutive keystrokes in one text answer of `form` that no condition reads. */
export function createTypingTracker(form) {
  let lastKeystroke = null;

  const isFreeText = ({ fieldPath, value }) =>
    isValueFilled(value) &&
    resolveFieldPath(form, fieldPath).field.type === 'text' &&
    !isControllingPath(form, fieldPath);

  return {
    /** The listener for the editor's `onEdits`. */
    recordEdits({ edits, origin }) {
      const isKeystroke = origin === 'user' && edits.length === 1 && isFreeText(edits[0]);
      lastKeystroke = isKeystroke ? { fieldPath: edits[0].fieldPath, timeMs: Date.now() } : null;
    },

    isContinuation: edits =>
      edits.length === 1 &&
      edits[0].fieldPath === lastKeystroke?.fieldPath &&
      Date.now() - lastKeystroke.timeMs < TYPING_PAUSE_MS,
  };
}
