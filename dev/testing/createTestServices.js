/* eslint-env jest */
import { createServices } from '../../src/services/createServices';
import { createFakeAdapters, createRelaunchedAdapters } from '../fakes/createFakeAdapters.js';
import { createFakeInstance } from '../fakes/createFakeInstance.js';
import { signInMember } from './signInMember.js';

const runningApps = new Set();

afterEach(() => runningApps.forEach(app => app.kill()));

async function launchApp({ adapters, instance, principal = null }) {
  // The Firebase Auth SDK calls the global `fetch`.
  global.fetch = adapters.fetch;
  const services = createServices(adapters);

  const app = {
    services,
    adapters,
    network: adapters.network,
    instance,
    principal,

    /** Ends the app as the OS does: nothing more is written or sent. */
    kill() {
      if (runningApps.delete(app)) {
        adapters.keyValueStorage.killAfterWrites(0);
        adapters.secureStorage.killAfterWrites(0);
        adapters.network.clearFaults();
        adapters.network.injectFault('droppedRequest', { count: Infinity });
        services.stop();
      }
    },

    /** Kills the app and launches it again on the same storage and instance. */
    restart(options) {
      app.kill();
      return launchApp({
        adapters: createRelaunchedAdapters(adapters, { instance, ...options }),
        instance,
        principal: app.principal,
      });
    },
  };

  runningApps.add(app);
  await services.start();
  return app;
}

/**
 * Starts the real services on fake adapters and a fake instance. `forms`, `lists` and `settings`
 * fill a new instance; pass `instance` to share one. `adapters` replaces single fakes.
 */
export async function createTestServices({
  forms,
  lists,
  settings,
  instance = createFakeInstance({ forms, lists, settings }),
  isSignedIn = true,
  member,
  adapters,
  ...deviceOptions
} = {}) {
  const app = await launchApp({
    adapters: { ...createFakeAdapters({ instance, ...deviceOptions }), ...adapters },
    instance,
  });
  if (isSignedIn) {
    app.principal = await signInMember(app, member);
    await app.services.forms.syncCatalog(app.principal);
  }
  return app;
}
