const geolocation = {
  watchPosition({ isHighAccuracy, onFix, onError }) {
    const watchId = navigator.geolocation.watchPosition(
      // A position set in the developer tools keeps the time at which it was set.
      ({ coords: { latitude: lat, longitude: lon, accuracy: accuracyM } }) =>
        onFix({ lat, lon, accuracyM, timestampMs: Date.now() }),
      error => onError(error.code === error.PERMISSION_DENIED ? 'permissionDenied' : 'unavailable'),
      { enableHighAccuracy: isHighAccuracy },
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};

/** The preview loads no map tiles, like an Android build without a Google Maps key. */
export function createBrowserLocationAdapters() {
  return { geolocation, TileMap: null };
}
