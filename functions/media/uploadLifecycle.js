import { listAttachments } from '@constata/core';
import pLimit from 'p-limit';
import { HttpError } from '../http/HttpError.js';
import { getResponse } from '../responses/responseStore.js';
import { findSession } from '../sessions/sessionAccess.js';
import { findUnusableIndexes } from './uploadAccess.js';
import { calculateExpiry, deleteUpload, getUploads } from './uploadStore.js';

const PARALLEL_DELETION_COUNT = 8;

function assertNoneIncomplete(entries) {
  if (entries.length > 0) {
    throw new HttpError(422, 'mediaIncomplete', `${entries.length} attachments have no upload`, {
      fieldPaths: entries.map(({ fieldPath }) => fieldPath),
    });
  }
}

/** Refuses a response with an unusable upload, and otherwise assigns its uploads to it. */
export async function verifyResponse(context, submission) {
  const entries = listAttachments(submission.form, submission.values);
  if (entries.length === 0) {
    return;
  }
  assertNoneIncomplete(entries.filter(({ attachment }) => !attachment.remoteKey));

  const attachments = entries.map(({ attachment }) => attachment);
  await context.firestore.runTransaction(async transaction => {
    const indexes = await findUnusableIndexes(context, submission, attachments, transaction);
    assertNoneIncomplete(indexes.map(index => entries[index]));
    for (const remoteKey of new Set(attachments.map(attachment => attachment.remoteKey))) {
      // The upload still expires, because a later check may refuse the response.
      transaction.update(getUploads(context).doc(remoteKey), {
        responseId: submission.responseId,
        expiresAt: calculateExpiry(context),
      });
    }
  });
}

export async function onResponseDeleted(context, response) {
  const { docs } = await getUploads(context).where('responseId', '==', response.id).get();
  await pLimit(PARALLEL_DELETION_COUNT).map(docs, ({ id }) => deleteUpload(context, id));
}

async function expireUpload(context, snapshot) {
  const { responseId, sessionId } = snapshot.data();
  if (responseId && (await getResponse(context, responseId))) {
    await snapshot.ref.update({ expiresAt: null });
  } else if (!sessionId || !(await findSession(context, sessionId))) {
    // The precondition fails if a response has claimed the upload since it was read.
    await snapshot.ref.update({ isComplete: false }, { lastUpdateTime: snapshot.updateTime });
    await deleteUpload(context, snapshot.id);
  }
}

/** Deletes the expired uploads that belong to neither a response nor an existing session. */
export async function deleteExpiredData(context) {
  const { docs } = await getUploads(context).where('expiresAt', '<=', context.getNow()).get();
  await pLimit(PARALLEL_DELETION_COUNT).map(docs, snapshot => expireUpload(context, snapshot));
}
