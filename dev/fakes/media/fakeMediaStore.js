import { calculateSha256 } from '../../../functions/storage/hashing.js';
import { ApiError } from '../../../src/api/ApiError.js';

/** A MediaStore that keeps its uploads in memory. */
export function createFakeMediaStore({ fileSystem }) {
  const contentsByRemoteKey = new Map();

  return {
    async upload(localUri, _mime, { draftId, bytes, sha256, signal, onProgress }) {
      const base64 = await fileSystem.readBase64(localUri, { offset: 0, length: bytes });
      const content = Buffer.from(base64, 'base64');
      if (signal?.aborted) {
        throw new ApiError('networkFailure');
      }
      if (calculateSha256(content) !== sha256) {
        throw new ApiError('invalidMedia', { status: 422 });
      }
      const remoteKey = calculateSha256(draftId + sha256);
      contentsByRemoteKey.set(remoteKey, content);
      onProgress?.(1);
      return remoteKey;
    },

    async downloadAttachment({ remoteKey }, localUri, { onProgress } = {}) {
      if (!contentsByRemoteKey.has(remoteKey)) {
        throw new ApiError('notFound', { status: 404 });
      }
      await fileSystem.appendBlob(localUri, new Blob([contentsByRemoteKey.get(remoteKey)]));
      onProgress?.(1);
    },

    findMissingUploads: async attachments =>
      attachments.filter(({ remoteKey }) => !contentsByRemoteKey.has(remoteKey)),

    contentsByRemoteKey,
  };
}
