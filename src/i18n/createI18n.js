// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import * as de from './locales/de';
import * as en from './locales/en';
import * as fr from './locales/fr';
import * as it from './locales/it';

/** Returns an i18next instance that is ready to use, with every language bundled. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { de: { ...de }, en: { ...en }, fr: { ...fr }, it: { ...it } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
