import { isFieldVisible, joinFieldPath, resolveFieldPath } from '@constata/core';
import { EmptyState, Header, Screen } from '../../components';
import { getRowState } from '../../fields/table/getRowState';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useEditorState } from '../../hooks/useEditorState';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { useTranslation } from '../../hooks/useTranslation';

function hasFieldCard(editor, fieldPath) {
  const { rootField, field, rowId } = resolveFieldPath(editor.form, fieldPath);
  return (
    isFieldVisible(editor.form, editor.getValues(), rootField) &&
    (!rowId || getRowState(editor, joinFieldPath(rootField.id, rowId)).columns.includes(field))
  );
}

/**
 * Wraps the full-screen editor of the route's `fieldPath`. A notice replaces it while a remote edit
 * has hidden the field or deleted its row, because its input would not be submitted.
 */
export function withVisibleField(FieldScreen) {
  return function VisibleFieldScreen(props) {
    const { fieldPath } = props.route.params;
    const isVisible = useEditorState(editor => hasFieldCard(editor, fieldPath), fieldPath);
    return isVisible ? <FieldScreen {...props} /> : <HiddenFieldScreen {...props} />;
  };
}

function HiddenFieldScreen({ navigation, route }) {
  const { t } = useTranslation('fields');
  const localizeText = useLocalizeText();
  const { field } = resolveFieldPath(useDraftEditor().form, route.params.fieldPath);
  return (
    <Screen header={<Header title={localizeText(field.label)} />}>
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={t('hiddenField.title')}
        hint={t('hiddenField.hint')}
        action={{ label: t('table.backToForm'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
