import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { createSound } from 'react-native-nitro-sound';
import { keepScreenOn } from './keepScreenOn';

// Android refreshes its metering at most every 100 ms.
const METERING_INTERVAL_SECONDS = 0.1;
// Mono AAC in MPEG-4 on both platforms: 2.4 MB for five minutes.
const AUDIO_SETTINGS = { AudioQuality: 'medium', AudioEncodingBitRate: 64000 };
const IS_METERING_ENABLED = true;

export function createAudioRecorder() {
  return {
    /**
     * Calls `onProgress({ durationMs, decibels })` while recording. Resolves to a recording whose
     * `stop()` resolves to the temporary file `{ uri, mime }`.
     */
    async startRecording(onProgress) {
      const sound = createSound();
      sound.setSubscriptionDuration(METERING_INTERVAL_SECONDS);
      sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
        onProgress({ durationMs: Math.round(currentPosition), decibels: currentMetering }),
      );
      // `startRecorder` takes a path, not a URI.
      const path = `${CachesDirectoryPath}/recording-${Date.now()}.m4a`;
      await sound.startRecorder(path, AUDIO_SETTINGS, IS_METERING_ENABLED);
      // Auto-lock would end the recording.
      const releaseScreen = keepScreenOn('recording');

      return {
        async stop() {
          releaseScreen();
          sound.removeRecordBackListener();
          return { uri: await sound.stopRecorder(), mime: 'audio/mp4' };
        },
      };
    },
  };
}
