import { Header } from '../../components';
import { useLiveHeaderAction } from '../../components/live';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useCanSubmitDraft, useDraftProperty } from '../../hooks/useDraftProperty';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { useTranslation } from '../../hooks/useTranslation';
import { useSavedState } from './useSavedState';

// As components, both texts change without rendering the header's buttons.
function DraftTitle() {
  const localizeText = useLocalizeText();
  const { form } = useDraftEditor();
  return useSavedState().title || localizeText(form.title);
}

function SaveStatus() {
  const { t } = useTranslation('formFill');
  const { status } = useSavedState();
  const isUntouched = useDraftProperty('isStored') === false && status === 'saved';
  return isUntouched ? t('newDraft') : t(`saveStatus.${status}`);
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
