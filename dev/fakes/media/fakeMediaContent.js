import { randomFillSync } from 'node:crypto';

const HEADERS_BY_MIME = {
  'image/jpeg': 'ffd8ffe0',
  'image/png': '89504e470d0a1a0a',
  'video/mp4': '0000001866747970',
  'audio/mp4': '0000001866747970',
};

/** Returns `byteCount` random bytes that start with the magic number of `mime`. */
export function createFakeMediaContent(mime, byteCount = 64) {
  const content = randomFillSync(Buffer.alloc(byteCount));
  content.write(HEADERS_BY_MIME[mime], 'hex');
  return content;
}
