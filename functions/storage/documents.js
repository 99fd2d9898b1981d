/** The `schemaVersion` of every document that the server writes. */
export const SCHEMA_VERSION = 1;

const DELETE_BATCH_SIZE = 400;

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
