import { selectMemberPrincipal } from '../../store/accountSlice';
import { isDraftAccessible } from '../../store/draftsSlice';

const STORAGE_KEY = 'cameraRequest';
const SCHEMA_VERSION = 1;

/** Opens the camera, and recovers its file if Android ends the app's process meanwhile. */
export function createCameraController({ store, storage, drafts, mediaPicker, logger }) {
  let latestRequest = null;
  let recovery = null;

  const removeRequest = () => storage.removeItems([STORAGE_KEY]).catch(logger.logError);

  /** Resolves to the captured files, as `pickMedia` does. */
  async function captureMedia({ draftId, fieldPath, mediaType }) {
    const draft = drafts.getDraft(draftId);
    const request = {
      schemaVersion: SCHEMA_VERSION,
      draftId,
      fieldPath,
      mediaType,
      startedAtMs: Date.now(),
      // The capture can be a draft's first answer.
      unstoredDraft: draft.isStored ? null : draft,
    };
    latestRequest = request;
    await storage.setItem(STORAGE_KEY, request);
    try {
      return await mediaPicker.pickMedia({ mediaType, source: 'camera', maxCount: 1 });
    } finally {
      // The camera can be opened again while a video is transcoded.
      if (latestRequest === request) {
        await removeRequest();
      }
    }
  }

  /**
   * Resolves to the `{ draftId, fieldPath }` of a file that an earlier process requested but did not
   * receive, or to null. That field's editor then calls claimRecovery.
   */
  async function findRecovery() {
    const request = latestRequest ? null : await storage.getItem(STORAGE_KEY);
    const draft = request && (drafts.getDraft(request.draftId) ?? request.unstoredDraft);
    if (!draft || !isDraftAccessible(draft, selectMemberPrincipal(store.getState()))) {
      return null;
    }
    // Removed first, so that a file whose decoding crashes the app does so only once.
    await removeRequest();
    const loadCapture = await mediaPicker.findOrphanedCapture(request);
    if (!loadCapture) {
      return null;
    }
    if (!drafts.getDraft(draft.id)) {
      drafts.stageDraftChanges(draft.id, draft);
    }
    recovery = { ...request, loadCapture };
    return recovery;
  }

  /** Returns, once, the `loadCapture()` of the file recovered for this field; otherwise null. */
  function claimRecovery({ draftId, fieldPath }) {
    if (recovery?.draftId !== draftId || recovery.fieldPath !== fieldPath) {
      return null;
    }
    const { loadCapture } = recovery;
    recovery = null;
    return loadCapture;
  }

  return { captureMedia, findRecovery, claimRecovery };
}
