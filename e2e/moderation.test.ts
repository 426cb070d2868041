import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { webCommunity } from './support/community';
import { button, memberPhone, nextWrite, screenshot, shown } from './support/phone';

const keyed = (body) => ({ ...body, clientKey: randomUUID() });
const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const reportMember = (reporter, id) =>
  reporter.post('/reports', keyed({ subject: { kind: 'member', id }, reason: 'spam' }));

/** Taps, and taps the same spot again as soon as the screen has answered. */
async function doubleTap(page, control, answered) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  // Timers stand still, so the second tap is in time however slow the machine is.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await tap();
  await expect.poll(async () => (await page.clock.runFor(1), answered())).toBe(true);
  await tap();
  await page.clock.resume();
}

const withClock = { prepare: (page) => page.clock.install() };

test('a double tap dismisses one report, which can be reopened', async () => {
  const community = await webCommunity();
  const [ada, ann] = [await community.admin('Ada'), await community.member('Ann')];
  for (const name of ['Bob', 'Cid']) await reportMember(ann, (await community.member(name)).id);
  const page = await memberPhone(community, 'Ada', { path: '/panel/reports', ...withClock });

  await shown(page, 'Cid').waitFor();
  await doubleTap(page, button(page, 'Dismiss').first(), () => shown(page, 'Cid').isHidden());
  await tab(page, 'Closed').click();
  await button(page, 'Reopen').waitFor();
  await screenshot(page, 'reports-closed');
  expect((await ada.get('/admin/reports/count')).body.open).toBe(1);

  await button(page, 'Reopen').click();
  await shown(page, 'No closed reports').waitFor();
  await tab(page, 'Open').click();
  await shown(page, 'Cid').waitFor();
  await button(page, 'Dismiss').first().click();
  await shown(page, 'Cid').waitFor({ state: 'hidden' });
});

test('a double tap sends Contact once and handles one card of feedback', async () => {
  const community = await webCommunity();
  const [ada, ann] = [await community.admin('Ada'), await community.member('Ann')];
  const open = async () =>
    (await ada.get('/admin/feedback')).body.items.map(({ subject }) => subject);
  await ann.post(
    '/feedback',
    keyed({ type: 'bug', subject: 'First', text: 'I am stuck in a wall.' }),
  );
  const page = await memberPhone(community, 'Ada', { path: '/contact', ...withClock });
  await page.getByLabel('Subject').fill('Second');
  await page.getByLabel('Text', { exact: true }).fill('I am stuck in a wall.');
  await doubleTap(page, button(page, 'Send'), () => shown(page, /^Sent to the team/).isVisible());
  await button(page, 'Send').click({ trial: true });
  expect(await shown(page, 'Write something first.').count()).toBe(0);
  expect(await open()).toEqual(['Second', 'First']);

  await page.goto('/panel/feedback');
  await shown(page, 'Second').waitFor();
  await doubleTap(page, button(page, 'Mark as handled').first(), () =>
    shown(page, 'Second').isHidden(),
  );
  await button(page, 'Mark as handled').click({ trial: true });
  expect(await open()).toEqual(['First']);
});

test('a double tap that closes a sheet does not reach the page under it', async () => {
  const community = await webCommunity();
  await community.account('Ann');
  const page = await memberPhone(community, 'Ann', withClock);
  await button(page, /^Report this ad/).click();
  await page.evaluate(`{
    globalThis.pressed = [];
    addEventListener('click', ({ target }) => pressed.push(target.textContent), true);
  }`);
  const reason = button(page, 'It is offensive');
  await doubleTap(page, reason, () => reason.isHidden());
  await shown(page, /^Thank you/).waitFor();
  expect(await page.evaluate('pressed')).toEqual([expect.stringContaining('It is offensive'), '']);
});

test('the sheet shows a longer mute and keeps it unless told, and the record says that it was replaced', async () => {
  const community = await webCommunity();
  const [ada, ann, troll] = [
    await community.admin('Ada'),
    await community.member('Ann'),
    await community.member('Troll'),
  ];
  await ada.post('/admin/users/id-Troll/mutes', keyed({ minutes: 30 * 24 * 60, reason: 'Scam' }));
  await reportMember(ann, troll.id);
  const page = await memberPhone(community, 'Ada', { path: '/panel/reports', colorScheme: 'dark' });
  await button(page, 'Take action').click();
  await page.getByRole('switch', { name: 'Mute them' }).click();
  await button(page, '1 hour').click();
  await shown(page, /^The longer mute stays/).waitFor();
  expect(await button(page, 'Apply and close report').isDisabled()).toBe(true);
  await screenshot(page, 'mute-longer');

  await page.getByRole('switch', { name: 'Shorten the mute in force' }).click();
  await button(page, 'Apply and close report').click();
  await shown(page, 'No open reports').waitFor();
  await page.goto('/panel/member/id-Troll?tab=record');
  await shown(page, /Replaced by a mute from Ada/).waitFor();
  await shown(page, 'Muted for 1 hour').waitFor();
  await screenshot(page, 'mute-replaced');
});

