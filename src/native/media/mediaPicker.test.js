import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createMediaPicker } from './mediaPicker';

jest.mock('react-native-create-thumbnail', () => ({ createThumbnail: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const VIDEO_ASSET = { uri: 'file:///tmp/Site%20visit.mov', type: 'video/quicktime', duration: 9 };
const { pickMedia } = createMediaPicker();

beforeEach(() => createThumbnail.mockResolvedValue({ path: '/caches/thumb.jpeg' }));

function captureWithResult(mediaType, result) {
  launchCamera.mockResolvedValue(result);
  return pickMedia({ mediaType, source: 'camera', maxCount: 1 });
}

test('gallery photos are resized, re-encoded and limited to what Android can select', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await pickMedia({ mediaType: 'photo', source: 'gallery', maxCount: 500 });

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 2500, maxHeight: 2500, quality: 0.8, selectionLimit: 50 }),
  );
});

test('the camera receives the video limit in seconds', async () => {
  await captureWithResult('video', { didCancel: true });

  expect(launchCamera).toHaveBeenLastCalledWith(expect.objectContaining({ durationLimit: 120 }));
});

test('cancelling gives no files', async () => {
  expect(await captureWithResult('photo', { didCancel: true })).toEqual([]);
});

test.each([
  ['image/jpg', 'image/jpeg'],
  ['image/heic', 'image/jpeg'],
  ['image/png', 'image/png'],
])('the reported type %s is the mime %s', async (type, mime) => {
  const photo = { uri: 'file:///tmp/photo', width: 1875, height: 2500 };

  expect(await captureWithResult('photo', { assets: [{ ...photo, type }] })).toEqual([
    { ...photo, mime },
  ]);
});

test('a video that iOS stops just after the limit is within the limit', async () => {
  const [video] = await captureWithResult('video', {
    assets: [{ ...VIDEO_ASSET, duration: 120.03 }],
  });

  expect(video.durationMs).toBe(120000);
});

test.each([
  ['ios', '/tmp/Site visit.mov'],
  ['android', VIDEO_ASSET.uri],
])('the thumbnail on %s is made from %s', async (platform, url) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await captureWithResult('video', { assets: [VIDEO_ASSET] });

  expect(createThumbnail).toHaveBeenLastCalledWith({ url });
});

test('a video is returned when its thumbnail fails', async () => {
  createThumbnail.mockRejectedValue(new Error('Cannot decode'));

  expect(await captureWithResult('video', { assets: [VIDEO_ASSET] })).toMatchObject([
    { thumbnailUri: null },
  ]);
});

test.each([
  ['camera_unavailable', 'cameraUnavailable'],
  ['others', 'captureFailed'],
])('the errorCode %s rejects with %s', async (errorCode, code) => {
  await expect(captureWithResult('photo', { errorCode })).rejects.toMatchObject({ code });
});
