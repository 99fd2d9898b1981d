import { isValueFilled } from '@constata/core';

/**
 * Returns `{ id, title, answeredCount, fieldCount, status }` for each visible section. `status` is
 * 'invalid' while a path in `errorPathsByFieldId` still has an error, 'complete' once the section
 * has an answer and no unanswered required field, else 'open'.
 */
export function summarizeSections(editor, errorPathsByFieldId) {
  const values = editor.getValues();
  const isInvalid = field => errorPathsByFieldId.get(field.id)?.some(editor.getError);
  const isMissing = field => field.required && !isValueFilled(values[field.id]);

  function getStatus({ fields, answeredCount }) {
    if (errorPathsByFieldId.size > 0 && fields.some(isInvalid)) {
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
