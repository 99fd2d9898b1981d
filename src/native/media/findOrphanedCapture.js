import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PIXELS } from '@constata/core';
import { CachesDirectoryPath, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { getImageMetaData, getVideoMetaData } from 'react-native-compressor';
import { loadImage } from 'react-native-nitro-image';
import { FILE_SCHEME } from './convertUriToPath';
import { prepareVideo } from './prepareVideo';

// The output files that the picker passes to Android's camera app.
const FILE_NAME_PATTERNS = {
  photo: /^rn_image_picker_.*\.jpg$/,
  video: /^rn_image_picker_.*\.mp4$/,
};
const DEGREES_BY_EXIF_ORIENTATION = { 3: 180, 6: 90, 8: 270 };

/** Resizes the photo as the picker would have. The result is upright and has no metadata. */
async function loadPhoto({ path }) {
  const { Orientation } = await getImageMetaData(FILE_SCHEME + path);
  const original = await loadImage({ filePath: path });
  const scale = Math.min(1, PHOTO_LONG_EDGE_PIXELS / Math.max(original.width, original.height));
  const resized = await original.resizeAsync(
    Math.round(original.width * scale),
    Math.round(original.height * scale),
  );
  const upright = await resized.rotateAsync(DEGREES_BY_EXIF_ORIENTATION[Orientation] ?? 0);
  const uri = await upright.saveToTemporaryFileAsync('jpg', 100 * PHOTO_JPEG_QUALITY);
  await unlink(path);
  return { uri, mime: 'image/jpeg', width: upright.width, height: upright.height };
}

async function loadVideo({ path, size }) {
  const uri = FILE_SCHEME + path;
  const { duration } = await getVideoMetaData(uri);
  return prepareVideo({ uri, type: 'video/mp4', fileSize: size, duration });
}

/**
 * Android's camera app writes its file even after the system has ended this app's process. Resolves
 * to the `loadCapture()` of a file of `mediaType` written since `startedAtMs`, or to null.
 */
export async function findOrphanedCapture({ mediaType, startedAtMs }) {
  const file = (await readDir(CachesDirectoryPath)).find(
    ({ name, size, mtime }) =>
      FILE_NAME_PATTERNS[mediaType].test(name) && size > 0 && Number(mtime) >= startedAtMs,
  );
  const loadFile = mediaType === 'photo' ? loadPhoto : loadVideo;
  return file ? () => loadFile(file) : null;
}
