import stringify from 'fast-json-stable-stringify';
import {
  convertItemToEdits,
  getValueAtPath,
  joinFieldPath,
  resolveFieldPath,
} from '../forms/index.js';
import { convertToDraftEdit, getSharedValue } from './sharedValues.js';

export function areValuesEqual(first, second) {
  return stringify(first) === stringify(second);
}

/** Returns the path of the row that contains `fieldPath`, or null outside a table cell. */
export function getEnclosingRowPath(form, fieldPath) {
  const { rootField, rowId } = resolveFieldPath(form, fieldPath);
  return rowId ? joinFieldPath(rootField.id, rowId) : null;
}

/**
 * Returns `getDraftEdits(values, fieldPaths)`, which returns the edits that make `values` agree
 * with the winning edits of `editLog` within `fieldPaths`.
 */
export function createDraftProjection(form, editLog) {
  // Host-only and hidden cells exist only in this draft, so another participant's Undo of a row
  // deletion cannot contain them.
  const unsharedEditsByRowPath = new Map();

  function isInMissingRow(values, fieldPath) {
    const rowPath = getEnclosingRowPath(form, fieldPath);
    if (!rowPath) {
      return false;
    }
    const rowEdit = editLog.getWinningEdit(rowPath);
    return (rowEdit ? rowEdit.value : getValueAtPath(form, values, rowPath)) === null;
  }

  function listUnsharedCellEdits(values, rowPath) {
    const { field } = resolveFieldPath(form, rowPath);
    return convertItemToEdits(field, field.id, getValueAtPath(form, values, rowPath)).filter(
      ({ fieldPath }) =>
        !editLog.getWinningEdit(fieldPath) && !resolveFieldPath(form, fieldPath).itemId,
    );
  }

  function convertToDraftEdits(values, edit) {
    const { fieldPath, value } = edit;
    if (resolveFieldPath(form, fieldPath).field.type !== 'table') {
      return [convertToDraftEdit(form, values, edit)];
    }
    if (value === null) {
      unsharedEditsByRowPath.set(fieldPath, listUnsharedCellEdits(values, fieldPath));
      return [{ fieldPath, value }];
    }
    const unsharedEdits = unsharedEditsByRowPath.get(fieldPath) ?? [];
    unsharedEditsByRowPath.delete(fieldPath);
    return [{ fieldPath, value }, ...unsharedEdits];
  }

  return function getDraftEdits(values, fieldPaths) {
    const winningEdits = new Set(fieldPaths.flatMap(path => editLog.listWinningEditsWithin(path)));
    // A row's path is shorter than the paths of its cells, so the sort puts the row first.
    return [...winningEdits]
      .filter(({ fieldPath }) => !isInMissingRow(values, fieldPath))
      .filter(edit => !areValuesEqual(edit.value, getSharedValue(form, values, edit.fieldPath)))
      .sort((first, second) => first.fieldPath.length - second.fieldPath.length)
      .flatMap(edit => convertToDraftEdits(values, edit));
  };
}
