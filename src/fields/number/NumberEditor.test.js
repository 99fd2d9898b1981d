import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/buttons';
import {
  applyRemoteEdit,
  openFromFormList,
  renderFormFill,
} from '../../../dev/testing/formFillHarness';

const renderNumberField = properties =>
  renderFormFill([{ id: 'area', type: 'number', ...properties }]);
const getInput = () => screen.getByLabelText('area');

test.each([
  ['12,5', 12.5, '12.5'],
  ["1'234.50", 1234.5, '1’234.5'],
])(
  'regression 1: %s is %d after a language change and a restart',
  async (text, value, shownText) => {
    const app = await renderFormFill([
      { id: 'site', type: 'text' },
      { id: 'area', type: 'number' },
    ]);
    await app.user.type(screen.getByLabelText('site'), 'Seefeld');
    await app.user.type(getInput(), text);
    await screen.findByText('Saved on this phone');

    await act(() => app.services.preferences.setLanguage('de'));
    const editor = await openFromFormList(await app.restart(), /^Seefeld/);

    expect(editor.getValue('area')).toBe(value);
    expect(getInput()).toHaveDisplayValue(shownText);
  },
);

test('the typed spelling stays while the input has focus', async () => {
  const { user } = await renderNumberField();

  await user.type(getInput(), '1200,50', { skipBlur: true });

  expect(getInput()).toHaveDisplayValue('1200,50');
});

test('a remote value replaces the typed spelling', async () => {
  const { user, editor } = await renderNumberField();
  await user.type(getInput(), '12,', { skipBlur: true });

  applyRemoteEdit(editor, 'area', 80);

  expect(getInput()).toHaveDisplayValue('80');
});

test.each([
  ['1.234 (decimal)', 1.234],
  ['1’234 (thousands)', 1234],
])('an ambiguous number becomes %s with one tap', async (name, expectedValue) => {
  const { user, editor } = await renderNumberField();
  await user.type(getInput(), '1,234');

  await pressButton(name);

  expect(editor.getValue('area')).toBe(expectedValue);
});

test('a number that was ambiguous in another language still offers both readings', async () => {
  const { editor } = await renderNumberField();

  applyRemoteEdit(editor, 'area', { rawText: '1.234', errorCode: 'ambiguousNumber' });

  expect(screen.getAllByRole('button', { name: /decimal|thousands/ })).toHaveLength(2);
});

test('text that is not a number is kept and explained', async () => {
  const { user } = await renderNumberField();

  await user.type(getInput(), '12-14');

  expect(getInput()).toHaveDisplayValue('12-14');
  expect(screen.getByText('Enter a number, such as 12.5.')).toBeOnTheScreen();
});

test('a number above maxValue names the limit', async () => {
  const { user } = await renderNumberField({ maxValue: 5000 });

  await user.type(getInput(), '5001');

  expect(screen.getByText('Enter 5’000 or less.')).toBeOnTheScreen();
});

test('clearing the input leaves the field unanswered', async () => {
  const { user, editor } = await renderNumberField();
  await user.type(getInput(), '5');

  await user.clear(getInput());

  expect(editor.getValue('area')).toBeNull();
});

test('a field that allows negative numbers has a keyboard with a minus sign', async () => {
  await renderNumberField({ minValue: -40 });

  expect(getInput()).toHaveProp('keyboardType', 'numbers-and-punctuation');
});
