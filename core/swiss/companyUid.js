const CHECK_WEIGHTS = [5, 4, 3, 2, 7, 6, 5, 4];
const DIGIT_COUNT = 9;
const SEPARATOR_PATTERN = /[\s\u00ad\u200b-\u2015\u202a-\u202e\u2212.,:/'’()-]/g;
// An optional label, the number, and any VAT or commercial register suffixes.
const UID_PATTERN = /^(?:UID|IDE|IDI)?CHE(\d+)(?:MWST|TVA|IVA|TPV|VAT|HR|RC)*$/;
// The start of a UID, as opposed to "Che", which starts a name.
const UID_PREFIX_PATTERN = /^\s*(?:CHE-?|[Cc]he-)\s*$/;

function hasValidCheckDigit(digits) {
  const sum = CHECK_WEIGHTS.reduce((total, weight, index) => total + weight * digits[index], 0);
  // A computed check digit of 10 equals no digit, so that such a number is invalid.
  return (11 - (sum % 11)) % 11 === Number(digits[DIGIT_COUNT - 1]);
}

function findErrorCode(digits) {
  if (digits === undefined) {
    return 'notUid';
  }
  if (digits.length < DIGIT_COUNT) {
    return 'uidIncomplete';
  }
  return digits.length === DIGIT_COUNT && hasValidCheckDigit(digits) ? null : 'uidInvalid';
}

/**
 * Checks a company identification number in any usual spelling. `uid` is the official spelling
 * (CHE-123.456.788), or null if invalid. `errorCode` is `notUid` for other text, such as a name.
 */
export function validateCompanyUid(text) {
  const digits = text.toUpperCase().replace(SEPARATOR_PATTERN, '').match(UID_PATTERN)?.[1];
  const errorCode = findErrorCode(digits);
  const uid = errorCode ? null : `CHE-${digits.match(/\d{3}/g).join('.')}`;
  return { isValid: errorCode === null, uid, errorCode };
}

/** Returns the error code if `text` is a malformed UID, and null for a valid UID or a name. */
export function findCompanyQueryError(text) {
  if (UID_PREFIX_PATTERN.test(text)) {
    return 'uidIncomplete';
  }
  const { errorCode } = validateCompanyUid(text);
  return errorCode === 'notUid' ? null : errorCode;
}
