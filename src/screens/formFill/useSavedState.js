import { useContext, useEffect, useState } from 'react';
import { EditorChangesContext } from '../../contexts/EditorChangesContext';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useServices } from '../../hooks/useServices';

const SAVED_STATUS_DELAY_MS = 300;

/**
 * Returns the open draft's `title` and save `status`. Autosave also runs between keystrokes, so a
 * completed save is shown only once typing pauses: the header neither flickers nor delays a key.
 */
export function useSavedState() {
  const { getDraft } = useServices().drafts;
  const { draftId, getSaveStatus } = useDraftEditor();
  const addListener = useContext(EditorChangesContext);
  const [status, setStatus] = useState(getSaveStatus);
  const [title, setTitle] = useState(getDraft(draftId)?.title);

  useEffect(() => {
    let timer;
    function showCompletedSave() {
      setStatus(getSaveStatus());
      setTitle(getDraft(draftId)?.title);
    }
    const removeListener = addListener(() => {
      clearTimeout(timer);
      if (getSaveStatus() === 'saved') {
        timer = setTimeout(showCompletedSave, SAVED_STATUS_DELAY_MS);
      } else {
        setStatus(getSaveStatus());
      }
    });
    return () => {
      clearTimeout(timer);
      removeListener();
    };
  }, [draftId, getDraft, getSaveStatus, addListener]);

  return { status, title };
}
