import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { DraftEditorContext } from '../../contexts/DraftEditorContext';
import { createListenerSet } from '../../utils/createListenerSet';

/** Provides `editor` with a `subscribe` that is silent while `isPaused` or under another screen. */
export function PausableEditorProvider({ editor, isPaused = false, children }) {
  const [listeners] = useState(createListenerSet);
  // A spread would evaluate the editor's getters only once.
  const value = useMemo(
    () => Object.create(editor, { subscribe: { value: listeners.addListener } }),
    [editor, listeners],
  );

  useFocusEffect(
    useCallback(() => {
      if (isPaused) {
        return undefined;
      }
      listeners.notifyListeners();
      return editor.subscribe(listeners.notifyListeners);
    }, [editor, listeners, isPaused]),
  );

  return <DraftEditorContext value={value}>{children}</DraftEditorContext>;
}
