import { expect, test } from 'vitest';

import { DAY, HOUR } from '../../../core/clock';
import { recordLinkResult } from '../../../core/link-health';
import { testCommunity } from '../../../testing/test-community';
import { keyed } from '../../moderation/__tests__/scene';

test("the overview counts what waits, and shows each link's last success and error", async () => {
  const community = await testCommunity();
  const [admin, ann] = [await community.admin('Ada'), await community.member('Ann')];
  await ann.connect();
  await ann.post('/reports', keyed({ subject: { kind: 'member', id: admin.id }, reason: 'spam' }));
  await admin.post('/admin/users/id-Ann/mutes', keyed({ minutes: 5, reason: 'Spam' }));
  await community.services.store.write(async (tx) => {
    const { db, now } = tx;
    const idea = {
      userId: ann.id,
      type: 'idea',
      subject: 'Boats',
      text: 'More boats',
      createdAt: now,
    } as const;
    const crash = {
      groupKey: 'g',
      appVersion: '1.0.0',
      device: 'Phone',
      stack: 'Error',
      fatal: 1,
    } as const;
    await db
      .insertInto('feedback')
      .values([idea, { ...idea, handledAt: now }])
      .execute();
    await db
      .insertInto('crashReports')
      .values(
        [HOUR, 25 * HOUR].map((age) => ({ ...crash, eventId: `e${age}`, createdAt: now - age })),
      )
      .execute();
    await recordLinkResult(tx, 'radio', null);
    await recordLinkResult(tx, 'radio', 'Connection refused');
  });

  const overview = async () => (await admin.get('/admin/overview')).body;
  await expect.poll(overview).toMatchObject({
    online: 1,
    muted: 1,
    adLocked: 0,
    openReports: 1,
    newFeedback: 1,
    recentCrashes: 1,
  });
  const links = Object.fromEntries((await overview()).links.map((link) => [link.name, link]));
  expect(links).toMatchObject({
    radio: { state: 'failing', lastError: 'Connection refused', lastSuccessAt: expect.any(String) },
    live: { state: 'unused' },
  });
});

test('the overview names a bad edit of a file until it is mended, and quotes no secret', async () => {
  const community = await testCommunity();
  const admin = await community.admin('Ada');
  const badEdits = async () => (await admin.get('/admin/overview')).body.badEdits;
  expect(await badEdits()).toEqual([]);

  community.writeFile('community.yaml', 'name: Harbour\nwebsite:\n  pepper: *hunter2\n');
  expect(await badEdits()).toEqual([expect.stringMatching(/^community.yaml, line 3: /)]);
  expect(String(await badEdits())).not.toContain('hunter2');

  community.setSettings({});
  expect(await badEdits()).toEqual([]);
});

test("a member's page holds their characters, former names and the bans observed", async () => {
  const community = await testCommunity();
  const inHours = (hours) => new Date(community.clock.now() + hours * HOUR).toISOString();
  await community.account('Ann', { username: 'Annie', banned: true, banReason: 'Mistake' });
  await community.account('Ann', { username: 'Ann', banned: false });
  await community.account('Ann', { banned: true, banReason: 'Spam', banUntil: inHours(1) });
  community.clock.advance(DAY);
  await community.account('Ann', { banned: true, banReason: 'Cheating', banUntil: null });
  await community.ingest.put('/characters', {
    asOf: inHours(0),
    characters: [{ id: 'c', userId: 'id-Ann', name: 'Tony', money: 3_000_000_000 }],
  });

  const admin = await community.admin('Ada');
  expect((await admin.get('/admin/users/id-Ann')).body).toMatchObject({
    user: { username: 'Ann', banned: true, lastLoginAt: null },
    formerNames: ['Annie'],
    characters: [{ name: 'Tony', money: 3_000_000_000 }],
    bans: [
      { reason: 'Cheating', state: 'inForce' },
      { reason: 'Spam', state: 'expired' },
      { reason: 'Mistake', state: 'lifted' },
    ],
  });
});
