// A receipt token opens one response. The participants of a session receive theirs on joining.
import { randomBytes } from 'node:crypto';
import { isGuestId } from '@constata/core';
import { HttpError } from '../http/HttpError.js';
import { findMember } from '../members/memberStore.js';
import { getResponse } from '../responses/responseStore.js';
import { deleteMatchingDocuments, SCHEMA_VERSION } from '../storage/documents.js';
import { calculateSha256 } from '../storage/hashing.js';

const TOKEN_BYTES = 32;
// Only hashes are stored, so a repeated submission needs a new token. No rate limit counts those.
const MAX_ANONYMOUS_RECEIPT_COUNT = 20;

function getReceiptReference({ firestore }, receiptToken) {
  return firestore.collection('receipts').doc(calculateSha256(receiptToken));
}

function queryReceipts({ firestore }, responseId) {
  return firestore.collection('receipts').where('responseId', '==', responseId);
}

export function generateReceiptToken() {
  return randomBytes(TOKEN_BYTES).toString('hex');
}

async function isHeldByDisabledMember(context, { participantId }) {
  if (!participantId || isGuestId(participantId)) {
    return false;
  }
  const member = await findMember(context, participantId);
  return !member || member.isDisabled;
}

/** Returns `{ receiptToken }` for the reply to an anonymous submission, and `{}` for any other. */
export async function issueAnonymousReceipt(context, { caller, responseId }) {
  if (
    caller.type !== 'anonymous' ||
    (await queryReceipts(context, responseId).get()).size >= MAX_ANONYMOUS_RECEIPT_COUNT
  ) {
    return {};
  }
  const receiptToken = generateReceiptToken();
  await getReceiptReference(context, receiptToken).set({
    schemaVersion: SCHEMA_VERSION,
    responseId,
  });
  return { receiptToken };
}

/** Returns the response of `receiptToken`, or null while a session's host has not submitted it. */
export async function findReceiptResponse(context, receiptToken) {
  if (!receiptToken) {
    throw new HttpError(401, 'unauthenticated', 'An X-Receipt-Token header is required');
  }
  const receipt = (await getReceiptReference(context, receiptToken).get()).data();
  if (!receipt || (await isHeldByDisabledMember(context, receipt))) {
    throw new HttpError(403, 'receiptRevoked', 'The receipt token is unknown or revoked');
  }
  return receipt.responseId ? getResponse(context, receipt.responseId) : null;
}

export function deleteReceipts(context, responseId) {
  return deleteMatchingDocuments(queryReceipts(context, responseId));
}
