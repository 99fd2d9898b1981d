import { LIMITS, PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PIXELS } from '@constata/core';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { deletePickerFiles, findCameraFile, loadCameraFile } from './pickerFiles';
import { prepareVideo } from './prepareVideo';

// Android's photo picker throws for a `selectionLimit` above the system's maximum.
const MAX_SELECTION_COUNT = 50;

const PICKER_OPTIONS = {
  maxWidth: PHOTO_LONG_EDGE_PIXELS,
  maxHeight: PHOTO_LONG_EDGE_PIXELS,
  quality: PHOTO_JPEG_QUALITY,
  durationLimit: LIMITS.videoDurationMs / 1000,
  // iOS then exports H.264 instead of HEVC, which not every participant's phone can play.
  assetRepresentationMode: 'compatible',
  presentationStyle: 'fullScreen',
};

// With `quality` below 1 the picker re-encodes as JPEG whatever is not a PNG, but reports the type
// as 'image/jpg' on iOS and as the original's, such as 'image/heic', on Android.
function mapPhotoAsset({ uri, type, width, height }) {
  return { uri, mime: type === 'image/png' ? type : 'image/jpeg', width, height };
}

export function createMediaPicker() {
  return {
    findCameraFile,
    loadCameraFile,
    deletePickerFiles,

    /**
     * `mediaType` is 'photo' or 'video' and `source` is 'camera' or 'gallery'. Resolves to temporary
     * files, none if the user cancels. An error's `code` is 'cameraUnavailable' or 'captureFailed'.
     */
    async pickMedia({ mediaType, source, maxCount }) {
      const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
      const selectionLimit = Math.min(maxCount, MAX_SELECTION_COUNT);
      const result = await launchPicker({ ...PICKER_OPTIONS, mediaType, selectionLimit });
      if (result.errorCode) {
        const error = new Error(`Picker failed with ${result.errorCode}: ${result.errorMessage}`);
        error.code =
          result.errorCode === 'camera_unavailable' ? 'cameraUnavailable' : 'captureFailed';
        throw error;
      }
      const mapAsset = mediaType === 'photo' ? mapPhotoAsset : prepareVideo;
      return Promise.all((result.assets ?? []).map(mapAsset));
    },
  };
}
