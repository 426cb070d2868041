import { describe, expect, it, onTestFinished } from 'vitest';

import { DAY, HOUR, MINUTE, toIso } from '../../../core/clock';
import { createDdl } from '../../../core/db/ddl';
import { up } from '../../../core/db/migrations/018-outages';
import { parseSettings } from '../../../core/settings/settings';
import { startGameServer } from '../../../demo/game-server';
import { testCommunity } from '../../../testing/test-community';
import { connectAddress } from '../connect-address';
import { POLL_JOB } from '../routes';

async function watched(settings = {}) {
  const community = await testCommunity({ settings });
  const start = Math.ceil(community.clock.now() / HOUR) * HOUR;
  community.clock.freeze(start);
  const ann = await community.member('ann');
  const read = async (path) => (await ann.get(path)).body;
  const report = (body) => community.ingest.put('/status', body);
  /** One report a minute. Null is the game saying that it is down. */
  async function minutes(...counts) {
    for (const players of counts) {
      await report({ online: players !== null, players });
      community.clock.advance(MINUTE);
    }
  }
  const at = (minute) => toIso(start + minute * MINUTE);
  return { community, read, report, minutes, at };
}

describe('the history', () => {
  it('has the peak of each period, and outages to the minute', async () => {
    const { community, read, minutes, at } = await watched();
    expect(await read('/status/history')).toMatchObject({ samples: [], peak: null, outages: [] });
    await minutes(5, 80, null, null, 3);
    community.clock.advance(2 * DAY - 5 * MINUTE);
    await minutes(7, 9, 0, null, null, null, null);

    const later = 2 * 24 * 60;
    const ongoing = { from: at(later + 3), until: at(later + 6), end: 'ongoing' };
    expect(await read('/status/history?period=day')).toMatchObject({
      samples: [{ players: 9 }, { at: at(later + 5), players: null }],
      peak: { at: at(later), players: 9 },
      outages: [ongoing],
    });
    expect(await read('/status/history?period=week')).toMatchObject({
      samples: [{ at: at(0), players: 80 }, { players: 9 }],
      peak: { at: at(0), players: 80 },
      outages: [ongoing, { from: at(2), until: at(4), end: 'recovered' }],
      outageCount: 2,
      downSec: 300,
    });

    community.clock.advance(31 * DAY);
    await community.services.jobs.run('prune outages');
    expect(await community.services.store.db.selectFrom('outages').selectAll().execute()).toEqual(
      [],
    );
  });

  it('finds the outages in the samples of the first release', async () => {
    const { community, read, at } = await watched();
    const { store } = community.services;
    const samples = [
      [0, 5],
      [5, null],
      [10, null],
      [15, 2],
      [20, null],
      [60, null],
      [65, 0],
    ];
    await store.write(async ({ db }) => {
      const rows = samples.map(([minute, players]) => ({ at: Date.parse(at(minute)), players }));
      await db.insertInto('playerSamples').values(rows).execute();
      await db.schema.dropTable('outages').execute();
      await up(createDdl(db, store.dialect));
    });
    community.clock.advance(2 * HOUR);
    expect((await read('/status/history')).outages).toEqual([
      { from: at(60), until: at(65), end: 'recovered' },
      { from: at(20), until: at(20), end: 'unknown' },
      { from: at(5), until: at(15), end: 'recovered' },
    ]);
  });

  it('counts no time as an outage in which we were down ourselves, or heard nothing', async () => {
    const { community, read, minutes, at } = await watched();
    await minutes(4);
    community.clock.advance(59 * MINUTE);
    await minutes(4, null, null);
    await community.pause();
    community.clock.advance(2 * MINUTE);
    await community.restart();
    // The first call may meet a kept-alive connection to the old server.
    await expect.poll(() => read('/status')).toBeDefined();
    await minutes(null, null);
    community.clock.advance(HOUR);
    await minutes(4);
    expect(await read('/status/history')).toMatchObject({
      outages: [
        { from: at(65), until: at(66), end: 'unknown' },
        { from: at(61), until: at(62), end: 'unknown' },
      ],
      downSec: 120,
    });
  });
});

describe('who is in the game', () => {
  const shown = { status: { showPlayers: true } };

  it('is neither shown nor kept until the owner turns it on, and only while it is fresh', async () => {
    const { community, read, report } = await watched();
    const names = async () => (await read('/status/players')).names;
    const full = { online: true, playerNames: ['zoe', ' ', '<b>Al</b>', 'Bo'] };
    await report(full);
    community.setSettings(shown);
    expect(await names()).toBeNull();
    await report(full);
    expect(await names()).toEqual(['<b>Al</b>', 'Bo', 'zoe']);
    community.setSettings({});
    expect(await names()).toBeNull();

    community.setSettings(shown);
    await report(full);
    community.clock.advance(6 * MINUTE);
    expect(await names()).toBeNull();
    await report(full);
    await report({ online: false });
    expect(await names()).toBeNull();
    const crowd = Array.from({ length: 5000 }, (_, n) => `Player_${n}`);
    await report({ online: true, playerNames: crowd });
    expect(await names()).toEqual(crowd);
  });

  it("comes from the query, or from the game's script when the query names nobody", async () => {
    let players = 2;
    const server = await startGameServer(() => ({
      name: 'A',
      players,
      maxPlayers: 500,
      version: '1',
    }));
    onTestFinished(server.close);
    const game = { type: 'samp', host: '127.0.0.1', port: server.port, pollSeconds: 120 };
    const { community, read, report } = await watched({ ...shown, game });
    async function polled() {
      await community.services.jobs.run(POLL_JOB);
      return (await read('/status/players')).names;
    }
    expect(await polled()).toEqual(['Citizen_0', 'Citizen_1']);
    players = 100;
    expect(await polled()).toBeNull();
    await report({ online: true, playerNames: ['Scripted'] });
    expect(await polled()).toEqual(['Scripted']);
  });
});

describe('the way to connect', () => {
  const of = (text) => Object.values(connectAddress(parseSettings(`name: A\n${text}`, 0)));

  it.each([
    ['game: { type: SA-MP, host: a.example }', 'a.example:7777', 'samp://a.example:7777'],
    ['game: { type: mta, host: a.example, port: 9 }', 'a.example:9', 'mtasa://a.example:9'],
    [
      'game: { type: fivem, host: a.example }',
      'a.example:30120',
      'fivem://connect/a.example:30120',
    ],
    ['game: { type: minecraft, host: a.example }', 'a.example', null],
    ['game: { type: samp, host: 127.0.0.1 }', null, null],
    [
      'game: { type: openmp, host: db }\nstatus: { address: "b.example:1" }',
      'b.example:1',
      'samp://b.example:1',
    ],
    [
      'status: { playLink: "fivem://connect/cfx.re/join/abc" }',
      null,
      'fivem://connect/cfx.re/join/abc',
    ],
  ])('for %j is %s and %s', (text, ...expected) => expect(of(text)).toEqual(expected));

  it('refuses a link that is not a game’s, and a link as the address', () => {
    expect(() => of('status: { playLink: "javascript://%0aalert(1)" }')).toThrow('starts with');
    expect(() => of('status: { address: "samp://a.example" }')).toThrow('what players type');
  });
});

it("shows the owner's maintenance note until it is emptied", async () => {
  const { community, read } = await watched({ status: { maintenance: 'Back at 18:00.\n' } });
  expect((await read('/status')).maintenance).toBe('Back at 18:00.');
  community.setSettings({ status: { maintenance: '' } });
  expect((await read('/status')).maintenance).toBeNull();
});
