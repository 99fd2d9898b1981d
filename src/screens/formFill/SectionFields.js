import { joinFieldPath } from '@constata/core';
import { useDeferredValue } from 'react';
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
  // New cards are slow to mount, so the tap that adds them is painted first.
  const previousPaths = useDeferredValue(fieldPaths);
  const shownPaths = fieldPaths.length > previousPaths.length ? previousPaths : fieldPaths;
  return <FieldList fieldPaths={shownPaths} scrollTarget={scrollTarget} />;
}
