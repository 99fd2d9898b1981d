import { findField } from './fieldPaths.js';
import { isValueFilled, VALUE_TYPES } from './valueTypes.js';
import { isFieldVisible } from './visibility.js';

const MAX_TITLE_LENGTH = 120;

/** Returns `value`, the answer to `field`, as text. `context` is `{ language, listsById }`. */
export function formatValue(field, value, context) {
  return isValueFilled(value) ? VALUE_TYPES[field.type].format(value, field, context) : '';
}

/** Returns the field that titles a response: `titleFieldId`, else the first text or address field. */
function getTitleField(form) {
  return form.titleFieldId
    ? findField(form.fields, form.titleFieldId)
    : form.fields.find(
        field => ['text', 'address'].includes(field.type) && !field.isSessionHostOnly,
      );
}

/** Returns the answer to the title field on one line, or '' if it is unanswered or hidden. */
export function getResponseTitle(form, values, context) {
  const field = getTitleField(form);
  if (!field || !isFieldVisible(form, values, field)) {
    return '';
  }
  const title = formatValue(field, values[field.id], context).replace(/\s+/g, ' ').trim();
  return [...title].slice(0, MAX_TITLE_LENGTH).join('');
}
