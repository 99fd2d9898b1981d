import { getMaxItemCount } from '@constata/core';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { Button, InlineMessage, Text } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';
import { useAddRow } from './useAddRow';

/** The head of a table. Its rows follow as separate items of the virtualised field list. */
export function TableEditor({ field, value, isReadOnly, onEdits }) {
  // No frame waits for the count: a new row opens its editor, and a deleted one is struck out.
  const rowCount = useDeferredValue(value?.length ?? 0);
  return (
    <TableSummary field={field} rowCount={rowCount} isReadOnly={isReadOnly} onEdits={onEdits} />
  );
}

const TableSummary = memo(({ field, rowCount, isReadOnly, onEdits }) => {
  const styles = useStyles();
  const { t } = useTranslation('fields');
  const addRow = useAddRow(field, onEdits);
  const isFull = rowCount >= getMaxItemCount(field);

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
            onPress={addRow}
          />
        )}
      </View>
      {isFull && !isReadOnly && <InlineMessage tone="neutral" message={t('table.full')} />}
    </>
  );
});

const useStyles = makeStyles(({ spacing }) => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
