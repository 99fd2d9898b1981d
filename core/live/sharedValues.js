import {
  convertValuesToEdits,
  getValueAtPath,
  getVisibleColumns,
  getVisibleValues,
  isAttachmentField,
  isFieldVisible,
  joinFieldPath,
  listAttachments,
  resolveFieldPath,
} from '../forms/index.js';
import { createAttachmentEdit, omitLocalProperties } from '../media/localProperties.js';

/** Returns whether `fieldPath` addresses a part of `form` outside its host-only fields. */
export function isPathShared(form, fieldPath) {
  const target = resolveFieldPath(form, fieldPath);
  return target !== null && !target.rootField.isSessionHostOnly;
}

export function isPathVisible(form, values, fieldPath) {
  const { rootField, field, rowId } = resolveFieldPath(form, fieldPath);
  const row = rowId && getValueAtPath(form, values, joinFieldPath(rootField.id, rowId));
  return (
    isFieldVisible(form, values, rootField) &&
    (!row || getVisibleColumns(form, values, rootField, row).includes(field))
  );
}

/** Returns the path of each answer, row and attachment that no condition hides. */
export function listVisiblePaths(form, values) {
  return convertValuesToEdits(form, getVisibleValues(form, values)).map(edit => edit.fieldPath);
}

/**
 * Returns the value of the edit that shares `fieldPath`. It is undefined for an attachment
 * without a `remoteKey`, whose file other participants cannot download yet.
 */
export function getSharedValue(form, values, fieldPath) {
  const { field, itemId } = resolveFieldPath(form, fieldPath);
  const value = getValueAtPath(form, values, fieldPath);
  if (!itemId || value === null) {
    return value;
  }
  const { id, cells, ...itemValue } = value;
  if (!isAttachmentField(field)) {
    return itemValue;
  }
  return itemValue.remoteKey ? omitLocalProperties(itemValue) : undefined;
}

/** Returns an edit for each of `fieldPaths` that is neither host-only nor waiting for an upload. */
export function listSharedEdits(form, values, fieldPaths) {
  return fieldPaths
    .filter(fieldPath => isPathShared(form, fieldPath))
    .map(fieldPath => ({ fieldPath, value: getSharedValue(form, values, fieldPath) }))
    .filter(edit => edit.value !== undefined);
}

/** Returns the edit for the draft: `edit` with the device-local properties that `values` has. */
export function convertToDraftEdit(form, values, { fieldPath, value }) {
  const localValue = getValueAtPath(form, values, fieldPath);
  if (!value?.sha256 || value.sha256 !== localValue?.sha256) {
    return { fieldPath, value };
  }
  const sharedProperties = omitLocalProperties(localValue);
  const localEntries = Object.entries(localValue).filter(([key]) => !(key in sharedProperties));
  return { fieldPath, value: { ...value, ...Object.fromEntries(localEntries) } };
}

/** Returns the entries of listAttachments that are visible and outside host-only fields. */
export function listSharedAttachments(form, values) {
  const entries = listAttachments(form, getVisibleValues(form, values));
  return entries.filter(({ fieldPath }) => isPathShared(form, fieldPath));
}

/** Returns the paths of the shared attachments that still wait for their upload. */
export function listPendingUploadPaths(form, values) {
  return listSharedAttachments(form, values)
    .filter(({ attachment }) => !attachment.remoteKey)
    .map(({ fieldPath }) => fieldPath);
}

/** Returns an edit for each pending upload of `previousValues` that `values` no longer holds. */
export function listDroppedUploads(form, previousValues, values) {
  return listSharedAttachments(form, previousValues)
    .filter(({ attachment }) => !attachment.remoteKey)
    .filter(({ fieldPath }) => !getValueAtPath(form, values, fieldPath))
    .map(({ fieldPath, attachment }) => createAttachmentEdit(fieldPath, attachment));
}
