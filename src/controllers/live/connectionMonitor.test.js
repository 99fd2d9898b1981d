import { createFakeConnectivity } from '../../../dev/fakes/deviceFakes';
import { createConnectionMonitor } from './connectionMonitor';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startMonitor() {
  const connectivity = createFakeConnectivity();
  const replaceConnection = jest.fn();
  const monitor = createConnectionMonitor({ connectivity, replaceConnection, onStatusChange() {} });
  monitor.start();
  monitor.setIsSynced(true);

  function runRequest(durationMs) {
    monitor.trackRequest(new Promise(resolve => setTimeout(resolve, durationMs)));
    return jest.advanceTimersByTimeAsync(durationMs);
  }
  return { connectivity, replaceConnection, runRequest };
}

test('an unanswered request replaces the connection after 5, 15 and 35 s', async () => {
  const { replaceConnection, runRequest } = startMonitor();

  await runRequest(36000);

  expect(replaceConnection).toHaveBeenCalledTimes(3);
});

test('a series of slow requests replaces the connection only once', async () => {
  const { replaceConnection, runRequest } = startMonitor();

  for (let requestIndex = 0; requestIndex < 5; requestIndex++) {
    await runRequest(8000);
  }

  expect(replaceConnection).toHaveBeenCalledTimes(1);
});

test('returning online replaces the connection at once', async () => {
  const { connectivity, replaceConnection } = startMonitor();

  connectivity.setOnline(false);
  connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(replaceConnection).toHaveBeenCalledTimes(1);
});
