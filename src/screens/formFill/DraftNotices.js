import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useDraftProperty } from '../../hooks/useDraftProperty';
import { useEditorState } from '../../hooks/useEditorState';
import { useServices } from '../../hooks/useServices';
import { selectSubmission } from '../../store/submissionsSlice';
import { useStorageErrorHandler } from './useStorageErrorHandler';

export function SaveFailureNotice() {
  const { t } = useTranslation('formFill');
  const hasFailed = useEditorState(editor => editor.getSaveStatus() === 'failed');
  return hasFailed && <Banner tone="error" message={t('saveFailure')} />;
}

/** Says why a submitted draft is still on the phone: it is queued, or the server refused it. */
export function SubmissionNotice() {
  const { t } = useTranslation('formFill');
  const status = useDraftProperty('status');
  const failureCode = useDraftProperty('failureCode');

  if (status === 'refused') {
    const reason = t([`refusals.${failureCode}`, 'refusals.other']);
    return <Banner tone="error" title={t('notSent')} message={reason} />;
  }
  return status === 'queued' && <QueuedNotice />;
}

function QueuedNotice() {
  const { t } = useTranslation('formFill');
  const { submissions } = useServices();
  const handleStorageError = useStorageErrorHandler();
  const { draftId } = useDraftEditor();
  const isDeliveryUncertain = useDraftProperty('isDeliveryUncertain');
  const isSending = useSelector(state => selectSubmission(state, draftId).phase === 'sending');

  const resumeEditing = () => submissions.cancelSubmission(draftId).catch(handleStorageError);
  const action = isDeliveryUncertain ? null : { label: t('editAgain'), onPress: resumeEditing };
  if (isSending) {
    return <Banner icon="cloud-upload-outline" title={t('sending')} action={action} />;
  }
  return (
    <Banner
      tone="warning"
      icon="time-outline"
      title={t(isDeliveryUncertain ? 'unconfirmed' : 'notSent')}
      message={t(isDeliveryUncertain ? 'unconfirmedHint' : 'queuedHint')}
      action={action}
    />
  );
}
