import { countrySpecs } from 'ibantools';

// Members of the SWIFT registry that ibantools lists without its `IBANRegistry` flag.
const UNFLAGGED_REGISTRY_COUNTRIES = ['BI', 'DJ', 'FK', 'HN'];
const SWISS_CLEARING_COUNTRIES = ['CH', 'LI'];
// White space, zero-width and direction marks, dots, colons and every kind of hyphen.
const SEPARATOR_PATTERN = /[\s\u00ad\u200b-\u2015\u202a-\u202e\u2060\u2212.:-]/g;

/** Returns `text` in upper case, without separators and without an `IBAN` prefix. */
export function normalizeIban(text) {
  return text.toUpperCase().replace(SEPARATOR_PATTERN, '').replace(/^IBAN/, '');
}

/** Returns the normalized `iban` in groups of four characters. */
export function formatIban(iban) {
  return iban.replace(/(.{4})(?=.)/g, '$1 ');
}

function getIbanLength(countryCode) {
  const spec = countrySpecs[countryCode];
  const isRegistered = spec?.IBANRegistry || UNFLAGGED_REGISTRY_COUNTRIES.includes(countryCode);
  return isRegistered ? spec.chars : null;
}

function calculateMod97(iban) {
  const digits = `${iban.slice(4)}${iban.slice(0, 4)}`.replace(/[A-Z]/g, letter =>
    parseInt(letter, 36),
  );
  return [...digits].reduce((remainder, digit) => (remainder * 10 + Number(digit)) % 97, 0);
}

function findErrorCode(iban, expectedLength) {
  if (/[^A-Z0-9]/.test(iban)) {
    return 'ibanCharacters';
  }
  if (iban.length < 2) {
    return 'ibanIncomplete';
  }
  if (expectedLength === null) {
    return 'ibanCountry';
  }
  if (iban.length !== expectedLength) {
    return iban.length < expectedLength ? 'ibanIncomplete' : 'ibanTooLong';
  }
  return calculateMod97(iban) === 1 ? null : 'ibanChecksum';
}

/**
 * Checks the country, length and mod-97 checksum of `text`. National account number rules are not
 * applied. `expectedLength` is null while the country is unknown.
 */
export function validateIban(text) {
  const iban = normalizeIban(text);
  const expectedLength = getIbanLength(iban.slice(0, 2));
  const errorCode = findErrorCode(iban, expectedLength);
  return { isValid: errorCode === null, iban, expectedLength, errorCode };
}

/**
 * Returns `{ name, bic }` for a normalized Swiss or Liechtenstein `iban`, or null.
 * `banksByIid` is keyed by the five-digit clearing number (IID or QR-IID).
 */
export function findBank(iban, banksByIid) {
  if (!SWISS_CLEARING_COUNTRIES.includes(iban.slice(0, 2))) {
    return null;
  }
  return banksByIid[iban.slice(4, 9)] ?? null;
}

/** Returns the value of an IBAN field that contains `text`, or null if it is empty. */
export function createIbanValue(text, banksByIid) {
  const { iban, isValid } = validateIban(text);
  if (iban === '') {
    return null;
  }
  const bank = isValid ? findBank(iban, banksByIid) : null;
  return { iban, bankName: bank?.name ?? null, bic: bank?.bic ?? null };
}
