import { RATE_LIMITS } from '@constata/core';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import {
  AUTHORIZATION_QUERY,
  createSignInDriver,
  readRedirectQuery,
} from '../../dev/testing/signInDriver.js';
import { getCredentials } from '../members/credentialStore.js';
import { signInResource } from './index.js';

let server;
let driver;
let member;

beforeEach(async () => {
  server = await startTestServer();
  driver = createSignInDriver(server);
  member = await driver.createMember();
});

afterEach(() => server.stop());

const openPage = query =>
  server.request.get('/sign-in').query({ ...AUTHORIZATION_QUERY, ...query });

function submitWrongPasswords(attemptCount) {
  const submitWrongPassword = () => driver.submitPassword({ ...member, password: 'wrong' });
  return Promise.all(Array.from({ length: attemptCount }, submitWrongPassword));
}

describe('the sign-in page', () => {
  test.each([
    ['de', 'Passwort'],
    ['fr', 'Mot de passe'],
    ['it', 'Accedi'],
    ['en', 'Sign in'],
  ])('is served in the language %s', async (language, expectedText) => {
    expect((await openPage({ language })).text).toContain(expectedText);
  });

  test.each([
    { redirect_uri: 'https://other.example/sign-in' },
    { redirect_uri: 'constata://sign-in.other' },
    { code_challenge_method: 'plain' },
    { code_challenge: undefined },
    { state: undefined },
  ])('refuses the request %p', async query => {
    expect((await openPage(query)).status).toBe(400);
  });

  test('sends no code to another redirect URI, even for the right password', async () => {
    const reply = await server.request
      .post('/sign-in')
      .query({ ...AUTHORIZATION_QUERY, redirect_uri: 'https://other.example' })
      .type('form')
      .send({ email: member.email, password: member.password });

    expect([reply.status, reply.headers.location]).toEqual([400, undefined]);
  });

  test('shows a typed email as text', async () => {
    const page = await driver.submitPassword({ email: '"><b>x', password: 'wrong' });

    expect(page.text).toContain('value="&quot;&gt;&lt;b&gt;x"');
  });

  test('refuses fields that are not text', async () => {
    const reply = await server.request
      .post('/sign-in')
      .query(AUTHORIZATION_QUERY)
      .send({ step: 'constructor', email: [member.email], password: {} });

    expect(reply.status).toBe(400);
  });
});

describe('the password', () => {
  test('leads to a token that the API accepts', async () => {
    expect(await driver.getApiStatus(await driver.signIn(member))).toBe(200);
  });

  test("redirects to the app with the request's state", async () => {
    const redirect = await driver.submitPassword(member);

    expect(redirect.headers.location).toMatch(/^constata:\/\/sign-in\?/);
    expect(readRedirectQuery(redirect).state).toBe(AUTHORIZATION_QUERY.state);
  });

  test('leads to a redirect that names the instance as its issuer', async () => {
    const redirect = await driver.submitPassword(member);

    expect(readRedirectQuery(redirect).iss).toBe(server.context.config.baseUrl);
  });

  test('is accepted with an email in capitals and surrounded by spaces', async () => {
    const email = ` ${member.email.toUpperCase()} `;

    expect((await driver.submitPassword({ ...member, email })).status).toBe(303);
  });

  test('is refused with the same page as an unknown email', async () => {
    const [knownPage] = await submitWrongPasswords(1);
    const unknownPage = await driver.submitPassword({ email: 'x@example.test', password: 'wrong' });

    expect(knownPage.text).toContain('The email or password is incorrect.');
    expect(knownPage.text.replace(member.email, 'x@example.test')).toBe(unknownPage.text);
  });

  test('is stored with its own salt for each member', async () => {
    const otherMember = await driver.createMember();

    const { passwordHash } = await getCredentials(server.context, member.id);
    const { passwordHash: otherHash } = await getCredentials(server.context, otherMember.id);
    expect(passwordHash.key).not.toBe(otherHash.key);
  });

  test('and the profile never reach Firebase Authentication', async () => {
    await driver.signIn(member);

    expect(await server.context.auth.getUser(member.id)).toMatchObject({
      email: undefined,
      displayName: undefined,
      passwordHash: undefined,
    });
  });
});

describe('the authorization code', () => {
  test('is refused with another code verifier', async () => {
    const reply = await driver.exchangeCode(await driver.submitPassword(member), 'a'.repeat(43));

    expect(reply.body.error.code).toBe('invalidGrant');
  });

  test('works once, also for concurrent requests', async () => {
    const redirect = await driver.submitPassword(member);

    const replies = await Promise.all([
      driver.exchangeCode(redirect),
      driver.exchangeCode(redirect),
    ]);

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('expires after 60 s', async () => {
    const redirect = await driver.submitPassword(member);
    server.advanceClock(60_000);

    expect((await driver.exchangeCode(redirect)).body.error.code).toBe('invalidGrant');
  });

  test('is deleted by the clean-up once expired', async () => {
    await driver.submitPassword(member);
    server.advanceClock(60_000);
    await driver.submitPassword(member);

    await signInResource.deleteExpiredData(server.context);

    expect((await server.context.firestore.collection('memberTokens').get()).size).toBe(1);
  });
});

describe('attempt limits', () => {
  const { failedSignInsPerAccount: accountLimit, failedSignInsPerClient: clientLimit } =
    RATE_LIMITS;

  test('hold for concurrent attempts', async () => {
    const replies = await submitWrongPasswords(accountLimit.maxAmount + 2);

    expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
  });

  test('refuse the right password until the window has passed', async () => {
    await submitWrongPasswords(accountLimit.maxAmount);
    expect((await driver.submitPassword(member)).text).toContain('Too many attempts');

    server.advanceClock(accountLimit.windowMs);
    expect((await driver.submitPassword(member)).status).toBe(303);
  });

  test('do not count a successful sign-in', async () => {
    await submitWrongPasswords(accountLimit.maxAmount - 1);
    await driver.submitPassword(member);

    expect((await driver.submitPassword(member)).status).toBe(303);
  });

  test('block one client across accounts, and no other client', async () => {
    const submitFrom = (address, login) =>
      driver.submitPassword(login).set('X-Forwarded-For', address);
    const { rateLimiter } = server.context;
    await rateLimiter.consumeQuota(
      'failedSignInsPerClient',
      '192.0.2.1',
      clientLimit.maxAmount - 1,
    );
    await submitFrom('192.0.2.1', { email: 'x@example.test', password: 'wrong' });

    expect((await submitFrom('192.0.2.1', member)).status).toBe(429);
    expect((await submitFrom('192.0.2.2', member)).status).toBe(303);
  });
});
