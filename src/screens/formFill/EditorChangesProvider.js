import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useLayoutEffect, useState } from 'react';
import { EditorChangesContext } from '../../contexts/EditorChangesContext';
import { createPathListeners } from '../../controllers/formFill/pathListeners';
import { useDraftEditor } from '../../hooks/useDraftEditor';

/**
 * Passes the editor's changes on to `children`, except while `isPaused` or under another screen.
 * An edit reaches the listeners of its own path at once, and all others in a later render.
 */
export function EditorChangesProvider({ isPaused = false, children }) {
  const editor = useDraftEditor();
  const [listeners] = useState(createPathListeners);
  const [editCount, setEditCount] = useState(0);

  useLayoutEffect(() => {
    if (!isPaused) {
      listeners.notifyAllListeners();
    }
  }, [listeners, isPaused, editCount]);

  useFocusEffect(
    useCallback(() => {
      function handleChange(edits) {
        if (edits) {
          listeners.notifyEditedPaths(edits);
          startTransition(() => setEditCount(count => count + 1));
        } else {
          listeners.notifyAllListeners();
        }
      }

      if (isPaused) {
        return undefined;
      }
      listeners.notifyAllListeners();
      return editor.subscribe(handleChange);
    }, [editor, listeners, isPaused]),
  );

  return <EditorChangesContext value={listeners.addListener}>{children}</EditorChangesContext>;
}
