import { FieldValue } from 'firebase-admin/firestore';
import { HttpError } from '../http/HttpError.js';
import { deleteMatchingDocuments, SCHEMA_VERSION } from '../storage/documents.js';
import { calculateSha256 } from '../storage/hashing.js';

function querySessionReceipts({ firestore }, sessionId) {
  return firestore.collection('receipts').where('sessionId', '==', sessionId);
}

async function listUnassignedReceipts(context, sessionId) {
  const { docs } = await querySessionReceipts(context, sessionId).get();
  return docs.filter(receipt => !receipt.get('responseId'));
}

/** Stores the hash of `receiptToken`, with which a participant later reaches the response. */
export function createParticipantReceipt(context, transaction, { receiptToken, ...fields }) {
  const reference = context.firestore.collection('receipts').doc(calculateSha256(receiptToken));
  transaction.set(reference, { schemaVersion: SCHEMA_VERSION, ...fields });
}

/** Returns `{ id, displayName }` of each participant who has a receipt, of earlier sessions too. */
export async function listReceiptHolders(context, sessionId) {
  const receipts = await listUnassignedReceipts(context, sessionId);
  const namesById = new Map(
    receipts.map(receipt => [receipt.get('participantId'), receipt.get('displayName')]),
  );
  return [...namesById].map(([id, displayName = '–']) => ({ id, displayName }));
}

export function queryParticipantReceipts(context, sessionId, participantId) {
  return querySessionReceipts(context, sessionId).where('participantId', '==', participantId);
}

/** Throws `sessionEnded` for a non-participant who joined an earlier session and was not removed. */
export async function refuseEarlierParticipant(context, sessionId, callerId) {
  if (!(await queryParticipantReceipts(context, sessionId, callerId).get()).empty) {
    throw new HttpError(403, 'sessionEnded', `The caller's session ${sessionId} has ended`);
  }
}

export function deleteSessionReceipts(context, sessionId) {
  return deleteMatchingDocuments(querySessionReceipts(context, sessionId));
}

export async function assignReceiptsToResponse(context, sessionId, responseId) {
  const receipts = await listUnassignedReceipts(context, sessionId);
  const changes = { responseId, displayName: FieldValue.delete() };
  await Promise.all(receipts.map(receipt => receipt.ref.update(changes)));
}
