/* global __PORTS__ */
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createEmulatorConnection } from '../../createEmulatorConnection';
import { createBrowserAuthSession } from './browserAuthSession';
import { createBrowserLocationAdapters } from './location';
import { createBrowserMediaAdapters } from './media';
import { createBrowserScannerAdapters } from './scanner';

function subscribeToEvents(target, eventNames, listener) {
  eventNames.forEach(name => target.addEventListener(name, listener));
  return () => eventNames.forEach(name => target.removeEventListener(name, listener));
}

function subscribeToConnectivity(onIsOnline) {
  onIsOnline(navigator.onLine);
  return subscribeToEvents(window, ['online', 'offline'], () => onIsOnline(navigator.onLine));
}

function copyText(text) {
  return navigator.clipboard.writeText(text);
}

async function downloadFile({ uri, fileName }) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export function createBrowserAdapters({ initialUrl }) {
  return {
    keyValueStorage: createAsyncStorage('constata'),
    secureStorage: createAsyncStorage('constata-keychain'),
    authBrowser: createBrowserAuthSession(),
    connectivity: { subscribe: subscribeToConnectivity },
    appState: {
      subscribe: onIsActive =>
        subscribeToEvents(document, ['visibilitychange'], () => onIsActive(!document.hidden)),
    },
    locale: { getPreferredLanguages: () => navigator.languages.map(tag => tag.split('-')[0]) },
    links: {
      getInitialUrl: async () => initialUrl,
      subscribe: onUrl => subscribeToEvents(window, ['openlink'], event => onUrl(event.detail)),
    },
    clipboard: { setText: copyText },
    sharing: { shareText: copyText, shareFile: downloadFile, deleteSharedCopy: async () => {} },
    random: { getRandomBytes: count => crypto.getRandomValues(new Uint8Array(count)) },
    fetch: (url, options) => fetch(url, options),
    logger: { logError: error => console.error(error) },
    connection: createEmulatorConnection({
      emulatorHost: '127.0.0.1',
      ports: __PORTS__,
      apiBaseUrl: `${location.origin}/api`,
      // A deployed instance allows no cross-origin requests, so any other host gets a 404.
      getRemoteApiBaseUrl: () => `${location.origin}/unknown-host`,
    }),
    ...createBrowserMediaAdapters(),
    ...createBrowserLocationAdapters(),
    ...createBrowserScannerAdapters(),
  };
}
