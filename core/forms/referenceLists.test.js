import { searchListItems } from './referenceLists.js';
import { validateReferenceList } from './validateFormDefinition.js';

const list = {
  id: 'towns',
  items: [
    { id: 'zh', label: 'Zürich\nStadt' },
    { id: 'ge', label: { de: 'Genf', fr: 'Genève' } },
  ],
};

test.each([
  ['fr', ['ge']],
  ['de', []],
])('searchListItems searches the labels in %s', (language, expectedIds) => {
  expect(searchListItems(list, 'geneve', language).map(item => item.id)).toEqual(expectedIds);
});

test('a label cannot contain the separator of the search keys', () => {
  expect(validateReferenceList({ id: 'towns', items: [{ id: 'a', label: 'A\0B' }] })).toHaveLength(
    1,
  );
});
