import { listAnswers } from '@constata/core';
import { canReadAllResponses } from '../forms/formAccess.js';
import { getFormSummary } from '../forms/formStore.js';
import { HttpError } from '../http/HttpError.js';
import { searchResponses } from '../responses/responseSearch.js';
import { canReadResponse, getResponse } from '../responses/responseStore.js';

/** Returns `{ results, nextCursor }`: the responses to `formId` that `member` may see. */
export async function searchLinkableResponses(context, member, { formId, q, cursor }) {
  const summary = await getFormSummary(context, formId);
  const submittedBy = summary && canReadAllResponses(member, summary) ? undefined : member.id;
  const page = await searchResponses(context, { formId, submittedBy, q, cursor });
  const results = page.responses.map(({ id, title, submitterName, submittedAt }) => ({
    id,
    title,
    submitterName,
    submittedAt,
  }));
  return { results, nextCursor: page.nextCursor };
}

async function isLinkAllowed(context, caller, { field, value }) {
  const response = await getResponse(context, value.responseId);
  return response?.formId === field.linkedFormId && canReadResponse(context, caller, response);
}

/** Refuses a submission that links to a response which is missing or which `caller` may not see. */
export async function verifyLinkedResponses(context, { caller, form, values }) {
  const links = listAnswers(form, values).filter(({ field }) => field.type === 'link');
  for (const link of links) {
    if (!(await isLinkAllowed(context, caller, link))) {
      const message = `The response linked at ${link.fieldPath} is not available to the caller`;
      throw new HttpError(422, 'linkedResponseUnavailable', message, { fieldPath: link.fieldPath });
    }
  }
}
