import { createPrincipalClient } from '../api/apiClients';
import { createFirebaseClients } from '../api/firebaseClients';
import { createAccountController } from '../controllers/account/accountController';
import { createInstancesController } from '../controllers/account/instancesController';
import { createAccountStorage } from '../storage/accountStorage';

export function createAccountServices(services) {
  const { adapters, store, storage } = services;

  // `drafts` and `forms` depend on `getApiClient`, so they join `services` after this call.
  async function deleteLocalData(principal) {
    await services.drafts.deleteDrafts(principal);
    await services.forms.clearCache(principal);
  }

  const accountStorage = createAccountStorage(storage);
  const instances = createInstancesController({ adapters, store, accountStorage });
  const firebaseClients = createFirebaseClients({ adapters, getInstance: instances.getInstance });
  const account = createAccountController({
    adapters,
    store,
    accountStorage,
    instances,
    firebaseClients,
    deleteLocalData,
  });

  function onUnauthenticated(principal) {
    account.expireSignIn(principal).catch(adapters.logger.logError);
  }

  function getApiClient(principal) {
    return createPrincipalClient({ adapters, firebaseClients, onUnauthenticated }, principal);
  }

  return { account, firebaseClients, getApiClient, instances };
}
