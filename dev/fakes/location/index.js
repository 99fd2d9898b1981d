/** Reports nothing until a test calls `emitFix` or `emitError`. */
function createFakeGeolocation() {
  const watches = new Set();
  return {
    watchPosition(watch) {
      watches.add(watch);
      return () => watches.delete(watch);
    },

    emitFix: fix => watches.forEach(({ onFix }) => onFix({ timestampMs: Date.now(), ...fix })),
    emitError: errorCode => watches.forEach(({ onError }) => onError(errorCode)),
    getWatches: () => [...watches],
  };
}

export function createFakeLocationAdapters() {
  return { geolocation: createFakeGeolocation(), TileMap: null };
}
