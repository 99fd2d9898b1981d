import isEqual from 'fast-deep-equal';
import { useRef, useSyncExternalStore } from 'react';
import { useDraftEditor } from './useDraftEditor';

/** Returns `selectState(editor)` and re-renders only when that result differs in content. */
export function useEditorState(selectState) {
  const editor = useDraftEditor();
  const snapshotRef = useRef(undefined);

  return useSyncExternalStore(editor.subscribe, () => {
    const snapshot = selectState(editor);
    if (!isEqual(snapshot, snapshotRef.current)) {
      snapshotRef.current = snapshot;
    }
    return snapshotRef.current;
  });
}
