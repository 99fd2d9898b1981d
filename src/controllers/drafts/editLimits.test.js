import { LIMITS, measureJsonBytes } from '@constata/core';
import { enterValues, startAppWithDraft } from '../../../dev/testing/draftHarness';
import { buildPhoto } from '../../../dev/testing/liveAttachments';

/** Returns `value` under each of the paths `<pathPrefix>0` to `<pathPrefix><count - 1>`. */
function repeatValue(pathPrefix, count, value) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [pathPrefix + index, value]),
  );
}

test('a text of the length limit is accepted', async () => {
  const { editor } = await startAppWithDraft([{ id: 'remarks', type: 'text' }]);

  expect(enterValues(editor, { remarks: 'ü'.repeat(LIMITS.textLength) })).toBeNull();
});

test('a table takes as many rows as the limit and no more', async () => {
  const table = { id: 'keys', type: 'table', columns: [{ id: 'count', type: 'number' }] };
  const { editor } = await startAppWithDraft([table]);
  const row = { sortIndex: 0 };

  expect(enterValues(editor, repeatValue('keys.row', LIMITS.tableRowCount, row))).toBeNull();
  expect(enterValues(editor, { 'keys.extra': row })).toMatchObject({ code: 'tooManyRows' });
});

test('a response takes as many attachments as the limit and no more', async () => {
  const fields = ['before', 'after'].map(id => ({ id, type: 'photo' }));
  const { editor } = await startAppWithDraft(fields);
  const photos = repeatValue('before.photo', LIMITS.attachmentCount, buildPhoto());

  expect(enterValues(editor, photos)).toBeNull();
  expect(enterValues(editor, { 'after.extra': buildPhoto() })).toMatchObject({
    code: 'tooManyResponseAttachments',
  });
});

test('a form with the most fields takes as many bytes as the limit and no more', async () => {
  const values = repeatValue('field', LIMITS.formFieldCount, 'é'.repeat(221));
  values.field0 += 'x'.repeat(LIMITS.responseBytes - measureJsonBytes(values));
  const { editor } = await startAppWithDraft(Object.keys(values).map(id => ({ id, type: 'text' })));

  expect(enterValues(editor, values)).toBeNull();
  expect(enterValues(editor, { field1: `${values.field1}x` })).toMatchObject({
    code: 'responseTooLarge',
  });
});
