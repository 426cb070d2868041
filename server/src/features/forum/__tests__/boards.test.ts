import { expect, test } from 'vitest';

import {
  BOARDS,
  change,
  forumCommunity,
  GROUPS,
  hide,
  itemsOf,
  pageOf,
  reply,
  start,
  tryToReply,
  tryToStart,
} from './scene';

const boardsOf = (member) => itemsOf(member, '/forum/categories');
const idsOf = async (member) => (await boardsOf(member)).map(({ id }) => id);

test('each member gets the boards of their groups, with sub-boards under their parent', async () => {
  const community = await forumCommunity();
  const levelsOf = async (name, fields) =>
    (await (await community.member(name, fields)).get('/me')).body.boards;
  const open = { general: 'read', news: 'read', complaints: 'own' };
  expect(await levelsOf('Ann', {})).toEqual(open);
  expect(await levelsOf('Cop', { groups: ['police'] })).toEqual({
    ...open,
    pd: 'read',
    'pd-cases': 'read',
  });
  expect(await levelsOf('Chief', { groups: ['chiefs'] })).toEqual({
    ...open,
    pd: 'moderate',
    'pd-cases': 'moderate',
  });
  expect(await levelsOf('Moe', { groups: ['mods'] })).toEqual({
    general: 'moderate',
    news: 'moderate',
    complaints: 'own',
  });
  expect(await boardsOf(await community.admin('Ada'))).toMatchObject([
    { id: 'general', canModerate: true },
    { id: 'news', canPost: true },
    { id: 'pd', parentId: null },
    { id: 'pd-cases', parentId: 'pd', order: 4 },
    { id: 'complaints', template: 'Who:\nWhen:', canModerate: true },
  ]);
});

test('posting and replying follow their lists, and a sub-board is no more open than its parent', async () => {
  const community = await forumCommunity();
  community.writeFile('categories.yaml', `${BOARDS}- { id: old, title: Old, parent: news }`);
  const [ann, ada] = [await community.member('Ann'), await community.admin('Ada')];
  const moe = await community.member('Moe', { groups: ['mods'] });
  for (const board of ['news', 'old']) {
    const thread = await start(ada, board);
    expect((await tryToStart(moe, board)).status).toBe(403);
    expect((await tryToReply(ann, thread)).status).toBe(403);
    expect((await tryToReply(moe, thread)).status).toBe(200);
  }
  expect((await tryToStart(ann, 'pd-cases')).status).toBe(404);
});

test('an ownThreads board shows and counts only the threads that a member started', async () => {
  const community = await forumCommunity();
  const [ann, bob] = [await community.member('Ann'), await community.member('Bob')];
  const helper = await community.member('Hal', { groups: ['helpers'] });
  const thread = await start(ann, 'complaints', 'About Bob');
  await start(bob, 'complaints', 'About Ann');
  await reply(helper, thread, 'Noted');
  const seenBy = async (member) => {
    const board = (await boardsOf(member)).find(({ id }) => id === 'complaints');
    const threads = await itemsOf(member, '/forum/categories/complaints/threads');
    return [board.threadCount, board.latestThread.title, board.unread, threads.length];
  };
  expect(await seenBy(ann)).toEqual([1, 'About Bob', true, 1]);
  expect(await seenBy(bob)).toEqual([1, 'About Ann', false, 1]);
  expect(await seenBy(helper)).toEqual([2, 'About Bob', true, 2]);
  expect((await pageOf(ann, thread)).items[1].body).toBe('Noted');
  expect((await tryToReply(bob, thread)).status).toBe(404);
});

test('a removed board is closed in every way, and returns with its id', async () => {
  const community = await forumCommunity();
  const [ann, ada] = [await community.member('Ann'), await community.admin('Ada')];
  const thread = await start(ann, 'general');
  const socket = await ann.connect();
  community.writeFile('categories.yaml', '- { id: other, title: Other }');
  await expect.poll(() => socket.heard('me.changed').at(-1)?.boards).toEqual({ other: 'read' });
  const post = `/forum/posts/${thread.firstPostId}`;
  const attempts = await Promise.all([
    ada.get(`/forum/threads/${thread.id}/posts`),
    tryToReply(ann, thread),
    ann.patch(post, { body: 'Other' }),
    ann.delete(post),
    hide(ada, thread.firstPostId),
    change(ada, thread, { categoryId: 'other' }),
  ]);
  expect(attempts.map(({ status }) => status)).toEqual(Array(6).fill(404));
  for (const path of ['/forum/recent', '/forum/unread', '/forum/search?q=opening'])
    expect(await itemsOf(ada, path)).toEqual([]);
  community.writeFile('categories.yaml', BOARDS);
  expect((await pageOf(ann, thread)).items).toMatchObject([{ body: 'Opening' }]);
});

test('a member who may read no board gets empty lists', async () => {
  const community = await forumCommunity();
  const ann = await community.member('Ann');
  await start(ann, 'general');
  community.writeFile('categories.yaml', '- { id: general, title: General, read: [] }');
  for (const path of ['categories', 'recent', 'unread', 'search?q=opening'])
    expect(await itemsOf(ann, `/forum/${path}`)).toEqual([]);
});

test('an unknown group is named with its line and closes the board, until it is listed', async () => {
  const community = await forumCommunity();
  const ann = await community.member('Ann', { groups: ['medics'] });
  community.writeFile('categories.yaml', '- id: general\n  title: General\n  read: [medics]\n');
  expect(community.services.files.problems()).toEqual([
    expect.stringMatching(/^categories.yaml, line 3: read: "medics"/),
  ]);
  expect(await idsOf(ann)).toEqual([]);
  community.setSettings({ groups: { ...GROUPS, medics: {} } });
  expect(community.services.files.problems()).toEqual([]);
  expect(await idsOf(ann)).toEqual(['general']);
});

test('a loop, an unknown parent or an empty list is named with its line, and opens nothing', async () => {
  const community = await forumCommunity();
  const ann = await community.member('Ann');
  for (const rest of [
    'parent: pd',
    'parent: b\n- { id: b, title: B, parent: pd }',
    'parent: x',
    'read:',
  ]) {
    community.writeFile('categories.yaml', `- id: pd\n  title: Police\n  ${rest}\n`);
    expect(community.services.files.problems()).toEqual([expect.stringContaining('line 3')]);
    expect(await idsOf(ann)).not.toContain('pd');
  }
});

test('a file with a BOM, CRLF and other letter case reads like a clean one', async () => {
  const community = await forumCommunity();
  const lines = [
    '\uFEFF- { id: A, title: A, read: Everyone, ownThreads: Yes }',
    '- { id: b, title: B, parent: A }',
  ];
  community.writeFile('categories.yaml', lines.join('\r\n'));
  expect((await (await community.member('Ann')).get('/me')).body.boards).toEqual({
    a: 'own',
    b: 'own',
  });
});
