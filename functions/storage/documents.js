import { GrpcStatus } from 'firebase-admin/firestore';

/** The `schemaVersion` of every document that the server writes. */
export const SCHEMA_VERSION = 1;

const DELETE_BATCH_SIZE = 400;

/** Creates the document `reference` with `fields` unless it exists, and returns whether it did. */
export async function createDocumentOnce(reference, fields) {
  try {
    await reference.create({ schemaVersion: SCHEMA_VERSION, ...fields });
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) {
      return false;
    }
    throw error;
  }
}

/** Deletes every document that `query` matches. Subcollections are not deleted. */
export async function deleteMatchingDocuments(query) {
  let snapshot;
  do {
    snapshot = await query.limit(DELETE_BATCH_SIZE).get();
    const batch = query.firestore.batch();
    snapshot.docs.forEach(document => batch.delete(document.ref));
    await batch.commit();
  } while (snapshot.size === DELETE_BATCH_SIZE);
}

/** Deletes the documents of `collectionName` whose `expiresAt` has passed. */
export function deleteExpiredDocuments({ firestore, getNow }, collectionName) {
  return deleteMatchingDocuments(
    firestore.collection(collectionName).where('expiresAt', '<=', getNow()),
  );
}
