const PROCESS_TIME_ZONES = [
  'UTC',
  'America/Los_Angeles',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Pacific/Auckland',
];
const TIME_ZONE_TEST = '<rootDir>/test/unit/timeZones.test.js';

// These packages publish JSX, Flow or ES modules, which Node cannot load untransformed.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(android|build|ios|server)/'],
  transform: { '\\.[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/jest/failOnConsoleError.js'],
};

const appProject = {
  ...sharedOptions,
  displayName: 'app',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/{unit,screens}/**/*.test.{js,jsx}'],
  testPathIgnorePatterns: [TIME_ZONE_TEST],
  transform: {
    ...sharedOptions.transform,
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/support/jest/mockSafeArea.js',
  ],
  setupFilesAfterEnv: [
    ...sharedOptions.setupFilesAfterEnv,
    '<rootDir>/test/support/jest/configureTestingLibrary.js',
  ],
};

const contractProject = {
  ...sharedOptions,
  displayName: 'contract',
  testMatch: ['<rootDir>/test/contract/**/*.test.js'],
  globalSetup: '<rootDir>/test/support/contract/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/contract/globalTeardown.js',
};

const timeZoneProjects = PROCESS_TIME_ZONES.map(timeZone => ({
  ...sharedOptions,
  displayName: `TZ=${timeZone}`,
  testMatch: [TIME_ZONE_TEST],
  testEnvironment: '<rootDir>/test/support/jest/TimeZoneEnvironment.js',
  testEnvironmentOptions: { timeZone },
}));

module.exports = {
  projects: [appProject, contractProject, ...timeZoneProjects],
  // The first test of a file also transforms the modules that load lazily.
  testTimeout: 120000,
};
