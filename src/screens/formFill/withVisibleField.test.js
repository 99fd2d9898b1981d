import { screen } from '@testing-library/react-native';
import { findButton, pressButton } from '../../../dev/testing/buttons';
import { buildRows } from '../../../dev/testing/formBuilders';
import { applyRemoteEdit, loadValues, renderFormFill } from '../../../dev/testing/formFillHarness';

const NOTICE = 'This field is no longer in the form';

test('a notice replaces the signature pad when a remote edit hides its field', async () => {
  const { editor } = await renderFormFill([
    { id: 'tenant', type: 'text' },
    { id: 'signature', type: 'signature', condition: { fieldId: 'tenant', op: 'filled' } },
  ]);
  loadValues(editor, { tenant: 'Rossi' });
  await pressButton('Sign');
  await findButton('Save');

  applyRemoteEdit(editor, 'tenant', null);

  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test.each([
  ['signature', 'Sign', 'Save'],
  ['area', /^Draw/, 'Close outline'],
])(
  'a notice replaces the %s editor when a remote edit deletes its row',
  async (type, openButtonName, editorButtonName) => {
    const { editor } = await renderFormFill([
      { id: 'plots', type: 'table', columns: [{ id: 'cell', type }] },
    ]);
    loadValues(editor, { plots: buildRows([{}]) });
    await pressButton('Empty row');
    await pressButton(openButtonName);
    await findButton(editorButtonName);

    applyRemoteEdit(editor, 'plots.row0', null);

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  },
);
