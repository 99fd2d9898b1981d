import { ApiError } from './ApiError';

const SUBMIT_TIMEOUT_MS = 90000;

/** Stores `values` as the response of `draft`. The draft id makes the request idempotent. */
export async function putResponse(httpClient, draft, values) {
  const { id, formId, formVersion, sessionId } = draft;
  const reply = await httpClient.requestJson(`/responses/${id}`, {
    method: 'PUT',
    body: { formId, formVersion, values, sessionId: sessionId ?? undefined },
    timeoutMs: SUBMIT_TIMEOUT_MS,
  });
  // The caller deletes the draft next, so only a reply that names it counts as an acknowledgement.
  if (reply?.id !== id) {
    throw new ApiError('unexpectedReply');
  }
  return reply;
}
