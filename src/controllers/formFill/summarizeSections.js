import { isValueFilled, splitFieldPath } from '@constata/core';

/**
 * Returns `{ id, title, answeredCount, fieldCount, status }` for each visible section. `status` is
 * 'invalid' if it holds one of `errorPaths`, 'complete' once it has an answer and no unanswered
 * required field, else 'open'.
 */
export function summarizeSections(editor, errorPaths) {
  const values = editor.getValues();
  const invalidFieldIds = new Set(errorPaths.map(fieldPath => splitFieldPath(fieldPath)[0]));
  const isInvalid = field => invalidFieldIds.has(field.id);
  const isMissing = field => field.required && !isValueFilled(values[field.id]);

  function getStatus({ fields, answeredCount }) {
    if (invalidFieldIds.size > 0 && fields.some(isInvalid)) {
      return 'invalid';
    }
    return answeredCount > 0 && !fields.some(isMissing) ? 'complete' : 'open';
  }

  return editor.getOutline().sections.map(section => ({
    id: section.id,
    title: section.title,
    answeredCount: section.answeredCount,
    fieldCount: section.fields.length,
    status: getStatus(section),
  }));
}
