import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectLanguage } from '../store/preferencesSlice';
import { createI18n } from './createI18n';

/** Provides translations in the language that the store holds. */
export function I18nProvider({ children }) {
  const language = useSelector(selectLanguage);
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
