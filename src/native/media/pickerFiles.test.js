import { readDir, unlink } from '@dr.pogodin/react-native-fs';
import { getImageMetaData, getVideoMetaData } from 'react-native-compressor';
import { loadImage } from 'react-native-nitro-image';
import { deletePickerFiles, findCameraFile, loadCameraFile } from './pickerFiles';
import { prepareVideo } from './prepareVideo';

jest.mock('@dr.pogodin/react-native-fs', () => ({ readDir: jest.fn(), unlink: jest.fn() }));
jest.mock('react-native-compressor', () => ({
  getImageMetaData: jest.fn(),
  getVideoMetaData: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({ loadImage: jest.fn() }));
jest.mock('./prepareVideo', () => ({ prepareVideo: jest.fn() }));

const STARTED_AT_MS = Date.parse('2027-01-08T10:00:00Z');

const REQUEST = { mediaType: 'photo', startedAtMs: STARTED_AT_MS };

function buildFile({ name = 'rn_image_picker_lib_temp_1.jpg', ...properties } = {}) {
  return {
    name,
    path: `/cache/${name}`,
    size: 4000,
    mtime: new Date(STARTED_AT_MS + 5000),
    ...properties,
  };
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
  readDir.mockResolvedValue([buildFile(properties)]);

  expect(await findCameraFile(REQUEST)).toBeUndefined();
});

test('the first file since the request is found', async () => {
  const firstFile = buildFile({ name: 'rn_image_picker_2.jpg', mtime: new Date(STARTED_AT_MS) });
  readDir.mockResolvedValue([buildFile(), firstFile]);

  expect(await findCameraFile(REQUEST)).toBe(firstFile.path);
});

test("only the picker's files that are not kept are deleted", async () => {
  const [keptFile, staleFile] = [buildFile(), buildFile({ name: 'rn_image_picker_2.jpg' })];
  readDir.mockResolvedValue([keptFile, staleFile, buildFile({ name: 'report.pdf' })]);
  unlink.mockClear();

  await deletePickerFiles([keptFile.path]);

  expect(unlink.mock.calls).toEqual([[staleFile.path]]);
});

test.each([
  [1, { uri: '/cache/rotated-0.jpg', width: 2500, height: 1875 }],
  [6, { uri: '/cache/rotated-90.jpg', width: 1875, height: 2500 }],
])('a photo with EXIF orientation %i is resized and upright', async (Orientation, expected) => {
  getImageMetaData.mockResolvedValue({ Orientation });
  loadImage.mockResolvedValue(createImage(4000, 3000));

  const photo = await loadCameraFile({ mediaType: 'photo', filePath: '/cache/photo.jpg' });

  expect(photo).toEqual({ ...expected, mime: 'image/jpeg' });
});

test('a video is prepared like one that the picker returns', async () => {
  getVideoMetaData.mockResolvedValue({ size: 4000, duration: 9.4 });

  await loadCameraFile({ mediaType: 'video', filePath: '/cache/video.mp4' });

  expect(prepareVideo).toHaveBeenCalledWith({
    uri: 'file:///cache/video.mp4',
    type: 'video/mp4',
    fileSize: 4000,
    duration: 9.4,
  });
});
