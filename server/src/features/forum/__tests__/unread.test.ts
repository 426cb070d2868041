import { expect, test } from 'vitest';

import { allPages, drained, forumCommunity, itemsOf, pageOf, reply, start } from './scene';

async function scene() {
  const community = await forumCommunity();
  const police = { groups: ['police'] };
  return {
    community,
    ann: await community.member('Ann', police),
    bob: await community.member('Bob', police),
  };
}

const markRead = (member, thread, throughId) =>
  member.post(`/forum/threads/${thread.id}/read`, { throughId });
const unreadBoards = async (member) =>
  (await itemsOf(member, '/forum/categories')).filter(({ unread }) => unread).map(({ id }) => id);

test('a thread opens at its first unread post, on every device, and the mark never moves back', async () => {
  const { community, ann, bob } = await scene();
  const thread = await start(ann, 'general');
  const posts = [];
  while (posts.length < 42) posts.push(await reply(ann, thread));
  const tablet = await community.signIn('Bob');
  const socket = await tablet.connect();
  const place = async () => {
    const page = await pageOf(tablet, thread, '?post=unread');
    return [page.page, page.firstUnreadId, page.thread.unread];
  };
  expect(await place()).toEqual([1, thread.firstPostId, true]);
  await markRead(bob, thread, posts[18].id);
  await markRead(bob, thread, posts[3].id);
  expect(await place()).toEqual([2, posts[19].id, true]);
  await markRead(bob, thread, posts[41].id);
  expect(await place()).toEqual([3, null, false]);
  await drained(socket);
  expect(socket.heard('forum.read')).toEqual([{ threadId: thread.id }, { threadId: thread.id }]);
  expect(await itemsOf(ann, '/forum/unread')).toEqual([]);
  expect((await markRead(bob, await start(ann, 'general'), posts[0].id)).status).toBe(404);
});

test('a board is unread with those below it, until it or everything is marked', async () => {
  const { ann, bob } = await scene();
  const thread = await start(ann, 'pd-cases');
  await start(ann, 'general');
  expect(await unreadBoards(bob)).toEqual(['general', 'pd', 'pd-cases']);
  await bob.post('/forum/read', { categoryId: 'pd' });
  expect(await unreadBoards(bob)).toEqual(['general']);
  await bob.post('/forum/read', {});
  expect(await unreadBoards(bob)).toEqual([]);
  const post = await reply(ann, thread);
  expect(await unreadBoards(bob)).toEqual(['pd', 'pd-cases']);
  expect((await pageOf(bob, thread)).firstUnreadId).toBe(post.id);
});

test('what was posted before a member registered counts as read', async () => {
  const { community, ann } = await scene();
  await start(ann, 'general');
  community.clock.advance(1000);
  const registeredAt = new Date(community.clock.now()).toISOString();
  expect(await unreadBoards(await community.member('New', { registeredAt }))).toEqual([]);
});

test('the Unread list pages through the followed threads and then the rest, each once', async () => {
  const { ann, bob } = await scene();
  const ids = [];
  while (ids.length < 43) ids.unshift((await start(ann, ids.length % 2 ? 'general' : 'pd')).id);
  const followed = [];
  for (const count of [0, 3, 19, 20, 21, 40]) {
    while (followed.length < count) {
      followed.unshift(ids.at(-1 - followed.length));
      await bob.put(`/forum/threads/${followed[0]}/following`, { following: true });
    }
    expect(
      (await allPages(bob, '/forum/unread')).map(({ id, following }) => [id, following]),
    ).toEqual([
      ...followed.map((id) => [id, true]),
      ...ids.slice(0, ids.length - count).map((id) => [id, false]),
    ]);
  }
});
