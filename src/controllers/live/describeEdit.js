import { formatValue, localizeText, resolveFieldPath } from '@constata/core';

/**
 * Returns `{ fieldPath, label, text, isRemoval }` for showing `edit` to its author. `text` is empty
 * for a row or an attachment.
 */
export function describeEdit({ form, listsById }, { fieldPath, value }, language) {
  const { rootField, field, itemId } = resolveFieldPath(form, fieldPath);
  const labels = [...new Set([rootField, field])].map(({ label }) => localizeText(label, language));
  const text = itemId ? '' : formatValue(field, value, { language, listsById });
  return { fieldPath, label: labels.join(' · '), text, isRemoval: itemId ? value === null : !text };
}
