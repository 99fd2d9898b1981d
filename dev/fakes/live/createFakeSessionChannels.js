import { encodeEditDocument, getEditDocumentId, MAX_CLOCK_LEAD_MS } from '@constata/core';

const createRefusal = () =>
  Object.assign(new Error('Missing or insufficient permissions'), { code: 'permission-denied' });

function assertAllowed(isAllowed) {
  if (!isAllowed) {
    throw createRefusal();
  }
}

/** The SessionChannels of one phone, on the documents of the fake session `server`. */
export function createFakeSessionChannels({ server, connectivity }) {
  const writtenBatches = [];
  let isSilent = false;
  let areListenersStalled = false;

  const isReachable = () => connectivity.isOnline() && !isSilent;

  function waitUntilReachable() {
    return new Promise(resolve => {
      const endSubscription = server.onChange(resolveIfReachable);
      function resolveIfReachable() {
        if (isReachable()) {
          endSubscription();
          resolve();
        }
      }
      resolveIfReachable();
    });
  }

  async function openChannel({ userId }, sessionId) {
    const getSession = () => server.getSession(sessionId);
    const isParticipant = () => Boolean(getSession()) && server.isParticipant(getSession(), userId);
    const canWrite = () => isParticipant() && server.isOpen(getSession());
    const canRead = () => canWrite() || getSession()?.hostUserId === userId;

    async function writeDocuments(collectionName, documents) {
      await waitUntilReachable();
      const storedAtMs = server.getTimeMs();
      const isFarAhead = document => document.logicalTimestamp > storedAtMs + MAX_CLOCK_LEAD_MS;
      assertAllowed(canWrite() && !documents.some(isFarAhead));
      for (const document of documents) {
        getSession()[collectionName].set(document.id, { ...document, storedAtMs });
      }
      server.notifyChange();
    }

    function subscribeToSession({ onSession, onEditDocuments, onPresenceDocuments, onError }) {
      const deliveredDocuments = new WeakSet();
      let isSubscribed = true;

      function deliverChanges() {
        if (!isSubscribed || !isReachable() || areListenersStalled) {
          return;
        }
        if (!canRead()) {
          endSubscription();
          onError(createRefusal());
          return;
        }
        const { code, status, expiresAt, participants, formerParticipants, edits, presence } =
          getSession();
        const documents = [...edits.values()].filter(edit => !deliveredDocuments.has(edit));
        documents.forEach(document => deliveredDocuments.add(document));
        onEditDocuments(documents, { isSynced: true });
        onPresenceDocuments([...presence.values()]);
        onSession({ code, status, expiresAt, participants, formerParticipants });
      }

      const scheduleDelivery = () => Promise.resolve().then(deliverChanges);
      const removeListener = server.onChange(scheduleDelivery);
      function endSubscription() {
        isSubscribed = false;
        removeListener();
      }
      scheduleDelivery();
      return endSubscription;
    }

    return {
      subscribe: subscribeToSession,
      writePresence: (id, presence) => writeDocuments('presence', [{ id, ...presence }]),

      writeEdits(edits) {
        writtenBatches.push(edits);
        const convertEdit = edit => ({ id: getEditDocumentId(edit), ...encodeEditDocument(edit) });
        return writeDocuments('edits', edits.map(convertEdit));
      },

      async replaceConnection() {
        areListenersStalled = false;
        server.notifyChange();
      },

      async fetchEditDocuments() {
        assertAllowed(canRead());
        return [...getSession().edits.values()];
      },
    };
  }

  return {
    openChannel,
    writtenBatches,

    /** Listeners receive nothing until the next `replaceConnection`; writes still succeed. */
    stallListeners() {
      areListenersStalled = true;
    },

    /** While `nextIsSilent` is true, listeners and writes get no answer, and no error either. */
    setSilent(nextIsSilent) {
      isSilent = nextIsSilent;
      server.notifyChange();
    },
  };
}
