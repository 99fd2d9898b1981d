import fc from 'fast-check';
import { LANGUAGES } from './languages.js';
import { formatNumber, parseNumber } from './numbers.js';

const SEED = 20270108;
const languageArbitrary = fc.constantFrom(...LANGUAGES);

describe.each(LANGUAGES)('parseNumber in %s', language => {
  test.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    ["1'234.50", 1234.5],
    ['1’234,50', 1234.5],
    ['1\u202f234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1.234.567', 1234567],
    ['0.125', 0.125],
    ['0,125', 0.125],
    ['1234.567', 1234.567],
    [' 120.– ', 120],
    [',5', 0.5],
    ['−3', -3],
    ['+3', 3],
    ['-0', 0],
    ['007', 7],
  ])('reads %j as %d', (text, value) => {
    expect(parseNumber(text, language)).toEqual({ isValid: true, value });
  });

  test.each(['', '-', '.', 'abc', '1.2.3', '12,5,3', "12'34", '12 5', '1e5', '0x10', '3 m'])(
    'refuses %j',
    text => {
      expect(parseNumber(text, language)).toEqual({ isValid: false, errorCode: 'invalidNumber' });
    },
  );
});

test.each([
  ['1.250', 'de'],
  ['1.250', 'it'],
  ['1,250', 'en'],
])('parseNumber returns both readings of %j in %s', (text, language) => {
  expect(parseNumber(text, language)).toEqual({
    isValid: false,
    errorCode: 'ambiguousNumber',
    candidates: [1.25, 1250],
  });
});

test('parseNumber reads a comma before three digits as decimal in German', () => {
  expect(parseNumber('1,250', 'de').value).toBe(1.25);
});

test('parseNumber refuses more digits than a number holds exactly', () => {
  expect(parseNumber('12345678901234567', 'de').errorCode).toBe('tooManyDigits');
});

test.each([
  [1234567.891, undefined, '1’234’567.891'],
  [-123, undefined, '-123'],
  [1234.5, 2, '1’234.50'],
  [0.0000001, undefined, '0.0000001'],
])('formatNumber(%d, %s) is %j', (value, fractionDigitCount, expected) => {
  expect(formatNumber(value, fractionDigitCount)).toBe(expected);
});

test('parseNumber never reads a formatted number as a different one', () => {
  const property = fc.property(
    fc.integer(),
    fc.nat(4),
    languageArbitrary,
    (digits, scale, language) => {
      const value = digits / 10 ** scale;
      const result = parseNumber(formatNumber(value), language);
      expect(result.candidates ?? [result.value]).toContain(value);
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 1000 });
});

test('parseNumber returns a finite number or an error code for any text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."0019.,' -e") });
  const property = fc.property(textArbitrary, languageArbitrary, (text, language) => {
    const { isValid, value, errorCode } = parseNumber(text, language);
    expect(isValid ? Number.isFinite(value) : Boolean(errorCode)).toBe(true);
  });
  fc.assert(property, { seed: SEED, numRuns: 1000 });
});
