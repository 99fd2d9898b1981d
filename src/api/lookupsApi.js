// Long enough for a function's cold start, and short enough to wait for while typing.
const SEARCH_TIMEOUT_MS = 12000;

export function createLookupsApi(httpClient) {
  const requestSearch = (name, query, signal) =>
    httpClient.requestJson(`/lookups/${name}`, { query, signal, timeoutMs: SEARCH_TIMEOUT_MS });

  return {
    /** `directory` is `addresses` or `companies`. */
    searchDirectory: ({ directory, query, language, signal }) =>
      requestSearch(directory, { q: query, language }, signal),

    searchResponses: ({ formId, query, cursor, signal }) =>
      requestSearch('responses', { formId, q: query, cursor }, signal),

    /** The reply has no `banksByIid` if `version` is the current one. */
    fetchBankTable: version => httpClient.requestJson('/lookups/banks', { query: { version } }),
  };
}
