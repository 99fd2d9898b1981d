import { listFieldsAndColumns } from './answers.js';
import { splitFieldPath } from './fieldPaths.js';
import { memoizeByObject } from './memoizeByObject.js';
import { isValueFilled } from './valueTypes.js';
import { isFieldVisible } from './visibility.js';

/**
 * Returns `{ id, title, fields }` for each section of `form`, hidden fields included. Fields before
 * the first declared section form a section that carries the form's title.
 */
export const getSections = memoizeByObject(form => {
  const sectionsByFirstFieldId = new Map(
    (form.sections ?? []).map(section => [section.firstFieldId, section]),
  );
  const sections = [];
  for (const field of form.fields) {
    const declaredSection = sectionsByFirstFieldId.get(field.id);
    if (declaredSection || sections.length === 0) {
      const { id, title } = declaredSection ?? { id: '~start', title: form.title };
      sections.push({ id, title, fields: [] });
    }
    sections.at(-1).fields.push(field);
  }
  return sections;
});

const getControllingIds = memoizeByObject(
  form => new Set(listFieldsAndColumns(form).map(field => field.condition?.fieldId)),
);

/** Returns whether a condition reads the field or column at `fieldPath`, or its table. */
export function isControllingPath(form, fieldPath) {
  return splitFieldPath(fieldPath).some(id => getControllingIds(form).has(id));
}

/**
 * Returns the sections that have visible fields, as `{ id, title, fields, answeredCount,
 * hasMissingAnswer }`, and `progress`: the percentage of visible fields answered, rounded down.
 */
export function buildOutline(form, values) {
  const isAnswered = field => isValueFilled(values[field.id]);
  const sections = getSections(form)
    .map(section => {
      const fields = section.fields.filter(field => isFieldVisible(form, values, field));
      const answeredCount = fields.filter(isAnswered).length;
      const hasMissingAnswer = fields.some(field => field.required && !isAnswered(field));
      return { ...section, fields, answeredCount, hasMissingAnswer };
    })
    .filter(section => section.fields.length > 0);
  const fieldCount = sections.reduce((sum, section) => sum + section.fields.length, 0);
  const answeredCount = sections.reduce((sum, section) => sum + section.answeredCount, 0);
  const progress = fieldCount === 0 ? 100 : Math.floor((100 * answeredCount) / fieldCount);
  return { sections, fieldCount, answeredCount, progress };
}

/** Returns whether changing the field `fieldId` from `previousValue` to `value` can alter the outline. */
export function canChangeOutline(form, fieldId, previousValue, value) {
  return isValueFilled(previousValue) !== isValueFilled(value) || isControllingPath(form, fieldId);
}
