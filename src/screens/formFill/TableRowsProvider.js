import { useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Overlay } from '../../components';
import { TableRowsContext } from '../../contexts/TableRowsContext';
import { createDeletedRows } from '../../controllers/formFill/deletedRows';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { EditorChangesProvider } from './EditorChangesProvider';
import { RowEditor } from './RowEditor';

/** Shows the editor of a table row above `children`, the form, and holds the deleted rows. */
export function TableRowsProvider({ children }) {
  const { t } = useTranslation('fields');
  const { media, voiceNotes } = useServices();
  const editor = useDraftEditor();
  const [rowProps, setRowProps] = useState(null);
  const isOpenRef = useRef(false);
  const isOpen = rowProps !== null;

  const value = useMemo(() => {
    function showRow(props) {
      Keyboard.dismiss();
      voiceNotes.stopAudio();
      isOpenRef.current = props !== null;
      setRowProps(props);
    }
    return {
      openRow: showRow,
      closeRow: () => showRow(null),
      isRowOpen: () => isOpenRef.current,
      deletedRows: createDeletedRows({ editor, retainFiles: media.retainFiles }),
    };
  }, [editor, media, voiceNotes]);

  // A collapsable view would reparent its native children when `aria-hidden` changes.
  return (
    <TableRowsContext value={value}>
      <View aria-hidden={isOpen} collapsable={false} style={styles.form}>
        <EditorChangesProvider isPaused={isOpen}>{children}</EditorChangesProvider>
      </View>
      {isOpen && (
        <Overlay label={t('table.rowEditor')} onClose={value.closeRow}>
          <RowEditor key={rowProps.highlightedPath ?? rowProps.rowPath} {...rowProps} />
        </Overlay>
      )}
    </TableRowsContext>
  );
}

const styles = StyleSheet.create({ form: { flex: 1 } });
