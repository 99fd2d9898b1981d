import { randomUUID } from 'node:crypto';
import { startTestServer } from '../../dev/testing/serverHarness.js';

let server;
let inspector;
let colleague;
let manager;
let buildingForm;
let reportForm;

beforeAll(async () => {
  server = await startTestServer();
  inspector = await server.createMember();
  colleague = await server.createMember();
  manager = await server.createMember({ roles: ['manager'] });
});

beforeEach(async () => {
  buildingForm = await server.publishForm({
    fields: [{ id: 'name', type: 'text' }],
    titleFieldId: 'name',
    responseVisibleToRoles: ['manager'],
  });
  const link = { id: 'building', type: 'link', linkedFormId: buildingForm.id };
  reportForm = await server.publishForm({
    isPublic: true,
    fields: [link, { id: 'visits', type: 'table', columns: [{ ...link, id: 'site' }] }],
  });
});

afterAll(() => server.stop());

function submitValues(caller, form, values) {
  return server.request
    .put(`/responses/${randomUUID()}`)
    .set(caller.headers)
    .send({ formId: form.id, formVersion: form.version, values });
}

/** Submits a building as `caller` and returns the value of a link to it. */
async function createLink(caller, name) {
  const { body } = await submitValues(caller, buildingForm, { name });
  return { responseId: body.id, title: name };
}

function searchBuildings(caller, query) {
  return server.request
    .get('/lookups/responses')
    .query({ formId: buildingForm.id, ...query })
    .set(caller.headers);
}

test('responses are found by words of their title', async () => {
  await createLink(inspector, 'Rue du Rhône, Genève');
  await createLink(inspector, 'Via Nassa, Lugano');

  const { body } = await searchBuildings(inspector, { q: 'geneve' });

  expect(body.results).toMatchObject([{ title: 'Rue du Rhône, Genève' }]);
});

test('a member does not find the responses of others', async () => {
  await createLink(inspector, 'Seehof');

  expect((await searchBuildings(colleague)).body.results).toEqual([]);
});

test('a member with a reader role finds the responses of others', async () => {
  await createLink(inspector, 'Seehof');

  expect((await searchBuildings(manager)).body.results).toMatchObject([{ title: 'Seehof' }]);
});

test('the cursor leads to the remaining responses', async () => {
  await Promise.all(Array.from({ length: 31 }, () => createLink(inspector, 'Seehof')));
  const { nextCursor } = (await searchBuildings(inspector)).body;

  const { body } = await searchBuildings(inspector, { cursor: nextCursor });

  expect(body).toMatchObject({ results: [{ title: 'Seehof' }], nextCursor: null });
});

test('a guest cannot list responses', async () => {
  const sessionId = await server.createSession({ form: reportForm, host: manager });

  expect((await searchBuildings(await server.createGuest(sessionId))).status).toBe(403);
});

test('an anonymous respondent cannot list responses', async () => {
  expect((await searchBuildings(await server.createAnonymousCaller(reportForm))).status).toBe(403);
});

test('a link to a visible response is accepted', async () => {
  const building = await createLink(inspector, 'Seehof');

  expect((await submitValues(manager, reportForm, { building })).ok).toBe(true);
});

describe('a submission is refused with a link', () => {
  async function getErrorCode(caller, values) {
    return (await submitValues(caller, reportForm, values)).body.error?.code;
  }

  test('to a response that the member may not see', async () => {
    const building = await createLink(inspector, 'Seehof');

    expect(await getErrorCode(colleague, { building })).toBe('linkedResponseUnavailable');
  });

  test('to a response of another form', async () => {
    const { body } = await submitValues(inspector, reportForm, {});
    const building = { responseId: body.id, title: 'Report' };

    expect(await getErrorCode(inspector, { building })).toBe('linkedResponseUnavailable');
  });

  test('to a missing response in a table cell', async () => {
    const site = { responseId: randomUUID(), title: 'Deleted' };
    const visits = [{ id: 'row', sortIndex: 0, cells: { site } }];

    expect(await getErrorCode(manager, { visits })).toBe('linkedResponseUnavailable');
  });

  test('from an anonymous respondent', async () => {
    const building = await createLink(inspector, 'Seehof');
    const caller = await server.createAnonymousCaller(reportForm);

    expect(await getErrorCode(caller, { building })).toBe('linkedResponseUnavailable');
  });
});
