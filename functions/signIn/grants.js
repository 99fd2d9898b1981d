import { createHash } from 'node:crypto';
import { HttpError } from '../http/HttpError.js';
import { findMember } from '../members/memberStore.js';
import { consumeMemberToken, createMemberToken } from '../members/memberTokenStore.js';

/** The only URI that receives authorization codes. */
export const REDIRECT_URI = 'constata://sign-in';

/** Returns the result of a sign-in: the custom token for Firebase and the member's profile. */
export async function createGrant({ auth }, { id, displayName, email }, { hasSecondFactor }) {
  const customToken = await auth.createCustomToken(id, { callerType: 'member', hasSecondFactor });
  return { customToken, member: { id, displayName, email } };
}

/** Returns the URL that hands a new authorization code to the app that made `authorization`. */
export async function createRedirectUrl(context, { memberId, hasSecondFactor, authorization }) {
  const { state, codeChallenge } = authorization;
  const payload = { memberId, hasSecondFactor, codeChallenge };
  const code = await createMemberToken(context, 'authorizationCode', payload);
  return `${REDIRECT_URI}?${new URLSearchParams({ code, state, iss: context.config.baseUrl })}`;
}

/** The first attempt uses `code` up, even with a wrong `codeVerifier`. */
export async function exchangeAuthorizationCode(context, { code, codeVerifier }) {
  const payload = await consumeMemberToken(context, 'authorizationCode', code);
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const isVerified = payload?.codeChallenge === codeChallenge;
  const member = isVerified ? await findMember(context, payload.memberId) : null;
  if (!member || member.isDisabled) {
    throw new HttpError(400, 'invalidGrant', 'code is used, expired or not for this codeVerifier');
  }
  return createGrant(context, member, payload);
}
