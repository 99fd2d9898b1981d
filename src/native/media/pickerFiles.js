// On Android the picker leaves files in the cache: copies of gallery files, and the camera app's
// output, which is written even after the system has ended this app's process.
import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PIXELS } from '@constata/core';
import { CachesDirectoryPath, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { getImageMetaData, getVideoMetaData } from 'react-native-compressor';
import { loadImage } from 'react-native-nitro-image';
import { FILE_SCHEME } from './convertUriToPath';
import { prepareVideo } from './prepareVideo';

const FILE_NAME_PREFIX = 'rn_image_picker_';
const CAMERA_EXTENSIONS = { photo: '.jpg', video: '.mp4' };
const DEGREES_BY_EXIF_ORIENTATION = { 3: 180, 6: 90, 8: 270 };

/** Resizes the photo as the picker would have. The result is upright and has no metadata. */
async function loadPhoto(path) {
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

async function loadVideo(path) {
  const uri = FILE_SCHEME + path;
  const { size, duration } = await getVideoMetaData(uri);
  return prepareVideo({ uri, type: 'video/mp4', fileSize: size, duration });
}

async function listPickerFiles() {
  const files = await readDir(CachesDirectoryPath);
  return files.filter(({ name }) => name.startsWith(FILE_NAME_PREFIX));
}

/** Resolves to the path of the first file of `mediaType` written since `startedAtMs`, if any. */
export async function findCameraFile({ mediaType, startedAtMs }) {
  const files = (await listPickerFiles())
    .filter(({ name, size }) => name.endsWith(CAMERA_EXTENSIONS[mediaType]) && size > 0)
    .filter(({ mtime }) => Number(mtime) >= startedAtMs)
    .sort((first, second) => first.mtime - second.mtime);
  return files[0]?.path;
}

export function loadCameraFile({ mediaType, filePath }) {
  return mediaType === 'photo' ? loadPhoto(filePath) : loadVideo(filePath);
}

export async function deletePickerFiles(keptPaths) {
  const files = (await listPickerFiles()).filter(({ path }) => !keptPaths.includes(path));
  await Promise.all(files.map(({ path }) => unlink(path)));
}
