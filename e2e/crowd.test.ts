import { setTimeout as sleep } from 'node:timers/promises';

import { inboxChanged } from '@rpg/contract/notifications';
import pLimit from 'p-limit';
import { expect, test } from 'vitest';

import { openSession } from '../server/src/features/access/actions';
import { connectSocket, httpClient } from '../server/src/testing/client';
import { testCommunity } from '../server/src/testing/test-community';
import { heardTexts, say } from './support/chat';
import { startInstance } from './support/instance';
import { startProxy } from './support/proxy';

const CROWD = 5000;
const DIALS = 6;
const LONG = { timeout: 120_000, interval: 250 };

async function signInCrowd({ ingest, services, api }): Promise<string[]> {
  const ids = Array.from({ length: CROWD }, (_, n) => `m${n}`);
  const accounts = ids.map((id) => ({
    id,
    username: id,
    role: 'player',
    registeredAt: null,
    banned: false,
  }));
  const { body } = await ingest.put('/accounts', { asOf: new Date().toISOString(), accounts });
  expect(body.accepted).toBe(CROWD);
  const sessions = await Promise.all(
    ids.map((id) => services.store.write((tx) => openSession(tx, id))),
  );
  return Promise.all(
    sessions.map(async (id) => (await api.gate.grant(await api.gate.loadCaller(id))).token),
  );
}

/** Like the app, it dials again when the line fails. A refusal by the server fails the test. */
async function dial(url, auth) {
  for (let dials = 1; ; dials++) {
    try {
      return await connectSocket(url, auth, { timeout: LONG.timeout });
    } catch (failure: any) {
      if (failure.error || dials === DIALS) throw failure;
      await sleep(1000 * dials);
    }
  }
}

test(
  '5,000 sockets come back at once, directly and through one proxy, and hear everything once',
  { timeout: 600_000 },
  async () => {
    const community = await testCommunity({ rateLimits: true, env: { DATABASE_URL: '' } });
    const { url, port, integrity } = community;
    const root = await community.admin('root');
    const tokens = await signInCrowd(community);
    await community.pause();
    const proxy = await startProxy(port);

    async function gather(address, title) {
      const instance = await startInstance(community, port);
      const sockets = await Promise.all(tokens.map((token) => dial(address, { token, integrity })));
      const count = (holds) => sockets.filter(holds).length;

      await say(sockets[0], 'Welcome back');
      await root.post('/admin/pushes', { target: 'global', title, body: 'Hi', clientKey: title });
      await say(sockets[1], 'That was all');
      const heardBoth = (socket) => heardTexts(socket).join() === 'Welcome back,That was all';
      await expect.poll(() => count(heardBoth), LONG).toBe(CROWD);
      expect(count((socket) => socket.heard(inboxChanged.name).length === 1)).toBe(CROWD);

      return async function kill() {
        await instance.kill();
        await expect.poll(() => count((socket) => socket.connected), LONG).toBe(0);
      };
    }

    const kill = await gather(url, 'First');
    await kill();
    // Without TLS: this one process would need half a minute for the crowd's handshakes.
    await gather(proxy.plainUrl, 'Second');

    const inTurn = pLimit(32);
    const inboxes = await Promise.all(
      tokens.map((token) =>
        inTurn(async () => {
          const headers = { ...root.headers, authorization: `Bearer ${token}` };
          const { body } = await httpClient(() => `${url}/api`, headers).get('/notifications');
          return body.items.map(({ title }) => title).join();
        }),
      ),
    );
    expect(new Set(inboxes)).toEqual(new Set(['First,Second']));
  },
);
