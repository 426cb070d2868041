import { CRASH_ENVELOPE_PATH } from '@rpg/contract/crashes';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { webCommunity } from './support/community';
import { button, memberPhone, openPhone, openSection, screenshot, shown } from './support/phone';

const FORCED_ERROR = `
  function sendDraft(text) { throw new TypeError(text); }
  function pressSend(text) { sendDraft(text); }
  globalThis.forceFatalError = (text) => void setTimeout(function onPress() { pressSend(text); });`;
const DRAFT = 'Meet Rosalind\nat Rosalind (the docks)';
const FIREFOX = 'Mozilla/5.0 (Android 15; Mobile; rv:140.0) Gecko/140.0 Firefox/140.0';
const PATIENCE = { timeout: 30_000 };

/** The test build is the release bundle with a way to fail added, which no other build has. */
const testBuild = {
  expectedErrors: /Rosalind/,
  prepare: (page: Page) =>
    page.route(/\/_expo\/static\/js\/web\/(index|entry)-\w+\.js$/, async (route) => {
      const bundle = await (await route.fetch()).text();
      expect(bundle).not.toContain('forceFatalError');
      await route.fulfill({ contentType: 'text/javascript', body: `${bundle}\n${FORCED_ERROR}` });
    }),
};

const crash = (page: Page) => page.evaluate(`forceFatalError(${JSON.stringify(DRAFT)})`);
const queued = (page: Page) =>
  page.evaluate(`(async () => {
    if (!(await indexedDB.databases()).some(({ name }) => name === 'sentry-offline')) return 0;
    const result = (request) => new Promise((done) => (request.onsuccess = () => done(request.result)));
    const db = await result(indexedDB.open('sentry-offline'));
    return result(db.transaction('queue').objectStore('queue').count());
  })()`);

async function monitored() {
  const community = await webCommunity();
  const admin = await community.admin('ann');
  return { community, groups: async () => (await admin.get('/admin/crashes')).body.items };
}

test('acceptance check 12: after a forced fatal error and a relaunch, a crash report exists', async () => {
  const { community, groups } = await monitored();
  const page = await openPhone(community, { ...testBuild, userAgent: FIREFOX });
  await button(page, 'Sign in').waitFor();
  await page.route(`**${CRASH_ENVELOPE_PATH}`, (route) => route.fulfill({ status: 502 }));
  await crash(page);
  await expect.poll(() => queued(page), PATIENCE).toBe(1);
  await page.close();
  expect(await groups()).toEqual([]);

  await (await page.context().newPage()).goto('/');
  await expect.poll(groups, PATIENCE).toMatchObject([
    {
      count: 1,
      fatal: true,
      appVersion: expect.stringMatching(/^\d+\.\d+\.\d+/),
      device: 'Browser, Android 15; Mobile; rv:140.0',
      stack: expect.stringMatching(/^TypeError\n {2}at sendDraft /),
    },
  ]);

  for (const colorScheme of ['light', 'dark'] as const) {
    const panel = await memberPhone(community, 'ann', { colorScheme, path: '/panel/crashes' });
    await shown(panel, 'TypeError').waitFor();
    if (colorScheme === 'dark') {
      await button(panel, 'Show the whole stack').click();
      await shown(panel, /at onPress/).waitFor();
    }
    await screenshot(panel, `crashes-${colorScheme}`);
  }
});

test('a lost answer gives one report, and neither the draft nor the token is sent', async () => {
  const { community, groups } = await monitored();
  const page = await memberPhone(community, 'ann', testBuild);
  const uploads: string[] = [];
  await page.route(`**${CRASH_ENVELOPE_PATH}`, async (route) => {
    const response = await route.fetch();
    uploads.push(JSON.stringify([route.request().headers(), route.request().postData()]));
    await (uploads.length === 1 ? route.abort() : route.fulfill({ response }));
  });
  await crash(page);
  await expect.poll(() => uploads.length, PATIENCE).toBe(2);
  expect(uploads.join()).toContain('sendDraft');
  // Every token begins with eyJ.
  expect(uploads.join()).not.toMatch(/Rosalind|docks|eyJ/);
  expect(await groups()).toMatchObject([{ count: 1 }]);
});

test('a linked screen that cannot be drawn can be left, and tried again', async () => {
  const { community } = await monitored();
  const page = await memberPhone(community, 'ann', {
    path: '/erasure',
    prepare: (fresh) =>
      fresh.addInitScript(`{
        const text = Object.getOwnPropertyDescriptor(Node.prototype, 'textContent');
        Object.defineProperty(Node.prototype, 'textContent', { ...text, set(value) {
          if (!globalThis.mended && /^(What stays|Updated)/.test(value)) throw new TypeError();
          text.set.call(this, value);
        } });
      }`),
  });
  await button(page, 'Try again').click();
  await shown(page, 'This screen could not be shown').waitFor();
  await button(page, 'Back').click();

  await openSection(page, 'Rules');
  await button(page, 'Try again').waitFor();
  await button(page, 'Open menu').waitFor();
  await screenshot(page, 'crashed-screen');
  await page.evaluate('globalThis.mended = true');
  await button(page, 'Try again').click();
  await shown(page, /^Updated/).waitFor();
});
