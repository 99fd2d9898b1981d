import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { PROJECT_ID, WORKSPACE_HOST } from './localInstance.js';

/**
 * Returns the `connection` adapter that sends the local workspace's traffic to the emulators on
 * `emulatorHost`. `getRemoteApiBaseUrl(host)` resolves every other workspace.
 */
export function createEmulatorConnection({ emulatorHost, ports, apiBaseUrl, getRemoteApiBaseUrl }) {
  const isLocalProject = service => service.app.options.projectId === PROJECT_ID;

  return {
    getApiBaseUrl: host => (host === WORKSPACE_HOST ? apiBaseUrl : getRemoteApiBaseUrl(host)),

    configureAuth(auth) {
      if (isLocalProject(auth)) {
        connectAuthEmulator(auth, `http://${emulatorHost}:${ports.auth}`, {
          disableWarnings: true,
        });
      }
    },

    configureFirestore(firestore) {
      if (isLocalProject(firestore)) {
        connectFirestoreEmulator(firestore, emulatorHost, ports.firestore);
      }
    },
  };
}
