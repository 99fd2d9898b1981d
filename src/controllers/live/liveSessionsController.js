import pLimit from 'p-limit';
import { ApiError } from '../../api/ApiError';
import { selectMemberPrincipal } from '../../store/accountSlice';
import { addEndNotice } from '../../store/liveSessionsSlice';
import { subscribeToSelector } from '../../store/subscribeToSelector';
import { removeConflicts } from './conflicts';
import { createSessionEntry } from './sessionEntry';
import { createSessionExit } from './sessionExit';
import { createSessionRegistry } from './sessionRegistry';
import { waitForPingReplies } from './waitForPingReplies';

/** Runs the live sessions of this phone. A participant leaves one by deleting the shared draft. */
export function createLiveSessionsController(dependencies) {
  const { adapters, store, drafts, submissions, liveStorage, getSessionsApi } = dependencies;
  const { logError } = adapters.logger;
  const registry = createSessionRegistry(dependencies, (record, outcome) =>
    exit.handleSessionClosed(record, outcome),
  );
  const entry = createSessionEntry(dependencies, registry);
  const exit = createSessionExit(dependencies, registry);
  // A double tap must find the membership that the first tap created.
  const runExclusively = pLimit(1);
  let unsubscribers = [];

  async function endSession(draftId) {
    const liveSession = await registry.getLiveSession(draftId);
    if (liveSession) {
      await liveSession.endSession();
    } else if (registry.getRecord(draftId)) {
      throw new ApiError('unauthenticated', { message: `The host of ${draftId} is signed out` });
    }
  }

  async function endSessionBeforeSubmission({ draftId }) {
    await endSession(draftId);
    if (drafts.getDraft(draftId)?.failureCode === 'changedInSession') {
      throw new ApiError('changedInSession');
    }
  }

  function callLiveSession(draftId, callback) {
    registry.getLiveSession(draftId).then(session => session && callback(session), logError);
  }

  // A kill during a start or a removal leaves a record without a matching draft.
  async function restoreMemberships() {
    for (const record of await liveStorage.memberships.listItems()) {
      if (drafts.getDraft(record.draftId)?.sessionId === record.session.id) {
        registry.addRecord(record);
      } else {
        await exit.removeLocalData(record).catch(logError);
      }
    }
  }

  submissions.addPreparationStep(endSessionBeforeSubmission);
  drafts.onDraftDeleted(exit.handleDraftDeleted);
  drafts.onDraftOpened(registry.updateSessions);
  // An edit in the stored draft but not in the stored outbox would be reverted after a restart.
  drafts.onDraftOpened(editor => editor.onSave(() => liveStorage.flushOutbox(editor.draftId)));

  return {
    startSession: draftId => runExclusively(entry.startSession, draftId),
    joinSession: request => runExclusively(entry.joinSession, request),
    onSessionJoined: entry.onSessionJoined,
    endSession,
    dismissEndNotice: draftId => exit.dismissEndNotice(draftId).catch(logError),
    dismissExpiryNotice: draftId =>
      drafts.updateDraft(draftId, { hasExpiryNotice: false }).catch(logError),

    dismissMergeConflicts(draftId, fieldPaths) {
      const getChanges = draft => ({
        mergeConflicts: removeConflicts(draft.mergeConflicts, fieldPaths),
      });
      return drafts.updateDraft(draftId, getChanges).catch(logError);
    },

    /** Resolves to the current states of the host's other participants. */
    async pingParticipants(draftId) {
      const liveSession = await registry.getLiveSession(draftId);
      return liveSession ? waitForPingReplies(store, draftId, liveSession.sendPing()) : [];
    },

    async removeParticipant(draftId, participantId) {
      const { principal, session } = registry.getRecord(draftId);
      await getSessionsApi(principal).removeParticipant(session.id, participantId);
    },

    focusField: (draftId, path) => callLiveSession(draftId, session => session.focusField(path)),
    blurField: (draftId, path) => callLiveSession(draftId, session => session.blurField(path)),
    dismissConflicts: (draftId, fieldPaths) =>
      callLiveSession(draftId, session => session.dismissConflicts(fieldPaths)),

    async start() {
      const notices = await liveStorage.endNotices.listItems();
      notices.forEach(notice => store.dispatch(addEndNotice(notice)));
      await restoreMemberships();
      unsubscribers = [
        subscribeToSelector(store, selectMemberPrincipal, registry.updateSessions),
        adapters.connectivity.subscribe(
          isOnline => isOnline && exit.sendPendingDiscards().catch(logError),
        ),
      ];
    },

    stop() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      return registry.stop();
    },
  };
}
