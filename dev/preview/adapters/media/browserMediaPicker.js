import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PIXELS } from '@constata/core';

function chooseFiles(inputAttributes) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), inputAttributes, { type: 'file' });
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function loadVideo(uri) {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.onloadedmetadata = () => (video.currentTime = 0);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`Cannot decode the video at "${uri}"`));
    video.preload = 'auto';
    video.src = uri;
  });
}

async function renderJpeg(imageSource) {
  const bitmap = await createImageBitmap(imageSource);
  const scale = Math.min(1, PHOTO_LONG_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width, bitmap.height].map(length => Math.round(length * scale));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob), mime: blob.type, width, height };
}

async function readVideo(file) {
  const uri = URL.createObjectURL(file);
  const video = await loadVideo(uri);
  const thumbnail = await renderJpeg(video);
  const durationMs = Math.floor(video.duration) * 1000;
  return { uri, mime: file.type, durationMs, thumbnailUri: thumbnail.uri };
}

/** Opens the browser's file chooser in place of both the camera and the gallery. */
export function createBrowserMediaPicker() {
  return {
    // The chooser closes with the page, and leaves no files.
    findCameraFile: async () => undefined,
    deletePickerFiles: async () => {},

    async pickMedia({ mediaType, source, maxCount }) {
      const files = await chooseFiles({
        accept: mediaType === 'photo' ? 'image/*' : 'video/*',
        multiple: source === 'gallery' && maxCount > 1,
      });
      return Promise.all(files.map(mediaType === 'photo' ? renderJpeg : readVideo));
    },
  };
}
