import { createFirestorePushChannel } from '../api/pushChannel';
import { createCatalogWatcher } from '../controllers/forms/catalogWatcher';
import { createPublicFormsController } from '../controllers/publicForms/publicFormsController';

export function createPublicServices({
  adapters,
  store,
  instances,
  firebaseClients,
  forms,
  drafts,
}) {
  // An entry point may pass a PushChannel of its own.
  const pushChannel =
    adapters.pushChannel ??
    createFirestorePushChannel({
      getFirestore: firebaseClients.getFirestore,
      logger: adapters.logger,
    });

  return {
    catalogWatcher: createCatalogWatcher({ adapters, forms, pushChannel }),
    publicForms: createPublicFormsController({ store, instances, forms, drafts }),
  };
}
