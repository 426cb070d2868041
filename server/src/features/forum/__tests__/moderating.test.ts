import { expect, test } from 'vitest';

import {
  change,
  drained,
  forumCommunity,
  hide,
  itemsOf,
  pageOf,
  reply,
  start,
  tryToReply,
} from './scene';

async function scene() {
  const community = await forumCommunity();
  const [ann, ada] = [await community.member('Ann'), await community.admin('Ada')];
  const moe = await community.member('Moe', { groups: ['mods'] });
  return { community, ann, ada, moe, thread: await start(ann, 'general', 'Court day') };
}

const titlesOn = async (member, board = 'general') =>
  (await itemsOf(member, `/forum/categories/${board}/threads`)).map(({ title }) => title);

test('each thread tool is audited once, and undone by the same call', async () => {
  const { ann, ada, moe, thread } = await scene();
  const tools = { pinned: true, locked: true, hidden: true, categoryId: 'news', title: 'Closed' };
  expect((await change(moe, thread, tools)).body).toMatchObject(tools);
  await change(moe, thread, tools);
  const undoing = {
    pinned: false,
    locked: false,
    hidden: false,
    categoryId: 'general',
    title: 'Court day',
  };
  await change(moe, thread, undoing);
  expect((await pageOf(ann, thread)).thread).toEqual(thread);
  const entries = await itemsOf(ada, `/admin/audit?actorId=${moe.id}`);
  expect(
    entries
      .map(({ action }) => action.replace('thread.', ''))
      .reverse()
      .join(' '),
  ).toBe('pin lock hide move retitle unpin unlock restore move retitle');
});

test('a pinned thread comes first, and a locked one is changed by moderators alone', async () => {
  const { ann, moe, thread } = await scene();
  await start(ann, 'general', 'Newer');
  await change(moe, thread, { pinned: true, locked: true });
  expect(await titlesOn(ann)).toEqual(['Court day', 'Newer']);
  const post = `/forum/posts/${thread.firstPostId}`;
  for (const attempt of [
    tryToReply(ann, thread),
    ann.patch(post, { body: 'B' }),
    ann.delete(post),
    change(ann, thread, { title: 'Open' }),
  ])
    expect((await attempt).body.code).toBe('forum.threadLocked');
  expect((await tryToReply(moe, thread)).status).toBe(200);
});

test('a thread whose first post is hidden takes no replies until it is restored', async () => {
  const { ann, moe, thread } = await scene();
  await hide(moe, thread.firstPostId);
  expect(await titlesOn(ann)).toEqual(['Title removed']);
  expect((await tryToReply(ann, thread)).status).toBe(403);
  await hide(moe, thread.firstPostId, false);
  expect((await tryToReply(ann, thread)).status).toBe(200);
});

test('a hidden thread is listed for its moderators alone', async () => {
  const { ann, moe, thread } = await scene();
  await change(moe, thread, { hidden: true });
  expect([await titlesOn(ann), await titlesOn(moe)]).toEqual([[], ['Court day']]);
  expect((await ann.get(`/forum/threads/${thread.id}/posts`)).status).toBe(404);
  expect(await itemsOf(moe, '/forum/recent')).toEqual([]);
});

test("a board's moderator needs no permission, and acts only there and not on an admin's words", async () => {
  const { community, ada, thread } = await scene();
  const chief = await community.member('Chief', { groups: ['chiefs'] });
  const own = await start(await community.member('Cop', { groups: ['police'] }), 'pd-cases');
  expect((await hide(chief, own.firstPostId)).body.hidden).toBe(true);
  expect((await hide(chief, (await start(ada, 'pd')).firstPostId)).status).toBe(403);
  expect((await hide(chief, thread.firstPostId)).status).toBe(403);
  expect((await change(chief, thread, { locked: true })).status).toBe(403);
  expect((await change(chief, own, { categoryId: 'news' })).status).toBe(403);
});

test('a thread is not moved to a board that the moderator cannot read', async () => {
  const { moe, thread } = await scene();
  expect((await change(moe, thread, { categoryId: 'pd', locked: true })).status).toBe(404);
  expect((await pageOf(moe, thread)).thread).toMatchObject({
    categoryId: 'general',
    locked: false,
  });
});

test('open threads hear of a hidden post, without its text', async () => {
  const { ann, moe, thread } = await scene();
  const post = await reply(ann, thread, 'Rude');
  const socket = await ann.connect();
  await hide(moe, post.id);
  await drained(socket);
  expect(socket.heard('post.moderated')).toEqual([
    {
      post: { ...post, body: '', format: 'plain', hidden: true },
      threadTitle: 'Court day',
      titleHidden: false,
    },
  ]);
});

test('events reach exactly those who may read, and those who no longer may are told so', async () => {
  const { community, ann, ada } = await scene();
  const bob = await community.member('Bob');
  const sockets = [await ann.connect(), await bob.connect()];
  const thread = await start(ann, 'general');
  await change(ada, thread, { categoryId: 'complaints' });
  const post = await reply(ada, thread);
  await Promise.all(sockets.map(drained));
  const started = {
    categoryId: 'general',
    threadId: thread.id,
    change: 'post',
    postId: thread.firstPostId,
  };
  expect(sockets.map((socket) => socket.heard('thread.changed'))).toEqual([
    [
      started,
      { ...started, categoryId: 'complaints', change: 'thread', postId: null },
      { ...started, categoryId: 'complaints', postId: post.id },
    ],
    [started],
  ]);
  expect(sockets.map((socket) => socket.heard('thread.removed'))).toEqual([
    [],
    [{ threadId: thread.id }],
  ]);
});

test("deleting a reported post leaves the report with its board's moderators", async () => {
  const { ann, ada, moe, thread } = await scene();
  const post = await reply(ann, thread, 'Rude');
  const subject = { kind: 'post', id: post.id };
  expect((await ada.post('/reports', { subject, reason: 'spam', clientKey: 'a' })).status).toBe(
    200,
  );
  await ann.delete(`/forum/posts/${post.id}`);
  expect(await itemsOf(moe, '/admin/reports')).toMatchObject([{ reports: [{ text: 'Rude' }] }]);
  await change(ada, thread, { categoryId: 'pd' });
  expect(await itemsOf(moe, '/admin/reports')).toEqual([]);
});
