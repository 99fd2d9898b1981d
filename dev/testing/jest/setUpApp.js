/* eslint-env jest */
import { configure } from '@testing-library/react-native';

// The default of 1 s is shorter than the first render of a screen on a slow machine.
configure({ asyncUtilTimeout: 15_000 });

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
