import { convertItemToEdits, joinFieldPath } from '@constata/core';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { showToast } from '../../components';
import { buildAddRowEdit, buildDuplicateRowEdits } from '../../controllers/formFill/rowEdits';
import { useDraftEditor } from '../../hooks/useDraftEditor';

/** `applyEdits` is the result of useApplyEdits. */
export function useRowActions(tableField, applyEdits) {
  const { t } = useTranslation('fields');
  const editor = useDraftEditor();

  /** Resolves to the path of the new row, or to null if it was refused. */
  async function addRow() {
    const edit = buildAddRowEdit(tableField, editor.getValue(tableField.id));
    return (await applyEdits([edit])) ? edit.fieldPath : null;
  }

  async function duplicateRow(rowId) {
    const edits = buildDuplicateRowEdits(tableField, editor.getValue(tableField.id), rowId);
    if (await applyEdits(edits)) {
      showToast({ message: t('table.rowDuplicated') });
    }
  }

  /** Resolves to whether the row was deleted. */
  async function deleteRow(rowId) {
    const rowPath = joinFieldPath(tableField.id, rowId);
    const undoEdits = convertItemToEdits(tableField, tableField.id, editor.getValue(rowPath));
    const isDeleted = await applyEdits([{ fieldPath: rowPath, value: null }]);
    if (isDeleted) {
      const action = { label: t('common:undo'), onPress: () => applyEdits(undoEdits) };
      showToast({ message: t('table.rowDeleted'), tone: 'neutral', action });
      editor.onClosed(Toast.hide);
    }
    return isDeleted;
  }

  return { addRow, duplicateRow, deleteRow };
}
