import { parseInstanceAddress } from '@constata/core';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import { ApiError } from '../../api/ApiError';
import { buildQueryString } from '../../api/httpClient';

const SECRET_BYTE_COUNT = 32;

/** Returns the sign-in page's `url`, with the PKCE (RFC 7636) `codeVerifier` and `state` behind it. */
export function createAuthorizationRequest({ apiBaseUrl, redirectUri, language, random }) {
  const codeVerifier = base64urlnopad.encode(random.getRandomBytes(SECRET_BYTE_COUNT));
  const state = base64urlnopad.encode(random.getRandomBytes(SECRET_BYTE_COUNT));
  const query = buildQueryString({
    redirect_uri: redirectUri,
    state,
    code_challenge: base64urlnopad.encode(sha256(utf8ToBytes(codeVerifier))),
    code_challenge_method: 'S256',
    language,
  });
  return { url: `${apiBaseUrl}/sign-in${query}`, state, codeVerifier };
}

function getQueryParameter(url, name) {
  return decodeURIComponent(new RegExp(`[?&]${name}=([^&#]*)`).exec(url)?.[1] ?? '');
}

/**
 * Returns the code in `redirectUrl`, unless the redirect answers a request with another `state` or
 * its issuer (RFC 9207) is not `instanceHost`. Without the issuer check, a host could forward the
 * browser to another instance's sign-in page and then receive that instance's code and verifier.
 */
export function readAuthorizationCode(redirectUrl, { state, instanceHost }) {
  const code = getQueryParameter(redirectUrl, 'code');
  if (!code || getQueryParameter(redirectUrl, 'state') !== state) {
    throw new ApiError('invalidRedirect', { message: 'redirectUrl lacks a code or the state' });
  }
  if (parseInstanceAddress(getQueryParameter(redirectUrl, 'iss')).host !== instanceHost) {
    throw new ApiError('invalidRedirect', { message: `iss in redirectUrl is not ${instanceHost}` });
  }
  return code;
}
