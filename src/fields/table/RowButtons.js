import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components';
import { useRowActions } from './useRowActions';

/** Duplicate and Delete for the row `rowId`, whose card shows `title`. */
export const RowButtons = memo(({ tableField, rowId, title, onEdits }) => {
  const { t } = useTranslation('fields');
  const { duplicateRow, deleteRow } = useRowActions(tableField, onEdits);
  return (
    <View style={styles.buttons}>
      <IconButton
        icon="copy-outline"
        size={20}
        label={t('table.duplicateRow', { title })}
        onPress={() => duplicateRow(rowId)}
      />
      <IconButton
        icon="trash-outline"
        size={20}
        label={t('table.deleteRow', { title })}
        onPress={() => deleteRow(rowId)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: 2, right: 2, flexDirection: 'row' },
});
