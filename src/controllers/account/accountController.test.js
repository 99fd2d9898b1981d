import { createHash } from 'node:crypto';
import { createFakeCustomToken, decodeFakeToken } from '../../../dev/fakes/createFakeAuthServer';
import { createErrorReply } from '../../../dev/fakes/createFakeRouter';
import { LINK_BASE_URL } from '../../../dev/localInstance';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { signInMember, TEST_MEMBER } from '../../../dev/testing/signInMember';
import { selectIsSignInExpired, selectMemberPrincipal } from '../../store/accountSlice';
import { selectAllDrafts } from '../../store/draftsSlice';

const FORM = {
  id: 'report',
  title: 'Report',
  fields: [{ id: 'note', type: 'text', label: 'Note' }],
};
const LOOKUP_ROUTE = 'POST /v1/accounts:lookup';
const REFRESH_ROUTE = 'POST /v1/token';
const TOKEN_LIFETIME_MS = 3_600_000;

const getState = ({ services }) => services.store.getState();
const getLastHeaders = ({ instance }) => instance.getRequests('GET /forms').at(-1).headers;
const dumpStorage = ({ entries }) => JSON.stringify([...entries]);

function requestForms(app, principal = app.principal) {
  return app.services.getApiClient(principal).requestJson('/forms');
}

async function storeDraft({ services: { drafts } }, principal) {
  const draft = await drafts.createDraft({ principal, formId: FORM.id, formVersion: 1 });
  return drafts.updateDraft(draft.id, {}, { note: 'Scratch' });
}

function expireIdToken() {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + TOKEN_LIFETIME_MS);
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

describe('browser sign-in', () => {
  let app;
  let pageQuery;

  async function signInWithBrowser(redirectQuery) {
    app.adapters.authBrowser.setSessionHandler(url => {
      pageQuery = Object.fromEntries(new URL(url).searchParams);
      const query = { code: 'code-1', state: pageQuery.state, iss: LINK_BASE_URL };
      return `constata://sign-in?${new URLSearchParams({ ...query, ...redirectQuery })}`;
    });
    const instance = await app.services.instances.findInstance(app.instance.host);
    return app.services.account.signInWithBrowser(instance, 'fr');
  }

  beforeEach(async () => {
    app = await createTestServices({ isSignedIn: false });
    app.instance.addRoute('POST /sign-in/token', () => ({
      customToken: createFakeCustomToken(TEST_MEMBER.id),
      member: TEST_MEMBER,
    }));
  });

  test('exchanges the code with the verifier behind the challenge', async () => {
    await signInWithBrowser();

    const [{ body }] = app.instance.getRequests('POST /sign-in/token');
    const codeChallenge = createHash('sha256').update(body.codeVerifier).digest('base64url');
    expect([body.code, codeChallenge]).toEqual(['code-1', pageQuery.code_challenge]);
  });

  test.each([
    ['another state', { state: 'other' }],
    ["another instance's code", { iss: 'https://other.example/api' }],
    ['no issuer', { iss: '' }],
  ])('refuses a redirect with %s', async (_description, redirectQuery) => {
    const signIn = signInWithBrowser(redirectQuery);

    await expect(signIn).rejects.toMatchObject({ code: 'invalidRedirect' });
    expect(app.instance.getRequests('POST /sign-in/token')).toEqual([]);
  });
});

