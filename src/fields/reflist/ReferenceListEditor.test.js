import { LIMITS } from '@constata/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/buttons';
import { loadValues, renderFormFill } from '../../../dev/testing/formFillHarness';
import { lightColors } from '../../theme/palettes';

function renderListField(properties, options) {
  return renderFormFill([{ id: 'choice', type: 'reflist', ...properties }], options);
}

const getRadio = name => screen.getByRole('radio', { name });

async function searchInSheet(user, query) {
  await pressButton('choice: Choose…');
  fireEvent.changeText(await screen.findByPlaceholderText('Search'), query);
}

describe('a short list', () => {
  test.each([
    ['In order', lightColors.success],
    ['Normal wear', lightColors.warningTint],
    ['Defect', lightColors.error],
  ])('colours the chosen segment "%s" by its severity', async (name, backgroundColor) => {
    const { user } = await renderListField({ listId: 'condition' });

    await user.press(getRadio(name));

    expect(getRadio(name)).toBeChecked();
    expect(getRadio(name)).toHaveStyle({ backgroundColor });
  });

  test.each([
    ['clears an optional field', false, null],
    ['keeps the answer of a required field', true, 'yes'],
  ])('a second tap %s', async (_, required, expectedValue) => {
    const { user, editor } = await renderListField({ listId: 'yes-no', required });
    await user.press(getRadio('Yes'));

    await user.press(getRadio('Yes'));

    expect(editor.getValue('choice')).toBe(expectedValue);
  });
});

describe('a long list', () => {
  test('finds and picks the last of 100,000 items', async () => {
    const items = Array.from({ length: LIMITS.referenceListItemCount }, (_, index) => ({
      id: `unit${index}`,
      label: `Zürich ${index}`,
    }));
    const { user, editor } = await renderListField(
      { listId: 'units' },
      { lists: [{ id: 'units', items }] },
    );

    await searchInSheet(user, 'zurich 99999');
    await user.press(await screen.findByRole('radio', { name: 'Zürich 99999' }));

    await waitFor(() => expect(editor.getValue('choice')).toBe('unit99999'));
  });

  test('says when nothing matches the search', async () => {
    const { user } = await renderListField({ listId: 'meter-types' });

    await searchInSheet(user, 'oil');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  test('a choice can be cleared', async () => {
    const { editor } = await renderListField({ listId: 'meter-types' });
    loadValues(editor, { choice: 'gas' });

    await pressButton('Clear choice');

    expect(editor.getValue('choice')).toBeNull();
  });

  test('a choice that has left the list blocks Submit', async () => {
    const { editor } = await renderListField({ listId: 'meter-types' });
    loadValues(editor, { choice: 'oil' });

    await pressButton('Submit');

    expect(await screen.findByText(/no longer in the list/)).toBeOnTheScreen();
  });
});
