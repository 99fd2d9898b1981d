import { LIMITS } from '@constata/core';
import { writeTemporaryFile } from '../../../dev/testing/writeTemporaryFile.js';
import { readListItems } from './readListItems.js';

function readLines(lines) {
  return readListItems(writeTemporaryFile('list.csv', lines.join('\n')));
}

function buildLines(itemCount) {
  return ['id;label', ...Array.from({ length: itemCount }, (_, index) => `${index};Item`)];
}

test('a list with one label column has plain labels', async () => {
  expect(await readLines(['id;label', '007;Tür'])).toEqual([{ id: '007', label: 'Tür' }]);
});

test('translations and the severity are read', async () => {
  const items = await readLines(['ID;Label DE;Label FR;Severity', 'bad;Defekt;Défaut;Major']);

  expect(items).toEqual([{ id: 'bad', label: { de: 'Defekt', fr: 'Défaut' }, severity: 'major' }]);
});

test('a repeated id is refused with both rows', async () => {
  await expect(readLines(['id;label', 'a;One', 'a;Two'])).rejects.toThrow(
    'row 3: id "a" is also used in row 2',
  );
});

test('a row without a label is refused', async () => {
  await expect(readLines(['id;name', 'a;One'])).rejects.toThrow('row 2: no label');
});

test('a list at the item limit is read', async () => {
  const items = await readLines(buildLines(LIMITS.referenceListItemCount));

  expect(items).toHaveLength(LIMITS.referenceListItemCount);
});

test('a list beyond the item limit is refused', async () => {
  await expect(readLines(buildLines(LIMITS.referenceListItemCount + 1))).rejects.toThrow(
    'at most 100000 items',
  );
});
