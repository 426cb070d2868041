import fc from 'fast-check';
import { expect, it } from 'vitest';

import { HOUR, MINUTE, toIso } from '../../../core/clock';
import { testCommunity } from '../../../testing/test-community';

async function scene(options = {}) {
  const settings = { groups: { 'game:police': { chat: true } } };
  const community = await testCommunity({ settings, ...options });
  community.clock.freeze();
  const codeOf = async (member) => (await member.post('/me/game-link-code', {})).body.code;
  const enter = (code, ...gameAccountIds) =>
    community.ingest.post('/game-links', { code, gameAccountIds });
  const report = async (fields = {}, age = 0) => {
    const character = { id: 'c1', gameAccountId: 'g1', name: 'Rita Vale', money: 1, ...fields };
    const asOf = toIso(community.clock.now() - age);
    return (await community.ingest.put('/characters', { asOf, characters: [character] })).body;
  };
  return {
    community,
    ann: await community.member('ann'),
    bob: await community.member('bob'),
    root: await community.admin('root'),
    codeOf,
    enter,
    link: async (member, ...ids) => enter(await codeOf(member), ...ids),
    report,
  };
}

const itemsAt = async (member, path) => (await member.get(path)).body.items;
const field = async (member, path, name) => (await itemsAt(member, path)).map((item) => item[name]);
const groupsOf = async (member) => (await member.get('/me')).body.groups.map(({ id }) => id);

it('takes a code once, for ten minutes, in any case and spacing, and without a setting', async () => {
  const { community, ann, codeOf, enter } = await scene();
  expect((await ann.get('/me/game-links')).body.offer).toEqual({ password: false, command: null });
  const [replaced, code] = [await codeOf(ann), await codeOf(ann)];
  expect((await enter(replaced, 'g1')).status).toBe(404);
  const typed = ` ${[...code.toLowerCase()].join(' ')}`;
  const both = await Promise.all([enter(typed, 'g1'), enter(typed, 'g2')]);
  expect(both.map(({ status }) => status).sort()).toEqual([200, 404]);

  const late = await codeOf(ann);
  community.clock.advance(10 * MINUTE);
  expect((await enter(late, 'g3')).status).toBe(404);
  expect(await itemsAt(ann, '/me/game-links')).toHaveLength(1);
  await community.services.jobs.run('prune link codes');
  expect(
    await community.services.store.db.selectFrom('gameLinkCodes').selectAll().execute(),
  ).toEqual([]);
});

it("stops a player's guesses, even the right one, and nobody else's", async () => {
  const { ann, codeOf, enter } = await scene({ rateLimits: true });
  const code = await codeOf(ann);
  const guesses = await Promise.all(Array.from({ length: 15 }, () => enter('AAAAAAAA', 'g9')));
  expect(guesses.filter(({ status }) => status === 404)).toHaveLength(10);
  expect((await enter(code, 'fresh', 'g9')).status).toBe(429);
  expect((await enter(code, 'g1')).body).toEqual({ userId: ann.id, username: 'ann' });
});

it('keeps the code of a member who has too many links', async () => {
  const { ann, link, codeOf, enter } = await scene();
  for (const prefix of 'ab') await link(ann, ...Array.from({ length: 10 }, (_, n) => prefix + n));
  const code = await codeOf(ann);
  expect((await enter(code, 'g1')).body.error).toBe('conflict');
  expect((await enter(code, 'a1')).status).toBe(200);
});

it("never takes a game account's id for a member's, or the reverse", async () => {
  const { ann, bob, root, link, report } = await scene();
  await report({ gameAccountId: ann.id });
  await report({ id: 'c2', gameAccountId: undefined, userId: 'g2' });
  await link(bob, 'g2');
  expect([await itemsAt(ann, '/characters'), await itemsAt(bob, '/characters')]).toEqual([[], []]);
  expect((await root.get('/admin/characters/c1')).body.owner).toEqual({ id: '', username: null });
  expect((await report({ gameAccountId: undefined })).refused).toHaveLength(1);
});

