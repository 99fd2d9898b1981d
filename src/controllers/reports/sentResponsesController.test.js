import { addReportRoutes } from '../../../dev/fakes/addReportRoutes';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { openNewDraft } from '../../../dev/testing/draftHarness';
import { advanceTime, installFakeTimers } from '../../../dev/testing/fakeClock';
import { buildForm } from '../../../dev/testing/formBuilders';
import { CACHED_RESPONSE_COUNT } from './sentResponsesController';

const form = buildForm([{ id: 'address', type: 'text' }]);

let app;

installFakeTimers();
beforeEach(async () => {
  app = await createTestServices({ forms: [form] });
  addReportRoutes(app.instance, form);
});

async function submitAddress(address) {
  const { draftId } = await openNewDraft(app, form, { address });
  await app.services.submissions.submitDraft(draftId);
  await advanceTime();
  return draftId;
}

const searchResponses = (query = '') =>
  app.services.sentResponses.searchResponses(app.principal, { query });
const getResponse = responseId => app.services.sentResponses.getResponse(app.principal, responseId);

async function restartOffline() {
  app = await app.restart({ isOnline: false });
}

test('a response submitted on this phone opens offline', async () => {
  const responseId = await submitAddress('Seefeldstrasse 41');

  await restartOffline();

  expect((await getResponse(responseId)).values).toEqual({ address: 'Seefeldstrasse 41' });
});

test('a response from another phone opens offline once Sent has listed it', async () => {
  const responseId = await submitAddress('Seefeldstrasse 41');
  app = await createTestServices({ instance: app.instance });
  await searchResponses();
  await advanceTime();

  await restartOffline();

  expect((await getResponse(responseId)).values).toEqual({ address: 'Seefeldstrasse 41' });
});

test('an offline search filters the cached responses', async () => {
  await submitAddress('Zürich');
  await submitAddress('Genève');

  await restartOffline();

  expect(await searchResponses('zuerich')).toMatchObject({
    results: [{ title: 'Zürich' }],
    isCached: true,
  });
});

test('the oldest response leaves a full cache', async () => {
  const oldestId = await submitAddress('Oldest');
  for (let index = 0; index < CACHED_RESPONSE_COUNT; index += 1) {
    await submitAddress(`Flat ${index}`);
  }

  await restartOffline();

  await expect(getResponse(oldestId)).rejects.toMatchObject({ code: 'networkFailure' });
});

test('sign-out removes the cached responses, also one whose reply arrives later', async () => {
  await submitAddress('Seefeldstrasse 41');
  const latePage = { results: [{ id: 'late', title: 'Rue du Lac 12' }] };
  app.instance.addRoute(
    'GET /responses',
    () => new Promise(resolve => setTimeout(resolve, 500, latePage)),
  );
  searchResponses();
  await advanceTime(100);

  await app.services.account.signOut();
  await advanceTime();

  expect(await app.services.storage.listKeys('cache/')).toEqual([]);
});
