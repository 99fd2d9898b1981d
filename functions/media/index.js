import {
  findMediaErrorCode,
  getFileExtension,
  LIMITS,
  MEDIA_RULES,
  sha256Schema,
} from '@constata/core';
import express from 'express';
import { z } from 'zod';
import { requireCaller } from '../http/callers.js';
import { HttpError } from '../http/HttpError.js';
import { sendBlob } from '../http/sendBlob.js';
import { idSchema, parseInput } from '../http/validation.js';
import { BLOB_CHUNK_BYTES } from '../storage/blobStore.js';
import { canAccessSession, canReadUpload, findUnusableIndexes } from './uploadAccess.js';
import { deleteExpiredData, onResponseDeleted, verifyResponse } from './uploadLifecycle.js';
import {
  completeUpload,
  findUpload,
  getUploadBlobId,
  listMissingChunkIndexes,
  startUpload,
  writeUploadChunk,
} from './uploadStore.js';

const draftShape = { draftId: idSchema, sessionId: idSchema.nullish() };
const fileShape = { mime: z.string(), bytes: z.int().positive(), sha256: sha256Schema };

const uploadSchema = z.object({
  ...draftShape,
  ...fileShape,
  fieldType: z.enum(Object.keys(MEDIA_RULES)),
});
const checkSchema = z.object({
  ...draftShape,
  attachments: z
    .array(z.object({ ...fileShape, remoteKey: sha256Schema }))
    .min(1)
    .max(LIMITS.attachmentCount),
});
const chunkSchema = z.object({ chunkIndex: z.coerce.number().int().min(0), base64: z.string() });

function createNotFoundError() {
  return new HttpError(404, 'notFound', 'The caller has no upload with this remoteKey');
}

function createRouter(context) {
  const router = express.Router();
  const requireUploader = requireCaller(context, ['member', 'guest', 'anonymous']);
  // All holders of a public token are one caller, so none of them may download.
  const requireDownloader = requireCaller(context, ['member', 'guest']);

  async function getOwnUpload({ caller, params }) {
    const upload = await findUpload(context, parseInput(sha256Schema, params.remoteKey));
    if (upload?.ownerId !== caller.id) {
      throw createNotFoundError();
    }
    return upload;
  }

  router.post('/media', requireUploader, async (request, response) => {
    const { caller, body } = request;
    const input = parseInput(uploadSchema, body);
    const { fieldType, mime, bytes, sessionId } = input;
    if (findMediaErrorCode(fieldType, input)) {
      throw new HttpError(
        422,
        'invalidMedia',
        `A ${fieldType} cannot be ${bytes} bytes of ${mime}`,
      );
    }
    if (sessionId && !(await canAccessSession(context, caller, sessionId))) {
      throw new HttpError(
        403,
        'forbidden',
        `The caller does not take part in session ${sessionId}`,
      );
    }
    const clientKey = context.getClientKey(request);
    const upload = await startUpload(context, caller, { ...input, clientKey });
    response.json({
      remoteKey: upload.remoteKey,
      chunkBytes: BLOB_CHUNK_BYTES,
      missingChunkIndexes: await listMissingChunkIndexes(context, upload),
    });
  });

  router.put('/media/:remoteKey/chunks/:chunkIndex', requireUploader, async (request, response) => {
    const { chunkIndex, base64 } = parseInput(chunkSchema, { ...request.body, ...request.params });
    const upload = await getOwnUpload(request);
    await writeUploadChunk(context, upload, chunkIndex, Buffer.from(base64, 'base64'));
    response.json({ chunkIndex });
  });

  router.post('/media/:remoteKey/complete', requireUploader, async (request, response) => {
    const upload = await getOwnUpload(request);
    await completeUpload(context, upload);
    response.json({ remoteKey: upload.remoteKey });
  });

  router.post('/media/check', requireUploader, async ({ caller, body }, response) => {
    const { draftId, sessionId, attachments } = parseInput(checkSchema, body);
    const submission = { caller, responseId: draftId, sessionId };
    response.json({ missingIndexes: await findUnusableIndexes(context, submission, attachments) });
  });

  router.get('/media/:remoteKey', requireDownloader, async (request, response) => {
    const upload = await findUpload(context, parseInput(sha256Schema, request.params.remoteKey));
    if (!upload?.isComplete || !(await canReadUpload(context, request.caller, upload))) {
      throw createNotFoundError();
    }
    await sendBlob(context, request, response, {
      blobId: getUploadBlobId(upload.remoteKey),
      mime: upload.mime,
      fileName: `attachment.${getFileExtension(upload.mime)}`,
    });
  });

  return router;
}

export const mediaResource = { createRouter, verifyResponse, onResponseDeleted, deleteExpiredData };
