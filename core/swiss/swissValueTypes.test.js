import { formatValue, validateResponse } from '../index.js';

const ADDRESS = {
  street: 'Bahnhofstrasse',
  houseNumber: '12',
  postcode: '8001',
  city: 'Zürich',
  canton: 'ZH',
  lat: 47.3682,
  lon: 8.5399,
};
const COMPANY = { uid: 'CHE-123.456.788', name: 'Alpina AG', legalForm: 'AG', city: 'Zug' };

function listErrorCodes(type, value) {
  const field = { id: 'answer', type, label: { en: 'Answer' }, required: true };
  const form = { id: 'form', version: 1, title: { en: 'Form' }, fields: [field] };
  return validateResponse(form, { answer: value }).map(error => error.code);
}

test.each(['address', 'company'])('unverified text satisfies a required %s field', type => {
  expect(listErrorCodes(type, { text: 'Chalet Edelweiss', isUnverified: true })).toEqual([]);
});

test('a typed UID with a bad check digit blocks submission', () => {
  const value = { text: 'CHE-123.456.789', isUnverified: true };

  expect(listErrorCodes('company', value)).toEqual(['uidInvalid']);
});

test('an incomplete IBAN blocks submission', () => {
  expect(listErrorCodes('iban', { iban: 'CH930076' })).toEqual(['ibanIncomplete']);
});

test('a link whose responseId contains a path is refused', () => {
  expect(listErrorCodes('link', { responseId: 'a/b', title: 'Flat 3' })).toHaveLength(1);
});

test.each([
  ['address', ADDRESS, 'Bahnhofstrasse 12, 8001 Zürich'],
  ['address', { ...ADDRESS, houseNumber: '' }, 'Bahnhofstrasse, 8001 Zürich'],
  ['company', COMPANY, 'Alpina AG, Zug (CHE-123.456.788)'],
  ['iban', { iban: 'CH9300762011623852957', bankName: 'Demo' }, 'CH93 0076 2011 6238 5295 7, Demo'],
  ['link', { responseId: 'r1', title: 'Flat 3' }, 'Flat 3'],
])('formatValue formats a value of type %s', (type, value, expectedText) => {
  expect(formatValue({ type }, value, { language: 'en' })).toBe(expectedText);
});
