import { defineConfig } from 'vitest/config';

const inProcess = {
  // Loading the server anew for each file would take longer than the tests.
  isolate: false,
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 10_000 } },
};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{contract,server,bench,scripts,bridges}/**/__tests__/**/*.test.ts'],
          ...inProcess,
        },
      },
      {
        test: {
          name: 'postgres',
          include: ['server/**/__tests__/**/*.test.ts'],
          // They know no database.
          exclude: ['server/src/links/**'],
          globalSetup: 'e2e/support/postgres-suite.ts',
          ...inProcess,
        },
      },
      {
        test: {
          name: 'system',
          include: ['e2e/**/*.test.ts'],
          exclude: ['e2e/phpbb/**'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 15_000 } },
        },
      },
      {
        test: {
          name: 'phpbb',
          include: ['e2e/phpbb/**/*.test.ts'],
          globalSetup: 'e2e/phpbb/support/set-up.ts',
          // They share one board and its settings.
          fileParallelism: false,
          testTimeout: 300_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
