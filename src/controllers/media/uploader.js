import { createAttachmentEdit, listAttachments } from '@constata/core';
import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import { ApiError } from '../../api/ApiError';
import { getResponseId } from '../../api/responsesApi';
import { getFilePath } from '../../storage/mediaFiles';
import { retryTransfer } from './retryTransfer';

const PARALLEL_UPLOAD_COUNT = 3;

/** Returns a key that is equal for attachments of the same file and upload. */
function getUploadKey({ sha256, remoteKey = '' }) {
  return `${sha256}/${remoteKey}`;
}

/** Returns the `entries` of listAttachments by upload key, one per key. */
export function indexByUploadKey(entries) {
  return new Map(entries.map(entry => [getUploadKey(entry.attachment), entry]));
}

// The values are read again: a caption may have changed, or a row gone, during the upload.
function updateAttachments(editor, uploadKey, changes) {
  const edits = listAttachments(editor.form, editor.getValues())
    .filter(({ attachment }) => getUploadKey(attachment) === uploadKey)
    .filter(({ attachment }) => !isEqual(attachment, { ...attachment, ...changes }))
    .map(({ fieldPath, attachment }) =>
      createAttachmentEdit(fieldPath, { ...attachment, ...changes }),
    );
  editor.applyEdits(edits, 'system');
}

export function createUploader({ drafts, downloader, fileSystem, getMediaStore, isOnline }) {
  const limitUploads = pLimit(PARALLEL_UPLOAD_COUNT);

  // The instance may have a file that this phone lacks, in a response that was sent earlier.
  async function restoreFile(scope, attachment) {
    const message = `No file with sha256 ${attachment.sha256} in draft ${scope.draftId}`;
    if (!attachment.remoteKey) {
      throw new ApiError('mediaMissing', { message });
    }
    await downloader.loadUri(scope, attachment).catch(error => {
      const isRefusal = error instanceof ApiError && !error.isTransient;
      throw isRefusal ? new ApiError('mediaMissing', { message, cause: error }) : error;
    });
  }

  async function uploadFile({ draftId, principal }, { field, attachment }, options) {
    const { mime, bytes, sha256 } = attachment;
    const localUri = getFilePath({ draftId }, attachment);
    if (!(await fileSystem.hasFile(localUri))) {
      await restoreFile({ draftId, principal }, attachment);
    }
    // The instance accepts an upload only in the response whose id is its `draftId`.
    const responseId = getResponseId(drafts.getDraft(draftId) ?? { id: draftId });
    const uploadOptions = { ...options, draftId: responseId, fieldType: field.type, bytes, sha256 };
    return retryTransfer(
      () => getMediaStore(principal).upload(localUri, mime, uploadOptions),
      () => isOnline() && !options.signal.aborted,
    );
  }

  /**
   * Uploads the file of `entry`, an entry of listAttachments, and records the outcome in `editor`.
   * `options` is `{ signal, sessionId?, onProgress? }`.
   */
  return async function uploadAttachment(editor, entry, options) {
    const uploadKey = getUploadKey(entry.attachment);
    try {
      const remoteKey = await limitUploads(() => uploadFile(editor, entry, options));
      updateAttachments(editor, uploadKey, { remoteKey, status: 'uploaded' });
      return remoteKey;
    } catch (error) {
      if (!options.signal.aborted) {
        updateAttachments(editor, uploadKey, { status: 'failed' });
      }
      throw error;
    }
  };
}
