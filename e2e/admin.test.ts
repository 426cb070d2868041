import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { DAY, HOUR } from '../server/src/core/clock';
import { webCommunity } from './support/community';
import { button, memberPhone, openSection, shown } from './support/phone';

const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const storedOn = (page) =>
  page.evaluate('JSON.stringify([{ ...localStorage }, { ...sessionStorage }])');

test('a report arrives, the spam is blocked and its author muted, and both are undone', async () => {
  const community = await webCommunity();
  await community.account('Ada', { role: 'admin' });
  await community.account('Ann');
  const troll = await community.member('Troll');
  const socket = await troll.connect();
  const say = (text) =>
    socket.ask('message.send', { channel: 'public', text, clientKey: randomUUID() });
  await say('Cheap gold here');
  await say('Cheaper gold here');

  const admin = await memberPhone(community, 'Ada');
  await openSection(admin, 'Admin panel');
  await button(admin, /^Reports/).click();
  await shown(admin, 'No open reports').waitFor();

  const ann = await memberPhone(community, 'Ann', { path: '/chat' });
  await shown(ann, 'Cheaper gold here').click();
  await button(ann, /^Report/).click();
  await button(ann, 'Spam').click();
  await button(ann, 'Send report').click();

  await button(admin, 'Take action').click();
  await shown(admin, '2 messages still visible').waitFor();
  await admin.getByRole('switch', { name: 'Block their recent chat messages' }).click();
  await button(admin, 'Apply and close report').click();
  await shown(admin, 'No open reports').waitFor();
  await expect.poll(() => shown(ann, 'Message removed').count()).toBe(2);
  expect((await say('Still here?')).error).toBe('muted');
  expect((await troll.get('/me')).body.mute.reason).toBe('Spam');

  await tab(admin, 'Closed').click();
  await button(admin, 'Undo').click();
  await button(admin, 'Unmute').click();
  await shown(admin, /^Was muted for 1 day/).waitFor();
  await shown(ann, 'Cheap gold here').waitFor();
  expect(await shown(ann, 'Message removed').count()).toBe(1);
  await button(admin, 'Unblock message').click();
  await shown(ann, 'Cheaper gold here').waitFor();
  expect((await say('Sorry')).text).toBe('Sorry');

  await button(admin, 'Back').click();
  await button(admin, 'Audit log').click();
  await shown(admin, 'Ada lifted the mute on Troll').waitFor();
  await button(admin, 'Reports').click();
  await shown(admin, 'Ada lifted the mute on Troll').waitFor({ state: 'hidden' });
  await shown(admin, 'Ada acted on a report about Troll').waitFor();
});

test("a character's former name leads to its owner and the jump in money, and none of it is stored", async () => {
  const community = await webCommunity();
  const ada = await community.admin('Ada');
  await community.account('Quietone', { banned: true, banReason: 'Duplicating items' });
  for (const [age, name, money] of [
    [3 * DAY, 'Tóny Vale', 4000],
    [5 * HOUR, 'Marco Reed', 5000],
    [HOUR, 'Marco Reed', 9_005_000],
  ] as const) {
    await community.ingest.put('/characters', {
      asOf: new Date(community.clock.now() - age).toISOString(),
      characters: [{ id: 'c/1', userId: 'id-Quietone', name, money, playMinutes: 60 }],
    });
  }

  const admin = await memberPhone(community, 'Ada', { path: '/admin' });
  await button(admin, 'Find a member or character').click();
  await admin.getByRole('searchbox').pressSequentially('ony v');
  await shown(admin, 'Played Tóny Vale').click();
  await shown(admin, /^Duplicating items/).waitFor();
  await button(admin, /Marco Reed/).click();
  await shown(admin, /^\+.?9,000,000/)
    .first()
    .waitFor();

  const { items } = (await ada.get('/admin/audit?topic=views&targetId=id-Quietone')).body;
  expect(items.filter(({ action }) => action === 'member.view')).toHaveLength(1);
  await admin.reload();
  await shown(admin, /^\+.?9,000,000/)
    .first()
    .waitFor();
  expect(await storedOn(admin)).not.toMatch(/Quietone|Marco|Duplicating|\/admin/);
});

test('an admin who is demoted with the panel open is put out of it', async () => {
  const community = await webCommunity();
  await community.account('Ada', { role: 'admin' });
  await community.account('Quietone');
  const admin = await memberPhone(community, 'Ada', { path: '/admin' });
  await button(admin, '0 Muted').click();
  await button(admin, 'Search all members').click();
  await shown(admin, 'Quietone').waitFor();
  await community.account('Ada', { role: 'player' });
  await shown(admin, 'This part is for admins').waitFor();
  expect(await admin.content()).not.toContain('Quietone');
});
