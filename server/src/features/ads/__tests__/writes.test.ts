import { fullPath } from '@rpg/contract/call';
import { adBlockerActive } from '@rpg/contract/session';
import { describe, expect, it } from 'vitest';

import { examplePath } from '../../../testing/client';
import { testCommunity } from '../../../testing/test-community';

const text = { text: 'Hello', clientKey: 'k' };
const post = { body: 'Hello', clientKey: 'k' };

/** Every way to put words before other members, with bodies that would otherwise be valid. */
const LOCKED = {
  'message.send': [
    { channel: 'public', ...text },
    { channel: 'admin', ...text },
  ],
  'POST /api/messages': [{ to: 'bob', ...text }],
  'POST /api/conversations/:id/messages': [text],
  'POST /api/forum/categories/:id/threads': [{ title: 'A title', ...post }],
  'POST /api/forum/threads/:id/posts': [post],
  'PATCH /api/forum/posts/:id': [{ body: 'Hello' }],
};

/** Sentry's transport cannot pass the gate, so its endpoint is outside the contract, and open. */
const OUTSIDE_THE_CONTRACT = /^POST \/api\/crash\//;

const nameOf = (call) => call.event ?? `${call.method} ${fullPath(call)}`;

/** From the router itself, which also knows routes that bypass the contract. */
function mutatingRoutes(fastify) {
  const branch: string[] = [];
  return fastify
    .printRoutes({ commonPrefix: false })
    .split('\n')
    .flatMap((line) => {
      const [, indent, part, methods = ''] = /^(.*?)[├└]── (\S+)(?: \((.*)\))?$/.exec(line) ?? [];
      if (!part) return [];
      branch.splice(indent.length / 4, Infinity, part);
      const mutating = methods.match(/POST|PUT|PATCH|DELETE/g) ?? [];
      return mutating.map((method) => `${method} ${branch.join('')}`);
    });
}

describe('the write lock', () => {
  it('is declared locked or open for every mutating route and event', async () => {
    const { api } = await testCommunity();
    const declared = api.calls.filter(({ lock }) => lock === 'locked' || lock === 'open');
    const events = api.calls.filter((call) => 'event' in call).map(nameOf);
    const routes = mutatingRoutes(api.fastify).filter((name) => !OUTSIDE_THE_CONTRACT.test(name));
    expect([...routes, ...events].sort()).toEqual(declared.map(nameOf).sort());
  });

  it('refuses chat, private messages, threads, replies and edits, and nothing else', async () => {
    const community = await testCommunity();
    const admin = await community.admin('root');
    const socket = await admin.connect();
    await admin.post('/me/slot-result', { adblockFlag: true, seq: 1 });

    const locked: any[] = community.api.calls.filter(({ lock }) => lock === 'locked');
    expect(locked.map(nameOf).sort()).toEqual(Object.keys(LOCKED).sort());
    for (const call of locked) {
      for (const body of LOCKED[nameOf(call)]) {
        const answer = call.event
          ? await socket.ask(call.event, body)
          : (await admin.send(call.method, examplePath(call), body)).body;
        expect(answer, nameOf(call)).toMatchObject({
          error: 'adblock',
          message: adBlockerActive().message,
        });
      }
    }
  });

  it('leaves all reading open', async () => {
    const community = await testCommunity();
    const admin = await community.admin('root');
    await admin.post('/me/slot-result', { adblockFlag: true, seq: 1 });
    for (const call of community.api.calls.filter((call: any) => call.method === 'GET')) {
      expect((await admin.get(examplePath(call))).status, nameOf(call)).not.toBe(403);
    }
  });

  it('gives way to a ban', async () => {
    const community = await testCommunity();
    const ann = await community.member('ann');
    await ann.post('/me/slot-result', { adblockFlag: true, seq: 1 });
    await community.account('ann', { banned: true });
    expect((await ann.post('/messages', { to: 'bob', ...text })).body.error).toBe('banned');
  });
});
