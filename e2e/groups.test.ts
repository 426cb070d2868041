import { expect, test } from 'vitest';

import { webCommunity } from './support/community';
import { button, memberPhone, nextWrite, screenshot, shown } from './support/phone';

const groups = {
  helpers: { title: 'Helper', permissions: ['members', 'push'], colour: '#1a9c4b' },
  wardens: { title: 'Warden of the northern districts', permissions: ['members', 'bans'] },
  police: { title: 'Police', colour: '#2255cc' },
};

test('a helper sees their part of the panel, and loses an open screen with the group', async () => {
  const community = await webCommunity({ settings: { groups } });
  await community.account('hal', { groups: ['helpers'] });
  const page = await memberPhone(community, 'hal', { path: '/admin' });
  await shown(page, 'Players in the last 24 hours').waitFor();
  expect(await shown(page, /^(Reports|Audit log|Links)$/).count()).toBe(0);
  await screenshot(page, 'groups-helper-panel');

  await shown(page, 'Send a push').click();
  await community.account('hal', { groups: ['wardens'] });
  await shown(page, 'This part needs another permission').waitFor();
  await screenshot(page, 'groups-no-access');
  await button(page, 'Go to the admin panel').click();
  await shown(page, 'Bans from the app').waitFor();
});

test('a ban from the app reaches the member, whose screen follows it until it is lifted', async () => {
  const community = await webCommunity({ settings: { groups } });
  await community.account('moe', { groups: ['wardens'] });
  await community.account('ann');
  const ann = await memberPhone(community, 'ann');
  const moe = await memberPhone(community, 'moe', {
    path: '/panel/member/id-ann',
    colorScheme: 'dark',
  });

  await shown(moe, 'Ban from the app').click();
  await moe.getByLabel('Reason').fill('Selling accounts. Appeal at https://example.com/appeal');
  await screenshot(moe, 'groups-ban-sheet');
  await button(moe, 'Ban for 1 day').dblclick();
  await ann.getByRole('link', { name: 'https://example.com/appeal' }).waitFor();
  await screenshot(ann, 'groups-banned');
  await button(moe, 'Lift').scrollIntoViewIfNeeded();
  await screenshot(moe, 'groups-member-bans');

  await moe.goto('/panel/bans');
  await button(moe, 'Lift').waitFor();
  await screenshot(moe, 'groups-bans');
  await button(moe, 'Lift').click();
  await button(moe, 'Lift the ban').click();
  await shown(moe, 'Nobody is banned from the app').waitFor();
  await ann.reload();
  await ann.getByLabel('Username').waitFor();
});

test('the admin list shows titles, and stops saying Online when the connection stalls', async () => {
  const community = await webCommunity({ settings: { groups } });
  await community.account('ada', { role: 'admin', rank: 'Owner' });
  await community.account('hal', { groups: ['helpers', 'wardens', 'police'] });
  const page = await memberPhone(community, 'ada', { prepare: (one) => one.clock.install() });
  await page.goto('/admins');
  await shown(page, 'Police').waitFor();
  await shown(page, 'Online').waitFor();
  await screenshot(page, 'groups-admin-list');

  await page.route('**/api/admins', () => {});
  await page.clock.fastForward(36_000);
  await shown(page, /as of/i).waitFor();
  expect(await shown(page, 'Online').count()).toBe(0);
});

test('a ban whose answer was lost can be lifted and given again, and a failed lifting is told on any screen', async () => {
  const community = await webCommunity({ settings: { groups } });
  await community.account('moe', { groups: ['wardens'] });
  await community.account('ann');
  const moe = await memberPhone(community, 'moe', { path: '/panel/member/id-ann' });
  async function lift() {
    await button(moe, 'Lift').click();
    await button(moe, 'Lift the ban').click();
  }

  await shown(moe, 'Ban from the app').click();
  await moe.getByLabel('Reason').fill('Selling accounts');
  const [banning] = await Promise.all([
    nextWrite(moe, /bans/),
    button(moe, 'Ban for 1 day').click(),
  ]);
  await banning.fetch();
  await banning.abort();
  await button(moe, 'Retry').waitFor();
  await button(moe, 'Close').click();
  await lift();
  await shown(moe, /^Was banned until/).waitFor();
  await shown(moe, 'Ban from the app').click();
  await button(moe, 'Ban for 1 day').click();
  await shown(moe, /^Banned until/)
    .first()
    .waitFor();

  const [lifting] = await Promise.all([nextWrite(moe, /bans/), lift()]);
  await button(moe, 'Back').click();
  await button(moe, 'Open menu').waitFor();
  await lifting.abort();
  await button(moe, 'Retry').waitFor();
});
