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

  return {
    isGuest: principal.type === 'guest',
    getSession: () => record.session,
    getServerTimeMs: () => Date.now() + record.clockOffsetMs,
    setConnectionStatus: connectionStatus => updateState({ connectionStatus }),
    setPresence: presenceById => updateState({ presenceById }),
    setConflicts: conflicts => updateState({ conflicts }),

    update({ session, clockOffsetMs = record.clockOffsetMs }) {
      const nextRecord = { ...record, session: { ...record.session, ...session }, clockOffsetMs };
      if (!isEqual(nextRecord, record)) {
        record = nextRecord;
        liveStorage.memberships.writeItem(record).catch(adapters.logger.logError);
        updateState({ session: record.session });
      }
    },
  };
}
