import { LIMITS } from '@constata/core';
import { startTestServer } from '../../dev/testing/serverHarness.js';
import { getFormLists, saveReferenceList } from './listStore.js';

const OAK = { id: 'oak', label: { de: 'Eiche', en: 'Oak' } };
const TILE = { id: 'tile', label: 'Tile' };
const fields = [{ id: 'floor', type: 'reflist', listId: 'floors' }];

let server;
let member;
let form;

function saveItems(items) {
  return saveReferenceList(server.context, { id: 'floors', items });
}

function requestList(caller = member) {
  return server.request.get('/lists/floors').set(caller.headers);
}

function buildItems(length) {
  return Array.from({ length }, (_, index) => ({ id: `item${index}`, label: `Article ${index}` }));
}

beforeEach(async () => {
  server = await startTestServer();
  member = await server.createMember();
  await saveItems([OAK]);
  form = await server.publishForm({ fields });
});
afterEach(() => server.stop());

test.each(['gzip', 'identity'])('a list is served with Accept-Encoding: %s', async encoding => {
  const { body } = await requestList().set('Accept-Encoding', encoding);

  expect(body).toEqual({ id: 'floors', version: 1, items: [OAK] });
});

test("GET /forms reports a changed list's new version", async () => {
  await saveItems([OAK, TILE]);

  const { body } = await server.request.get('/forms').set(member.headers);

  expect(body.lists).toEqual([{ id: 'floors', version: 2 }]);
});

test('saving the same items keeps the version', async () => {
  expect(await saveItems([OAK])).toEqual({ id: 'floors', version: 1, itemCount: 1 });
});

test('an invalid list leaves the stored one unchanged', async () => {
  await expect(saveItems([TILE, TILE])).rejects.toMatchObject({ code: 'invalidList' });

  expect((await requestList()).body.items).toEqual([OAK]);
});

test('a removed item is no longer served', async () => {
  await saveItems([TILE]);

  expect((await requestList()).body.items).toEqual([TILE]);
});

test('getFormLists keeps removed items across later versions', async () => {
  await getFormLists(server.context, form);
  await saveItems([TILE]);
  await saveItems([{ ...TILE, label: 'Ceramic tile' }]);

  const { floors } = await getFormLists(server.context, form);

  expect(floors.items).toEqual([{ ...TILE, label: 'Ceramic tile' }, OAK]);
});

test('a public token cannot read a list that its form does not use', async () => {
  const caller = await server.createAnonymousCaller(await server.publishForm({ isPublic: true }));

  expect((await requestList(caller)).status).toBe(403);
});

describe('a list that only a host-only field uses', () => {
  let host;
  let sessionId;

  beforeEach(async () => {
    const sessionForm = await server.publishForm({
      visibleToRoles: ['manager'],
      fields: [{ ...fields[0], isSessionHostOnly: true }],
    });
    host = await server.createMember({ roles: ['manager'] });
    sessionId = await server.createSession({ form: sessionForm, host });
  });

  test('is served to the host', async () => {
    expect((await requestList(host).query({ sessionId })).status).toBe(200);
  });

  test('is refused to a guest', async () => {
    expect((await requestList(await server.createGuest(sessionId))).status).toBe(403);
  });

  test('is not opened to a member by joining', async () => {
    await server.addParticipant(sessionId, member);

    expect((await requestList(member).query({ sessionId })).status).toBe(403);
  });
});

test('a list at the item limit is served whole', async () => {
  const items = buildItems(LIMITS.referenceListItemCount);
  await saveItems(items);

  const { body } = await requestList();

  expect(body.items).toHaveLength(items.length);
  expect(body.items.at(-1)).toEqual(items.at(-1));
});

test('a list beyond the item limit is refused', async () => {
  await expect(saveItems(buildItems(LIMITS.referenceListItemCount + 1))).rejects.toMatchObject({
    code: 'invalidList',
  });
});
