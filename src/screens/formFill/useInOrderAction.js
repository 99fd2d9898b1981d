import { useMemo, useState } from 'react';
import {
  buildInOrderEdits,
  buildUndoEdits,
  findInOrderItemIds,
} from '../../controllers/formFill/inOrderEdits';
import { useApplyEdits } from '../../hooks/useApplyEdits';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useIsDraftReadOnly } from '../../hooks/useDraftProperty';
import { useEditorState } from '../../hooks/useEditorState';
import { getSectionFields } from './useSectionNavigation';

/** "Mark the rest as in order" for `sectionId`. Each section keeps its Undo while the form is open. */
export function useInOrderAction(sectionId) {
  const editor = useDraftEditor();
  const applyEdits = useApplyEdits();
  const isReadOnly = useIsDraftReadOnly();
  const inOrderItemIds = useMemo(() => findInOrderItemIds(editor.listsById), [editor]);
  const [appliedEditsBySectionId, setAppliedEditsBySectionId] = useState({});

  const getMarkEdits = () =>
    buildInOrderEdits(editor, getSectionFields(editor, sectionId), inOrderItemIds);
  const getUndoEdits = () => buildUndoEdits(editor, appliedEditsBySectionId[sectionId] ?? []);
  const canMark = useEditorState(() => !isReadOnly && getMarkEdits().length > 0);
  const canUndo = useEditorState(() => !isReadOnly && getUndoEdits().length > 0);

  function recordAppliedEdits(edits) {
    setAppliedEditsBySectionId(editsBySectionId => ({ ...editsBySectionId, [sectionId]: edits }));
  }

  async function markRest() {
    const edits = getMarkEdits();
    // A second tap can arrive before the button is gone, and must not clear the Undo.
    if (edits.length > 0 && (await applyEdits(edits))) {
      recordAppliedEdits(edits);
    }
  }

  async function undoMarking() {
    if (await applyEdits(getUndoEdits())) {
      recordAppliedEdits([]);
    }
  }

  return { canMark, canUndo, markRest, undoMarking };
}
