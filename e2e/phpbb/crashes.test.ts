import { randomUUID } from 'node:crypto';

import { beforeAll, expect, test } from 'vitest';

import { threadTitled, titlesOn } from '../../server/src/features/bridge/__tests__/linked-scene';
import {
  change,
  pageOf,
  start as startInApp,
} from '../../server/src/features/forum/__tests__/scene';
import { followWebsite } from '../../server/src/testing/linked-community';
import { startInstance } from '../support/instance';
import { addForum, addMember, configure, sql, start } from './support/board';
import { linkedCommunity } from './support/linked';
import { visitAs } from './support/visitor';

let ann, visitor;

beforeAll(async () => {
  await configure({ flood_interval: 0 });
  ann = await addMember('ann');
  visitor = await visitAs(ann);
});

async function scene() {
  const boardId = await addForum();
  await start(ann, boardId, 'Market');
  const linked = await linkedCommunity();
  const member = await linked.signIn(ann);
  const thread = await threadTitled(member, boardId, 'Market');
  const clientKey = randomUUID();
  return {
    ...linked,
    boardId,
    member,
    thread,
    clientKey,
    send: (client) => client.post(`/forum/threads/${thread.id}/posts`, { body: 'Once', clientKey }),
    stored: () =>
      sql(
        `select post_id from phpbb_posts where forum_id = ${boardId} and post_text = '<t>Once</t>'`,
      ),
  };
}

test.each(['before', 'after'])(
  'a backend killed %s the website stores a reply leaves one post when it is sent again',
  async (moment) => {
    const { community, interceptions, member, thread, send, stored } = await scene();
    await community.pause();
    const doomed = await startInstance(community);
    interceptions.set('createPost', async (pass) => {
      if (moment === 'after') await pass();
      await doomed.kill();
    });
    await expect(send(doomed.as(member))).rejects.toThrow('fetch failed');
    await doomed.kill();
    expect(await stored()).toHaveLength(moment === 'after' ? 1 : 0);

    interceptions.clear();
    const client = (await startInstance(community)).as(member);
    const { body: post } = await send(client);
    expect(await stored()).toEqual([{ post_id: post.websiteId }]);
    expect((await pageOf(client, thread)).items.map(({ body }) => body)).toEqual([
      'Some text',
      'Once',
    ]);
  },
);

test('a dropped answer is settled by a retry or a cancellation alike', async () => {
  const { interceptions, member, clientKey, send, stored } = await scene();
  interceptions.set('createPost', async (pass) => void (await pass()));
  expect((await send(member)).body.error).toBe('unavailable');
  const { id } = (await member.post('/me/sends/cancel', { clientKey })).body;
  expect((await send(member)).body).toMatchObject({ id, body: 'Once' });
  expect(await stored()).toHaveLength(1);
});

test('a request that reaches the website after its cancellation stores nothing', async () => {
  const { interceptions, member, clientKey, send, stored } = await scene();
  let arriveLate;
  interceptions.set('createPost', async (pass) => void (arriveLate = pass));
  await send(member);
  expect((await member.post('/me/sends/cancel', { clientKey })).body).toEqual({ id: null });
  expect(await (await arriveLate()).json()).toEqual({ refused: 'cancelled' });
  expect(await stored()).toEqual([]);
});

test('HTML and emoji in a title stay text, whichever side wrote it', async () => {
  const { community, boardId, member, thread } = await scene();
  const titleBy = (side) => `${side} <script>alert("&amp;")</script> 😀`;
  await visitor.start(boardId, titleBy('Website'), 'Text');
  await startInApp(member, `website.${boardId}`, titleBy('App'));
  await change(member, thread, { title: titleBy('Retitled') });
  await followWebsite(community);

  const sides = ['App', 'Retitled', 'Website'];
  expect((await titlesOn(member, boardId)).sort()).toEqual(sides.map(titleBy));
  const page = await visitor.get(`viewforum.php?f=${boardId}`);
  expect(page).not.toContain('<script>alert');
  for (const side of sides)
    expect(page).toContain(
      `${side} &lt;script&gt;alert(&quot;&amp;amp;&quot;)&lt;/script&gt; &#128512;`,
    );
});
