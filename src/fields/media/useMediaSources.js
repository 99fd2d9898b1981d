import { useEffect, useEffectEvent } from 'react';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';

/** Passes files from the camera or the gallery to `addCaptures`, which is useAttachmentActions's. */
export function useMediaSources({ mediaType, fieldPath, addCaptures }) {
  const { camera, adapters } = useServices();
  const { draftId } = useDraftEditor();
  const { status, requestPermission } = usePermission('camera');

  const addRecoveredCapture = useEffectEvent(loadCapture =>
    addCaptures(async () => [await loadCapture()]),
  );
  useEffect(() => {
    const loadCapture = camera.claimRecovery({ draftId, fieldPath });
    if (loadCapture) {
      addRecoveredCapture(loadCapture);
    }
  }, [camera, draftId, fieldPath]);

  async function openCamera() {
    const isAllowed = await requestPermission();
    return isAllowed ? camera.captureMedia({ draftId, fieldPath, mediaType }) : [];
  }

  const openGallery = maxCount =>
    adapters.mediaPicker.pickMedia({ mediaType, source: 'gallery', maxCount });

  return {
    isCameraDenied: status === 'denied',
    addFromCamera: () => addCaptures(openCamera),
    addFromGallery: maxCount => addCaptures(() => openGallery(maxCount)),
  };
}
