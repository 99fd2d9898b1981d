import fc from 'fast-check';
import { buildForm } from '../../dev/testing/formBuilders.js';
import { LIMITS } from '../limits.js';
import { validateFormDefinition, validateReferenceList } from './validateFormDefinition.js';
import { validateResponse } from './validateResponse.js';

const buildTextFields = count =>
  Array.from({ length: count }, (_, index) => ({ id: `field${index}`, type: 'text' }));
const buildCondition = fieldId => ({ fieldId, op: 'filled' });

function describeErrors(fields, properties) {
  const errors = validateFormDefinition(buildForm(fields, properties), {
    listIds: [],
    formIds: [],
  });
  return errors.map(({ path, message }) => `${path}: ${message}`).join('\n');
}

test('a form at the field and column limits is valid', () => {
  const table = { id: 'keys', type: 'table', columns: buildTextFields(LIMITS.tableColumnCount) };

  expect(describeErrors([table, ...buildTextFields(LIMITS.formFieldCount - 1)])).toBe('');
});

test.each([
  [
    'fields.a: duplicate id "a"',
    [
      { id: 'a', type: 'text' },
      { id: 'a', type: 'date' },
    ],
  ],
  ['fields.a: unknown list "rooms"', [{ id: 'a', type: 'reflist', listId: 'rooms' }]],
  ['fields.a: unknown form "visit"', [{ id: 'a', type: 'link', linkedFormId: 'visit' }]],
  ['fields.a.type: Invalid option', [{ id: 'a', type: 'checkbox' }]],
  ['fields.a: Unrecognized key: "requierd"', [{ id: 'a', type: 'text', requierd: true }]],
  ['fields.a~b.id: must be', [{ id: 'a~b', type: 'text' }]],
  ['fields.constructor.id: is a reserved name', [{ id: 'constructor', type: 'text' }]],
  [
    'fields.a: condition reads unknown field "b"',
    [{ id: 'a', type: 'text', condition: buildCondition('b') }],
  ],
  [
    'fields.a: condition cycle: a -> b -> a',
    [
      { id: 'a', type: 'text', condition: buildCondition('b') },
      { id: 'b', type: 'text', condition: buildCondition('a') },
    ],
  ],
  [
    'fields.b: condition cannot compare the number field "a" with "3"',
    [
      { id: 'a', type: 'number' },
      { id: 'b', type: 'text', condition: { fieldId: 'a', op: 'eq', value: '3' } },
    ],
  ],
  [
    'fields.b: a shared field cannot depend on the isSessionHostOnly field "a"',
    [
      { id: 'a', type: 'text', isSessionHostOnly: true },
      { id: 'b', type: 'text', condition: buildCondition('a') },
    ],
  ],
  [
    'fields.a.columns.b: a table cannot be a column',
    [
      {
        id: 'a',
        type: 'table',
        columns: [{ id: 'b', type: 'table', columns: buildTextFields(1) }],
      },
    ],
  ],
  [
    'fields.a.columns: Too big',
    [{ id: 'a', type: 'table', columns: buildTextFields(LIMITS.tableColumnCount + 1) }],
  ],
  ['fields: Too big', buildTextFields(LIMITS.formFieldCount + 1)],
])('validateFormDefinition reports %s', (expected, fields) => {
  expect(describeErrors(fields)).toContain(expected);
});

test('a section must start at an existing field', () => {
  const sections = [{ id: 'hall', title: 'Hall', firstFieldId: 'floor' }];

  expect(describeErrors(buildTextFields(1), { sections })).toBe(
    'sections.hall: firstFieldId "floor" is unknown',
  );
});

test('a public form cannot require a link', () => {
  const link = { id: 'a', type: 'link', linkedFormId: 'inspection', required: true };

  expect(describeErrors([link], { isPublic: true })).toContain('a link cannot be required');
});

test('validateReferenceList reports a duplicate item id', () => {
  const item = { id: 'good', label: 'Good' };

  expect(validateReferenceList({ id: 'states', items: [item, item] })).toEqual([
    { path: 'items.good', message: 'duplicate id "good"' },
  ]);
});

test('validateFormDefinition reports arbitrary JSON instead of throwing', () => {
  const property = fc.property(fc.jsonValue(), value => {
    expect(validateFormDefinition({ id: 'form', title: 'Form', fields: value })).not.toEqual([]);
  });
  fc.assert(property, { seed: 20270108 });
});

test('the engine evaluates every form that validateFormDefinition accepts', () => {
  const idArbitrary = fc.constantFrom('a', 'b', 'c', 'd');
  const fieldArbitrary = fc.record({
    id: idArbitrary,
    type: fc.constantFrom('text', 'number', 'photo'),
    condition: fc.option(idArbitrary.map(buildCondition), { freq: 2 }),
  });
  const property = fc.property(fc.array(fieldArbitrary, { maxLength: 4 }), fields => {
    const form = buildForm(fields);
    fc.pre(validateFormDefinition(form).length === 0);
    expect(validateResponse(form, {})).toEqual([]);
  });
  fc.assert(property, { seed: 20270108 });
});
