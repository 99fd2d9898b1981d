import { createFakeKeyValueStorage } from './createFakeKeyValueStorage.js';
import { createFakeNetwork } from './createFakeNetwork.js';
import { createFakePushChannel } from './createFakePushChannel.js';
import {
  createFakeAppState,
  createFakeAuthBrowser,
  createFakeClipboard,
  createFakeConnectivity,
  createFakeLinks,
  createFakeLogger,
  createFakeSharing,
} from './deviceFakes.js';
import { createFakeSessionChannels } from './live/createFakeSessionChannels.js';
import { createFakeLocationAdapters } from './location/index.js';
import { addStorageFaults } from './media/addStorageFaults.js';
import { createFakeMediaAdapters } from './media/index.js';
import { createFakeScannerAdapters } from './scanner/index.js';

// Firestore has no fake and stays offline. Tests that need it use the emulator.
const FAKE_CONNECTION = {
  getApiBaseUrl: host => `https://${host}/api`,
  configureAuth() {},
  configureFirestore: firestore => require('firebase/firestore').disableNetwork(firestore),
};

/** The adapters whose listeners and requests end with the app's process. */
function createProcessAdapters({ instance, isOnline, initialUrl }) {
  const connectivity = createFakeConnectivity(isOnline);
  const network = createFakeNetwork({ handleRequest: instance.handleRequest, connectivity });
  return {
    appState: createFakeAppState(),
    connectivity,
    links: createFakeLinks(initialUrl),
    pushChannel: createFakePushChannel(),
    sessionChannels: createFakeSessionChannels({ server: instance.sessions, connectivity }),
    fetch: network.fetch,
    network,
  };
}

function createDiskAdapters(entries, fileSystem) {
  const keyValueStorage = createFakeKeyValueStorage(entries);
  return { keyValueStorage, fileSystem: addStorageFaults(fileSystem, keyValueStorage) };
}

/** Returns a fake of every adapter, and `network`, which injects faults into `fetch`. */
export function createFakeAdapters({ language = 'en', ...processOptions }) {
  const mediaAdapters = createFakeMediaAdapters();
  return {
    secureStorage: createFakeKeyValueStorage(),
    authBrowser: createFakeAuthBrowser(),
    locale: { getPreferredLanguages: () => [language] },
    clipboard: createFakeClipboard(),
    sharing: createFakeSharing(),
    random: { getRandomBytes: count => global.crypto.getRandomValues(new Uint8Array(count)) },
    logger: createFakeLogger(),
    connection: FAKE_CONNECTION,
    ...createProcessAdapters(processOptions),
    ...mediaAdapters,
    ...createDiskAdapters(new Map(), mediaAdapters.fileSystem),
    ...createFakeLocationAdapters(),
    ...createFakeScannerAdapters(),
  };
}

/** Returns the adapters of a new process on the phone that `adapters` belong to. */
export function createRelaunchedAdapters(adapters, processOptions) {
  return {
    ...adapters,
    ...createDiskAdapters(
      adapters.keyValueStorage.entries,
      adapters.fileSystem.faultFreeFileSystem,
    ),
    secureStorage: createFakeKeyValueStorage(adapters.secureStorage.entries),
    ...createProcessAdapters({ isOnline: adapters.connectivity.isOnline(), ...processOptions }),
  };
}
