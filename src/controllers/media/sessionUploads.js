import { listSharedAttachments } from '@constata/core';
import { selectIsSessionOpen } from '../../store/liveSessionsSlice';

// Bounds the cost of scanning the values while participants type.
const SCAN_DELAY_MS = 200;
const RETRY_INTERVAL_MS = 5000;

/** Uploads the shared captures of `editor` as they appear, until the returned function is called. */
function startSharing(editor, { sessionId, uploadAttachment, logger }) {
  const abortControllersByHash = new Map();
  // An upload from before the session is started again, which opens it to the participants.
  const sharedRemoteKeys = new Set();
  const refusedHashes = new Set();
  let scanTimer = null;

  async function uploadEntry(entry) {
    const { sha256 } = entry.attachment;
    if (abortControllersByHash.has(sha256) || refusedHashes.has(sha256)) {
      return;
    }
    const abortController = new AbortController();
    abortControllersByHash.set(sha256, abortController);
    try {
      const { signal } = abortController;
      sharedRemoteKeys.add(await uploadAttachment(editor, entry, { sessionId, signal }));
    } catch (error) {
      if (!error.isTransient) {
        refusedHashes.add(sha256);
        logger.logError(error);
      }
    } finally {
      abortControllersByHash.delete(sha256);
    }
  }

  function scanValues() {
    clearTimeout(scanTimer);
    scanTimer = null;
    const pendingEntries = listSharedAttachments(editor.form, editor.getValues()).filter(
      ({ attachment }) => attachment.localUri && !sharedRemoteKeys.has(attachment.remoteKey),
    );
    abortControllersByHash.forEach((abortController, sha256) => {
      if (!pendingEntries.some(({ attachment }) => attachment.sha256 === sha256)) {
        abortController.abort();
      }
    });
    pendingEntries.forEach(uploadEntry);
  }

  function scheduleScan() {
    scanTimer ??= setTimeout(scanValues, SCAN_DELAY_MS);
  }

  const unsubscribe = editor.onEdits(scheduleScan);
  const retryTimer = setInterval(scanValues, RETRY_INTERVAL_MS);
  scheduleScan();

  return function stopSharing() {
    unsubscribe();
    clearTimeout(scanTimer);
    clearInterval(retryTimer);
    abortControllersByHash.forEach(abortController => abortController.abort());
  };
}

/** Uploads on capture for each open draft that is in an open live session. */
export function createSessionUploads({ store, drafts, uploadAttachment, logger }) {
  const openEditors = new Set();
  const stoppersByEditor = new Map();

  function updateSharing() {
    const isLive = editor =>
      openEditors.has(editor) && selectIsSessionOpen(store.getState(), editor.draftId);
    stoppersByEditor.forEach((stopSharing, editor) => {
      if (!isLive(editor)) {
        stoppersByEditor.delete(editor);
        stopSharing();
      }
    });
    openEditors.forEach(editor => {
      const sessionId = drafts.getDraft(editor.draftId)?.sessionId;
      if (sessionId && isLive(editor) && !stoppersByEditor.has(editor)) {
        stoppersByEditor.set(editor, startSharing(editor, { sessionId, uploadAttachment, logger }));
      }
    });
  }

  store.subscribe(updateSharing);
  drafts.onDraftOpened(editor => {
    openEditors.add(editor);
    updateSharing();
    editor.onClosed(() => {
      openEditors.delete(editor);
      updateSharing();
    });
  });

  return {
    stop() {
      openEditors.clear();
      updateSharing();
    },
  };
}
