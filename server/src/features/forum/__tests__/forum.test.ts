import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { testCommunity } from '../../../testing/test-community';

const THREADS = '/forum/categories/general/threads';
const start = async (member, title) =>
  (await member.post(THREADS, { title, body: 'Opening', clientKey: randomUUID() })).body;
const reply = async (member, thread, body, rest = {}) =>
  (
    await member.post(`/forum/threads/${thread.id}/posts`, {
      body,
      clientKey: randomUUID(),
      ...rest,
    })
  ).body;

test('links to posts 20, 21 and 40 open pages 1, 2 and 2', async () => {
  const ann = await (await testCommunity()).member('Ann');
  const thread = await start(ann, 'A long one');
  const posts = await Promise.all(
    Array.from({ length: 40 }, (_, index) => reply(ann, thread, `Reply ${index}`)),
  );
  for (const [position, page] of [
    [20, 1],
    [21, 2],
    [40, 2],
  ]) {
    const { id } = posts.find((post) => post.position === position);
    const { body } = await ann.get(`/forum/threads/${thread.id}/posts?post=${id}`);
    expect([body.page, body.pageCount, body.items.length]).toEqual([page, 3, 20]);
    expect(body.items.map((post) => post.id)).toContain(id);
  }
  expect((await ann.get('/forum/recent')).body.items).toHaveLength(30);
});

test("an admin cannot edit a player's post, and a request's authorId is ignored", async () => {
  const community = await testCommunity();
  const [ann, ada] = [await community.member('Ann'), await community.admin('Ada')];
  const post = await reply(ann, await start(ada, 'Welcome'), 'Mine', { authorId: ada.id });
  expect(post).toMatchObject({ authorId: ann.id, editedAt: null });
  expect(
    (await ada.patch(`/forum/posts/${post.id}`, { body: 'Theirs', authorId: ann.id })).status,
  ).toBe(403);
  expect((await ann.patch(`/forum/posts/${post.id}`, { body: 'Better' })).body).toMatchObject({
    body: 'Better',
    editedAt: expect.any(String),
  });
});

test('after any replies, the pages list each thread once, by latest activity', async () => {
  const community = await testCommunity();
  community.clock.freeze();
  const ann = await community.member('Ann');
  const order = [];
  for (let index = 0; index < 45; index++) order.unshift(await start(ann, `Thread ${index}`));
  const property = fc.asyncProperty(fc.array(fc.nat(44), { maxLength: 5 }), async (bumped) => {
    for (const index of bumped) {
      order.unshift(...order.splice(index, 1));
      await reply(ann, order[0], 'Bump');
    }
    const pages = [(await ann.get(THREADS)).body];
    while (pages.at(-1).next)
      pages.push((await ann.get(`${THREADS}?before=${pages.at(-1).next}`)).body);
    expect(pages.flatMap(({ items }) => items.map(({ id }) => id))).toEqual(
      order.map(({ id }) => id),
    );
  });
  await fc.assert(property, { seed: 7, numRuns: 15 });
});

test('a bad edit of the categories names its line, and the last good version stays', async () => {
  const community = await testCommunity();
  const ann = await community.member('Ann');
  const titles = async () =>
    (await ann.get('/forum/categories')).body.items.map(({ title }) => title);
  community.writeFile('categories.yaml', '\uFEFF\r\n- id: News\r\n  title: Nowości\r\n');
  expect(await titles()).toEqual(['Nowości']);
  community.writeFile('categories.yaml', '- id: news\n  titel: News\n');
  expect(community.services.files.problems()).toEqual([
    expect.stringMatching(/^categories.yaml, line 2: titel/),
  ]);
  expect(await titles()).toEqual(['Nowości']);
});
