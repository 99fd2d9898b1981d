import { RATE_LIMITS } from '@constata/core';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import {
  createSignInDriver,
  readRecoveryCodes,
  readTotpSecret,
} from '../../dev/testing/signInDriver.js';
import { updateInstanceSettings } from '../instance/instanceStore.js';

const TOTP_STEP_MS = 30_000;

let server;
let driver;

beforeEach(async () => {
  server = await startTestServer({ settings: { requires2fa: true } });
  driver = createSignInDriver(server);
});

afterEach(() => server.stop());

async function signInWithCode(member, code, step = 'secondFactor') {
  return driver.submitStep(await driver.submitPassword(member), step, code);
}

function confirmEnrolment(page) {
  return driver.submitStep(page, 'enrolment', driver.generateCode(readTotpSecret(page)));
}

describe('enrolment', () => {
  let member;
  let enrolmentPage;

  beforeEach(async () => {
    member = await driver.createMember();
    enrolmentPage = await driver.submitPassword(member);
  });

  test('ends with a token that the API accepts', async () => {
    const redirect = await driver.submitStep(await confirmEnrolment(enrolmentPage), 'completion');

    expect(await driver.getApiStatus(await driver.finishSignIn(redirect))).toBe(200);
  });

  test('shows recovery codes that sign the member in', async () => {
    const [recoveryCode] = readRecoveryCodes(await confirmEnrolment(enrolmentPage));

    expect((await signInWithCode(member, recoveryCode, 'recoveryCode')).status).toBe(303);
  });

  test('keeps its secret after a wrong code', async () => {
    const retryPage = await driver.submitStep(enrolmentPage, 'enrolment', '12345');

    expect(retryPage.status).toBe(400);
    expect(readTotpSecret(retryPage)).toBe(readTotpSecret(enrolmentPage));
  });

  test('cannot be skipped', async () => {
    expect((await driver.submitStep(enrolmentPage, 'completion')).status).toBe(400);
  });

  test('cannot replace a second factor that was enrolled in the meantime', async () => {
    await confirmEnrolment(await driver.submitPassword(member));

    expect((await confirmEnrolment(enrolmentPage)).text).toContain('Please start again');
  });
});

describe('an enrolled member', () => {
  let member;
  let code;

  beforeEach(async () => {
    member = await driver.createEnrolledMember();
    code = driver.generateCode(member.totpSecret);
  });

  test('signs in with a code typed as the authenticator shows it', async () => {
    const redirect = await signInWithCode(member, `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await driver.getApiStatus(await driver.finishSignIn(redirect))).toBe(200);
  });

  test('is asked for the code even if the instance does not require one', async () => {
    await updateInstanceSettings(server.context, { requires2fa: false });

    expect((await driver.submitPassword(member)).text).toContain('Enter your code');
  });

  test.each(['completion', 'enrolment'])('cannot jump to the step %s', async step => {
    expect((await signInWithCode(member, code, step)).status).toBe(400);
  });

  test('cannot use a code twice', async () => {
    await signInWithCode(member, code);

    expect((await signInWithCode(member, code)).text).toContain('incorrect or already used');
  });

  test('cannot use a code that is two steps old', async () => {
    server.advanceClock(2 * TOTP_STEP_MS);

    expect((await signInWithCode(member, code)).status).toBe(400);
  });

  test('signs in with an authenticator that is one step ahead', async () => {
    server.advanceClock(-TOTP_STEP_MS);

    expect((await signInWithCode(member, code)).status).toBe(303);
  });

  test('may type a recovery code in lower case without hyphens', async () => {
    const typedCode = member.recoveryCodes[0].toLowerCase().replaceAll('-', '');

    expect((await signInWithCode(member, typedCode, 'recoveryCode')).status).toBe(303);
  });

  test('can use each recovery code once', async () => {
    const [usedCode, unusedCode] = member.recoveryCodes;
    await signInWithCode(member, usedCode, 'recoveryCode');

    expect((await signInWithCode(member, usedCode, 'recoveryCode')).status).toBe(400);
    expect((await signInWithCode(member, unusedCode, 'recoveryCode')).status).toBe(303);
  });

  test('starts again after ten minutes on the code page', async () => {
    const page = await driver.submitPassword(member);
    server.advanceClock(10 * 60_000);

    const currentCode = driver.generateCode(member.totpSecret);
    const reply = await driver.submitStep(page, 'secondFactor', currentCode);

    expect(reply.text).toContain('Please start again');
  });

  test('gains no guesses at the code by repeating the password', async () => {
    const { maxAmount } = RATE_LIMITS.failedSignInsPerAccount;
    const page = await driver.submitPassword(member);
    for (let attemptIndex = 0; attemptIndex < maxAmount; attemptIndex += 1) {
      await signInWithCode(member, '12345');
    }

    expect((await driver.submitStep(page, 'secondFactor', code)).status).toBe(429);
  });
});
