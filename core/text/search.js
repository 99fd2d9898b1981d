const DIAERESIS = '\u0308';
const ACCENTS_EXCEPT_DIAERESIS = /[\u0300-\u0307\u0309-\u036f]/g;

// Letters that Unicode decomposition leaves unchanged.
const TRANSLITERATIONS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i' };

/** Returns `text` in lower case without accents. The diaeresis stays, so that "ue" can match "ü". */
export function buildSearchKey(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_EXCEPT_DIAERESIS, '')
    .replace(/[ßæœøđłı]/g, letter => TRANSLITERATIONS[letter]);
}

/** Returns the words of `text` in lower case, without accents, separated by single spaces. */
export function normalizeSearchText(text) {
  return buildSearchKey(text)
    .replaceAll(DIAERESIS, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Returns a predicate on search keys that is true if the key contains every word of `query`. */
export function createSearchKeyMatcher(query) {
  const patterns = normalizeSearchText(query).split(' ').map(buildWordPattern);
  return searchKey => patterns.every(pattern => pattern.test(searchKey));
}

function buildWordPattern(word) {
  const source = word.replace(/[aou]e|[aeiouy]/g, ([vowel, trailingE]) =>
    trailingE ? `${vowel}[e${DIAERESIS}]{1,2}` : `${vowel}${DIAERESIS}?`,
  );
  return new RegExp(source);
}

/** Returns whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesSearchQuery(text, query) {
  return createSearchKeyMatcher(query)(buildSearchKey(text));
}
