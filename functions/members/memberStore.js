import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { HttpError } from '../http/HttpError.js';
import { idSchema, parseInput } from '../http/validation.js';
import { SCHEMA_VERSION } from '../storage/documents.js';
import { deleteMemberTokens, LINK_PURPOSES, SIGN_IN_PURPOSES } from './memberTokenStore.js';

export const normalizeEmail = email => email.trim().toLowerCase();

const rolesSchema = z.array(idSchema);

const newMemberSchema = z.object({
  id: idSchema.default(() => randomUUID()),
  email: z.string().transform(normalizeEmail).pipe(z.email()),
  displayName: z.string().trim().min(1).max(100),
  roles: rolesSchema.default([]),
  isDemoAccount: z.boolean().default(false),
});

const getCollection = ({ firestore }) => firestore.collection('members');
const convertSnapshotToMember = snapshot => ({ id: snapshot.id, ...snapshot.data() });

/** Creates a member without credentials. Firebase Authentication receives only the member's id. */
export async function createMember(context, input) {
  const { id, ...profile } = parseInput(newMemberSchema, input);
  const member = {
    schemaVersion: SCHEMA_VERSION,
    ...profile,
    isDisabled: false,
    signInValidAfterSeconds: 0,
  };
  const members = getCollection(context);
  await context.firestore.runTransaction(async transaction => {
    const duplicates = await transaction.get(members.where('email', '==', member.email));
    if (!duplicates.empty) {
      throw new HttpError(409, 'memberExists', `A member with email ${member.email} exists`);
    }
    transaction.create(members.doc(id), member);
  });
  return { id, ...member };
}

export async function findMember(context, memberId) {
  const snapshot = await getCollection(context).doc(memberId).get();
  return snapshot.exists ? convertSnapshotToMember(snapshot) : null;
}

export async function findMemberByEmail(context, email) {
  const { docs } = await getCollection(context).where('email', '==', normalizeEmail(email)).get();
  return docs.map(convertSnapshotToMember)[0] ?? null;
}

export async function listMembers(context) {
  const { docs } = await getCollection(context).orderBy('email').get();
  return docs.map(convertSnapshotToMember);
}

export async function listDemoMembers(context) {
  const { docs } = await getCollection(context).where('isDemoAccount', '==', true).get();
  return docs.map(convertSnapshotToMember).filter(member => !member.isDisabled);
}

export async function setMemberRoles(context, memberId, roles) {
  const changes = { roles: parseInput(rolesSchema, roles) };
  await getCollection(context).doc(memberId).update(changes);
}

// Firebase Authentication creates its user at the member's first sign-in.
function ignoreMissingUser(error) {
  if (error.code !== 'auth/user-not-found') {
    throw error;
  }
}

/** Ends every sign-in of the member, finished or in progress. */
export async function revokeSignIns(context, memberId) {
  const signInValidAfterSeconds = Math.floor(context.getNow().getTime() / 1000);
  await getCollection(context).doc(memberId).update({ signInValidAfterSeconds });
  await deleteMemberTokens(context, memberId, SIGN_IN_PURPOSES);
  await context.auth.revokeRefreshTokens(memberId).catch(ignoreMissingUser);
}

export async function setMemberDisabled(context, memberId, isDisabled) {
  await getCollection(context).doc(memberId).update({ isDisabled });
  await context.auth.updateUser(memberId, { disabled: isDisabled }).catch(ignoreMissingUser);
  if (isDisabled) {
    await revokeSignIns(context, memberId);
    await deleteMemberTokens(context, memberId, LINK_PURPOSES);
  }
}
