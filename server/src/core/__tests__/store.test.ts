import { expect, test } from 'vitest';

import { testCommunity } from '../../testing/test-community';

test('the suite runs on the database that its project is named for', async ({ task, skip }) => {
  skip(task.file.projectName !== 'postgres');
  expect((await testCommunity()).services.store.dialect).toBe('postgres');
});
