import { ApiError } from '../../api/ApiError';

const RETRY_DELAY_MS = 5000;

/**
 * Keeps a connection open until the server confirms that the session is over for this phone.
 * `createConnection(options)` returns a session connection. `closeSession({ reason, hasAccess })` gets the reason
 * 'ended', 'expired' or 'removed', and is called again later if it rejects.
 */
export function createSessionSupervisor({
  api,
  membership,
  openChannel,
  createConnection,
  closeSession,
  logger,
}) {
  const { id: sessionId, expiresAt } = membership.getSession();
  let connection = null;
  let retryTimer;
  let lastRefusalTimeMs = 0;
  // closeConnection increments it, which cancels the step that is waiting for the network.
  let stepNumber = 0;

  function closeConnection() {
    stepNumber += 1;
    clearTimeout(retryTimer);
    connection?.stop();
    connection = null;
  }

  function scheduleVerification(delayMs) {
    closeConnection();
    membership.setConnectionStatus('reconnecting');
    retryTimer = setTimeout(() => runInBackground(verifySession), delayMs);
  }

  /** Disconnects and runs `step(isCurrent)`. If it fails, the session is verified later. */
  async function runStep(step) {
    closeConnection();
    const currentNumber = stepNumber;
    const isCurrent = () => currentNumber === stepNumber;
    try {
      await step(isCurrent);
    } catch (error) {
      if (isCurrent()) {
        scheduleVerification(RETRY_DELAY_MS);
      }
      throw error;
    }
  }

  function runInBackground(step) {
    runStep(step).catch(error => error instanceof ApiError || logger.logError(error));
  }

  // A restarted session keeps its id, so a new expiry also means that the joined one has ended.
  const getStatus = session => (session.expiresAt === expiresAt ? session.status : 'ended');

  function handleSession(session) {
    if (getStatus(session) === 'open') {
      membership.updateRecord({ session });
    } else {
      runInBackground(() => closeSession({ reason: 'ended', hasAccess: true }));
    }
  }

  function handleRefusal() {
    const isRepeated = Math.abs(Date.now() - lastRefusalTimeMs) < 2 * RETRY_DELAY_MS;
    lastRefusalTimeMs = Date.now();
    scheduleVerification(isRepeated ? RETRY_DELAY_MS : 0);
  }

  async function openConnection(isCurrent, { isClockVerified }) {
    const channel = await openChannel();
    if (isCurrent()) {
      const listeners = { onSession: handleSession, onRefusal: handleRefusal };
      connection = createConnection({ channel, listeners, isClockVerified });
    }
  }

  function getCloseReason(error) {
    const isGuestRefused = membership.isGuest && error.code === 'unauthenticated';
    if (!isGuestRefused && !['sessionEnded', 'sessionNotFound'].includes(error.code)) {
      throw error;
    }
    if (membership.getServerTimeMs() >= Date.parse(expiresAt)) {
      return 'expired';
    }
    return error.code === 'sessionEnded' ? 'ended' : 'removed';
  }

  // The rules refuse alike after the end, a removal, a lost sign-in and a change of the clock.
  async function verifySession(isCurrent) {
    const { closeReason, session, clockOffsetMs } = await api
      .fetchSession(sessionId)
      .catch(error => ({ closeReason: getCloseReason(error) }));
    if (!isCurrent()) {
      return;
    }
    const status = closeReason ?? getStatus(session);
    if (status === 'open') {
      membership.updateRecord({ session, clockOffsetMs });
      await openConnection(isCurrent, { isClockVerified: true });
    } else {
      await closeSession({ reason: status, hasAccess: !closeReason });
    }
  }

  async function endSession() {
    const { closeReason } = await api
      .endSession(sessionId)
      .catch(error => ({ closeReason: getCloseReason(error) }));
    await closeSession({ reason: 'ended', hasAccess: !closeReason });
  }

  return {
    getConnection: () => connection,
    endSession: () => runStep(endSession),
    start: () =>
      runInBackground(isCurrent => openConnection(isCurrent, { isClockVerified: false })),
    stop: closeConnection,
  };
}
