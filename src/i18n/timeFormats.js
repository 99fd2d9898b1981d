// Swiss formats in the phone's time zone, the same in all four languages.
// `timestamp` is a Date, an ISO string or milliseconds since the epoch.

import { convertToDateString, formatDate, padToTwoDigits } from '@constata/core';

/** Returns `08.01.2027`. */
export function formatDay(timestamp) {
  return formatDate(convertToDateString(new Date(timestamp)));
}

/** Returns `09:32`. */
export function formatTime(timestamp) {
  const date = new Date(timestamp);
  return [date.getHours(), date.getMinutes()].map(padToTwoDigits).join(':');
}

/** Returns `08.01.2027, 09:32`. */
export function formatDateTime(timestamp) {
  return `${formatDay(timestamp)}, ${formatTime(timestamp)}`;
}

export function isToday(timestamp) {
  return formatDay(timestamp) === formatDay(Date.now());
}
