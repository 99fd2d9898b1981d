import { getMaxItemCount } from '@constata/core';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, InlineMessage, Text } from '../../components';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { makeStyles } from '../../theme/makeStyles';
import { useRowActions } from './useRowActions';

/** The head of a table. Its rows follow as separate items of the virtualised field list. */
export function TableEditor({ field, value, isReadOnly, onEdits }) {
  const styles = useStyles();
  const { t } = useTranslation('fields');
  const navigation = useNavigation();
  const { draftId } = useDraftEditor();
  const { addRow } = useRowActions(field, onEdits);

  // No frame waits for the count: a new row opens its editor, and a deleted one shows a toast.
  const rowCount = useDeferredValue(value?.length ?? 0);
  const isFull = rowCount >= getMaxItemCount(field);

  async function openNewRow() {
    // After a double tap, the first new row is open already.
    const fieldPath = navigation.isFocused() && (await addRow());
    if (fieldPath) {
      navigation.navigate('TableRow', { draftId, fieldPath, isNewRow: true });
    }
  }

  return (
    <>
      <View style={styles.summary}>
        <Text variant="secondary">
          {rowCount === 0 ? t('table.noRows') : t('table.rowCount', { count: rowCount })}
        </Text>
        {!isReadOnly && (
          <Button
            label={t('table.addRow')}
            icon="add"
            variant="tinted"
            isCompact
            isDisabled={isFull}
            onPress={openNewRow}
          />
        )}
      </View>
      {isFull && !isReadOnly && <InlineMessage tone="neutral" message={t('table.full')} />}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
