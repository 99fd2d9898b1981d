import { createTestServices } from '../../../dev/testing/createTestServices';
import { openNewDraft } from '../../../dev/testing/draftHarness';
import { buildForm } from '../../../dev/testing/formBuilders';
import { getCacheKey } from '../../storage/cacheKeys';

const form = buildForm([{ id: 'floor', type: 'reflist', listId: 'states' }]);
const list = { id: 'states', version: 1, items: [{ id: 'good', label: 'Good' }] };

const startSyncedApp = () => createTestServices({ forms: [form], lists: [list] });

test('a form that was never opened opens offline with its list', async () => {
  const app = await (await startSyncedApp()).restart({ isOnline: false });

  expect((await openNewDraft(app, form)).listsById).toEqual({ states: list });
});

test('an unchanged list is not downloaded again', async () => {
  const app = await startSyncedApp();
  const initialRequestCount = app.instance.getRequests('GET /lists/:id').length;

  await app.services.forms.syncCatalog(app.principal);

  expect(app.instance.getRequests('GET /lists/:id')).toHaveLength(initialRequestCount);
});

test("a session's form is cached without the list of a host-only field", async () => {
  const { services, instance, principal } = await createTestServices();
  instance.publishForm({ ...form, fields: [{ ...form.fields[0], isSessionHostOnly: true }] });

  await services.forms.cacheForm(principal, { formId: form.id, formVersion: 1, sessionId: 's1' });

  expect(instance.getRequests('GET /lists/:id')).toEqual([]);
});

test("the complete form replaces a session's copy once the member may fill it in", async () => {
  const { services, instance, principal } = await createTestServices({ lists: [list] });
  instance.publishForm({ ...form, fields: [], isSessionCopy: true });
  await services.forms.cacheForm(principal, { formId: form.id, formVersion: 1, sessionId: 's1' });
  instance.publishForm(form);

  await services.forms.syncCatalog(principal);

  expect((await services.forms.getForm(principal, form.id, 1)).fields).toEqual(form.fields);
});

test('a changed list replaces the cached one', async () => {
  const app = await startSyncedApp();
  const changedList = { ...list, version: 2, items: [{ id: 'worn', label: 'Worn' }] };
  app.instance.saveList(changedList);

  await app.services.forms.syncCatalog(app.principal);

  expect(await app.services.forms.getLists(app.principal, form)).toEqual({ states: changedList });
});

test("a captive portal's page leaves the cached catalog intact", async () => {
  const app = await startSyncedApp();
  app.network.injectFault('captivePortal', { route: 'GET /forms' });

  await expect(app.services.forms.syncCatalog(app.principal)).rejects.toMatchObject({
    code: 'unexpectedReply',
  });

  const { services } = await app.restart({ isOnline: false });
  expect(await services.forms.loadCatalog(app.principal)).toMatchObject([{ id: form.id }]);
});

test('a sync that is in flight when the cache is cleared stores nothing', async () => {
  const { services, principal } = await startSyncedApp();

  await Promise.all([services.forms.syncCatalog(principal), services.forms.clearCache(principal)]);

  expect(await services.storage.listKeys(getCacheKey(principal))).toEqual([]);
});
