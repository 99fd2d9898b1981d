import { SAMPLE_PATHS, seedReferenceData } from '../../dev/seed/seedReferenceData.js';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import { writeTemporaryFile } from '../../dev/testing/writeTemporaryFile.js';
import { createProgram } from '../cli/program.js';
import { REFRESH_INTERVAL_MS } from './referenceDataStore.js';

const COMPANY_HEADER = 'company_uid,company_legal_name,company_type_de,company_type_fr,locality';

let server;
let member;

beforeEach(async () => {
  server = await startTestServer();
  member = await server.createMember();
});

afterEach(() => server.stop());

function requestLookup(name, query, caller = member) {
  return server.request.get(`/lookups/${name}`).query(query).set(caller.headers);
}

async function runImport(...commandArguments) {
  const print = jest.fn();
  const program = createProgram({ connectToProject: () => server.context, print });
  await program.parseAsync(['import', ...commandArguments], { from: 'user' });
  return print.mock.calls.join('\n');
}

function importCompanyRows(...rows) {
  return runImport('companies', writeTemporaryFile('zg.csv', [COMPANY_HEADER, ...rows].join('\n')));
}

test('a search before the first import says that the data is missing', async () => {
  const { body } = await requestLookup('addresses', { q: 'Bahnhof' });

  expect(body.error.code).toBe('referenceDataMissing');
});

test('the import command reports the number of records', async () => {
  expect(await runImport('addresses', SAMPLE_PATHS.addresses)).toBe('Imported 100 addresses.');
});

test('an imported list is served to the forms that use it', async () => {
  await runImport('list', 'rooms', writeTemporaryFile('rooms.csv', 'id;label\nk;Küche'));
  await server.publishForm({ fields: [{ id: 'room', type: 'reflist', listId: 'rooms' }] });

  const { body } = await server.request.get('/lists/rooms').set(member.headers);

  expect(body.items).toEqual([{ id: 'k', label: 'Küche' }]);
});

describe('with reference data', () => {
  beforeEach(() => seedReferenceData(server.context));

  test('an address has every part and its coordinates', async () => {
    const { body } = await requestLookup('addresses', { q: 'via nassa 5' });

    expect(body.results).toEqual([
      {
        street: 'Via Nassa',
        houseNumber: '5',
        postcode: '6900',
        city: 'Lugano',
        canton: 'TI',
        lat: expect.closeTo(46.0, 1),
        lon: expect.closeTo(8.95, 1),
      },
    ]);
  });

  test('a query of two characters finds nothing', async () => {
    expect((await requestLookup('addresses', { q: 'Ba' })).body).toEqual({ results: [] });
  });

  test('a query of more than 200 characters is refused', async () => {
    expect((await requestLookup('addresses', { q: 'a'.repeat(201) })).status).toBe(400);
  });

  test.each(['addresses', 'companies', 'banks'])('%s need credentials', async name => {
    expect((await requestLookup(name, { q: 'Alpina' }, { headers: {} })).status).toBe(401);
  });

  test('an anonymous respondent can search', async () => {
    const caller = await server.createAnonymousCaller(await server.publishForm({ isPublic: true }));

    const { body } = await requestLookup('companies', { q: 'alpina' }, caller);

    expect(body.results).toMatchObject([{ name: 'Alpina Property AG', city: 'Zürich' }]);
  });

  test('the bank table is not sent to a phone that has its version', async () => {
    const { version } = (await requestLookup('banks', {})).body;

    expect((await requestLookup('banks', { version })).body).toEqual({ version });
  });

  test('a running function switches to a new import', async () => {
    await requestLookup('companies', { q: 'alpina' });

    await importCompanyRows('CHE123456788,Alpina Neu AG,,,Zug');
    server.advanceClock(REFRESH_INTERVAL_MS);

    const { body } = await requestLookup('companies', { q: 'alpina' });
    expect(body.results).toMatchObject([{ name: 'Alpina Neu AG' }]);
  });

  test('a file with a bad row changes nothing', async () => {
    await expect(
      importCompanyRows('CHE123456788,Alpina Neu AG,,,Zug', 'CHE123456789,Falsch AG,,,Zug'),
    ).rejects.toThrow('zg.csv, row 3: company_uid "CHE123456789" is not a valid UID');

    const { body } = await requestLookup('companies', { q: 'alpina' });
    expect(body.results).toMatchObject([{ name: 'Alpina Property AG' }]);
  });

  test('an import deletes the data that it replaces', async () => {
    const manifest = await server.context.firestore.doc('referenceData/banks').get();

    await runImport('banks', SAMPLE_PATHS.banks);

    expect(await server.context.blobStore.getBlobInfo(manifest.get('blobId'))).toBeNull();
  });
});
