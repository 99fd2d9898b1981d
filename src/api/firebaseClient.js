import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, signInWithCustomToken } from 'firebase/auth';
import uuid from 'react-native-uuid';
import { ApiError } from './ApiError';
import { createSecureStoragePersistence } from './secureStoragePersistence';

const REFUSAL_CODES = [
  'auth/invalid-custom-token',
  'auth/invalid-refresh-token',
  'auth/invalid-user-token',
  'auth/user-disabled',
  'auth/user-token-expired',
];

// Only an explicit refusal ends a sign-in; an outage or an exhausted quota does not.
function throwAsApiError(error) {
  const code = REFUSAL_CODES.includes(error.code) ? 'unauthenticated' : 'networkFailure';
  throw new ApiError(code, { cause: error });
}

/** Creates the Firebase app of one identity, whose tokens are kept under `storageKey`. */
export function createFirebaseClient({ firebaseConfig, storageKey, adapters }) {
  const { secureStorage, connection, logger } = adapters;
  let isClosed = false;
  let firestorePromise = null;

  const app = initializeApp(firebaseConfig, {
    name: `${storageKey}:${uuid.v4()}`,
    automaticDataCollectionEnabled: false,
  });
  const { persistence, restoreUser } = createSecureStoragePersistence({
    secureStorage,
    storageKey,
    isClosed: () => isClosed,
  });
  const auth = initializeAuth(app, { persistence });
  connection.configureAuth(auth);
  // An unreadable keychain entry leaves the client signed out; the next sign-in replaces it.
  const userRestoration = auth.authStateReady().then(restoreUser).catch(logger.logError);

  async function loadFirestore() {
    const sdk = await import('firebase/firestore');
    // A draft's sessions share one id. The default cache would replay the previous session's documents.
    const garbageCollector = sdk.memoryEagerGarbageCollector();
    const localCache = sdk.memoryLocalCache({ garbageCollector });
    const firestore = sdk.initializeFirestore(app, { localCache });
    connection.configureFirestore(firestore);
    return firestore;
  }

  return {
    async signIn(customToken) {
      await userRestoration;
      const { user } = await signInWithCustomToken(auth, customToken).catch(throwAsApiError);
      return user.uid;
    },

    async getUserId() {
      await userRestoration;
      return auth.currentUser?.uid ?? null;
    },

    getIdToken({ forceRefresh }) {
      return auth.currentUser.getIdToken(forceRefresh).catch(throwAsApiError);
    },

    getFirestore() {
      firestorePromise ??= loadFirestore();
      return firestorePromise;
    },

    close() {
      isClosed = true;
      return deleteApp(app);
    },
  };
}
