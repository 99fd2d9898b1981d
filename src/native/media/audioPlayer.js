import { createSound } from 'react-native-nitro-sound';

const PROGRESS_INTERVAL_SECONDS = 0.1;

export function createAudioPlayer() {
  return {
    /** Plays `uri`, calling `onProgress(positionMs)`. Resolves to `{ seek(positionMs), stop() }`. */
    async startPlayback(uri, { onProgress, onEnd }) {
      const sound = createSound();
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      // On iOS the progress timer stops for good if it fires before this listener is set.
      sound.addPlayBackListener(({ currentPosition }) => onProgress(currentPosition));
      sound.addPlaybackEndListener(() => onEnd());
      await sound.startPlayer(uri);

      return {
        seek: positionMs => sound.seekToPlayer(positionMs),
        stop() {
          sound.removePlayBackListener();
          sound.removePlaybackEndListener();
          return sound.stopPlayer();
        },
      };
    },
  };
}
