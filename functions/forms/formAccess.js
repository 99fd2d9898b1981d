import { getReferencedListIds, getSharedForm } from '@constata/core';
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

function isFormListed(caller, summary) {
  return !summary.isWithdrawn && isFormVisible(caller, summary);
}

/** Returns `{ formId, formVersion, hostUserId? }` of the live session of `caller`, or null. */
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
  const isInternalVersion = caller.type === 'anonymous' && !form?.isPublic;
  if (!form || isInternalVersion || !isFormVisible(caller, summary)) {
    const message = `Version ${formVersion} of form "${formId}" is not visible to the caller`;
    throw new HttpError(403, 'formNotVisible', message);
  }
  if (summary.isWithdrawn) {
    throw new HttpError(403, 'formWithdrawn', `Form "${formId}" is withdrawn`);
  }
  return form;
}

/**
 * Like `getFillableForm`, but a participant of a live session may also read its pinned version.
 * Unless they host the session or may fill in the form themselves, it lacks the host-only fields
 * and has `isSessionCopy`.
 */
export async function getReadableForm(context, caller, { formId, formVersion, sessionId }) {
  const sessionForm = await findSessionForm(context, caller, sessionId);
  if (sessionForm?.formId !== formId || sessionForm.formVersion !== formVersion) {
    return getFillableForm(context, caller, { formId, formVersion });
  }
  const form = await getFormVersion(context, formId, formVersion);
  const isHost = sessionForm.hostUserId === caller.id;
  if (isHost || isFormListed(caller, await getFormSummary(context, formId))) {
    return form;
  }
  return { ...getSharedForm(form), isSessionCopy: true };
}

/**
 * Returns `{ id, version, title, updatedAt, isPublic, listIds }` for each form that `caller` may
 * fill in. For a guest, or a participant of `sessionId`, that is the session's pinned version,
 * and only the host gets the lists of its host-only fields.
 */
export async function listReadableForms(context, caller, sessionId) {
  const sessionForm = await findSessionForm(context, caller, sessionId);
  if (sessionForm) {
    const form = await getFormVersion(context, sessionForm.formId, sessionForm.formVersion);
    const isHost = sessionForm.hostUserId === caller.id;
    const listIds = getReferencedListIds(isHost ? form : getSharedForm(form));
    return [{ ...form, isPublic: form.isPublic ?? false, listIds }];
  }
  const summaries = await listFormSummaries(context);
  return summaries.filter(summary => isFormListed(caller, summary));
}
