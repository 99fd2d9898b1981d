import { randomUUID } from 'node:crypto';
import { SCHEMA_VERSION } from '../storage/documents.js';
import { calculateSha256 } from '../storage/hashing.js';

/** How long a function instance serves a data set before it checks for a newer import. */
export const REFRESH_INTERVAL_MS = 10000;

function getManifestReference({ firestore }, name) {
  return firestore.collection('referenceData').doc(name);
}

/**
 * Replaces the data set `name` with `bytes`. The switch is the single write of its manifest, so a
 * failure before it leaves the previous data set in use.
 */
export async function replaceReferenceData(context, name, { bytes, recordCount }) {
  const { firestore, blobStore, getNow } = context;
  const reference = getManifestReference(context, name);
  const blobId = `${name}-${randomUUID()}`;
  await blobStore.writeBlob(blobId, bytes);
  const previousBlobId = await firestore.runTransaction(async transaction => {
    const previous = await transaction.get(reference);
    transaction.set(reference, {
      schemaVersion: SCHEMA_VERSION,
      blobId,
      version: calculateSha256(bytes),
      recordCount,
      importedAt: getNow(),
    });
    return previous.get('blobId');
  });
  if (previousBlobId) {
    await blobStore.deleteBlob(previousBlobId);
  }
}

/**
 * Returns a function that resolves to `{ version, data }` of the data set `name`, or to null before
 * its first import. `data` is the result of `decode(bytes)` and stays in memory.
 */
export function createReferenceDataLoader(context, name, decode) {
  let current = null;
  let refreshedAtMs = -Infinity;
  let pendingRefresh = null;

  async function refreshDataSet() {
    const manifest = (await getManifestReference(context, name).get()).data();
    if (!manifest) {
      return;
    }
    if (manifest.version !== current?.version) {
      const bytes = await context.blobStore.readBlob(manifest.blobId);
      current = { version: manifest.version, data: await decode(bytes) };
    }
    refreshedAtMs = context.getNow().getTime();
  }

  return async function loadDataSet() {
    if (context.getNow().getTime() - refreshedAtMs >= REFRESH_INTERVAL_MS) {
      // Concurrent requests share one download.
      pendingRefresh ??= refreshDataSet().finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    return current;
  };
}
