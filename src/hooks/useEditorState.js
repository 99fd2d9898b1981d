import isEqual from 'fast-deep-equal';
import { useCallback, useContext, useRef, useSyncExternalStore } from 'react';
import { EditorChangesContext } from '../contexts/EditorChangesContext';
import { useDraftEditor } from './useDraftEditor';

/**
 * Returns `selectState(editor)` and re-renders only when that result differs in content. An edit
 * at `fieldPath` renders at once. Any other edit renders later, after the edited field.
 */
export function useEditorState(selectState, fieldPath) {
  const editor = useDraftEditor();
  const addListener = useContext(EditorChangesContext);
  const snapshotRef = useRef(undefined);
  const subscribe = useCallback(
    listener => addListener(listener, fieldPath),
    [addListener, fieldPath],
  );

  return useSyncExternalStore(subscribe, () => {
    const snapshot = selectState(editor);
    if (!isEqual(snapshot, snapshotRef.current)) {
      snapshotRef.current = snapshot;
    }
    return snapshotRef.current;
  });
}

export function useFieldValue(fieldPath) {
  return useEditorState(editor => editor.getValue(fieldPath), fieldPath);
}
