import { randomBytes } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@constata/core';
import {
  deleteExpiredDocuments,
  deleteMatchingDocuments,
  SCHEMA_VERSION,
} from '../storage/documents.js';
import { calculateSha256 } from '../storage/hashing.js';

const COLLECTION_NAME = 'memberTokens';
const TOKEN_BYTE_COUNT = 32;

export const LINK_LIFETIME_DAYS = 7;

// A token lets its holder take one step, its `purpose`, on behalf of one member.
const LIFETIME_MS_BY_PURPOSE = {
  passwordLink: LINK_LIFETIME_DAYS * DAY_MS,
  enrolmentLink: LINK_LIFETIME_DAYS * DAY_MS,
  secondFactor: 10 * MINUTE_MS,
  enrolment: 30 * MINUTE_MS,
  completion: 30 * MINUTE_MS,
  authorizationCode: MINUTE_MS,
};

export const LINK_PURPOSES = ['passwordLink', 'enrolmentLink'];
export const SIGN_IN_PURPOSES = ['secondFactor', 'enrolment', 'completion', 'authorizationCode'];

function getTokenReference({ firestore }, token) {
  return firestore.collection(COLLECTION_NAME).doc(calculateSha256(token));
}

function readPayload({ getNow }, purpose, snapshot) {
  const stored = snapshot.data();
  return stored?.purpose === purpose && stored.expiresAt.toDate() > getNow()
    ? stored.payload
    : null;
}

/** Stores `payload`, which has a `memberId`, under the hash of a new token and returns the token. */
export async function createMemberToken(context, purpose, payload) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await getTokenReference(context, token).create({
    schemaVersion: SCHEMA_VERSION,
    purpose,
    payload,
    expiresAt: new Date(context.getNow().getTime() + LIFETIME_MS_BY_PURPOSE[purpose]),
  });
  return token;
}

/** Returns the payload of `token`, or null if it is unknown, expired or for another purpose. */
export async function findMemberToken(context, purpose, token) {
  return readPayload(context, purpose, await getTokenReference(context, token).get());
}

/** Like `findMemberToken`, and deletes the token, so that one caller only gets the payload. */
export function consumeMemberToken(context, purpose, token) {
  const reference = getTokenReference(context, token);
  return context.firestore.runTransaction(async transaction => {
    const payload = readPayload(context, purpose, await transaction.get(reference));
    if (payload) {
      transaction.delete(reference);
    }
    return payload;
  });
}

export function deleteMemberTokens({ firestore }, memberId, purposes) {
  const query = firestore.collection(COLLECTION_NAME).where('payload.memberId', '==', memberId);
  return deleteMatchingDocuments(query.where('purpose', 'in', purposes));
}

export function deleteExpiredMemberTokens(context) {
  return deleteExpiredDocuments(context, COLLECTION_NAME);
}
