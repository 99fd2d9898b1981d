import { readFileSync } from 'node:fs';
import path from 'node:path';
import { API_FUNCTION_PATH, LINK_BASE_URL, PROJECT_ID } from '../localInstance.js';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Added to every port, so that several checkouts can run at once. Use a multiple of 100. */
export const PORT_OFFSET = Number(process.env.PORT_OFFSET ?? 0);
if (!Number.isInteger(PORT_OFFSET) || PORT_OFFSET < 0) {
  throw new RangeError(`PORT_OFFSET "${process.env.PORT_OFFSET}" is not a non-negative integer`);
}

export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache', `offset-${PORT_OFFSET}`);

function applyAddressSettings(key, value) {
  if (key === 'host') {
    return process.env.EMULATOR_BIND_ADDRESS ?? value;
  }
  return key === 'port' || key === 'websocketPort' ? value + PORT_OFFSET : value;
}

/** The content of firebase.json, with `PORT_OFFSET` and `EMULATOR_BIND_ADDRESS` applied. */
export const FIREBASE_CONFIG = JSON.parse(
  readFileSync(path.join(ROOT_DIRECTORY, 'firebase.json'), 'utf8'),
  applyAddressSettings,
);

export const LOOPBACK_HOST = '127.0.0.1';
export const PORTS = {
  auth: FIREBASE_CONFIG.emulators.auth.port,
  firestore: FIREBASE_CONFIG.emulators.firestore.port,
  functions: FIREBASE_CONFIG.emulators.functions.port,
  hub: FIREBASE_CONFIG.emulators.hub.port,
  preview: 5173 + PORT_OFFSET,
  secondPhonePreview: 5175 + PORT_OFFSET,
  builtPreview: 4174 + PORT_OFFSET,
};

export const API_BASE_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}${API_FUNCTION_PATH}`;
export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PORTS.preview}`;
export const BUILT_PREVIEW_URL = `http://${LOOPBACK_HOST}:${PORTS.builtPreview}`;

export const INSTANCE_ENVIRONMENT = {
  BASE_URL: LINK_BASE_URL,
  WEB_API_KEY: 'demo',
  // Stops Google's auth library from probing for a Compute Engine metadata server.
  METADATA_SERVER_DETECTION: 'none',
};

/** The environment variables that point firebase-admin at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  ...INSTANCE_ENVIRONMENT,
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
};
