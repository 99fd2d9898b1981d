import { buildForm } from '../../dev/testing/formBuilders.js';
import { buildOutline } from './outline.js';
import { getSharedForm } from './sharedForm.js';

const form = buildForm(
  [
    { id: 'tenant', type: 'text' },
    { id: 'note', type: 'text', isSessionHostOnly: true },
    { id: 'floor', type: 'text' },
    { id: 'damage', type: 'text', condition: { fieldId: 'floor', op: 'filled' } },
  ],
  {
    sections: [
      { id: 'hall', title: 'Hall', firstFieldId: 'note' },
      { id: 'defects', title: 'Defects', firstFieldId: 'damage' },
    ],
  },
);

const listFieldIdsBySection = ({ sections }) =>
  sections.map(({ fields }) => fields.map(field => field.id));

test('progress counts visible fields only', () => {
  expect(buildOutline(form, { tenant: 'Rossi', damage: 'Crack' }).progress).toBe(33);
});

test('fields before the first section form a section of their own', () => {
  expect(listFieldIdsBySection(buildOutline(form, { floor: 'Oak' }))).toEqual([
    ['tenant'],
    ['note', 'floor'],
    ['damage'],
  ]);
});

test('a section without visible fields is left out', () => {
  expect(buildOutline(form, {}).sections.map(section => section.id)).not.toContain('defects');
});

test('a shared form keeps a section that starts with a host-only field', () => {
  expect(listFieldIdsBySection(buildOutline(getSharedForm(form), {}))).toEqual([
    ['tenant'],
    ['floor'],
  ]);
});
