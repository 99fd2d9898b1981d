import { act, screen } from '@testing-library/react-native';
import { LINK_BASE_URL } from '../../../dev/localInstance';
import { pressButton } from '../../../dev/testing/buttons';
import { buildForm } from '../../../dev/testing/formBuilders';
import { renderApp } from '../../../dev/testing/renderApp';

const FORM_LINK = `${LINK_BASE_URL}/public/token`;
const form = buildForm([{ id: 'damage', type: 'text' }], { isPublic: true });

async function openScanner({ permissionStatus = 'granted' } = {}) {
  const app = await renderApp({ forms: [form], isSignedIn: false });
  app.adapters.permissions.setStatus('camera', permissionStatus);
  await pressButton('Scan a form QR code');
  return { ...app, ...app.adapters };
}

test('a form code that stays in view opens the form once', async () => {
  const { scanner, instance } = await openScanner();

  act(() => [1, 2, 3].forEach(() => scanner.showCode(FORM_LINK)));

  expect(await screen.findByLabelText('damage')).toBeOnTheScreen();
  expect(instance.getRequests('GET /forms')).toHaveLength(1);
});

test('a session code opens Join with the code filled in', async () => {
  const { scanner } = await openScanner();

  act(() => scanner.showCode(`${LINK_BASE_URL}/join/K7M4QX`));

  expect(await screen.findByDisplayValue('K7M4QX')).toBeOnTheScreen();
});

test('an unrelated code gets a message while scanning continues', async () => {
  const { scanner } = await openScanner();

  act(() => scanner.showCode('https://example.ch/menu'));

  expect(screen.getByText(/not the code of a Constata form/)).toBeOnTheScreen();
  expect(scanner.isCameraRunning()).toBe(true);
});

test('the torch switch turns the torch on', async () => {
  const { scanner, user } = await openScanner();

  await user.press(screen.getByRole('switch', { name: 'Torch' }));

  expect(scanner.isTorchOn()).toBe(true);
  expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();
});

test('the camera stops in the background', async () => {
  const { scanner, appState } = await openScanner();

  act(() => appState.setActive(false));

  expect(scanner.isCameraRunning()).toBe(false);
});

test('a denied permission offers Settings', async () => {
  const { permissions } = await openScanner({ permissionStatus: 'denied' });

  await pressButton('Open Settings');

  expect(permissions.getSettingsOpenCount()).toBe(1);
});

test('the camera starts on return from Settings with the permission granted', async () => {
  const { appState, permissions, scanner } = await openScanner({ permissionStatus: 'denied' });
  permissions.setStatus('camera', 'granted');

  await act(async () => appState.setActive(true));

  expect(scanner.isCameraRunning()).toBe(true);
});

test('a failed camera can be started again', async () => {
  const { scanner } = await openScanner();
  act(() => scanner.failCamera());

  await pressButton('Try again');

  expect(scanner.isCameraRunning()).toBe(true);
});
