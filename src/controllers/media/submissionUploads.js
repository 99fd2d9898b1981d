import { getVisibleValues, listAttachments } from '@constata/core';
import { getResponseId } from '../../api/responsesApi';
import { removeUploadProgress, setUploadProgress } from '../../store/uploadsSlice';
import { indexByUploadKey } from './uploader';

function calculateProgress(fractionsByEntry) {
  let uploadedCount = 0;
  let uploadedBytes = 0;
  let totalBytes = 0;
  fractionsByEntry.forEach((fraction, { attachment }) => {
    uploadedCount += Math.floor(fraction);
    uploadedBytes += fraction * attachment.bytes;
    totalBytes += attachment.bytes;
  });
  return { uploadedCount, totalCount: fractionsByEntry.size, fraction: uploadedBytes / totalBytes };
}

/** Returns the submission step that uploads the visible attachments that the instance lacks. */
export function createUploadStep({ store, drafts, getMediaStore, uploadAttachment }) {
  async function findPendingEntries(draft, entries) {
    const uploaded = entries.map(entry => entry.attachment).filter(({ remoteKey }) => remoteKey);
    const missing = await getMediaStore(draft.principal).findMissingUploads(uploaded, {
      draftId: getResponseId(draft),
      sessionId: draft.sessionId,
    });
    return entries.filter(
      ({ attachment }) => !attachment.remoteKey || missing.includes(attachment),
    );
  }

  async function uploadEntries(editor, entries, pendingEntries, signal) {
    const fractionsByEntry = new Map(
      entries.map(entry => [entry, pendingEntries.includes(entry) ? 0 : 1]),
    );
    const reportProgress = () =>
      store.dispatch(
        setUploadProgress({ draftId: editor.draftId, ...calculateProgress(fractionsByEntry) }),
      );

    function uploadEntry(entry) {
      function onProgress(fraction) {
        if (!signal.aborted) {
          fractionsByEntry.set(entry, fraction);
          reportProgress();
        }
      }
      return uploadAttachment(editor, entry, { signal, onProgress });
    }

    reportProgress();
    await Promise.all(pendingEntries.map(uploadEntry));
  }

  return async function uploadDraftMedia(editor) {
    const { draftId, form } = editor;
    const isQueued = () => drafts.getDraft(draftId)?.status === 'queued';
    // An unanswered submission is repeated as it was: the instance may hold it already.
    if (!isQueued() || drafts.getDraft(draftId).isDeliveryUncertain) {
      return;
    }
    const visibleEntries = listAttachments(form, getVisibleValues(form, editor.getValues()));
    const entries = [...indexByUploadKey(visibleEntries).values()];

    const abortController = new AbortController();
    const unsubscribe = store.subscribe(() => !isQueued() && abortController.abort());
    try {
      const pendingEntries = await findPendingEntries(drafts.getDraft(draftId), entries);
      if (pendingEntries.length > 0) {
        await uploadEntries(editor, entries, pendingEntries, abortController.signal);
      }
    } finally {
      unsubscribe();
      abortController.abort();
      store.dispatch(removeUploadProgress(draftId));
    }
  };
}
