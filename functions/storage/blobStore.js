import { createDocumentOnce, SCHEMA_VERSION } from './documents.js';

/** Fits a Firestore document (1 MiB), and is a multiple of 3 so that base64 chunks concatenate. */
export const BLOB_CHUNK_BYTES = 768 * 1024;
const PARALLEL_CHUNK_COUNT = 4;

async function* splitIntoChunks(source) {
  let parts = [];
  let byteCount = 0;
  for await (const part of ArrayBuffer.isView(source) ? [source] : source) {
    parts.push(part);
    byteCount += part.length;
    if (byteCount >= BLOB_CHUNK_BYTES) {
      let remainder = Buffer.concat(parts);
      while (remainder.length >= BLOB_CHUNK_BYTES) {
        yield remainder.subarray(0, BLOB_CHUNK_BYTES);
        remainder = remainder.subarray(BLOB_CHUNK_BYTES);
      }
      parts = [remainder];
      byteCount = remainder.length;
    }
  }
  if (byteCount > 0) {
    yield Buffer.concat(parts);
  }
}

/**
 * Stores byte sequences of any size as `blobs/{blobId}/chunks/{chunkIndex}`. A blob is readable
 * once its manifest `blobs/{blobId}` exists, which is written last. Blobs are immutable: new
 * content takes a new `blobId`.
 */
export function createBlobStore({ firestore, getNow }) {
  const getManifest = blobId => firestore.collection('blobs').doc(encodeURIComponent(blobId));
  const getChunks = blobId => getManifest(blobId).collection('chunks');

  /** The first write of a `chunkIndex` wins, so bytes cannot change after they were verified. */
  async function writeChunk(blobId, chunkIndex, bytes) {
    await createDocumentOnce(getChunks(blobId).doc(String(chunkIndex)), { bytes });
  }

  async function readChunk(blobId, chunkIndex) {
    const snapshot = await getChunks(blobId).doc(String(chunkIndex)).get();
    if (!snapshot.exists) {
      throw new Error(`Blob ${blobId} has no chunk ${chunkIndex}`);
    }
    return snapshot.get('bytes');
  }

  /** Returns the indexes of the chunks written so far, ascending. */
  async function listChunkIndexes(blobId) {
    const snapshot = await getChunks(blobId).select().get();
    return snapshot.docs.map(({ id }) => Number(id)).sort((first, second) => first - second);
  }

  /** Makes the written chunks readable. Every chunk but the last must hold `chunkBytes`. */
  async function completeBlob(blobId, { byteCount, chunkBytes = BLOB_CHUNK_BYTES }) {
    await getManifest(blobId).set({
      schemaVersion: SCHEMA_VERSION,
      byteCount,
      chunkBytes,
      createdAt: getNow(),
    });
  }

  /** Writes and completes a blob. `source` is bytes, or a stream or iterable of bytes. */
  async function writeBlob(blobId, source) {
    let byteCount = 0;
    for await (const chunk of splitIntoChunks(source)) {
      await writeChunk(blobId, byteCount / BLOB_CHUNK_BYTES, chunk);
      byteCount += chunk.length;
    }
    await completeBlob(blobId, { byteCount });
    return { byteCount };
  }

  /** Returns `{ byteCount, chunkBytes }`, or null for a missing or incomplete blob. */
  async function getBlobInfo(blobId) {
    const manifest = (await getManifest(blobId).get()).data();
    return manifest ? { byteCount: manifest.byteCount, chunkBytes: manifest.chunkBytes } : null;
  }

  /** Yields the bytes from offset `start` to `end` inclusive, reading only the chunks needed. */
  async function* streamBlob(blobId, { start = 0, end = Infinity } = {}) {
    const blob = await getBlobInfo(blobId);
    if (!blob) {
      throw new Error(`Blob ${blobId} does not exist`);
    }
    const { byteCount, chunkBytes } = blob;
    const lastIndex = Math.floor(Math.min(end, byteCount - 1) / chunkBytes);
    let chunkIndex = Math.floor(start / chunkBytes);
    while (chunkIndex <= lastIndex) {
      const length = Math.min(PARALLEL_CHUNK_COUNT, lastIndex - chunkIndex + 1);
      const reads = Array.from({ length }, (_, index) => readChunk(blobId, chunkIndex + index));
      for (const chunk of await Promise.all(reads)) {
        const offset = chunkIndex * chunkBytes;
        yield chunk.subarray(Math.max(0, start - offset), end + 1 - offset);
        chunkIndex += 1;
      }
    }
  }

  async function readBlob(blobId, range) {
    const chunks = [];
    for await (const chunk of streamBlob(blobId, range)) {
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  }

  /** Deletes a complete or incomplete blob. Does nothing if there is none. */
  async function deleteBlob(blobId) {
    await getManifest(blobId).delete();
    await firestore.recursiveDelete(getChunks(blobId));
  }

  return {
    writeChunk,
    readChunk,
    listChunkIndexes,
    completeBlob,
    writeBlob,
    getBlobInfo,
    streamBlob,
    readBlob,
    deleteBlob,
  };
}
