import fc from 'fast-check';
import { expect, test } from 'vitest';

import { NO_ACCOUNT, SEQUENCE_PER_MS } from '../../../core/db/tables/forum';
import { INDEX_JOB } from '../routes';
import { deletePost, storePosts, updatePost } from '../storage/posts';
import { selectPost, selectThread } from '../storage/queries';
import { storeThread, updateThread } from '../storage/threads';
import { allPages, change, drained, forumCommunity, itemsOf, pageOf, start } from './scene';

const LONG_AGO = Date.UTC(2025, 0, 1);
const postAt = (createdAt, authorId, body, rest = {}) => ({
  createdAt,
  sequence: createdAt * SEQUENCE_PER_MS,
  authorId,
  text: { body, format: 'bbcode', tree: null },
  ...rest,
});

test("another source's board holds guests' posts and ready trees, under that source's rights", async () => {
  const community = await forumCommunity();
  const [ann, ada] = [await community.member('Ann'), await community.admin('Ada')];
  const [general] = await itemsOf(ada, '/forum/categories');
  const boards = new Map([['site:2', { ...general, id: 'site:2', onWebsite: true }]]);
  community.api.gate.boardSources.push(({ id }) => (id === ann.id ? boards : new Map()));
  const socket = await ann.connect();
  const guest = { authorId: NO_ACCOUNT, guestName: 'Visitor' };
  const tree = [
    'Hello ',
    { type: 'smiley', text: ':)', url: null },
    { type: 'website', url: 'https://example.com/' },
  ];
  const text = { body: 'Hello :) [hide]secret[/hide]', format: 'bbcode', tree };
  const { thread } = await community.services.store.write(async (tx) => {
    const empty = await storeThread(tx, {
      ...guest,
      categoryId: 'site:2',
      title: 'Old',
      externalId: '7',
    });
    return storePosts(tx, empty, [postAt(LONG_AGO, '', '', { ...guest, text, externalId: '70' })]);
  });

  expect(await pageOf(ann, thread)).toMatchObject({
    thread: { authorId: null, lastPosterName: 'Visitor' },
    items: [{ authorId: null, authorName: 'Visitor', tree }],
  });
  expect(await itemsOf(ann, '/forum/search?q=hello')).toMatchObject([{ body: 'Hello :)' }]);
  expect(await itemsOf(ann, '/forum/search?q=secret')).toEqual([]);
  expect((await ada.get(`/forum/threads/${thread.id}/posts`)).status).toBe(404);
  expect((await change(ann, thread, { categoryId: 'general' })).status).toBe(403);
  await drained(socket);
  expect(socket.heard('thread.changed')).toEqual([]);
});

test('a post that awaits approval exists for its author and moderators alone', async () => {
  const community = await forumCommunity();
  const [ann, bob, ada] = [
    await community.member('Ann'),
    await community.member('Bob'),
    await community.admin('Ada'),
  ];
  const thread = await start(bob, 'general');
  const members = [ann, bob, ada];
  const sockets = await Promise.all(members.map((member) => member.connect()));
  const { store } = community.services;
  const { posts } = await store.write(async (tx) =>
    storePosts(tx, await selectThread(tx.db, { id: Number(thread.id) }), [
      postAt(tx.now + 1, ann.id, 'Waiting', { pending: 1 }),
    ]),
  );
  const lengths = () =>
    Promise.all(members.map(async (member) => (await pageOf(member, thread)).items.length));
  expect(await lengths()).toEqual([2, 1, 2]);
  expect((await bob.get(`/forum/posts/${posts[0].id}`)).status).toBe(404);
  await Promise.all(sockets.map(drained));
  expect(sockets.map((socket) => socket.heard('thread.changed').length)).toEqual([1, 0, 1]);
  const approve = (member) => member.post(`/forum/posts/${posts[0].id}/approve`);
  expect([(await approve(ann)).status, (await approve(bob)).status]).toEqual([403, 404]);
  expect((await approve(ada)).body.pending).toBe(false);
  expect(await lengths()).toEqual([2, 2, 2]);
  expect((await itemsOf(ada, '/admin/audit'))[0].action).toBe('post.approve');
});

test('a phone learns which of the threads that it holds it may still read', async () => {
  const community = await forumCommunity();
  const [ann, ada] = [await community.member('Ann'), await community.admin('Ada')];
  const [open, closed] = [await start(ada, 'general'), await start(ada, 'pd')];
  const ask = (ids) => ann.get(`/forum/readable?ids=${ids}`);
  expect((await ask([open.id, closed.id, 999])).body).toEqual({ ids: [open.id] });
  expect((await ask(Array(101).fill(1))).status).toBe(400);
});

