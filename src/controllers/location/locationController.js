import pLimit from 'p-limit';

const MAX_FIX_AGE_MS = 30000;
const REFINEMENT_TIMEOUT_MS = 5000;
export const GOOD_ACCURACY_M = 10;

// Android's accurate source is the satellites alone, which a phone indoors does not receive.
const SEARCHES = [
  { isHighAccuracy: true, timeoutMs: 20000 },
  { isHighAccuracy: false, timeoutMs: 10000 },
];

export function createLocationController({ geolocation }) {
  // The native module has one set of options for all watches.
  const runExclusively = pLimit(1);

  /** Watches until a fix is good, or for a few seconds after the first one, and keeps the best. */
  async function searchPosition({ isHighAccuracy, timeoutMs }, signal) {
    let position;
    let endSearch;
    const searchEnd = new Promise(resolve => {
      endSearch = resolve;
    });
    const timers = [setTimeout(() => endSearch('timeout'), timeoutMs)];
    signal.addEventListener('abort', endSearch);

    function handleFix({ timestampMs, ...fix }) {
      // A watch can start with the last known position, however old.
      if (Date.now() - timestampMs > MAX_FIX_AGE_MS || fix.accuracyM > position?.accuracyM) {
        return;
      }
      position = fix;
      timers.push(
        setTimeout(endSearch, fix.accuracyM <= GOOD_ACCURACY_M ? 0 : REFINEMENT_TIMEOUT_MS),
      );
    }

    const stopWatching = geolocation.watchPosition({
      isHighAccuracy,
      onFix: handleFix,
      onError: endSearch,
    });
    const errorCode = await searchEnd;
    stopWatching();
    timers.forEach(timer => clearTimeout(timer));
    return position ? { position } : { errorCode };
  }

  async function runSearches(signal) {
    let result = {};
    for (const search of SEARCHES) {
      if (!signal.aborted && !result.position && result.errorCode !== 'permissionDenied') {
        result = await searchPosition(search, signal);
      }
    }
    return signal.aborted ? {} : result;
  }

  return {
    /**
     * Resolves to `{ position: { lat, lon, accuracyM } }`, to `{ errorCode }` ('timeout',
     * 'unavailable' or 'permissionDenied'), or to `{}` once `signal` aborts.
     */
    findPosition: signal => runExclusively(runSearches, signal),
  };
}
