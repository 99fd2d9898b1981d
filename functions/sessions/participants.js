import { GUEST_ID_PREFIX, LIMITS } from '@constata/core';
import { HttpError } from '../http/HttpError.js';
import { generateReceiptToken } from '../reports/receipts.js';
import { calculateSha256 } from '../storage/hashing.js';
import { createParticipantReceipt, queryParticipantReceipts } from './participantReceipts.js';
import { convertSnapshotToSession, getSessionReference } from './sessionAccess.js';
import { generateUnusedCode, querySessionsByCode } from './sessionStore.js';

const RATE_LIMIT_NAME = 'wrongSessionCodesPerClient';

function createInvalidCodeError() {
  return new HttpError(404, 'invalidSessionCode', 'Code invalid or expired');
}

// Only wrong codes are counted, because a whole team may join at once from one network address.
async function findSessionIdByCode(context, { code, clientKey }) {
  const [document] = (await querySessionsByCode(context, code).get()).docs;
  if (!document || document.get('expiresAt').toDate() <= context.getNow()) {
    await context.rateLimiter.consumeQuota(RATE_LIMIT_NAME, clientKey);
    throw createInvalidCodeError();
  }
  await context.rateLimiter.assertBelowLimit(RATE_LIMIT_NAME, clientKey);
  return document.id;
}

function assertSessionAdmits(session, participantId, code) {
  // A removal may have replaced the code since it was looked up.
  if (session.code !== code) {
    throw createInvalidCodeError();
  }
  if (session.status !== 'open') {
    throw new HttpError(410, 'sessionEnded', 'Session ended');
  }
  if (session.formerParticipants.some(({ id, isRemoved }) => id === participantId && isRemoved)) {
    throw new HttpError(403, 'removedFromSession', 'The host removed the caller from the session');
  }
  const otherIds = session.participantIds.filter(id => id !== participantId);
  if (otherIds.length >= LIMITS.sessionParticipantCount) {
    throw new HttpError(409, 'sessionFull', `The session has ${otherIds.length} participants`);
  }
}

function buildParticipantFields(participants, formerParticipants) {
  return { participants, participantIds: participants.map(({ id }) => id), formerParticipants };
}

function addParticipant(context, sessionId, { id, displayName, code, receiptToken }) {
  const reference = getSessionReference(context, sessionId);
  return context.firestore.runTransaction(async transaction => {
    const session = convertSnapshotToSession(await transaction.get(reference));
    assertSessionAdmits(session, id, code);

    const everyone = [...session.participants, ...session.formerParticipants];
    const isOther = participant => participant.id !== id;
    const joinIndex = everyone.find(other => other.id === id)?.joinIndex ?? everyone.length;
    const participant = { id, displayName, joinedAt: context.getNow(), joinIndex };
    const fields = buildParticipantFields(
      [...session.participants.filter(isOther), participant].sort(
        (first, second) => first.joinIndex - second.joinIndex,
      ),
      session.formerParticipants.filter(isOther),
    );
    transaction.update(reference, fields);
    if (receiptToken) {
      createParticipantReceipt(context, transaction, {
        receiptToken,
        sessionId,
        participantId: id,
        displayName,
      });
    }
    return { ...session, ...fields };
  });
}

export async function joinSessionAsMember(context, { member, code, clientKey }) {
  const sessionId = await findSessionIdByCode(context, { code, clientKey });
  const receiptToken = generateReceiptToken();
  const session = await addParticipant(context, sessionId, { ...member, code, receiptToken });
  return { session, receiptToken };
}

/**
 * `guestKey` is a secret of the guest's phone. The id and the receipt token derive from it, so
 * joining again, also after a lost reply, keeps the identity and takes no second slot.
 */
export async function joinSessionAsGuest(context, { displayName, guestKey, code, clientKey }) {
  const sessionId = await findSessionIdByCode(context, { code, clientKey });
  const id = GUEST_ID_PREFIX + calculateSha256(`id/${sessionId}/${guestKey}`).slice(0, 32);
  const receiptToken = calculateSha256(`receipt/${sessionId}/${guestKey}`);
  const session = await addParticipant(context, sessionId, { id, displayName, code, receiptToken });
  const customToken = await context.auth.createCustomToken(id, { callerType: 'guest', sessionId });
  return { session, customToken, receiptToken };
}

/**
 * Frees the slot of `participantId`, who can join again unless `isRemoved`. A removal also replaces
 * the code, because a guest has another id on another phone. The receipt is revoked either way: the
 * host could not revoke that of someone who joined and left unnoticed.
 */
export function removeParticipant(context, sessionId, { participantId, isRemoved }) {
  const reference = getSessionReference(context, sessionId);
  return context.firestore.runTransaction(async transaction => {
    const { participants, formerParticipants = [] } = (await transaction.get(reference)).data();
    const receipts = await transaction.get(
      queryParticipantReceipts(context, sessionId, participantId),
    );
    if (isRemoved) {
      transaction.update(reference, { code: await generateUnusedCode(context, transaction) });
    }
    // Someone from an earlier session is recorded without a name, which all participants could read.
    const earlierParticipant = receipts.empty ? null : { id: participantId };
    const participant = participants.find(({ id }) => id === participantId) ?? earlierParticipant;
    if (participant) {
      const fields = buildParticipantFields(
        participants.filter(other => other !== participant),
        [...formerParticipants, { ...participant, isRemoved }],
      );
      transaction.update(reference, fields);
    }
    receipts.forEach(receipt => transaction.delete(receipt.ref));
  });
}
