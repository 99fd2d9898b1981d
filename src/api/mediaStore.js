import { downloadFile } from './downloadFile';

// Enough for one chunk at about 70 kbit/s, and for the server to hash the largest video.
const TRANSFER_TIMEOUT_MS = 120000;

/**
 * The MediaStore of one principal's instance. A `localUri` is relative to the documents directory.
 * Each method makes one attempt and rejects with an ApiError.
 */
export function createMediaStore({ httpClient, fileSystem }) {
  /** Sends the chunks that the instance lacks and resolves to the `remoteKey`. */
  async function upload(localUri, mime, options) {
    const { draftId, sessionId, fieldType, bytes, sha256, signal, onProgress } = options;
    const sendRequest = (method, path, body) =>
      httpClient.requestJson(path, { method, body, signal, timeoutMs: TRANSFER_TIMEOUT_MS });

    const file = { draftId, sessionId, fieldType, mime, bytes, sha256 };
    const { remoteKey, chunkBytes, missingChunkIndexes } = await sendRequest(
      'POST',
      '/media',
      file,
    );
    for (const chunkIndex of missingChunkIndexes) {
      const offset = chunkIndex * chunkBytes;
      onProgress?.(offset / bytes);
      const base64 = await fileSystem.readBase64(localUri, { offset, length: chunkBytes });
      await sendRequest('PUT', `/media/${remoteKey}/chunks/${chunkIndex}`, { base64 });
    }
    await sendRequest('POST', `/media/${remoteKey}/complete`, {});
    onProgress?.(1);
    return remoteKey;
  }

  /** Writes the file of an attachment to `localUri`, which must not exist. */
  function downloadAttachment({ remoteKey, bytes, sha256 }, localUri, { signal, onProgress } = {}) {
    const file = { path: `/media/${remoteKey}`, bytes, sha256, localUri };
    return downloadFile(httpClient, fileSystem, { ...file, signal, onProgress });
  }

  /** Resolves to those of the uploaded `attachments` that the instance would refuse in the draft. */
  async function findMissingUploads(attachments, { draftId, sessionId }) {
    if (attachments.length === 0) {
      return [];
    }
    const files = attachments.map(({ remoteKey, mime, bytes, sha256 }) => ({
      remoteKey,
      mime,
      bytes,
      sha256,
    }));
    const { missingIndexes } = await httpClient.requestJson('/media/check', {
      method: 'POST',
      body: { draftId, sessionId, attachments: files },
    });
    return missingIndexes.map(index => attachments[index]);
  }

  return { upload, downloadAttachment, findMissingUploads };
}
