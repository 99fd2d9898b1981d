import { getMaxItemCount } from '@constata/core';
import { View } from 'react-native';
import { Button, InlineMessage, Text } from '../../components';
import { useEditorState } from '../../hooks/useEditorState';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';
import { useAddRow } from './useAddRow';

/** The head of a table. Its rows follow as separate items of the virtualised field list. */
export function TableEditor({ field, fieldPath, isReadOnly, onEdits }) {
  const styles = useStyles();
  const { t } = useTranslation('fields');
  const rowCount = useEditorState(editor => editor.getValue(fieldPath)?.length ?? 0);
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
