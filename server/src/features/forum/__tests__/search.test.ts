import fc from 'fast-check';
import { expect, test } from 'vitest';

import { freeReusedId } from '../../accounts/former-members';
import { markMatches, snippetOf } from '../search/marking';
import { queryKeys } from '../search/terms';
import { allPages, change, forumCommunity, hide, itemsOf, pageOf, reply, start } from './scene';

const search = (member, q, rest = {}) =>
  itemsOf(member, `/forum/search?${new URLSearchParams({ q, ...rest })}`);
const shown = (pieces) => pieces.map(({ text, match }) => (match ? `<${text}>` : text)).join('');
const bodiesFor = async (...query: Parameters<typeof search>) =>
  (await search(...query)).map(({ markedBody }) => shown(markedBody));

test('search ignores case, accents and tags, in any script, and marks the match', async () => {
  const ann = await (await forumCommunity()).member('Ann');
  const thread = await start(ann, 'general', 'Zażółć gęślą', 'Opening');
  const bodies = [
    'Meet at the [b]Ca[/b]fé, Straße 5',
    'Ёлка у ПОЛИЦИИ',
    '今天服务器重启了',
    '服装业务',
  ];
  for (const body of bodies) await reply(ann, thread, body);
  expect(await bodiesFor(ann, 'strasse CAFE')).toEqual(['Meet at the <Café>, <Straße> 5']);
  expect(await bodiesFor(ann, 'полиции елка')).toEqual(['<Ёлка> у <ПОЛИЦИИ>']);
  expect(await bodiesFor(ann, '服务器')).toEqual(['今天<服务器>重启了']);
  expect(await bodiesFor(ann, '服')).toEqual(['<服>装业务', '今天<服>务器重启了']);
  expect((await search(ann, 'zazolc')).map(({ markedTitle }) => shown(markedTitle))).toEqual([
    '<Zażółć> gęślą',
  ]);
  for (const q of ['b', 'cafe opening', '', '"*', "' | !(", 'NOT', '½ §'])
    expect(await search(ann, q)).toEqual([]);
});

test('search narrows to a board with those below it, and to an author, and pages', async () => {
  const community = await forumCommunity();
  const [ada, bob] = [await community.admin('Ada'), await community.member('Bob')];
  const thread = await start(bob, 'general', 'Boats', 'Regatta');
  const hidden = await start(ada, 'pd-cases', 'Plans', 'Regatta patrol');
  for (let count = 0; count < 24; count++) await reply(ada, thread, `Regatta ${count}`);
  expect(await search(ada, 'regatta', { categoryId: 'pd' })).toMatchObject([
    { threadId: hidden.id },
  ]);
  expect(await search(ada, 'regatta', { authorId: bob.id })).toMatchObject([{ body: 'Regatta' }]);
  const everything = (await allPages(bob, '/forum/search?q=regatta')).map(({ id }) => Number(id));
  expect(everything).toEqual([...new Set(everything)].sort((a, b) => b - a));
  expect(everything).toHaveLength(25);
  expect((await bob.get('/forum/search?q=regatta&categoryId=pd')).status).toBe(404);
});

test('search follows an edit, a new title, hiding and a move', async () => {
  const community = await forumCommunity();
  const [ada, bob] = [await community.admin('Ada'), await community.member('Bob')];
  const thread = await start(ada, 'pd', 'Alpha', 'Bravo');
  const found = async () => {
    const words = ['alpha', 'bravo', 'charlie', 'delta'];
    const results = await Promise.all(words.map((word) => search(bob, word)));
    return words.filter((_, index) => results[index].length > 0);
  };
  expect(await found()).toEqual([]);
  await change(ada, thread, { categoryId: 'general' });
  expect(await found()).toEqual(['alpha', 'bravo']);
  await change(ada, thread, { title: 'Charlie' });
  expect(await found()).toEqual(['bravo', 'charlie']);
  await ada.patch(`/forum/posts/${thread.firstPostId}`, { body: 'Delta' });
  expect(await found()).toEqual(['charlie', 'delta']);
  await hide(ada, thread.firstPostId);
  expect(await found()).toEqual([]);
  await hide(ada, thread.firstPostId, false);
  expect(await found()).toEqual(['charlie', 'delta']);
});

test('the snippet of any text holds its match, and marking loses nothing', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', 'É', ' ', '\n', '😀', '𠀀', '务'),
    maxLength: 300,
    size: 'max',
  });
  const keys = queryKeys('needle');
  const property = fc.property(text, text, (before, after) => {
    const snippet = snippetOf(`${before} Needle ${after}`, keys);
    expect(snippet.isWellFormed()).toBe(true);
    expect(shown(markMatches(snippet, keys))).toBe(snippet.replace('Needle', '<Needle>'));
    expect(snippet).toContain('Needle');
  });
  fc.assert(property, { seed: 3 });
});

test("a profile shows a member's rank, visible groups and readable posts, and nothing private", async () => {
  const community = await forumCommunity();
  const cop = await community.member('Zoë_Cop', {
    rank: 'Sergeant',
    groups: ['undercover', 'police'],
  });
  const bob = await community.member('Bob');
  const thread = await start(cop, 'general', 'Hello', '[i]Public[/i]');
  await start(cop, 'pd');
  const police = { id: 'police', title: 'Police', colour: '#3366cc' };
  const profile = {
    id: cop.id,
    username: 'Zoë_Cop',
    rank: 'Sergeant',
    registeredAt: '2024-01-15T12:00:00.000Z',
    groups: [police],
  };
  expect((await bob.get(`/members/${cop.id}`)).body).toEqual(profile);
  expect(await itemsOf(bob, '/members?q=ZOE')).toEqual([profile]);
  expect(await itemsOf(bob, `/members/${cop.id}/posts`)).toMatchObject([{ body: 'Public' }]);
  expect((await pageOf(bob, thread)).authors).toEqual([
    { id: cop.id, rank: 'Sergeant', group: police },
  ]);
  await community.ingest.delete(`/accounts/${cop.id}`);
  expect((await bob.get(`/members/${cop.id}`)).status).toBe(404);
  expect(await itemsOf(bob, '/members?q=zoe')).toEqual([]);
});

test("a newcomer with a former member's id has none of their posts", async () => {
  const community = await forumCommunity();
  const [ann, bob] = [await community.member('Ann'), await community.member('Bob')];
  await start(ann, 'general');
  const byAuthor = () => search(bob, '', { authorId: ann.id });
  expect(await byAuthor()).toHaveLength(1);
  await community.services.store.write(async (tx) => {
    await tx.db.updateTable('users').set({ idReused: 1 }).where('id', '=', ann.id).execute();
    await freeReusedId(tx, ann.id);
  });
  expect(await byAuthor()).toEqual([]);
});
