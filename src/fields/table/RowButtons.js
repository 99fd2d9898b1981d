import { convertItemToEdits, joinFieldPath } from '@constata/core';
import { useContext } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button, IconButton, showToast } from '../../components';
import { TableRowsContext } from '../../contexts/TableRowsContext';
import { buildDuplicateRowEdits } from '../../controllers/formFill/rowEdits';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslation } from '../../hooks/useTranslation';

function UndoButton(props) {
  const { t } = useTranslation();
  return useIsLargeText() ? (
    <IconButton
      icon="arrow-undo"
      color="primary"
      label={t('undo')}
      style={styles.buttons}
      {...props}
    />
  ) : (
    <Button variant="text" isCompact label={t('undo')} style={styles.buttons} {...props} />
  );
}

/** Duplicate and Delete for `row`, whose card shows `title`; Undo once it `isDeleted`. */
export function RowButtons({ tableField, row, title, isDeleted, onEdits }) {
  const { t } = useTranslation('fields');
  const { deletedRows } = useContext(TableRowsContext);

  async function duplicateRow() {
    const rows = deletedRows.listAllRows(tableField.id);
    if (await onEdits(buildDuplicateRowEdits(tableField, rows, row.id))) {
      showToast({ message: t('table.rowDuplicated') });
    }
  }

  async function deleteRow() {
    if (await onEdits([{ fieldPath: joinFieldPath(tableField.id, row.id), value: null }])) {
      AccessibilityInfo.announceForAccessibility(t('table.rowDeleted'));
    }
  }

  if (isDeleted) {
    const restoreRow = () => onEdits(convertItemToEdits(tableField, tableField.id, row));
    return <UndoButton accessibilityHint={title} onPress={restoreRow} />;
  }
  return (
    <View style={styles.buttons}>
      <IconButton
        icon="copy-outline"
        size={20}
        label={t('table.duplicateRow', { title })}
        onPress={duplicateRow}
      />
      <IconButton
        icon="trash-outline"
        size={20}
        label={t('table.deleteRow', { title })}
        onPress={deleteRow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: 2, right: 2, flexDirection: 'row' },
});
