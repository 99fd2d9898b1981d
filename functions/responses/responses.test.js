import { startTestServer } from '../../dev/testing/serverHarness.js';
import { withdrawForm } from '../forms/formStore.js';
import { saveReferenceList } from '../lists/listStore.js';
import { revokePublicLink } from '../publicLinks/publicLinkStore.js';
import { getResponse } from './responseStore.js';

const responseId = 'draft-1';
const values = { note: 'Seefeldstrasse 41' };

let server;
let member;
let form;

beforeEach(async () => {
  server = await startTestServer();
  member = await server.createMember();
  form = await server.publishForm({ isPublic: true });
});
afterEach(() => server.stop());

function submitDraft(caller, targetForm, draftValues) {
  return server.submitResponse(caller, targetForm, draftValues, { responseId });
}

async function countResponses() {
  return (await server.context.firestore.collection('responses').get()).size;
}

test("a member's response is stored with its submitter and title", async () => {
  const { body } = await submitDraft(member, form, values).expect(200);

  expect(await getResponse(server.context, responseId)).toMatchObject({
    formId: form.id,
    formVersion: 1,
    title: 'Seefeldstrasse 41',
    values,
    submittedBy: member.id,
    anonymous: false,
    submittedAt: new Date(body.submittedAt),
  });
});

test('an anonymous response has no submitter', async () => {
  await submitDraft(await server.createAnonymousCaller(form), form, values).expect(200);

  expect(await getResponse(server.context, responseId)).toMatchObject({
    submittedBy: null,
    anonymous: true,
  });
});

test('hidden and unknown fields are not stored', async () => {
  const condition = { fieldId: 'note', op: 'eq', value: 'damage' };
  const conditionalForm = await server.publishForm({
    fields: [
      { id: 'note', type: 'text' },
      { id: 'details', type: 'text', condition },
    ],
  });

  await submitDraft(member, conditionalForm, { ...values, details: 'hidden', extra: 'unknown' });

  expect((await getResponse(server.context, responseId)).values).toEqual(values);
});

test('a response is validated against the version that was filled in', async () => {
  await server.publishForm({
    id: form.id,
    fields: [{ id: 'area', type: 'number', required: true }],
  });

  expect((await submitDraft(member, form, values)).status).toBe(200);
});

test('a list item that was removed after it was picked is accepted', async () => {
  const saveItem = id =>
    saveReferenceList(server.context, { id: 'floors', items: [{ id, label: id }] });
  await saveItem('oak');
  const listForm = await server.publishForm({
    fields: [{ id: 'floor', type: 'reflist', listId: 'floors' }],
  });
  await saveItem('tile');

  expect((await submitDraft(member, listForm, { floor: 'oak' })).status).toBe(200);
});

describe('a refusal', () => {
  test('of invalid values names the field', async () => {
    const { body } = await submitDraft(member, form, { note: 42 }).expect(422);

    expect(body.error).toMatchObject({
      code: 'invalidResponse',
      details: { errors: [{ fieldPath: 'note', code: 'invalidValue' }] },
    });
  });

  test('stores nothing', async () => {
    await submitDraft(member, form, { note: 42 });

    expect(await countResponses()).toBe(0);
  });

  test('names a withdrawn form', async () => {
    await withdrawForm(server.context, form.id);

    expect((await submitDraft(member, form, values)).body.error.code).toBe('formWithdrawn');
  });

  test("follows the current version's roles, also for an older version", async () => {
    await server.publishForm({ id: form.id, visibleToRoles: ['manager'] });

    expect((await submitDraft(member, form, values)).body.error.code).toBe('formNotVisible');
  });

  test('answers a public token used for another public form', async () => {
    const caller = await server.createAnonymousCaller(await server.publishForm({ isPublic: true }));

    expect((await submitDraft(caller, form, values)).body.error.code).toBe('formNotVisible');
  });
});

describe('a repeated request', () => {
  test('regression 7: concurrent submissions store one response', async () => {
    const [first, second] = await Promise.all([
      submitDraft(member, form, values).expect(200),
      submitDraft(member, form, values).expect(200),
    ]);

    expect(second.body.submittedAt).toBe(first.body.submittedAt);
    expect(await countResponses()).toBe(1);
  });

  test('regression 7: is acknowledged after the form was withdrawn', async () => {
    const first = await submitDraft(member, form, values);
    await withdrawForm(server.context, form.id);

    const second = await submitDraft(member, form, values).expect(200);

    expect(second.body.submittedAt).toBe(first.body.submittedAt);
  });

  test('is acknowledged after the public link was revoked', async () => {
    const caller = await server.createAnonymousCaller(form);
    await submitDraft(caller, form, values);
    await revokePublicLink(server.context, caller.token);

    expect((await submitDraft(caller, form, values)).status).toBe(200);
  });

  test('with other values is a conflict and changes nothing', async () => {
    await submitDraft(member, form, values);

    const { body } = await submitDraft(member, form, { note: 'Corrected' }).expect(409);

    expect(body.error.code).toBe('responseConflict');
    expect((await getResponse(server.context, responseId)).values).toEqual(values);
  });

  test('from another caller is a conflict', async () => {
    await submitDraft(member, form, values);

    expect((await submitDraft(await server.createMember(), form, values)).status).toBe(409);
  });
});
