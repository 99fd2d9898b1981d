import { useContext } from 'react';
import { TableRowsContext } from '../../contexts/TableRowsContext';
import { buildAddRowEdit } from '../../controllers/formFill/rowEdits';

/** Returns `addRow()`, which appends a row and opens it. `applyEdits` is useApplyEdits's. */
export function useAddRow(tableField, applyEdits) {
  const { openRow, deletedRows } = useContext(TableRowsContext);

  return async function addRow() {
    const edit = buildAddRowEdit(tableField, deletedRows.listAllRows(tableField.id));
    if (await applyEdits([edit])) {
      openRow({ rowPath: edit.fieldPath, isNewRow: true });
    }
  };
}
