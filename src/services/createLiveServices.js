import { openFirestoreSessionChannel } from '../api/sessionChannel';
import { createSessionsApi } from '../api/sessionsApi';
import { createLiveSessionsController } from '../controllers/live/liveSessionsController';
import { createLiveStorage } from '../storage/liveStorage';

export function createLiveServices(services) {
  const { adapters, store, storage, drafts, forms, submissions, firebaseClients } = services;

  async function openSessionChannel(principal, sessionId) {
    return openFirestoreSessionChannel(await firebaseClients.getFirestore(principal), sessionId);
  }

  return {
    liveSessions: createLiveSessionsController({
      adapters,
      store,
      drafts,
      forms,
      submissions,
      firebaseClients,
      liveStorage: createLiveStorage(storage, adapters.logger),
      getSessionsApi: principal => createSessionsApi(services.getApiClient(principal)),
      // An entry point may pass a SessionChannel of its own.
      openSessionChannel: adapters.sessionChannels?.openChannel ?? openSessionChannel,
    }),
  };
}
