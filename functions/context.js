import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { readConfig } from './config.js';
import { getClientNetwork } from './http/clientNetwork.js';
import { createBlobStore } from './storage/blobStore.js';
import { createRateLimiter } from './storage/rateLimiter.js';

/** Returns the dependencies that every store function and route takes as `context`. */
export function createContext({
  firestore,
  auth,
  config,
  getNow = () => new Date(),
  getClientKey = getClientNetwork,
  logError = console.error,
}) {
  return {
    firestore,
    auth,
    config,
    getNow,
    getClientKey,
    logError,
    blobStore: createBlobStore({ firestore, getNow }),
    rateLimiter: createRateLimiter({ firestore, getNow }),
    referenceListCache: new Map(),
  };
}

/** Connects to the Firebase project named in `environment`; `overrides` go to `createContext`. */
export function createContextFromEnvironment(environment, overrides) {
  const config = readConfig(environment);
  const { projectId } = config.firebaseConfig;
  const firebaseApp = initializeApp({ projectId }, projectId);
  return createContext({
    firestore: getFirestore(firebaseApp),
    auth: getAuth(firebaseApp),
    config,
    ...overrides,
  });
}
