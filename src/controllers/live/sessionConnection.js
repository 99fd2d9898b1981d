import { getWriteIntervalMs, isEditOversized, listPendingUploadPaths } from '@constata/core';
import { createCoalescingWriter } from './coalescingWriter';
import { createConnectionMonitor } from './connectionMonitor';
import { createPresenceReader, createPresenceReporter } from './presence';

const MAX_BATCH_EDIT_COUNT = 100;
const TYPING_TIMEOUT_MS = 2000;
const BACKLOG_AGE_MS = 2000;

/**
 * Exchanges edits and presence over `channel` until `stop`. It outlasts network outages;
 * `listeners.onRefusal` reports that the server refused a request, after which it is unusable.
 */
export function openSessionConnection({
  channel,
  editor,
  draftSync,
  membership,
  getFocusedPath,
  listeners,
  adapters,
}) {
  const { appState, connectivity, logger } = adapters;
  const { userId } = editor.principal;
  const readPresence = createPresenceReader();
  const lastWriteTimesMsByEditorId = new Map();
  // Every phone answers the host's ping by repeating its id.
  let pingId = 0;
  let confirmPresence = null;
  let isStopped = false;

  const monitor = createConnectionMonitor({
    connectivity,
    replaceConnection: () => channel.replaceConnection().catch(logger.logError),
    onStatusChange(status) {
      membership.setConnectionStatus(status);
      editWriter.requestWrite();
    },
  });

  async function writeEdits(edits) {
    await monitor.trackRequest(channel.writeEdits(edits));
    if (!isStopped) {
      draftSync.acknowledgeEdits(edits);
      editWriter.requestWrite();
    }
  }

  function writeNextBatch() {
    if (monitor.getStatus() !== 'connected') {
      return null;
    }
    // One oversized edit would fail its whole batch. It stays in the outbox, as an unsent edit.
    const edits = draftSync
      .getOutbox()
      .slice(0, MAX_BATCH_EDIT_COUNT)
      .filter(edit => !isEditOversized(edit));
    return edits.length > 0 ? writeEdits(edits) : null;
  }

  function countTypists() {
    const minTimeMs = membership.getServerTimeMs() - TYPING_TIMEOUT_MS;
    const otherTypists = [...lastWriteTimesMsByEditorId].filter(
      ([editorId, timeMs]) => editorId !== userId && timeMs > minTimeMs,
    );
    return 1 + otherTypists.length;
  }

  function receiveEdits(documents, { isSynced }) {
    documents.forEach(({ editorId, storedAtMs }) =>
      lastWriteTimesMsByEditorId.set(editorId, storedAtMs),
    );
    draftSync.receiveDocuments(documents, { isSynced });
    monitor.setIsSynced(isSynced);
  }

  function hasBacklog() {
    const backlogTimestamp = membership.getServerTimeMs() - BACKLOG_AGE_MS;
    return (
      draftSync.getOutbox().some(edit => edit.logicalTimestamp < backlogTimestamp) ||
      listPendingUploadPaths(editor.form, editor.getValues()).length > 0
    );
  }

  // Writes and listeners use separate streams, so a heartbeat also has to come back.
  function writePresence(presence) {
    const delivery = new Promise(resolve => {
      confirmPresence = resolve;
    });
    return monitor.trackRequest(Promise.all([channel.writePresence(userId, presence), delivery]));
  }

  function receivePresence(documents) {
    const presenceById = readPresence(documents);
    documents.forEach(document => membership.observeServerTime(document.storedAtMs));
    membership.setPresence(presenceById);
    if (presenceById[userId]) {
      confirmPresence?.();
    }
    sendPing(presenceById[membership.getSession().hostUserId]?.pingId);
  }

  function sendPing(nextPingId) {
    if (nextPingId > pingId) {
      pingId = nextPingId;
      presenceReporter.reportChange();
    }
  }

  const editWriter = createCoalescingWriter({
    write: writeNextBatch,
    getIntervalMs: () => getWriteIntervalMs(countTypists()),
    onError: listeners.onRefusal,
  });
  const presenceReporter = createPresenceReporter({
    getPresence: () => ({ fieldPath: getFocusedPath(), isSending: hasBacklog(), pingId }),
    writePresence,
    onError: listeners.onRefusal,
  });

  monitor.start();
  presenceReporter.sendHeartbeat();
  const unsubscribers = [
    appState.subscribe(isActive => isActive && presenceReporter.sendHeartbeat()),
    channel.subscribe({
      onSession: listeners.onSession,
      onPresenceDocuments: receivePresence,
      onEditDocuments: receiveEdits,
      onError: listeners.onRefusal,
    }),
  ];

  return {
    sendEdits: editWriter.requestWrite,
    sendPing,
    sendPresence: presenceReporter.reportChange,
    stop() {
      isStopped = true;
      unsubscribers.forEach(unsubscribe => unsubscribe());
      [editWriter, presenceReporter, monitor].forEach(part => part.stop());
    },
  };
}
