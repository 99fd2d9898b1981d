import { listAttachments, resolveFieldPath } from '@constata/core';

// Longer than a toast offers Undo.
export const FILE_DELETION_DELAY_MS = 30000;

/** Deletes media files with their attachment, table row, draft or account. */
export function createFileCleaner({ drafts, forms, mediaFiles, logger }) {
  const unattachedHashes = new Set();
  const retainedHashLists = new Set();
  const timersByDraftId = new Map();

  async function deleteUnusedFiles(draftId) {
    if (!drafts.getDraft(draftId)) {
      return;
    }
    const editor = await drafts.openDraft(draftId);
    try {
      // The stored draft must not refer to a deleted file.
      await editor.save();
      await mediaFiles.deleteUnusedFiles({ draftId }, () => [
        ...unattachedHashes,
        ...[...retainedHashLists].flat(),
        ...listAttachments(editor.form, editor.getValues()).map(entry => entry.attachment.sha256),
      ]);
    } finally {
      await editor.release();
    }
  }

  function scheduleDeletion(draftId) {
    clearTimeout(timersByDraftId.get(draftId));
    const runDeletion = () => deleteUnusedFiles(draftId).catch(logger.logError);
    timersByDraftId.set(draftId, setTimeout(runDeletion, FILE_DELETION_DELAY_MS));
  }

  function watchEditor({ draftId, form, onEdits }) {
    const isItemDeletion = ({ fieldPath, value }) =>
      value === null && resolveFieldPath(form, fieldPath).itemId;
    onEdits(({ edits }) => {
      edits.forEach(({ value }) => unattachedHashes.delete(value?.sha256));
      if (edits.some(isItemDeletion)) {
        scheduleDeletion(draftId);
      }
    });
  }

  drafts.onDraftOpened(watchEditor);
  drafts.onDraftDeleted(draft => mediaFiles.deleteFiles({ draftId: draft.id }));
  forms.onCacheCleared(principal => mediaFiles.deleteFiles({ principal }));

  return {
    /** Protects a new file while the user is still asked to confirm the edit that attaches it. */
    keepUntilAttached: sha256 => unattachedHashes.add(sha256),

    /** Protects the files with `hashes` until the returned function is called. */
    retainFiles(draftId, hashes) {
      retainedHashLists.add(hashes);
      return () => {
        retainedHashLists.delete(hashes);
        scheduleDeletion(draftId);
      };
    },

    start: () =>
      drafts.listStoredDraftIds().then(mediaFiles.deleteStaleFiles).catch(logger.logError),
    stop: () => timersByDraftId.forEach(timer => clearTimeout(timer)),
  };
}
