import { findCompanyQueryError, validateCompanyUid } from './companyUid.js';

test.each([
  'CHE-123.456.788',
  'che123456788',
  'CHE 123 456 788',
  'CHE-123.456.788 MWST',
  'CHE-123.456.788 TVA',
  'CHE\u2011123.456.788 iva',
  'UID: CHE-123.456.788 HR/MWST',
])('validateCompanyUid accepts %s', text => {
  expect(validateCompanyUid(text)).toMatchObject({ isValid: true, uid: 'CHE-123.456.788' });
});

test.each([
  ['CHE-123.456.789', 'uidInvalid'],
  ['CHE-123.456.7880', 'uidInvalid'],
  ['CHE-123.456', 'uidIncomplete'],
  ['ZZZ-123.456.788', 'notUid'],
])('validateCompanyUid refuses %s with %s', (text, errorCode) => {
  expect(validateCompanyUid(text)).toMatchObject({ isValid: false, errorCode });
});

test('no last digit is valid when the computed check digit is 10', () => {
  const uids = [...'0123456789'].map(digit => `CHE-000.000.03${digit}`);

  expect(uids.filter(uid => validateCompanyUid(uid).isValid)).toEqual([]);
});

test('findCompanyQueryError accepts a name that starts like a UID', () => {
  expect(findCompanyQueryError('Che 2000 GmbH')).toBeNull();
});

test('findCompanyQueryError takes the bare prefix for an incomplete UID', () => {
  expect(findCompanyQueryError('CHE-')).toBe('uidIncomplete');
});
