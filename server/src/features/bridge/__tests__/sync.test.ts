import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { DAY } from '../../../core/clock';
import { type Action, RESULTS } from '../../../links/bridge/protocol';
import { followWebsite, syncWebsite } from '../../../testing/linked-community';
import { testCommunity } from '../../../testing/test-community';
import { testWebsite } from '../../../testing/website/test-website';
import { format, sourceOf } from '../../../testing/website/text';
import { eraseMember } from '../../erasure/actions';
import { itemsOf } from '../../forum/__tests__/scene';
import { acceptPurge } from '../../website/halt';
import { bridgeOf } from '../bridge';
import { mirrorRecords } from '../sync/answers';
import { CHECK_JOB, MARKS_JOB } from '../sync/jobs';
import { checkMirror, LONGEST_REST } from '../sync/rounds';
import { POSTS, writeToForum } from '../threads/collections';
import {
  bodiesIn,
  bridgeReport,
  linkedScene,
  postsIn,
  secondsAgo,
  threadsOn,
  threadTitled,
  titlesOn,
  websiteBoards,
} from './linked-scene';

const inboxOf = async (member) => (await itemsOf(member, '/notifications')).map(({ body }) => body);
const found = async (member, word) => (await itemsOf(member, `/forum/search?q=${word}`)).length;

test('the import goes newest first, shows its progress, and goes on after a restart', async () => {
  const website = await testWebsite();
  const board = website.addBoard();
  const [ann, bob] = [website.addMember('Ann'), website.addMember('Bob')];
  const { id } = website.addThread(ann, board, 'Old', 'first', { createdAt: secondsAgo(90) });
  website.state.accounts.get(ann.accountId)!.marks.threads[id] = secondsAgo(0);
  website.state.lastIds.posts = 2500;
  website.addPost(bob, website.addThread(ann, board, 'New').id);
  website.state.changes = [];
  website.state.limits.pageSize = 1;
  const failOldBlock = (run) => {
    website.intercept('posts', failOldBlock);
    return website.requests.at(-1).to < 1000 ? undefined : run();
  };
  website.intercept('posts', failOldBlock);

  const community = await testCommunity({ settings: website.settings });
  await syncWebsite(community);
  const [member, admin] = [await community.signIn('Ann'), await community.admin('AppAdmin')];
  expect(await titlesOn(member, board)).toEqual(['New']);
  expect((await bridgeReport(admin)).imported).toBeGreaterThan(0);

  await community.pause();
  website.intercept('posts', (run) => run());
  website.requests.length = 0;
  await community.restart();
  await syncWebsite(community);
  expect(await threadsOn(member, board)).toMatchObject([
    { title: 'New', unread: true, postCount: 2 },
    { title: 'Old', unread: false },
  ]);
  expect(website.requests.filter(({ action, to }) => action === 'posts' && to > 1000)).toEqual([]);
  expect(await bridgeReport(admin)).toMatchObject({ state: 'working', imported: null });
  expect(await inboxOf(member)).toEqual([]);
});

test("threads stand in the website's order, with polls, guests, and links that open here", async () => {
  const { app, board } = await linkedScene(({ website, board, ann }) => {
    const add = (title, pin, where = board) =>
      website.changeThread(website.addThread(ann, where, title).id, { pin });
    const early = add('Early announcement', 'announcement');
    add('Everywhere', 'global', website.addBoard());
    const secret = add('Staff only', 'global', website.addBoard({ rights: [] }));
    add('Sticky', 'sticky');
    const links = [early, secret].map(
      ({ id }) => `[url=${website.url}viewtopic.php?t=${id}]x[/url]`,
    );
    const { id } = website.addThread(
      'Visitor',
      board,
      'Plain',
      `[quote="Ann" post_id=1]q[/quote]${links.join('')}`,
    );
    website.changeThread(id, { poll: { question: format('Why?'), options: [format('Because')] } });
    website.addPost(website.addMember('Idle', { active: false }), early.id);
  });
  const threads = await threadsOn(app.bob, board);
  expect(threads.map(({ title }) => title)).toEqual([
    'Everywhere',
    'Early announcement',
    'Sticky',
    'Plain',
  ]);
  expect(threads[1]).toMatchObject({ lastPosterName: 'Idle', lastPosterId: '5' });
  const [post] = await postsIn(app.bob, board, 'Plain');
  expect(post).toMatchObject({ authorId: null, authorName: 'Visitor' });
  expect(post.tree).toMatchObject([
    { children: ['Why?'] },
    { items: [['Because']] },
    { type: 'website' },
    { type: 'rule' },
    { type: 'quote', postId: threads[1].firstPostId },
    { type: 'link', path: `/thread/${threads[1].id}` },
    { type: 'link' },
  ]);
  expect(post.tree.at(-1).path).toBeUndefined();
});

