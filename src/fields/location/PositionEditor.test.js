import { act, screen, waitFor } from '@testing-library/react-native';
import { findButton, pressButton } from '../../../dev/testing/buttons';
import { renderFormFill } from '../../../dev/testing/formFillHarness';

const POSITION = { lat: 47.3769, lon: 8.5417, accuracyM: 4 };

const renderPositionField = () => renderFormFill([{ id: 'site', type: 'gps' }]);

async function recordPosition(app) {
  await pressButton('Use my position');
  await screen.findByText('Finding your position…');
  app.adapters.geolocation.emitFix(POSITION);
}

test('the permission is not requested before the field is used', async () => {
  const { adapters } = await renderPositionField();

  expect(adapters.permissions.getRequestedNames()).toEqual([]);
});

test('a recorded position is shown with its accuracy', async () => {
  await recordPosition(await renderPositionField());

  expect(await screen.findByText('47.376900, 8.541700')).toBeVisible();
  expect(screen.getByText('Precise, ±4 m')).toBeVisible();
});

test('Undo restores a removed position', async () => {
  const app = await renderPositionField();
  await recordPosition(app);

  await pressButton('Remove position');
  await pressButton('Undo');

  expect(app.editor.getValue('site')).toEqual(POSITION);
});

test('the field is enabled again once the permission is granted in Settings', async () => {
  const app = await renderPositionField();
  app.adapters.permissions.setStatus('location', 'denied');
  await pressButton('Use my position');
  await pressButton('Open Settings');

  app.adapters.permissions.setStatus('location', 'granted');
  await act(async () => app.adapters.appState.setActive(true));

  expect(await findButton('Use my position')).toBeEnabled();
});

test('Submit waits for a position that is still being searched', async () => {
  const app = await renderPositionField();
  await pressButton('Use my position');
  await screen.findByText('Finding your position…');
  await pressButton('Submit');

  app.adapters.geolocation.emitFix(POSITION);

  await waitFor(() => expect(app.instance.getResponses()).toHaveLength(1));
  expect(app.instance.getResponses()[0].values.site).toEqual(POSITION);
});
