/* eslint-env jest */
import { setTimeout as sleep } from 'node:timers/promises';
import { act, configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

// The default of 1 s is shorter than the first render of a screen on a slow machine.
configure({ asyncUtilTimeout: 15_000 });

// A closing sheet has a 200 ms timer that unmounting does not cancel. After the environment's
// teardown it would throw, and fail a test of the next file.
afterAll(() => sleep(250));

// @react-navigation/stack causes this warning on import, once in every file of screen tests.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...details);
  }
};

// The preset ends a native animation outside `act`, which warns after each screen transition.
NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(
  (_animationId, _nodeTag, _config, onEnd) => {
    setTimeout(() => act(() => onEnd({ finished: true })), 16);
  },
);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's Modal never calls `onDismiss`, which iOS does once `visible` is false.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const PresetModal = require('@react-native/jest-preset/jest/mocks/Modal').default;
  class DismissingModal extends PresetModal {
    componentDidUpdate(previousProps) {
      if (previousProps.visible && !this.props.visible) {
        this.props.onDismiss();
      }
    }
  }
  return { __esModule: true, default: DismissingModal };
});
