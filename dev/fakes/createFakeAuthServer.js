import { createFakeRouter } from './createFakeRouter.js';

export const AUTH_HOSTS = ['identitytoolkit.googleapis.com', 'securetoken.googleapis.com'];
const TOKEN_LIFETIME_SECONDS = 3600;

function encodeToken(payload) {
  const parts = [{ alg: 'none' }, payload].map(part =>
    Buffer.from(JSON.stringify(part)).toString('base64url'),
  );
  return `${parts.join('.')}.unsigned`;
}

export function decodeFakeToken(token) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
}

export function createFakeCustomToken(userId, claims = {}) {
  return encodeToken({ uid: userId, claims });
}

/** The three REST calls that the Firebase Auth SDK makes for custom-token users. */
export function createFakeAuthServer() {
  const router = createFakeRouter();
  const disabledUserIds = new Set();
  let issuedTokenCount = 0;
  let expiredTokenCount = 0;

  // The custom token doubles as the refresh token, so no session state is needed.
  function issueIdToken(customToken, formatReply) {
    const { uid, claims } = decodeFakeToken(customToken);
    if (disabledUserIds.has(uid)) {
      return Response.json({ error: { code: 400, message: 'USER_DISABLED' } }, { status: 400 });
    }
    issuedTokenCount += 1;
    const iat = Math.floor(Date.now() / 1000);
    const exp = iat + TOKEN_LIFETIME_SECONDS;
    return formatReply(encodeToken({ ...claims, sub: uid, iat, exp, jti: issuedTokenCount }));
  }

  router.addRoute('POST /v1/accounts:signInWithCustomToken', ({ body }) =>
    issueIdToken(body.token, idToken => ({
      idToken,
      refreshToken: body.token,
      expiresIn: String(TOKEN_LIFETIME_SECONDS),
    })),
  );
  router.addRoute('POST /v1/accounts:lookup', ({ body }) => ({
    users: [{ localId: decodeFakeToken(body.idToken).sub }],
  }));
  router.addRoute('POST /v1/token', ({ body }) => {
    const refreshToken = new URLSearchParams(body.toString()).get('refresh_token');
    return issueIdToken(refreshToken, idToken => ({
      access_token: idToken,
      refresh_token: refreshToken,
      expires_in: String(TOKEN_LIFETIME_SECONDS),
    }));
  });

  return {
    ...router,
    disableUser: userId => disabledUserIds.add(userId),
    isTokenExpired: idToken => decodeFakeToken(idToken).jti <= expiredTokenCount,

    /** Expires every ID token issued so far, whatever the phone's clock says. */
    expireTokens() {
      expiredTokenCount = issuedTokenCount;
    },
  };
}
