import { randomInt } from 'node:crypto';
import { generateSessionCode, LIMITS } from '@constata/core';
import { HttpError } from '../http/HttpError.js';
import { deleteMatchingDocuments, SCHEMA_VERSION } from '../storage/documents.js';
import { calculateSha256 } from '../storage/hashing.js';
import {
  assignReceiptsToResponse,
  deleteSessionReceipts,
  refuseEarlierParticipant,
} from './participantReceipts.js';
import {
  convertSnapshotToSession,
  findSession,
  getSessionReference,
  getSessionStatus,
} from './sessionAccess.js';

export function querySessionsByCode(context, code) {
  return context.firestore.collection('sessions').where('code', '==', code).limit(1);
}

export async function generateUnusedCode(context, transaction) {
  const code = generateSessionCode(randomInt);
  const { empty } = await transaction.get(querySessionsByCode(context, code));
  return empty ? code : generateUnusedCode(context, transaction);
}

async function deleteSharedData(context, sessionId) {
  const reference = getSessionReference(context, sessionId);
  await deleteMatchingDocuments(reference.collection('edits'));
  await deleteMatchingDocuments(reference.collection('presence'));
}

/** Returns the session if `caller` takes part in it. Others cannot tell whether it exists. */
export async function getJoinedSession(context, caller, sessionId) {
  const session = await findSession(context, sessionId);
  if (!session?.participantIds.includes(caller.id)) {
    await refuseEarlierParticipant(context, sessionId, caller.id);
    throw new HttpError(404, 'sessionNotFound', `The caller is in no session ${sessionId}`);
  }
  return session;
}

export function assertCallerIsHost(caller, session) {
  if (session.hostUserId !== caller.id) {
    throw new HttpError(403, 'notSessionHost', `The caller does not host session ${session.id}`);
  }
}

/**
 * Opens the session of `draftId`, or returns it if it is open. A draft keeps one session id, so
 * the media and receipts of its earlier sessions stay valid; the code and participants are new.
 */
export async function startSession(context, { host, draftId, form }) {
  const sessionId = calculateSha256(`${host.id}/${draftId}`).slice(0, 32);
  const reference = getSessionReference(context, sessionId);
  const isOpen = session => session && getSessionStatus(context, session) === 'open';

  const earlierSession = await findSession(context, sessionId);
  if (earlierSession && !isOpen(earlierSession)) {
    await deleteSharedData(context, sessionId);
  }

  await context.firestore.runTransaction(async transaction => {
    const session = convertSnapshotToSession(await transaction.get(reference));
    if (isOpen(session)) {
      return;
    }
    const now = context.getNow();
    const expiresAt = new Date(now.getTime() + LIMITS.sessionDurationMs);
    transaction.set(reference, {
      schemaVersion: SCHEMA_VERSION,
      code: await generateUnusedCode(context, transaction),
      formId: form.id,
      formVersion: form.version,
      hostUserId: host.id,
      status: 'open',
      expiresAt,
      retainUntil: new Date(expiresAt.getTime() + LIMITS.sessionRetentionMs),
      participants: [{ id: host.id, displayName: host.displayName, joinedAt: now, joinIndex: 0 }],
      participantIds: [host.id],
      formerParticipants: [],
      isSubmitted: session?.isSubmitted ?? false,
    });
  });
  return findSession(context, sessionId);
}

/** Refuses further writes. The host can still read the edits. */
export function endSession(context, session) {
  return getSessionReference(context, session.id).update({ status: 'ended' });
}

// The session document stays until its expiry, so that its code is answered with `sessionEnded`.
async function closeSession(context, session, changes) {
  const reference = getSessionReference(context, session.id);
  await reference.update({ status: 'ended', retainUntil: session.expiresAt, ...changes });
  await deleteSharedData(context, session.id);
}

/** Ends `session` because its draft was deleted. */
export async function discardSession(context, session) {
  await closeSession(context, session);
  if (!session.isSubmitted) {
    await deleteSessionReceipts(context, session.id);
  }
}

/** Ends `session` because its draft is stored as the response `responseId`. */
export async function completeSession(context, session, responseId) {
  await assignReceiptsToResponse(context, session.id, responseId);
  await closeSession(context, session, { isSubmitted: true });
}

export async function deleteExpiredSessions(context) {
  const { firestore, getNow } = context;
  const snapshot = await firestore
    .collection('sessions')
    .where('retainUntil', '<=', getNow())
    .get();
  for (const document of snapshot.docs) {
    await discardSession(context, convertSnapshotToSession(document));
    await document.ref.delete();
  }
}
