import { applyEdits, getNextSortIndex, getValueAtPath, resolveFieldPath } from '../forms/index.js';
import { areValuesEqual, getDraftEdits, getEnclosingRowPath } from './draftEdits.js';
import { compareEdits } from './editDocuments.js';
import { createEditLog, listEnclosingPaths } from './editLog.js';
import {
  getSharedValue,
  isPathVisible,
  listSharedEdits,
  listVisiblePaths,
} from './sharedValues.js';
import { isSignaturePath, isSignedRowDeletion } from './signatureRules.js';

/**
 * Returns one device's copy of a session's edits. It does no I/O: the caller passes in the draft's
 * values, applies the edits of `getDraftEdits` to the draft, and stores and sends `getOutbox()`.
 * `outbox` is the stored result of an earlier `getOutbox()`.
 */
export function createReplica({ form, editorId, deviceId, clock, outbox = [] }) {
  const editLog = createEditLog(form);
  // An edit is unconfirmed until it is received back. Every edit stored before it has been
  // received by then, so it is known whether one of them outranks it.
  const unconfirmedEditsByPath = new Map();
  const acknowledgedEdits = new WeakSet();

  function addOwnEdit({ fieldPath, value, logicalTimestamp }) {
    const edit = { editorId, deviceId, fieldPath, value, logicalTimestamp };
    clock.observeTimestamp(logicalTimestamp);
    editLog.addEdit(edit);
    unconfirmedEditsByPath.set(fieldPath, edit);
  }

  function queueEdits(edits, logicalTimestamp) {
    edits.forEach(edit => addOwnEdit({ ...edit, logicalTimestamp }));
    return edits.map(edit => edit.fieldPath);
  }

  function isOwnEdit(edit) {
    return edit.editorId === editorId && edit.deviceId === deviceId;
  }

  function isOverridden({ fieldPath, value }) {
    const rowPath = getEnclosingRowPath(form, fieldPath);
    const rowEdit = rowPath && editLog.getWinningEdit(rowPath);
    return rowEdit?.value === null
      ? value !== null && !isOwnEdit(rowEdit)
      : !areValuesEqual(editLog.getWinningEdit(fieldPath).value, value);
  }

  // A row's deletion is stale if a newer answer in that row reached the server before it.
  function isStaleDeletion({ fieldPath, value }) {
    const deletion = editLog.getWinningEdit(fieldPath);
    const isNewerAnswer = edit =>
      edit.value !== null &&
      compareEdits(edit, deletion) > 0 &&
      edit.storedAtMs < (deletion.storedAtMs ?? Infinity);
    return (
      value === null &&
      deletion.value === null &&
      editLog.listWinningEditsWithin(fieldPath).some(isNewerAnswer)
    );
  }

  function restoreRow(values, fieldPath) {
    const rows = values[resolveFieldPath(form, fieldPath).rootField.id];
    const value = { sortIndex: getNextSortIndex(rows) };
    addOwnEdit({ fieldPath, value, logicalTimestamp: clock.createTimestamp() });
  }

  // After a kill, the stored outbox can be older than what this device has already sent.
  function isConfirmation(edit) {
    const unconfirmedEdit = unconfirmedEditsByPath.get(edit.fieldPath);
    return isOwnEdit(edit) && unconfirmedEdit?.logicalTimestamp <= edit.logicalTimestamp;
  }

  outbox.forEach(addOwnEdit);

  return {
    getDraftEdits: (values, fieldPaths) => getDraftEdits({ form, editLog, values, fieldPaths }),

    /** Queues what changed at `fieldPaths` since `previousValues`. Returns the queued paths. */
    recordLocalChanges({ previousValues, values, fieldPaths }) {
      const hasChanged = ({ fieldPath, value }) =>
        !areValuesEqual(value, getSharedValue(form, previousValues, fieldPath));
      const isWithheld = ({ fieldPath }) =>
        !editLog.getWinningEdit(fieldPath) && !isPathVisible(form, values, fieldPath);
      // Undo restores a row's cells as they were, but another participant may have changed them.
      const isRestoredCell = ({ fieldPath }) => {
        const rowPath = getEnclosingRowPath(form, fieldPath);
        const winningEdit = rowPath && editLog.getWinningEdit(fieldPath);
        return (
          winningEdit && !isOwnEdit(winningEdit) && !getValueAtPath(form, previousValues, rowPath)
        );
      };
      const edits = listSharedEdits(form, values, fieldPaths).filter(
        edit => hasChanged(edit) && !isWithheld(edit) && !isRestoredCell(edit),
      );
      return queueEdits(edits, clock.createTimestamp());
    },

    /**
     * Queues the visible answers that have no edit yet: those from before the session, and those
     * that were hidden until now. Returns their paths. Call it only after receiving all edits.
     */
    recordUnsharedValues(values, logicalTimestamp) {
      const fieldPaths = listVisiblePaths(form, values).filter(
        path => !editLog.getWinningEdit(path),
      );
      return queueEdits(listSharedEdits(form, values, fieldPaths), logicalTimestamp);
    },

    /** Merges stored `edits`. Returns this device's edits that lost before anyone saw them. */
    receiveEdits(values, edits) {
      for (const edit of edits) {
        clock.observeTimestamp(edit.logicalTimestamp);
        editLog.addEdit(edit);
      }
      const staleDeletions = [...unconfirmedEditsByPath.values()].filter(isStaleDeletion);
      staleDeletions.forEach(edit => restoreRow(values, edit.fieldPath));

      const confirmedEdits = edits.filter(isConfirmation);
      confirmedEdits.forEach(edit => unconfirmedEditsByPath.delete(edit.fieldPath));
      return [...staleDeletions, ...confirmedEdits.filter(isOverridden)];
    },

    /**
     * Queues the signed rows of `values` again that a guest deletes in the received `edits`, and
     * returns their paths. This keeps their `sortIndex`, and signatures that are not yet uploaded.
     */
    recordSignedRows(values, edits) {
      const isNewest = ({ fieldPath, logicalTimestamp }) =>
        editLog.getWinningEdit(fieldPath).logicalTimestamp === logicalTimestamp;
      const signatureRemovals = edits
        .map(edit => editLog.getWinningEdit(edit.fieldPath))
        .filter(({ fieldPath, value }) => value === null && isSignaturePath(form, fieldPath));
      const isRowSigned = edit =>
        isSignedRowDeletion(form, applyEdits(form, values, signatureRemovals), edit);
      const fieldPaths = edits
        .filter(edit => edit.value === null && isRowSigned(edit) && isNewest(edit))
        .filter(edit => !isOwnEdit(edit))
        .map(edit => edit.fieldPath);
      return fieldPaths.length > 0
        ? queueEdits(listSharedEdits(form, values, fieldPaths), clock.createTimestamp())
        : [];
    },

    /** Returns this device's unconfirmed edits that have lost, for when none will be confirmed. */
    listOverriddenEdits() {
      return [...unconfirmedEditsByPath.values()].filter(isOverridden);
    },

    /** Returns the newest unacknowledged edit of each path. */
    getOutbox() {
      return [...unconfirmedEditsByPath.values()].filter(edit => !acknowledgedEdits.has(edit));
    },

    acknowledgeEdits(edits) {
      edits.forEach(edit => acknowledgedEdits.add(edit));
    },

    /** Returns the last editor's id for `fieldPaths` and the fields, rows and cells around them. */
    getLastEditorIds(fieldPaths) {
      const entries = [...new Set(fieldPaths.flatMap(listEnclosingPaths))].map(fieldPath => [
        fieldPath,
        editLog.getNewestEditWithin(fieldPath)?.editorId,
      ]);
      return Object.fromEntries(entries);
    },
  };
}
