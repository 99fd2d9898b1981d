import { createMediaStore } from '../api/mediaStore';
import { createCameraController } from '../controllers/media/cameraController';
import { createCaptureImporter } from '../controllers/media/captureImporter';
import { createCaptureTracker } from '../controllers/media/captureTracker';
import { createDownloader } from '../controllers/media/downloader';
import { createFileCleaner } from '../controllers/media/fileCleaner';
import { createSessionUploads } from '../controllers/media/sessionUploads';
import { createUploadStep } from '../controllers/media/submissionUploads';
import { createUploader } from '../controllers/media/uploader';
import { createVoiceNotesController } from '../controllers/media/voiceNotesController';
import { createMediaFiles } from '../storage/mediaFiles';
import { selectIsOnline } from '../store/connectivitySlice';

/** An entry point may replace the instance's MediaStore through `adapters.mediaStore`. */
export function createMediaServices(services) {
  const { adapters, store, storage, drafts, forms, submissions } = services;
  const { fileSystem, mediaPicker, logger } = adapters;
  const isOnline = () => selectIsOnline(store.getState());
  const getMediaStore = principal =>
    adapters.mediaStore ??
    createMediaStore({ httpClient: services.getApiClient(principal), fileSystem });

  const mediaFiles = createMediaFiles(fileSystem);
  const fileCleaner = createFileCleaner({ drafts, forms, mediaFiles, logger });
  const downloader = createDownloader({ fileSystem, mediaFiles, getMediaStore, isOnline });
  const uploadAttachment = createUploader({
    drafts,
    downloader,
    fileSystem,
    getMediaStore,
    isOnline,
  });

  submissions.addPreparationStep(
    createUploadStep({ store, drafts, getMediaStore, uploadAttachment }),
  );
  submissions.onSubmitted(downloader.cacheSubmittedFiles);

  return {
    media: {
      ...createCaptureTracker({ drafts }),
      importCapture: createCaptureImporter({ fileSystem, mediaFiles, fileCleaner, logger }),
      retainFiles: fileCleaner.retainFiles,
      loadUri: downloader.loadUri,
      findThumbnailUri: downloader.findThumbnailUri,
    },
    camera: createCameraController({ store, storage, drafts, mediaPicker, logger }),
    voiceNotes: createVoiceNotesController(adapters),
    fileCleaner,
    sessionUploads: createSessionUploads({ store, drafts, uploadAttachment, logger }),
  };
}
