import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { fivemTarget } from '../../../scripts/build-fivem';
import { testCommunity } from '../../../server/src/testing/test-community';
import { startResource } from './runtime';

const PLAYERS = {
  7: { name: 'Rita', identifiers: ['steam:11', 'license:aa11', 'license2:bb22', 'ip:127.0.0.1'] },
  8: { name: 'Lan', identifiers: ['ip:127.0.0.1'] },
};

const dir = mkdtempSync(join(tmpdir(), 'rpg-fivem-'));
beforeAll(() => fivemTarget.write(dir));
afterAll(() => rmSync(dir, { recursive: true }));

const start = (community, convars = {}) =>
  startResource(
    join(dir, 'rpg-link'),
    {
      rpg_link_url: `${community.url}/`,
      rpg_link_key: community.services.secrets.ingestKey,
      ...convars,
    },
    PLAYERS,
  );

async function answerTo(game, player, line) {
  game.type(player, line);
  await expect.poll(() => game.chat).toHaveLength(1);
  const [to, text] = game.chat.pop();
  expect(to).toBe(player);
  return text;
}

it("links a player's licences, and nothing else of theirs, by a code that works once", async () => {
  const community = await testCommunity();
  const ann = await community.member('ann');
  const game = start(community);
  const { code } = (await ann.post('/me/game-link-code', {})).body;
  const typed = `/link ${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase();

  expect(await answerTo(game, 7, '/link')).toContain('/link CODE');
  expect(await answerTo(game, 8, typed)).toBe('You have no licence to link.');
  game.type(0, typed);
  game.type(7, typed);
  expect(await answerTo(game, 7, typed)).toBe('Your characters are now linked to ann.');
  expect((await ann.get('/me/game-links')).body.items).toMatchObject([
    { gameAccountId: 'license:aa11', name: 'Rita' },
    { gameAccountId: 'license:bb22' },
  ]);
  expect(await answerTo(game, 7, typed)).toContain('wrong, used or too old');
  expect(game.logged).toEqual(['/link is for players.']);
});

it("tells the console, and not the player, what is the owner's to mend", async () => {
  const community = await testCommunity();
  async function problemWith(convars) {
    const game = start(community, { rpg_link_command: '/app', ...convars });
    expect(await answerTo(game, 7, '/app ABCD2345')).toContain('not available');
    expect(game.logged.join()).not.toContain(community.services.secrets.ingestKey);
    return game.logged.join();
  }
  expect(await problemWith({ rpg_link_key: '' })).toContain('Set rpg_link_url and rpg_link_key');
  expect(await problemWith({ rpg_link_key: 'wrong' })).toContain('401');
  await community.pause();
  expect(await problemWith({})).toContain('ECONNREFUSED');
});
