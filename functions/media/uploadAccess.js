import { canReadResponse, getResponse } from '../responses/responseStore.js';
import { canReadSession, findSession } from '../sessions/sessionAccess.js';
import { getUploads } from './uploadStore.js';

export async function canAccessSession(context, caller, sessionId) {
  return canReadSession(context, await findSession(context, sessionId), caller.id);
}

/** An upload is readable by its owner, its live session and the readers of its response. */
export async function canReadUpload(context, caller, { ownerId, sessionId, responseId }) {
  if (
    ownerId === caller.id ||
    (sessionId && (await canAccessSession(context, caller, sessionId)))
  ) {
    return true;
  }
  const response =
    responseId && caller.type === 'member' && (await getResponse(context, responseId));
  return Boolean(response) && canReadResponse(context, caller, response);
}

/**
 * Returns the indexes of the `attachments` that `caller` cannot submit in the response
 * `responseId`. A usable upload is complete, has the attachment's content, and was made by the
 * caller for that draft or in the session `sessionId`, which the caller hosts.
 * `reader` is Firestore or a transaction.
 */
export async function findUnusableIndexes(
  context,
  submission,
  attachments,
  reader = context.firestore,
) {
  const { caller, responseId, sessionId } = submission;
  const isHost =
    Boolean(sessionId) && (await findSession(context, sessionId))?.hostUserId === caller.id;

  const belongsToSubmission = upload =>
    (upload.ownerId === caller.id && upload.draftId === responseId) ||
    (isHost && upload.sessionId === sessionId);
  const isUsable = (upload, attachment) =>
    upload?.isComplete &&
    belongsToSubmission(upload) &&
    (upload.responseId ?? responseId) === responseId &&
    ['mime', 'bytes', 'sha256'].every(key => upload[key] === attachment[key]);

  const references = attachments.map(({ remoteKey }) => getUploads(context).doc(remoteKey));
  const snapshots = await reader.getAll(...references);
  return [...attachments.keys()].filter(
    index => !isUsable(snapshots[index].data(), attachments[index]),
  );
}
