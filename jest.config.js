const { availableParallelism } = require('node:os');

// The time zone of the device in every test, whatever the machine is set to.
process.env.TZ = 'Europe/Lisbon';
// Without it, axios uses Expo's mocked fetch and never reaches the server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'country-to-currency',
  'immer',
  'react-redux',
  'redux-remember',
];

/** Of the screens, only Class Detail and the class form behave differently on Android. */
const PLATFORM_NEUTRAL_TEST_PATTERN = '/test/screens/(?!classDetail|classForm)';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/server/'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
    transform: { '\\.svg$': '<rootDir>/test/support/svgTransformer.js' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [
    createProject('ios'),
    { ...createProject('android'), testPathIgnorePatterns: [PLATFORM_NEUTRAL_TEST_PATTERN] },
  ],
  globalSetup: '<rootDir>/test/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/support/globalTeardown.ts',
  // Each worker has a server, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(4, availableParallelism()),
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 120_000,
};
