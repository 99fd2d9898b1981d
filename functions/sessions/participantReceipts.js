import { deleteMatchingDocuments, SCHEMA_VERSION } from '../storage/documents.js';
import { calculateSha256 } from '../storage/hashing.js';

function querySessionReceipts({ firestore }, sessionId) {
  return firestore.collection('receipts').where('sessionId', '==', sessionId);
}

/** Stores the hash of `receiptToken`, with which a participant later reaches the response. */
export function createParticipantReceipt(
  context,
  transaction,
  { receiptToken, sessionId, participantId },
) {
  const reference = context.firestore.collection('receipts').doc(calculateSha256(receiptToken));
  transaction.set(reference, { schemaVersion: SCHEMA_VERSION, sessionId, participantId });
}

export function queryParticipantReceipts(context, sessionId, participantId) {
  return querySessionReceipts(context, sessionId).where('participantId', '==', participantId);
}

export function deleteSessionReceipts(context, sessionId) {
  return deleteMatchingDocuments(querySessionReceipts(context, sessionId));
}

export async function assignReceiptsToResponse(context, sessionId, responseId) {
  const { docs } = await querySessionReceipts(context, sessionId).get();
  const unassignedDocuments = docs.filter(document => !document.get('responseId'));
  await Promise.all(unassignedDocuments.map(document => document.ref.update({ responseId })));
}
