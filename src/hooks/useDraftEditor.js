import { useContext } from 'react';
import { DraftEditorContext } from '../contexts/DraftEditorContext';

/** Returns the editor of the open draft. The screen must be wrapped in withDraftEditor. */
export function useDraftEditor() {
  return useContext(DraftEditorContext);
}
