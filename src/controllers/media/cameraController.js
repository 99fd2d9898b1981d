import { selectMemberPrincipal } from '../../store/accountSlice';
import { isDraftAccessible } from '../../store/draftsSlice';

const KEY_PREFIX = 'cameraRequests/';
const SCHEMA_VERSION = 1;

/** Opens the camera, and recovers its file if Android ends the app's process meanwhile. */
export function createCameraController({ store, storage, drafts, mediaPicker, logger }) {
  // The requests of earlier processes that have the `filePath` of a capture.
  const orphanedRequests = new Set();

  const getKey = request => KEY_PREFIX + request.startedAtMs;
  const removeRequest = request => storage.removeItems([getKey(request)]).catch(logger.logError);
  const findDraft = request => drafts.getDraft(request.draftId) ?? request.unstoredDraft;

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
    await storage.setItem(getKey(request), request);
    try {
      return await mediaPicker.pickMedia({ mediaType, source: 'camera', maxCount: 1 });
    } finally {
      await removeRequest(request);
    }
  }

  // The path is stored, so that a request that waits for a sign-in never gets a later file.
  async function loadOrphanedRequests() {
    for (const request of (await storage.listItems(KEY_PREFIX)).items) {
      request.filePath ??= await mediaPicker.findCameraFile(request);
      if (request.filePath && findDraft(request)) {
        orphanedRequests.add(request);
        await storage.setItem(getKey(request), request);
      } else {
        await removeRequest(request);
      }
    }
    await mediaPicker.deletePickerFiles([...orphanedRequests].map(({ filePath }) => filePath));
  }

  /**
   * Resolves to the `{ draftId, fieldPath }` of each orphaned capture that the current account may
   * open, once. That field's editor then calls claimRecovery.
   */
  async function startRecoveries() {
    const memberPrincipal = selectMemberPrincipal(store.getState());
    const requests = [...orphanedRequests].filter(request => {
      const draft = findDraft(request);
      return !request.isStarted && draft && isDraftAccessible(draft, memberPrincipal);
    });
    for (const request of requests) {
      request.isStarted = true;
      drafts.stageDraftChanges(request.draftId, findDraft(request));
      // Removed first, so that a file whose decoding crashes the app does so only once.
      await removeRequest(request);
    }
    return requests;
  }

  /** Returns, once, the `loadCapture()` of the file recovered for this field; otherwise null. */
  function claimRecovery({ draftId, fieldPath }) {
    const request = [...orphanedRequests].find(
      candidate => candidate.draftId === draftId && candidate.fieldPath === fieldPath,
    );
    orphanedRequests.delete(request);
    return request ? () => mediaPicker.loadCameraFile(request) : null;
  }

  return {
    captureMedia,
    startRecoveries,
    claimRecovery,
    start: () => loadOrphanedRequests().catch(logger.logError),
  };
}
