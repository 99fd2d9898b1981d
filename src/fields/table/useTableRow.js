import { getVisibleColumns, resolveFieldPath } from '@constata/core';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useEditorState } from '../../hooks/useEditorState';

const MISSING_ROW = { row: null, rowNumber: null, columns: [] };

/** Returns the row at `rowPath` (null once deleted), its 1-based number and its visible columns. */
export function useTableRow(rowPath) {
  const { form } = useDraftEditor();
  const { field: tableField, itemId: rowId } = resolveFieldPath(form, rowPath);

  const rowState = useEditorState(editor => {
    const values = editor.getValues();
    const rows = values[tableField.id] ?? [];
    const rowIndex = rows.findIndex(row => row.id === rowId);
    if (rowIndex === -1) {
      return MISSING_ROW;
    }
    const row = rows[rowIndex];
    return {
      row,
      rowNumber: rowIndex + 1,
      columns: getVisibleColumns(form, values, tableField, row),
    };
  });

  return { tableField, ...rowState };
}
