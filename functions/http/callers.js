import { getInstanceSettings } from '../instance/instanceStore.js';
import { findMember } from '../members/memberStore.js';
import { assertPublicLinkActive, getPublicLink } from '../publicLinks/publicLinkStore.js';
import { refuseEarlierParticipant } from '../sessions/participantReceipts.js';
import { findSession, getSessionStatus } from '../sessions/sessionAccess.js';
import { calculateSha256 } from '../storage/hashing.js';
import { HttpError } from './HttpError.js';

const REFUSED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];
// The Admin SDK also reports a failed download of Google's signing keys as `auth/argument-error`.
const KEY_DOWNLOAD_FAILURE_PATTERN = /^Error (fetching public keys|while making request)/;

function createUnauthenticatedError(message) {
  return new HttpError(401, 'unauthenticated', message);
}

async function verifyIdToken({ auth }, idToken) {
  try {
    return await auth.verifyIdToken(idToken);
  } catch (error) {
    if (KEY_DOWNLOAD_FAILURE_PATTERN.test(error.message)) {
      throw new HttpError(503, 'unavailable', 'The keys that verify an ID token are unavailable');
    }
    throw REFUSED_TOKEN_CODES.includes(error.code)
      ? createUnauthenticatedError('The ID token is invalid or expired')
      : error;
  }
}

// Claims outlive a change to the account, so the member document decides on every request.
async function identifyMember(context, claims) {
  const [member, settings] = await Promise.all([
    findMember(context, claims.uid),
    getInstanceSettings(context),
  ]);
  if (!member || member.isDisabled || claims.auth_time < member.signInValidAfterSeconds) {
    throw createUnauthenticatedError('The sign-in is no longer valid');
  }
  if (member.isDemoAccount && !settings.isDemo) {
    throw createUnauthenticatedError('The instance no longer accepts demo accounts');
  }
  if (settings.requires2fa && !claims.hasSecondFactor) {
    throw createUnauthenticatedError('The instance requires a sign-in with a second factor');
  }
  return { type: 'member', id: claims.uid, displayName: member.displayName, roles: member.roles };
}

async function identifyGuest(context, { uid, sessionId }) {
  const session = await findSession(context, sessionId);
  if (!session?.participantIds.includes(uid)) {
    await refuseEarlierParticipant(context, sessionId, uid);
    throw createUnauthenticatedError(`The guest is not a participant of session ${sessionId}`);
  }
  if (getSessionStatus(context, session) !== 'open') {
    throw new HttpError(403, 'sessionEnded', `Session ${sessionId} has ended or expired`);
  }
  const { formId, formVersion } = session;
  return { type: 'guest', id: uid, sessionId, formId, formVersion };
}

async function identifyAnonymousCaller(context, publicToken) {
  const link = await getPublicLink(context, publicToken);
  if (!link) {
    throw new HttpError(403, 'publicLinkRevoked', 'The public token is unknown');
  }
  const id = `public-${calculateSha256(publicToken).slice(0, 32)}`;
  return { type: 'anonymous', id, formId: link.formId, link };
}

/**
 * Returns who sent `request`, without checking what they may do. Everyone who holds the same
 * public token is the same anonymous caller.
 */
export async function identifyCaller(context, request) {
  const publicToken = request.get('X-Public-Token');
  if (publicToken) {
    return identifyAnonymousCaller(context, publicToken);
  }
  const idToken = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!idToken) {
    throw createUnauthenticatedError('A bearer token or an X-Public-Token header is required');
  }
  const claims = await verifyIdToken(context, idToken);
  const isIssuedByInstance = claims.firebase.sign_in_provider === 'custom';
  if (isIssuedByInstance && claims.callerType === 'member') {
    return identifyMember(context, claims);
  }
  if (isIssuedByInstance && claims.callerType === 'guest') {
    return identifyGuest(context, claims);
  }
  throw createUnauthenticatedError('The ID token does not come from a sign-in at this instance');
}

/** Refuses a `caller` whose type is not in `callerTypes`, or whose public link is revoked. */
export async function assertCallerAllowed(context, caller, callerTypes) {
  if (!callerTypes.includes(caller.type)) {
    throw new HttpError(403, 'forbidden', `The route refuses callers of type ${caller.type}`);
  }
  if (caller.type === 'anonymous') {
    await assertPublicLinkActive(context, caller.link);
  }
}

/** Returns middleware that sets `request.caller` to a caller of one of `callerTypes`. */
export function requireCaller(context, callerTypes) {
  return async function setCaller(request, _response, next) {
    const caller = await identifyCaller(context, request);
    await assertCallerAllowed(context, caller, callerTypes);
    request.caller = caller;
    next();
  };
}
