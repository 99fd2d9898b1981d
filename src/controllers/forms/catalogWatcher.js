import { ApiError } from '../../api/ApiError';

export function createCatalogWatcher({ adapters, forms, pushChannel }) {
  const { appState, connectivity, logger } = adapters;

  /** Never rejects: the store holds the failure as the catalog's `syncErrorCode`. */
  async function refreshCatalog(principal) {
    try {
      await forms.syncCatalog(principal);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        logger.logError(error);
      }
    }
  }

  /**
   * Loads the cached catalog of `principal` and refreshes it whenever the phone is reported online,
   * the app returns to the foreground or the instance announces a change. Returns the stop function.
   */
  function watchCatalog(principal) {
    forms.loadCatalog(principal).catch(logger.logError);
    const registration = pushChannel.register(principal).catch(logger.logError);
    const unsubscribers = [
      connectivity.subscribe(isOnline => isOnline && refreshCatalog(principal)),
      appState.subscribe(isActive => isActive && refreshCatalog(principal)),
      pushChannel.onMessage(() => refreshCatalog(principal)),
      () => registration.then(unregister => unregister?.()),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }

  return { refreshCatalog, watchCatalog };
}
