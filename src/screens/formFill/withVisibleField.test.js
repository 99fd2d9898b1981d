import { screen } from '@testing-library/react-native';
import { buildRows } from '../../../dev/testing/formBuilders';
import { applyRemoteEdit, loadValues, renderFormFill } from '../../../dev/testing/formFillHarness';

const NOTICE = 'This field is no longer in the form';

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

test('a notice replaces the signature pad when a remote edit hides its field', async () => {
  const { user, editor } = await renderFormFill([
    { id: 'tenant', type: 'text' },
    { id: 'signature', type: 'signature', condition: { fieldId: 'tenant', op: 'filled' } },
  ]);
  loadValues(editor, { tenant: 'Rossi' });
  await pressButton(user, 'Sign');
  await screen.findByRole('button', { name: 'Save' });

  applyRemoteEdit(editor, 'tenant', null);

  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test.each([
  ['signature', 'Sign', 'Save'],
  ['area', /^Draw/, 'Close outline'],
])(
  'a notice replaces the %s editor when a remote edit deletes its row',
  async (type, openButtonName, editorButtonName) => {
    const { user, editor } = await renderFormFill([
      { id: 'plots', type: 'table', columns: [{ id: 'cell', type }] },
    ]);
    loadValues(editor, { plots: buildRows([{}]) });
    await pressButton(user, /Empty row/);
    await pressButton(user, openButtonName);
    await screen.findByRole('button', { name: editorButtonName });

    applyRemoteEdit(editor, 'plots.row0', null);

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  },
);
