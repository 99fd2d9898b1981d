/* eslint-env jest */
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';

// The default of 1 s is shorter than the first render of a screen on a slow machine.
configure({ asyncUtilTimeout: 15_000 });

// The automatic cleanup yields to the event loop first, so due timers would render outside `act`.
afterEach(cleanupAsync);

// @react-navigation/stack causes this warning on import, once in every file of screen tests.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...details);
  }
};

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
