import { LIMITS } from '@constata/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { applyRemoteEdit, renderFormFill } from '../../../dev/testing/formFillHarness';

const renderTextField = () => renderFormFill([{ id: 'notes', type: 'text' }]);
const getInput = () => screen.getByLabelText('notes');

function typeWithCursorAt(text, cursorIndex) {
  fireEvent.changeText(getInput(), text);
  const selection = { start: cursorIndex, end: cursorIndex };
  fireEvent(getInput(), 'selectionChange', { nativeEvent: { selection } });
}

test('text typed into an empty field is stored without being written back', async () => {
  const { editor } = await renderTextField();

  fireEvent.changeText(getInput(), 'crack');

  expect(editor.getValue('notes')).toBe('crack');
  expect(getInput().props.value ?? getInput().props.defaultValue).toBeUndefined();
});

test('a remote edit can clear typed text', async () => {
  const { editor } = await renderTextField();
  fireEvent.changeText(getInput(), 'crack');

  applyRemoteEdit(editor, 'notes', null);

  expect(getInput()).toHaveProp('value', '');
});

test('a remote edit can return to the text that was typed last', async () => {
  const { editor } = await renderTextField();
  fireEvent.changeText(getInput(), 'crack');
  applyRemoteEdit(editor, 'notes', 'hole');

  applyRemoteEdit(editor, 'notes', 'crack');

  expect(getInput()).toHaveProp('value', 'crack');
});

test('a remote edit keeps the cursor at its character', async () => {
  const { editor } = await renderTextField();
  typeWithCursorAt('crack in wall', 5);

  applyRemoteEdit(editor, 'notes', 'deep crack in wall');

  expect(getInput()).toHaveDisplayValue('deep crack in wall');
  expect(getInput()).toHaveProp('selection', { start: 10, end: 10 });
});

test('typing after a remote edit leaves the cursor to the platform', async () => {
  const { editor } = await renderTextField();
  typeWithCursorAt('crack', 5);
  applyRemoteEdit(editor, 'notes', 'deep crack');

  fireEvent.changeText(getInput(), 'deep cracks');

  expect(getInput().props.selection).toBeUndefined();
});

test('a text near the length limit shows a counter', async () => {
  await renderTextField();

  fireEvent.changeText(getInput(), 'x'.repeat(9500));

  expect(screen.getByText('9’500 of 10’000 characters')).toBeOnTheScreen();
});

test('a text beyond the length limit is refused with the reason', async () => {
  await renderTextField();
  fireEvent.changeText(getInput(), 'crack');

  fireEvent.changeText(getInput(), 'x'.repeat(LIMITS.textLength + 1));

  expect(await screen.findByText('A text can have at most 10’000 characters.')).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('crack');
});
