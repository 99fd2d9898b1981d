import { MEDIA_RULES } from '@constata/core';

/** Returns the limits of `fieldType` in the units that messages use. */
export function getLimitParams(fieldType) {
  const { maxBytes, maxDurationMs } = MEDIA_RULES[fieldType];
  return { megabytes: maxBytes / 1024 ** 2, minutes: maxDurationMs / 60000 };
}
