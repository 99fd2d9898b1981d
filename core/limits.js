import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './durations.js';

const KB = 1024;
const MB = 1024 * KB;
const GB = 1024 * MB;

/** Inclusive maximums. The app enforces them while editing, the server on every request. */
export const LIMITS = {
  formFieldCount: 2000,
  tableRowCount: 500,
  tableColumnCount: 30,
  textLength: 10000,
  polygonVertexCount: 200,
  responseBytes: 900 * KB,
  attachmentCount: 500,
  photoBytes: 25 * MB,
  videoBytes: 200 * MB,
  videoDurationMs: 120 * SECOND_MS,
  voiceBytes: 20 * MB,
  voiceDurationMs: 5 * MINUTE_MS,
  referenceListItemCount: 100000,
  sessionParticipantCount: 10,
  sessionDurationMs: 12 * HOUR_MS,
  sessionRetentionMs: 30 * DAY_MS,
};

/** Each entry allows `maxAmount` (requests or bytes) per key within `windowMs`. */
export const RATE_LIMITS = {
  failedSignInsPerAccount: { maxAmount: 10, windowMs: 15 * MINUTE_MS },
  failedSignInsPerClient: { maxAmount: 50, windowMs: 15 * MINUTE_MS },
  wrongSessionCodesPerClient: { maxAmount: 10, windowMs: 10 * MINUTE_MS },
  publicResponsesPerClient: { maxAmount: 120, windowMs: HOUR_MS },
  publicBytesPerClient: { maxAmount: GB, windowMs: DAY_MS },
  publicBytesPerToken: { maxAmount: 5 * GB, windowMs: DAY_MS },
  guestBytesPerSession: { maxAmount: 5 * GB, windowMs: DAY_MS },
  uploadBytesPerMember: { maxAmount: 20 * GB, windowMs: DAY_MS },
};
