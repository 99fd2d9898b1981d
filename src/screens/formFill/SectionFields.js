import { joinFieldPath } from '@constata/core';
import { useFocusEffect } from '@react-navigation/native';
import { useContext } from 'react';
import { TableRowsContext } from '../../contexts/TableRowsContext';
import { useEditorState } from '../../hooks/useEditorState';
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
  const { deletedRows } = useContext(TableRowsContext);
  useFocusEffect(deletedRows.startRecording);
  const fieldPaths = useEditorState(editor =>
    listCardPaths(getSectionFields(editor, sectionId), deletedRows),
  );
  return <FieldList fieldPaths={fieldPaths} scrollTarget={scrollTarget} />;
}
