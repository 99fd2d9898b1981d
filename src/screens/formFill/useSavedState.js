import { useEffect, useState } from 'react';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useServices } from '../../hooks/useServices';

const SAVED_STATUS_DELAY_MS = 300;

/**
 * Returns the open draft's `title` and save `status`. Autosave also runs between keystrokes, so a
 * completed save is shown only once typing pauses: the header neither flickers nor delays a key.
 */
export function useSavedState() {
  const { getDraft } = useServices().drafts;
  const { draftId, getSaveStatus, subscribe } = useDraftEditor();
  const [status, setStatus] = useState(getSaveStatus);
  const [title, setTitle] = useState(getDraft(draftId)?.title);

  useEffect(() => {
    let timer;
    function showCompletedSave() {
      setStatus('saved');
      setTitle(getDraft(draftId)?.title);
    }
    const unsubscribe = subscribe(() => {
      clearTimeout(timer);
      if (getSaveStatus() === 'saved') {
        timer = setTimeout(showCompletedSave, SAVED_STATUS_DELAY_MS);
      } else {
        setStatus(getSaveStatus());
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [draftId, getDraft, getSaveStatus, subscribe]);

  return { status, title };
}
