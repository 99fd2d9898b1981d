import { SAMPLE_PATHS } from '../../../dev/seed/seedReferenceData.js';
import { readCompanies } from '../importers/readCompanies.js';
import { buildCompanyIndex, searchCompanies } from './companyIndex.js';
import { openSearchIndex } from './searchIndex.js';

let index;

beforeAll(async () => {
  const companies = await readCompanies(SAMPLE_PATHS.companies);
  index = await openSearchIndex(await buildCompanyIndex(companies));
});

function findCompanies(query, language = 'de') {
  return searchCompanies(index, query, { limit: 10, language });
}

test.each([
  ['che123456788', 'Blitzblank Reinigungen AG'],
  ['CHE-123.456.788 MWST', 'Blitzblank Reinigungen AG'],
  ['123.456.788', 'Blitzblank Reinigungen AG'],
  ['maler mueller', 'Müller & Söhne Malergeschäft GmbH'],
  ['muller uster', 'Müller Haustechnik AG'],
  ['regie favre sa', 'Régie Favre & Rochat S.A.'],
  ['tre castelli S.A.', 'Immobiliare Tre Castelli SA'],
])('"%s" finds only %s', (query, expectedName) => {
  expect(findCompanies(query).map(({ name }) => name)).toEqual([expectedName]);
});

test('exact words rank before prefixes, and the start of a name before its end', () => {
  expect(findCompanies('reinigung').map(({ name }) => name)).toEqual([
    'Reinigung Seefeld GmbH',
    'Keller, Umzug und Reinigung',
    'Blitzblank Reinigungen AG',
  ]);
});

test('a UID with a bad check digit finds nothing', () => {
  expect(findCompanies('CHE-123.456.789')).toEqual([]);
});

test.each([
  ['de', 'Aktiengesellschaft'],
  ['fr', 'Société anonyme'],
  ['it', 'Società anonima'],
])('the legal form in %s is %s', (language, expectedLegalForm) => {
  expect(findCompanies('alpina', language)[0].legalForm).toBe(expectedLegalForm);
});
