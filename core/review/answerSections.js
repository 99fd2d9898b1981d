import { findListItem, getSections, listAnswers, resolveFieldPath } from '../forms/index.js';

const DEFECT_SEVERITIES = ['major', 'minor'];

/**
 * Returns where `fieldPath` is in `form`: its `section` and `field`, and for a cell also the
 * `tableField` and the 1-based `rowNumber`.
 */
export function locateField(form, values, fieldPath) {
  const { rootField, field, rowId } = resolveFieldPath(form, fieldPath);
  const section = getSections(form).find(({ fields }) => fields.includes(rootField));
  if (!rowId) {
    return { section, field };
  }
  const rowNumber = values[rootField.id].findIndex(row => row.id === rowId) + 1;
  return { section, field, tableField: rootField, rowNumber };
}

/**
 * Returns `{ id, title, fields }` for each section of `form`, with the fields that `values` answers.
 * `values` holds visible answers only, as a response or the result of getVisibleValues does.
 */
export function listAnsweredSections(form, values) {
  return getSections(form)
    .map(section => ({ ...section, fields: section.fields.filter(field => field.id in values) }))
    .filter(section => section.fields.length > 0);
}

/**
 * Returns each choice in `values` whose list item has the severity major, then those with minor, as
 * the result of locateField with `fieldPath` and `item`.
 */
export function listDefects(form, values, listsById) {
  const choices = listAnswers(form, values)
    .filter(({ field }) => field.type === 'reflist')
    .map(({ field, fieldPath, value }) => ({
      fieldPath,
      item: findListItem(listsById[field.listId], value),
    }));
  return DEFECT_SEVERITIES.flatMap(severity =>
    choices.filter(({ item }) => item?.severity === severity),
  ).map(choice => ({ ...choice, ...locateField(form, values, choice.fieldPath) }));
}
