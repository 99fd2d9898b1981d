import { convertToDateString } from '@constata/core';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/buttons';
import { renderFormFill } from '../../../dev/testing/formFillHarness';

const renderDateField = () => renderFormFill([{ id: 'day', type: 'date' }]);
const getInput = () => screen.getByLabelText('day');

test('a typed date is stored as YYYY-MM-DD and shown in Swiss notation', async () => {
  const { user, editor } = await renderDateField();

  await user.type(getInput(), '8.1.2027');

  expect(editor.getValue('day')).toBe('2027-01-08');
  expect(getInput()).toHaveDisplayValue('08.01.2027');
});

test('a day that does not exist is explained', async () => {
  const { user } = await renderDateField();

  await user.type(getInput(), '30.2.2027');

  expect(screen.getByText(/Enter an existing date/)).toBeOnTheScreen();
});

test('an ambiguous date is resolved with one tap', async () => {
  const { user, editor } = await renderDateField();
  await user.type(getInput(), '1/8/2027');

  await pressButton('8 January 2027');

  expect(editor.getValue('day')).toBe('2027-01-08');
});

test('Today enters the local calendar day', async () => {
  const { editor } = await renderDateField();

  await pressButton('Today');

  expect(editor.getValue('day')).toBe(convertToDateString(new Date()));
});

test('the calendar steps by year from the entered date', async () => {
  const { user, editor } = await renderDateField();
  await user.type(getInput(), '8.1.2027');

  await pressButton('Open calendar');
  await pressButton('Previous year');
  await user.press(screen.getByRole('radio', { name: '15 January 2026' }));

  await waitFor(() => expect(editor.getValue('day')).toBe('2026-01-15'));
});
