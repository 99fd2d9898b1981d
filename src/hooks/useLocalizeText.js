import { localizeText } from '@constata/core';
import { useTranslation } from './useTranslation';

/** Returns a function that resolves a form's title, label or hint in the app's language. */
export function useLocalizeText() {
  const { language } = useTranslation().i18n;
  return text => localizeText(text, language);
}
