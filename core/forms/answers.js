import { joinFieldPath } from './fieldPaths.js';
import { memoizeByObject } from './memoizeByObject.js';
import { isAttachmentField, isValueFilled } from './valueTypes.js';

/** Returns every field of `form`, each table followed by its columns. */
export function listFieldsAndColumns(form) {
  return form.fields.flatMap(field => [field, ...(field.columns ?? [])]);
}

/**
 * Returns `{ field, fieldPath, value }` for each filled field and table cell, in form order.
 * Hidden ones are included: pass the result of getVisibleValues to exclude them.
 */
export function listAnswers(form, values) {
  return form.fields.flatMap(field => listFieldAnswers(field, field.id, values[field.id]));
}

function listFieldAnswers(field, fieldPath, value) {
  if (!isValueFilled(value)) {
    return [];
  }
  const rows = field.type === 'table' ? value : [];
  const cellAnswers = rows.flatMap(row =>
    field.columns.flatMap(column =>
      listFieldAnswers(column, joinFieldPath(fieldPath, row.id, column.id), row.cells[column.id]),
    ),
  );
  return [{ field, fieldPath, value }, ...cellAnswers];
}

const getAttachmentFields = memoizeByObject(form =>
  form.fields.filter(field => (field.columns ?? [field]).some(isAttachmentField)),
);

/** Returns `{ field, fieldPath, attachment }` for each attachment; `fieldPath` ends at its id. */
export function listAttachments(form, values) {
  return getAttachmentFields(form)
    .flatMap(field => listFieldAnswers(field, field.id, values[field.id]))
    .filter(({ field }) => isAttachmentField(field))
    .flatMap(({ field, fieldPath, value }) =>
      value.map(attachment => ({
        field,
        fieldPath: joinFieldPath(fieldPath, attachment.id),
        attachment,
      })),
    );
}

/** Returns the distinct ids of the reference lists that the fields and columns of `form` use. */
export function getReferencedListIds(form) {
  const listFields = listFieldsAndColumns(form).filter(field => field.type === 'reflist');
  return [...new Set(listFields.map(field => field.listId))];
}
