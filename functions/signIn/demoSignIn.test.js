import { DEMO_ACCOUNTS } from '../../dev/seed/demoAccounts.js';
import { seedMembers } from '../../dev/seed/seedMembers.js';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import { createSignInDriver } from '../../dev/testing/signInDriver.js';
import { updateInstanceSettings } from '../instance/instanceStore.js';

const [demoAccount] = DEMO_ACCOUNTS;

let server;
let driver;

beforeEach(async () => {
  server = await startTestServer({ settings: { isDemo: true } });
  driver = createSignInDriver(server);
  await seedMembers(server.context);
});

afterEach(() => server.stop());

const requestDemoSignIn = memberId => server.request.post('/sign-in/demo').send({ memberId });

test('a demo instance lists its demo accounts and no other member', async () => {
  await driver.createMember();

  const { body } = await server.request.get('/sign-in/demo-accounts');

  expect(body.accounts).toEqual(DEMO_ACCOUNTS.map(({ roles, ...profile }) => profile));
});

test('a demo sign-in gives a token that the API accepts', async () => {
  const { body } = await requestDemoSignIn(demoAccount.id);

  expect(await driver.getApiStatus(await driver.createAuthHeaders(body))).toBe(200);
});

test('a demo sign-in is refused for an ordinary member', async () => {
  const member = await driver.createMember();

  expect((await requestDemoSignIn(member.id)).status).toBe(404);
});

test('a demo account cannot sign in with an empty password', async () => {
  expect((await driver.submitPassword({ ...demoAccount, password: '' })).status).toBe(400);
});

describe.each([{ isDemo: false }, { requires2fa: true }])('an instance with %j', settings => {
  test('refuses both demo routes', async () => {
    await updateInstanceSettings(server.context, settings);

    expect((await server.request.get('/sign-in/demo-accounts')).status).toBe(403);
    expect((await requestDemoSignIn(demoAccount.id)).status).toBe(403);
  });

  test('refuses a demo account that signed in earlier', async () => {
    const headers = await driver.createAuthHeaders((await requestDemoSignIn(demoAccount.id)).body);

    await updateInstanceSettings(server.context, settings);

    expect(await driver.getApiStatus(headers)).toBe(401);
  });
});
