import { act, fireEvent, screen } from '@testing-library/react-native';
import { findButton, pressButton } from '../../../dev/testing/buttons';
import { enterValues } from '../../../dev/testing/draftHarness';
import { renderFormFill } from '../../../dev/testing/formFillHarness';
import { buildSignature } from '../../../dev/testing/signatures';

const FIELDS = [
  { id: 'tenant', type: 'text' },
  { id: 'signature', type: 'signature' },
  { id: 'followUp', type: 'text' },
];

async function renderSignedForm() {
  const app = await renderFormFill(FIELDS);
  const values = { tenant: 'Rossi' };
  await act(async () =>
    enterValues(app.editor, {
      ...values,
      'signature.a': buildSignature(app.form, values, 'signature'),
    }),
  );
  return app;
}

test('an empty pad cannot be saved', async () => {
  await renderFormFill(FIELDS);

  await pressButton('Sign');

  expect(await findButton('Save')).toBeDisabled();
});

test('editing a covered answer asks before it changes anything', async () => {
  const { editor } = await renderSignedForm();

  fireEvent.changeText(screen.getByLabelText('tenant'), 'Keller');

  expect(await screen.findByText('Change a signed answer?')).toBeOnTheScreen();
  expect(editor.getValue('tenant')).toBe('Rossi');
});

test('editing an answer after the signature does not ask', async () => {
  const { editor } = await renderSignedForm();

  fireEvent.changeText(screen.getByLabelText('followUp'), 'Call the painter');

  expect(editor.getValue('followUp')).toBe('Call the painter');
});

test("another participant's change marks the signature", async () => {
  const { editor } = await renderSignedForm();

  await act(async () => editor.applyEdits([{ fieldPath: 'tenant', value: 'Keller' }], 'remote'));

  expect(screen.getByText('Changed since signing')).toBeVisible();
});
