import { randomUUID } from 'node:crypto';
import { LIMITS } from '@constata/core';
import { callAuthEmulator, startTestServer } from '../../dev/testing/serverHarness.js';
import { updateInstanceSettings } from '../instance/instanceStore.js';
import { revokePublicLink } from '../publicLinks/publicLinkStore.js';

let server;

beforeEach(async () => {
  server = await startTestServer({ logError: jest.fn() });
});
afterEach(() => server.stop());

/** Returns the error code that a route open to every caller type gives `caller`, or null. */
async function getRefusalCode(caller) {
  const { body } = await server.request.get('/forms').set(caller.headers);
  return body.error?.code ?? null;
}

function updateDocument(documentPath, changes) {
  return server.context.firestore.doc(documentPath).update(changes);
}

test.each([{}, { Authorization: 'Bearer invalid' }, { Authorization: 'Basic YTpi' }])(
  'a request with the headers %j is unauthenticated',
  async headers => {
    expect(await getRefusalCode({ headers })).toBe('unauthenticated');
  },
);

test.each([
  'Error fetching public keys for Google certs: Service Unavailable',
  'Error while making request: socket hang up. Error code: ECONNRESET',
])('a token is not refused when its verification fails with "%s"', async message => {
  const member = await server.createMember();
  const error = Object.assign(new Error(message), { code: 'auth/argument-error' });
  jest.spyOn(server.context.auth, 'verifyIdToken').mockRejectedValueOnce(error);

  expect(await getRefusalCode(member)).toBe('unavailable');
  expect(server.context.logError).toHaveBeenCalledTimes(1);
});

describe('a member', () => {
  test('is refused as soon as they are disabled', async () => {
    const member = await server.createMember();

    await updateDocument(`members/${member.id}`, { isDisabled: true });

    expect(await getRefusalCode(member)).toBe('unauthenticated');
  });

  test('is refused with a sign-in older than signInValidAfterSeconds', async () => {
    const member = await server.createMember({ signInValidAfterSeconds: Date.now() / 1000 + 600 });

    expect(await getRefusalCode(member)).toBe('unauthenticated');
  });

  test('without a second factor is refused as soon as one is required', async () => {
    const member = await server.createMember();

    await updateInstanceSettings(server.context, { requires2fa: true });

    expect(await getRefusalCode(member)).toBe('unauthenticated');
  });

  test('with a second factor is accepted when one is required', async () => {
    await updateInstanceSettings(server.context, { requires2fa: true });

    expect(await getRefusalCode(await server.createMember({ hasSecondFactor: true }))).toBeNull();
  });

  test('with a demo account is refused by an instance that is not a demo', async () => {
    const member = await server.createMember({ isDemoAccount: true });

    expect(await getRefusalCode(member)).toBe('unauthenticated');
  });

  test('is refused with a token from another sign-in provider', async () => {
    const { id } = await server.createMember();
    const credentials = { email: `${id}@example.test`, password: randomUUID() };
    await server.context.auth.updateUser(id, credentials);
    await server.context.auth.setCustomUserClaims(id, { callerType: 'member' });

    const { idToken } = await callAuthEmulator('signInWithPassword', credentials);

    expect(await getRefusalCode({ headers: { Authorization: `Bearer ${idToken}` } })).toBe(
      'unauthenticated',
    );
  });
});

describe('a guest', () => {
  let host;
  let sessionId;
  let guest;

  beforeEach(async () => {
    host = await server.createMember();
    sessionId = await server.createSession({ form: await server.publishForm(), host });
    guest = await server.createGuest(sessionId);
  });

  test('is refused as soon as they are removed', async () => {
    await updateDocument(`sessions/${sessionId}`, { participantIds: [host.id] });

    expect(await getRefusalCode(guest)).toBe('unauthenticated');
  });

  test('is refused once the session has ended', async () => {
    await updateDocument(`sessions/${sessionId}`, { status: 'ended' });

    expect(await getRefusalCode(guest)).toBe('sessionEnded');
  });

  test('is refused once the session has expired', async () => {
    server.advanceClock(LIMITS.sessionDurationMs);

    expect(await getRefusalCode(guest)).toBe('sessionEnded');
  });
});

describe('a public token', () => {
  test('is refused once it is revoked', async () => {
    const caller = await server.createAnonymousCaller(await server.publishForm({ isPublic: true }));

    await revokePublicLink(server.context, caller.token);

    expect(await getRefusalCode(caller)).toBe('publicLinkRevoked');
  });

  test('is refused once its form is no longer public', async () => {
    const form = await server.publishForm({ isPublic: true });
    const caller = await server.createAnonymousCaller(form);

    await server.publishForm({ id: form.id, isPublic: false });

    expect(await getRefusalCode(caller)).toBe('publicLinkRevoked');
  });

  test.each(['unknown', 'a/b', '__name__', '..'])('%j is refused', async token => {
    expect(await getRefusalCode({ headers: { 'X-Public-Token': token } })).toBe(
      'publicLinkRevoked',
    );
  });
});
