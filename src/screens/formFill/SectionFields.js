import { joinFieldPath } from '@constata/core';
import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { DeletedRowsContext } from '../../contexts/DeletedRowsContext';
import { createDeletedRows } from '../../controllers/formFill/deletedRows';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useEditorState } from '../../hooks/useEditorState';
import { useServices } from '../../hooks/useServices';
import { FieldList } from './FieldList';
import { getSectionFields } from './useSectionNavigation';

function listCardPaths(fields, deletedRows) {
  return fields.flatMap(field => {
    const rows = field.type === 'table' && deletedRows.listAllRows(field.id);
    return rows ? [field.id, ...rows.map(row => joinFieldPath(field.id, row.id))] : field.id;
  });
}

/**
 * The visible fields of one section, each table followed by its rows. A deleted row keeps its card
 * until the user leaves the section, so that no other row moves under a second tap.
 */
export function SectionFields({ sectionId, scrollTarget }) {
  const editor = useDraftEditor();
  const { retainFiles } = useServices().media;
  const [deletedRows] = useState(() => createDeletedRows({ editor, retainFiles }));
  useFocusEffect(deletedRows.startRecording);
  const fieldPaths = useEditorState(() =>
    listCardPaths(getSectionFields(editor, sectionId), deletedRows),
  );

  return (
    <DeletedRowsContext value={deletedRows}>
      <FieldList fieldPaths={fieldPaths} scrollTarget={scrollTarget} />
    </DeletedRowsContext>
  );
}
