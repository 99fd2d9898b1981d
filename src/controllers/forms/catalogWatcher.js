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
    let isWatching = true;
    let latestRefresh = Promise.resolve();

    function startRefresh() {
      if (isWatching) {
        latestRefresh = refreshCatalog(principal);
      }
    }

    forms.loadCatalog(principal).catch(logger.logError);
    const registration = pushChannel.register(principal).catch(logger.logError);
    const unsubscribers = [
      connectivity.subscribe(isOnline => isOnline && startRefresh()),
      appState.subscribe(isActive => isActive && startRefresh()),
      // A new sync discards the downloads of a running one, so a message waits for it.
      pushChannel.onMessage(() => latestRefresh.then(startRefresh)),
    ];

    return () => {
      isWatching = false;
      unsubscribers.forEach(unsubscribe => unsubscribe());
      registration.then(unregister => unregister?.());
    };
  }

  return { refreshCatalog, watchCatalog };
}
