import { createDraftsController } from '../controllers/drafts/draftsController';
import { createFormsController } from '../controllers/forms/formsController';
import { createPreferencesController } from '../controllers/preferences/preferencesController';
import { createSubmissionController } from '../controllers/submission/submissionController';
import { createJsonStorage } from '../storage/jsonStorage';
import { setIsOnline } from '../store/connectivitySlice';
import { createStore } from '../store/createStore';
import { createAccountServices } from './createAccountServices';
import { createLiveServices } from './createLiveServices';
import { createLocationServices } from './createLocationServices';
import { createLookupServices } from './createLookupServices';
import { createMediaServices } from './createMediaServices';
import { createPublicServices } from './createPublicServices';
import { createReportServices } from './createReportServices';

// Each factory receives the services before it. Live sessions precede media, because a
// submission must merge the session's last edits before it uploads.
const FEATURE_FACTORIES = [
  createAccountServices,
  createLiveServices,
  createMediaServices,
  createLocationServices,
  createLookupServices,
  createPublicServices,
  createReportServices,
];

/** Builds the store and all controllers on `adapters`, the platform access of an entry point. */
export function createServices(adapters) {
  const { appState, logger } = adapters;
  const store = createStore();
  const storage = createJsonStorage(adapters.keyValueStorage);
  const preferences = createPreferencesController({ adapters, storage, store });
  const getApiClient = principal => services.getApiClient(principal);
  const forms = createFormsController({ store, storage, logger, getApiClient });
  const drafts = createDraftsController({ store, storage, forms, appState, logger });
  const submissions = createSubmissionController({ store, drafts, getApiClient, appState, logger });
  const services = { adapters, store, storage, preferences, forms, drafts, submissions };

  const featureServices = FEATURE_FACTORIES.flatMap(createFeatureServices => {
    const servicesByName = createFeatureServices(services);
    Object.assign(services, servicesByName);
    return Object.values(servicesByName);
  });
  const startOrder = [preferences, drafts, ...featureServices, submissions];
  let unsubscribeFromConnectivity;

  return Object.assign(services, {
    /** Restores the stored state. It never waits for the network. */
    async start() {
      unsubscribeFromConnectivity = adapters.connectivity.subscribe(isOnline =>
        store.dispatch(setIsOnline(isOnline)),
      );
      for (const service of startOrder) {
        await service.start?.();
      }
    },

    async stop() {
      unsubscribeFromConnectivity?.();
      await Promise.all(startOrder.map(service => service.stop?.()));
    },
  });
}
