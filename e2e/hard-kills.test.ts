import { expect, test } from 'vitest';

import { testCommunity } from '../server/src/testing/test-community';
import { startInstance } from './support/instance';

const KILLS = 20;
const WRITERS = 8;

test(
  '20 hard kills under write load lose no acknowledged reply and double none',
  { timeout: 600_000 },
  async () => {
    const community = await testCommunity();
    const ann = await community.member('Ann');
    const opening = { title: 'Under fire', body: 'Opening', clientKey: 'opening' };
    const thread = (await ann.post('/forum/categories/general/threads', opening)).body;
    const path = `/forum/threads/${thread.id}/posts`;
    await community.pause();

    const acknowledged = new Map<string, string>();
    const unanswered: string[] = [];
    let written = 0;

    for (let round = 0; round < KILLS; round++) {
      const instance = await startInstance(community);
      const retries = unanswered.splice(0);
      const killAt = acknowledged.size + 10 + round;
      async function write() {
        for (;;) {
          const body = retries.pop() ?? `Reply ${++written}`;
          const reply = await instance
            .as(ann)
            .post(path, { body, clientKey: body })
            .catch(() => null);
          if (!reply) return void unanswered.push(body);
          expect(reply.status).toBe(200);
          acknowledged.set(body, reply.body.id);
          // Off the beat of the commits, so that kills land in every phase of one.
          if (acknowledged.size === killAt) setTimeout(instance.kill, round);
        }
      }
      await Promise.all(Array.from({ length: WRITERS }, write));
      await instance.kill();
    }

    await community.restart();
    for (const body of unanswered)
      acknowledged.set(body, (await ann.post(path, { body, clientKey: body })).body.id);
    const posts = [];
    for (let page = 1, pageCount = 1; page <= pageCount; page++) {
      const { body } = await ann.get(`${path}?page=${page}`);
      pageCount = body.pageCount;
      posts.push(...body.items);
    }
    expect(posts.map(({ position }) => position)).toEqual(
      Array.from({ length: written + 1 }, (_, index) => index + 1),
    );
    expect(new Map(posts.slice(1).map(({ body, id }) => [body, id]))).toEqual(acknowledged);
  },
);
