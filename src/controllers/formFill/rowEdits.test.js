import { applyEdits } from '@constata/core';
import { buildForm, buildRows } from '../../../dev/testing/formBuilders';
import { buildDuplicateRowEdits } from './rowEdits';

test('buildDuplicateRowEdits copies the answers of a row but not its attachments', () => {
  const columns = [
    { id: 'reading', type: 'number' },
    { id: 'photo', type: 'photo' },
  ];
  const form = buildForm([{ id: 'meters', type: 'table', columns }]);
  const rows = buildRows([{ reading: 12, photo: [{ id: 'photo0', sortIndex: 0 }] }]);

  const edits = buildDuplicateRowEdits(form.fields[0], rows, 'row0');

  expect(applyEdits(form, { meters: rows }, edits).meters[1].cells).toEqual({ reading: 12 });
});
