import { pipeline } from 'node:stream/promises';
import { HttpError } from './HttpError.js';

// Cloud Functions limits a streamed response to 10 MB.
const MAX_RANGE_BYTES = 8 * 1024 * 1024;
const UNSATISFIABLE_RANGE = -1;

/**
 * Sends the blob `blobId` as a download that a browser never executes. A `Range` request receives
 * at most `MAX_RANGE_BYTES`; `Content-Range` says which bytes were sent.
 */
export async function sendBlob({ blobStore }, request, response, { blobId, mime, fileName }) {
  const blob = await blobStore.getBlobInfo(blobId);
  if (!blob) {
    throw new HttpError(404, 'notFound', 'The file does not exist');
  }
  const ranges = request.range(blob.byteCount);
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${blob.byteCount}`);
    throw new HttpError(416, 'invalidRange', `Range is outside the ${blob.byteCount}-byte file`);
  }

  const range = { start: 0, end: blob.byteCount - 1 };
  if (ranges?.type === 'bytes') {
    range.start = ranges[0].start;
    range.end = Math.min(ranges[0].end, range.start + MAX_RANGE_BYTES - 1);
    response
      .status(206)
      .set('Content-Range', `bytes ${range.start}-${range.end}/${blob.byteCount}`);
  }
  response.attachment(fileName).set({
    'Accept-Ranges': 'bytes',
    'Content-Length': range.end - range.start + 1,
    'Content-Security-Policy': "default-src 'none'; sandbox",
    'Content-Type': mime,
  });
  try {
    await pipeline(blobStore.streamBlob(blobId, range), response);
  } catch (error) {
    // A client that cancels its download is not a server error.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  }
}
