import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { createSound } from 'react-native-nitro-sound';
import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';

jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/caches' }));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));

let sound;

beforeEach(() => {
  jest.clearAllMocks();
  sound = {
    setSubscriptionDuration: jest.fn(),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
    startRecorder: jest.fn(),
    stopRecorder: jest.fn(async () => 'file:///caches/note.m4a'),
    addPlayBackListener: jest.fn(),
    addPlaybackEndListener: jest.fn(),
    startPlayer: jest.fn(),
    seekToPlayer: jest.fn(),
  };
  createSound.mockReturnValue(sound);
});

describe('the recorder', () => {
  const { startRecording } = createAudioRecorder();

  test('records to a plain path with metering enabled', async () => {
    await startRecording(jest.fn());

    expect(sound.startRecorder).toHaveBeenCalledWith(
      expect.stringMatching(/^\/caches\/.+\.m4a$/),
      expect.any(Object),
      true,
    );
  });

  test('reports whole milliseconds and decibels', async () => {
    const onProgress = jest.fn();
    await startRecording(onProgress);

    sound.addRecordBackListener.mock.lastCall[0]({ currentPosition: 1203.7, currentMetering: -21 });

    expect(onProgress).toHaveBeenCalledWith({ durationMs: 1204, decibels: -21 });
  });

  test('resolves to the recorded file', async () => {
    const recording = await startRecording(jest.fn());

    expect(await recording.stop()).toEqual({ uri: 'file:///caches/note.m4a', mime: 'audio/mp4' });
  });

  test('keeps the screen on until it stops', async () => {
    const recording = await startRecording(jest.fn());
    expect(activateKeepAwake).toHaveBeenCalled();

    await recording.stop();

    expect(deactivateKeepAwake).toHaveBeenCalled();
  });
});

describe('the player', () => {
  const { startPlayback } = createAudioPlayer();

  test('reports its position in milliseconds', async () => {
    const onProgress = jest.fn();
    await startPlayback('file:///note.m4a', { onProgress });

    sound.addPlayBackListener.mock.lastCall[0]({ currentPosition: 1500, duration: 4000 });

    expect(onProgress).toHaveBeenCalledWith(1500);
  });

  test('seeks in milliseconds', async () => {
    const playback = await startPlayback('file:///note.m4a', {});

    await playback.seek(2500);

    expect(sound.seekToPlayer).toHaveBeenCalledWith(2500);
  });
});
