import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/buttons';
import { applyRemoteEdit, renderFormFill } from '../../../dev/testing/formFillHarness';
import { FIELD_TYPES } from '../../fields/registry';

const REQUIRED_MESSAGE = 'Please fill in this field.';
const SITE_FIELD = { id: 'site', type: 'text', required: true };
const CHAINED_FIELDS = [
  { id: 'hasDamage', type: 'reflist', listId: 'yes-no' },
  { id: 'cost', type: 'number', condition: { fieldId: 'hasDamage', op: 'eq', value: 'yes' } },
  { id: 'payer', type: 'text', required: true, condition: { fieldId: 'cost', op: 'filled' } },
];

afterEach(() => jest.restoreAllMocks());

test('the header shows the answer to the title field once it is saved', async () => {
  const { user } = await renderFormFill([SITE_FIELD]);

  await user.type(screen.getByLabelText('site'), 'Seefeld');

  expect(await screen.findByRole('heading', { name: 'Seefeld' })).toBeOnTheScreen();
  expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
});

test('a required field shows no error before it is left', async () => {
  await renderFormFill([SITE_FIELD]);

  fireEvent(screen.getByLabelText('site'), 'focus');

  expect(screen.queryByText(REQUIRED_MESSAGE)).toBeNull();
});

test('a required field that is left empty shows its error', async () => {
  await renderFormFill([SITE_FIELD]);

  fireEvent(screen.getByLabelText('site'), 'blur');

  expect(screen.getByText(REQUIRED_MESSAGE)).toBeOnTheScreen();
});

test('a keystroke re-renders only the edited field', async () => {
  const renderEditor = jest.spyOn(FIELD_TYPES.text, 'Editor');
  const { user } = await renderFormFill(
    ['site', 'owner', 'notes'].map(id => ({ id, type: 'text' })),
  );
  await screen.findByLabelText('notes');
  renderEditor.mockClear();

  await user.type(screen.getByLabelText('site'), 'Seefeld');
  await screen.findByText('Saved on this phone');

  const renderedPaths = renderEditor.mock.calls.map(([props]) => props.fieldPath);
  expect(new Set(renderedPaths)).toEqual(new Set(['site']));
});

test('a form with 2,000 fields mounts only the cards near the viewport', async () => {
  await renderFormFill(
    Array.from({ length: 2000 }, (_, index) => ({ id: `item${index}`, type: 'text' })),
  );

  expect(screen.getAllByTestId(/^field-item/).length).toBeLessThan(30);
});

test('a rendering error in one field leaves the others usable', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(FIELD_TYPES.number, 'Editor').mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  const { user, editor } = await renderFormFill([{ id: 'cost', type: 'number' }, SITE_FIELD]);

  await user.type(screen.getByLabelText('site'), 'Seefeld');

  expect(screen.getByText(/This field cannot be shown/)).toBeOnTheScreen();
  expect(editor.getValue('site')).toBe('Seefeld');
});

test('a host-only field says that it is not shared', async () => {
  await renderFormFill([{ id: 'note', type: 'text', isSessionHostOnly: true }]);

  const card = within(screen.getByTestId('field-note'));
  expect(card.getByText('Not shared in live sessions')).toBeOnTheScreen();
});

test('a field that a remote edit reveals does not remount the input below it', async () => {
  const { editor } = await renderFormFill([...CHAINED_FIELDS, SITE_FIELD]);
  const input = screen.getByLabelText('site');

  applyRemoteEdit(editor, 'hasDamage', 'yes');

  expect(screen.getByLabelText('cost')).toBeOnTheScreen();
  expect(input).toBeOnTheScreen();
  expect(input).toHaveAccessibleName('site');
});

describe('chained conditions', () => {
  async function fillThenHideChain() {
    const app = await renderFormFill(CHAINED_FIELDS);
    await app.user.press(screen.getByRole('radio', { name: 'Yes' }));
    await app.user.type(screen.getByLabelText('cost'), '250');
    await app.user.type(screen.getByLabelText('payer'), 'Tenant');
    await app.user.press(screen.getByRole('radio', { name: 'No' }));
    return app;
  }

  test('regression 3: hiding a field also hides the field that it controls', async () => {
    await fillThenHideChain();

    expect(screen.queryByLabelText('cost')).toBeNull();
    expect(screen.queryByLabelText('payer')).toBeNull();
  });

  test('regression 3: hidden answers are not sent', async () => {
    const { instance } = await fillThenHideChain();

    await pressButton('Submit');

    await waitFor(() => expect(instance.getResponses()).toHaveLength(1));
    expect(instance.getResponses()[0].values).toEqual({ hasDamage: 'no' });
  });

  test('regression 3: hidden answers return when their condition holds again', async () => {
    const { user } = await fillThenHideChain();

    await user.press(screen.getByRole('radio', { name: 'Yes' }));

    expect(screen.getByLabelText('cost')).toHaveDisplayValue('250');
    expect(screen.getByLabelText('payer')).toHaveDisplayValue('Tenant');
  });
});
