import { listPendingUploadPaths } from '@constata/core';
import { createDraftSync } from './draftSync';
import { createLastEditors } from './lastEditors';
import { createMembership } from './membership';
import { openSessionConnection } from './sessionConnection';
import { createSessionSupervisor } from './sessionSupervisor';

/**
 * Runs the session of the membership `record` and holds its draft open until `stop`.
 * `onClosed({ reason, editor, unsentEdits, conflicts })` runs once the session is over for this
 * phone.
 */
export async function openLiveSession(dependencies, record, onClosed) {
  const { adapters, drafts, liveStorage, getSessionsApi, openSessionChannel } = dependencies;
  const { draftId, principal, isHost, deviceId, joinedAtMs } = record;
  const { logger } = adapters;
  const storedOutbox = await liveStorage.readOutbox(draftId);
  const storedEditorIds = await liveStorage.readLastEditorIds(draftId);
  const editor = await drafts.openDraft(draftId);
  const membership = createMembership(dependencies, record);
  const lastEditors = createLastEditors(dependencies, draftId, storedEditorIds);
  const openChannel = () => openSessionChannel(principal, record.session.id);
  let focusedPath = null;
  let isStopped = false;

  const api = getSessionsApi(principal);
  const supervisor = createSessionSupervisor({
    api,
    membership,
    openChannel,
    createConnection,
    closeSession,
    logger,
  });
  const draftSync = createDraftSync({
    editor,
    deviceId,
    storedOutbox,
    getServerTimeMs: membership.getServerTimeMs,
    joinedAtMs,
    writeOutbox: outbox => liveStorage.writeOutbox(draftId, outbox),
    listeners: {
      onEditsQueued: () => supervisor.getConnection()?.sendEdits(),
      onRemoteChange: returnQueuedDraft,
      onConflictsChange: membership.setConflicts,
      onLastEditorsChange: lastEditors.updateIds,
    },
    logger,
  });

  // The host submits only values that they could see when they confirmed.
  function returnQueuedDraft() {
    if (drafts.getDraft(draftId)?.status === 'queued') {
      const refusal = { status: 'refused', failureCode: 'changedInSession' };
      drafts.stageDraftChanges(draftId, refusal);
    }
  }

  function createConnection({ channel, listeners, isClockVerified }) {
    const getFocusedPath = () => focusedPath;
    if (isClockVerified) {
      draftSync.correctTimestamps();
    }
    return openSessionConnection({
      channel,
      editor,
      draftSync,
      membership,
      getFocusedPath,
      listeners,
      adapters,
    });
  }

  async function closeSession({ reason, hasAccess }) {
    const documents = isHost && hasAccess ? await (await openChannel()).fetchEditDocuments() : [];
    if (isStopped) {
      return;
    }
    if (isHost) {
      draftSync.receiveDocuments(documents, { isSynced: false });
      await editor.save();
    }
    const pendingUploads = listPendingUploadPaths(editor.form, editor.getValues()).map(
      fieldPath => ({ fieldPath, value: editor.getValue(fieldPath) }),
    );
    await onClosed({
      reason,
      editor,
      unsentEdits: [...draftSync.getOutbox(), ...pendingUploads],
      conflicts: draftSync.listFinalConflicts(),
    });
  }

  function setFocusedPath(fieldPath) {
    focusedPath = fieldPath;
    supervisor.getConnection()?.sendPresence();
  }

  membership.setConflicts(storedOutbox.conflicts);
  supervisor.start();

  return {
    endSession: supervisor.endSession,
    dismissConflicts: draftSync.dismissConflicts,
    focusField: setFocusedPath,

    /** Returns the id that the presence of each connected participant will repeat. */
    sendPing() {
      const pingId = membership.getServerTimeMs();
      supervisor.getConnection()?.sendPing(pingId);
      return pingId;
    },

    blurField(fieldPath) {
      if (focusedPath === fieldPath) {
        setFocusedPath(null);
      }
    },

    stop() {
      isStopped = true;
      supervisor.stop();
      draftSync.stop();
      lastEditors.stop();
      editor.release();
    },
  };
}
