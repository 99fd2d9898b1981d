import { getMaxItemCount } from '@constata/core';
import { Button, Text } from '../../components';
import { PermissionNotice } from '../../components/media/PermissionNotice';
import { VoicePlayer } from '../../components/media/VoicePlayer';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { usePermission } from '../../hooks/usePermission';
import { useTranslation } from '../../hooks/useTranslation';
import { RecorderSheet } from './RecorderSheet';
import { UploadNotice } from './UploadNotice';
import { useAttachmentActions } from './useAttachmentActions';
import { useRecorder } from './useRecorder';

export function VoiceEditor({ field, fieldPath, value, isReadOnly, ...callbacks }) {
  const { t } = useTranslation('media');
  const { draftId, principal } = useDraftEditor();
  const microphone = usePermission('microphone');
  const { isAdding, addCaptures, removeAttachment } = useAttachmentActions({
    field,
    fieldPath,
    ...callbacks,
  });
  const { recordNotes, sheetProps } = useRecorder();

  const attachments = value ?? [];
  const canAdd = !isReadOnly && attachments.length < getMaxItemCount(field);
  const isMicrophoneDenied = microphone.status === 'denied';

  function addNote() {
    const recordIfAllowed = async () =>
      (await microphone.requestPermission()) ? recordNotes() : [];
    return addCaptures(recordIfAllowed, 'recordingFailed');
  }

  if (isReadOnly && attachments.length === 0) {
    return <Text variant="secondary">{t('voice.empty')}</Text>;
  }
  return (
    <>
      {attachments.map((attachment, index) => (
        <VoicePlayer
          key={attachment.id}
          scope={{ draftId, principal }}
          attachment={attachment}
          number={index + 1}
          onRemove={isReadOnly ? null : () => removeAttachment(attachment)}
        />
      ))}
      {canAdd && isMicrophoneDenied && <PermissionNotice permission="microphone" />}
      {canAdd && !isMicrophoneDenied && (
        <Button
          variant="tinted"
          icon="mic-outline"
          label={t('voice.capture')}
          isLoading={isAdding}
          onPress={addNote}
        />
      )}
      <UploadNotice field={field} fieldPath={fieldPath} attachments={attachments} />
      <RecorderSheet {...sheetProps} />
    </>
  );
}
