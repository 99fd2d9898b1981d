import { LIMITS } from '../limits.js';

const ISO_MEDIA_MAGIC = { offset: 4, bytes: [0x66, 0x74, 0x79, 0x70] };

const FORMATS_BY_MIME = {
  'image/jpeg': { extension: 'jpg', magic: { offset: 0, bytes: [0xff, 0xd8, 0xff] } },
  'image/png': { extension: 'png', magic: { offset: 0, bytes: [0x89, 0x50, 0x4e, 0x47] } },
  'video/mp4': { extension: 'mp4', magic: ISO_MEDIA_MAGIC },
  'video/quicktime': { extension: 'mov', magic: ISO_MEDIA_MAGIC },
  'video/3gpp': { extension: '3gp', magic: ISO_MEDIA_MAGIC },
  'video/webm': { extension: 'webm', magic: { offset: 0, bytes: [0x1a, 0x45, 0xdf, 0xa3] } },
  'audio/mp4': { extension: 'm4a', magic: ISO_MEDIA_MAGIC },
};

export const PHOTO_LONG_EDGE_PIXELS = 2500;
export const PHOTO_JPEG_QUALITY = 0.8;

/** The number of leading bytes that `matchesMagicNumber` needs. */
export const MAGIC_NUMBER_BYTES = 8;

/** The accepted formats and the inclusive maximums of each attachment field type. */
export const MEDIA_RULES = {
  photo: { mimes: ['image/jpeg', 'image/png'], maxBytes: LIMITS.photoBytes },
  signature: { mimes: ['image/png'], maxBytes: LIMITS.photoBytes },
  video: {
    mimes: ['video/mp4', 'video/quicktime', 'video/3gpp', 'video/webm'],
    maxBytes: LIMITS.videoBytes,
    maxDurationMs: LIMITS.videoDurationMs,
  },
  voice: {
    mimes: ['audio/mp4'],
    maxBytes: LIMITS.voiceBytes,
    maxDurationMs: LIMITS.voiceDurationMs,
  },
};

export function getFileExtension(mime) {
  return FORMATS_BY_MIME[mime].extension;
}

/** Returns whether `leadingBytes`, the start of a file, are those of the format `mime`. */
export function matchesMagicNumber(mime, leadingBytes) {
  const { offset, bytes } = FORMATS_BY_MIME[mime].magic;
  return bytes.every((byte, index) => leadingBytes[offset + index] === byte);
}

/** Returns the code of the rule of `fieldType` that the file breaks, or null. */
export function findMediaErrorCode(fieldType, { mime, bytes, durationMs }) {
  const { mimes, maxBytes, maxDurationMs = Infinity } = MEDIA_RULES[fieldType];
  if (!mimes.includes(mime) || bytes < MAGIC_NUMBER_BYTES) {
    return 'unsupportedMedia';
  }
  if (durationMs > maxDurationMs) {
    return 'mediaTooLong';
  }
  return bytes > maxBytes ? 'mediaTooLarge' : null;
}
