import { randomUUID } from 'node:crypto';
import { getReferencedListIds, validateReferenceList } from '@constata/core';
import { notifyFormsChanged } from '../forms/notifications.js';
import { HttpError } from '../http/HttpError.js';
import { compressJson, decompressJson } from '../storage/compressedJson.js';
import { SCHEMA_VERSION } from '../storage/documents.js';
import { calculateSha256 } from '../storage/hashing.js';

function getListReference({ firestore }, listId) {
  return firestore.collection('lists').doc(listId);
}

async function getListManifest(context, listId) {
  const manifest = (await getListReference(context, listId).get()).data();
  if (!manifest) {
    throw new HttpError(404, 'notFound', `List "${listId}" does not exist`);
  }
  return manifest;
}

async function writeJsonBlob({ blobStore }, value) {
  const blobId = `list-${randomUUID()}`;
  await blobStore.writeBlob(blobId, await compressJson(value));
  return blobId;
}

async function readCurrentAndRetiredItems({ blobStore }, { blobId, retiredItemsBlobId }) {
  const [{ items }, retiredItems] = await Promise.all([
    blobStore.readBlob(blobId).then(decompressJson),
    blobStore.readBlob(retiredItemsBlobId).then(decompressJson),
  ]);
  return items.concat(retiredItems);
}

/**
 * Creates or replaces the reference list `{ id, items }` atomically and returns
 * `{ id, version, itemCount }`. The version changes only when the items do.
 *
 * A removed item is kept as retired: the app no longer offers it, but a draft that already holds
 * it is still accepted, and old responses keep their label.
 */
export async function saveReferenceList(context, list) {
  const issues = validateReferenceList(list);
  if (issues.length > 0) {
    throw new HttpError(422, 'invalidList', 'The reference list is invalid', { issues });
  }
  const { id, items } = list;
  const snapshot = await getListReference(context, id).get();
  const previous = snapshot.data();
  const contentHash = calculateSha256(JSON.stringify(items));
  if (previous?.contentHash === contentHash) {
    return { id, version: previous.version, itemCount: items.length };
  }

  const version = (previous?.version ?? 0) + 1;
  const itemIds = new Set(items.map(item => item.id));
  const previousItems = previous ? await readCurrentAndRetiredItems(context, previous) : [];
  const retiredItems = previousItems.filter(item => !itemIds.has(item.id));
  const manifest = {
    schemaVersion: SCHEMA_VERSION,
    version,
    contentHash,
    itemCount: items.length,
    blobId: await writeJsonBlob(context, { id, version, items }),
    retiredItemsBlobId: await writeJsonBlob(context, retiredItems),
  };
  if (previous) {
    await snapshot.ref.update(manifest, { lastUpdateTime: snapshot.updateTime });
    await context.blobStore.deleteBlob(previous.blobId);
    await context.blobStore.deleteBlob(previous.retiredItemsBlobId);
  } else {
    await snapshot.ref.create(manifest);
  }
  await notifyFormsChanged(context);
  return { id, version, itemCount: items.length };
}

/** Returns `{ id, version }` for each of `listIds`. */
export function getListVersions(context, listIds) {
  return Promise.all(
    listIds.map(async id => ({ id, version: (await getListManifest(context, id)).version })),
  );
}

/** Returns the gzipped JSON of `{ id, version, items }`, without retired items. */
export async function readCompressedList(context, listId) {
  return context.blobStore.readBlob((await getListManifest(context, listId)).blobId);
}

async function getListWithRetiredItems(context, id) {
  const manifest = await getListManifest(context, id);
  const cache = context.referenceListCache;
  if (cache.get(id)?.blobId !== manifest.blobId) {
    const itemsPromise = readCurrentAndRetiredItems(context, manifest);
    const listPromise = itemsPromise.then(items => ({ id, version: manifest.version, items }));
    cache.set(id, { blobId: manifest.blobId, listPromise });
    listPromise.catch(() => cache.delete(id));
  }
  return cache.get(id).listPromise;
}

/** Returns the `listsById` that validates and formats answers to `form`, with retired items. */
export async function getFormLists(context, form) {
  const lists = await Promise.all(
    getReferencedListIds(form).map(listId => getListWithRetiredItems(context, listId)),
  );
  return Object.fromEntries(lists.map(list => [list.id, list]));
}
