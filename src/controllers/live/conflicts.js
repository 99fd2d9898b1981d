// A conflict is `{ fieldPath, value }`: an edit of this phone that lost to a newer one.

export function removeConflicts(conflicts, fieldPaths) {
  return conflicts.filter(conflict => !fieldPaths.includes(conflict.fieldPath));
}

/** Returns `conflicts` with one for each of `edits`, which replaces an older one at its path. */
export function addConflicts(conflicts, edits) {
  const fieldPaths = edits.map(edit => edit.fieldPath);
  const addedConflicts = edits.map(({ fieldPath, value }) => ({ fieldPath, value }));
  return [...removeConflicts(conflicts, fieldPaths), ...addedConflicts];
}
