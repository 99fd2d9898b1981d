import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

const ERROR_CODES = { 1: 'permissionDenied', 2: 'unavailable', 3: 'timeout' };

export function createGeolocation() {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    /** Calls `onFix({ lat, lon, accuracyM, timestampMs })` until the returned function is called. */
    watchPosition({ isHighAccuracy, onFix, onError }) {
      function handlePosition({ coords, timestamp }) {
        // iOS marks an invalid coordinate with a negative accuracy.
        if (coords.accuracy >= 0) {
          const { latitude: lat, longitude: lon, accuracy: accuracyM } = coords;
          onFix({ lat, lon, accuracyM, timestampMs: timestamp });
        }
      }
      function handleError({ code }) {
        const errorCode = ERROR_CODES[code] ?? 'unavailable';
        // iOS reports 'unavailable' while it has no fix yet, and keeps searching.
        if (errorCode !== 'unavailable' || Platform.OS !== 'ios') {
          onError(errorCode);
        }
      }
      // The default distanceFilter of 100 m would suppress every refinement of the first fix.
      const watchId = Geolocation.watchPosition(handlePosition, handleError, {
        enableHighAccuracy: isHighAccuracy,
        distanceFilter: 0,
      });
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
