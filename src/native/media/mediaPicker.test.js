import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createMediaPicker } from './mediaPicker';
import { prepareVideo } from './prepareVideo';

jest.mock('./pickerFiles', () => ({}));
jest.mock('./prepareVideo', () => ({ prepareVideo: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const { pickMedia } = createMediaPicker();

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

test('a video asset is converted by prepareVideo', async () => {
  prepareVideo.mockImplementation(async ({ uri }) => ({ uri: `${uri}.mp4` }));

  expect(await captureWithResult('video', { assets: [{ uri: 'clip' }] })).toEqual([
    { uri: 'clip.mp4' },
  ]);
});

test.each([
  ['camera_unavailable', 'cameraUnavailable'],
  ['others', 'captureFailed'],
])('the errorCode %s rejects with %s', async (errorCode, code) => {
  await expect(captureWithResult('photo', { errorCode })).rejects.toMatchObject({ code });
});
