import { ApiError } from '../../api/ApiError';
import { addEndNotice, removeEndNotice, selectCanActAs } from '../../store/liveSessionsSlice';
import { selectLanguage } from '../../store/preferencesSlice';
import { selectSubmission } from '../../store/submissionsSlice';
import { addConflicts } from './conflicts';
import { describeEdit } from './describeEdit';

/** Removes what a session leaves behind, on this phone and on the server. */
export function createSessionExit(dependencies, registry) {
  const { adapters, store, drafts, forms, firebaseClients, liveStorage, getSessionsApi } =
    dependencies;

  // The record goes last, so that the next launch completes an interrupted removal.
  async function removeLocalData({ draftId, principal, isHost }) {
    await registry.removeRecord(draftId);
    if (!isHost) {
      await drafts.deleteDraft(draftId);
    }
    if (principal.type === 'guest') {
      await firebaseClients.signOut(principal);
      await forms.clearCache(principal);
    }
    await liveStorage.removeMembership(draftId);
  }

  // Without a connection the participant stays in the host's list, as not connected.
  async function leaveSession(record) {
    const { draftId, principal, session } = record;
    await registry.removeRecord(draftId);
    try {
      await getSessionsApi(principal).leaveSession(session.id, principal.userId);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
    }
    await removeLocalData(record);
  }

  async function sendDiscard({ draftId, principal, sessionId }) {
    const isSettled = await getSessionsApi(principal)
      .discardSession(sessionId)
      .then(
        () => true,
        error => !error.isTransient,
      );
    if (isSettled) {
      await liveStorage.pendingDiscards.removeItem(draftId);
    }
  }

  async function discardSession({ id: draftId, principal, sessionId }) {
    await registry.removeRecord(draftId);
    await liveStorage.pendingDiscards.writeItem({ draftId, principal, sessionId });
    await liveStorage.removeMembership(draftId);
    await sendDiscard({ draftId, principal, sessionId });
  }

  return {
    removeLocalData,

    async handleSessionClosed(record, { reason, editor, unsentEdits, conflicts }) {
      const { draftId, principal, isHost, session } = record;
      if (!isHost) {
        const language = selectLanguage(store.getState());
        const notice = {
          draftId,
          principal,
          sessionId: session.id,
          reason,
          formTitle: editor.form.title,
          hostName: session.participants.find(({ id }) => id === session.hostUserId).displayName,
          unsentEdits: unsentEdits.map(edit => describeEdit(editor, edit, language)),
        };
        await liveStorage.endNotices.writeItem(notice).catch(adapters.logger.logError);
        store.dispatch(addEndNotice(notice));
      } else if (reason === 'expired' || conflicts.length > 0) {
        const addNotices = ({ mergeConflicts = [] }) => ({
          hasExpiryNotice: reason === 'expired',
          mergeConflicts: addConflicts(mergeConflicts, conflicts),
        });
        await drafts.updateDraft(draftId, addNotices).catch(adapters.logger.logError);
      }
      await removeLocalData(record);
    },

    async handleDraftDeleted(draft) {
      const record = registry.getRecord(draft.id);
      const isSent = selectSubmission(store.getState(), draft.id).phase === 'sent';
      if (draft.mode === 'shared' && record) {
        await leaveSession(record);
      } else if (draft.mode !== 'shared' && draft.sessionId && !isSent) {
        await discardSession(draft);
      }
    },

    /** Ends the sessions of drafts that were deleted without a connection. */
    async sendPendingDiscards() {
      const discards = await liveStorage.pendingDiscards.listItems();
      const canSend = ({ principal }) => selectCanActAs(store.getState(), principal);
      await Promise.all(discards.filter(canSend).map(sendDiscard));
    },

    dismissEndNotice(draftId) {
      store.dispatch(removeEndNotice(draftId));
      return liveStorage.endNotices.removeItem(draftId);
    },
  };
}
