import { matchesSearchQuery } from '@constata/core';
import { createFakeInstance } from './createFakeInstance.js';

export const ADDRESS = {
  street: 'Bahnhofstrasse',
  houseNumber: '',
  postcode: '8001',
  city: 'Zürich',
  canton: 'ZH',
  lat: 47.3682,
  lon: 8.5399,
};
export const COMPANY = {
  uid: 'CHE-123.456.788',
  name: 'Blitzblank AG',
  legalForm: 'Aktiengesellschaft',
  city: 'Zürich',
};
export const BANKS_BY_IID = { '00762': { name: 'Demo Bank AG', bic: 'DEMOCHZZXXX' } };
export const LINKABLE_RESPONSES = [
  { id: 'geneva', title: 'Rue du Rhône 8, Genève', submittedAt: '2027-01-08T09:00:00Z' },
  { id: 'lugano', title: 'Via Nassa 5, Lugano', submittedAt: '2027-01-07T09:00:00Z' },
];

/** Returns a fake instance that serves `form` and answers each lookup with the records above. */
export function createLookupInstance(form) {
  const instance = createFakeInstance({ forms: [form] });
  instance.addRoute('GET /lookups/addresses', () => ({ results: [ADDRESS] }));
  instance.addRoute('GET /lookups/companies', () => ({ results: [COMPANY] }));
  instance.addRoute('GET /lookups/banks', ({ query }) =>
    query.version === 'v1' ? { version: 'v1' } : { version: 'v1', banksByIid: BANKS_BY_IID },
  );
  instance.addRoute('GET /lookups/responses', ({ query: { q = '' } }) => ({
    results: LINKABLE_RESPONSES.filter(({ title }) => matchesSearchQuery(title, q)),
    nextCursor: null,
  }));
  return instance;
}
