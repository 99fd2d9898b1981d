import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useEditorState } from '../../hooks/useEditorState';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { useTranslation } from '../../hooks/useTranslation';
import { ActionBar } from './ActionBar';
import { useInOrderAction } from './useInOrderAction';

function findNextSection(editor, sectionId) {
  const { sections } = editor.getOutline();
  return sections[sections.findIndex(({ id }) => id === sectionId) + 1];
}

/** The thumb-reach actions of a section: mark the rest as in order, then go to the next step. */
export function SectionActions({ sectionId, onSelectSection }) {
  const { t } = useTranslation('formFill');
  const navigation = useNavigation();
  const localizeText = useLocalizeText();
  const editor = useDraftEditor();
  const nextSection = useEditorState(() => findNextSection(editor, sectionId));
  const { canMark, canUndo, markRest, undoMarking } = useInOrderAction(sectionId);

  const reviewAction = {
    icon: 'reader-outline',
    label: t('review'),
    onPress: () => navigation.navigate('Review', { draftId: editor.draftId }),
  };
  const nextAction = nextSection
    ? {
        icon: 'arrow-forward',
        label: t('nextSection', { name: localizeText(nextSection.title) }),
        // The last answer may have revealed a section that is not rendered yet.
        onPress: () => onSelectSection(findNextSection(editor, sectionId)?.id ?? sectionId),
      }
    : reviewAction;

  if (canMark) {
    return (
      <ActionBar>
        <Button
          label={t('markRestInOrder')}
          icon="checkmark-done"
          variant="tinted"
          isCompact
          style={styles.mainButton}
          onPress={markRest}
        />
        <IconButton variant="tinted" style={styles.iconButton} {...nextAction} />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      {canUndo && (
        <Button label={t('common:undo')} variant="outline" isCompact onPress={undoMarking} />
      )}
      {!canUndo && nextSection && (
        <IconButton variant="tinted" style={styles.iconButton} {...reviewAction} />
      )}
      <Button
        variant={nextSection ? 'primary' : 'tinted'}
        isCompact
        style={styles.mainButton}
        {...nextAction}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  iconButton: { alignSelf: 'center' },
  mainButton: { flex: 1, paddingVertical: 2 },
});
