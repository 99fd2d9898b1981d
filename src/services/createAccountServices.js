import { createPrincipalClient } from '../api/apiClients';
import { createFirebaseClients } from '../api/firebaseClients';
import { createAccountController } from '../controllers/account/accountController';
import { createInstancesController } from '../controllers/account/instancesController';
import { createAccountStorage } from '../storage/accountStorage';

export function createAccountServices({ adapters, store, storage, drafts, forms }) {
  const accountStorage = createAccountStorage(storage);
  const instances = createInstancesController({ adapters, store, accountStorage });
  const firebaseClients = createFirebaseClients({ adapters, getInstance: instances.getInstance });
  const account = createAccountController({
    adapters,
    store,
    accountStorage,
    instances,
    firebaseClients,
    drafts,
    forms,
  });

  function onUnauthenticated(principal) {
    account.expireSignIn(principal).catch(adapters.logger.logError);
  }

  function getApiClient(principal) {
    return createPrincipalClient({ adapters, firebaseClients, onUnauthenticated }, principal);
  }

  return { account, firebaseClients, getApiClient, instances };
}
