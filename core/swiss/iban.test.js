import { createIbanValue, findBank, formatIban, validateIban } from './iban.js';

const IBAN = 'CH9300762011623852957';
const BANKS_BY_IID = { '00762': { name: 'Demo Bank AG', bic: 'DEMOCHZZXXX' } };

test.each([
  ['spaces', 'CH93 0076 2011 6238 5295 7'],
  ['non-breaking spaces', 'CH93\u00a00076\u202f2011\u00a06238\u00a05295\u00a07'],
  ['hyphens', 'CH93-0076-2011\u20116238-5295-7'],
  ['lower case', 'ch9300762011623852957'],
  ['an IBAN prefix', 'IBAN: CH93 0076 2011 6238 5295 7\n'],
])('validateIban accepts an IBAN with %s', (_spelling, text) => {
  expect(validateIban(text)).toMatchObject({ isValid: true, iban: IBAN });
});

test.each([
  ['CH93 0076 2011 6238 5295 8', 'ibanChecksum'],
  ['CH93 0076 2011 6238 5295 77', 'ibanTooLong'],
  ['CH93 0076', 'ibanIncomplete'],
  ['C', 'ibanIncomplete'],
  ['US93 0076', 'ibanCountry'],
  ['CH93 00?6', 'ibanCharacters'],
])('validateIban refuses %s with %s', (text, errorCode) => {
  expect(validateIban(text)).toMatchObject({ isValid: false, errorCode });
});

test('validateIban applies the length of the country', () => {
  expect(validateIban('DE89 3704 0044 0532 0130 00')).toMatchObject({
    isValid: true,
    expectedLength: 22,
  });
});

test('formatIban adds no space after a complete last group', () => {
  expect(formatIban('CH930076')).toBe('CH93 0076');
});

test('findBank does not read a clearing number from a foreign IBAN', () => {
  expect(findBank('AT610076201162385295', BANKS_BY_IID)).toBeNull();
});

test('createIbanValue adds the bank of a valid IBAN', () => {
  expect(createIbanValue(IBAN, BANKS_BY_IID)).toEqual({
    iban: IBAN,
    bankName: 'Demo Bank AG',
    bic: 'DEMOCHZZXXX',
  });
});

test('createIbanValue names no bank for an invalid IBAN', () => {
  expect(createIbanValue('CH9300762011623852958', BANKS_BY_IID).bankName).toBeNull();
});

test('createIbanValue returns null for blank text', () => {
  expect(createIbanValue('  ', BANKS_BY_IID)).toBeNull();
});
