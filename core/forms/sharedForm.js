import { getSections } from './outline.js';

/** Returns `form` as the participants of a session see it: without isSessionHostOnly fields. */
export function getSharedForm(form) {
  const isShared = field => !field.isSessionHostOnly;
  const sections = getSections(form)
    .map(({ id, title, fields }) => ({ id, title, firstFieldId: fields.find(isShared)?.id }))
    .filter(section => section.firstFieldId);
  return { ...form, fields: form.fields.filter(isShared), sections: form.sections && sections };
}
