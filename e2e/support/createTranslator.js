import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment.js';

/** Returns `t('namespace:key')` over the app's strings. It throws for an unknown key. */
export function createTranslator(language) {
  const directory = path.join(ROOT_DIRECTORY, 'src/i18n/locales', language);
  const namespaces = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]);

  return createInstance().init({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    defaultNS: 'common',
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`Language "${language}" has no string with key "${key}"`);
    },
  });
}
