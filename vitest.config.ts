import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** The short files go last, so that no worker idles while another finishes a long one. */
class SystemTestsFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const rank = ({ project }: TestSpecification) => Number(project.name !== 'system');
    return (await super.sort(files)).sort((left, right) => rank(left) - rank(right));
  }
}

const inProcess = {
  // Loading the server anew for each file would take longer than the tests.
  isolate: false,
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 10_000 } },
};

export default defineConfig({
  test: {
    sequence: { sequencer: SystemTestsFirst },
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
          // They know no database, or start their servers on SQLite.
          exclude: ['server/src/links/**', 'server/src/cli/__tests__/commands.test.ts'],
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
