import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { followWebsite } from '../../../testing/linked-community';
import { bodiesIn, linkedScene, threadTitled, titlesOn } from './linked-scene';

async function sendScene() {
  const scene = await linkedScene(({ website, ann, board }) =>
    website.addThread(ann, board, 'Market', 'Opening'),
  );
  const { bob } = scene.app;
  const thread = await threadTitled(bob, scene.board, 'Market');
  const clientKey = randomUUID();
  return {
    ...scene,
    send: (body = 'Once') => bob.post(`/forum/threads/${thread.id}/posts`, { body, clientKey }),
    begin: () =>
      bob.post(`/forum/categories/website.${scene.board}/threads`, {
        title: 'Docks',
        body: 'Once',
        clientKey,
      }),
    find: () => bob.get(`/me/sends?clientKey=${clientKey}`),
    cancel: () => bob.post('/me/sends/cancel', { clientKey }),
    bodies: () => bodiesIn(bob, scene.board, 'Market'),
  };
}

test.each(['dropAnswer', 'dropRequest'])('after %s, retries store one post', async (failure) => {
  const { website, community, send, bodies } = await sendScene();
  website[failure]('createPost');
  expect((await send()).body.error).toBe('unavailable');
  const answers = await Promise.all([send(), send(), send()]);
  expect(new Set(answers.map(({ body }) => body.id))).toEqual(new Set([expect.any(String)]));
  await followWebsite(community);
  expect(await bodies()).toEqual(['Opening', 'Once']);
  expect(website.state.posts.size).toBe(2);

  website.goDown();
  expect((await send()).body.id).toBe(answers[0].body.id);
  expect((await send('Other')).status).toBe(409);
});

test('a retry finds its post although the thread was locked meanwhile', async () => {
  const { website, community, send } = await sendScene();
  website.dropAnswer('createPost');
  await send();
  website.changeThread(1, { locked: true });
  await followWebsite(community);
  expect((await send()).body).toMatchObject({ body: 'Once', position: 2 });
});

test('a thread whose answer was lost is found, and is too late to cancel', async () => {
  const { website, app, board, begin, find, cancel } = await sendScene();
  website.dropAnswer('createPost');
  await begin();
  website.goDown();
  expect([(await find()).status, (await cancel()).status]).toEqual([503, 503]);
  website.comeBack();
  const { id } = (await cancel()).body;
  expect(await threadTitled(app.bob, board, 'Docks')).toMatchObject({ id, following: true });
  expect([(await find()).body.id, (await begin()).body.id]).toEqual([id, id]);
  expect(await titlesOn(app.bob, board)).toHaveLength(2);
});

test('looking for a send leaves it free to be sent', async () => {
  const { website, send, find } = await sendScene();
  website.dropRequest('createPost');
  await send();
  expect((await find()).body).toEqual({ id: null });
  expect((await send()).status).toBe(200);
});

test('a send that is cancelled on its way to the website is never stored', async () => {
  const { website, send, cancel, bodies } = await sendScene();
  let cancelled;
  website.intercept('createPost', async (run) => {
    cancelled = await cancel();
    return run();
  });
  expect((await send()).status).toBe(409);
  expect(cancelled.body).toEqual({ id: null });
  expect((await send()).status).toBe(409);
  expect(await bodies()).toEqual(['Opening']);
  expect(website.state.posts.size).toBe(1);
});

test('a send that never arrived is no way past a later mute', async () => {
  const { website, community, send } = await sendScene();
  website.dropRequest('createPost');
  await send();
  await community.services.store.write(({ db, now }) =>
    db
      .updateTable('users')
      .set({ mutedUntil: now + 60_000 })
      .execute(),
  );
  expect((await send()).body.error).toBe('muted');
});

test('a slow answer does not bring back a post that was deleted meanwhile', async () => {
  const { website, community, send, bodies } = await sendScene();
  website.intercept('createPost', async (run) => {
    const answer = run();
    website.removePost(2);
    await followWebsite(community);
    return answer;
  });
  expect((await send()).status).toBe(404);
  expect((await send()).status).toBe(404);
  expect(await bodies()).toEqual(['Opening']);
  expect(website.state.posts.size).toBe(1);
});