test('a reply reaches an open app and notifies the last poster, once it is public and if it is fresh', async () => {
  const { website, community, app, board, ann, bob } = await linkedScene();
  const socket = await app.ann.connect();
  const { id } = website.addThread(ann, board, 'Topic', 'Text', {
    createdAt: secondsAgo((5 * DAY) / 1000),
  });
  website.addPost(bob, id, 'Too old', { createdAt: secondsAgo((4 * DAY) / 1000) });
  website.addPost(ann, id, 'To Bob');
  const waiting = website.addPost(bob, id, 'To Ann', { state: 'pending' });
  await followWebsite(community);
  expect([await inboxOf(app.ann), await inboxOf(app.bob)]).toEqual([[], ['To Bob']]);
  await vi.waitFor(() => expect(socket.heard('thread.changed')).not.toEqual([]));

  website.changePost(waiting.id, { state: 'visible' });
  await followWebsite(community);
  expect(await inboxOf(app.ann)).toEqual(['To Ann']);
  website.removePost(waiting.id);
  await followWebsite(community);
  expect([await inboxOf(app.ann), website.state.changes]).toEqual([[], []]);
});

test('an entry stays on the website until its change is stored', async () => {
  const { website, community, app, board, ann } = await linkedScene();
  website.dropAnswer('posts');
  website.addThread(ann, board, 'Topic');
  await followWebsite(community);
  await followWebsite(community);
  expect(await titlesOn(app.bob, board)).toEqual(['Topic']);
});

test('a slow answer neither undoes a later one nor brings back what was deleted', async () => {
  const { website, community, app, board, ann } = await linkedScene(({ website, board, ann }) => {
    website.addPost(ann, website.addThread(ann, board, 'Topic', 'Before').id, 'Doomed');
  });
  const bridge = bridgeOf(community.services)!;
  website.intercept('posts', async (run) => {
    const early = run();
    const { revision } = website.state.posts.get(1)!;
    await writeToForum(bridge, 'editPost', { ...ann, postId: 1, body: 'After', revision });
    await writeToForum(bridge, 'deletePost', { ...ann, postId: 2 });
    website.state.changes = [];
    return early;
  });
  await mirrorRecords(bridge, POSTS, [1, 2]);
  expect(await bodiesIn(app.bob, board, 'Topic')).toEqual(['After']);

  website.intercept('createPost', async (run) => {
    const early = run();
    website.changePost(3, { body: 'Moderated' });
    await followWebsite(community);
    return early;
  });
  await writeToForum(bridge, 'createPost', {
    ...ann,
    threadId: 1,
    body: 'Rude',
    clientKey: randomUUID(),
  });
  expect(await bodiesIn(app.bob, board, 'Topic')).toEqual(['After', 'Moderated']);
});

test('checksums find what raised no entry, and a mass disappearance halts', async () => {
  const { website, community, app, board } = await linkedScene(({ website, board, ann }) => {
    const { id } = website.addThread(ann, board, 'Topic', 'Before');
    // Few enough in each block to pass, if the blocks were judged one by one.
    for (let index = 0; index < 11; index++) {
      website.state.lastIds.posts += 5000;
      website.addPost(ann, id);
    }
  });
  const admin = await community.admin('AppAdmin');
  const wholeRound = async () => {
    for (let step = 0; step < 3; step++) await community.services.jobs.run(CHECK_JOB);
  };
  const { posts, threads } = website.state;
  posts.get(1)!.text = format('After');
  threads.get(1)!.title = 'Renamed';
  posts.delete(5002);
  await wholeRound();
  expect(await bodiesIn(app.bob, board, 'Renamed')).toEqual([
    'After',
    ...Array(10).fill('A reply'),
  ]);

  for (const id of posts.keys()) if (id > 1) posts.delete(id);
  await wholeRound();
  expect(await bodiesIn(app.bob, board, 'Renamed')).toHaveLength(11);
  expect((await bridgeReport(admin)).lastError).toContain('10 of 11 posts');
  expect(await inboxOf(admin)).toHaveLength(1);

  await community.services.store.write(acceptPurge);
  await wholeRound();
  expect(await bodiesIn(app.bob, board, 'Renamed')).toEqual(['After']);
  expect((await bridgeReport(admin)).state).toBe('working');
});

