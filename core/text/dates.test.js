import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { formatDate, isDateString, parseDate } from './dates.js';
import { LANGUAGES } from './languages.js';

const SEED = 20270108;
const languageArbitrary = fc.constantFrom(...LANGUAGES);

function evaluateInTimeZone(timeZone, expression) {
  const script = `import * as core from '@constata/core'; process.stdout.write(${expression});`;
  return execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    env: { TZ: timeZone },
    encoding: 'utf8',
  });
}

test.each([
  '8.1.2027',
  '08.01.2027',
  ' 8. 1. 27 ',
  '8/1/2027',
  '8-1-2027',
  '8,1,2027',
  '08012027',
  '2027-01-08',
  '8. Januar 2027',
  '8 janv. 2027',
  '8 GENNAIO 2027',
  'January 8th, 2027',
])('parseDate reads %j as 8 January 2027', text => {
  expect(parseDate(text, 'de')).toEqual({ isValid: true, value: '2027-01-08' });
});

test.each(['', '8.1.', '31.4.2027', '29.2.2027', '8.13.2027', '8.1.202', '8 jui 2027', 'morgen'])(
  'parseDate refuses %j',
  text => {
    expect(parseDate(text, 'fr')).toEqual({ isValid: false, errorCode: 'invalidDate' });
  },
);

test('parseDate returns both readings of a slashed date in English', () => {
  expect(parseDate('01/02/2027', 'en')).toEqual({
    isValid: false,
    errorCode: 'ambiguousDate',
    candidates: ['2027-02-01', '2027-01-02'],
  });
});

test('parseDate accepts a slashed date in English that has one possible reading', () => {
  expect(parseDate('1/25/2027', 'en').value).toBe('2027-01-25');
});

test('regression 2: 00:30 on 1 April in Zurich is stored as 1 April', () => {
  const expression = "core.convertToDateString(new Date('2027-04-01T00:30:00+02:00'))";
  expect(evaluateInTimeZone('Europe/Zurich', expression)).toBe('2027-04-01');
});

test('regression 2: a stored 1 April is shown as 1 April in UTC−5', () => {
  expect(evaluateInTimeZone('America/Bogota', "core.formatDate('2027-04-01')")).toBe('01.04.2027');
});

test('parseDate reads every formatted date back', () => {
  const dateArbitrary = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  const property = fc.property(dateArbitrary, languageArbitrary, (date, language) => {
    const dateString = date.toISOString().slice(0, 10);
    expect(parseDate(formatDate(dateString), language).value).toBe(dateString);
  });
  fc.assert(property, { seed: SEED, numRuns: 1000 });
});

test('parseDate returns an existing day or an error code for any text', () => {
  const textArbitrary = fc.stringMatching(/^\d{0,4}[./ -]?\d{0,2}[./ -]?\d{0,4}$/);
  const property = fc.property(textArbitrary, languageArbitrary, (text, language) => {
    const { isValid, value, errorCode } = parseDate(text, language);
    expect(isValid ? isDateString(value) : Boolean(errorCode)).toBe(true);
  });
  fc.assert(property, { seed: SEED, numRuns: 1000 });
});
