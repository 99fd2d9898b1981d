import { canReadAllResponses } from '../forms/formAccess.js';
import { getFormSummary } from '../forms/formStore.js';
import { HttpError } from '../http/HttpError.js';
import { createDocumentOnce } from '../storage/documents.js';

const STREAM_PAGE_SIZE = 50;

function getResponses({ firestore }) {
  return firestore.collection('responses');
}

function convertSnapshotToResponse(snapshot) {
  const { schemaVersion, searchPrefixes, valuesJson, submittedAt, ...fields } = snapshot.data();
  return {
    id: snapshot.id,
    ...fields,
    values: JSON.parse(valuesJson),
    submittedAt: submittedAt.toDate(),
  };
}

/**
 * Returns `{ id, formId, formVersion, formTitle, title, values, submittedBy, submitterName,
 * anonymous, sessionId, requestHash, submittedAt }`, or null.
 */
export async function getResponse(context, responseId) {
  const snapshot = await getResponses(context).doc(responseId).get();
  return snapshot.exists ? convertSnapshotToResponse(snapshot) : null;
}

/** Returns whether `caller` submitted `response` or has one of its form's reader roles. */
export async function canReadResponse(context, caller, { formId, submittedBy }) {
  return (
    caller.id === submittedBy || canReadAllResponses(caller, await getFormSummary(context, formId))
  );
}

/**
 * Stores a response unless its `id` is taken, and returns whether it did. `values` is stored as
 * JSON text: as a Firestore map, a response within the size limit could exceed a document's 1 MiB.
 */
export function createResponse(context, { id, values, ...fields }) {
  const reference = getResponses(context).doc(id);
  return createDocumentOnce(reference, { ...fields, valuesJson: JSON.stringify(values) });
}

/** Yields the responses to `formId` submitted from `startTime` to before `endTime`, oldest first. */
export async function* streamResponses(context, { formId, startTime, endTime }) {
  const query = getResponses(context)
    .where('formId', '==', formId)
    .where('submittedAt', '>=', startTime)
    .where('submittedAt', '<', endTime)
    .orderBy('submittedAt')
    .limit(STREAM_PAGE_SIZE);
  let page = await query.get();
  while (!page.empty) {
    yield* page.docs.map(convertSnapshotToResponse);
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}

/** Deletes a response and what `resources` hold for it. After a failure it can be run again. */
export async function deleteResponse(context, resources, responseId) {
  const response = await getResponse(context, responseId);
  if (!response) {
    throw new HttpError(404, 'notFound', `Response "${responseId}" does not exist`);
  }
  for (const resource of resources) {
    await resource.onResponseDeleted?.(context, response);
  }
  await context.firestore.recursiveDelete(getResponses(context).doc(responseId));
}
