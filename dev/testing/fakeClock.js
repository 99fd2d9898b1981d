/* eslint-env jest */

/** Runs each test of the calling file on Jest's fake clock. */
export function installFakeTimers() {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }),
  );
  afterEach(() => jest.useRealTimers());
}

/** Advances Jest's fake clock; the default is enough for every phone to send and receive. */
export const advanceTime = (durationMs = 1000) => jest.advanceTimersByTimeAsync(durationMs);

/** Sets the phones' clock off by `errorMs` while the session server's clock stays right. */
export function changePhoneClock({ instance }, errorMs) {
  jest.setSystemTime(Date.now() + errorMs);
  instance.sessions.advanceClock(-errorMs);
}
