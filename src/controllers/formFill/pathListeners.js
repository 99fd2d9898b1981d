import { isPathWithin } from '@constata/core';
import { createListenerSet } from '../../utils/createListenerSet';

function isPathEdited(fieldPath, edits) {
  return edits.some(
    edit => isPathWithin(edit.fieldPath, fieldPath) || isPathWithin(fieldPath, edit.fieldPath),
  );
}

/** Holds listeners, each optionally with the `fieldPath` whose value it shows. */
export function createPathListeners() {
  const allListeners = createListenerSet();
  const editListeners = createListenerSet();

  function addListener(listener, fieldPath) {
    const removeListener = allListeners.addListener(listener);
    if (!fieldPath) {
      return removeListener;
    }
    const removeEditListener = editListeners.addListener(
      edits => isPathEdited(fieldPath, edits) && listener(),
    );
    return () => {
      removeListener();
      removeEditListener();
    };
  }

  return {
    addListener,
    notifyAllListeners: allListeners.notifyListeners,
    /** Calls each listener whose `fieldPath` is, contains or is part of a path in `edits`. */
    notifyEditedPaths: editListeners.notifyListeners,
  };
}
