import { NativeModules } from 'react-native';

// Globals that Node has, but that neither Hermes nor React Native is relied on to provide.
const ABSENT_GLOBALS = [
  [global, ['crypto', 'structuredClone', 'ReadableStream', 'TextDecoder']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
];

const EVENT_EMITTER = { addListener() {}, removeListeners() {} };

/**
 * Stubs the native side of each library, as on a fresh install on an English phone.
 * The libraries' own JavaScript runs unchanged.
 */
export function installNativeModuleStubs() {
  for (const [owner, names] of ABSENT_GLOBALS) {
    names.forEach(name => Object.defineProperty(owner, name, { value: undefined, writable: true }));
  }

  Object.assign(NativeModules, {
    ReactNativeFs: {
      ...EVENT_EMITTER,
      getConstants: () => ({ CachesDirectoryPath: '/cache', DocumentDirectoryPath: '/documents' }),
      exists: async () => false,
      readDir: async () => [],
    },
    ReactNativeKCKeepAwake: {},
    RNAsyncStorage: { getKeys: async () => [], getValues: async () => [] },
    RNCClipboard: EVENT_EMITTER,
    RNCGeolocation: { ...EVENT_EMITTER, setConfiguration() {} },
    RNCNetInfo: {
      ...EVENT_EMITTER,
      configure() {},
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    },
    RNKeychainManager: { getConstants: () => ({}) },
    RNLocalize: { getLocales: () => [{ languageCode: 'en' }] },
    RNMapsAirModule: {},
    RNPermissions: {},
    RNShare: { getConstants: () => ({}) },
  });
}
