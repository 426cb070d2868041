import { describe, expect, it, onTestFinished } from 'vitest';

import { DAY, HOUR, MINUTE, toIso } from '../../../core/clock';
import { readLinkHealth } from '../../../core/link-health';
import { startGameServer } from '../../../demo/game-server';
import { testCommunity } from '../../../testing/test-community';
import { playerSamplesSince } from '../actions';
import { POLL_JOB } from '../routes';

const BUSY = { name: 'Harbour', players: 545, maxPlayers: 1000, version: '0.3.7' };
const NOON = Date.parse('2027-01-05T12:00:00Z');

async function watched(game?) {
  const community = await testCommunity({ settings: { game } });
  const ann = await community.member('ann');
  return {
    community,
    status: async () => (await ann.get('/status')).body,
    report: (body) => community.ingest.put('/status', body),
    poll: () => community.services.jobs.run(POLL_JOB),
    health: () => readLinkHealth(community.services.store.db, 'game'),
  };
}

describe('the polled status', () => {
  it('serves everyone from one poll, and follows an outage and the restart', async () => {
    let [up, packets] = [true, 0];
    const game = await startGameServer(() => (packets++, up ? BUSY : null));
    onTestFinished(game.close);
    const { community, status, poll, health } = await watched({
      type: 'samp',
      host: '127.0.0.1',
      port: game.port,
      pollSeconds: 120,
    });
    await poll();
    const polled = packets;
    expect(await status()).toMatchObject({
      ...BUSY,
      online: true,
      stale: false,
      uptimeSec: null,
      lastRestartAt: null,
    });
    expect(packets).toBe(polled);

    up = false;
    await poll();
    expect(await status()).toMatchObject({ ...BUSY, players: null, online: false, stale: false });
    expect(await health()).toMatchObject({ failing: true });

    up = true;
    community.clock.freeze();
    const restart = toIso(community.clock.now());
    await poll();
    community.clock.advance(2 * MINUTE);
    await poll();
    expect(await status()).toMatchObject({ online: true, uptimeSec: 120, lastRestartAt: restart });
    expect(await health()).toMatchObject({ failing: false });
  });

  it('counts a new version between two polls as a restart', async () => {
    let version = '0.3.7';
    const game = await startGameServer(() => ({ ...BUSY, version }));
    onTestFinished(game.close);
    const address = { type: 'samp', host: '127.0.0.1', port: game.port, pollSeconds: 120 };
    const { community, status, poll, report } = await watched(address);
    community.clock.freeze();
    await poll();
    await report({ online: true, version: 'Gamemode 2.1' });
    await poll();
    expect(await status()).toMatchObject({ lastRestartAt: null });

    version = '0.3.DL';
    await poll();
    const lastRestartAt = toIso(community.clock.now());
    expect(await status()).toMatchObject({ version, uptimeSec: 0, lastRestartAt });
  });

  it('is unknown, not down, when the game type is mistyped', async () => {
    const { status, poll, health } = await watched({ type: 'sampp', host: '127.0.0.1' });
    await poll();
    expect(await status()).toMatchObject({ name: 'Test Community', stale: true, fetchedAt: null });
    expect((await health()).lastError).toContain('is not a game type');
  });
});

describe('the ingested status', () => {
  it('outlives a restart of the backend, and goes stale after five minutes', async () => {
    const { community, status, report } = await watched();
    community.clock.freeze(NOON);
    await report({ ...BUSY, online: true, uptimeSec: 3600 });
    await community.restart();
    // The first call may meet a kept-alive connection to the old server.
    await expect.poll(status).toBeDefined();
    expect(await status()).toMatchObject({ stale: false, lastRestartAt: toIso(NOON - HOUR) });
    community.clock.advance(5 * MINUTE + 1);
    expect(await status()).toMatchObject({ ...BUSY, online: true, stale: true });

    await report({ online: true });
    expect(await status()).toMatchObject({ stale: false, uptimeSec: null, lastRestartAt: null });
  });

  it('ignores an older report, and refuses a future or a malformed one', async () => {
    const { community, status, report } = await watched();
    const at = (offset) => toIso(community.clock.now() + offset);
    await report({ online: true, players: 7 });
    expect((await report({ online: false, fetchedAt: at(-MINUTE) })).body.stale).toBe(1);
    expect((await report({ online: false, fetchedAt: at(HOUR) })).status).toBe(400);
    expect((await report({ online: true, players: -1 })).status).toBe(400);
    expect(await status()).toMatchObject({ online: true, players: 7 });
  });

  it("keeps each five minutes' peak for thirty days", async () => {
    const { community, report } = await watched();
    community.clock.freeze(NOON);
    for (const players of [null, 9, 4, null, null, null, null, null, null, null, 0]) {
      await report({ online: players !== null, players });
      community.clock.advance(MINUTE);
    }
    const samples = () => playerSamplesSince(community.services.store.db, NOON);
    expect((await samples()).map(({ players }) => players)).toEqual([9, null, 0]);
    community.clock.advance(30 * DAY);
    await community.services.jobs.run('prune player samples');
    expect(await samples()).toEqual([]);
  });
});
