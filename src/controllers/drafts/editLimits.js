import {
  applyEdits,
  findAttachmentTotalError,
  findItemCountError,
  findResponseSizeError,
  getValueAtPath,
  isEditWellFormed,
  isSignedRowDeletion,
  joinFieldPath,
  LIMITS,
  measureJsonBytes,
  resolveFieldPath,
  splitFieldPath,
} from '@constata/core';

/** Returns `{ code, params }` for the first of `edits` that does not fit `form`; else null. */
export function findMalformedEditError(form, edits) {
  const edit = edits.find(candidate => !isEditWellFormed(form, candidate));
  if (!edit) {
    return null;
  }
  const text = edit.value?.rawText ?? edit.value;
  return typeof text === 'string' && text.length > LIMITS.textLength
    ? { code: 'textTooLong', params: { limit: LIMITS.textLength } }
    : { code: 'invalidValue' };
}

/** Returns `{ code }` if a guest's well-formed `edits` delete a row that someone else signed. */
export function findSignedRowError({ form, principal, getValues }, edits) {
  const isRefused =
    principal.type === 'guest' &&
    edits.some(edit =>
      isSignedRowDeletion(form, getValues(), { ...edit, editorId: principal.userId }),
    );
  return isRefused ? { code: 'rowSignedByOther' } : null;
}

/** Returns `findLimitError(edits)`: the limit that the edits would exceed, or null. */
export function createLimitChecker(form, getValues) {
  // Measuring the response on every keystroke would be slow. It is measured only when its last
  // size plus the size of all edits since then exceeds the limit.
  let byteCountUpperBound = Infinity;

  function findSizeError(edits) {
    byteCountUpperBound += measureJsonBytes(edits);
    if (!findResponseSizeError(byteCountUpperBound)) {
      return null;
    }
    byteCountUpperBound = measureJsonBytes(applyEdits(form, getValues(), edits));
    const error = findResponseSizeError(byteCountUpperBound);
    return error && byteCountUpperBound > measureJsonBytes(getValues()) ? error : null;
  }

  function isItemAddition({ fieldPath, value }) {
    return (
      value !== null &&
      resolveFieldPath(form, fieldPath).itemId &&
      !getValueAtPath(form, getValues(), fieldPath)
    );
  }

  function findCountError(edits) {
    const additions = edits.filter(isItemAddition);
    if (additions.length === 0) {
      return null;
    }
    const nextValues = applyEdits(form, getValues(), edits);
    const listErrors = additions.map(({ fieldPath }) => {
      const listPath = joinFieldPath(...splitFieldPath(fieldPath).slice(0, -1));
      const items = getValueAtPath(form, nextValues, listPath) ?? [];
      return findItemCountError(resolveFieldPath(form, listPath).field, items);
    });
    return listErrors.find(Boolean) ?? findAttachmentTotalError(form, nextValues);
  }

  return edits => findCountError(edits) ?? findSizeError(edits);
}
