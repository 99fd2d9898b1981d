import { randomBytes } from 'node:crypto';
import { buildPublicFormLink } from '@constata/core';
import { getFormSummary } from '../forms/formStore.js';
import { HttpError } from '../http/HttpError.js';
import { idSchema } from '../http/validation.js';
import { SCHEMA_VERSION } from '../storage/documents.js';

const TOKEN_BYTES = 16;

function getLinks({ firestore }) {
  return firestore.collection('publicLinks');
}

function convertSnapshotToLink({ config }, snapshot) {
  const { formId, label, isRevoked, createdAt } = snapshot.data();
  const url = buildPublicFormLink({ baseUrl: config.baseUrl, publicToken: snapshot.id });
  return { token: snapshot.id, url, formId, label, isRevoked, createdAt: createdAt.toDate() };
}

/** Returns `{ token, url, formId, label, isRevoked, createdAt }`, or null for an unknown token. */
export async function getPublicLink(context, token) {
  if (!idSchema.safeParse(token).success) {
    return null;
  }
  const snapshot = await getLinks(context).doc(token).get();
  return snapshot.exists ? convertSnapshotToLink(context, snapshot) : null;
}

export async function getExistingPublicLink(context, token) {
  const link = await getPublicLink(context, token);
  if (!link) {
    throw new HttpError(404, 'notFound', `No public link has the token "${token}"`);
  }
  return link;
}

export async function listPublicLinks(context) {
  const snapshot = await getLinks(context).orderBy('createdAt').get();
  return snapshot.docs.map(document => convertSnapshotToLink(context, document));
}

/**
 * Creates a link to the public form `formId` and returns it. `label` tells the operator where the
 * link is posted. A token is printed on posters, so it is stored as is and can be printed again.
 */
export async function createPublicLink(
  context,
  { formId, label = '', token = randomBytes(TOKEN_BYTES).toString('hex') },
) {
  const summary = await getFormSummary(context, formId);
  if (!summary?.isPublic || summary.isWithdrawn) {
    const message = `Form "${formId}" is not published with "isPublic": true`;
    throw new HttpError(422, 'formNotPublic', message);
  }
  await getLinks(context).doc(token).set({
    schemaVersion: SCHEMA_VERSION,
    formId,
    label,
    isRevoked: false,
    createdAt: context.getNow(),
  });
  return getPublicLink(context, token);
}

export async function revokePublicLink(context, token) {
  await getExistingPublicLink(context, token);
  await getLinks(context).doc(token).update({ isRevoked: true });
}

/** Throws a 403 if `link` is revoked or its form is no longer public. */
export async function assertPublicLinkActive(context, link) {
  if (link.isRevoked || !(await getFormSummary(context, link.formId)).isPublic) {
    throw new HttpError(403, 'publicLinkRevoked', 'The public link is revoked');
  }
}
