import { ApiError } from './ApiError';
import { createFirebaseClient } from './firebaseClient';

/** A phone holds one member identity per instance and one guest identity per session. */
function getTokenStorageKey({ type, instanceHost, sessionId }) {
  return type === 'guest'
    ? `tokens:guest:${instanceHost}:${sessionId}`
    : `tokens:member:${instanceHost}`;
}

/** Keeps one Firebase client per identity, so that a guest sign-in never replaces the member's. */
export function createFirebaseClients({ adapters, getInstance }) {
  const clientsByStorageKey = new Map();

  async function getClient(identity) {
    const { firebaseConfig } = await getInstance(identity.instanceHost);
    const storageKey = getTokenStorageKey(identity);
    if (!clientsByStorageKey.has(storageKey)) {
      const options = { firebaseConfig, storageKey, adapters };
      clientsByStorageKey.set(storageKey, createFirebaseClient(options));
    }
    return clientsByStorageKey.get(storageKey);
  }

  async function getSignedInClient(principal) {
    const client = await getClient(principal);
    if ((await client.getUserId()) !== principal.userId) {
      throw new ApiError('unauthenticated', {
        message: `userId ${principal.userId} is not signed in`,
      });
    }
    return client;
  }

  async function signOut(identity) {
    const storageKey = getTokenStorageKey(identity);
    const client = clientsByStorageKey.get(storageKey);
    clientsByStorageKey.delete(storageKey);
    await Promise.all([client?.close(), adapters.secureStorage.removeItem(storageKey)]);
  }

  async function signIn(identity, customToken) {
    // An existing client would keep its previous user's Firestore cache.
    await signOut(identity);
    const client = await getClient(identity);
    return { ...identity, userId: await client.signIn(customToken) };
  }

  return {
    signInMember: ({ instanceHost, customToken }) =>
      signIn({ type: 'member', instanceHost }, customToken),
    signInGuest: ({ instanceHost, sessionId, customToken }) =>
      signIn({ type: 'guest', instanceHost, sessionId }, customToken),
    signOut,

    async getIdToken(principal, { forceRefresh }) {
      const client = await getSignedInClient(principal);
      return client.getIdToken({ forceRefresh });
    },

    async getFirestore(principal) {
      const client = await getSignedInClient(principal);
      return client.getFirestore();
    },

    async stop() {
      const clients = [...clientsByStorageKey.values()];
      clientsByStorageKey.clear();
      await Promise.all(clients.map(client => client.close()));
    },
  };
}
