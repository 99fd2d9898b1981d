import { isValueFilled } from '@constata/core';

/** Returns, by list id, the id of the first item with `severity: 'none'`, if the list has one. */
export function findInOrderItemIds(listsById) {
  return new Map(
    Object.entries(listsById).map(([listId, list]) => [
      listId,
      list.items.find(item => item.severity === 'none')?.id,
    ]),
  );
}

/** Returns the edits that answer each unanswered choice among `fields` as in order. */
export function buildInOrderEdits(editor, fields, inOrderItemIds) {
  return fields
    .filter(field => field.type === 'reflist' && inOrderItemIds.get(field.listId))
    .filter(field => !isValueFilled(editor.getValue(field.id)))
    .map(field => ({ fieldPath: field.id, value: inOrderItemIds.get(field.listId) }));
}

/** Returns the edits that clear the answers of `inOrderEdits`, except those changed since. */
export function buildUndoEdits(editor, inOrderEdits) {
  return inOrderEdits
    .filter(({ fieldPath, value }) => editor.getValue(fieldPath) === value)
    .map(({ fieldPath }) => ({ fieldPath, value: null }));
}
