import { expect, it } from 'vitest';

import { webCommunity } from './support/community';
import { memberPhone, openSection, screenshot, shown } from './support/phone';

const FILES = {
  'pages/rules.md': '## Conduct\n\nNo **metagaming**.',
  'pages/guide.md': 'Start at the city hall.',
  'pages/changelog.md': '## 1.9\n\nBoats.\n\n## 1.10\n\nPlanes.',
  'vehicles.yaml': `
air: [{ name: Glider, cost: 12500, parts: [Canvas], steps: [Patch the wing.] }]
water: [{ name: Skiff, cost: 900, steps: [Bail it out.] }]`,
};

const WEEKS_LATER = 10 * 7 * 24 * 60 * 60_000;

/** A phone that has signed in and opened nothing but Home. */
async function phoneAtHome() {
  const community = await webCommunity({ files: FILES, settings: { currency: '{amount} zł' } });
  await community.account('Ada');
  const page = await memberPhone(community, 'Ada');
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  for (const word of ['metagaming', 'city hall', 'Planes', 'Skiff']) {
    await expect.poll(stored).toContain(word);
  }
  return page;
}

it('acceptance check 11: in airplane mode the Rules open from the cache, without an earlier visit', async () => {
  const page = await phoneAtHome();
  await page.context().setOffline(true);
  await openSection(page, 'Rules');
  await page.getByRole('heading', { name: 'Conduct' }).waitFor();
  expect(await shown(page, 'No metagaming.').count()).toBe(1);
});

it('opens the guide, the changes and the repair helper after a relaunch weeks later, with no server', async () => {
  const page = await phoneAtHome();
  await page.route('**/api/**', (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.clock.setSystemTime(Date.now() + WEEKS_LATER);
  await page.reload();

  await openSection(page, 'Quick guide');
  await shown(page, 'Start at the city hall.').waitFor();
  await shown(page, /^Could not refresh\. Shown as of /).waitFor();

  await openSection(page, 'Version changes');
  await expect
    .poll(() => page.getByRole('heading', { name: /^1\./ }).allInnerTexts())
    .toEqual(['1.10', '1.9']);

  await openSection(page, 'Vehicle repair helper');
  expect(await page.getByRole('group', { name: 'Glider' }).innerText()).toMatch(
    /12,500 zł[^]*Canvas[^]*Patch the wing\./,
  );
  await page.getByRole('tab', { name: 'Water' }).click();
  await shown(page, 'Bail it out.').waitFor();
  expect(await shown(page, 'Glider').count()).toBe(0);
});

it('scrolls a wide table sideways, and breaks none of its words', async () => {
  const words = ['Metagaming', 'DEATHMATCHING', 'Powergaming', 'Предупреждение', 'Permanent'];
  const rows = [words, words.map(() => '---'), words.map(() => 'A warning, then a week away')];
  const wide = rows.map((cells) => `| ${cells.join(' | ')} |`).join('\n');
  const narrow = '| Job | Pay |\n| --- | --- |\n| Taxi | 500 |';
  const text = `${wide}\n\n${narrow}\n\nSee README.md or www.example.com`;
  const community = await webCommunity({ files: { 'pages/rules.md': text } });
  await community.account('Ada');
  const page = await memberPhone(community, 'Ada', { path: '/rules' });

  for (const word of words) {
    const lines = await shown(page, word).evaluate((text) => text.getClientRects().length);
    expect(lines, word).toBe(1);
  }
  expect(await page.getByRole('link').allInnerTexts()).toEqual(['www.example.com']);
  await screenshot(page, 'wide-table');
  await shown(page, 'Permanent').scrollIntoViewIfNeeded();
  const { x, width } = await shown(page, 'Permanent').boundingBox();
  expect(x + width).toBeLessThan(390);
});

it("lists each admin's name and rank, and who is online", async () => {
  const community = await webCommunity();
  await community.account('Ada');
  await community.account('Bea', { role: 'admin', rank: 'Moderator' });
  await community.account('Zed', { role: 'admin', rank: 'Owner' });
  await memberPhone(community, 'Zed');
  const page = await memberPhone(community, 'Ada', { path: '/admins' });

  await expect
    .poll(() => page.locator('body').innerText())
    .toMatch(/Zed\s+Owner[^]*Online[^]*Bea\s+Moderator\s+Offline/);
});
