import { joinFieldPath } from '@constata/core';
import { useContext, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Button, DeferredMount, EmptyState, Header, Screen } from '../../components';
import { ExpiryNotice, LiveBar } from '../../components/live';
import { TableRowsContext } from '../../contexts/TableRowsContext';
import { isRowEmpty } from '../../controllers/formFill/rowEdits';
import { getRowState } from '../../fields/table/getRowState';
import { useAddRow } from '../../fields/table/useAddRow';
import { useApplyEdits } from '../../hooks/useApplyEdits';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useIsDraftReadOnly } from '../../hooks/useDraftProperty';
import { useEditorState } from '../../hooks/useEditorState';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { ActionBar } from './ActionBar';
import { CellList } from './CellList';
import { SaveFailureNotice } from './DraftNotices';

/** Leaves out the cell values, so that a keystroke does not re-render the whole editor. */
function getRowLayout(editor, rowPath) {
  const { row, ...layout } = getRowState(editor, rowPath);
  return { ...layout, isEmpty: row !== null && isRowEmpty(row) };
}

/**
 * Edits the table row at `rowPath`. `highlightedPath` names a cell to scroll to. With `isNewRow`,
 * leaving without an answer removes the row again.
 */
export function RowEditor({ rowPath, highlightedPath, isNewRow }) {
  const { t } = useTranslation('fields');
  const localizeText = useLocalizeText();
  const { media } = useServices();
  const editor = useDraftEditor();
  const { closeRow } = useContext(TableRowsContext);
  const isReadOnly = useIsDraftReadOnly();
  const { tableField, rowNumber, columns, isDeleted, isEmpty } = useEditorState(() =>
    getRowLayout(editor, rowPath),
  );
  const applyEdits = useApplyEdits();
  const addRow = useAddRow(tableField, applyEdits);

  useEffect(() => {
    async function removeEmptyRow() {
      // A photo or position can arrive after the user has left the row.
      await media.waitForCaptures(editor.draftId);
      if (getRowLayout(editor, rowPath).isEmpty) {
        editor.applyEdits([{ fieldPath: rowPath, value: null }]);
      }
    }
    return isNewRow ? removeEmptyRow : undefined;
  }, [media, editor, rowPath, isNewRow]);

  const tableLabel = localizeText(tableField.label);

  if (isDeleted) {
    return (
      <Screen header={<Header title={tableLabel} />}>
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={t('table.rowDeleted')}
          hint={t('table.rowDeletedHint')}
          action={{ label: t('table.backToForm'), onPress: closeRow }}
        />
      </Screen>
    );
  }

  const header = (
    <>
      <Header title={t('table.rowTitle', { rowNumber })} subtitle={tableLabel} />
      <LiveBar draftId={editor.draftId} />
      <ExpiryNotice draftId={editor.draftId} />
      <SaveFailureNotice />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <CellList
        cellPaths={columns.map(column => joinFieldPath(rowPath, column.id))}
        highlightedPath={highlightedPath}
        onEdits={applyEdits}
      />
      <DeferredMount isImmediate={Boolean(highlightedPath)}>
        <ActionBar>
          {!isReadOnly && (
            <Button
              label={t('table.addAnotherRow')}
              variant="tinted"
              isCompact
              isDisabled={isEmpty}
              style={styles.button}
              onPress={addRow}
            />
          )}
          <Button label={t('common:done')} isCompact style={styles.button} onPress={closeRow} />
        </ActionBar>
      </DeferredMount>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingVertical: 2 },
});
