import { quoteOf } from '@rpg/contract/markup/bbcode';
import { expect, test } from 'vitest';

import { followWebsite } from '../../../testing/linked-community';
import { sourceOf } from '../../../testing/website/text';
import {
  change,
  itemsOf,
  pageOf,
  reply,
  start,
  tryToReply,
  tryToStart,
} from '../../forum/__tests__/scene';
import { bodiesIn, linkedScene, postsIn, threadTitled, titlesOn } from './linked-scene';

const withThread = (body = 'Opening') =>
  linkedScene(({ website, ann, board }) => website.addThread(ann, board, 'Market', body));

const edit = (member, { id }, body) => member.patch(`/forum/posts/${id}`, body);

test('a thread and a reply are stored on the website as that member, and show at once', async () => {
  const { website, board, app, bob } = await linkedScene();
  await start(app.ann, 'general');
  const thread = await start(app.ann, `website.${board}`, '<b>Fish</b> 😀', '[b]Fresh[/b]');
  expect(thread).toMatchObject({ title: '<b>Fish</b> 😀', following: true, unread: false });
  const [opening] = (await pageOf(app.bob, thread)).items;
  const post = await reply(app.bob, thread, `${quoteOf(opening, 'Fresh')}Yes`);

  expect(website.requests.findLast(({ action }) => action === 'createPost')).toMatchObject({
    accountId: bob.accountId,
    address: '127.0.0.1',
  });
  expect(website.state.posts.size).toBe(2);
  expect(opening.id).not.toBe('1');
  expect(sourceOf(website.state.posts.get(2)!.text)).toContain('post_id=1]');
  expect(post).toMatchObject({ position: 2, authorName: 'Bob' });
  expect(post.tree[0]).toMatchObject({ type: 'quote', postId: opening.id });
});

test('a mute stops every kind of writing before the website is asked', async () => {
  const { website, board, app, community } = await withThread();
  const thread = await threadTitled(app.ann, board, 'Market');
  await community.services.store.write(({ db, now }) =>
    db
      .updateTable('users')
      .set({ mutedUntil: now + 60_000 })
      .execute(),
  );
  const answers = [
    await tryToStart(app.ann, `website.${board}`),
    await tryToReply(app.ann, thread),
    await edit(app.ann, { id: thread.firstPostId }, { body: 'New' }),
    await change(app.ann, thread, { title: 'New title' }),
  ];
  expect(answers.map(({ body }) => body.error)).toEqual(Array(4).fill('muted'));
  expect(website.requests.filter(({ action }) => /Post$/.test(action))).toEqual([]);
});

test('the website’s refusals arrive as sentences, and an outage as unavailable', async () => {
  const { website, board, app } = await withThread();
  const thread = await threadTitled(app.ann, board, 'Market');
  const cases = [
    [{ refused: 'locked' }, 403, 'This thread or its board is locked.'],
    [{ refused: 'flood', retryAfterSec: 9 }, 429, 'wait 9 seconds'],
    [{ refused: 'text', message: 'Too many smilies.' }, 400, 'Too many smilies.'],
    [{ refused: 'closed' }, 503, 'closed for now'],
    [{ refused: 'failed', message: 'SQL secret' }, 503, 'The website is not answering.'],
    [{ refused: 'constructor' }, 403, 'does not allow'],
  ];
  for (const [refusal, status, words] of cases) {
    website.refuse('createPost', refusal);
    expect(await tryToReply(app.bob, thread)).toMatchObject({
      status,
      body: { message: expect.stringContaining(words) },
    });
  }
  website.refuse('createPost', { refused: 'banned' });
  expect((await tryToReply(app.bob, thread)).body.error).toBe('forbidden');
  website.goDown();
  expect((await tryToReply(app.bob, thread)).body.error).toBe('unavailable');
  expect(await bodiesIn(app.bob, board, 'Market')).toEqual(['Opening']);
});

test('a post may be as long as the website allows', async () => {
  const { board, app } = await linkedScene(({ website }) =>
    website.configure({ maxPostLength: 6000 }),
  );
  const statusOf = async (length) =>
    (await tryToStart(app.ann, `website.${board}`, 'Long', 'x'.repeat(length))).status;
  expect([await statusOf(6000), await statusOf(6001)]).toEqual([200, 400]);
});

