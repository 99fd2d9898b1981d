import { getVisibleColumns, resolveFieldPath } from '@constata/core';

/**
 * Returns the row at `rowPath`, its 1-based number and its visible columns. Once it is deleted,
 * `row` is `deletedRow`.
 */
export function getRowState({ form, getValues }, rowPath, deletedRow = null) {
  const { field: tableField, itemId: rowId } = resolveFieldPath(form, rowPath);
  const values = getValues();
  const rows = values[tableField.id] ?? [];
  const rowIndex = rows.findIndex(({ id }) => id === rowId);
  const row = rows[rowIndex] ?? deletedRow;
  const columns = row ? getVisibleColumns(form, values, tableField, row) : [];
  return { tableField, row, rowNumber: rowIndex + 1, columns, isDeleted: rowIndex < 0 };
}
