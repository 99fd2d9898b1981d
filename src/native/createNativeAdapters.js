import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { getLocales } from 'react-native-localize';
import { createAuthBrowser } from './authBrowser';
import { createNativeLocationAdapters } from './location';
import { createNativeMediaAdapters } from './media';
import { createNativeScannerAdapters } from './scanner';
import { createSecureStorage } from './secureStorage';
import { createSharing } from './sharing';
import { createAppState, createConnectivity, createLinks } from './systemEvents';

/** `isMapAvailable` is false in an Android build without a Google Maps key. */
export function createNativeAdapters({ isMapAvailable = true }) {
  const logger = { logError: error => console.error(error) };
  return {
    keyValueStorage: createAsyncStorage('constata'),
    secureStorage: createSecureStorage(),
    authBrowser: createAuthBrowser(),
    connectivity: createConnectivity(),
    appState: createAppState(),
    locale: { getPreferredLanguages: () => getLocales().map(locale => locale.languageCode) },
    links: createLinks(),
    clipboard: { setText: text => Clipboard.setString(text) },
    sharing: createSharing(logger),
    random: { getRandomBytes: count => global.crypto.getRandomValues(new Uint8Array(count)) },
    fetch,
    logger,
    connection: {
      getApiBaseUrl: host => `https://${host}/api`,
      configureAuth() {},
      configureFirestore() {},
    },
    ...createNativeMediaAdapters(),
    ...createNativeLocationAdapters({ isMapAvailable }),
    ...createNativeScannerAdapters(),
  };
}
