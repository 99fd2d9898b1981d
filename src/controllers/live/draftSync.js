import {
  createLogicalClock,
  createReplica,
  decodeEditDocument,
  isControllingPath,
  listDroppedUploads,
  MAX_CLOCK_LEAD_MS,
} from '@constata/core';
import isEqual from 'fast-deep-equal';
import { createAutosave } from '../drafts/autosave';
import { addConflicts, removeConflicts } from './conflicts';

const getFieldPaths = edits => edits.map(edit => edit.fieldPath);

/**
 * Keeps the draft in `editor` and the replica of its session equal, and stores the outbox with
 * `writeOutbox`. `storedOutbox` is what was last written.
 */
export function createDraftSync({
  editor,
  deviceId,
  storedOutbox,
  getServerTimeMs,
  joinedAtMs,
  writeOutbox,
  listeners,
  logger,
}) {
  const { form, principal } = editor;
  let { conflicts } = storedOutbox;
  let lastValues = editor.getValues();
  let clock;
  let replica;
  let hasAllEdits;

  const autosave = createAutosave({
    writeValues: () =>
      writeOutbox({
        // Edits stamped `joinedAtMs` are derived from the draft again after a restart.
        edits: replica.getOutbox().filter(edit => edit.logicalTimestamp !== joinedAtMs),
        conflicts,
        lastTimestamp: clock.createTimestamp(),
      }),
    onStatusChange() {},
    logger,
  });

  function saveOutbox() {
    autosave.recordChange();
    autosave.saveChanges().catch(logger.logError);
  }

  function loadReplica({ edits, lastTimestamp }) {
    clock = createLogicalClock(getServerTimeMs);
    clock.observeTimestamp(Math.max(lastTimestamp, joinedAtMs));
    replica = createReplica({ form, editorId: principal.userId, deviceId, clock, outbox: edits });
    hasAllEdits = false;
  }

  function setConflicts(nextConflicts) {
    if (!isEqual(nextConflicts, conflicts)) {
      conflicts = nextConflicts;
      saveOutbox();
      listeners.onConflictsChange(conflicts);
    }
  }

  const dismissConflicts = fieldPaths => setConflicts(removeConflicts(conflicts, fieldPaths));

  // An attachment has no edit before its upload, so the replica cannot report that its row is gone.
  function reportDroppedUploads(previousValues) {
    const droppedUploads = listDroppedUploads(form, previousValues, editor.getValues());
    setConflicts(addConflicts(conflicts, droppedUploads));
  }

  function updateDraft(fieldPaths) {
    const previousValues = editor.getValues();
    const edits = replica.getDraftEdits(previousValues, fieldPaths);
    if (edits.length > 0) {
      listeners.onRemoteChange();
      editor.applyEdits(edits, 'remote');
    }
    if (edits.some(edit => edit.value === null)) {
      reportDroppedUploads(previousValues);
    }
    listeners.onLastEditorsChange(replica.getLastEditorIds(fieldPaths));
  }

  function publishEdits(fieldPaths) {
    if (fieldPaths.length > 0) {
      listeners.onEditsQueued();
      saveOutbox();
      updateDraft(fieldPaths);
    }
  }

  // These answers are older than the session, so any edit made in it outranks them.
  function shareUnsharedValues() {
    publishEdits(replica.recordUnsharedValues(editor.getValues(), joinedAtMs));
  }

  function handleDraftEdits({ edits, origin }) {
    const previousValues = lastValues;
    const fieldPaths = getFieldPaths(edits);
    lastValues = editor.getValues();
    if (origin !== 'remote') {
      publishEdits(replica.recordLocalChanges({ previousValues, values: lastValues, fieldPaths }));
    }
    if (origin === 'user') {
      dismissConflicts(fieldPaths);
    }
    if (hasAllEdits && fieldPaths.some(fieldPath => isControllingPath(form, fieldPath))) {
      shareUnsharedValues();
    }
  }

  loadReplica(storedOutbox);
  const unsubscribe = editor.onEdits(handleDraftEdits);
  updateDraft(getFieldPaths(storedOutbox.edits));

  return {
    getOutbox: () => replica.getOutbox(),
    dismissConflicts,

    /** Returns the conflicts that remain if no further edit is sent or received. */
    listFinalConflicts: () => addConflicts(conflicts, replica.listOverriddenEdits()),

    acknowledgeEdits(edits) {
      replica.acknowledgeEdits(edits);
      // Saved with a delay, because replaying an acknowledged edit changes nothing.
      autosave.recordChange();
    },

    receiveDocuments(documents, { isSynced }) {
      const edits = documents.map(document => decodeEditDocument(form, document)).filter(Boolean);
      const overriddenEdits = replica.receiveEdits(editor.getValues(), edits);
      const overriddenPaths = getFieldPaths(overriddenEdits);
      publishEdits(replica.recordSignedRows(editor.getValues(), edits));
      updateDraft(getFieldPaths(edits));
      // The replica answers a stale row deletion with an edit that restores the row.
      publishEdits(overriddenPaths);
      setConflicts(addConflicts(conflicts, overriddenEdits));
      if (isSynced && !hasAllEdits) {
        hasAllEdits = true;
        shareUnsharedValues();
      }
    },

    /**
     * Moves timestamps that a wrong clock put in the future, which the server refuses, back to the
     * present. It forgets the received edits, so a new subscription must follow.
     */
    correctTimestamps() {
      const nowMs = Math.floor(getServerTimeMs());
      const correctTimestamp = timestamp =>
        timestamp > nowMs + MAX_CLOCK_LEAD_MS ? nowMs : timestamp;
      const edits = replica
        .getOutbox()
        .map(edit => ({ ...edit, logicalTimestamp: correctTimestamp(edit.logicalTimestamp) }));
      loadReplica({ edits, lastTimestamp: correctTimestamp(clock.createTimestamp()) });
      saveOutbox();
    },

    stop() {
      unsubscribe();
      autosave.cancelScheduledSave();
    },
  };
}
