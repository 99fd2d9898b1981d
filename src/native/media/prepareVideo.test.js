import { LIMITS } from '@constata/core';
import { unlink } from '@dr.pogodin/react-native-fs';
import { AppState } from 'react-native';
import { createVideoThumbnail, Video } from 'react-native-compressor';
import { keepScreenOn } from './keepScreenOn';
import { prepareVideo } from './prepareVideo';

jest.mock('@dr.pogodin/react-native-fs', () => ({ unlink: jest.fn() }));
jest.mock('react-native-compressor', () => ({
  createVideoThumbnail: jest.fn(),
  Video: { compress: jest.fn() },
}));
jest.mock('./keepScreenOn', () => ({ keepScreenOn: jest.fn() }));

const ASSET = {
  uri: 'file:///tmp/Site%20visit.mov',
  type: 'video/quicktime',
  fileSize: LIMITS.videoBytes,
  duration: 120,
};
const OVERSIZED_ASSET = { ...ASSET, fileSize: LIMITS.videoBytes + 1 };
const releaseScreen = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  keepScreenOn.mockReturnValue(releaseScreen);
  createVideoThumbnail.mockImplementation(async uri => ({ path: `${uri}.jpeg` }));
  Video.compress.mockResolvedValue('file:///tmp/transcoded.mp4');
});

test('a video at the size limit is kept as it is', async () => {
  expect(await prepareVideo(ASSET)).toEqual({
    uri: ASSET.uri,
    mime: 'video/quicktime',
    durationMs: 120000,
    thumbnailUri: `${ASSET.uri}.jpeg`,
  });
});

test('a video above the size limit is transcoded', async () => {
  expect(await prepareVideo(OVERSIZED_ASSET)).toEqual({
    uri: 'file:///tmp/transcoded.mp4',
    mime: 'video/mp4',
    durationMs: 120000,
    thumbnailUri: 'file:///tmp/transcoded.mp4.jpeg',
  });
});

test('the requested bit rate fits the longest video into the size limit', async () => {
  await prepareVideo(OVERSIZED_ASSET);

  const [, { bitrate }] = Video.compress.mock.lastCall;
  expect((bitrate / 8) * (LIMITS.videoDurationMs / 1000)).toBeLessThan(LIMITS.videoBytes);
});

test('the source of a transcoded video is deleted', async () => {
  await prepareVideo(OVERSIZED_ASSET);

  expect(unlink).toHaveBeenCalledWith('/tmp/Site visit.mov');
});

test('a video above the duration limit is not transcoded', async () => {
  await prepareVideo({ ...OVERSIZED_ASSET, duration: 121 });

  expect(Video.compress).not.toHaveBeenCalled();
});

test('transcoding releases the screen', async () => {
  await prepareVideo(OVERSIZED_ASSET);

  expect(releaseScreen).toHaveBeenCalledTimes(1);
});

test('an interrupted transcoding is repeated', async () => {
  Video.compress.mockRejectedValueOnce(new Error('Operation interrupted'));

  expect(await prepareVideo(OVERSIZED_ASSET)).toMatchObject({ mime: 'video/mp4' });
});

test('transcoding waits until the app is in the foreground', async () => {
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  AppState.currentState = 'background';
  const preparation = prepareVideo(OVERSIZED_ASSET);
  await new Promise(setImmediate);
  expect(Video.compress).not.toHaveBeenCalled();

  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange('active');

  expect(await preparation).toMatchObject({ mime: 'video/mp4' });
});

test('a video that cannot be transcoded is returned as it is', async () => {
  Video.compress.mockRejectedValue(new Error('No encoder'));

  expect(await prepareVideo(OVERSIZED_ASSET)).toMatchObject({ uri: ASSET.uri });
});

test('a video that iOS stops just after the limit is within the limit', async () => {
  const video = await prepareVideo({ ...ASSET, duration: 120.03 });

  expect(video.durationMs).toBe(120000);
});

test('a video is returned when its thumbnail fails', async () => {
  createVideoThumbnail.mockRejectedValue(new Error('Cannot decode'));

  expect(await prepareVideo(ASSET)).toMatchObject({ thumbnailUri: null });
});
