import { getValueAtPath, resolveFieldPath } from '../forms/index.js';
import { compareEdits } from './editDocuments.js';
import { isGuestId } from './participants.js';

const isGuestDeletion = ({ editorId, value }) => value === null && isGuestId(editorId);

export function isSignaturePath(form, fieldPath) {
  return resolveFieldPath(form, fieldPath).field.type === 'signature';
}

function isForged({ editorId, value }) {
  return isGuestId(editorId) && value !== null && value.signing.signerId !== editorId;
}

// A signature belongs to the signer named in its first stored version; a client cannot forge that
// order. A guest may only sign under their own id, and only change their own signature.
export function filterSignatureEdits(edits) {
  const authenticEdits = edits.map(edit => (isForged(edit) ? { ...edit, value: null } : edit));
  const [firstVersion] = authenticEdits
    .filter(edit => edit.value)
    .sort(
      (first, second) =>
        (first.storedAtMs ?? Infinity) - (second.storedAtMs ?? Infinity) ||
        compareEdits(first, second),
    );
  const signerId = firstVersion?.value.signing.signerId;
  return authenticEdits.filter(
    ({ editorId }) => !isGuestId(editorId) || !firstVersion || editorId === signerId,
  );
}

// A signature that was removed after `deletion` still blocks it, or the row would vanish with it.
function isDeletionBlocked(deletion, signatureEdit) {
  return signatureEdit.value
    ? signatureEdit.value.signing.signerId !== deletion.editorId
    : signatureEdit.editorId !== deletion.editorId && compareEdits(signatureEdit, deletion) > 0;
}

/**
 * Returns the `rowEdits` of one row, in which a guest's deletion has no effect if `signatureEdits`,
 * the winning edits of its signatures, hold another person's. A deletion overwrites its author's
 * earlier edit; without any other `sortIndex`, its timestamp puts the row last.
 */
export function replaceSignedRowDeletions(rowEdits, signatureEdits) {
  const isBlocked = edit =>
    isGuestDeletion(edit) && signatureEdits.some(other => isDeletionBlocked(edit, other));
  const isAfterSigning = edit => signatureEdits.every(other => compareEdits(edit, other) > 0);
  const lastValidEdit = rowEdits
    .filter(edit => edit.value || (!isBlocked(edit) && isAfterSigning(edit)))
    .sort(compareEdits)
    .at(-1);
  return rowEdits.map(edit =>
    isBlocked(edit)
      ? {
          ...edit,
          value: lastValidEdit ? lastValidEdit.value : { sortIndex: edit.logicalTimestamp },
        }
      : edit,
  );
}

/** Returns whether `edit` is a guest's deletion of a row of `values` that someone else signed. */
export function isSignedRowDeletion(form, values, edit) {
  const row = isGuestDeletion(edit) && getValueAtPath(form, values, edit.fieldPath);
  if (!row?.cells) {
    return false;
  }
  const { columns } = resolveFieldPath(form, edit.fieldPath).field;
  return columns
    .filter(column => column.type === 'signature')
    .flatMap(column => row.cells[column.id] ?? [])
    .some(({ signing }) => signing.signerId !== edit.editorId);
}
