import { createFirestorePushChannel } from '../api/pushChannel';
import { createDraftsController } from '../controllers/drafts/draftsController';
import { createCatalogWatcher } from '../controllers/forms/catalogWatcher';
import { createFormsController } from '../controllers/forms/formsController';
import { createLocationController } from '../controllers/location/locationController';
import { createLookupsController } from '../controllers/lookups/lookupsController';
import { createPreferencesController } from '../controllers/preferences/preferencesController';
import { createPublicFormsController } from '../controllers/publicForms/publicFormsController';
import { createSubmissionController } from '../controllers/submission/submissionController';
import { createJsonStorage } from '../storage/jsonStorage';
import { setIsOnline } from '../store/connectivitySlice';
import { createStore } from '../store/createStore';
import { createAccountServices } from './createAccountServices';
import { createLiveServices } from './createLiveServices';
import { createMediaServices } from './createMediaServices';
import { createReportServices } from './createReportServices';

function createFeatureServices(services) {
  const { adapters, store, storage, forms, drafts, instances, getApiClient } = services;
  const { getFirestore } = services.firebaseClients;
  const { logger } = adapters;
  // An entry point may pass a PushChannel of its own.
  const pushChannel = adapters.pushChannel ?? createFirestorePushChannel({ getFirestore, logger });
  // Live sessions precede media: a submission must merge the session's last edits before it uploads.
  const { liveSessions } = createLiveServices(services);

  return {
    liveSessions,
    ...createMediaServices(services),
    location: createLocationController(adapters),
    lookups: createLookupsController({ store, storage, forms, logger, getApiClient }),
    catalogWatcher: createCatalogWatcher({ adapters, forms, pushChannel }),
    publicForms: createPublicFormsController({ store, instances, forms, drafts }),
    ...createReportServices({ ...services, liveSessions }),
  };
}

/** Builds the store and all controllers on `adapters`, the platform access of an entry point. */
export function createServices(adapters) {
  const { appState, logger } = adapters;
  const store = createStore();
  const storage = createJsonStorage(adapters.keyValueStorage);
  const preferences = createPreferencesController({ adapters, storage, store });
  // Resolved on use: `forms` needs the account's clients, and the account needs `forms` to sign out.
  const getApiClient = principal => accountServices.getApiClient(principal);
  const forms = createFormsController({ store, storage, logger, getApiClient });
  const drafts = createDraftsController({ store, storage, forms, appState, logger });
  const submissions = createSubmissionController({ store, drafts, getApiClient, appState, logger });
  const baseServices = { adapters, store, storage, preferences, forms, drafts, submissions };
  const accountServices = createAccountServices(baseServices);
  const featureServices = {
    ...accountServices,
    ...createFeatureServices({ ...baseServices, ...accountServices }),
  };

  const startOrder = [preferences, drafts, ...Object.values(featureServices), submissions];
  let unsubscribeFromConnectivity;

  return {
    ...baseServices,
    ...featureServices,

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
  };
}
