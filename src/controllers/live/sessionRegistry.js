import { addLiveSession, removeLiveSession, selectCanActAs } from '../../store/liveSessionsSlice';
import { openLiveSession } from './liveSession';

/**
 * Holds the membership records of this phone, and runs the session of each one whose principal is
 * a guest or the signed-in member. `onClosed(record, outcome)` reports the end of a session.
 */
export function createSessionRegistry(dependencies, onClosed) {
  const { store, adapters } = dependencies;
  const recordsByDraftId = new Map();
  const sessionPromisesByDraftId = new Map();

  function runSession(record) {
    const { draftId, principal, isHost, session } = record;
    const promise = openLiveSession(dependencies, record, outcome => onClosed(record, outcome));
    sessionPromisesByDraftId.set(draftId, promise);
    promise.catch(error => {
      sessionPromisesByDraftId.delete(draftId);
      adapters.logger.logError(error);
    });
    store.dispatch(addLiveSession({ draftId, principal, isHost, session, conflicts: [] }));
  }

  async function stopSession(draftId) {
    const promise = sessionPromisesByDraftId.get(draftId);
    sessionPromisesByDraftId.delete(draftId);
    store.dispatch(removeLiveSession(draftId));
    const [{ value: liveSession }] = await Promise.allSettled([promise]);
    liveSession?.stop();
  }

  /** Starts and stops sessions to match the account, and retries those that failed to open. */
  function updateSessions() {
    recordsByDraftId.forEach((record, draftId) => {
      const isRunning = sessionPromisesByDraftId.has(draftId);
      const canRun = selectCanActAs(store.getState(), record.principal);
      if (canRun && !isRunning) {
        runSession(record);
      } else if (!canRun && isRunning) {
        stopSession(draftId);
      }
    });
  }

  function removeRecord(draftId) {
    recordsByDraftId.delete(draftId);
    return stopSession(draftId);
  }

  return {
    updateSessions,
    removeRecord,
    getRecord: draftId => recordsByDraftId.get(draftId),
    listRecords: () => [...recordsByDraftId.values()],

    addRecord(record) {
      recordsByDraftId.set(record.draftId, record);
      updateSessions();
    },

    /** Resolves to the running session of `draftId`, or to undefined. */
    getLiveSession: async draftId => sessionPromisesByDraftId.get(draftId),

    stop: () => Promise.all([...recordsByDraftId.keys()].map(removeRecord)),
  };
}
