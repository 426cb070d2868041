import { expect, test } from 'vitest';

import { testCommunity } from '../server/src/testing/test-community';
import { startInstance } from './support/instance';

test('a server with a heap of 160 MB outlives the largest batches that fit in a request', async () => {
  const community = await testCommunity();
  await community.pause();
  const env = { ...community.env, NODE_OPTIONS: '--max-old-space-size=160' };
  await startInstance({ ...community, env }, community.port);
  const send = async (records) => {
    const response = await fetch(`${community.url}/ingest/characters`, {
      method: 'PUT',
      headers: { ...community.ingest.headers, 'content-type': 'application/json' },
      body: `{"asOf":"${new Date().toISOString()}","characters":[${records}{}]}`,
    });
    return response.status;
  };

  expect(await send('{},'.repeat(5_000_000))).toBe(413);
  // Just within the limits, so it is parsed, and its records are refused one by one.
  expect(await send(`{"x":[${'{},'.repeat(45)}${'1.5,'.repeat(145)}0]},`.repeat(4999))).toBe(200);
  expect((await fetch(`${community.url}/health`)).status).toBe(200);
});
