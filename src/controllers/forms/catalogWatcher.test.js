import { createTestServices } from '../../../dev/testing/createTestServices';

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

/** Starts watching, and delivers a push message while the first sync is still running. */
async function receiveMessageDuringSync() {
  const { adapters, principal, services } = await createTestServices();
  let finishSync;
  const syncCatalog = jest
    .spyOn(services.forms, 'syncCatalog')
    .mockReturnValue(new Promise(resolve => (finishSync = resolve)));
  const stopWatching = services.catalogWatcher.watchCatalog(principal);
  adapters.pushChannel.notifyFormsChanged();
  await flushPromises();
  return { syncCatalog, finishSync, stopWatching };
}

test('a push message is handled after the running sync', async () => {
  const { syncCatalog, finishSync } = await receiveMessageDuringSync();
  expect(syncCatalog).toHaveBeenCalledTimes(1);

  finishSync();
  await flushPromises();

  expect(syncCatalog).toHaveBeenCalledTimes(2);
});

test('a waiting push message is dropped when watching stops', async () => {
  const { syncCatalog, finishSync, stopWatching } = await receiveMessageDuringSync();

  stopWatching();
  finishSync();
  await flushPromises();

  expect(syncCatalog).toHaveBeenCalledTimes(1);
});
