import { resolveFieldPath } from '@constata/core';
import { useSelector } from 'react-redux';
import { InlineMessage } from '../../components';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsSessionOpen } from '../../store/liveSessionsSlice';

/** Says that `attachments` have not reached the live session yet, or which of them failed. */
export function UploadNotice({ field, fieldPath, attachments }) {
  const { t } = useTranslation('media');
  const { draftId, form } = useDraftEditor();
  const isSessionOpen = useSelector(state => selectIsSessionOpen(state, draftId));
  const failedNames = attachments.flatMap(({ status }, index) =>
    status === 'failed' ? t(`${field.type}.name`, { number: index + 1 }) : [],
  );
  const hasFailure = failedNames.length > 0;

  if (
    isSessionOpen &&
    !resolveFieldPath(form, fieldPath).rootField.isSessionHostOnly &&
    attachments.some(({ remoteKey }) => !remoteKey)
  ) {
    return (
      <InlineMessage
        icon="cloud-upload-outline"
        tone={hasFailure ? 'warning' : 'neutral'}
        message={t(hasFailure ? 'sharing.failed' : 'sharing.pending')}
      />
    );
  }
  return (
    hasFailure && (
      <InlineMessage
        tone="warning"
        message={t('uploadFailed', { names: failedNames.join(', ') })}
      />
    )
  );
}
