import { render } from '@testing-library/react-native';
import { createFakeAdapters } from '../dev/fakes/createFakeAdapters';
import { createFakeInstance } from '../dev/fakes/createFakeInstance';
import { findButton, pressButton } from '../dev/testing/buttons';
import { App } from './App';
import { createServices } from './services/createServices';

test('a failed start can be retried', async () => {
  const services = createServices(createFakeAdapters({ instance: createFakeInstance() }));
  jest.spyOn(services, 'start').mockRejectedValueOnce(new Error('Storage is locked'));
  // React prints every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(<App services={services} />);

  await pressButton('Try again');

  expect(await findButton('Connect to my workspace')).toBeOnTheScreen();
});
