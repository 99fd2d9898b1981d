import pLimit from 'p-limit';
import { selectMemberPrincipal } from '../../store/accountSlice';
import { selectIsKnownOnline } from '../../store/connectivitySlice';
import { isDraftAccessible, selectAllDrafts, selectDraft } from '../../store/draftsSlice';
import { subscribeToSelector } from '../../store/subscribeToSelector';

// One long upload or unanswered request must not hold up the other drafts.
const PARALLEL_SUBMISSION_COUNT = 3;
const BASE_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120000;

/** Returns the delay in ms before retry number `retryIndex` (0-based). */
function getRetryDelayMs(retryIndex) {
  return Math.min(BASE_RETRY_DELAY_MS * 2 ** retryIndex, MAX_RETRY_DELAY_MS);
}

/**
 * Calls `sendDraft(draftId)` for each draft with the status 'queued' until it has left that status:
 * on launch, reconnection, sign-in and return to the foreground, and with backoff in between.
 * A member's drafts wait while that member is not signed in.
 */
export function createSubmissionQueue({ store, appState, sendDraft, logger }) {
  const limitSubmissions = pLimit(PARALLEL_SUBMISSION_COUNT);
  const activeDraftIds = new Set();
  const retryTimersByDraftId = new Map();
  let unsubscribers = [];
  let isRunning = false;

  function canSendDraft(draftId) {
    const state = store.getState();
    const draft = selectDraft(state, draftId);
    return (
      isRunning &&
      selectIsKnownOnline(state) &&
      draft?.status === 'queued' &&
      isDraftAccessible(draft, selectMemberPrincipal(state))
    );
  }

  async function processDraft(draftId, retryIndex = 0) {
    if (activeDraftIds.has(draftId) || !canSendDraft(draftId)) {
      return;
    }
    clearTimeout(retryTimersByDraftId.get(draftId));
    retryTimersByDraftId.delete(draftId);
    activeDraftIds.add(draftId);
    await limitSubmissions(() => canSendDraft(draftId) && sendDraft(draftId)).catch(
      logger.logError,
    );
    activeDraftIds.delete(draftId);
    if (canSendDraft(draftId)) {
      const retryDraft = () => processDraft(draftId, retryIndex + 1);
      retryTimersByDraftId.set(draftId, setTimeout(retryDraft, getRetryDelayMs(retryIndex)));
    }
  }

  function processQueue() {
    return Promise.all(selectAllDrafts(store.getState()).map(draft => processDraft(draft.id)));
  }

  return {
    processDraft,
    processQueue,

    start() {
      isRunning = true;
      unsubscribers = [
        subscribeToSelector(store, selectIsKnownOnline, processQueue),
        subscribeToSelector(store, state => state.account.member, processQueue),
        appState.subscribe(isActive => isActive && processQueue()),
      ];
      processQueue();
    },

    stop() {
      isRunning = false;
      unsubscribers.forEach(unsubscribe => unsubscribe());
      retryTimersByDraftId.forEach(timer => clearTimeout(timer));
    },
  };
}
