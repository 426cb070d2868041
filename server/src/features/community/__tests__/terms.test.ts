import { randomUUID } from 'node:crypto';

import { sendChat } from '@rpg/contract/chat';
import { expect, it } from 'vitest';

import { testCommunity } from '../../../testing/test-community';

it('holds writing until the terms are accepted, once, and only where there are terms', async () => {
  const community = await testCommunity();
  const ann = await community.member('ann');
  const socket = await ann.connect();
  const post = (member) =>
    member.post('/forum/categories/general/threads', {
      title: 'Convoy at nine',
      body: 'Bring fuel.',
      clientKey: randomUUID(),
    });
  expect((await post(ann)).status).toBe(200);

  community.setSettings({ termsUrl: 'https://example.org/terms' });
  const refusal = { error: 'forbidden', code: 'terms.notAccepted' };
  expect((await post(ann)).body).toMatchObject(refusal);
  const line = { channel: 'public', text: 'Hello', clientKey: randomUUID() };
  expect(await socket.ask(sendChat.event, line)).toMatchObject(refusal);
  expect((await ann.get('/me')).body.needsTerms).toBe(true);

  expect((await ann.post('/me/terms')).body.needsTerms).toBe(false);
  await community.account('ann', { rank: 'Synced again' });
  expect((await post(await community.signIn('ann'))).status).toBe(200);
  expect((await post(await community.member('bob'))).body).toMatchObject(refusal);
});
