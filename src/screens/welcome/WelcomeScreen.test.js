import { screen, waitFor } from '@testing-library/react-native';
import { getButton, pressButton } from '../../../dev/testing/buttons';
import { renderApp } from '../../../dev/testing/renderApp';

function renderWelcome(languageTags = ['en-GB']) {
  const locale = { getPreferredLanguages: () => languageTags };
  return renderApp({ isSignedIn: false, adapters: { locale } });
}

async function chooseItalian({ user }) {
  await pressButton('Language: English');
  await user.press(await screen.findByRole('radio', { name: 'Italiano' }));
  await waitFor(() => expect(screen.queryByText('Deutsch')).not.toBeOnTheScreen());
}

test.each([
  [['fr-CH'], 'Français'],
  [['pt-PT', 'it-CH', 'de-CH'], 'Italiano'],
  [['gsw-CH'], 'Deutsch'],
  [['ja-JP'], 'English'],
])('the first launch on a phone set to %j is in %s', async (languageTags, expectedName) => {
  await renderWelcome(languageTags);

  expect(screen.getByText(expectedName)).toBeOnTheScreen();
});

test('a chosen language outlasts a restart', async () => {
  const app = await renderWelcome();
  await chooseItalian(app);

  await app.restart();

  expect(getButton('Partecipa a una sessione')).toBeOnTheScreen();
});

test('a language that cannot be stored is reported', async () => {
  const app = await renderWelcome();
  app.adapters.keyValueStorage.setFull(true);

  await chooseItalian(app);

  expect(await screen.findByText(/Impossibile salvare la lingua/)).toBeOnTheScreen();
});

test('no permission is requested at launch', async () => {
  const { adapters } = await renderWelcome();

  expect(adapters.permissions.getRequestedNames()).toEqual([]);
});
