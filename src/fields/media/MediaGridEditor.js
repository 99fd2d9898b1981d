import { getMaxItemCount } from '@constata/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ActionMenu, InlineMessage, Text } from '../../components';
import { MediaGrid } from '../../components/media/MediaGrid';
import { MediaTiles } from '../../components/media/MediaTiles';
import { PermissionNotice } from '../../components/media/PermissionNotice';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useTranslation } from '../../hooks/useTranslation';
import { AddTile } from './AddTile';
import { getLimitParams } from './getLimitParams';
import { UploadNotice } from './UploadNotice';
import { useAttachmentActions } from './useAttachmentActions';
import { useMediaSources } from './useMediaSources';

const GALLERY_ICON = 'images-outline';
export const CAMERA_ICONS = { photo: 'camera-outline', video: 'videocam-outline' };

/** The editor of photo and video fields. The gallery needs no permission, so it always works. */
export function MediaGridEditor({ field, fieldPath, label, value, isReadOnly, ...callbacks }) {
  const { t } = useTranslation('media');
  const navigation = useNavigation();
  const { draftId, principal } = useDraftEditor();
  const { isAdding, addCaptures, removeAttachment } = useAttachmentActions({
    field,
    fieldPath,
    ...callbacks,
  });
  const { isCameraDenied, addFromCamera, addFromGallery } = useMediaSources({
    mediaType: field.type,
    fieldPath,
    addCaptures,
  });
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const attachments = value ?? [];
  const freeCount = getMaxItemCount(field) - attachments.length;
  const canAdd = !isReadOnly && freeCount > 0;

  function openMenu() {
    Keyboard.dismiss();
    setIsMenuOpen(true);
  }

  const openGallery = () => addFromGallery(freeCount);
  const openViewer = ({ id: attachmentId }) =>
    navigation.navigate('DraftMediaViewer', { draftId, fieldPath, attachmentId });
  const sourceActions = [
    {
      icon: CAMERA_ICONS[field.type],
      label: t(`${field.type}.capture`),
      onPress: addFromCamera,
    },
    { icon: GALLERY_ICON, label: t('chooseFromGallery'), onPress: openGallery },
  ];

  if (isReadOnly && attachments.length === 0) {
    return <Text variant="secondary">{t(`${field.type}.empty`)}</Text>;
  }
  return (
    <>
      <MediaGrid>
        <MediaTiles
          scope={{ draftId, principal }}
          fieldType={field.type}
          attachments={attachments}
          onOpen={openViewer}
          onRemove={isReadOnly ? null : removeAttachment}
        />
        {canAdd && (
          <AddTile
            icon={isCameraDenied ? GALLERY_ICON : CAMERA_ICONS[field.type]}
            label={t(`${field.type}.add`)}
            isFullWidth={attachments.length === 0}
            isLoading={isAdding}
            onPress={isCameraDenied ? openGallery : openMenu}
          />
        )}
      </MediaGrid>
      {canAdd && isCameraDenied && <PermissionNotice permission="camera" />}
      {isAdding && field.type === 'video' && (
        <InlineMessage tone="neutral" message={t('video.preparing')} />
      )}
      <UploadNotice field={field} fieldPath={fieldPath} attachments={attachments} />
      <ActionMenu
        isOpen={isMenuOpen}
        title={label}
        subtitle={field.type === 'video' && t('video.limits', getLimitParams(field.type))}
        actions={sourceActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
