import isEqual from 'fast-deep-equal';
import { updateLiveSession } from '../../store/liveSessionsSlice';

/**
 * Holds this phone's part in one session, and mirrors changes to the storage and the store.
 * `initialRecord` is `{ draftId, principal, isHost, deviceId, session, clockOffsetMs, joinedAtMs }`.
 */
export function createMembership({ store, liveStorage, adapters }, initialRecord) {
  const { draftId, principal } = initialRecord;
  let record = initialRecord;

  const updateState = changes => store.dispatch(updateLiveSession({ draftId, ...changes }));

  function updateRecord({ session, clockOffsetMs = record.clockOffsetMs }) {
    const nextRecord = { ...record, session: { ...record.session, ...session }, clockOffsetMs };
    if (!isEqual(nextRecord, record)) {
      record = nextRecord;
      liveStorage.memberships.writeItem(record).catch(adapters.logger.logError);
      updateState({ session: record.session });
    }
  }

  return {
    updateRecord,
    isGuest: principal.type === 'guest',
    getSession: () => record.session,
    getServerTimeMs: () => Date.now() + record.clockOffsetMs,
    setConnectionStatus: connectionStatus => updateState({ connectionStatus }),
    setPresence: presenceById => updateState({ presenceById }),
    setConflicts: conflicts => updateState({ conflicts }),

    /** `storedAtMs` of a received document is in the past, so a clock behind it is too slow. */
    observeServerTime(storedAtMs) {
      if (storedAtMs - Date.now() > record.clockOffsetMs) {
        updateRecord({ clockOffsetMs: storedAtMs - Date.now() });
      }
    },
  };
}
