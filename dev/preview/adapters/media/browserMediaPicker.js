import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PIXELS } from '@constata/core';
import { loadVideo } from './browserVideo';

function chooseFiles(inputAttributes) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), inputAttributes, { type: 'file' });
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function readPhoto(file) {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_LONG_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width, bitmap.height].map(length => Math.round(length * scale));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob), mime: blob.type, width, height };
}

async function readVideo(file) {
  const uri = URL.createObjectURL(file);
  const { duration } = await loadVideo(uri);
  return { uri, mime: file.type, durationMs: Math.floor(duration) * 1000 };
}

/** Opens the browser's file chooser in place of both the camera and the gallery. */
export function createBrowserMediaPicker() {
  return {
    async pickMedia({ mediaType, source, maxCount }) {
      const files = await chooseFiles({
        accept: mediaType === 'photo' ? 'image/*' : 'video/*',
        multiple: source === 'gallery' && maxCount > 1,
      });
      return Promise.all(files.map(mediaType === 'photo' ? readPhoto : readVideo));
    },
  };
}
