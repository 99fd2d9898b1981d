import { LIMITS } from '@constata/core';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import { withdrawForm } from './formStore.js';

let server;
let member;

beforeEach(async () => {
  server = await startTestServer();
  member = await server.createMember({ roles: ['inspector'] });
});
afterEach(() => server.stop());

async function listFormVersions(caller) {
  const { body } = await server.request.get('/forms').set(caller.headers).expect(200);
  return body.forms.map(({ id, version }) => `${id}@${version}`);
}

function requestForm(caller, { id, version }, query = {}) {
  return server.request.get(`/forms/${id}/versions/${version}`).query(query).set(caller.headers);
}

async function getNotificationTime() {
  const snapshot = await server.context.firestore.doc('notifications/forms').get();
  return snapshot.get('changedAt').toMillis();
}

function buildTextFields(length) {
  return Array.from({ length }, (_, index) => ({ id: `field${index}`, type: 'text' }));
}

describe('publishing', () => {
  test('a changed form creates the next version', async () => {
    await server.publishForm({ id: 'handover' });
    await server.publishForm({ id: 'handover', title: 'Changed' });

    expect(await listFormVersions(member)).toEqual(['handover@2']);
  });

  test('an unchanged form keeps its version', async () => {
    const form = await server.publishForm({ id: 'handover' });

    expect(await server.publishForm({ id: 'handover' })).toEqual(form);
  });

  test('keeps the earlier version readable', async () => {
    const firstVersion = await server.publishForm({ id: 'handover' });
    await server.publishForm({ id: 'handover', title: 'Changed' });

    expect((await requestForm(member, firstVersion)).body).toEqual(firstVersion);
  });

  test('a withdrawn form lists it again', async () => {
    await server.publishForm({ id: 'handover' });
    await withdrawForm(server.context, 'handover');

    await server.publishForm({ id: 'handover' });

    expect(await listFormVersions(member)).toEqual(['handover@1']);
  });

  test.each([
    ['fields', LIMITS.formFieldCount, buildTextFields],
    [
      'columns',
      LIMITS.tableColumnCount,
      count => [{ id: 'rows', type: 'table', columns: buildTextFields(count) }],
    ],
  ])('accepts as many %s as the limit and no more', async (_name, limit, buildFields) => {
    const form = await server.publishForm({ fields: buildFields(limit) });

    expect((await requestForm(member, form)).body).toEqual(form);
    await expect(server.publishForm({ fields: buildFields(limit + 1) })).rejects.toMatchObject({
      code: 'invalidForm',
    });
  });
});

test.each([
  ['publishing', () => server.publishForm({ id: 'other' })],
  ['withdrawing', () => withdrawForm(server.context, 'handover')],
])('%s notifies open apps', async (_name, changeForms) => {
  await server.publishForm({ id: 'handover' });
  const previousTime = await getNotificationTime();

  await changeForms();

  expect(await getNotificationTime()).toBeGreaterThan(previousTime);
});

describe('GET /forms', () => {
  test("lists the forms that a member's roles allow", async () => {
    await server.publishForm({ id: 'everyone' });
    await server.publishForm({ id: 'inspectors', visibleToRoles: ['inspector', 'manager'] });
    await server.publishForm({ id: 'managers', visibleToRoles: ['manager'] });

    expect(await listFormVersions(member)).toEqual(['everyone@1', 'inspectors@1']);
  });

  test('applies a role change without a new sign-in', async () => {
    await server.publishForm({ visibleToRoles: ['inspector'] });

    await server.context.firestore.doc(`members/${member.id}`).update({ roles: [] });

    expect(await listFormVersions(member)).toEqual([]);
  });

  test('omits a withdrawn form', async () => {
    await withdrawForm(server.context, (await server.publishForm()).id);

    expect(await listFormVersions(member)).toEqual([]);
  });

  test('lists only the form of a public token', async () => {
    await server.publishForm({ id: 'other', isPublic: true });
    const form = await server.publishForm({ id: 'damage', isPublic: true });

    expect(await listFormVersions(await server.createAnonymousCaller(form))).toEqual(['damage@1']);
  });

  test("lists only the version that a guest's session pins", async () => {
    const form = await server.publishForm({ id: 'handover' });
    const guest = await server.createGuest(await server.createSession({ form, host: member }));
    await server.publishForm({ id: 'handover', title: 'Changed' });
    await server.publishForm({ id: 'other' });

    expect(await listFormVersions(guest)).toEqual(['handover@1']);
  });
});

test('a guest receives the form without its host-only fields', async () => {
  const form = await server.publishForm({
    fields: [
      { id: 'note', type: 'text' },
      { id: 'internalNote', type: 'text', isSessionHostOnly: true },
    ],
  });
  const guest = await server.createGuest(await server.createSession({ form, host: member }));

  const { body } = await requestForm(guest, form);

  expect(body.fields.map(field => field.id)).toEqual(['note']);
});

test('a public token cannot read a version from before the form was public', async () => {
  const internalVersion = await server.publishForm({ id: 'damage' });
  const publicVersion = await server.publishForm({ id: 'damage', isPublic: true });
  const caller = await server.createAnonymousCaller(publicVersion);

  expect((await requestForm(caller, internalVersion)).status).toBe(403);
});

describe("a session's form outside the member's roles", () => {
  let form;
  let host;
  let sessionId;

  beforeEach(async () => {
    form = await server.publishForm({
      visibleToRoles: ['manager'],
      fields: [
        { id: 'note', type: 'text' },
        { id: 'internalNote', type: 'text', isSessionHostOnly: true },
      ],
    });
    host = await server.createMember();
    sessionId = await server.createSession({ form, host });
  });

  test('is readable by a participant, without its host-only fields', async () => {
    await server.addParticipant(sessionId, member);

    const { body } = await requestForm(member, form, { sessionId });

    expect(body).toMatchObject({ fields: [{ id: 'note' }], isSessionCopy: true });
  });

  test('stays complete for the host', async () => {
    expect((await requestForm(host, form, { sessionId })).body).toEqual(form);
  });

  test('is complete for a participant who has the role', async () => {
    const manager = await server.createMember({ roles: ['manager'] });
    await server.addParticipant(sessionId, manager);

    expect((await requestForm(manager, form, { sessionId })).body).toEqual(form);
  });

  test('is not readable by a member who only knows the session id', async () => {
    const { body } = await requestForm(member, form, { sessionId });

    expect(body.error.code).toBe('formNotVisible');
  });
});