it('moves an account to a new proof, tells and audits, and passes no history along', async () => {
  const { community, ann, bob, root, link, report } = await scene();
  await report({ money: 10, groups: ['police'] }, 3 * HOUR);
  await report({ money: 20, groups: ['police'], name: 'Rita Hale' }, 2 * HOUR);
  await link(ann, 'g1', 'g2');
  expect(await field(ann, '/characters/c1/history', 'money')).toEqual([20, 10]);
  expect(await groupsOf(ann)).toEqual(['game:police']);
  expect(await field(root, '/admin/users?q=hale', 'id')).toEqual([ann.id]);

  community.clock.advance(MINUTE);
  const socket = await ann.connect();
  await link(bob, 'g1', 'g2');
  await expect.poll(() => socket.heard('gameLinks.changed')).toEqual([{ proved: false }]);
  expect((await ann.get('/characters/c1')).status).toBe(404);
  expect([await groupsOf(ann), await groupsOf(bob)]).toEqual([[], ['game:police']]);
  expect(await field(ann, '/notifications', 'title')).toEqual(['A game account was unlinked']);
  expect(await itemsAt(root, '/admin/audit?topic=gameLinks')).toMatchObject([
    { action: 'gameLink.move', actor: { id: bob.id }, target: { id: ann.id } },
  ]);

  // The game read this before the link was made.
  await report({ money: 30, name: 'Rita Hale' }, HOUR);
  expect(await field(bob, '/characters/c1/history', 'money')).toEqual([30]);
  const { events } = (await bob.get('/characters/c1/summary')).body;
  expect(events.map(({ kind }) => kind)).toEqual(['seen']);
  expect(await field(root, '/admin/characters/c1/history', 'money')).toEqual([30, 20, 10]);
});

it('lets members unlink their own, and staff those of members whom they may act on', async () => {
  const { community, ann, bob, root, link, report } = await scene();
  const clerk = await community.staff('clerk', ['characters']);
  await report();
  await link(ann, 'g1', 'g2');
  await link(root, 'g3');
  const [first, second] = await field(clerk, `/admin/users/${ann.id}/game-links`, 'id');
  const [admins] = await field(root, '/me/game-links', 'id');
  expect((await bob.delete(`/me/game-links/${first}`)).status).toBe(404);
  expect((await clerk.delete(`/admin/game-links/${admins}`)).status).toBe(403);

  await ann.delete(`/me/game-links/${second}`);
  expect(await itemsAt(ann, '/notifications')).toEqual([]);
  await clerk.delete(`/admin/game-links/${first}`);
  expect([await itemsAt(ann, '/characters'), await itemsAt(ann, '/me/game-links')]).toEqual([
    [],
    [],
  ]);
  expect(await field(ann, '/notifications', 'body')).toEqual(['Staff removed your link to g1.']);
  expect(await field(root, '/admin/audit?topic=gameLinks', 'action')).toEqual(['gameLink.remove']);
  const auditor = await community.staff('auditor', ['audit']);
  expect(await itemsAt(auditor, '/admin/audit?topic=gameLinks')).toEqual([]);
});

it('erases links and codes, and keeps the characters away until a new link', async () => {
  const { community, ann, bob, root, link, codeOf, enter, report } = await scene();
  await report({ money: 10 }, HOUR);
  await link(ann, 'g1');
  const code = await codeOf(ann);
  await community.ingest.delete(`/accounts/${ann.id}`);
  expect((await enter(code, 'g2')).status).toBe(404);
  expect(await itemsAt(root, `/admin/users/${ann.id}/game-links`)).toEqual([]);
  for (const money of [20, 21]) expect((await report({ money })).refused).toHaveLength(1);
  expect((await root.get('/characters/c1')).status).toBe(404);

  await link(bob, 'g1');
  await report({ money: 21 });
  expect(await field(bob, '/characters/c1/history', 'money')).toEqual([21]);
});

it('gives each member the characters and groups of their links, after any order of events', async () => {
  const { community, ann, bob, link, report } = await scene();
  const members = [ann, bob];
  const account = fc.constantFrom('g1', 'g2');
  const step = fc.oneof(
    fc.record({ account, member: fc.constantFrom(0, 1) }),
    fc.record({ account, unlink: fc.constant(true) }),
    fc.record({ account, id: fc.constantFrom('c1', 'c2'), police: fc.boolean() }),
    fc.record({ removed: fc.constantFrom('c1', 'c2') }),
  );
  const [holders, characters] = [new Map(), new Map()];
  for (const next of fc.sample(step, { seed: 17, numRuns: 60 })) {
    community.clock.advance(MINUTE);
    if ('member' in next) {
      await link(members[next.member], next.account);
      holders.set(next.account, members[next.member]);
    } else if ('removed' in next) {
      const asOf = toIso(community.clock.now());
      await community.ingest.put('/characters', { asOf, removed: [next.removed] });
      characters.delete(next.removed);
    } else if ('id' in next) {
      await report({
        id: next.id,
        gameAccountId: next.account,
        groups: next.police ? ['police'] : [],
      });
      characters.set(next.id, next);
    } else if (holders.has(next.account)) {
      const holder = holders.get(next.account);
      const held = (await itemsAt(holder, '/me/game-links')).find(
        (one) => one.gameAccountId === next.account,
      );
      await holder.delete(`/me/game-links/${held.id}`);
      holders.delete(next.account);
    }
    for (const member of members) {
      const own = [...characters.values()].filter((one) => holders.get(one.account) === member);
      expect(await field(member, '/characters', 'id')).toEqual(own.map(({ id }) => id).sort());
      expect(await groupsOf(member)).toEqual(
        own.some(({ police }) => police) ? ['game:police'] : [],
      );
    }
  }
});
