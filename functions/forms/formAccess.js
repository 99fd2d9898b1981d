import { getReferencedListIds } from '@constata/core';
import { HttpError } from '../http/HttpError.js';
import { canReadSession, findSession } from '../sessions/sessionAccess.js';
import { getFormSummary, getFormVersion, listFormSummaries } from './formStore.js';

function hasAnyRole(caller, roles) {
  return caller.type === 'member' && roles.some(role => caller.roles.includes(role));
}

function isFormVisible(caller, summary) {
  if (caller.type === 'member') {
    return summary.visibleToRoles.length === 0 || hasAnyRole(caller, summary.visibleToRoles);
  }
  return caller.type === 'anonymous' && caller.formId === summary.id;
}

/** Returns `{ formId, formVersion }` of the live session that `caller` takes part in, or null. */
async function findSessionForm(context, caller, sessionId) {
  if (caller.type === 'guest') {
    return caller;
  }
  if (caller.type !== 'member' || !sessionId) {
    return null;
  }
  const session = await findSession(context, sessionId);
  return canReadSession(context, session, caller.id) ? session : null;
}

/** Returns whether `caller` may read other people's responses to the form of `summary`. */
export function canReadAllResponses(caller, summary) {
  return hasAnyRole(caller, summary.responseVisibleToRoles);
}

/** Returns a form version that `caller` may submit a response to, or throws a 403. */
export async function getFillableForm(context, caller, { formId, formVersion }) {
  const [summary, form] = await Promise.all([
    getFormSummary(context, formId),
    getFormVersion(context, formId, formVersion),
  ]);
  if (!form || !isFormVisible(caller, summary)) {
    const message = `Version ${formVersion} of form "${formId}" is not visible to the caller`;
    throw new HttpError(403, 'formNotVisible', message);
  }
  if (summary.isWithdrawn) {
    throw new HttpError(403, 'formWithdrawn', `Form "${formId}" is withdrawn`);
  }
  return form;
}

/** Like `getFillableForm`, but a participant of a live session may also read its pinned version. */
export async function getReadableForm(context, caller, { formId, formVersion, sessionId }) {
  const sessionForm = await findSessionForm(context, caller, sessionId);
  return sessionForm?.formId === formId && sessionForm.formVersion === formVersion
    ? getFormVersion(context, formId, formVersion)
    : getFillableForm(context, caller, { formId, formVersion });
}

/**
 * Returns `{ id, version, title, updatedAt, isPublic, listIds }` for each form that `caller` may
 * fill in. For a guest, or a participant of `sessionId`, that is the session's pinned version.
 */
export async function listReadableForms(context, caller, sessionId) {
  const sessionForm = await findSessionForm(context, caller, sessionId);
  if (sessionForm) {
    const form = await getFormVersion(context, sessionForm.formId, sessionForm.formVersion);
    return [{ ...form, isPublic: form.isPublic ?? false, listIds: getReferencedListIds(form) }];
  }
  const summaries = await listFormSummaries(context);
  return summaries.filter(summary => !summary.isWithdrawn && isFormVisible(caller, summary));
}
