import { Platform } from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  checkMultiple,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';

const SYSTEM_PERMISSIONS = {
  ios: {
    camera: [PERMISSIONS.IOS.CAMERA],
    microphone: [PERMISSIONS.IOS.MICROPHONE],
    location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  },
  android: {
    camera: [PERMISSIONS.ANDROID.CAMERA],
    microphone: [PERMISSIONS.ANDROID.RECORD_AUDIO],
    // Android 12 ignores a request for the fine location alone, and may grant only the coarse one.
    location: [
      PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    ],
  },
};

/**
 * `name` is 'camera', 'microphone' or 'location'. `checkPermission` resolves to 'granted', 'denied'
 * or 'undetermined'; `requestPermission` to 'granted' or 'denied'.
 */
export function createPermissions() {
  const systemPermissions = SYSTEM_PERMISSIONS[Platform.OS];
  // A check on Android reports a refused permission like one that was never requested.
  const refusedNames = new Set();

  return {
    async checkPermission(name) {
      const results = Object.values(await checkMultiple(systemPermissions[name]));
      if (results.includes(RESULTS.GRANTED)) {
        return 'granted';
      }
      const isRequestable = results.includes(RESULTS.DENIED) && !refusedNames.has(name);
      return isRequestable ? 'undetermined' : 'denied';
    },

    async requestPermission(name) {
      const results = Object.values(await requestMultiple(systemPermissions[name]));
      if (results.includes(RESULTS.GRANTED)) {
        return 'granted';
      }
      refusedNames.add(name);
      return 'denied';
    },

    openSettings() {
      refusedNames.clear();
      return openSettings('application');
    },
  };
}
