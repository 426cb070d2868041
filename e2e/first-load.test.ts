import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { webCommunity } from './support/community';
import { button, memberPhone, openSection, screenshot, shown } from './support/phone';
import { countDownloads } from './support/downloads';

const BUDGET_BYTES = 900_000;
const FIRST_SCRIPT_BYTES = 520_000;
const SECOND_SCRIPT = /other-routes-/;
const PATIENCE = { timeout: 30_000 };

const isSecondScript = (request) => SECOND_SCRIPT.test(request.url());

async function postingCommunity() {
  const community = await webCommunity();
  const ann = await community.admin('ann');
  const thread = { title: 'Convoy at nine', body: 'Bring fuel.', clientKey: 'key' };
  expect((await ann.post('/forum/categories/general/threads', thread)).status).toBeLessThan(300);
  return community;
}

/** Each icon on the page, and whether the icon font has it: only then is it one em wide. */
const iconsOf = (page: Page): Promise<boolean[]> =>
  page.evaluate(`document.fonts.load('100px ionicons').then(() => {
    const canvas = document.createElement('canvas').getContext('2d');
    canvas.font = '100px ionicons';
    const icons = document.body.textContent.match(/\\p{Private_Use}/gu);
    return icons.map((icon) => canvas.measureText(icon).width === 100);
  })`);

test('the first load stays under 900 KB, crash reporting included, and lacks no icon', async () => {
  let downloads;
  const page = await memberPhone(await postingCommunity(), 'ann', {
    prepare: async (page) => (downloads = await countDownloads(page)),
  });
  await shown(page, 'Convoy at nine').waitFor();
  const { Script, Font, total } = await downloads.finished();
  expect(Math.min(Script, Font)).toBeGreaterThan(0);
  expect(total).toBeLessThan(BUDGET_BYTES);

  await openSection(page, 'Admin panel');
  const icons = await iconsOf(page);
  expect(icons.length).toBeGreaterThan(20);
  expect(icons).not.toContain(false);
});

test('Home draws from the cache while the server answers nothing, and other screens open offline', async () => {
  const page = await memberPhone(await postingCommunity(), 'ann');
  const saved = () => page.evaluate(`localStorage.getItem('rpg.cache')`);
  await expect.poll(saved, PATIENCE).toMatch(/(?=.*Convoy at nine)(?=.*"rules")/);

  await page.route('**/api/**', () => {});
  await page.routeWebSocket(/socket\.io/, () => {});
  await Promise.all([page.waitForEvent('requestfinished', isSecondScript), page.reload()]);
  await shown(page, 'Welcome, ann').waitFor();
  await shown(page, 'Convoy at nine').waitFor();

  await page.context().setOffline(true);
  await openSection(page, 'Contact');
  await button(page, /^Send/).waitFor();
});

test('the forum and chat need only the first script, and other screens follow once the second arrives', async () => {
  // The app also tries again by itself, so the script stays out of reach until Retry is tapped.
  let tapped = false;
  const page = await memberPhone(await postingCommunity(), 'ann', {
    prepare: (page) =>
      page.route(SECOND_SCRIPT, (route) => (tapped ? route.continue() : route.abort())),
  });
  const script = await page.request.get(await page.getAttribute('body > script', 'src'));
  expect(script.headers()['content-encoding']).toBe('br');
  expect(Number(script.headers()['content-length'])).toBeLessThan(FIRST_SCRIPT_BYTES);

  await openSection(page, 'Chatbox');
  await shown(page, 'Say hello below.').waitFor();
  await page.goto('/category/general');
  await shown(page, 'Convoy at nine').click();
  await shown(page, 'Bring fuel.').waitFor();

  await page.goto('/contact');
  await shown(page, 'Could not load this').waitFor();
  await screenshot(page, 'second-script-failed');
  await page.exposeFunction('noteTap', () => (tapped = true));
  await page.evaluate(`addEventListener('pointerdown', () => noteTap(), true)`);
  await button(page, 'Retry').click();
  await button(page, /^Send/).waitFor();
});

test('the content at an address is the first thing asked for', async () => {
  const page = await memberPhone(await postingCommunity(), 'ann');
  const firstCalls = {
    '/': '/api/forum/recent',
    '/chat': '/api/chat/public/messages',
    '/category/general': '/api/forum/categories/general/threads',
    '/thread/1': '/api/forum/threads/1/posts',
  };
  for (const [address, call] of Object.entries(firstCalls)) {
    await page.goto('/health');
    const [first] = await Promise.all([page.waitForRequest(/\/api\//), page.goto(address)]);
    expect(new URL(first.url()).pathname).toBe(call);
  }
});
