import fc from 'fast-check';
import { expect, it } from 'vitest';

import { HOUR } from '../../../core/clock';
import { testCommunity } from '../../../testing/test-community';
import { notify } from '../actions';
import { deleteSpentGaps } from '../pref-queries';
import { deleteExpired } from '../queries';

async function setUp() {
  const community = await testCommunity();
  const write = (work) => community.services.store.write(work);
  const send = (userId, kind, title) =>
    write((tx) =>
      notify(tx, { kind, audience: { userId }, title, body: 'Hi', link: null, subject: title }),
    );
  return { community, write, send };
}

const titlesOf = async (member) =>
  (await member.get('/notifications')).body.items.map(({ title }) => title);

it('keeps what came while a toggle was on, however often it is switched', async () => {
  const { community, send } = await setUp();
  let members = 0;
  const step = fc.record({
    kind: fc.constantFrom('pm', 'forumReply', 'push'),
    action: fc.constantFrom('send', 'send', 'on', 'off'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 20 }), async (steps) => {
      const member = await community.member(`member${++members}`);
      const off = new Set();
      const received: string[] = [];
      for (const [at, { kind, action }] of steps.entries()) {
        if (action === 'send') {
          const id = await send(member.id, kind, `No. ${at}`);
          await member.post('/notifications/receipt', { throughId: String(id) });
          if (!off.has(kind)) received.push(`No. ${at}`);
        } else {
          await member.put('/me/notification-prefs', { [kind]: action === 'on' });
          off[action === 'on' ? 'delete' : 'add'](kind);
        }
      }
      expect(await titlesOf(member)).toEqual(received);
    }),
    { seed: 7, numRuns: 8 },
  );
});

it('forgets a time with the toggle off once its notifications have expired', async () => {
  const { community, write, send } = await setUp();
  const ann = await community.member('ann');
  await ann.put('/me/notification-prefs', { pm: false });
  await send(ann.id, 'pm', 'Withheld');
  await ann.put('/me/notification-prefs', { pm: true });
  expect(await write(({ db }) => deleteSpentGaps(db))).toBe(0);
  expect(await titlesOf(ann)).toEqual([]);

  community.clock.advance(73 * HOUR);
  await write(({ db, now }) => deleteExpired(db, now));
  await write(({ db }) => deleteSpentGaps(db));
  const gaps = community.services.store.db.selectFrom('notificationGaps').selectAll();
  expect(await gaps.execute()).toEqual([]);
});
