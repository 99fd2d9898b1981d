import { useTranslation } from 'react-i18next';
import { Header } from '../../components';
import { useLiveHeaderAction } from '../../components/live';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useCanSubmitDraft, useDraftProperty } from '../../hooks/useDraftProperty';
import { useEditorState } from '../../hooks/useEditorState';
import { useLocalizeText } from '../../hooks/useLocalizeText';

export function FormFillHeader({ isSubmitting, onSubmit }) {
  const { t } = useTranslation('formFill');
  const localizeText = useLocalizeText();
  const { draftId, form } = useDraftEditor();
  const liveAction = useLiveHeaderAction(draftId);
  const title = useDraftProperty('title');
  const isStored = useDraftProperty('isStored');
  const canSubmit = useCanSubmitDraft();
  const saveStatus = useEditorState(editor => editor.getSaveStatus());

  const isUntouched = isStored === false && saveStatus === 'saved';
  const submitAction = {
    icon: 'send',
    label: t('submit'),
    variant: 'primary',
    isLoading: isSubmitting,
    onPress: onSubmit,
  };

  return (
    <Header
      title={title || localizeText(form.title)}
      subtitle={isUntouched ? t('newDraft') : t(`saveStatus.${saveStatus}`)}
      actions={[liveAction, canSubmit && submitAction]}
    />
  );
}
