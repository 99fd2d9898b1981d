import { LIMITS } from '@constata/core';
import { enterValues, startAppWithDraft } from '../../../dev/testing/draftHarness';

const REQUIRED_TEXT = { id: 'tenant', type: 'text', required: true };
const SINGLE_ROW_TABLE = {
  id: 'keys',
  type: 'table',
  maxCount: 1,
  columns: [{ id: 'count', type: 'number', required: true }],
};
const LONGEST_TEXT = 'x'.repeat(LIMITS.textLength);

test('a field has no error before it is left', async () => {
  const { editor } = await startAppWithDraft([REQUIRED_TEXT]);

  expect(editor.getError('tenant')).toBeNull();
});

test('a required field has an error once it is left empty', async () => {
  const { editor } = await startAppWithDraft([REQUIRED_TEXT]);

  editor.markTouched('tenant');

  expect(editor.getError('tenant')).toEqual({ code: 'required' });
});

test('after validation a row reports the error of its cell', async () => {
  const { editor } = await startAppWithDraft([SINGLE_ROW_TABLE], { 'keys.a': { sortIndex: 0 } });

  await editor.validate();

  expect(editor.getError('keys.a')).toMatchObject({ fieldPath: 'keys.a.count' });
});

test('an edit of one row does not copy the others', async () => {
  const table = { ...SINGLE_ROW_TABLE, maxCount: 2 };
  const rows = { 'keys.a': { sortIndex: 0 }, 'keys.b': { sortIndex: 1 } };
  const { editor } = await startAppWithDraft([table], rows);
  const otherRow = editor.getValue('keys.b');

  enterValues(editor, { 'keys.a.count': 3 });

  expect(editor.getValue('keys.b')).toBe(otherRow);
});

test('an error disappears as soon as the field is answered', async () => {
  const { editor } = await startAppWithDraft([REQUIRED_TEXT]);
  await editor.validate();
  editor.getError('tenant');

  enterValues(editor, { tenant: 'R' });

  expect(editor.getError('tenant')).toBeNull();
});

test('regression 3: a hidden answer returns when its condition is true again', async () => {
  const details = { id: 'details', type: 'text', condition: { fieldId: 'tenant', op: 'filled' } };
  const { editor } = await startAppWithDraft([REQUIRED_TEXT, details], {
    tenant: 'R',
    details: 'Crack',
  });

  enterValues(editor, { tenant: null });
  enterValues(editor, { tenant: 'R' });

  expect(editor.getValue('details')).toBe('Crack');
});

test('typing in an answered field keeps the same outline object', async () => {
  const { editor } = await startAppWithDraft([REQUIRED_TEXT], { tenant: 'R' });
  const outline = editor.getOutline();

  enterValues(editor, { tenant: 'Ro' });

  expect(editor.getOutline()).toBe(outline);
});

test('a text beyond the length limit is refused', async () => {
  const { editor } = await startAppWithDraft([REQUIRED_TEXT]);

  expect(enterValues(editor, { tenant: `${LONGEST_TEXT}x` })).toMatchObject({
    code: 'textTooLong',
  });
});

test('a row beyond maxCount is refused', async () => {
  const { editor } = await startAppWithDraft([SINGLE_ROW_TABLE], { 'keys.a': { sortIndex: 0 } });

  expect(enterValues(editor, { 'keys.b': { sortIndex: 1 } })).toEqual({
    code: 'tooManyRows',
    params: { limit: 1 },
  });
});

test("another participant's row is kept beyond maxCount", async () => {
  const { editor } = await startAppWithDraft([SINGLE_ROW_TABLE], { 'keys.a': { sortIndex: 0 } });

  editor.applyEdits([{ fieldPath: 'keys.b', value: { sortIndex: 0 } }], 'remote');

  expect(editor.getValue('keys')).toHaveLength(2);
});

test('the first edit that takes the response beyond its size limit is refused', async () => {
  const fields = Array.from({ length: 100 }, (_, index) => ({ id: `f${index}`, type: 'text' }));
  const { editor } = await startAppWithDraft(fields);

  const refusals = fields.map(({ id }) => enterValues(editor, { [id]: LONGEST_TEXT }));

  expect(refusals.findIndex(refusal => refusal?.code === 'responseTooLarge')).toBe(
    Math.floor(LIMITS.responseBytes / LIMITS.textLength),
  );
});
