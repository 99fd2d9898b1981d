export const LANGUAGES = ['de', 'fr', 'it', 'en'];

/** Returns `text` (a string or a map by language) in `language`, else in any language it has. */
export function localizeText(text, language) {
  if (typeof text === 'string') {
    return text;
  }
  return text?.[language] || LANGUAGES.map(fallback => text?.[fallback]).find(Boolean) || '';
}
