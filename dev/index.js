// The entry point of debug builds: the release app, plus the local workspace on the emulators.
import { NativeModules } from 'react-native';
import { emulators } from '../firebase.json';
import { createNativeAdapters } from '../src/native/createNativeAdapters';
import { registerApp } from '../src/registerApp';
import { createEmulatorConnection } from './createEmulatorConnection';
import { API_FUNCTION_PATH } from './localInstance';

// The emulators run on the computer that serves this bundle.
const emulatorHost = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;

registerApp(initialProps => {
  const adapters = createNativeAdapters(initialProps);
  const connection = createEmulatorConnection({
    emulatorHost,
    ports: { auth: emulators.auth.port, firestore: emulators.firestore.port },
    apiBaseUrl: `http://${emulatorHost}:${emulators.functions.port}${API_FUNCTION_PATH}`,
    getRemoteApiBaseUrl: adapters.connection.getApiBaseUrl,
  });
  return { ...adapters, connection };
});
