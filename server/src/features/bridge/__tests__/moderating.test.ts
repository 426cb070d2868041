import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { followWebsite } from '../../../testing/linked-community';
import { MEMBER_RIGHTS } from '../../../testing/website/state';
import { change, hide, itemsOf, start } from '../../forum/__tests__/scene';
import { bodiesIn, linkedScene, postsIn, threadTitled, titlesOn } from './linked-scene';

async function marketScene() {
  let docks;
  const scene = await linkedScene(({ website, ann, bob, board }) => {
    website.addPost(bob, website.addThread(ann, board, 'Market', 'Opening').id, 'Spam');
    docks = website.addBoard();
  });
  const thread = await threadTitled(scene.app.ann, scene.board, 'Market');
  const [, post] = await postsIn(scene.app.ann, scene.board, 'Market');
  return { ...scene, docks, thread, post };
}

test('each tool needs the website’s right to it, and no other', async () => {
  const { website, community, app, ann, board, docks, thread, post } = await marketScene();
  const uses = [
    ['pin', () => change(app.ann, thread, { pinned: true }), { pinned: true }],
    ['lock', () => change(app.ann, thread, { locked: true }), { locked: true }],
    ['retitle', () => change(app.ann, thread, { title: 'Bazaar' }), { title: 'Bazaar' }],
    ['hide', () => hide(app.ann, post.id), { hidden: true, body: '' }],
    ['approve', () => hide(app.ann, post.id, false), { hidden: false, body: 'Spam' }],
    [
      'move',
      () => change(app.ann, thread, { categoryId: `website.${docks}` }),
      { categoryId: `website.${docks}` },
    ],
  ];
  for (const [right, use, outcome] of uses) {
    const others = uses.map(([name]) => name).filter((name) => name !== right);
    website.setRights(ann, board, [...MEMBER_RIGHTS, ...others]);
    await followWebsite(community);
    expect((await use()).body.error).toMatch(/forbidden|not_found/);
    website.setRights(ann, board, [...MEMBER_RIGHTS, right]);
    await followWebsite(community);
    expect((await use()).body).toMatchObject(outcome);
  }
  expect(website.state.threads.get(1)).toMatchObject({
    pin: 'sticky',
    locked: true,
    title: 'Bazaar',
    boardId: docks,
  });
});

test('a thread is hidden and restored with its posts', async () => {
  const { app, board, thread } = await marketScene();
  expect((await change(app.mod, thread, { hidden: true })).body.hidden).toBe(true);
  expect(await titlesOn(app.ann, board)).toEqual([]);
  expect((await change(app.mod, thread, { hidden: false })).body).toMatchObject({
    hidden: false,
    pending: false,
  });
  expect(await bodiesIn(app.ann, board, 'Market')).toEqual(['Opening', 'Spam']);
});

test('our own moderation does not reach the website’s posts', async () => {
  const { website, community, app, mod, ann, bob, board, thread, post } = await marketScene();
  website.changeMember(ann, { admin: true });
  website.setRights(ann, board, MEMBER_RIGHTS);
  website.changeMember(mod, { admin: true });
  await followWebsite(community);
  expect((await app.ann.get('/me')).body.fullAdmin).toBe(true);
  expect((await hide(app.ann, post.id)).status).toBe(403);
  expect((await change(app.ann, thread, { locked: true })).status).toBe(403);

  const own = await start(app.bob, 'general');
  const order = { kind: 'post', fromId: '1', throughId: own.firstPostId, clientKey: randomUUID() };
  const removal = await app.mod.post(`/admin/users/${bob.accountId}/bulk-removals`, order);
  expect(removal.status).toBe(200);
  const direct = await app.mod.put(`/admin/posts/${post.id}/hidden`, { hidden: true });
  expect(direct.body.code).toBe('moderation.contentNotFound');
  expect(await bodiesIn(app.ann, board, 'Market')).toEqual(['Opening', 'Spam']);

  const moves = [
    await change(app.mod, thread, { categoryId: 'general' }),
    await change(app.mod, own, { categoryId: `website.${board}` }),
  ];
  expect(moves.map(({ body }) => body.code)).toEqual(Array(2).fill('forum.cannotMoveThere'));
});

test('a report goes to the website’s moderators, and not to our queue', async () => {
  const { website, community, app, mod, ann, board, post } = await marketScene();
  website.changeMember(mod, { admin: true });
  const report = (member) =>
    member.post('/reports', {
      subject: { kind: 'post', id: post.id },
      reason: 'spam',
      note: 'Gold seller',
      clientKey: randomUUID(),
    });
  expect((await report(app.bob)).status).toBe(400);
  expect((await report(app.ann)).status).toBe(200);
  expect(website.state.reports).toEqual([
    { accountId: ann.accountId, postId: 2, reason: 'spam', note: 'Gold seller' },
  ]);
  website.setRights(ann, board, ['list', 'read']);
  await followWebsite(community);
  expect((await report(app.ann)).body.code).toBe('forum.cannotReport');
  expect(await itemsOf(app.mod, '/admin/reports?status=open')).toEqual([]);
});
