import { joinFieldPath } from '@constata/core';
import { StyleSheet } from 'react-native';
import { FadeInView } from '../../components';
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
  return (
    <FadeInView style={styles.section}>
      <FieldList fieldPaths={fieldPaths} scrollTarget={scrollTarget} />
    </FadeInView>
  );
}

const styles = StyleSheet.create({ section: { flex: 1 } });
