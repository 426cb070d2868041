import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { webCommunity } from './support/community';
import { button, memberPhone, nextWrite, openSection, screenshot, shown } from './support/phone';

/** A headless browser has no tray to look at, so this one stands in for it. */
const TRAY = `
  window.tray = [];
  window.Notification = class {
    static permission = 'granted';
    constructor(title, { body }) { tray.push(Object.assign(this, { title, body })); }
    close() { tray = tray.filter((shown) => shown !== this); }
  };`;

const phoneOf = (community, name, options = {}) =>
  memberPhone(community, name, { prepare: (page) => page.addInitScript(TRAY), ...options });
const trayOf = (page): Promise<string[]> => page.evaluate('tray.map(({ title }) => title)');
const figure = (page, label) => page.getByRole('group', { name: label, exact: true }).first();

async function write(page, title, body) {
  await page.getByLabel('Title', { exact: true }).fill(title);
  await page.getByLabel('Message', { exact: true }).fill(body);
}

it('a push reaches one member, then all', async () => {
  const community = await webCommunity();
  await community.account('root', { role: 'admin' });
  for (const name of ['ann', 'bob', 'away']) await community.account(name);
  await (await community.member('quiet')).put('/me/notification-prefs', { push: false });
  const [ann, bob] = await Promise.all(['ann', 'bob'].map((name) => phoneOf(community, name)));
  const admin = await phoneOf(community, 'root', { path: '/panel/pushes' });

  await button(admin, 'Write the first').click();
  await button(admin, 'Send push').click();
  await shown(admin, 'Choose a member first.').waitFor();
  await screenshot(admin, 'push-errors');
  await button(admin, 'Choose a member').click();
  await admin.getByLabel('Username, ID or character').fill('ann');
  await admin.getByRole('button', { name: /^ann/ }).click();
  await write(admin, 'Your refund is ready', 'Collect it at the city hall.');
  await screenshot(admin, 'push-composer');
  await button(admin, 'Send push').click();
  await expect.poll(() => trayOf(ann)).toEqual(['Your refund is ready']);
  await figure(admin, 'Delivered: 1').waitFor();

  await button(admin, 'New push').click();
  await admin.getByLabel('Send to').selectOption('global');
  await write(admin, 'Restart at nine', 'Park your vehicles before then.');
  await button(admin, 'Send push').click();
  await admin.getByText('It goes to 4 members. 1 more has turned push messages off.').waitFor();
  await screenshot(admin, 'push-confirmation');
  await button(admin, 'Send').click();
  await expect.poll(() => trayOf(bob)).toEqual(['Restart at nine']);
  await expect.poll(() => trayOf(ann)).toEqual(['Your refund is ready', 'Restart at nine']);
  for (const label of ['Delivered: 3', 'Pending: 1', 'Opted out: 1']) {
    await figure(admin, label).waitFor();
  }
  await screenshot(admin, 'push-history');

  await ann.evaluate('tray[0].onclick()');
  await shown(ann, 'Collect it at the city hall.').waitFor();
  await screenshot(ann, 'latest-notifications');
});

it('acceptance check 8: a reply notifies the last poster and not its author', async () => {
  const community = await webCommunity();
  const [a, b] = [await community.member('ann'), await community.member('bob')];
  const [ann, bob] = await Promise.all(['ann', 'bob'].map((name) => phoneOf(community, name)));
  const [category] = (await a.get('/forum/categories')).body.items;
  const { body: thread } = await a.post(`/forum/categories/${category.id}/threads`, {
    title: 'Boat for sale',
    body: 'Hardly sunk.',
    clientKey: randomUUID(),
  });
  const reply = { body: 'I will take it.', clientKey: randomUUID() };
  const { body: post } = await b.post(`/forum/threads/${thread.id}/posts`, reply);

  await expect.poll(async () => (await trayOf(ann)).length).toBe(1);
  expect((await b.get('/notifications')).body.items).toEqual([]);
  expect(await trayOf(bob)).toEqual([]);
  await ann.evaluate('tray[0].onclick()');
  await ann.waitForURL(`**/thread/${thread.id}?post=${post.id}`);
  await shown(ann, 'Hardly sunk.').waitFor();
});

