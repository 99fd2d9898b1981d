import { ApiError } from './ApiError';

const SUBMIT_TIMEOUT_MS = 90000;

/** Returns the id under which `draft` is sent: its own, unless another response has that id. */
export function getResponseId(draft) {
  return draft.responseId ?? draft.id;
}

/** Stores `values` as the response of `draft`. The response id makes the request idempotent. */
export async function putResponse(httpClient, draft, values) {
  const { formId, formVersion, sessionId } = draft;
  const id = getResponseId(draft);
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
