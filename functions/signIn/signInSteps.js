import { getInstanceSettings } from '../instance/instanceStore.js';
import {
  consumeSecondFactorCode,
  getCredentials,
  setSecondFactor,
} from '../members/credentialStore.js';
import { findMemberByEmail } from '../members/memberStore.js';
import {
  consumeMemberToken,
  createMemberToken,
  deleteMemberTokens,
  findMemberToken,
} from '../members/memberTokenStore.js';
import { verifyPassword } from '../members/passwords.js';
import { createTotpSecret, findTotpStep } from '../members/secondFactor.js';
import { runLimitedAttempt } from './attemptLimits.js';
import { createRedirectUrl } from './grants.js';

const EXPIRED_RESULT = { page: 'password', errorCode: 'signInExpired' };

async function redirectToApp(context, signIn, { hasSecondFactor }) {
  return { redirectUrl: await createRedirectUrl(context, { ...signIn, hasSecondFactor }) };
}

async function submitPassword(context, { email, password, clientKey, authorization }) {
  const member = await findMemberByEmail(context, email);
  const credentials = member && !member.isDisabled ? await getCredentials(context, member.id) : {};
  const outcome = await runLimitedAttempt(context, { clientKey, email }, () =>
    verifyPassword(password, credentials.passwordHash),
  );
  if (outcome !== 'accepted') {
    const errorCode = outcome === 'refused' ? 'wrongPassword' : outcome;
    return { page: 'password', email, errorCode };
  }

  const signIn = { memberId: member.id, email: member.email, authorization };
  if (credentials.totpSecret) {
    const token = await createMemberToken(context, 'secondFactor', signIn);
    return { page: 'secondFactor', token };
  }
  if ((await getInstanceSettings(context)).requires2fa) {
    const totpSecret = createTotpSecret();
    const token = await createMemberToken(context, 'enrolment', { ...signIn, totpSecret });
    return { page: 'enrolment', token, email: member.email, totpSecret };
  }
  return redirectToApp(context, signIn, { hasSecondFactor: false });
}

async function finishWithSecondFactor(context, purpose, token) {
  const signIn = await consumeMemberToken(context, purpose, token);
  return signIn ? redirectToApp(context, signIn, { hasSecondFactor: true }) : EXPIRED_RESULT;
}

async function submitSecondFactor(context, { step, token, code, clientKey }) {
  const signIn = await findMemberToken(context, 'secondFactor', token);
  if (!signIn) {
    return EXPIRED_RESULT;
  }
  const outcome = await runLimitedAttempt(context, { clientKey, email: signIn.email }, () =>
    consumeSecondFactorCode(context, signIn.memberId, code),
  );
  if (outcome !== 'accepted') {
    const refusalCode = step === 'recoveryCode' ? 'wrongRecoveryCode' : 'wrongCode';
    return { page: step, token, errorCode: outcome === 'refused' ? refusalCode : outcome };
  }
  return finishWithSecondFactor(context, 'secondFactor', token);
}

async function submitEnrolment(context, { token, code }) {
  const enrolment = await findMemberToken(context, 'enrolment', token);
  if (!enrolment) {
    return EXPIRED_RESULT;
  }
  const { totpSecret, ...signIn } = enrolment;
  const lastTotpStep = findTotpStep(totpSecret, code, context.getNow());
  if (lastTotpStep === null) {
    return { page: 'enrolment', token, email: signIn.email, totpSecret, errorCode: 'wrongCode' };
  }
  // Another open enrolment page, reached with the password alone, could replace this secret.
  await deleteMemberTokens(context, signIn.memberId, ['enrolment']);
  return {
    page: 'recoveryCodeList',
    recoveryCodes: await setSecondFactor(context, signIn.memberId, { totpSecret, lastTotpStep }),
    token: await createMemberToken(context, 'completion', signIn),
  };
}

/**
 * The handler for each value of a sign-in form's `step`. A handler takes `context` and the form's
 * fields with `clientKey` and `authorization`, and returns a result for `sendResult`.
 */
export const SIGN_IN_STEPS = {
  password: submitPassword,
  secondFactor: submitSecondFactor,
  recoveryCode: submitSecondFactor,
  switchToRecoveryCode: (_context, { token }) => ({ page: 'recoveryCode', token }),
  switchToSecondFactor: (_context, { token }) => ({ page: 'secondFactor', token }),
  enrolment: submitEnrolment,
  completion: (context, { token }) => finishWithSecondFactor(context, 'completion', token),
};
