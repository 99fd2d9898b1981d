import { MAX_CAPTION_LENGTH } from '@constata/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, IconButton, InputBox, Text } from '../../components';
import { AnnotatedPhoto } from '../../components/media/AnnotatedPhoto';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { AttachmentLoader } from './AttachmentLoader';
import { DarkScreen } from './DarkScreen';
import { ZoomableView } from './ZoomableView';

/**
 * Pages through the photos or videos of one field, starting at `attachmentId`. With
 * `onCaptionChange(attachment, caption)` and `onAnnotate(attachment)` it can edit them.
 */
export function MediaViewer({
  scope,
  fieldType,
  label,
  attachments,
  attachmentId,
  onCaptionChange,
  onAnnotate,
}) {
  const { t } = useTranslation('media');
  const [shownId, setShownId] = useState(attachmentId);
  const index = attachments.findIndex(({ id }) => id === shownId);
  const attachment = attachments[index];

  // Another participant can remove the attachment while it is shown.
  if (!attachment) {
    return (
      <DarkScreen title={label}>
        <EmptyState icon="trash-outline" title={t(`${fieldType}.removed`)} />
      </DarkScreen>
    );
  }

  const showNeighbor = step => setShownId((attachments[index + step] ?? attachment).id);
  const annotateAction = onAnnotate && {
    variant: 'pill',
    icon: 'brush-outline',
    label: t('annotation.title'),
    onPress: () => onAnnotate(attachment),
  };

  return (
    <DarkScreen
      title={label}
      actions={[annotateAction]}
      footer={
        <>
          {attachments.length > 1 && (
            <Pager index={index} count={attachments.length} onStep={showNeighbor} />
          )}
          <Caption key={attachment.id} attachment={attachment} onChange={onCaptionChange} />
        </>
      }
    >
      <AttachmentLoader key={attachment.id} scope={scope} attachment={attachment}>
        {uri =>
          fieldType === 'video' ? (
            <VideoPage uri={uri} />
          ) : (
            <ZoomableView contentSize={attachment} onSwipe={showNeighbor}>
              <AnnotatedPhoto
                uri={uri}
                photo={attachment}
                label={t('photo.name', { number: index + 1 })}
              />
            </ZoomableView>
          )
        }
      </AttachmentLoader>
    </DarkScreen>
  );
}

function VideoPage({ uri }) {
  const { t } = useTranslation('media');
  const { VideoPlayer } = useServices().adapters;
  const [hasFailed, setHasFailed] = useState(false);
  return hasFailed ? (
    <EmptyState
      icon="videocam-off-outline"
      title={t('viewer.unplayableTitle')}
      hint={t('viewer.unplayableHint')}
    />
  ) : (
    <VideoPlayer uri={uri} onError={() => setHasFailed(true)} />
  );
}

function Pager({ index, count, onStep }) {
  const { t } = useTranslation('media');
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        color="text"
        label={t('viewer.previous')}
        isDisabled={index === 0}
        onPress={() => onStep(-1)}
      />
      <Text variant="secondary" weight="medium" color="text" isTabular aria-live="polite">
        {t('viewer.position', { number: index + 1, total: count })}
      </Text>
      <IconButton
        icon="chevron-forward"
        color="text"
        label={t('viewer.next')}
        isDisabled={index === count - 1}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

function Caption({ attachment, onChange }) {
  const { t } = useTranslation('media');
  if (!onChange) {
    return (
      Boolean(attachment.caption) && (
        <Text isCentered maxFontSizeMultiplier={1.3}>
          {attachment.caption}
        </Text>
      )
    );
  }
  return (
    <InputBox
      aria-label={t('viewer.caption')}
      placeholder={t('viewer.caption')}
      icon="create-outline"
      maxLength={MAX_CAPTION_LENGTH}
      enterKeyHint="done"
      value={attachment.caption ?? ''}
      onChangeText={caption => onChange(attachment, caption)}
    />
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