test('other writes go on while the website takes its time', async () => {
  const { website, board, app } = await linkedScene();
  website.intercept('createPost', async (run) => {
    await start(app.bob, 'general');
    return run();
  });
  expect((await tryToStart(app.ann, `website.${board}`)).status).toBe(200);
});

test('a post that awaits approval shows to its author and the approvers alone', async () => {
  const { website, board, app, bob } = await withThread();
  website.changeMember(bob, { isNew: true });
  const market = await threadTitled(app.ann, board, 'Market');
  const waiting = await start(app.bob, `website.${board}`, 'Hello');
  const post = await reply(app.bob, market, 'Waiting');
  expect([waiting.pending, post.pending]).toEqual([true, true]);
  expect((await tryToReply(app.bob, waiting)).body.code).toBe('forum.threadPending');

  expect(await titlesOn(app.ann, board)).toEqual(['Market']);
  expect(await bodiesIn(app.ann, board, 'Market')).toEqual(['Opening']);
  expect(await itemsOf(app.ann, '/notifications')).toEqual([]);
  for (const member of [app.bob, app.mod])
    expect(await bodiesIn(member, board, 'Market')).toEqual(['Opening', 'Waiting']);

  const approve = (member) => member.post(`/forum/posts/${post.id}/approve`, {});
  expect((await approve(app.bob)).status).toBe(403);
  expect((await approve(app.mod)).body.pending).toBe(false);
  expect(await bodiesIn(app.ann, board, 'Market')).toEqual(['Opening', 'Waiting']);
});

test('an edit begins from the website’s source, and one that did not cannot lose its tags', async () => {
  const typed = '[color=red]Darn[/color] [hide]it[/hide]';
  const { website, board, app } = await withThread(typed);
  const [post] = await postsIn(app.ann, board, 'Market');
  const sourceFor = (member) => member.get(`/forum/posts/${post.id}/source`);
  const { body: source } = await sourceFor(app.ann);
  expect(source.body).toBe(typed);
  expect((await sourceFor(app.mod)).status).toBe(403);

  for (const version of [undefined, post.version]) {
    const { body } = await edit(app.ann, post, { body: `${post.body}!`, version });
    expect(body.code).toBe('website.editNeedsSource');
  }
  const change = { body: `${typed}!`, version: source.version };
  website.dropAnswer('editPost');
  expect((await edit(app.ann, post, change)).status).toBe(503);
  expect((await edit(app.ann, post, change)).body.body).toMatch(/!$/);
  expect(sourceOf(website.state.posts.get(1)!.text)).toBe(`${typed}!`);
});

test('an edit over one made on the website is a conflict, before the mirror knows of it', async () => {
  const { website, board, app } = await withThread();
  const [post] = await postsIn(app.ann, board, 'Market');
  expect((await edit(app.ann, post, { body: 'Plain' })).status).toBe(200);
  const { version } = (await app.ann.get(`/forum/posts/${post.id}/source`)).body;
  website.changePost(1, { body: 'From the desk' });
  expect((await edit(app.ann, post, { body: 'Mine', version })).body.code).toBe(
    'forum.editConflict',
  );
});

test('an author retitles and deletes under the website’s rules', async () => {
  const { website, board, app, community, bob } = await withThread();
  const thread = await threadTitled(app.ann, board, 'Market');
  expect((await change(app.ann, thread, { title: 'Bazaar' })).body.title).toBe('Bazaar');
  expect(website.state.threads.get(1)!.title).toBe('Bazaar');
  const post = await reply(app.bob, thread);
  const remove = (member, id) => member.delete(`/forum/posts/${id}`);
  expect((await remove(app.ann, thread.firstPostId)).body.code).toBe('forum.notLastPost');

  website.setRights(bob, board, ['list', 'read', 'reply']);
  await followWebsite(community);
  expect((await remove(app.bob, post.id)).body.code).toBe('forum.cannotDelete');
  website.setRights(bob, board, ['list', 'read', 'delete']);
  await followWebsite(community);
  expect((await remove(app.bob, post.id)).status).toBe(200);
  expect(await bodiesIn(app.bob, board, 'Bazaar')).toEqual(['Opening']);
  expect((await remove(app.ann, thread.firstPostId)).status).toBe(200);
  expect(await titlesOn(app.ann, board)).toEqual([]);
});
