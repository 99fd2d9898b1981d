import { normalizeSearchText } from './search.js';

const INVALID_DATE = { isValid: false, errorCode: 'invalidDate' };

// Two-digit years below this value are read as 20xx, the others as 19xx.
const CENTURY_PIVOT = 50;

// German, French, Italian and English, as normalizeSearchText returns them.
const MONTH_NAMES = [
  ['januar', 'janvier', 'gennaio', 'january'],
  ['februar', 'fevrier', 'febbraio', 'february'],
  ['marz', 'maerz', 'mars', 'marzo', 'march'],
  ['april', 'avril', 'aprile'],
  ['mai', 'maggio', 'may'],
  ['juni', 'juin', 'giugno', 'june'],
  ['juli', 'juillet', 'luglio', 'july'],
  ['august', 'aout', 'agosto'],
  ['september', 'septembre', 'settembre'],
  ['oktober', 'octobre', 'ottobre', 'october'],
  ['november', 'novembre'],
  ['dezember', 'decembre', 'dicembre', 'december'],
];

/**
 * Parses a date as people type it. Returns `{ isValid: true, value: 'YYYY-MM-DD' }` or
 * `{ isValid: false, errorCode }`; `ambiguousDate` also lists both readings as `candidates`.
 */
export function parseDate(text, language) {
  const candidates = [...new Set(listDateReadings(text, language).filter(isDateString))];
  if (candidates.length > 1) {
    return { isValid: false, errorCode: 'ambiguousDate', candidates };
  }
  return candidates.length === 1 ? { isValid: true, value: candidates[0] } : INVALID_DATE;
}

function listDateReadings(text, language) {
  const words = normalizeSearchText(text).replace(/(\d)(st|nd|rd|th|er)\b/, '$1');

  const dayFirst = /^(\d{1,2}) (\d{1,2}|[a-z]{3,}) (\d{2}|\d{4})$/.exec(words);
  if (dayFirst) {
    const [, day, month, year] = dayFirst;
    const canBeMonthFirst = language === 'en' && text.includes('/');
    return canBeMonthFirst
      ? [buildDateString(year, month, day), buildDateString(year, day, month)]
      : [buildDateString(year, month, day)];
  }
  const yearFirst = /^(\d{4}) (\d{1,2}) (\d{1,2})$/.exec(words);
  if (yearFirst) {
    return [buildDateString(yearFirst[1], yearFirst[2], yearFirst[3])];
  }
  const monthNameFirst = /^([a-z]{3,}) (\d{1,2}) (\d{4})$/.exec(words);
  if (monthNameFirst) {
    return [buildDateString(monthNameFirst[3], monthNameFirst[1], monthNameFirst[2])];
  }
  const digitsOnly = /^(\d{2})(\d{2})((?:19|20)\d{2})$/.exec(words);
  return digitsOnly ? [buildDateString(digitsOnly[3], digitsOnly[2], digitsOnly[1])] : [];
}

function buildDateString(yearText, monthText, dayText) {
  const century = Number(yearText) < CENTURY_PIVOT ? '20' : '19';
  const year = yearText.length === 2 ? century + yearText : yearText;
  return `${year}-${padToTwoDigits(parseMonth(monthText))}-${padToTwoDigits(dayText)}`;
}

/** Returns the month number for digits, a name or a unique abbreviation; 0 for any other word. */
function parseMonth(monthText) {
  if (/^\d+$/.test(monthText)) {
    return Number(monthText);
  }
  const matches = MONTH_NAMES.filter(names => names.some(name => name.startsWith(monthText)));
  return matches.length === 1 ? MONTH_NAMES.indexOf(matches[0]) + 1 : 0;
}

export function padToTwoDigits(number) {
  return String(number).padStart(2, '0');
}

/** Returns whether `text` is an existing calendar day in the form YYYY-MM-DD. */
export function isDateString(text) {
  return /^[12]\d{3}-\d{2}-\d{2}$/.test(text) && Boolean(new Date(text).toJSON()?.startsWith(text));
}

/** Returns the local calendar day of `date` as YYYY-MM-DD. */
export function convertToDateString(date) {
  return `${date.getFullYear()}-${padToTwoDigits(date.getMonth() + 1)}-${padToTwoDigits(date.getDate())}`;
}

/** Formats `dateString` (YYYY-MM-DD) as DD.MM.YYYY, independent of the time zone. */
export function formatDate(dateString) {
  return dateString.split('-').reverse().join('.');
}

/** Formats `durationMs` as m:ss. */
export function formatDuration(durationMs) {
  const totalSeconds = Math.round(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${padToTwoDigits(totalSeconds % 60)}`;
}
