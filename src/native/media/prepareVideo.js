import { findMediaErrorCode } from '@constata/core';
import { unlink } from '@dr.pogodin/react-native-fs';
import pLimit from 'p-limit';
import { createVideoThumbnail, Video } from 'react-native-compressor';
import { convertUriToPath } from './convertUriToPath';
import { keepScreenOn } from './keepScreenOn';

// H.264 in full HD: about 120 MB for 120 s.
const TRANSCODING_OPTIONS = { compressionMethod: 'manual', maxSize: 1920, bitrate: 8_000_000 };
// A phone has few hardware encoders.
const enqueueTranscoding = pLimit(1);

async function transcodeVideo(sourceUri) {
  // iOS ends an export when the phone locks.
  const releaseScreen = keepScreenOn('transcoding');
  const uri = await Video.compress(sourceUri, TRANSCODING_OPTIONS).finally(releaseScreen);
  await unlink(convertUriToPath(sourceUri));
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
  const file = isTooLarge ? await enqueueTranscoding(transcodeVideo, uri) : { uri, mime };
  return { ...file, durationMs, thumbnailUri: await createThumbnailUri(file.uri) };
}
