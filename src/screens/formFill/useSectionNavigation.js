import { getSections, joinFieldPath, resolveFieldPath } from '@constata/core';
import { useContext, useState } from 'react';
import { Keyboard } from 'react-native';
import { TableRowsContext } from '../../contexts/TableRowsContext';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useEditorState } from '../../hooks/useEditorState';

/** Returns the visible fields of the section `sectionId`. */
export function getSectionFields(editor, sectionId) {
  return editor.getOutline().sections.find(({ id }) => id === sectionId)?.fields ?? [];
}

/** Returns `sectionId`, or the nearest visible section before it if all its fields are hidden. */
function findVisibleSectionId(editor, sectionId) {
  const visibleIds = editor.getOutline().sections.map(({ id }) => id);
  if (!sectionId || visibleIds.includes(sectionId)) {
    return sectionId ?? visibleIds[0];
  }
  const sectionIds = getSections(editor.form).map(({ id }) => id);
  const candidateIds = new Set(sectionIds.slice(0, sectionIds.indexOf(sectionId) + 1));
  return visibleIds.findLast(id => candidateIds.has(id)) ?? visibleIds[0];
}

/** Holds which section Form Fill shows, and the card in it to scroll to. */
export function useSectionNavigation() {
  const editor = useDraftEditor();
  const { openRow, closeRow } = useContext(TableRowsContext);
  const [position, setPosition] = useState({});
  const sectionId = useEditorState(() => findVisibleSectionId(editor, position.sectionId));

  function showSection(nextSectionId) {
    Keyboard.dismiss();
    setPosition({ sectionId: nextSectionId });
  }

  /** Shows the card that holds `fieldPath`. For a table cell, that is in the row editor. */
  function showField(fieldPath) {
    const { rootField, field, rowId, itemId } = resolveFieldPath(editor.form, fieldPath);
    const section = getSections(editor.form).find(({ fields }) => fields.includes(rootField));
    const shownRowId = field.type === 'table' ? itemId : rowId;
    const cardPath = shownRowId ? joinFieldPath(rootField.id, shownRowId) : rootField.id;
    setPosition({ sectionId: section.id, scrollTarget: { fieldPath: cardPath } });
    if (rowId) {
      openRow({ rowPath: cardPath, highlightedPath: joinFieldPath(cardPath, field.id) });
    } else {
      closeRow();
    }
  }

  return { sectionId, scrollTarget: position.scrollTarget, showSection, showField };
}
