import { expect, it } from 'vitest';

import { testCommunity } from '../../../testing/test-community';

const letter = { to: 'bob', text: 'Hello', clientKey: 'k' };

async function pair() {
  const community = await testCommunity();
  return [await community.member('ann'), await community.member('bob')];
}

it('names a stored send to its sender alone, and is too late to cancel it', async () => {
  const [ann, bob] = await pair();
  expect((await ann.get('/me/sends?clientKey=k')).body).toEqual({ id: null });
  const { id } = (await ann.post('/messages', letter)).body;

  expect((await ann.get('/me/sends?clientKey=k')).body).toEqual({ id });
  expect((await bob.get('/me/sends?clientKey=k')).body).toEqual({ id: null });
  expect((await ann.post('/me/sends/cancel', { clientKey: 'k' })).body).toEqual({ id });
  expect((await ann.post('/messages', letter)).body.id).toBe(id);
});

it('refuses a send that arrives after it was cancelled', async () => {
  const [ann, bob] = await pair();
  const cancel = () => ann.post('/me/sends/cancel', { clientKey: 'k' });
  expect((await cancel()).body).toEqual({ id: null });

  expect((await ann.post('/messages', letter)).status).toBe(409);
  expect((await cancel()).body).toEqual({ id: null });
  expect((await bob.get('/conversations')).body.items).toEqual([]);
});
