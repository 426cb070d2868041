const { dirname, join } = require('node:path');

const preset = require('jest-expo/jest-preset');

// These are published as ES modules only.
const ALSO_TRANSFORMED = 'd3-|internmap|@sentry|@shopify/flash-list';

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/src/**/__tests__/**/*.test.ts?(x)'],
  // With an empty cache, a file's first test also compiles the whole app and its libraries.
  testTimeout: 600_000,
  testSequencer: '<rootDir>/jest.sequencer.js',
  setupFiles: ['<rootDir>/src/testing/native-mocks.ts'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/set-up.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Its Node build, so that screens talk to a real server.
    '^axios$': join(dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs'),
  },
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ALSO_TRANSFORMED}|`),
  ),
};
