import { expect, test } from 'vitest';

import { testCommunity } from '../../../testing/test-community';
import { createLog } from '../../../core/log';
import { openServices } from '../../../core/services';

async function annHasWritten() {
  const community = await testCommunity();
  const [ann, bob] = [await community.member('Ann'), await community.member('Bob')];
  const opening = { title: 'Harbour', body: 'Hello', clientKey: 'a' };
  const { body: thread } = await ann.post('/forum/categories/general/threads', opening);
  await (
    await ann.connect()
  ).ask('message.send', { channel: 'public', text: 'Hi', clientKey: 'b' });

  const lists = [
    '/chat/public/messages',
    '/forum/recent',
    '/forum/categories/general/threads',
    `/forum/threads/${thread.id}/posts`,
  ];
  async function namesShown() {
    const pages = await Promise.all(lists.map((path) => bob.get(path)));
    return [...new Set(pages.map(({ body }) => body.items[0].authorName))];
  }
  expect(await namesShown()).toEqual(['Ann']);
  return { community, ann, namesShown };
}

test('every list shows a new username at once, however often it changes', async () => {
  const { community, namesShown } = await annHasWritten();
  for (let n = 1; n <= 12; n++) {
    await Promise.all([namesShown(), community.account('Ann', { username: `Ann${n}` })]);
    expect(await namesShown()).toEqual([`Ann${n}`]);
  }
});

test('every list shows at once a username that another process changed', async () => {
  const { community, ann, namesShown } = await annHasWritten();
  const { dir, env } = community;
  const other = await openServices({ dir, env, log: createLog('silent') });
  await other.store.write(({ db }) =>
    db.updateTable('users').set({ username: 'Anna' }).where('id', '=', ann.id).execute(),
  );
  await other.close();
  expect(await namesShown()).toEqual(['Anna']);
});
