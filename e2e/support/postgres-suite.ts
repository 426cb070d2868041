import type { TestProject } from 'vitest/node';

import { createPostgresTemplate } from '../../server/src/testing/database';
import { startPostgres } from './postgres';

/** Global setup that puts every `testCommunity()` of one Vitest project on PostgreSQL. */
export async function setup({ config }: TestProject) {
  const postgres = await startPostgres();
  config.env = {
    RPG_TEST_POSTGRES: postgres.url,
    RPG_TEST_TEMPLATE: await createPostgresTemplate(postgres.url),
  };
  return postgres.stop;
}
