import stringify from 'fast-json-stable-stringify';
import { getValueAtPath, joinFieldPath, resolveFieldPath } from '../forms/index.js';
import { convertToDraftEdit, getSharedValue } from './sharedValues.js';
import { isSignaturePath } from './signatureRules.js';

export function areValuesEqual(first, second) {
  return stringify(first) === stringify(second);
}

/** Returns the path of the row that contains `fieldPath`, or null outside a table cell. */
export function getEnclosingRowPath(form, fieldPath) {
  const { rootField, rowId } = resolveFieldPath(form, fieldPath);
  return rowId ? joinFieldPath(rootField.id, rowId) : null;
}

/** Returns the edits that make `values` agree with the winning edits within `fieldPaths`. */
export function getDraftEdits({ form, editLog, values, fieldPaths }) {
  function isInMissingRow(fieldPath) {
    const rowPath = getEnclosingRowPath(form, fieldPath);
    if (!rowPath) {
      return false;
    }
    const rowEdit = editLog.getWinningEdit(rowPath);
    return (rowEdit ? rowEdit.value : getValueAtPath(form, values, rowPath)) === null;
  }

  // A signature also decides whether a guest's deletion of its row applies.
  function listAffectedEdits(fieldPath) {
    const rowPath = isSignaturePath(form, fieldPath) && getEnclosingRowPath(form, fieldPath);
    return editLog.listWinningEditsWithin(rowPath || fieldPath);
  }

  const winningEdits = new Set(fieldPaths.flatMap(listAffectedEdits));
  // A row's path is shorter than the paths of its cells, so the sort puts the row first.
  return [...winningEdits]
    .filter(edit => !isInMissingRow(edit.fieldPath))
    .filter(edit => !areValuesEqual(edit.value, getSharedValue(form, values, edit.fieldPath)))
    .sort((first, second) => first.fieldPath.length - second.fieldPath.length)
    .map(edit => convertToDraftEdit(form, values, edit));
}