describe('a signed-in member', () => {
  let app;

  beforeEach(async () => {
    app = await createTestServices({ forms: [FORM] });
  });

  test('has the token in the keychain only', () => {
    const idToken = getLastHeaders(app).authorization.replace('Bearer ', '');

    expect(dumpStorage(app.adapters.secureStorage)).toContain(idToken);
    expect(dumpStorage(app.adapters.keyValueStorage)).not.toContain(idToken);
  });

  test('stays signed in across an offline launch with an expired token', async () => {
    expireIdToken();
    app = await app.restart({ isOnline: false });
    await expect(requestForms(app)).rejects.toMatchObject({ code: 'networkFailure' });

    app.adapters.connectivity.setOnline(true);

    expect(selectMemberPrincipal(getState(app))).toEqual(app.principal);
    expect((await requestForms(app)).forms).toHaveLength(1);
  });

  test('stays signed in across a launch during an outage of Firebase Authentication', async () => {
    const error = { code: 503, message: 'The service is currently unavailable.' };
    app.instance.auth.addRoute(REFRESH_ROUTE, () => Response.json({ error }, { status: 503 }));
    expireIdToken();
    app = await app.restart();

    await expect(requestForms(app)).rejects.toMatchObject({ code: 'networkFailure' });

    expect(selectMemberPrincipal(getState(app))).toEqual(app.principal);
    expect(app.adapters.secureStorage.entries.size).toBe(1);
  });

  test('uses an unexpired token after a launch without a request to Firebase', async () => {
    const initialRequestCount = app.instance.auth.getRequests(LOOKUP_ROUTE).length;

    await requestForms(await app.restart());

    expect(app.instance.auth.getRequests(LOOKUP_ROUTE)).toHaveLength(initialRequestCount);
  });

  test('stays signed in when a request was refused during the sign-in', async () => {
    const { account, instances } = app.services;
    await account.expireSignIn(app.principal);
    app.instance.addRoute('POST /sign-in/demo', () => ({
      customToken: createFakeCustomToken(TEST_MEMBER.id),
      member: TEST_MEMBER,
    }));
    app.instance.auth.addRoute(LOOKUP_ROUTE, async () => {
      await expect(requestForms(app)).rejects.toMatchObject({ code: 'unauthenticated' });
      return { users: [{ localId: TEST_MEMBER.id }] };
    });

    await account.signInWithDemoAccount(
      await instances.getInstance(app.instance.host),
      TEST_MEMBER.id,
    );

    expect((await requestForms(app)).forms).toHaveLength(1);
    expect(selectMemberPrincipal(getState(app))).toEqual(app.principal);
  });

  test('must sign in again if the keychain entry is unreadable', async () => {
    app = await app.restart();
    app.adapters.secureStorage.getItem = () => Promise.reject(new Error('Decryption failed'));

    await expect(requestForms(app)).rejects.toMatchObject({ code: 'unauthenticated' });

    expect(selectIsSignInExpired(getState(app))).toBe(true);
  });

  test('gets an expired token refreshed silently', async () => {
    const previousHeader = getLastHeaders(app).authorization;
    expireIdToken();

    await requestForms(app);

    expect(getLastHeaders(app).authorization).not.toBe(previousHeader);
  });

  test.each(['droppedRequest', 'unavailable', 'rateLimited', 'captivePortal'])(
    'stays signed in when a refresh meets the fault %s',
    async faultName => {
      expireIdToken();
      app.network.injectFault(faultName, { route: REFRESH_ROUTE });

      await expect(requestForms(app)).rejects.toMatchObject({ code: 'networkFailure' });
      expect((await requestForms(app)).forms).toHaveLength(1);
    },
  );

  test('must sign in again after a refused refresh, and keeps the drafts', async () => {
    const draft = await storeDraft(app, app.principal);
    app.instance.auth.disableUser(TEST_MEMBER.id);
    expireIdToken();

    await expect(requestForms(app)).rejects.toMatchObject({ code: 'unauthenticated' });

    expect(selectIsSignInExpired(getState(app))).toBe(true);
    expect(selectAllDrafts(getState(await app.restart()))).toEqual([draft]);
  });

  test('must sign in again if disabled while the app was closed', async () => {
    app.instance.auth.disableUser(TEST_MEMBER.id);
    expireIdToken();
    app = await app.restart();

    await expect(requestForms(app)).rejects.toMatchObject({ code: 'unauthenticated' });

    expect(selectIsSignInExpired(getState(app))).toBe(true);
  });

  test('must sign in again when the instance refuses a fresh token', async () => {
    app.instance.addRoute('GET /forms', () => createErrorReply(401, 'unauthenticated'));

    await expect(requestForms(app)).rejects.toMatchObject({ code: 'unauthenticated' });

    expect(selectIsSignInExpired(getState(app))).toBe(true);
  });

  test("never lends the token to the previous member's requests", async () => {
    const nextPrincipal = await signInMember(app, { ...TEST_MEMBER, id: 'member-2' });

    await expect(requestForms(app)).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(selectMemberPrincipal(getState(app))).toEqual(nextPrincipal);
  });

  test('sends no bearer token with a public token', async () => {
    await requestForms(app, {
      type: 'anonymous',
      instanceHost: app.instance.host,
      publicToken: 'p',
    });

    expect(getLastHeaders(app)).toEqual({ 'x-public-token': 'p' });
  });

  test('keeps the own identity after a guest sign-in', async () => {
    await app.services.firebaseClients.signInGuest({
      instanceHost: app.instance.host,
      sessionId: 'session-1',
      customToken: createFakeCustomToken('guest-1'),
    });

    await requestForms(app);

    expect(decodeFakeToken(getLastHeaders(app).authorization).sub).toBe(TEST_MEMBER.id);
  });

  test('leaves no token, draft or cache after an offline sign-out', async () => {
    await storeDraft(app, app.principal);
    app = await app.restart({ isOnline: false });

    await app.services.account.signOut();

    expect(app.adapters.secureStorage.entries.size).toBe(0);
    expect(dumpStorage(app.adapters.keyValueStorage)).not.toContain(TEST_MEMBER.id);
  });

  test('keeps the drafts of public forms after sign-out', async () => {
    const principal = { type: 'anonymous', instanceHost: app.instance.host, publicToken: 'p' };
    const draft = await storeDraft(app, principal);

    await app.services.account.signOut();

    expect(selectAllDrafts(getState(app))).toEqual([draft]);
  });
});
