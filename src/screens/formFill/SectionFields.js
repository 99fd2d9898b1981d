import { joinFieldPath } from '@constata/core';
import { useEditorState } from '../../hooks/useEditorState';
import { FieldList } from './FieldList';
import { getSectionFields } from './useSectionNavigation';

function listCardPaths(editor, sectionId) {
  return getSectionFields(editor, sectionId).flatMap(field => {
    const rows = field.type === 'table' && editor.getValue(field.id);
    return rows ? [field.id, ...rows.map(row => joinFieldPath(field.id, row.id))] : field.id;
  });
}

/** The visible fields of one section, each table followed by its rows. */
export function SectionFields({ sectionId, scrollTarget }) {
  const fieldPaths = useEditorState(editor => listCardPaths(editor, sectionId));
  return <FieldList fieldPaths={fieldPaths} scrollTarget={scrollTarget} />;
}
