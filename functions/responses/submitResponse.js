import {
  findAttachmentTotalError,
  getResponseTitle,
  getVisibleValues,
  LANGUAGES,
  LIMITS,
  localizeText,
  measureJsonBytes,
  validateResponse,
} from '@constata/core';
import stringifyCanonically from 'fast-json-stable-stringify';
import { getFillableForm } from '../forms/formAccess.js';
import { getFormVersion } from '../forms/formStore.js';
import { assertCallerAllowed } from '../http/callers.js';
import { HttpError } from '../http/HttpError.js';
import { getInstanceSettings } from '../instance/instanceStore.js';
import { getFormLists } from '../lists/listStore.js';
import { calculateSha256 } from '../storage/hashing.js';
import { buildSearchPrefixes } from './responseSearch.js';
import { createResponse, getResponse } from './responseStore.js';

const MAX_REPORTED_ERROR_COUNT = 50;

function assertWithinSizeLimit(values) {
  const byteCount = measureJsonBytes(values);
  if (byteCount > LIMITS.responseBytes) {
    const message = `values has ${byteCount} bytes; the limit is ${LIMITS.responseBytes}`;
    throw new HttpError(413, 'responseTooLarge', message);
  }
}

function assertNoErrors(errors) {
  if (errors.length > 0) {
    throw new HttpError(422, 'invalidResponse', `The response has ${errors.length} errors`, {
      errors: errors.slice(0, MAX_REPORTED_ERROR_COUNT),
    });
  }
}

/** Returns what is stored of `values`: the answers to the visible fields of `form`. */
function parseValues(form, values, listsById) {
  assertNoErrors(validateResponse(form, values, { listsById }));
  const visibleValues = getVisibleValues(form, values);
  assertNoErrors([findAttachmentTotalError(form, visibleValues)].filter(Boolean));
  return visibleValues;
}

async function buildResponse(context, submission, { listsById, requestHash }) {
  const { responseId, caller, form, values, sessionId } = submission;
  const { languages } = await getInstanceSettings(context);
  const title = getResponseTitle(form, values, { language: languages[0], listsById });
  const formTitles = LANGUAGES.map(language => localizeText(form.title, language));
  const isAnonymous = caller.type === 'anonymous';
  return {
    id: responseId,
    formId: form.id,
    formVersion: form.version,
    formTitle: form.title,
    title,
    searchPrefixes: buildSearchPrefixes([title, ...formTitles]),
    values,
    anonymous: isAnonymous,
    submittedBy: isAnonymous ? null : caller.id,
    submitterName: isAnonymous ? null : caller.displayName,
    sessionId,
    requestHash,
    submittedAt: context.getNow(),
  };
}

async function storeNewResponse(context, resources, { caller, clientKey, input, requestHash }) {
  const { rateLimiter } = context;
  const isAnonymous = caller.type === 'anonymous';
  await assertCallerAllowed(context, caller, ['member', 'anonymous']);
  if (isAnonymous) {
    await rateLimiter.consumeQuota('publicResponsesPerClient', clientKey);
  }

  const form = await getFillableForm(context, caller, input);
  const listsById = await getFormLists(context, form);
  const values = parseValues(form, input.values, listsById);
  const { responseId, sessionId } = input;
  const submission = { responseId, caller, form, values, sessionId };
  for (const resource of resources) {
    await resource.verifyResponse?.(context, submission);
  }

  if (isAnonymous) {
    await rateLimiter.consumeQuota(
      'publicBytesPerToken',
      caller.id,
      measureJsonBytes(input.values),
    );
  }
  const response = await buildResponse(context, submission, { listsById, requestHash });
  const isCreated = await createResponse(context, response);
  return isCreated ? response : getResponse(context, responseId);
}

/**
 * Stores `input` (`{ responseId, formId, formVersion, values, sessionId }`) once and returns the
 * reply. A repeated request gets its reply before access is checked, so a lost acknowledgement
 * never turns into a refusal. It must come from the same caller with the same values: knowing a
 * draft id grants nothing, and a later correction is not silently dropped.
 */
export async function submitResponse(context, resources, { caller, clientKey, input }) {
  const { responseId, formId, formVersion } = input;
  assertWithinSizeLimit(input.values);
  const requestHash = calculateSha256(
    stringifyCanonically([caller.id, formId, formVersion, input.values]),
  );
  const response =
    (await getResponse(context, responseId)) ??
    (await storeNewResponse(context, resources, { caller, clientKey, input, requestHash }));
  if (response.requestHash !== requestHash) {
    throw new HttpError(409, 'responseConflict', `A different response has the id ${responseId}`);
  }

  const form = await getFormVersion(context, formId, formVersion);
  const { values, sessionId, submittedAt } = response;
  const submission = { responseId, caller, form, values, sessionId };
  const reply = { id: responseId, submittedAt };
  for (const resource of resources) {
    Object.assign(reply, await resource.onResponseStored?.(context, submission));
  }
  return reply;
}
