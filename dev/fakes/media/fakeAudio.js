import { createFakeMediaContent } from './fakeMediaContent.js';

const MIME = 'audio/mp4';

export function createFakeAudioRecorder(fileSystem) {
  let progressListener = null;

  return {
    async startRecording(onProgress) {
      progressListener = onProgress;
      return {
        async stop() {
          progressListener = null;
          return { uri: fileSystem.createCacheFile(createFakeMediaContent(MIME)), mime: MIME };
        },
      };
    },

    isRecording: () => progressListener !== null,
    emitProgress: progress => progressListener?.(progress),
  };
}

export function createFakeAudioPlayer() {
  const playbacks = new Set();

  return {
    async startPlayback(uri, { onProgress, onEnd }) {
      const playback = { uri, positionMs: 0, emitProgress: onProgress, emitEnd: onEnd };
      playbacks.add(playback);
      return {
        async seek(positionMs) {
          playback.positionMs = positionMs;
        },
        async stop() {
          playbacks.delete(playback);
        },
      };
    },

    listPlaybacks: () => [...playbacks],
  };
}
