import { splitFieldPath } from '@constata/core';

/**
 * Returns `{ id, title, answeredCount, fieldCount, status }` for each visible section. `status` is
 * 'invalid' if it holds one of `errorPaths`, 'complete' once it has an answer and no unanswered
 * required field, else 'open'.
 */
export function summarizeSections(outline, errorPaths) {
  const invalidFieldIds = new Set(errorPaths.map(fieldPath => splitFieldPath(fieldPath)[0]));
  const isInvalid = field => invalidFieldIds.has(field.id);

  function getStatus({ fields, answeredCount, hasMissingAnswer }) {
    if (invalidFieldIds.size > 0 && fields.some(isInvalid)) {
      return 'invalid';
    }
    return answeredCount > 0 && !hasMissingAnswer ? 'complete' : 'open';
  }

  return outline.sections.map(section => ({
    id: section.id,
    title: section.title,
    answeredCount: section.answeredCount,
    fieldCount: section.fields.length,
    status: getStatus(section),
  }));
}
