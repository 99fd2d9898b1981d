import { buildSearchKey, createSearchKeyMatcher, localizeText } from '../text/index.js';
import { memoizeByObject } from './memoizeByObject.js';

const getItemsById = memoizeByObject(list => new Map(list.items.map(item => [item.id, item])));
const getSearchKeysByLanguage = memoizeByObject(() => ({}));

export function findListItem(list, itemId) {
  return getItemsById(list).get(itemId);
}

// Normalising one long string is faster than many short ones. No valid label holds a NUL character.
function buildSearchKeys(list, language) {
  const labels = list.items.map(item => localizeText(item.label, language));
  return buildSearchKey(labels.join('\0')).split('\0');
}

/** Returns the items of `list` whose label contains every word of `query`, in list order. */
export function searchListItems(list, query, language) {
  if (query.trim() === '') {
    return list.items;
  }
  const searchKeysByLanguage = getSearchKeysByLanguage(list);
  searchKeysByLanguage[language] ??= buildSearchKeys(list, language);
  const searchKeys = searchKeysByLanguage[language];
  const matchesQuery = createSearchKeyMatcher(query);
  return list.items.filter((_item, index) => matchesQuery(searchKeys[index]));
}
