import { createUnauthenticatedClient } from './apiClients';
import { downloadFile } from './downloadFile';

// The function's own timeout, within which it renders a report with 500 photos.
const RENDER_TIMEOUT_MS = 300000;

async function downloadReport(httpClient, fileSystem, { path, headers, ...options }) {
  const request = { method: 'POST', body: {}, headers, timeoutMs: RENDER_TIMEOUT_MS };
  const { bytes, sha256 } = await httpClient.requestJson(path, {
    ...request,
    signal: options.signal,
  });
  await downloadFile(httpClient, fileSystem, { path, headers, bytes, sha256, ...options });
}

/** The responses of the member behind `httpClient`. `options` are those of `downloadFile`. */
export function createSentResponsesApi(httpClient, fileSystem) {
  return {
    searchResponses: ({ query, cursor, signal }) =>
      httpClient.requestJson('/responses', { query: { q: query, cursor }, signal }),
    fetchResponse: responseId => httpClient.requestJson(`/responses/${responseId}`),
    downloadReport: (responseId, language, options) =>
      downloadReport(httpClient, fileSystem, {
        path: `/responses/${responseId}/reports/${language}`,
        ...options,
      }),
  };
}

/** The one response that a receipt opens. Its token goes only to the instance that issued it. */
export function createReceiptApi(adapters, { instanceHost, token }) {
  const httpClient = createUnauthenticatedClient(adapters, instanceHost);
  const headers = { 'X-Receipt-Token': token };
  return {
    fetchStatus: () => httpClient.requestJson('/receipt', { headers }),
    downloadReport: (language, options) =>
      downloadReport(httpClient, adapters.fileSystem, {
        path: `/receipt/reports/${language}`,
        headers,
        ...options,
      }),
  };
}
