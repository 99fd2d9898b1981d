import { isValueFilled, joinFieldPath } from '@constata/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, Header, Screen } from '../../components';
import { ExpiryNotice, LiveBar } from '../../components/live';
import { getRowState } from '../../fields/table/getRowState';
import { useRowActions } from '../../fields/table/useRowActions';
import { useApplyEdits } from '../../hooks/useApplyEdits';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useIsDraftReadOnly } from '../../hooks/useDraftProperty';
import { useEditorState } from '../../hooks/useEditorState';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { useServices } from '../../hooks/useServices';
import { ActionBar } from './ActionBar';
import { CellList } from './CellList';
import { SaveFailureNotice } from './DraftNotices';

/** Leaves out the cell values, so that a keystroke does not re-render the whole screen. */
function getRowLayout(editor, rowPath) {
  const { row, ...layout } = getRowState(editor, rowPath);
  const isEmpty = row !== null && !Object.values(row.cells).some(isValueFilled);
  return { ...layout, isDeleted: row === null, isEmpty };
}

/**
 * Edits the table row at the route's `fieldPath`. `focusFieldPath` names a cell to scroll to. With
 * `isNewRow`, leaving without an answer removes the row again.
 */
export function TableRowScreen({ navigation, route }) {
  const { draftId, fieldPath, focusFieldPath, isNewRow } = route.params;
  const { t } = useTranslation('fields');
  const localizeText = useLocalizeText();
  const { media } = useServices();
  const editor = useDraftEditor();
  const isReadOnly = useIsDraftReadOnly();
  const { tableField, rowNumber, columns, isDeleted, isEmpty } = useEditorState(() =>
    getRowLayout(editor, fieldPath),
  );
  const applyEdits = useApplyEdits();
  const { addRow } = useRowActions(tableField, applyEdits);

  useEffect(() => {
    return navigation.addListener('beforeRemove', async () => {
      // A photo or position can arrive after the user has left the row.
      await media.waitForCaptures(editor.draftId);
      if (isNewRow && getRowLayout(editor, fieldPath).isEmpty) {
        editor.applyEdits([{ fieldPath, value: null }]);
      }
    });
  }, [navigation, media, editor, fieldPath, isNewRow]);

  async function openNewRow() {
    const rowPath = await addRow();
    if (rowPath) {
      navigation.replace('TableRow', { draftId, fieldPath: rowPath, isNewRow: true });
    }
  }

  const tableLabel = localizeText(tableField.label);
  const closeScreen = () => navigation.goBack();

  if (isDeleted) {
    return (
      <Screen header={<Header title={tableLabel} />}>
        {navigation.isFocused() && (
          <EmptyState
            icon="trash-outline"
            tone="neutral"
            title={t('table.rowDeleted')}
            hint={t('table.rowDeletedHint')}
            action={{ label: t('table.backToForm'), onPress: closeScreen }}
          />
        )}
      </Screen>
    );
  }

  const header = (
    <>
      <Header title={t('table.rowTitle', { rowNumber })} subtitle={tableLabel} />
      <LiveBar draftId={draftId} />
      <ExpiryNotice draftId={draftId} />
      <SaveFailureNotice />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <CellList
        cellPaths={columns.map(column => joinFieldPath(fieldPath, column.id))}
        highlightedPath={focusFieldPath}
        onEdits={applyEdits}
      />
      <ActionBar>
        {!isReadOnly && (
          <Button
            label={t('table.addAnotherRow')}
            variant="tinted"
            isCompact
            isDisabled={isEmpty}
            style={styles.button}
            onPress={openNewRow}
          />
        )}
        <Button label={t('common:done')} isCompact style={styles.button} onPress={closeScreen} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingVertical: 2 },
});
