// The pages behind an operator's links. Opening a link does not use it up, because mail filters
// and messengers open links before their recipient does.
import { getInstanceHost } from '../config.js';
import { setPassword, setSecondFactor } from '../members/credentialStore.js';
import { revokeSignIns } from '../members/memberStore.js';
import { consumeMemberToken, findMemberToken } from '../members/memberTokenStore.js';
import { MIN_PASSWORD_LENGTH } from '../members/passwords.js';
import { findTotpStep } from '../members/secondFactor.js';

const EXPIRED_RESULT = { page: 'linkExpired', status: 410 };

export async function openPasswordLink(context, { token }) {
  const link = await findMemberToken(context, 'passwordLink', token);
  return link ? { page: 'newPassword', email: link.email } : EXPIRED_RESULT;
}

export async function submitPasswordLink(context, { token, password, passwordConfirmation }) {
  if (password.length < MIN_PASSWORD_LENGTH) {
    return { ...(await openPasswordLink(context, { token })), errorCode: 'passwordTooShort' };
  }
  if (password !== passwordConfirmation) {
    return { ...(await openPasswordLink(context, { token })), errorCode: 'passwordMismatch' };
  }
  const link = await consumeMemberToken(context, 'passwordLink', token);
  if (!link) {
    return EXPIRED_RESULT;
  }
  await setPassword(context, link.memberId, password);
  await revokeSignIns(context, link.memberId);
  return { page: 'passwordSaved', instanceHost: getInstanceHost(context) };
}

export async function openEnrolmentLink(context, { token }) {
  const link = await findMemberToken(context, 'enrolmentLink', token);
  return link ? { page: 'enrolment', ...link } : EXPIRED_RESULT;
}

export async function submitEnrolmentLink(context, { token, code }) {
  const link = await findMemberToken(context, 'enrolmentLink', token);
  if (!link) {
    return EXPIRED_RESULT;
  }
  const { memberId, totpSecret } = link;
  const lastTotpStep = findTotpStep(totpSecret, code, context.getNow());
  if (lastTotpStep === null) {
    return { page: 'enrolment', ...link, errorCode: 'wrongCode' };
  }
  if (!(await consumeMemberToken(context, 'enrolmentLink', token))) {
    return EXPIRED_RESULT;
  }
  const recoveryCodes = await setSecondFactor(context, memberId, { totpSecret, lastTotpStep });
  await revokeSignIns(context, memberId);
  return { page: 'recoveryCodeList', recoveryCodes };
}
