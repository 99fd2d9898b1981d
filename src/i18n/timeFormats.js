// Swiss formats in the phone's time zone, the same in all four languages.
// `timestamp` is a Date, an ISO string or milliseconds since the epoch.

const padToTwoDigits = number => String(number).padStart(2, '0');

/** Returns `08.01.2027`. */
export function formatDay(timestamp) {
  const date = new Date(timestamp);
  return [date.getDate(), date.getMonth() + 1, date.getFullYear()].map(padToTwoDigits).join('.');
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
