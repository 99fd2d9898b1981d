import { findMediaErrorCode, LIMITS } from '../index.js';

test.each([
  ['photo', 'bytes', LIMITS.photoBytes, 'image/jpeg', 'mediaTooLarge'],
  ['video', 'bytes', LIMITS.videoBytes, 'video/mp4', 'mediaTooLarge'],
  ['video', 'durationMs', LIMITS.videoDurationMs, 'video/mp4', 'mediaTooLong'],
  ['voice', 'bytes', LIMITS.voiceBytes, 'audio/mp4', 'mediaTooLarge'],
  ['voice', 'durationMs', LIMITS.voiceDurationMs, 'audio/mp4', 'mediaTooLong'],
])('a %s file may have %s of %i and no more', (fieldType, property, limit, mime, expectedCode) => {
  const findErrorCode = amount =>
    findMediaErrorCode(fieldType, { mime, bytes: 100, [property]: amount });

  expect([findErrorCode(limit), findErrorCode(limit + 1)]).toEqual([null, expectedCode]);
});
