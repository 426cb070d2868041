import { expect, test } from 'vitest';

import { INDEX_JOB } from '../routes';
import { change, forumCommunity, hide, itemsOf, pageOf, reply, start, tryToReply } from './scene';

async function scene(settings?) {
  const community = await forumCommunity(settings);
  const [ann, bob] = [await community.member('Ann'), await community.member('Bob')];
  const moe = await community.member('Moe', { groups: ['mods'] });
  return { community, ann, bob, moe, thread: await start(ann, 'general', 'Court day') };
}

const edit = (member, post, body, version?) =>
  member.patch(`/forum/posts/${post.id}`, { body, version });
const inboxOf = async (member) =>
  (await itemsOf(member, '/notifications')).map(({ title, body }) => `${title}: ${body}`);

test('a trailing space is no edit', async () => {
  const { bob, thread } = await scene();
  const post = await reply(bob, thread, 'Yes');
  expect((await edit(bob, post, 'Yes ')).body).toMatchObject({ editedAt: null, version: 1 });
});

test('an edit over a newer version is a conflict, and a retry is not', async () => {
  const { bob, thread } = await scene();
  const post = await reply(bob, thread);
  expect((await edit(bob, post, 'Tablet', 1)).body.version).toBe(2);
  expect((await edit(bob, post, 'Tablet', 1)).body.version).toBe(2);
  expect((await edit(bob, post, 'Phone', 1)).body).toMatchObject({
    error: 'conflict',
    code: 'forum.editConflict',
  });
  expect((await bob.get(`/forum/posts/${post.id}`)).body).toMatchObject({
    body: 'Tablet',
    version: 2,
  });
  expect((await edit(bob, post, 'Phone', 2)).body.body).toBe('Phone');
});

test("earlier versions and a hidden text are for the board's moderators, and go on erasure", async () => {
  const { community, bob, moe, thread } = await scene();
  const post = await reply(bob, thread, 'One');
  await edit(bob, post, 'Two');
  await hide(moe, post.id);
  const path = `/forum/posts/${post.id}/versions`;
  expect(await itemsOf(moe, path)).toMatchObject([{ body: 'Two' }, { body: 'One' }]);
  expect((await bob.get(path)).status).toBe(403);
  await community.ingest.delete(`/accounts/${bob.id}`);
  expect(await itemsOf(moe, path)).toMatchObject([{ body: 'Two' }]);
});

test('a removed post cannot be edited or deleted', async () => {
  const { bob, moe, thread } = await scene();
  const post = await reply(bob, thread, 'Rude');
  await hide(moe, post.id);
  expect((await edit(bob, post, 'Ruder')).status).toBe(403);
  expect((await bob.delete(`/forum/posts/${post.id}`)).status).toBe(403);
  expect((await hide(moe, post.id, false)).body).toMatchObject({ body: 'Rude', editedAt: null });
});

test('a notification has no tags, and follows an edit, a new title and a deletion', async () => {
  const { ann, bob, thread } = await scene();
  const post = await reply(bob, thread, '[quote]Opening[/quote][b]Idiot[/b]');
  expect(await inboxOf(ann)).toEqual(['Bob replied in Court day: Idiot']);
  await edit(bob, post, 'Sorry');
  await change(ann, thread, { title: 'Trial' });
  expect(await inboxOf(ann)).toEqual(['Bob replied in Trial: Sorry']);
  await bob.delete(`/forum/posts/${post.id}`);
  expect(await inboxOf(ann)).toEqual([]);
});

test("an ignored member's reply notifies nobody, and nor does following", async () => {
  const { ann, bob, moe, thread } = await scene();
  expect((await ann.put(`/me/ignored/${bob.id}`)).status).toBe(200);
  await moe.put(`/forum/threads/${thread.id}/following`, { following: true });
  await reply(bob, thread);
  expect([await inboxOf(ann), await inboxOf(moe)]).toEqual([[], []]);
});

test('an author deletes their post only while it is the last, and an only post takes its thread', async () => {
  const { ann, bob, thread } = await scene();
  const post = await reply(bob, thread);
  const remove = async (member, id) => (await member.delete(`/forum/posts/${id}`)).status;
  expect([await remove(ann, thread.firstPostId), await remove(ann, post.id)]).toEqual([403, 403]);
  expect(await remove(bob, post.id)).toBe(200);
  expect((await pageOf(bob, thread)).thread).toMatchObject({ postCount: 1, lastPosterId: ann.id });
  expect(await remove(ann, thread.firstPostId)).toBe(200);
  expect((await tryToReply(bob, thread)).status).toBe(404);
  expect((await itemsOf(bob, '/forum/categories'))[0]).toMatchObject({
    threadCount: 0,
    latestThread: null,
  });
});

test('only its author changes a title, and not while their writing is locked', async () => {
  const { ann, bob, thread } = await scene();
  expect((await change(bob, thread, { title: 'Mine now' })).status).toBe(403);
  expect((await change(ann, thread, { title: 'Trial', pinned: true })).status).toBe(403);
  expect((await change(ann, thread, { title: 'Trial' })).body.title).toBe('Trial');
  await ann.post('/me/slot-result', { adblockFlag: true, seq: 1 });
  expect((await change(ann, thread, { title: 'Again' })).body.error).toBe('adblock');
});

test('a post holds 5,000 characters until the owner allows more', async () => {
  const { community, ann, thread } = await scene();
  const post = await reply(ann, thread, '😀'.repeat(5000));
  for (const { body } of [
    await tryToReply(ann, thread, 'a'.repeat(5001)),
    await edit(ann, post, 'a'.repeat(5001)),
  ])
    expect(body).toMatchObject({ error: 'invalid', data: { max: 5000 } });
  community.setSettings({ forum: { maxPostLength: 60_000 } });
  const chinese = String.fromCodePoint(
    ...Array.from({ length: 60_000 }, (_, n) => 0x4e00 + ((n * n) % 20_011)),
  );
  for (const body of [chinese, `${'[b]'.repeat(10_000)}core${'[/b]'.repeat(7000)}`])
    expect((await reply(ann, thread, body)).body).toBe(body);
  await community.services.jobs.run(INDEX_JOB);
  expect(await itemsOf(ann, `/forum/search?q=${chinese.slice(900, 904)}`)).toHaveLength(1);
  expect((await pageOf(ann, thread)).board.maxPostLength).toBe(60_000);
});
