import { readDir } from '@dr.pogodin/react-native-fs';
import { getImageMetaData, getVideoMetaData } from 'react-native-compressor';
import { loadImage } from 'react-native-nitro-image';
import { findOrphanedCapture } from './findOrphanedCapture';
import { prepareVideo } from './prepareVideo';

jest.mock('@dr.pogodin/react-native-fs', () => ({ readDir: jest.fn(), unlink: jest.fn() }));
jest.mock('react-native-compressor', () => ({
  getImageMetaData: jest.fn(),
  getVideoMetaData: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({ loadImage: jest.fn() }));
jest.mock('./prepareVideo', () => ({ prepareVideo: jest.fn() }));

const STARTED_AT_MS = Date.parse('2027-01-08T10:00:00Z');

function findAmongCacheFiles(mediaType, properties) {
  const name = 'rn_image_picker_lib_temp_1.jpg';
  const file = { name, size: 4000, mtime: new Date(STARTED_AT_MS + 5000), ...properties };
  readDir.mockResolvedValue([{ ...file, path: `/cache/${file.name}` }]);
  return findOrphanedCapture({ mediaType, startedAtMs: STARTED_AT_MS });
}

function createImage(width, height, degrees) {
  return {
    width,
    height,
    resizeAsync: async (...size) => createImage(...size),
    rotateAsync: async angle =>
      angle % 180 === 0 ? createImage(width, height, angle) : createImage(height, width, angle),
    saveToTemporaryFileAsync: async format => `/cache/rotated-${degrees}.${format}`,
  };
}

test.each([
  ['that the camera left empty', { size: 0 }],
  ['from before the request', { mtime: new Date(STARTED_AT_MS - 1) }],
  ['of another media type', { name: 'rn_image_picker_lib_temp_1.mp4' }],
  ['of another library', { name: 'snapshot.jpg' }],
])('a file %s is ignored', async (_description, properties) => {
  expect(await findAmongCacheFiles('photo', properties)).toBeNull();
});

test.each([
  [1, { uri: '/cache/rotated-0.jpg', width: 2500, height: 1875 }],
  [6, { uri: '/cache/rotated-90.jpg', width: 1875, height: 2500 }],
])('a photo with EXIF orientation %i is resized and upright', async (Orientation, expected) => {
  getImageMetaData.mockResolvedValue({ Orientation });
  loadImage.mockResolvedValue(createImage(4000, 3000));

  const loadCapture = await findAmongCacheFiles('photo');

  expect(await loadCapture()).toEqual({ ...expected, mime: 'image/jpeg' });
});

test('a video is prepared like one that the picker returns', async () => {
  getVideoMetaData.mockResolvedValue({ duration: 9.4 });
  const loadCapture = await findAmongCacheFiles('video', {
    name: 'rn_image_picker_lib_temp_1.mp4',
  });

  await loadCapture();

  expect(prepareVideo).toHaveBeenCalledWith({
    uri: 'file:///cache/rn_image_picker_lib_temp_1.mp4',
    type: 'video/mp4',
    fileSize: 4000,
    duration: 9.4,
  });
});
