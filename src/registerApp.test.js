// Runs in the Jest projects `app` (iOS) and `android`.
import { render, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { findButton, pressButton } from '../dev/testing/buttons';
import { installNativeModuleStubs } from '../dev/testing/installNativeModuleStubs';

// Nitro's objects are created in C++.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({
      createDeviceFactory: () => new Promise(() => {}),
      thumbHashToBase64String() {},
      thumbhashFromBase64String() {},
    }),
  },
  getHostComponent: name => name,
}));
// Metro loads this package's `react-native` entry. Its `main` entry lacks a file.
jest.mock('react-native-nitro-image', () => require('react-native-nitro-image/src'));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

function renderRegisteredRoot() {
  const [, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();
  render(<Root />);
}

beforeAll(() => {
  installNativeModuleStubs();
  global.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  require('../index');
}, 300_000);

beforeEach(() => fetch.mockClear());

describe(`index.js on ${Platform.OS}`, () => {
  test('registers the component that the native projects start', () => {
    expect(registerComponent).toHaveBeenLastCalledWith('Constata', expect.any(Function));
  });

  test('starts on Welcome without a network request', async () => {
    renderRegisteredRoot();

    await findButton('Connect to my workspace');

    expect(fetch).not.toHaveBeenCalled();
  });

  test('a root that is mounted again does not reload the stored state', async () => {
    renderRegisteredRoot();
    await findButton('Connect to my workspace');
    screen.unmount();
    const getKeys = jest.spyOn(NativeModules.RNAsyncStorage, 'getKeys');

    renderRegisteredRoot();
    await findButton('Connect to my workspace');

    expect(getKeys).not.toHaveBeenCalled();
  });

  test('uses HTTPS even for an address typed with http://', async () => {
    const user = userEvent.setup();
    renderRegisteredRoot();

    await pressButton('Connect to my workspace');
    await user.paste(await screen.findByLabelText('Workspace address'), 'http://forms.example.ch');
    await pressButton('Continue');
    await screen.findByText('Workspace not found');

    expect(fetch).toHaveBeenCalledWith('https://forms.example.ch/api/instance', expect.anything());
  });
});
