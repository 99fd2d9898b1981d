import { act, fireEvent, screen } from '@testing-library/react-native';
import { roomFields, roomSections } from '../../../dev/seed/forms/handoverRooms';
import { pressButton, queryButton } from '../../../dev/testing/buttons';
import { applyRemoteEdit, loadValues, renderFormFill } from '../../../dev/testing/formFillHarness';

const buildConditionField = id => ({ id, type: 'reflist', listId: 'condition', required: true });

function renderRooms() {
  const fields = [
    buildConditionField('floor'),
    buildConditionField('walls'),
    { id: 'hasCellar', type: 'reflist', listId: 'yes-no' },
    buildConditionField('worktop'),
    { ...buildConditionField('lock'), condition: { fieldId: 'hasCellar', op: 'eq', value: 'yes' } },
  ];
  const sections = [
    { id: 'hall', title: 'Hall', firstFieldId: 'floor' },
    { id: 'kitchen', title: 'Kitchen', firstFieldId: 'worktop' },
    { id: 'cellar', title: 'Cellar', firstFieldId: 'lock' },
  ];
  return renderFormFill(fields, { formProperties: { sections } });
}

describe('section tabs', () => {
  test('a tab shows only the fields of its section', async () => {
    const { user } = await renderRooms();

    await user.press(screen.getByRole('tab', { name: /^Kitchen/ }));

    expect(screen.getByTestId('field-worktop')).toBeOnTheScreen();
    expect(screen.queryByTestId('field-floor')).toBeNull();
  });

  test('Next selects the following section', async () => {
    await renderRooms();

    await pressButton('Next: Kitchen');

    expect(screen.getByRole('tab', { name: /^Kitchen/ })).toBeSelected();
  });

  test('the selected tab counts its answers', async () => {
    const { editor } = await renderRooms();

    loadValues(editor, { floor: 'ok' });

    expect(screen.getByText('Hall 1/3')).toBeOnTheScreen();
  });

  test('a section is complete once its required fields are answered', async () => {
    const { editor } = await renderRooms();

    loadValues(editor, { floor: 'ok', walls: 'wear' });

    expect(screen.getByRole('tab', { name: 'Hall, 2 of 3 answered, complete' })).toBeOnTheScreen();
  });

  test('Submit marks the sections that have errors', async () => {
    const { editor } = await renderRooms();
    loadValues(editor, { floor: 'ok', walls: 'ok' });

    await pressButton('Submit');

    expect(screen.getByRole('tab', { name: /needs attention/ })).toHaveTextContent(/Kitchen/);
  });

  test('Submit selects the tab of an error that is many sections away', async () => {
    const ids = Array.from({ length: 40 }, (_, index) => `room${index}`);
    const fields = ids.map(id => ({ id, type: 'text', required: id === 'room39' }));
    const sections = ids.map(id => ({ id, title: id, firstFieldId: id }));
    await renderFormFill(fields, { formProperties: { sections } });

    await pressButton('Submit');

    expect(screen.getByRole('tab', { name: /^room39/ })).toBeSelected();
  });

  test('a section whose fields are all hidden has no tab', async () => {
    await renderRooms();

    expect(screen.queryByRole('tab', { name: /^Cellar/ })).toBeNull();
  });

  test('hiding the shown section selects the one before it', async () => {
    const { user, editor } = await renderRooms();
    loadValues(editor, { hasCellar: 'yes' });
    await user.press(screen.getByRole('tab', { name: /^Cellar/ }));

    applyRemoteEdit(editor, 'hasCellar', 'no');

    expect(screen.getByRole('tab', { name: /^Kitchen/ })).toBeSelected();
  });
});

describe('Mark the rest as in order', () => {
  test('answers only the unanswered condition choices of the shown section', async () => {
    const { editor } = await renderRooms();
    loadValues(editor, { floor: 'defect' });

    await pressButton('Mark the rest as in order');

    expect(editor.getValues()).toEqual({ floor: 'defect', walls: 'ok' });
  });

  test('answers an 8-room flat without defects in two taps a room', async () => {
    const { editor } = await renderFormFill(roomFields, {
      formProperties: { sections: roomSections },
    });

    await pressButton('Mark the rest as in order');
    for (const room of roomSections.slice(1)) {
      await pressButton(`Next: ${room.title.en}`);
      await pressButton('Mark the rest as in order');
    }

    expect(await act(editor.validate)).toEqual([]);
  });

  test('is not offered when every condition choice is answered', async () => {
    const { editor } = await renderRooms();

    loadValues(editor, { floor: 'ok', walls: 'wear' });

    expect(queryButton('Mark the rest as in order')).toBeNull();
  });

  test('Undo clears only the answers that it gave', async () => {
    const { editor } = await renderRooms();
    loadValues(editor, { floor: 'ok' });
    await pressButton('Mark the rest as in order');

    await pressButton('Undo');

    expect(editor.getValues()).toEqual({ floor: 'ok', walls: null });
  });

  test('two taps before the next render keep the Undo', async () => {
    await renderRooms();
    const button = queryButton('Mark the rest as in order');

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(queryButton('Undo')).toBeOnTheScreen();
  });

  test('Undo keeps an answer that was changed afterwards', async () => {
    const { editor } = await renderRooms();
    await pressButton('Mark the rest as in order');
    applyRemoteEdit(editor, 'walls', 'defect');

    await pressButton('Undo');

    expect(editor.getValues()).toEqual({ floor: null, walls: 'defect' });
  });
});

test('an answer chosen in Review opens its section', async () => {
  const { user, editor } = await renderRooms();
  loadValues(editor, { floor: 'ok', walls: 'ok' });
  await pressButton('Review answers');

  const [worktopEntry] = await screen.findAllByRole('button', { name: /worktop/ });
  await user.press(worktopEntry);

  expect(await screen.findByRole('tab', { name: /^Kitchen/, selected: true })).toBeOnTheScreen();
});
