import isEqual from 'fast-deep-equal';
import { createCoalescingWriter } from './coalescingWriter';

const POLL_INTERVAL_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 10000;
const HEARTBEAT_TIMEOUT_MS = 15000;
const WRITE_INTERVAL_MS = 300;

/** Writes `getPresence()` when it changes, and as a heartbeat. `reportChange` skips the polling delay. */
export function createPresenceReporter({ getPresence, writePresence, onError }) {
  let writtenPresence = null;

  function writeIfChanged() {
    const presence = getPresence();
    if (isEqual(presence, writtenPresence)) {
      return null;
    }
    writtenPresence = presence;
    return writePresence(presence);
  }

  function sendHeartbeat() {
    writtenPresence = null;
    writer.requestWrite();
  }

  const writer = createCoalescingWriter({
    write: writeIfChanged,
    getIntervalMs: () => WRITE_INTERVAL_MS,
    onError,
  });
  const timers = [
    setInterval(writer.requestWrite, POLL_INTERVAL_MS),
    setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS),
  ];

  return {
    reportChange: writer.requestWrite,
    sendHeartbeat,
    stop() {
      writer.stop();
      timers.forEach(timer => clearInterval(timer));
    },
  };
}

/**
 * Returns a function that converts presence documents to each participant's presence by id.
 * The newest heartbeat serves as the current time, so no phone's clock matters.
 */
export function createPresenceReader() {
  let serverTimeMs = 0;
  return function readPresence(documents) {
    serverTimeMs = Math.max(serverTimeMs, ...documents.map(document => document.storedAtMs));
    const entries = documents.map(({ id, fieldPath, isSending, pingId, storedAtMs }) => {
      const isConnected = serverTimeMs - storedAtMs < HEARTBEAT_TIMEOUT_MS;
      return [id, { isConnected, isSending, pingId, fieldPath: isConnected ? fieldPath : null }];
    });
    return Object.fromEntries(entries);
  };
}
