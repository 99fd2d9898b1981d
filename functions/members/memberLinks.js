import { createMemberToken, deleteMemberTokens } from './memberTokenStore.js';
import { createTotpSecret } from './secondFactor.js';

/** Returns a single-use link on which the member sets a password. It voids an earlier one. */
export async function createPasswordLink(context, { id: memberId, email }) {
  await deleteMemberTokens(context, memberId, ['passwordLink']);
  const token = await createMemberToken(context, 'passwordLink', { memberId, email });
  return `${context.config.baseUrl}/set-password?token=${token}`;
}

/** Returns a single-use link on which the member enrols a second factor. It voids an earlier one. */
export async function createEnrolmentLink(context, { id: memberId, email }) {
  await deleteMemberTokens(context, memberId, ['enrolmentLink']);
  const payload = { memberId, email, totpSecret: createTotpSecret() };
  const token = await createMemberToken(context, 'enrolmentLink', payload);
  return `${context.config.baseUrl}/set-second-factor?token=${token}`;
}
