/* eslint-env jest */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { ROOT_DIRECTORY } from '../scripts/environment.js';
import { createUniqueId } from './createUniqueId.js';

export const SIGN_IN_TIME_SECONDS = 1000;
export const ACTIVE_MEMBER = { isDisabled: false, roles: [], signInValidAfterSeconds: 0 };
export const DEFAULT_SETTINGS = { requires2fa: false, isDemo: false };

/** Runs the tests of the calling file against firestore.rules, in a project of their own. */
export function installRulesEnvironment() {
  const openClients = [];
  let environment;

  beforeAll(async () => {
    // The SDK logs every expected refusal.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: createUniqueId('demo'),
      firestore: { rules: readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8') },
    });
  });
  afterEach(async () => {
    // `environment.cleanup` does not wait for its clients to close.
    await Promise.all(openClients.splice(0).map(firestore => firestore.terminate()));
    await environment.clearFirestore();
  });
  afterAll(() => environment.cleanup());

  function openClient(context) {
    const firestore = context.firestore();
    openClients.push(firestore);
    return firestore;
  }

  function connectAsUser(userId, claims) {
    const defaults = { auth_time: SIGN_IN_TIME_SECONDS, firebase: { sign_in_provider: 'custom' } };
    return openClient(environment.authenticatedContext(userId, { ...defaults, ...claims }));
  }

  return {
    connectWithoutSignIn: () => openClient(environment.unauthenticatedContext()),
    connectAsMember: (userId, claims) =>
      connectAsUser(userId, { callerType: 'member', hasSecondFactor: false, ...claims }),
    connectAsGuest: (userId, sessionId, claims) =>
      connectAsUser(userId, { callerType: 'guest', sessionId, ...claims }),

    /** Merges `fieldsByPath` into the documents at those paths, as the server does. */
    writeDocuments: fieldsByPath =>
      environment.withSecurityRulesDisabled(context => {
        const firestore = context.firestore();
        const batch = firestore.batch();
        for (const [documentPath, fields] of Object.entries(fieldsByPath)) {
          batch.set(firestore.doc(documentPath), fields, { merge: true });
        }
        return batch.commit();
      }),
  };
}
