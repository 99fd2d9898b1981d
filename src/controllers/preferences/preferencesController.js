import { LANGUAGES } from '@constata/core';
import { setLanguage } from '../../store/preferencesSlice';

const STORAGE_KEY = 'preferences';
const FALLBACK_LANGUAGE = 'en';
// Phones set to Swiss German or Romansh get German.
const LANGUAGE_ALIASES = { gsw: 'de', rm: 'de' };

function findSupportedLanguage(languageTags) {
  return languageTags
    .map(languageTag => languageTag.toLowerCase().split('-')[0])
    .map(language => LANGUAGE_ALIASES[language] ?? language)
    .find(language => LANGUAGES.includes(language));
}

/** The app follows the phone's language until the user chooses one. */
export function createPreferencesController({ adapters, storage, store }) {
  return {
    async start() {
      // The launch screen needs a language before storage has answered.
      const phoneLanguage = findSupportedLanguage(adapters.locale.getPreferredLanguages());
      store.dispatch(setLanguage(phoneLanguage ?? FALLBACK_LANGUAGE));
      const preferences = await storage.getItem(STORAGE_KEY).catch(adapters.logger.logError);
      if (preferences?.language) {
        store.dispatch(setLanguage(preferences.language));
      }
    },

    async setLanguage(language) {
      store.dispatch(setLanguage(language));
      await storage.setItem(STORAGE_KEY, { schemaVersion: 1, language });
    },
  };
}