test('a later censor or tag applies to old posts, their titles and search', async () => {
  const { website, community, app, board } = await linkedScene(({ website, board, ann }) => {
    const content = '<r>darn <VIP>treasure</VIP></r>';
    website.addThread(ann, board, 'Oh darn', '', { text: { format: 'textformatter', content } });
  });
  expect([await found(app.bob, 'darn'), await found(app.bob, 'treasure')]).toEqual([1, 0]);
  website.configure({ censors: [{ word: 'darn', replacement: 'dear' }] });
  community.setSettings({
    website: { bridge: { ...website.settings.website.bridge, tags: { vip: 'text' } } },
  });
  await syncWebsite(community);
  expect(await bodiesIn(app.bob, board, 'Oh dear')).toEqual(['dear treasure']);
  expect([await found(app.bob, 'darn'), await found(app.bob, 'treasure')]).toEqual([0, 1]);
});

test('read marks travel both ways, and wait while the website is away', async () => {
  const { website, community, app, board, ann, bob } = await linkedScene(
    ({ website, board, ann, bob }) => {
      for (const age of [300, 200, 100])
        website.addThread(bob, board, `Age ${age}`, 'Text', { createdAt: secondsAgo(age) });
      website.state.accounts.get(ann.accountId).marks.everything = secondsAgo(250);
    },
  );
  const unread = async () => (await itemsOf(app.ann, '/forum/unread')).map(({ title }) => title);
  const marksOf = ({ accountId }) => website.state.accounts.get(accountId)!.marks;
  expect(await unread()).toEqual(['Age 100', 'Age 200']);
  marksOf(ann).threads[3] = website.state.posts.get(3)!.createdAt;
  website.state.note('readMarks', ann.accountId);
  await followWebsite(community);
  expect(await unread()).toEqual(['Age 200']);

  website.goDown();
  const thread = await threadTitled(app.ann, board, 'Age 200');
  await app.ann.post(`/forum/threads/${thread.id}/read`, { throughId: thread.lastPostId });
  await app.bob.post('/forum/read', {});
  await community.services.jobs.run(MARKS_JOB);
  website.comeBack();
  await community.services.jobs.run(MARKS_JOB);
  expect(marksOf(ann).threads[2]).toBe(website.state.posts.get(2)!.createdAt);
  expect(marksOf(bob).everything).toBe(website.state.posts.get(3)!.createdAt);
});

test('an erased member stays erased, even once the website shows their posts as a guest’s', async () => {
  const { website, community, app, board, ann } = await linkedScene(({ website, board, ann }) => {
    website.addThread(ann, board, 'Topic');
    website.state.accounts.get(ann.accountId).marks.threads = {
      1: secondsAgo(0),
      99: secondsAgo(0),
    };
  });
  const { store } = community.services;
  await eraseMember(store, ann.accountId, 'command');
  website.changeMember(ann, { rank: 'Captain' });
  website.state.note('readMarks', ann.accountId);
  await syncWebsite(community);
  website.removeMember(ann);
  await syncWebsite(community);
  expect(
    JSON.stringify([await threadsOn(app.bob, board), await postsIn(app.bob, board, 'Topic')]),
  ).not.toContain('Ann');
  for (const table of ['threadReads', 'boardReads', 'incomingReads'] as const)
    expect(
      await store.db.selectFrom(table).selectAll().where('userId', '=', ann.accountId).execute(),
    ).toEqual([]);
});

test('after random changes, with or without entries, the mirror equals the website', async () => {
  const { website, community, app, board, ann, bob } = await linkedScene();
  const boards = [board, website.addBoard()];
  const { posts, threads } = website.state;
  const steps = fc.sample(fc.tuple(fc.nat(), fc.nat(), fc.nat(), fc.nat()), {
    seed: 15,
    numRuns: 120,
    unbiased: true,
  });
  const pick = (items, by) => [...items][by % [...items].length];
  for (const [index, [kind, one, other, sync]] of steps.entries()) {
    const [post, thread] = [pick(posts.keys(), one), pick(threads.keys(), other)];
    const start = () =>
      website.addThread(ann, pick(boards, one), `Thread ${index}`, `Post ${index}`);
    const reply = () =>
      website.addPost(bob, thread, `Post ${index}`, { createdAt: secondsAgo(one % 3) });
    const actions = [
      start,
      reply,
      reply,
      () => website.changePost(post, { body: `Edit ${index}` }),
      () => website.changePost(post, { state: pick(['visible', 'pending', 'hidden'], other) }),
      () => website.changePost(post, { threadId: thread }),
      () => website.changePost(post, { createdAt: secondsAgo(other % 100) }),
      () => website.changeThread(thread, { boardId: pick(boards, one) }),
      () => website.removePost(post),
    ];
    pick(post ? actions : [start], kind)();
    if (sync % 16 === 0) await followWebsite(community);
    if (sync % 16 === 1) {
      website.state.changes = website.state.changes.filter(
        ({ kind, itemId }) => kind !== 'thread' && (kind !== 'post' || !posts.has(itemId)),
      );
      await syncWebsite(community);
    }
  }
  await syncWebsite(community);

  const stranger = await community.signIn(website.addMember('Cy').username);
  for (const boardId of boards) {
    const shown = [...threads.values()].filter(
      (thread) => thread.boardId === boardId && thread.state === 'visible',
    );
    expect((await titlesOn(stranger, boardId)).sort()).toEqual(
      shown.map(({ title }) => title).sort(),
    );
    for (const { id, title } of shown) {
      const visible = website.state.postsOf(id).filter(({ state }) => state === 'visible');
      expect(await bodiesIn(stranger, boardId, title)).toEqual(
        visible.map(({ text }) => sourceOf(text)),
      );
    }
  }
  expect((await Promise.all(boards.map((id) => threadsOn(app.mod, id)))).flat()).toHaveLength(
    threads.size,
  );
  expect(community.logged.filter(({ level }) => level >= 50)).toEqual([]);
});

