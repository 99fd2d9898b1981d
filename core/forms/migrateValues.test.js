import { buildForm, buildRows } from '../../dev/testing/formBuilders.js';
import { migrateValues } from './migrateValues.js';

function migrateFields(previousFields, fields, values, listsById) {
  const migration = migrateValues({
    previousForm: buildForm(previousFields),
    form: buildForm(fields, { version: 2 }),
    values,
    listsById,
  });
  return {
    values: migration.values,
    discarded: migration.discardedAnswers.map(answer => answer.value),
  };
}

test('an answer is discarded when its field changes type', () => {
  const result = migrateFields(
    [
      { id: 'rooms', type: 'text' },
      { id: 'tenant', type: 'text' },
    ],
    [
      { id: 'rooms', type: 'number' },
      { id: 'tenant', type: 'text' },
    ],
    { rooms: 'three', tenant: 'Rossi' },
  );

  expect(result).toEqual({ values: { tenant: 'Rossi' }, discarded: ['three'] });
});

test('a row keeps the cells whose columns remain', () => {
  const name = { id: 'name', type: 'text' };
  const result = migrateFields(
    [{ id: 'keys', type: 'table', columns: [name, { id: 'count', type: 'number' }] }],
    [{ id: 'keys', type: 'table', columns: [name] }],
    { keys: buildRows([{ name: 'Cellar', count: 2 }]) },
  );

  expect(result).toEqual({ values: { keys: buildRows([{ name: 'Cellar' }]) }, discarded: [2] });
});

test('a choice is discarded when the new list lacks its item', () => {
  const result = migrateFields(
    [{ id: 'floor', type: 'reflist', listId: 'states' }],
    [{ id: 'floor', type: 'reflist', listId: 'grades' }],
    { floor: 'worn' },
    { grades: { id: 'grades', items: [{ id: 'good', label: 'Good' }] } },
  );

  expect(result).toEqual({ values: {}, discarded: ['worn'] });
});