it('acceptance check 10: the SMS, payment and restart toggles are disabled and labelled', async () => {
  const community = await webCommunity();
  await community.account('ann');
  const page = await memberPhone(community, 'ann', { colorScheme: 'dark' });
  await openSection(page, 'Notification settings');
  const toggle = (name) => page.getByRole('switch', { name, exact: true });

  for (const name of ['SMS', 'Daily payments', 'Server restart']) {
    expect([await toggle(name).isDisabled(), await toggle(name).isChecked()]).toEqual([
      true,
      false,
    ]);
  }
  expect(await shown(page, 'Not available yet').count()).toBe(3);
  for (const name of ['Private messages', 'Live stream', 'Forum replies', 'Push messages']) {
    expect([await toggle(name).isEnabled(), await toggle(name).isChecked()]).toEqual([true, true]);
  }
  await screenshot(page, 'notification-settings');
});

it('a push begun for one member is kept for them, and never offered to another', async () => {
  const community = await webCommunity();
  await community.account('root', { role: 'admin' });
  for (const name of ['ann', 'bob']) await community.account(name);
  const page = await phoneOf(community, 'root', { path: '/panel/search' });
  async function pushTo(name) {
    await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
    await button(page, 'Push').click();
    await shown(page, `To ${name}`).waitFor();
    return page.getByLabel('Title', { exact: true });
  }
  const leave = () => page.goBack().then(() => page.goBack());

  await (await pushTo('ann')).fill('For Ann alone');
  expect(await page.getByLabel('Send to').or(button(page, 'To ann')).count()).toBe(0);
  await screenshot(page, 'push-to-member');
  await leave();
  expect(await (await pushTo('bob')).inputValue()).toBe('');
  await leave();
  expect(await (await pushTo('ann')).inputValue()).toBe('For Ann alone');
});

it('without a tray, a push shows as a toast that covers no button', async () => {
  const community = await webCommunity();
  const root = await community.admin('root');
  await community.account('ann');
  const prepare = (page) => page.addInitScript('delete window.Notification');
  const page = await memberPhone(community, 'ann', { prepare, path: '/contact' });
  const body = 'Park your vehicles before then. '.repeat(12).trim();
  for (const title of ['Restart', 'Convoy', 'Court'])
    await root.post('/admin/pushes', { target: 'global', title, body, clientKey: randomUUID() });

  const toast = page.getByRole('alert').filter({ hasText: 'Restart' });
  const { y, height } = (await toast.boundingBox())!;
  const form = (await page
    .locator('[tabindex="0"]', { has: page.getByLabel('Subject') })
    .boundingBox())!;
  expect(form.y + form.height).toBeLessThanOrEqual(y);
  expect((await button(page, 'Send').boundingBox())!.y).toBeGreaterThanOrEqual(y + height);
  await screenshot(page, 'toast');

  await button(page, 'Open menu').click();
  await button(page, 'Latest notifications, 3 new').waitFor();
  await screenshot(page, 'drawer-count');
  await button(page, 'Latest notifications, 3 new').click();
  await shown(page, 'Court').waitFor();
  await screenshot(page, 'toast-over-list');
});

it("settings follow the site's permission, and a switch whose answer was lost shows what was saved", async () => {
  const community = await webCommunity();
  await community.account('ann');
  const page = await memberPhone(community, 'ann', { fullBrowser: true, path: '/notifications' });
  await button(page, 'Allow notifications').waitFor();
  await page.context().grantPermissions([]);
  await shown(page, 'Notifications are blocked').waitFor();
  await page.context().grantPermissions(['notifications']);
  await shown(page, 'Notifications are blocked').waitFor({ state: 'hidden' });

  const mentions = page.getByRole('switch', { name: 'Mentions' });
  const [saving] = await Promise.all([nextWrite(page, /notification-prefs/), mentions.click()]);
  await saving.fetch();
  await saving.abort();
  await button(page, 'Retry').waitFor();
  await expect.poll(() => mentions.isChecked(), { timeout: 30_000 }).toBe(false);
});
