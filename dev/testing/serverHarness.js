import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { LIMITS } from '@constata/core';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import supertest from 'supertest';
import { createApp } from '../../functions/app.js';
import { readConfig } from '../../functions/config.js';
import { createContext } from '../../functions/context.js';
import { publishForm } from '../../functions/forms/formStore.js';
import { updateInstanceSettings } from '../../functions/instance/instanceStore.js';
import { createPublicLink } from '../../functions/publicLinks/publicLinkStore.js';
import { SCHEMA_VERSION } from '../../functions/storage/documents.js';
import { PROJECT_ID } from '../localInstance.js';
import { EMULATOR_ENVIRONMENT } from '../scripts/environment.js';
import { createUniqueId } from './createUniqueId.js';
import { addDefaultLabel } from './formBuilders.js';
import { deleteAllDocuments } from './serverDocuments.js';

/** Calls `accounts:<methodName>` of the Auth emulator as a client does, and returns the reply. */
export async function callAuthEmulator(methodName, body) {
  const reply = await supertest(`http://${EMULATOR_ENVIRONMENT.FIREBASE_AUTH_EMULATOR_HOST}`)
    .post(`/identitytoolkit.googleapis.com/v1/accounts:${methodName}?key=demo`)
    .send({ ...body, returnSecureToken: true })
    .expect(200);
  return reply.body;
}

function createCallerFactories(context) {
  const { auth, firestore, getNow } = context;

  async function signIn(id, claims) {
    const customToken = await auth.createCustomToken(id, claims);
    const { idToken } = await callAuthEmulator('signInWithCustomToken', { token: customToken });
    return { id, customToken, headers: { Authorization: `Bearer ${idToken}` } };
  }

  /** Returns `{ id, displayName, customToken, headers }` of a new, signed-in member. */
  async function createMember({ hasSecondFactor = false, ...fields } = {}) {
    const id = createUniqueId('member');
    const member = {
      schemaVersion: SCHEMA_VERSION,
      displayName: 'Anna Keller',
      email: `${id}@example.test`,
      roles: [],
      isDisabled: false,
      signInValidAfterSeconds: 0,
      ...fields,
    };
    await firestore.collection('members').doc(id).set(member);
    const caller = await signIn(id, { callerType: 'member', hasSecondFactor });
    return { ...caller, displayName: member.displayName };
  }

  /** Writes an open session on `form`, hosted by the member `host`, and returns its id. */
  async function createSession({ form, host, ...fields }) {
    const sessionId = createUniqueId('session');
    await firestore.doc(`sessions/${sessionId}`).set({
      schemaVersion: SCHEMA_VERSION,
      code: 'K7M4QX',
      formId: form.id,
      formVersion: form.version,
      hostUserId: host.id,
      status: 'open',
      expiresAt: new Date(getNow().getTime() + LIMITS.sessionDurationMs),
      participants: [{ id: host.id, displayName: host.displayName, joinedAt: getNow() }],
      participantIds: [host.id],
      formerParticipants: [],
      ...fields,
    });
    return sessionId;
  }

  async function addParticipant(sessionId, { id, displayName }) {
    await firestore.doc(`sessions/${sessionId}`).update({
      participants: FieldValue.arrayUnion({ id, displayName, joinedAt: getNow() }),
      participantIds: FieldValue.arrayUnion(id),
    });
  }

  /** Returns `{ id, customToken, headers }` of a new guest in the session `sessionId`. */
  async function createGuest(sessionId, { displayName = 'Luca Rossi' } = {}) {
    const id = createUniqueId('guest');
    await addParticipant(sessionId, { id, displayName });
    return signIn(id, { callerType: 'guest', sessionId });
  }

  /** Returns `{ token, headers }` of a new link to the public `form`. */
  async function createAnonymousCaller(form) {
    const { token } = await createPublicLink(context, { formId: form.id });
    return { token, headers: { 'X-Public-Token': token } };
  }

  return { createMember, createSession, addParticipant, createGuest, createAnonymousCaller };
}

/**
 * Runs the Express app in this process, on the Auth emulator and an empty Firestore project of its
 * own. `settings` are instance settings, or null for an unconfigured instance; other options go to
 * `createContext`. The client key of a request is its `X-Forwarded-For` header.
 */
export async function startTestServer({ settings = {}, ...contextOverrides } = {}) {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const projectId = createUniqueId('demo');
  const firestoreApp = initializeApp({ projectId }, projectId);
  // The Auth emulator issues every client's ID token for the project that it was started with.
  const authApp = initializeApp({ projectId: PROJECT_ID }, `${projectId}-auth`);

  let clockOffsetMs = 0;
  const context = createContext({
    firestore: getFirestore(firestoreApp),
    auth: getAuth(authApp),
    config: readConfig({ WEB_API_KEY: 'demo', ...EMULATOR_ENVIRONMENT, GCLOUD_PROJECT: projectId }),
    getNow: () => new Date(Date.now() + clockOffsetMs),
    ...contextOverrides,
  });
  if (settings) {
    await updateInstanceSettings(context, { name: 'Alpina Immobilien AG', ...settings });
  }

  const httpServer = createApp(context).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const baseUrl = `http://127.0.0.1:${httpServer.address().port}/api`;

  return {
    context,
    projectId,
    baseUrl,
    request: supertest(baseUrl),
    ...createCallerFactories(context),

    /** Publishes a form with a unique id and returns it. Fields need only `id` and `type`. */
    publishForm({ fields = [{ id: 'note', type: 'text' }], ...properties } = {}) {
      const defaults = { id: createUniqueId('form'), title: { en: 'Inspection' } };
      return publishForm(context, {
        ...defaults,
        ...properties,
        fields: fields.map(addDefaultLabel),
      });
    },

    /** Sends `values` as a response of `caller` to `form`, and returns the supertest request. */
    submitResponse(caller, form, values, { responseId = randomUUID(), sessionId } = {}) {
      return supertest(baseUrl)
        .put(`/responses/${responseId}`)
        .set(caller.headers)
        .send({ formId: form.id, formVersion: form.version, values, sessionId });
    },

    /** Moves `context.getNow()` forward. The emulators' own clocks are unaffected. */
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },

    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await Promise.all([deleteApp(firestoreApp), deleteApp(authApp)]);
      await deleteAllDocuments(projectId);
    },
  };
}
