import { joinFieldPath, resolveFieldPath } from './fieldPaths.js';
import {
  isItemListField,
  isItemValueWellFormed,
  isValueFilled,
  isValueWellFormed,
} from './valueTypes.js';

/**
 * Returns whether `edit` addresses a part of `form` with a value of the right shape. A null value
 * clears a field or deletes an item. Rows and attachments are edited one item at a time.
 */
export function isEditWellFormed(form, { fieldPath, value }) {
  const target = resolveFieldPath(form, fieldPath);
  if (!target) {
    return false;
  }
  const { field, itemId } = target;
  if (isItemListField(field)) {
    return Boolean(itemId) && (value === null || isItemValueWellFormed(field, value));
  }
  return value === null || isValueWellFormed(field, value);
}

/** Returns a copy of `values` after the well-formed `edits`. Cells of a missing row are dropped. */
export function applyEdits(form, values, edits) {
  const nextValues = { ...values };
  for (const { fieldPath, value } of edits) {
    const target = resolveFieldPath(form, fieldPath);
    const fieldId = target.rootField.id;
    nextValues[fieldId] = target.rowId
      ? replaceCellValue(nextValues[fieldId] ?? [], target, value)
      : replaceValue(nextValues[fieldId], target, value);
  }
  return nextValues;
}

function replaceCellValue(rows, target, value) {
  const columnId = target.field.id;
  return rows.map(row => {
    if (row.id !== target.rowId) {
      return row;
    }
    const cellValue = replaceValue(row.cells[columnId], target, value);
    return { ...row, cells: { ...row.cells, [columnId]: cellValue } };
  });
}

function replaceValue(currentValue, { field, itemId }, value) {
  if (!itemId) {
    return value;
  }
  const items = currentValue ?? [];
  const otherItems = items.filter(item => item.id !== itemId);
  if (value === null) {
    return otherItems;
  }
  const nextItem = { ...value, id: itemId };
  if (field.type === 'table') {
    nextItem.cells = items.find(item => item.id === itemId)?.cells ?? {};
  }
  return [...otherItems, nextItem].sort(compareItems);
}

// The id breaks ties, so items added concurrently have the same order on every phone.
export function compareItems(first, second) {
  return (first.sortIndex ?? 0) - (second.sortIndex ?? 0) || (first.id < second.id ? -1 : 1);
}

/** Returns the `sortIndex` that appends an item to `items`. */
export function getNextSortIndex(items) {
  return items?.length ? (items.at(-1).sortIndex ?? 0) + 1 : 0;
}

/** Returns the edits that create `item`, a row or attachment of `field`, in the list at `listPath`. */
export function convertItemToEdits(field, listPath, item) {
  const { id, cells, ...value } = item;
  const fieldPath = joinFieldPath(listPath, id);
  const cellEdits = (field.columns ?? []).flatMap(column =>
    convertValueToEdits(column, joinFieldPath(fieldPath, column.id), cells[column.id]),
  );
  return [{ fieldPath, value }, ...cellEdits];
}

function convertValueToEdits(field, fieldPath, value) {
  if (!isValueFilled(value)) {
    return [];
  }
  return isItemListField(field)
    ? value.flatMap(item => convertItemToEdits(field, fieldPath, item))
    : [{ fieldPath, value }];
}

/** Returns the edits that rebuild `values` from an empty form; each row precedes its cells. */
export function convertValuesToEdits(form, values) {
  return form.fields.flatMap(field => convertValueToEdits(field, field.id, values[field.id]));
}
