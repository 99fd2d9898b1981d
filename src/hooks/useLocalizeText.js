import { localizeText } from '@constata/core';
import { useSelector } from 'react-redux';
import { selectLanguage } from '../store/preferencesSlice';

/** Returns a function that resolves a form's title, label or hint in the app's language. */
export function useLocalizeText() {
  const language = useSelector(selectLanguage);
  return text => localizeText(text, language);
}
