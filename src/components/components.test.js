import { NavigationContainer } from '@react-navigation/native';
import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Modal } from 'react-native';
import { findButton, getButton } from '../../dev/testing/buttons';
import { createI18n } from '../i18n/createI18n';
import { AppThemeProvider } from '../theme/AppThemeProvider';
import { ActionMenu, Avatar, ConfirmProvider, Header, showToast, ToastHost, useConfirm } from '.';

const i18n = createI18n('en');

function Providers({ children }) {
  return (
    <AppThemeProvider>
      <I18nextProvider i18n={i18n}>
        <ConfirmProvider>
          <NavigationContainer>{children}</NavigationContainer>
        </ConfirmProvider>
      </I18nextProvider>
    </AppThemeProvider>
  );
}

function OpenMenu({ onPress }) {
  const [isOpen, setIsOpen] = useState(true);
  const actions = [{ icon: 'camera', label: 'Take photo', onPress }];
  return (
    <ActionMenu isOpen={isOpen} title="Add" actions={actions} onClose={() => setIsOpen(false)} />
  );
}

const renderComponent = element => render(element, { wrapper: Providers });

/** Asks one question per title and returns the promises of the answers. */
function askQuestions(titles) {
  const confirm = renderHook(useConfirm, { wrapper: Providers }).result.current;
  let answers;
  act(() => {
    answers = titles.map(title => confirm({ title, confirmLabel: 'Yes' }));
  });
  return answers;
}

const waitUntilHidden = text =>
  waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

test('a header action that is too wide shrinks to its icon and keeps its name', () => {
  renderComponent(
    <Header title="Forms" actions={[{ variant: 'pill', icon: 'people', label: 'Join' }]} />,
  );

  fireEvent(screen.getByLabelText('Join'), 'layout', { nativeEvent: { layout: { width: 2000 } } });

  expect(screen.queryByText('Join')).not.toBeOnTheScreen();
  expect(getButton('Join')).toBeOnTheScreen();
});

test("Android's back button answers a confirmation with no", async () => {
  const [answer] = askQuestions(['Delete?']);

  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

  await waitUntilHidden('Delete?');
  expect(await answer).toBe(false);
});

test('concurrent confirmations are asked one after another', async () => {
  const answers = askQuestions(['First?', 'Second?']);

  await userEvent.press(await findButton('Cancel'));
  await screen.findByText('Second?');
  await userEvent.press(getButton('Yes'));

  await waitUntilHidden('Second?');
  expect(await Promise.all(answers)).toEqual([false, true]);
});

test('a menu action runs only after its sheet is gone', async () => {
  const findModal = jest.fn(() => screen.UNSAFE_queryByType(Modal));
  renderComponent(<OpenMenu onPress={findModal} />);

  await userEvent.press(await findButton('Take photo'));

  await waitFor(() => expect(findModal).toHaveReturnedWith(null));
});

test('a confirmation waits until another sheet is closed', async () => {
  const wrapper = ({ children }) => (
    <Providers>
      <OpenMenu />
      {children}
    </Providers>
  );
  const confirm = renderHook(useConfirm, { wrapper }).result.current;
  act(() => {
    confirm({ title: 'Delete?', confirmLabel: 'Yes' });
  });
  expect(screen.queryByText('Delete?')).not.toBeOnTheScreen();

  await userEvent.press(await findButton('Close'));

  expect(await screen.findByText('Delete?')).toBeOnTheScreen();
});

test("a toast's action runs once and hides the toast", async () => {
  const onPress = jest.fn();
  renderComponent(<ToastHost />);
  act(() => showToast({ message: 'Row deleted', action: { label: 'Undo', onPress } }));

  await userEvent.press(getButton('Undo'));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Row deleted')).not.toBeOnTheScreen();
});

test('a toast without an action can be dismissed', async () => {
  renderComponent(<ToastHost />);
  act(() => showToast({ message: 'Row duplicated' }));

  await userEvent.press(getButton('Dismiss message'));

  expect(screen.queryByText('Row duplicated')).not.toBeOnTheScreen();
});

test.each([
  ['Anna Maria Keller', 'AK'],
  [' émile ', 'É'],
])('the avatar of %j shows %s', (name, expectedInitials) => {
  renderComponent(<Avatar name={name} />);

  expect(screen.getByRole('img')).toHaveTextContent(expectedInitials);
});
