const ESBUILD_TRANSFORMER = '<rootDir>/dev/testing/jest/esbuildTransformer.cjs';
const ASSET_TRANSFORMER = require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js');
const REACT_NATIVE_PACKAGES =
  '[^/]*react-native|@[^/]+/react-native|@react-navigation|@rneui|@shopify';
const SERVER_TEST_PATTERNS = ['/functions/.*\\.test\\.js$', '[./](emulator|rules)\\.test\\.js$'];

const sharedOptions = {
  testEnvironment: '<rootDir>/dev/testing/jest/TimerCleanupEnvironment.cjs',
  // The preview's node_modules has react-native-web under the name react-native.
  modulePathIgnorePatterns: [
    '<rootDir>/.cache/',
    '<rootDir>/dev/preview/node_modules/',
    '<rootDir>/functions/dist/',
  ],
  transformIgnorePatterns: ['\\.cjs$'],
};

const nodeOptions = {
  ...sharedOptions,
  transform: { '\\.m?js$': ESBUILD_TRANSFORMER },
};

const reactNativeOptions = {
  ...sharedOptions,
  preset: '@react-native/jest-preset',
  // The conditions of the preset's own environment.
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    [`/node_modules/(?!${REACT_NATIVE_PACKAGES}).*\\.m?js$`]: ESBUILD_TRANSFORMER,
    '\\.(m?js|jsx|tsx?)$': 'babel-jest',
    '\\.ttf$': ASSET_TRANSFORMER,
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jest/setUpApp.js'],
};

module.exports = {
  testTimeout: 60_000,
  // A single process that runs every file grows to a heap of more than 2 GB.
  workerIdleMemoryLimit: '1GB',
  projects: [
    { ...nodeOptions, displayName: 'core', testMatch: ['<rootDir>/core/**/*.test.js'] },
    {
      ...reactNativeOptions,
      displayName: 'app',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', ...SERVER_TEST_PATTERNS],
    },
    {
      ...reactNativeOptions,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/src/registerApp.test.js'],
    },
    {
      ...nodeOptions,
      displayName: 'server',
      testRegex: SERVER_TEST_PATTERNS,
      resolver: '<rootDir>/dev/testing/jest/serverResolver.cjs',
      setupFiles: ['<rootDir>/dev/testing/jest/setUpServer.js'],
    },
  ],
};
