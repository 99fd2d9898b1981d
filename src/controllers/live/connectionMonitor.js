const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;
const BASE_RECONNECT_DELAY_MS = 10000;
const MAX_RECONNECT_DELAY_MS = 40000;
const STABLE_CONNECTION_MS = 90000;

/**
 * Derives the status 'connecting', 'connected' or 'reconnecting'. Firestore notices a dead
 * connection late or never, so an unanswered request counts too and calls `replaceConnection`.
 */
export function createConnectionMonitor({ connectivity, replaceConnection, onStatusChange }) {
  const requestTimers = new Set();
  const overdueRequests = new Set();
  let status = 'connecting';
  let isOnline = true;
  let isSynced = false;
  let reconnectTimer;
  let backoffMs = 0;
  let lastReconnectTimeMs = 0;
  let unsubscribe = null;

  function getNextStatus() {
    if (!isOnline || overdueRequests.size > 0) {
      return 'reconnecting';
    }
    if (isSynced) {
      return 'connected';
    }
    return status === 'connecting' ? status : 'reconnecting';
  }

  // The backoff outlasts a brief recovery: on a slow link, each new connection adds to the delay.
  function getBackoffMs() {
    const isStable = Date.now() - lastReconnectTimeMs > STABLE_CONNECTION_MS;
    return isStable ? 0 : backoffMs;
  }

  function scheduleReconnect(delayMs) {
    clearTimeout(reconnectTimer);
    if (unsubscribe && isOnline && status === 'reconnecting') {
      reconnectTimer = setTimeout(() => {
        backoffMs = Math.min(getBackoffMs() * 2 || BASE_RECONNECT_DELAY_MS, MAX_RECONNECT_DELAY_MS);
        lastReconnectTimeMs = Date.now();
        replaceConnection();
        scheduleReconnect(backoffMs);
      }, delayMs);
    }
  }

  function updateStatus() {
    const nextStatus = getNextStatus();
    if (unsubscribe && nextStatus !== status) {
      status = nextStatus;
      scheduleReconnect(Math.max(getBackoffMs(), BASE_RECONNECT_DELAY_MS));
      onStatusChange(status);
    }
  }

  function setIsOnline(nextIsOnline) {
    if (nextIsOnline !== isOnline) {
      isOnline = nextIsOnline;
      isSynced = false;
      updateStatus();
      scheduleReconnect(0);
    }
  }

  return {
    getStatus: () => status,

    setIsSynced(nextIsSynced) {
      isSynced = nextIsSynced;
      updateStatus();
    },

    /** Settles like `request`, a promise that waits for the server. */
    trackRequest(request) {
      const timer = setTimeout(() => {
        overdueRequests.add(request);
        if (status !== 'reconnecting') {
          updateStatus();
          scheduleReconnect(getBackoffMs());
        }
      }, ACKNOWLEDGEMENT_TIMEOUT_MS);
      requestTimers.add(timer);
      return request.finally(() => {
        clearTimeout(timer);
        requestTimers.delete(timer);
        overdueRequests.delete(request);
        updateStatus();
      });
    },

    start() {
      unsubscribe = connectivity.subscribe(setIsOnline);
      updateStatus();
    },

    stop() {
      unsubscribe?.();
      unsubscribe = null;
      clearTimeout(reconnectTimer);
      requestTimers.forEach(timer => clearTimeout(timer));
    },
  };
}
