import { findMediaErrorCode } from '@constata/core';
import { unlink } from '@dr.pogodin/react-native-fs';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import { AppState } from 'react-native';
import { createVideoThumbnail, Video } from 'react-native-compressor';
import { convertUriToPath } from './convertUriToPath';
import { keepScreenOn } from './keepScreenOn';

// H.264 in full HD: about 120 MB for 120 s.
const TRANSCODING_OPTIONS = { compressionMethod: 'manual', maxSize: 1920, bitrate: 8_000_000 };
const RETRY_OPTIONS = { retries: 5, minTimeout: 0 };
// A phone has few hardware encoders.
const enqueueTranscoding = pLimit(1);

function waitUntilActive() {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

// iOS interrupts an export when the phone locks or the app leaves the foreground.
async function compressInForeground(uri) {
  if (AppState.currentState === 'background') {
    await waitUntilActive();
  }
  const releaseScreen = keepScreenOn('transcoding');
  return Video.compress(uri, TRANSCODING_OPTIONS).finally(releaseScreen);
}

/** After the last failed attempt it resolves to `source`, which the importer then refuses. */
async function transcodeVideo(source) {
  const uri = await pRetry(() => compressInForeground(source.uri), RETRY_OPTIONS).catch(() => null);
  if (!uri) {
    return source;
  }
  await unlink(convertUriToPath(source.uri));
  return { uri, mime: 'video/mp4' };
}

/** Resolves to the first frame of the video at `uri`, or to null: the video is usable without. */
function createThumbnailUri(uri) {
  return createVideoThumbnail(uri).then(
    ({ path }) => path,
    () => null,
  );
}

/** Converts a picker asset to a capture. A video that breaks only the size limit is transcoded. */
export async function prepareVideo({ uri, type: mime, fileSize: bytes, duration }) {
  // Android truncates `duration` to whole seconds; iOS overshoots `durationLimit` by a fraction.
  const durationMs = Math.floor(duration) * 1000;
  const isTooLarge = findMediaErrorCode('video', { mime, bytes, durationMs }) === 'mediaTooLarge';
  const file = isTooLarge ? await enqueueTranscoding(transcodeVideo, { uri, mime }) : { uri, mime };
  return { ...file, durationMs, thumbnailUri: await createThumbnailUri(file.uri) };
}
