import { LIMITS } from '../limits.js';
import { joinFieldPath, splitFieldPath } from './fieldPaths.js';
import { findItemCountError } from './responseLimits.js';
import { listSignatures } from './signatures.js';
import { isItemListField, isValueFilled, isValueWellFormed, VALUE_TYPES } from './valueTypes.js';
import { getVisibleColumns, getVisibleFields } from './visibility.js';

/**
 * Returns `{ code, params }` for what is wrong with `value`, the answer to the field or column
 * `field`; else null. `context` is `{ form, values, fieldPath, listsById }`.
 */
export function findValueError(value, field, context) {
  if (!isValueFilled(value)) {
    return field.required ? { code: 'required' } : null;
  }
  if (typeof value === 'string' && value.length > LIMITS.textLength) {
    return { code: 'textTooLong', params: { limit: LIMITS.textLength } };
  }
  if (!isValueWellFormed(field, value)) {
    return { code: 'invalidValue' };
  }
  const countError = isItemListField(field) ? findItemCountError(field, value) : null;
  return countError ?? VALUE_TYPES[field.type].findError?.(value, field, context) ?? null;
}

/** Returns the errors of the visible cells of `row`. `context` is `{ form, values, listsById }`. */
export function validateRow(tableField, row, context) {
  return getVisibleColumns(context.form, context.values, tableField, row).flatMap(column => {
    const fieldPath = joinFieldPath(tableField.id, row.id, column.id);
    const error = findValueError(row.cells[column.id], column, { ...context, fieldPath });
    return error ? [{ fieldId: tableField.id, fieldPath, ...error }] : [];
  });
}

/**
 * Returns `{ fieldId, fieldPath, code, params }` for each visible field and cell that blocks
 * submission, in form order. List items are checked for the lists that `listsById` holds.
 * Outdated signatures are reported once nothing else is, since any correction outdates them again.
 */
export function validateResponse(form, values, { listsById } = {}) {
  const context = { form, values, listsById };
  const errors = getVisibleFields(form, values).flatMap(field => {
    const value = values[field.id];
    const error = findValueError(value, field, { ...context, fieldPath: field.id });
    if (error) {
      return [{ fieldId: field.id, fieldPath: field.id, ...error }];
    }
    const rows = field.type === 'table' && isValueFilled(value) ? value : [];
    return rows.flatMap(row => validateRow(field, row, context));
  });
  return errors.length > 0 ? errors : validateSignatures(form, values);
}

function validateSignatures(form, values) {
  return listSignatures(form, values)
    .filter(signature => signature.isOutdated)
    .map(signature => {
      const ids = splitFieldPath(signature.fieldPath).slice(0, -1);
      return { fieldId: ids[0], fieldPath: joinFieldPath(...ids), code: 'signatureOutdated' };
    });
}
