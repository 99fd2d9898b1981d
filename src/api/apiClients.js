import { createHttpClient } from './httpClient';

/** Returns a client for the routes of `host` that need no credentials. */
export function createUnauthenticatedClient({ fetch, connection }, host) {
  return createHttpClient({ fetch, baseUrl: connection.getApiBaseUrl(host) });
}

/**
 * Returns a client that acts as `principal`. Both its base URL and its credentials derive from
 * `principal`, so one instance never receives another's credentials.
 */
export function createPrincipalClient({ adapters, firebaseClients, onUnauthenticated }, principal) {
  async function getAuthHeaders({ forceRefresh }) {
    if (principal.type === 'anonymous') {
      return { 'X-Public-Token': principal.publicToken };
    }
    const idToken = await firebaseClients.getIdToken(principal, { forceRefresh });
    return { Authorization: `Bearer ${idToken}` };
  }

  function reportRefusal(error) {
    if (error.code === 'unauthenticated') {
      onUnauthenticated(principal);
    }
    throw error;
  }

  const client = createHttpClient({
    fetch: adapters.fetch,
    baseUrl: adapters.connection.getApiBaseUrl(principal.instanceHost),
    getAuthHeaders,
  });
  return {
    requestJson: (path, options) => client.requestJson(path, options).catch(reportRefusal),
    requestBlob: (path, options) => client.requestBlob(path, options).catch(reportRefusal),
  };
}
