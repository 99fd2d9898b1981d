import pLimit from 'p-limit';

const SCHEMA_VERSION = 1;
const EMPTY_OUTBOX = { edits: [], conflicts: [], lastTimestamp: 0 };

/** Stores what a live session needs after a restart, keyed by draft id. */
export function createLiveStorage(storage, logger) {
  // Writes run one at a time, so that a late outbox write cannot undo a removal.
  const enqueueWrite = pLimit(1);
  // Outlives the running session, which an expired sign-in stops while the disk may still be full.
  const unsavedOutboxesByDraftId = new Map();
  const getOutboxKey = draftId => `liveOutboxes/${draftId}`;
  const getLastEditorsKey = draftId => `liveLastEditors/${draftId}`;
  const addSchemaVersion = item => ({ schemaVersion: SCHEMA_VERSION, ...item });

  function createCollection(prefix) {
    return {
      async listItems() {
        const { items, errors } = await storage.listItems(prefix);
        errors.forEach(error => logger.logError(error));
        return items.filter(item => item?.draftId);
      },
      writeItem: item =>
        enqueueWrite(() => storage.setItem(prefix + item.draftId, addSchemaVersion(item))),
      removeItem: draftId => enqueueWrite(() => storage.removeItems([prefix + draftId])),
    };
  }

  async function writeOutbox(draftId, outbox) {
    unsavedOutboxesByDraftId.set(draftId, outbox);
    await enqueueWrite(() => storage.setLargeItem(getOutboxKey(draftId), addSchemaVersion(outbox)));
    if (unsavedOutboxesByDraftId.get(draftId) === outbox) {
      unsavedOutboxesByDraftId.delete(draftId);
    }
  }

  const memberships = createCollection('liveMemberships/');

  return {
    memberships,
    endNotices: createCollection('liveEndNotices/'),
    pendingDiscards: createCollection('livePendingDiscards/'),

    async readOutbox(draftId) {
      const outbox =
        unsavedOutboxesByDraftId.get(draftId) ??
        (await storage.getLargeItem(getOutboxKey(draftId)).catch(logger.logError));
      return outbox?.edits ? outbox : EMPTY_OUTBOX;
    },
    writeOutbox,

    /** Repeats the last writeOutbox of `draftId`, unless it has succeeded. */
    async flushOutbox(draftId) {
      if (unsavedOutboxesByDraftId.has(draftId)) {
        await writeOutbox(draftId, unsavedOutboxesByDraftId.get(draftId));
      }
    },

    async readLastEditorIds(draftId) {
      const item = await storage.getLargeItem(getLastEditorsKey(draftId)).catch(logger.logError);
      return item?.editorIdsByPath ?? {};
    },
    writeLastEditorIds: (draftId, editorIdsByPath) =>
      enqueueWrite(() =>
        storage.setLargeItem(getLastEditorsKey(draftId), addSchemaVersion({ editorIdsByPath })),
      ),

    async removeMembership(draftId) {
      unsavedOutboxesByDraftId.delete(draftId);
      await enqueueWrite(() => storage.removeByPrefix(getOutboxKey(draftId)));
      await enqueueWrite(() => storage.removeByPrefix(getLastEditorsKey(draftId)));
      await memberships.removeItem(draftId);
    },
  };
}
