import { randomUUID } from 'node:crypto';
import { TOTP } from 'otpauth';
import { setSecondFactor } from '../../functions/members/credentialStore.js';
import { createTotpSecret } from '../../functions/members/secondFactor.js';
import { createMemberWithPassword } from '../seed/seedMembers.js';
import { callAuthEmulator } from './serverHarness.js';

// The example of RFC 7636, appendix B.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

export const AUTHORIZATION_QUERY = {
  redirect_uri: 'constata://sign-in',
  state: 'state-1',
  code_challenge: CODE_CHALLENGE,
  code_challenge_method: 'S256',
  language: 'en',
};

export const readTotpSecret = page =>
  /id="totp-key"[^>]*>([^<]+)/.exec(page.text)[1].replaceAll(' ', '');

export const readRecoveryCodes = page => page.text.match(/(?<=<li>)[\w-]+/g);

export const readRedirectQuery = reply =>
  Object.fromEntries(new URL(reply.headers.location).searchParams);

/** Acts as the browser and the app in a sign-in at `server`, a result of `startTestServer`. */
export function createSignInDriver({ context, request }) {
  async function createMember() {
    const login = { email: `${randomUUID()}@example.test`, password: 'correct horse battery' };
    const member = await createMemberWithPassword(context, { ...login, displayName: 'Eva Graf' });
    return { ...member, ...login };
  }

  async function createEnrolledMember() {
    const member = await createMember();
    const secondFactor = { totpSecret: createTotpSecret(), lastTotpStep: 0 };
    const recoveryCodes = await setSecondFactor(context, member.id, secondFactor);
    return { ...member, ...secondFactor, recoveryCodes };
  }

  function submitForm(fields) {
    return request.post('/sign-in').query(AUTHORIZATION_QUERY).type('form').send(fields);
  }

  const submitPassword = ({ email, password }) => submitForm({ step: 'password', email, password });

  /** Submits the form on `page`, an earlier reply, with its hidden token. */
  function submitStep(page, step, code) {
    return submitForm({ step, code, token: /name="token" value="([^"]+)"/.exec(page.text)[1] });
  }

  function exchangeCode(redirect, codeVerifier = CODE_VERIFIER) {
    const { code } = readRedirectQuery(redirect);
    return request.post('/sign-in/token').send({ code, codeVerifier });
  }

  async function createAuthHeaders({ customToken }) {
    const { idToken } = await callAuthEmulator('signInWithCustomToken', { token: customToken });
    return { Authorization: `Bearer ${idToken}` };
  }

  /** Returns the request headers of the app that received `redirect`. */
  async function finishSignIn(redirect) {
    return createAuthHeaders((await exchangeCode(redirect).expect(200)).body);
  }

  const getLinkPath = link => link.slice(context.config.baseUrl.length);

  return {
    createMember,
    createEnrolledMember,
    submitPassword,
    submitStep,
    exchangeCode,
    createAuthHeaders,
    finishSignIn,
    signIn: async member => finishSignIn(await submitPassword(member)),
    getApiStatus: async headers => (await request.get('/forms').set(headers)).status,
    generateCode: secret =>
      new TOTP({ secret }).generate({ timestamp: context.getNow().getTime() }),
    openLink: link => request.get(getLinkPath(link)),
    submitLink: (link, fields) =>
      request.post(getLinkPath(link)).set('Accept-Language', 'en-GB').type('form').send(fields),
  };
}
