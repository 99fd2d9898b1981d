import { useSelector } from 'react-redux';
import { Banner } from '../../components';
import { useDeliveryStatus } from '../../hooks/useDeliveryStatus';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useEditorState } from '../../hooks/useEditorState';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { selectDraft } from '../../store/draftsSlice';
import { useStorageErrorHandler } from './useStorageErrorHandler';

export function ErrorCountNotice({ count, onShow }) {
  const { t } = useTranslation('formFill');
  const action = { label: t('showError'), onPress: onShow };
  return count > 0 && <Banner tone="error" message={t('errorCount', { count })} action={action} />;
}

export function SaveFailureNotice() {
  const { t } = useTranslation('formFill');
  const hasFailed = useEditorState(editor => editor.getSaveStatus() === 'failed');
  return hasFailed && <Banner tone="error" message={t('saveFailure')} />;
}

function selectSubmittedDraft(state, draftId) {
  const draft = selectDraft(state, draftId);
  return draft?.status === 'editing' ? null : draft;
}

/** Says why a submitted draft is still on the phone: it is queued, or the server refused it. */
export function SubmissionNotice() {
  const { draftId } = useDraftEditor();
  const draft = useSelector(state => selectSubmittedDraft(state, draftId));
  return draft && <DeliveryBanner draft={draft} />;
}

function DeliveryBanner({ draft }) {
  const { t } = useTranslation('formFill');
  const { submissions } = useServices();
  const handleStorageError = useStorageErrorHandler();
  const { status, message } = useDeliveryStatus(draft);

  if (status === 'refused') {
    return <Banner tone="error" title={t('notSent')} message={message} />;
  }
  const resumeEditing = () => submissions.cancelSubmission(draft.id).catch(handleStorageError);
  const action = draft.isDeliveryUncertain
    ? null
    : { label: t('editAgain'), onPress: resumeEditing };
  if (status === 'sending') {
    return (
      <Banner icon="cloud-upload-outline" title={t('sending')} message={message} action={action} />
    );
  }
  const texts = draft.isDeliveryUncertain
    ? {
        title: t('unconfirmed'),
        message: status === 'storageFull' ? message : t('unconfirmedHint'),
      }
    : { title: t('notSent'), message };
  return <Banner tone="warning" icon="time-outline" action={action} {...texts} />;
}
