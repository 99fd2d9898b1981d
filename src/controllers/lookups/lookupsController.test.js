import { BANKS_BY_IID, createLookupInstance } from '../../../dev/fakes/createLookupInstance';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { buildForm } from '../../../dev/testing/formBuilders';

const IBAN_FIELD = { id: 'iban', type: 'iban' };
const LINK_FIELD = { id: 'link', type: 'link', linkedFormId: 'handover' };
const SEARCH = { formId: 'handover', query: 'geneve' };

function startApp(...fields) {
  return createTestServices({ instance: createLookupInstance(buildForm(fields)) });
}

test('the bank table of an IBAN column is available after an offline restart', async () => {
  const app = await startApp({ id: 'payees', type: 'table', columns: [IBAN_FIELD] });

  const { services, principal } = await app.restart({ isOnline: false });

  expect(await services.lookups.getBanks(principal)).toEqual(BANKS_BY_IID);
});

test('a sync keeps the bank table when it has not changed', async () => {
  const { services, principal, instance } = await startApp(IBAN_FIELD);

  await services.forms.syncCatalog(principal);

  expect(instance.getRequests('GET /lookups/banks').at(-1).query).toEqual({ version: 'v1' });
  expect(await services.lookups.getBanks(principal)).toEqual(BANKS_BY_IID);
});

test('the bank table is not downloaded for forms without an IBAN', async () => {
  const { instance } = await startApp(LINK_FIELD);

  expect(instance.getRequests('GET /lookups/banks')).toEqual([]);
});

test('recent titles are searched when the instance is unreachable', async () => {
  const { services, principal, network } = await startApp(LINK_FIELD);
  network.injectFault('droppedRequest', { route: 'GET /lookups/responses' });

  expect(await services.lookups.searchResponses(principal, SEARCH)).toMatchObject({
    results: [{ id: 'geneva' }],
    isCached: true,
  });
});

test('titles that arrive after the cache was cleared are not stored', async () => {
  const { services, principal, instance } = await startApp(LINK_FIELD);
  instance.addRoute('GET /lookups/responses', async () => {
    await services.forms.clearCache(principal);
    return { results: [{ id: 'late', title: 'Late' }] };
  });

  await services.forms.syncCatalog(principal);

  expect(await services.storage.listKeys('cache/')).toEqual([]);
});

test('no titles are requested for an anonymous respondent', async () => {
  const { services, principal, instance } = await startApp(LINK_FIELD);
  const { instanceHost } = principal;

  await services.forms.syncCatalog({ type: 'anonymous', instanceHost, publicToken: 'token' });

  const requests = instance.getRequests('GET /lookups/responses');
  expect(requests.filter(({ headers }) => headers['x-public-token'])).toEqual([]);
});
