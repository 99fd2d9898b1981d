import { normalizeSearchText } from '@constata/core';

/**
 * Returns the search words of `text`. "ü", "ue" and "u" all become "u", and likewise for "a" and
 * "o", so that Zürich, Zuerich and Zurich are the same word. Stored indexes contain these words:
 * a change here requires a new import.
 */
export function splitWords(text) {
  return normalizeSearchText(text)
    .replace(/([aou])e+/g, '$1')
    .split(' ')
    .filter(Boolean);
}
