import { HOUR_MS } from '@constata/core';

// The Swedish locale writes dates in ISO order, which Excel reads in every regional setting.
const timeFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Zurich',
  dateStyle: 'short',
  timeStyle: 'medium',
});

/** Returns `time` as `YYYY-MM-DD HH:mm:ss` in Switzerland. */
export function formatSwissTime(time) {
  return timeFormat.format(time);
}

/** Returns the time at which the day `dateString` (`YYYY-MM-DD`) starts in Switzerland. */
export function getSwissDayStart(dateString) {
  // Daylight saving time changes at 01:00 UTC, so 00:00 UTC has the offset of local midnight.
  const utcMidnight = new Date(`${dateString}T00:00:00Z`);
  const offsetHours = timeFormat.formatToParts(utcMidnight).find(({ type }) => type === 'hour');
  return new Date(utcMidnight - offsetHours.value * HOUR_MS);
}
