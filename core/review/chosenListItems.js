import { findListItem, getReferencedListIds, listAnswers } from '../forms/index.js';

/** Returns `listsById` reduced to the items that `values` chooses. */
export function pickChosenListItems(form, values, listsById) {
  const choices = listAnswers(form, values).filter(({ field }) => field.type === 'reflist');
  const lists = getReferencedListIds(form).map(id => {
    const itemIds = choices.filter(({ field }) => field.listId === id).map(({ value }) => value);
    const items = [...new Set(itemIds)].map(itemId => findListItem(listsById[id], itemId));
    return { id, items: items.filter(Boolean) };
  });
  return Object.fromEntries(lists.map(list => [list.id, list]));
}
