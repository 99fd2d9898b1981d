import { selectLiveSession, setLastEditorIds } from '../../store/liveSessionsSlice';
import { createAutosave } from '../drafts/autosave';

/**
 * Keeps the last editor of each path in the store, and in the storage for a restart without a
 * connection. `storedIdsByPath` is what was last written.
 */
export function createLastEditors({ store, liveStorage, adapters }, draftId, storedIdsByPath) {
  const { logger } = adapters;
  const getIdsByPath = () => selectLiveSession(store.getState(), draftId)?.lastEditorIdsByPath;
  const autosave = createAutosave({
    // A failed write is not retried, because the session's edits hold the same ids.
    writeValues: () =>
      liveStorage.writeLastEditorIds(draftId, getIdsByPath()).catch(logger.logError),
    onStatusChange() {},
    logger,
  });
  store.dispatch(setLastEditorIds({ draftId, editorIdsByPath: storedIdsByPath }));

  return {
    updateIds(editorIdsByPath) {
      const previousIdsByPath = getIdsByPath();
      store.dispatch(setLastEditorIds({ draftId, editorIdsByPath }));
      if (getIdsByPath() !== previousIdsByPath) {
        autosave.recordChange();
      }
    },
    stop: autosave.cancelScheduledSave,
  };
}
