import { isEditWellFormed } from '../forms/index.js';
import { omitLocalProperties } from '../media/localProperties.js';
import { isPathShared } from './sharedValues.js';

/** The longest `value` of an edit document that the security rules accept. */
export const MAX_ENCODED_VALUE_LENGTH = 100000;

const ID_SEPARATOR = '~';
const SESSION_WRITES_PER_SECOND = 20;

/**
 * Returns the minimum ms between a phone's writes. Every write is delivered to every participant,
 * so the `typistCount` participants who are typing share one write rate.
 */
export function getWriteIntervalMs(typistCount) {
  return (typistCount * 1000) / SESSION_WRITES_PER_SECOND;
}

/**
 * A live edit is `{ editorId, deviceId, fieldPath, value, logicalTimestamp, storedAtMs? }`.
 * `storedAtMs` is the time at which the server stored it.
 */
export function getEditDocumentId({ editorId, deviceId, fieldPath }) {
  return [editorId, deviceId, fieldPath].join(ID_SEPARATOR);
}

/** Orders edits by `logicalTimestamp`, then by document id. The last one wins. */
export function compareEdits(first, second) {
  return (
    first.logicalTimestamp - second.logicalTimestamp ||
    (getEditDocumentId(first) < getEditDocumentId(second) ? -1 : 1)
  );
}

/** Returns the fields of the document for `edit`, without the server timestamp `at`. */
export function encodeEditDocument({ editorId, value, logicalTimestamp }) {
  return { schemaVersion: 1, editorId, value: JSON.stringify(value), logicalTimestamp };
}

export function isEditOversized(edit) {
  return encodeEditDocument(edit).value.length > MAX_ENCODED_VALUE_LENGTH;
}

function parseValue(encodedValue) {
  try {
    return JSON.parse(encodedValue);
  } catch {
    return undefined;
  }
}

/**
 * Returns the live edit in `document`, or null if its path is not shared or its value does not
 * fit `form`. Any participant can write any value, so nothing else may read a document.
 */
export function decodeEditDocument(form, document) {
  const [editorId, deviceId, fieldPath] = document.id.split(ID_SEPARATOR);
  const value = parseValue(document.value);
  if (!isPathShared(form, fieldPath) || !isEditWellFormed(form, { fieldPath, value })) {
    return null;
  }
  const isAttachment = Boolean(value?.sha256);
  if (isAttachment && !value.remoteKey) {
    return null;
  }
  return {
    editorId,
    deviceId,
    fieldPath,
    value: isAttachment ? omitLocalProperties(value) : value,
    logicalTimestamp: document.logicalTimestamp,
    storedAtMs: document.storedAtMs,
  };
}
