/** Resolves to `{ customToken, member }`. */
export function exchangeAuthorizationCode(client, { code, codeVerifier }) {
  return client.requestJson('/sign-in/token', { method: 'POST', body: { code, codeVerifier } });
}

export async function fetchDemoAccounts(client) {
  const { accounts } = await client.requestJson('/sign-in/demo-accounts');
  return accounts;
}

/** Resolves to `{ customToken, member }`. */
export function requestDemoSignIn(client, memberId) {
  return client.requestJson('/sign-in/demo', { method: 'POST', body: { memberId } });
}
