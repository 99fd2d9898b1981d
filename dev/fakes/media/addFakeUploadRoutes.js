import { calculateSha256 } from '../../../functions/storage/hashing.js';

// Half of a fake capture, so that every upload can be interrupted between two chunks.
const CHUNK_BYTES = 32;

/** Adds the upload routes to the fake `instance`, so that the real MediaStore meets network faults. */
export function addFakeUploadRoutes(instance) {
  const chunksByRemoteKey = new Map();

  function hasUpload({ remoteKey, sha256 }) {
    const chunks = chunksByRemoteKey.get(remoteKey) ?? [];
    return calculateSha256(Buffer.concat(chunks.filter(Boolean))) === sha256;
  }

  instance.addRoute('POST /media', ({ body: { draftId, sha256, bytes } }) => {
    const remoteKey = calculateSha256(draftId + sha256);
    if (!chunksByRemoteKey.has(remoteKey)) {
      chunksByRemoteKey.set(remoteKey, Array.from({ length: Math.ceil(bytes / CHUNK_BYTES) }));
    }
    const chunks = chunksByRemoteKey.get(remoteKey);
    const missingChunkIndexes = [...chunks.keys()].filter(index => !chunks[index]);
    return { remoteKey, chunkBytes: CHUNK_BYTES, missingChunkIndexes };
  });
  instance.addRoute('PUT /media/:remoteKey/chunks/:index', ({ params, body }) => {
    chunksByRemoteKey.get(params.remoteKey)[params.index] = Buffer.from(body.base64, 'base64');
  });
  instance.addRoute('POST /media/:remoteKey/complete', () => ({}));
  instance.addRoute('POST /media/check', ({ body: { attachments } }) => ({
    missingIndexes: [...attachments.keys()].filter(index => !hasUpload(attachments[index])),
  }));

  return { hasUpload, deleteUploads: () => chunksByRemoteKey.clear() };
}
