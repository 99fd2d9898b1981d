import { getEnclosingRowPath } from '@constata/core';
import { useRef } from 'react';
import { describeEdit } from '../../controllers/live/describeEdit';
import { useApplyEdits } from '../../hooks/useApplyEdits';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useEditorState, useFieldValue } from '../../hooks/useEditorState';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { EditSummary } from './EditSummary';

/** `onDismiss(fieldPaths)` is called with the conflicts that the user has decided. */
export function ConflictSheet({ conflicts, isOpen, onClose, onDismiss }) {
  const { t } = useTranslation('live', { keyPrefix: 'conflicts' });
  const applyEdits = useApplyEdits();
  const restoredEditsRef = useRef([]);

  // An edit can ask a question, and iOS shows that only once this sheet is gone.
  function restoreEdit(edit) {
    restoredEditsRef.current = [edit];
    onClose();
  }

  const dismissConflicts = edits => onDismiss(edits.map(edit => edit.fieldPath));

  async function applyRestoredEdits() {
    const edits = restoredEditsRef.current;
    restoredEditsRef.current = [];
    if (edits.length > 0 && (await applyEdits(edits))) {
      dismissConflicts(edits);
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('title')}
      footer={<Button label={t('keep')} onPress={() => dismissConflicts(conflicts)} />}
      onClose={onClose}
      onHidden={applyRestoredEdits}
    >
      <Text color="secondaryText">{t('hint')}</Text>
      {conflicts.map(edit => (
        <Conflict key={edit.fieldPath} edit={edit} onRestore={() => restoreEdit(edit)} />
      ))}
    </Sheet>
  );
}

function Conflict({ edit, onRestore }) {
  const { t, i18n } = useTranslation('live', { keyPrefix: 'conflicts' });
  const editor = useDraftEditor();
  const { fieldPath } = edit;
  const rowPath = getEnclosingRowPath(editor.form, fieldPath);
  const isRowDeleted = useEditorState(() => rowPath !== null && !editor.getValue(rowPath));
  const value = useFieldValue(fieldPath);
  const { text } = describeEdit(editor, { fieldPath, value }, i18n.language);

  return (
    <EditSummary description={describeEdit(editor, edit, i18n.language)}>
      {Boolean(text) && (
        <Text variant="secondary" numberOfLines={3}>
          {t('currentValue', { text })}
        </Text>
      )}
      {isRowDeleted ? (
        <Text variant="secondary">{t('rowDeleted')}</Text>
      ) : (
        <Button
          label={t('restore')}
          icon="arrow-undo"
          variant="tinted"
          isCompact
          onPress={onRestore}
        />
      )}
    </EditSummary>
  );
}
