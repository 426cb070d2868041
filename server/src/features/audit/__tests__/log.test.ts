import { AUDIT_TOPICS } from '@rpg/contract/audit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { testCommunity } from '../../../testing/test-community';
import { recordAudit } from '../actions';

test("each opening of a member's page is logged, and the database refuses to alter it", async () => {
  const community = await testCommunity();
  const admin = await community.admin('Ada');
  await community.account('Ann');
  await admin.get('/admin/users/id-Ann');
  await admin.get('/admin/users/id-Ann');
  await admin.get('/admin/users/nobody');

  const { store } = community.services;
  await expect(store.write(({ db }) => db.deleteFrom('auditEntries').execute())).rejects.toThrow(
    'append-only',
  );
  await expect(
    store.write(({ db }) => db.updateTable('auditEntries').set({ actorId: 'x' }).execute()),
  ).rejects.toThrow('append-only');
  const opening = { action: 'member.view', actor: { name: 'Ada' }, target: { name: 'Ann' } };
  expect((await admin.get('/admin/audit')).body.items).toMatchObject([opening, opening]);
});

test('under any filter the pages hold each matching entry once, newest first', async () => {
  const community = await testCommunity();
  const admin = await community.admin('Ada');
  const person = fc.constantFrom('a', 'b');
  const action = fc.constantFrom(...Object.values(AUDIT_TOPICS).flat());
  const entries = fc.sample(fc.record({ actorId: person, targetUserId: person, action }), {
    numRuns: 300,
    seed: 1,
  });
  await community.services.store.write(async (tx) => {
    for (const [index, entry] of entries.entries())
      await recordAudit(tx, { ...entry, detail: String(index) });
  });

  const topic = fc.constantFrom('moderation' as const, 'views' as const);
  const filters = fc.record({ topic, actorId: person, targetId: person }, { requiredKeys: [] });
  await fc.assert(
    fc.asyncProperty(filters, async (filter) => {
      const shown: number[] = [];
      for (let before = ''; before !== null;) {
        const { body } = await admin.get(
          `/admin/audit?${new URLSearchParams({ ...filter, ...(before && { before }) })}`,
        );
        shown.push(...body.items.map(({ detail }) => Number(detail)));
        before = body.next;
      }
      const passes = (entry) =>
        (!filter.topic || AUDIT_TOPICS[filter.topic].some((known) => known === entry.action)) &&
        (filter.actorId ?? entry.actorId) === entry.actorId &&
        (filter.targetId ?? entry.targetUserId) === entry.targetUserId;
      expect(shown).toEqual(
        [...entries.keys()].filter((index) => passes(entries[index])).reverse(),
      );
    }),
    { numRuns: 25, seed: 1 },
  );
});
