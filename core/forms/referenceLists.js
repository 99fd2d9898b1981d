import { buildSearchKey, createSearchKeyMatcher, localizeText } from '../text/index.js';
import { memoizeByObject } from './memoizeByObject.js';

const getItemsById = memoizeByObject(list => new Map(list.items.map(item => [item.id, item])));
const getSearchKeysByLanguage = memoizeByObject(() => ({}));

export function findListItem(list, itemId) {
  return getItemsById(list).get(itemId);
}

/** Returns the items of `list` whose label contains every word of `query`, in list order. */
export function searchListItems(list, query, language) {
  if (query.trim() === '') {
    return list.items;
  }
  const searchKeysByLanguage = getSearchKeysByLanguage(list);
  searchKeysByLanguage[language] ??= list.items.map(item =>
    buildSearchKey(localizeText(item.label, language)),
  );
  const searchKeys = searchKeysByLanguage[language];
  const matchesQuery = createSearchKeyMatcher(query);
  return list.items.filter((_item, index) => matchesQuery(searchKeys[index]));
}
