import { memoizeByObject } from './memoizeByObject.js';
import { isItemListField, isValidId } from './valueTypes.js';

const PATH_SEPARATOR = '.';

const getFieldsById = memoizeByObject(fields => new Map(fields.map(field => [field.id, field])));

/** Returns the entry of `fields` (a form's fields or a table's columns) with `fieldId`. */
export function findField(fields, fieldId) {
  return getFieldsById(fields).get(fieldId);
}

export function joinFieldPath(...segments) {
  return segments.join(PATH_SEPARATOR);
}

export function splitFieldPath(fieldPath) {
  return fieldPath.split(PATH_SEPARATOR);
}

/** Returns whether `fieldPath` equals `ancestorPath` or addresses a part of it. */
export function isPathWithin(fieldPath, ancestorPath) {
  return fieldPath === ancestorPath || fieldPath.startsWith(ancestorPath + PATH_SEPARATOR);
}

/**
 * Returns what `fieldPath` addresses in `form`, or null if it addresses nothing:
 * `rootField` is the top-level field and `field` that field or the column; `rowId` is set inside
 * a table cell; `itemId` is set if the path ends at one row or attachment of `field`.
 */
export function resolveFieldPath(form, fieldPath) {
  const [fieldId, ...childIds] = splitFieldPath(fieldPath);
  const rootField = findField(form.fields, fieldId);
  if (!rootField || !childIds.every(isValidId)) {
    return null;
  }
  const isInCell = rootField.type === 'table' && childIds.length >= 2;
  const field = isInCell ? findField(rootField.columns, childIds[1]) : rootField;
  const itemIds = isInCell ? childIds.slice(2) : childIds;
  if (!field || itemIds.length > (isItemListField(field) ? 1 : 0)) {
    return null;
  }
  return { rootField, field, rowId: isInCell ? childIds[0] : undefined, itemId: itemIds[0] };
}

/** Returns the field value, row, cell value or attachment at `fieldPath`; null if there is none. */
export function getValueAtPath(form, values, fieldPath) {
  const target = resolveFieldPath(form, fieldPath);
  if (!target) {
    return null;
  }
  const { rootField, field, rowId, itemId } = target;
  const rootValue = values[rootField.id];
  const value = rowId ? findItem(rootValue, rowId)?.cells[field.id] : rootValue;
  return (itemId ? findItem(value, itemId) : value) ?? null;
}

function findItem(items, itemId) {
  return items?.find(item => item.id === itemId);
}
