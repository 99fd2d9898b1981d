import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components';
import { useLiveHeaderAction } from '../../components/live';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useCanSubmitDraft, useDraftProperty } from '../../hooks/useDraftProperty';
import { useEditorState } from '../../hooks/useEditorState';
import { useLocalizeText } from '../../hooks/useLocalizeText';

// Autosave also runs between keystrokes. Without this delay the status would flicker while typing.
const SAVED_STATUS_DELAY_MS = 300;

// Both texts change with every autosave. As components, they do so without the header's buttons.
function DraftTitle() {
  const localizeText = useLocalizeText();
  const { form } = useDraftEditor();
  return useDraftProperty('title') || localizeText(form.title);
}

function useShownSaveStatus() {
  const saveStatus = useEditorState(editor => editor.getSaveStatus());
  const [delayedStatus, setDelayedStatus] = useState(saveStatus);
  if (saveStatus !== 'saved' && saveStatus !== delayedStatus) {
    setDelayedStatus(saveStatus);
  }
  useEffect(() => {
    const timer = setTimeout(() => setDelayedStatus(saveStatus), SAVED_STATUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [saveStatus]);
  return delayedStatus;
}

function SaveStatus() {
  const { t } = useTranslation('formFill');
  const isStored = useDraftProperty('isStored');
  const saveStatus = useShownSaveStatus();
  const isUntouched = isStored === false && saveStatus === 'saved';
  return isUntouched ? t('newDraft') : t(`saveStatus.${saveStatus}`);
}

export function FormFillHeader({ isSubmitting, onSubmit }) {
  const { t } = useTranslation('formFill');
  const liveAction = useLiveHeaderAction(useDraftEditor().draftId);
  const canSubmit = useCanSubmitDraft();

  const submitAction = {
    icon: 'send',
    label: t('submit'),
    variant: 'primary',
    isLoading: isSubmitting,
    onPress: onSubmit,
  };

  return (
    <Header
      title={<DraftTitle />}
      subtitle={<SaveStatus />}
      actions={[liveAction, canSubmit && submitAction]}
    />
  );
}
