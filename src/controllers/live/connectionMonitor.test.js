import { createFakeConnectivity } from '../../../dev/fakes/deviceFakes';
import { createConnectionMonitor } from './connectionMonitor';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startMonitor() {
  const connectivity = createFakeConnectivity();
  const reconnect = jest.fn();
  const monitor = createConnectionMonitor({ connectivity, reconnect, onStatusChange() {} });
  monitor.start();
  monitor.setIsSynced(true);

  function runRequest(durationMs) {
    monitor.trackRequest(new Promise(resolve => setTimeout(resolve, durationMs)));
    return jest.advanceTimersByTimeAsync(durationMs);
  }
  return { connectivity, reconnect, runRequest };
}

test('an unanswered request replaces the connection after 5, 15 and 35 s', async () => {
  const { reconnect, runRequest } = startMonitor();

  await runRequest(36000);

  expect(reconnect).toHaveBeenCalledTimes(3);
});

test('a series of slow requests replaces the connection only once', async () => {
  const { reconnect, runRequest } = startMonitor();

  for (let requestIndex = 0; requestIndex < 5; requestIndex++) {
    await runRequest(8000);
  }

  expect(reconnect).toHaveBeenCalledTimes(1);
});

test('returning online replaces the connection at once', async () => {
  const { connectivity, reconnect } = startMonitor();

  connectivity.setOnline(false);
  connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(reconnect).toHaveBeenCalledTimes(1);
});