test(
  'after any writes in any order, every list agrees with the posts themselves',
  { timeout: 120_000 },
  async () => {
    const community = await forumCommunity();
    const [ann, bob] = [await community.member('Ann'), await community.member('Bob')];
    const { store, jobs } = community.services;
    const rowsOf = (db, table) => db.selectFrom(table).selectAll().orderBy('id').execute();
    const BOARDS = ['general', 'complaints', 'pd', 'general'];
    let stored = 0;

    async function apply(tx, [kind, one, other]) {
      const [threads, posts] = [await rowsOf(tx.db, 'threads'), await rowsOf(tx.db, 'posts')];
      const [thread, picked] = [threads[one % threads.length], posts[other % posts.length]];
      const post = picked && (await selectPost(tx.db, picked));
      const authorId = other % 2 ? ann.id : bob.id;
      const fresh = () =>
        postAt(LONG_AGO + other * 10_000 + stored++, authorId, 'word', {
          pending: +(one % 5 === 0),
        });
      const categoryId = BOARDS[other % 4];
      if (kind === 'start' || !thread)
        return storePosts(
          tx,
          await storeThread(tx, { categoryId: BOARDS[one % 4], title: 'Title', authorId }),
          [fresh()],
        );
      if (kind === 'reply') return storePosts(tx, thread, [fresh(), fresh()]);
      if (kind === 'move thread') return updateThread(tx, thread, { categoryId });
      if (kind === 'hide thread')
        return updateThread(tx, thread, { hiddenBy: one % 3 ? null : 'x' });
      if (kind === 'move') return updatePost(tx, post, { threadId: thread.id });
      if (kind === 'hide') return updatePost(tx, post, { hiddenBy: post.hiddenBy ? null : 'x' });
      if (kind === 'approve') return updatePost(tx, post, { pending: 1 - post.pending });
      return deletePost(tx, post);
    }

    const kind = fc.constantFrom(
      'start',
      'start',
      'reply',
      'move thread',
      'hide thread',
      'move',
      'hide',
      'approve',
      'delete',
    );
    const steps = fc.array(fc.tuple(kind, fc.nat(999), fc.nat(999)), {
      minLength: 8,
      maxLength: 20,
    });
    const ids = (rows) => rows.map(({ id }) => Number(id));
    const property = fc.asyncProperty(steps, async (actions) => {
      for (const action of actions) await store.write((tx) => apply(tx, action));
      await jobs.run(INDEX_JOB);
      const posts = (await rowsOf(store.db, 'posts')).sort((a, b) => b.sequence - a.sequence);
      const approvedIn = ({ id }) => posts.filter((post) => post.threadId === id && !post.pending);
      const open = (await rowsOf(store.db, 'threads')).filter(
        (thread) =>
          !thread.hiddenBy &&
          approvedIn(thread).length > 0 &&
          (thread.categoryId === 'general' ||
            (thread.categoryId === 'complaints' && thread.authorId === ann.id)),
      );
      const visible = posts.filter(
        (post) => ids(open).includes(post.threadId) && !post.pending && !post.hiddenBy,
      );
      expect(ids(await itemsOf(ann, '/forum/recent'))).toEqual(ids(visible.slice(0, 30)));
      expect(ids(await allPages(ann, '/forum/search?q=word'))).toEqual(ids(visible));
      for (const { id, threadCount } of await itemsOf(ann, '/forum/categories'))
        expect(threadCount).toBe(open.filter(({ categoryId }) => categoryId === id).length);
      for (const thread of open.slice(0, 3)) {
        const given = posts.filter(
          (post) => post.threadId === thread.id && (!post.pending || post.authorId === ann.id),
        );
        const page = await pageOf(ann, thread);
        expect(ids(page.items)).toEqual(ids(given).reverse().slice(0, 20));
        expect(page.thread.postCount).toBe(approvedIn(thread).length);
      }
    });
    await fc.assert(property, { seed: 15, numRuns: 25, endOnFailure: true });
  },
);

test("recent posts are a member's newest, however many newer ones they cannot read", async () => {
  const community = await forumCommunity();
  const [ann, ada] = [await community.member('Ann'), await community.admin('Ada')];
  let written = 0;
  const write = (categoryId, count) =>
    community.services.store.write(async (tx) => {
      const thread = await storeThread(tx, { categoryId, title: 'A title', authorId: ada.id });
      const posts = Array.from({ length: count }, () =>
        postAt(LONG_AGO + ++written, ada.id, `Post ${written}`),
      );
      await storePosts(tx, thread, posts);
    });
  const newest = Array.from({ length: 30 }, (_, n) => `Post ${40 - n}`);

  await write('general', 40);
  for (const count of [100, 180, 100]) {
    await write('pd', count);
    expect((await itemsOf(ann, '/forum/recent')).map(({ body }) => body)).toEqual(newest);
  }
});