test('a mute whose answer was lost can be sent again from its sheet, and is given once', async () => {
  const community = await webCommunity();
  const ada = await community.admin('Ada');
  await community.account('Troll');
  const page = await memberPhone(community, 'Ada', { path: '/panel/member/id-Troll' });
  // The app's idea of the server's time lags, as an answer's date has whole seconds.
  community.clock.advance(10_000);
  await button(page, 'Mute').click();
  await page.getByLabel('Reason').fill('Flooding');
  const send = button(page, 'Mute for 1 day');
  const [muting] = await Promise.all([nextWrite(page, /mutes/), send.click()]);
  await muting.fetch();
  await muting.abort();
  await shown(page, /^Already muted until/).waitFor();
  expect(await page.getByRole('switch', { name: 'Shorten the mute in force' }).count()).toBe(0);
  await screenshot(page, 'mute-lost-answer');

  await send.click();
  await shown(page, /^Muted until .*\.$/).waitFor();
  const { items } = (await ada.get('/admin/audit')).body;
  expect(items.filter(({ action }) => action.includes('mute'))).toHaveLength(1);
});

test('a request for erasure is confirmed, declined and carried out, and leaves no draft', async () => {
  const community = await webCommunity();
  const ada = await community.admin('Ada');
  await community.account('Ann');
  const ann = await memberPhone(community, 'Ann', { path: '/erasure' });
  await button(ann, 'Request erasure').click();
  await button(ann, 'Send request').waitFor();
  expect((await ada.get('/admin/feedback')).body.items).toEqual([]);
  await button(ann, 'Send request').click();
  await shown(ann, 'The admins have your request').waitFor();

  const admin = await memberPhone(community, 'Ada', { path: '/panel/feedback' });
  await button(admin, 'Decline').waitFor();
  await screenshot(admin, 'erasure-request');
  await button(admin, 'Decline').click();
  await admin.getByLabel('Reason').fill('A dispute is open');
  await button(admin, 'Decline request').click();
  await shown(admin, 'No open feedback').waitFor();
  await ann.reload();
  await shown(ann, /^Your request was declined/).waitFor();
  await screenshot(ann, 'erasure-declined');

  const stored = () => ann.evaluate('JSON.stringify({ ...localStorage })');
  await ann.goto('/contact');
  await ann.getByLabel('Subject').fill('My unsent words');
  await expect.poll(stored).toContain('My unsent words');
  await community.ingest.delete('/accounts/id-Ann');
  await button(ann, 'Sign in').waitFor();
  await expect.poll(stored).not.toContain('My unsent words');
});

test("a helper opens the page of any id, with only the helper's tabs and tools", async () => {
  const community = await webCommunity();
  await community.staff('Hal', ['members']);
  const ids = { Spaced: 'a b', Percent: '100%', Encoded: 'a%20b', Slashed: 'x/y?z#' };
  for (const [name, id] of Object.entries(ids)) await community.account(name, { id });
  const page = await memberPhone(community, 'Hal');
  for (const [name, id] of Object.entries(ids)) {
    await page.goto('/panel/search');
    await shown(page, name).click();
    const heading = page.getByText(`ID ${id}`).filter({ visible: true });
    await heading.waitFor();
    await page.reload();
    await heading.waitFor();
  }
  await screenshot(page, 'member-for-helper');
  expect(await page.getByRole('tab').count()).toBe(0);
  expect(await button(page, /^(Push|Mute)$/).count()).toBe(0);
});

test('the only admin handles a report about themselves without learning who sent it', async () => {
  const community = await webCommunity();
  await reportMember(await community.member('Annabel'), (await community.admin('Ada')).id);
  const page = await memberPhone(community, 'Ada', { path: '/panel/reports' });
  await shown(page, /Reporter hidden/).waitFor();
  await screenshot(page, 'report-about-me');
  expect(await page.content()).not.toContain('Annabel');
});
