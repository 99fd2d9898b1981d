// The fixture holds documents that an earlier release wrote (dev/scripts/writeServerFixture.js).
// A failure means that deployed data would no longer open: fix the reader and keep the fixture.
import fixture from '../dev/fixtures/server-v1.json';
import { writeAllDocuments } from '../dev/testing/serverDocuments.js';
import { startTestServer } from '../dev/testing/serverHarness.js';
import { createSignInDriver } from '../dev/testing/signInDriver.js';
import { deleteExpiredData } from './deleteExpiredData.js';
import { getFormLists } from './lists/listStore.js';
import { searchResponses } from './responses/responseSearch.js';
import { getResponse } from './responses/responseStore.js';
import { calculateSha256 } from './storage/hashing.js';

const { form, login, values } = fixture;
const [photo] = values.photos;

let server;
let driver;
let member;

beforeAll(async () => {
  server = await startTestServer({ settings: null, getNow: () => new Date(fixture.writtenAt) });
  await writeAllDocuments(server.projectId, fixture.documents);
  driver = createSignInDriver(server);
  const claims = { callerType: 'member', hasSecondFactor: true };
  const customToken = await server.context.auth.createCustomToken(login.id, claims);
  member = { headers: await driver.createAuthHeaders({ customToken }) };
});
afterEach(() => writeAllDocuments(server.projectId, fixture.documents));
afterAll(() => server.stop());

async function requestBody(path, { headers } = member) {
  return (await server.request.get(path).set(headers).expect(200)).body;
}

test('every document has a schemaVersion', () => {
  const entries = Object.entries(fixture.documents);

  expect(entries.filter(([, fields]) => fields.schemaVersion?.integerValue !== '1')).toEqual([]);
});

test.each([
  ['secondFactor', () => driver.generateCode(login.totpSecret)],
  ['recoveryCode', () => login.recoveryCode],
])('the password and a %s sign the member in', async (step, getCode) => {
  const redirect = await driver.submitStep(await driver.submitPassword(login), step, getCode());

  expect((await driver.exchangeCode(redirect)).body.member.id).toBe(login.id);
});

test('the password link opens', async () => {
  expect((await driver.openLink(fixture.passwordLink)).text).toContain(login.email);
});

test('the public token opens the form', async () => {
  const headers = { 'X-Public-Token': fixture.publicToken };

  expect(await requestBody('/forms/handover/versions/1', { headers })).toEqual(form);
});

test('the reference list has its current and its retired item', async () => {
  const { floors } = await getFormLists(server.context, form);

  expect(floors.items.map(item => item.label)).toEqual(['Tile', 'Oak']);
});

test('the response has its values', async () => {
  expect((await getResponse(server.context, 'shared')).values).toEqual(values);
});

test('the response is found by its title', async () => {
  const { responses } = await searchResponses(server.context, {
    submittedBy: login.id,
    q: 'zuerich',
  });

  expect(responses).toMatchObject([{ id: 'shared' }]);
});

test('a repeated submission of the response is acknowledged', async () => {
  const { body } = await server.submitResponse(member, form, values, { responseId: 'shared' });

  expect(body.submittedAt).toBe(fixture.writtenAt);
});

test('the photo downloads after a clean-up years later', async () => {
  await deleteExpiredData({ ...server.context, getNow: () => new Date('2037-01-01') });

  expect(calculateSha256(await requestBody(`/media/${photo.remoteKey}`))).toBe(photo.sha256);
});

test.each([
  ['guestReceiptToken', values.building],
  ['publicReceiptToken', 'Rue du Lac 12'],
])('the %s opens its response', async (tokenName, expectedTitle) => {
  const headers = { 'X-Receipt-Token': fixture[tokenName] };

  expect((await requestBody('/receipt', { headers })).title).toBe(expectedTitle);
});

test("the session's code is answered as ended", async () => {
  const input = { code: fixture.sessionCode, displayName: 'Mia Steiner' };

  const { body } = await server.request.post('/sessions/join').send(input);

  expect(body.error.code).toBe('sessionEnded');
});

test.each([
  ['/lookups/addresses?q=bahnhofstr+1+zurich', '"postcode":"8001"'],
  ['/lookups/companies?q=blitzblank', 'CHE-123.456.788'],
  ['/lookups/banks', 'Demo Bank AG'],
])('%s reads the imported data', async (path, expectedText) => {
  expect(JSON.stringify(await requestBody(path))).toContain(expectedText);
});
