import { createHash } from 'node:crypto';
import { DAY_MS, MAGIC_NUMBER_BYTES, matchesMagicNumber } from '@constata/core';
import { HttpError } from '../http/HttpError.js';
import { BLOB_CHUNK_BYTES } from '../storage/blobStore.js';
import { SCHEMA_VERSION } from '../storage/documents.js';
import { calculateSha256 } from '../storage/hashing.js';

const UNUSED_UPLOAD_RETENTION_MS = 7 * DAY_MS;
// Bounds the number of uploads within a quota: each one takes three documents, whatever its size.
const MIN_CHARGED_BYTES = 64 * 1024;

export function getUploads({ firestore }) {
  return firestore.collection('uploads');
}

/** Returns the id under which `context.blobStore` holds the file of an attachment. */
export function getUploadBlobId(remoteKey) {
  return `upload-${remoteKey}`;
}

export function calculateExpiry({ getNow }) {
  return new Date(getNow().getTime() + UNUSED_UPLOAD_RETENTION_MS);
}

export async function findUpload(context, remoteKey) {
  return (await getUploads(context).doc(remoteKey).get()).data();
}

async function consumeQuota({ rateLimiter }, caller, { clientKey, bytes }) {
  const chargedBytes = Math.max(bytes, MIN_CHARGED_BYTES);
  if (caller.type === 'member') {
    await rateLimiter.consumeQuota('uploadBytesPerMember', caller.id, chargedBytes);
  } else if (caller.type === 'guest') {
    await rateLimiter.consumeQuota('guestBytesPerSession', caller.sessionId, chargedBytes);
  } else {
    // Checked first, so that one client cannot use up the quota that all respondents share.
    await rateLimiter.consumeQuota('publicBytesPerClient', clientKey, chargedBytes);
    await rateLimiter.consumeQuota('publicBytesPerToken', caller.id, chargedBytes);
  }
}

/**
 * Returns the upload of a file, creating it if necessary. Its key derives from the caller, the
 * draft and the content, so a client resumes it without having stored anything.
 */
export async function startUpload(context, caller, input) {
  const { draftId, sessionId, mime, bytes, sha256, clientKey } = input;
  const remoteKey = calculateSha256(JSON.stringify([caller.id, draftId, mime, bytes, sha256]));
  const reference = getUploads(context).doc(remoteKey);
  const existingUpload = await findUpload(context, remoteKey);
  if (!existingUpload) {
    await consumeQuota(context, caller, { clientKey, bytes });
  }
  const properties = {
    schemaVersion: SCHEMA_VERSION,
    remoteKey,
    ownerId: caller.id,
    draftId,
    mime,
    bytes,
    sha256,
    expiresAt: calculateExpiry(context),
    ...(sessionId && { sessionId }),
  };
  if (!existingUpload?.responseId) {
    await reference.set(properties, { merge: true });
  }
  return existingUpload ?? properties;
}

export async function listMissingChunkIndexes({ blobStore }, { remoteKey, bytes, isComplete }) {
  if (isComplete) {
    return [];
  }
  const storedIndexes = new Set(await blobStore.listChunkIndexes(getUploadBlobId(remoteKey)));
  const chunkCount = Math.ceil(bytes / BLOB_CHUNK_BYTES);
  return [...Array(chunkCount).keys()].filter(chunkIndex => !storedIndexes.has(chunkIndex));
}

export async function writeUploadChunk({ blobStore }, upload, chunkIndex, chunk) {
  const expectedBytes = Math.min(BLOB_CHUNK_BYTES, upload.bytes - chunkIndex * BLOB_CHUNK_BYTES);
  if (expectedBytes <= 0 || chunk.length !== expectedBytes) {
    const message = `${chunk.length} bytes at chunkIndex ${chunkIndex} do not fit the upload`;
    throw new HttpError(422, 'invalidMedia', message);
  }
  if (!upload.isComplete) {
    await blobStore.writeChunk(getUploadBlobId(upload.remoteKey), chunkIndex, chunk);
  }
}

async function hasDeclaredContent({ blobStore }, { remoteKey, mime, sha256 }) {
  const hash = createHash('sha256');
  let leadingBytes;
  for await (const chunk of blobStore.streamBlob(getUploadBlobId(remoteKey))) {
    leadingBytes ??= chunk.subarray(0, MAGIC_NUMBER_BYTES);
    hash.update(chunk);
  }
  return hash.digest('hex') === sha256 && matchesMagicNumber(mime, leadingBytes);
}

/** Verifies the stored chunks against the declared hash and format, and deletes a mismatch. */
export async function completeUpload(context, upload) {
  const { remoteKey, bytes, isComplete } = upload;
  if (isComplete) {
    return;
  }
  const missingCount = (await listMissingChunkIndexes(context, upload)).length;
  if (missingCount > 0) {
    throw new HttpError(422, 'mediaIncomplete', `The upload lacks ${missingCount} chunks`);
  }
  await context.blobStore.completeBlob(getUploadBlobId(remoteKey), { byteCount: bytes });
  if (!(await hasDeclaredContent(context, upload))) {
    await deleteUpload(context, remoteKey);
    throw new HttpError(422, 'invalidMedia', 'The content does not match sha256 and mime');
  }
  await getUploads(context).doc(remoteKey).update({ isComplete: true });
}

export async function deleteUpload(context, remoteKey) {
  await context.blobStore.deleteBlob(getUploadBlobId(remoteKey));
  await getUploads(context).doc(remoteKey).delete();
}
