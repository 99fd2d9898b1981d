import { createFakeLocationAdapters } from '../../../dev/fakes/location';
import { advanceTime, installFakeTimers } from '../../../dev/testing/fakeClock';
import { createLocationController } from './locationController';

const buildPosition = accuracyM => ({ lat: 47.3769, lon: 8.5417, accuracyM });

async function startSearch() {
  const { geolocation } = createFakeLocationAdapters();
  const abortController = new AbortController();
  const resultPromise = createLocationController({ geolocation }).findPosition(
    abortController.signal,
  );
  await advanceTime(0);
  const getResultAfter = durationMs => advanceTime(durationMs).then(() => resultPromise);
  return { geolocation, abortController, getResultAfter };
}

installFakeTimers();

test('a good fix ends the search at once', async () => {
  const { geolocation, getResultAfter } = await startSearch();

  geolocation.emitFix(buildPosition(4));

  expect(await getResultAfter(1)).toEqual({ position: buildPosition(4) });
});

test('the best of several rough fixes is used after five seconds', async () => {
  const { geolocation, getResultAfter } = await startSearch();

  [65, 20, 40].forEach(accuracyM => geolocation.emitFix(buildPosition(accuracyM)));

  expect(await getResultAfter(5000)).toEqual({ position: buildPosition(20) });
});

test('regression 17: a 40-minute-old fix is not used as the current position', async () => {
  const { geolocation, getResultAfter } = await startSearch();

  geolocation.emitFix({ ...buildPosition(4), timestampMs: Date.now() - 40 * 60000 });

  expect(await getResultAfter(30000)).toEqual({ errorCode: 'timeout' });
});

test('the coarse source is watched when the accurate one is unavailable', async () => {
  const { geolocation } = await startSearch();

  geolocation.emitError('unavailable');
  await advanceTime(0);

  expect(geolocation.getWatches()).toMatchObject([{ isHighAccuracy: false }]);
});

test('cancelling stops the watch', async () => {
  const { geolocation, abortController, getResultAfter } = await startSearch();

  abortController.abort();
  await getResultAfter(0);

  expect(geolocation.getWatches()).toEqual([]);
});
