/**
 * Calls `write()` at once when idle. Requests during a write, or within `getIntervalMs()` of its
 * start, are merged into one further call. `write` returns null if it has nothing to send.
 * Firestore queues a pending write itself, so a second one would only lengthen that queue.
 */
export function createCoalescingWriter({ write, getIntervalMs, onError }) {
  let isBusy = false;
  let isRequested = false;
  let isStopped = false;
  let intervalTimer;

  function waitForInterval() {
    return new Promise(resolve => {
      intervalTimer = setTimeout(resolve, getIntervalMs());
    });
  }

  async function requestWrite() {
    isRequested = isBusy;
    const pendingWrite = !isBusy && !isStopped && write();
    if (!pendingWrite) {
      return;
    }
    isBusy = true;
    await Promise.all([
      pendingWrite.catch(error => isStopped || onError(error)),
      waitForInterval(),
    ]);
    isBusy = false;
    if (isRequested) {
      requestWrite();
    }
  }

  function stopWriting() {
    isStopped = true;
    clearTimeout(intervalTimer);
  }

  return { requestWrite, stop: stopWriting };
}
