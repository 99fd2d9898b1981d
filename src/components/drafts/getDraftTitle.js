import { localizeText } from '@constata/core';

/** Returns the answer to the form's title field, or the form's title while there is none. */
export function getDraftTitle(draft, language) {
  return draft.title || localizeText(draft.formTitle, language);
}
