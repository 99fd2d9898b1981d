import { startTestServer } from '../../dev/testing/serverHarness.js';
import { createSignInDriver, readTotpSecret } from '../../dev/testing/signInDriver.js';
import { LINK_LIFETIME_DAYS } from '../members/memberTokenStore.js';
import { createProgram } from './program.js';

const EMAIL = 'nora.frei@example.test';
const NEW_PASSWORD = 'Zürich Genève Lugano';
// A sign-in's time has a resolution of one second.
const SIGN_IN_AGE_MS = 2000;

let server;
let driver;

beforeEach(async () => {
  server = await startTestServer();
  driver = createSignInDriver(server);
});

afterEach(() => server.stop());

async function runCommand(...args) {
  const lines = [];
  const program = createProgram({
    connectToProject: () => server.context,
    print: text => lines.push(...text.split('\n')),
  });
  await program.parseAsync(['members', ...args], { from: 'user' });
  return lines;
}

const requestLink = async (...args) => (await runCommand(...args)).at(-1);
const inviteMember = (email = EMAIL) => requestLink('invite', email, '--name', 'Nora Frei');

function choosePassword(link, password = NEW_PASSWORD, passwordConfirmation = password) {
  return driver.submitLink(link, { password, passwordConfirmation });
}

describe('invite', () => {
  test('lets the member set a password and sign in', async () => {
    await choosePassword(await inviteMember());

    const headers = await driver.signIn({ email: EMAIL, password: NEW_PASSWORD });

    expect(await driver.getApiStatus(headers)).toBe(200);
  });

  test('sets a password that is accepted in either Unicode normal form', async () => {
    await choosePassword(await inviteMember(), NEW_PASSWORD.normalize('NFC'));

    const login = { email: EMAIL, password: NEW_PASSWORD.normalize('NFD') };

    expect((await driver.submitPassword(login)).status).toBe(303);
  });

  test('refuses an email that exists with other capitals', async () => {
    await inviteMember();

    await expect(inviteMember(EMAIL.toUpperCase())).rejects.toMatchObject({ code: 'memberExists' });
  });

  test('refuses a malformed email', async () => {
    await expect(inviteMember('nora')).rejects.toMatchObject({ code: 'invalidRequest' });
  });
});

describe('a password link', () => {
  let link;

  beforeEach(async () => {
    link = await inviteMember();
  });

  test('survives being opened', async () => {
    await driver.openLink(link);

    expect((await choosePassword(link)).text).toContain('Password saved');
  });

  test('works once', async () => {
    await choosePassword(link);

    expect((await choosePassword(link)).status).toBe(410);
  });

  test('expires', async () => {
    server.advanceClock(LINK_LIFETIME_DAYS * 24 * 3_600_000);

    expect((await driver.openLink(link)).status).toBe(410);
  });

  test.each(['reset-password', 'disable'])('is voided by %s', async command => {
    await runCommand(command, EMAIL);

    expect((await choosePassword(link)).status).toBe(410);
  });

  test('refuses a short password', async () => {
    expect((await choosePassword(link, 'a'.repeat(11))).text).toContain('at least 12 characters');
  });

  test('refuses a different confirmation', async () => {
    expect((await choosePassword(link, NEW_PASSWORD, 'other')).text).toContain('passwords differ');
  });
});

test('list shows the status, second factor and roles', async () => {
  await runCommand('invite', EMAIL, '--name', 'Nora Frei', '--roles', 'manager', 'inspector');

  expect(await runCommand('list')).toEqual([
    `${EMAIL}\tNora Frei\tinvited\tsecond factor: no\troles: manager, inspector`,
  ]);
});

test('set-roles applies to a member who is signed in', async () => {
  const form = await server.publishForm({ visibleToRoles: ['manager'] });
  const member = await driver.createMember();
  const headers = await driver.signIn(member);

  await runCommand('set-roles', member.email, 'manager');

  const { body } = await server.request.get('/forms').set(headers);
  expect(body.forms).toMatchObject([{ id: form.id }]);
});

test('a command names an unknown email', async () => {
  await expect(runCommand('disable', EMAIL)).rejects.toThrow(`No member has the email ${EMAIL}`);
});

describe('disable', () => {
  test('refuses the password until enable', async () => {
    const member = await driver.createMember();

    await runCommand('disable', member.email);
    expect((await driver.submitPassword(member)).status).toBe(400);

    await runCommand('enable', member.email);
    expect(await driver.getApiStatus(await driver.signIn(member))).toBe(200);
  });

  test('ends an earlier sign-in, which enable does not restore', async () => {
    const member = await driver.createMember();
    const headers = await driver.signIn(member);
    server.advanceClock(SIGN_IN_AGE_MS);

    await runCommand('disable', member.email);
    await runCommand('enable', member.email);

    expect(await driver.getApiStatus(headers)).toBe(401);
  });
});

describe('reset-password', () => {
  const resetPassword = async ({ email }) =>
    choosePassword(await requestLink('reset-password', email));

  test('ends an earlier sign-in', async () => {
    const member = await driver.createMember();
    const headers = await driver.signIn(member);
    server.advanceClock(SIGN_IN_AGE_MS);

    await resetPassword(member);

    expect(await driver.getApiStatus(headers)).toBe(401);
  });

  test('ends a sign-in that passed the old password', async () => {
    const member = await driver.createMember();
    const redirect = await driver.submitPassword(member);

    await resetPassword(member);

    expect((await driver.exchangeCode(redirect)).status).toBe(400);
  });

  test('keeps the second factor', async () => {
    const member = await driver.createEnrolledMember();
    await resetPassword(member);

    const page = await driver.submitPassword({ ...member, password: NEW_PASSWORD });

    expect(page.text).toContain('Enter your code');
  });
});

describe('reset-second-factor', () => {
  let member;
  let link;
  let newSecret;

  beforeEach(async () => {
    member = await driver.createEnrolledMember();
    link = await requestLink('reset-second-factor', member.email);
    newSecret = readTotpSecret(await driver.openLink(link));
    await driver.submitLink(link, { code: driver.generateCode(newSecret) });
    server.advanceClock(30_000);
  });

  async function getSignInStatus(code) {
    const page = await driver.submitPassword(member);
    return (await driver.submitStep(page, 'secondFactor', code)).status;
  }

  test('accepts the new authenticator', async () => {
    expect(await getSignInStatus(driver.generateCode(newSecret))).toBe(303);
  });

  test('refuses the old authenticator', async () => {
    expect(await getSignInStatus(driver.generateCode(member.totpSecret))).toBe(400);
  });

  test('refuses the old recovery codes', async () => {
    expect(await getSignInStatus(member.recoveryCodes[0])).toBe(400);
  });

  test('gives a link that works once', async () => {
    expect((await driver.openLink(link)).status).toBe(410);
  });
});
