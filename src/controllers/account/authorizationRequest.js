import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import { ApiError } from '../../api/ApiError';

const SECRET_BYTE_COUNT = 32;

/** Returns the sign-in page's `url`, with the PKCE (RFC 7636) `codeVerifier` and `state` behind it. */
export function createAuthorizationRequest({ apiBaseUrl, redirectUri, language, random }) {
  const codeVerifier = base64urlnopad.encode(random.getRandomBytes(SECRET_BYTE_COUNT));
  const state = base64urlnopad.encode(random.getRandomBytes(SECRET_BYTE_COUNT));
  const query = Object.entries({
    redirect_uri: redirectUri,
    state,
    code_challenge: base64urlnopad.encode(sha256(utf8ToBytes(codeVerifier))),
    code_challenge_method: 'S256',
    language,
  })
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return { url: `${apiBaseUrl}/sign-in?${query}`, state, codeVerifier };
}

// `code` and `state` are base64url, so neither needs percent-decoding.
function getQueryParameter(url, name) {
  return new RegExp(`[?&]${name}=([\\w-]+)`).exec(url)?.[1];
}

/** Returns the code in `redirectUrl`, unless the redirect answers another request. */
export function readAuthorizationCode(redirectUrl, expectedState) {
  const code = getQueryParameter(redirectUrl, 'code');
  if (!code || getQueryParameter(redirectUrl, 'state') !== expectedState) {
    throw new ApiError('invalidRedirect', { message: 'redirectUrl lacks a code or expectedState' });
  }
  return code;
}
