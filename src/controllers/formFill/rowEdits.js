import {
  convertItemToEdits,
  getNextSortIndex,
  isAttachmentField,
  isValueFilled,
} from '@constata/core';
import uuid from 'react-native-uuid';

export function isRowEmpty(row) {
  return !Object.values(row.cells).some(isValueFilled);
}

function buildRowEdits(tableField, sortIndex, cells) {
  return convertItemToEdits(tableField, tableField.id, { id: uuid.v4(), sortIndex, cells });
}

/** Returns the edit that appends an empty row to `rows`. Its `fieldPath` is the new row's path. */
export function buildAddRowEdit(tableField, rows) {
  const [rowEdit] = buildRowEdits(tableField, getNextSortIndex(rows), {});
  return rowEdit;
}

/**
 * Returns the edits that insert a copy of the row `rowId` after it. Attachments are not copied: a
 * photo or signature is evidence for one row.
 */
export function buildDuplicateRowEdits(tableField, rows, rowId) {
  const rowIndex = rows.findIndex(row => row.id === rowId);
  const { sortIndex, cells } = rows[rowIndex];
  const nextRow = rows[rowIndex + 1];
  const copiedColumns = tableField.columns.filter(column => !isAttachmentField(column));
  return buildRowEdits(
    tableField,
    nextRow ? (sortIndex + nextRow.sortIndex) / 2 : getNextSortIndex(rows),
    Object.fromEntries(copiedColumns.map(column => [column.id, cells[column.id]])),
  );
}