test('a time beyond any calendar spoils no list, and an id that cannot be stored is named', async () => {
  const { website, community, app, ann, board } = await linkedScene();
  const admin = await community.admin('root');
  website.addThread(ann, board, 'Far ahead', 'Text', { createdAt: 2 ** 50, editedAt: 2 ** 50 });
  await followWebsite(community);
  expect(await itemsOf(app.bob, '/forum/recent')).toMatchObject([{ threadTitle: 'Far ahead' }]);

  website.addPost(ann, 1, 'Text', { author: { accountId: 'a\0', name: 'Ann' } });
  await followWebsite(community);
  expect(JSON.stringify(await bridgeReport(admin))).toContain('posts.0.author.accountId');
});

test('the import and the rounds leap over ids that nobody has, at their usual pace', async () => {
  const { website, community, app, board } = await linkedScene(({ website, board, ann }) => {
    const { id } = website.addThread(ann, board, 'Topic', 'Low', { createdAt: secondsAgo(9) });
    for (const lastId of [1_000_000_000, 2_000_000_000]) {
      website.state.lastIds.posts = lastId;
      website.addPost(ann, id, `After ${lastId}`);
    }
  });
  expect(await bodiesIn(app.bob, board, 'Topic')).toHaveLength(3);

  // Only the mirror still knows of the block in the middle.
  website.state.posts.delete(1_000_000_001);
  website.state.posts.get(1)!.text = format('Changed');
  const bridge = bridgeOf(community.services)!;
  for (let step = 0; step < 3; step++) expect((await checkMirror(bridge)).rest).toBe(LONGEST_REST);
  expect(await bodiesIn(app.bob, board, 'Topic')).toEqual(['Changed', 'After 2000000000']);
});

test('of a record that an answer lists twice, the last one counts', async () => {
  const { website, community, app, board, ann, bob } = await linkedScene();
  const older = (item) => (item?.title ? { ...item, title: 'Older' } : item);
  const twice = (name, value) =>
    Array.isArray(value) && name !== 'checksums' ? [...value.map(older), ...value] : value;
  for (const action of Object.keys(RESULTS) as Action[]) {
    website.intercept(action, function repeat(run) {
      website.intercept(action, repeat);
      return JSON.parse(JSON.stringify(run(), twice));
    });
  }
  website.state.groups.push({ id: '9', title: 'Pilots', colour: null, hidden: false });
  website.state.note('groups');
  website.addBoard({ title: 'Harbour' });
  const cy = website.addMember('Cy', { groups: ['9'] });
  website.addPost(cy, website.addThread(ann, board, 'Topic', 'First').id, 'Second');
  const message = { subject: 'Hello', body: 'Psst', clientKey: randomUUID() };
  website.actions.sendMessage({ ...ann, toAccountId: bob.accountId, ...message });

  await followWebsite(community);
  expect(website.state.changes).toEqual([]);
  await syncWebsite(community);
  expect((await websiteBoards(app.bob)).map(({ title }) => title)).toEqual(['Town', 'Harbour']);
  expect(await bodiesIn(app.bob, board, 'Topic')).toEqual(['First', 'Second']);
  expect(await itemsOf(app.bob, '/conversations')).toMatchObject([{ unread: 1 }]);
  expect(community.logged.filter(({ level }) => level >= 40)).toEqual([]);
});
