import { useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Overlay } from '../../components';
import { RowEditorContext } from '../../contexts/RowEditorContext';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useTranslation } from '../../hooks/useTranslation';
import { PausableEditorProvider } from './PausableEditorProvider';
import { RowEditor } from './RowEditor';

/** Shows the editor of a table row above `children`, the form. */
export function RowEditorHost({ children }) {
  const { t } = useTranslation('fields');
  const editor = useDraftEditor();
  const [rowProps, setRowProps] = useState(null);
  const isOpen = rowProps !== null;

  const actions = useMemo(() => {
    function showRow(props) {
      Keyboard.dismiss();
      setRowProps(props);
    }
    return { openRow: showRow, closeRow: () => showRow(null) };
  }, []);

  // A collapsable view would reparent its native children when `aria-hidden` changes.
  return (
    <RowEditorContext value={actions}>
      <View aria-hidden={isOpen} collapsable={false} style={styles.form}>
        <PausableEditorProvider editor={editor} isPaused={isOpen}>
          {children}
        </PausableEditorProvider>
      </View>
      {isOpen && (
        <Overlay label={t('table.rowEditor')} onClose={actions.closeRow}>
          <RowEditor key={rowProps.highlightedPath ?? rowProps.rowPath} {...rowProps} />
        </Overlay>
      )}
    </RowEditorContext>
  );
}

const styles = StyleSheet.create({ form: { flex: 1 } });
