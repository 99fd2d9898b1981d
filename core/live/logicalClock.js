/** How far ahead of the server's time the security rules accept a `logicalTimestamp`. */
export const MAX_CLOCK_LEAD_MS = 60000;

/**
 * Returns a hybrid logical clock. Its timestamps follow `getServerTimeMs()`, but always exceed
 * every timestamp that it has issued or observed, so an edit outranks all edits its author saw.
 */
export function createLogicalClock(getServerTimeMs) {
  let lastTimestamp = 0;
  return {
    createTimestamp() {
      lastTimestamp = Math.max(lastTimestamp + 1, Math.floor(getServerTimeMs()));
      return lastTimestamp;
    },

    observeTimestamp(timestamp) {
      lastTimestamp = Math.max(lastTimestamp, timestamp);
    },
  };
}
