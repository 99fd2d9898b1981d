const LIST_TIMEOUT_MS = 180000;

/** `sessionId` gives a member access to the form and lists of a session that they joined. */
export function createFormsApi(httpClient, sessionId) {
  const query = { sessionId };
  return {
    fetchCatalog: () => httpClient.requestJson('/forms'),
    fetchForm: (formId, version) =>
      httpClient.requestJson(`/forms/${formId}/versions/${version}`, { query }),
    fetchList: listId =>
      httpClient.requestJson(`/lists/${listId}`, { query, timeoutMs: LIST_TIMEOUT_MS }),
  };
}
