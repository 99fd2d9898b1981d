import { encodeEditDocument, getEditDocumentId } from '@constata/core';
import { ApiError } from './ApiError';

function convertSessionDocument(snapshot) {
  const { code, status, expiresAt, participants, formerParticipants } = snapshot.data();
  const omitTimestamp = ({ joinedAt, ...participant }) => participant;
  return {
    code,
    status,
    expiresAt: expiresAt.toDate().toISOString(),
    participants: participants.map(omitTimestamp),
    formerParticipants: formerParticipants.map(omitTimestamp),
  };
}

// `at` is null while a document shows this phone's own write instead of the server's version.
function convertStoredDocuments(snapshots) {
  return snapshots.flatMap(snapshot => {
    const { at, ...fields } = snapshot.data();
    return at ? [{ ...fields, id: snapshot.id, storedAtMs: at.toMillis() }] : [];
  });
}

/**
 * A SessionChannel carries the documents of one live session:
 * - `subscribe({ onSession, onEditDocuments, onPresenceDocuments, onError })` returns the function
 *   that unsubscribes. `onEditDocuments(documents, { isSynced })` receives all stored documents
 *   first and then the changed ones. A listener that reports an error receives nothing more.
 * - `writeEdits(edits)` and `writePresence(participantId, presence)` stay pending while offline
 *   and reject only if the server refuses them.
 * - `fetchEditDocuments()` reads from the server. Unsubscribe first: Firestore would answer from
 *   the listener's last snapshot.
 * - `replaceConnection()` replaces the connection.
 */
export async function openFirestoreSessionChannel(firestore, sessionId) {
  const sdk = await import('firebase/firestore');
  const session = sdk.doc(firestore, 'sessions', sessionId);
  const edits = sdk.collection(session, 'edits');
  const presence = sdk.collection(session, 'presence');

  async function replaceConnection() {
    await sdk.disableNetwork(firestore);
    await sdk.enableNetwork(firestore);
  }

  return {
    subscribe({ onSession, onEditDocuments, onPresenceDocuments, onError }) {
      function deliverSession(snapshot) {
        if (snapshot.exists()) {
          onSession(convertSessionDocument(snapshot));
        }
      }
      function deliverEdits(snapshot) {
        const changes = snapshot.docChanges().filter(change => change.type !== 'removed');
        const documents = convertStoredDocuments(changes.map(change => change.doc));
        onEditDocuments(documents, { isSynced: !snapshot.metadata.fromCache });
      }
      function deliverPresence(snapshot) {
        onPresenceDocuments(convertStoredDocuments(snapshot.docs));
      }

      const unsubscribers = [
        sdk.onSnapshot(session, deliverSession, onError),
        sdk.onSnapshot(edits, { includeMetadataChanges: true }, deliverEdits, onError),
        sdk.onSnapshot(presence, deliverPresence, onError),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },

    writeEdits(liveEdits) {
      const batch = sdk.writeBatch(firestore);
      for (const edit of liveEdits) {
        const fields = { ...encodeEditDocument(edit), at: sdk.serverTimestamp() };
        batch.set(sdk.doc(edits, getEditDocumentId(edit)), fields);
      }
      return batch.commit();
    },

    writePresence(participantId, { fieldPath, isSending, pingId }) {
      const fields = { schemaVersion: 1, fieldPath, isSending, pingId, at: sdk.serverTimestamp() };
      return sdk.setDoc(sdk.doc(presence, participantId), fields);
    },

    async fetchEditDocuments() {
      try {
        // A request on a silently dropped connection would never settle.
        await replaceConnection();
        return convertStoredDocuments((await sdk.getDocsFromServer(edits)).docs);
      } catch (error) {
        throw new ApiError('networkFailure', { cause: error });
      }
    },

    replaceConnection,
  };
}
