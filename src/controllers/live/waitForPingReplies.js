import { selectLiveSession } from '../../store/liveSessionsSlice';
import { listParticipantStates } from './participantStates';

const PING_TIMEOUT_MS = 3000;

/**
 * Resolves to the states of the other participants once each has answered `pingId`. Those who do
 * not answer in time are 'disconnected': heartbeats alone would miss an outage that just began.
 */
export function waitForPingReplies(store, draftId, pingId) {
  function listOtherParticipants() {
    const liveSession = selectLiveSession(store.getState(), draftId);
    const participants = liveSession ? listParticipantStates(liveSession, pingId) : [];
    return participants.filter(participant => !participant.isSelf);
  }

  return new Promise(resolve => {
    const timer = setTimeout(resolveStates, PING_TIMEOUT_MS);
    const unsubscribe = store.subscribe(resolveIfComplete);

    function resolveStates() {
      clearTimeout(timer);
      unsubscribe();
      resolve(listOtherParticipants());
    }

    function resolveIfComplete() {
      if (!listOtherParticipants().some(({ status }) => status === 'disconnected')) {
        resolveStates();
      }
    }

    resolveIfComplete();
  });
}
