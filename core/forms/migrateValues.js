import { listAnswers } from './answers.js';
import { applyEdits, convertValuesToEdits } from './edits.js';
import { resolveFieldPath } from './fieldPaths.js';
import { findListItem } from './referenceLists.js';

/**
 * Carries `values` from `previousForm` over to `form`. Returns the kept `values`, and as
 * `discardedAnswers` those answers whose field is gone, changed type or lost the chosen item.
 */
export function migrateValues({ previousForm, form, values, listsById }) {
  function isStillAccepted({ fieldPath, value }) {
    const previousField = resolveFieldPath(previousForm, fieldPath).field;
    const field = resolveFieldPath(form, fieldPath)?.field;
    if (field?.type !== previousField.type) {
      return false;
    }
    if (field.type === 'link') {
      return field.linkedFormId === previousField.linkedFormId;
    }
    return field.type !== 'reflist' || Boolean(findListItem(listsById[field.listId], value));
  }

  const keptEdits = convertValuesToEdits(previousForm, values).filter(isStillAccepted);
  return {
    values: applyEdits(form, {}, keptEdits),
    discardedAnswers: listAnswers(previousForm, values).filter(
      answer => answer.field.type !== 'table' && !isStillAccepted(answer),
    ),
  };
}
