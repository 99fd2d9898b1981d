const INVALID_NUMBER = { isValid: false, errorCode: 'invalidNumber' };
const MAX_SIGNIFICANT_DIGITS = 15;

// Besides the Swiss apostrophe, speakers of these languages group thousands with this character.
const GROUP_SEPARATOR_BY_LANGUAGE = { de: '.', it: '.', en: ',' };

// Each pattern captures the integer part and the optional fraction.
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/, // 1234.5 and 1234,5
  /^(\d{1,3}(?:'\d{3})+)(?:[.,](\d*))?$/, // 1'234.5
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234.5
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234,5
];

/**
 * Parses a number as people type it. Returns `{ isValid: true, value }` or
 * `{ isValid: false, errorCode }`; `ambiguousNumber` also lists both readings as `candidates`.
 */
export function parseNumber(text, language) {
  const trimmedText = text.trim();
  const isNegative = /^[-−–]/.test(trimmedText);
  const unsignedText = trimmedText
    .replace(/^[-−–+]\s*/, '')
    .replace(/([.,])[-–—]{1,2}$/, '$1') // 120.– is a whole amount
    .replace(/[\s’‘`´ʼ]/g, "'");

  const match = NUMBER_PATTERNS.map(pattern => pattern.exec(unsignedText)).find(Boolean);
  if (!match || !/\d/.test(unsignedText)) {
    return INVALID_NUMBER;
  }
  const integerDigits = match[1].replace(/\D/g, '');
  const fractionDigits = match[2] ?? '';
  const significantDigits = integerDigits.replace(/^0+/, '') + fractionDigits.replace(/0+$/, '');
  if (significantDigits.length > MAX_SIGNIFICANT_DIGITS) {
    return { isValid: false, errorCode: 'tooManyDigits' };
  }

  const applySign = magnitude => (isNegative && magnitude !== 0 ? -magnitude : magnitude);
  const value = applySign(Number(`0${integerDigits}.${fractionDigits}0`));
  const soleSeparator = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(unsignedText)?.[1];
  if (soleSeparator && soleSeparator === GROUP_SEPARATOR_BY_LANGUAGE[language]) {
    const groupedValue = applySign(Number(integerDigits + fractionDigits));
    return { isValid: false, errorCode: 'ambiguousNumber', candidates: [value, groupedValue] };
  }
  return { isValid: true, value };
}

/** Formats `value` in Swiss notation (1’234.5), rounded to `fractionDigitCount` if given. */
export function formatNumber(value, fractionDigitCount) {
  const [integerPart, fractionPart] = convertToDecimalText(value, fractionDigitCount).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, '’');
  return fractionPart ? `${groupedPart}.${fractionPart}` : groupedPart;
}

function convertToDecimalText(value, fractionDigitCount) {
  if (fractionDigitCount !== undefined) {
    return value.toFixed(fractionDigitCount);
  }
  // String() switches to exponent notation below 1e-6.
  return String(value).includes('e-')
    ? value.toFixed(MAX_SIGNIFICANT_DIGITS).replace(/0+$/, '')
    : String(value);
}
