import { useContext } from 'react';
import { RowEditorContext } from '../../contexts/RowEditorContext';
import { buildAddRowEdit } from '../../controllers/formFill/rowEdits';
import { useDraftEditor } from '../../hooks/useDraftEditor';

/** Returns `addRow()`, which appends a row and opens it. `applyEdits` is useApplyEdits's. */
export function useAddRow(tableField, applyEdits) {
  const editor = useDraftEditor();
  const { openRow } = useContext(RowEditorContext);

  return async function addRow() {
    const edit = buildAddRowEdit(tableField, editor.getValue(tableField.id));
    if (await applyEdits([edit])) {
      openRow({ rowPath: edit.fieldPath, isNewRow: true });
    }
  };
}
