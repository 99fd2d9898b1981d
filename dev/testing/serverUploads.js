import { BLOB_CHUNK_BYTES } from '../../functions/storage/blobStore.js';
import { calculateSha256 } from '../../functions/storage/hashing.js';
import { createFakeMediaContent } from '../fakes/media/fakeMediaContent.js';

/** Returns the `mime`, `bytes` and `sha256` of an attachment with `content`. */
export function describeContent(content, mime = 'image/jpeg') {
  return { mime, bytes: content.length, sha256: calculateSha256(content) };
}

/** Returns the media requests of `caller` against `server`, a result of startTestServer. */
export function createMediaClient(server, caller) {
  const sendRequest = (method, path, body) =>
    server.request[method](path).set(caller.headers).send(body);

  const client = {
    startUpload: file =>
      sendRequest('post', '/media', { draftId: 'draft-1', fieldType: 'photo', ...file }),
    putChunk: (remoteKey, chunkIndex, chunk) =>
      sendRequest('put', `/media/${remoteKey}/chunks/${chunkIndex}`, {
        base64: chunk.toString('base64'),
      }),
    completeUpload: remoteKey => sendRequest('post', `/media/${remoteKey}/complete`, {}),
    downloadFile: remoteKey => sendRequest('get', `/media/${remoteKey}`),

    /**
     * Uploads `content` and returns `{ mime, bytes, sha256, remoteKey }`. `options` holds the
     * `draftId`, `fieldType` and `sessionId` that differ from the defaults.
     */
    async uploadFile({
      mime = 'image/jpeg',
      content = createFakeMediaContent(mime),
      ...options
    } = {}) {
      const file = describeContent(content, mime);
      const { body } = await client.startUpload({ ...file, ...options }).expect(200);
      for (const chunkIndex of body.missingChunkIndexes) {
        const offset = chunkIndex * BLOB_CHUNK_BYTES;
        const chunk = content.subarray(offset, offset + BLOB_CHUNK_BYTES);
        await client.putChunk(body.remoteKey, chunkIndex, chunk).expect(200);
      }
      await client.completeUpload(body.remoteKey).expect(200);
      return { ...file, remoteKey: body.remoteKey };
    },
  };
  return client;
}
