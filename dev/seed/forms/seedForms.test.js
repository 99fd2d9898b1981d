import {
  getSections,
  LANGUAGES,
  listFieldsAndColumns,
  validateFormDefinition,
  VALUE_TYPES,
} from '@constata/core';
import { seedForms, seedReferenceLists } from './index.js';

const listIds = seedReferenceLists.map(list => list.id);

test.each(seedForms)('$id can be published after the forms before it', form => {
  const formIds = seedForms.slice(0, seedForms.indexOf(form)).map(({ id }) => id);

  expect(validateFormDefinition(form, { listIds, formIds })).toEqual([]);
});

test('the seed forms use every field type', () => {
  const types = seedForms.flatMap(form => form.fields).map(field => field.type);

  expect(new Set(types)).toEqual(new Set(Object.keys(VALUE_TYPES)));
});

test('every title and label exists in all four languages', () => {
  const texts = [
    ...seedForms.flatMap(form => [form, ...getSections(form)]).map(({ title }) => title),
    ...seedForms.flatMap(listFieldsAndColumns).map(({ label }) => label),
    ...seedReferenceLists.flatMap(list => list.items).map(({ label }) => label),
  ];

  expect(texts.filter(text => !LANGUAGES.every(language => text[language]))).toEqual([]);
});
