import { Request } from '@ghostery/adblocker-playwright';
import { fullPath } from '@rpg/contract/call';
import { describe, expect, it } from 'vitest';

import { adCommunity, exampleHosts, listenOnLoopback } from './support/ad-hosts';
import { blockerWith } from './support/filter-lists';
import { button, memberPhone, screenshot, shown } from './support/phone';

const BANNERS = /\/ads\/banners\//;
const banner = (page) => page.getByRole('link', { name: /^Ad: Bring a friend/ });
const frameBox = (page) => page.getByTestId('banner-frame').boundingBox();

describe('the real filter lists', () => {
  const matches = (blocker, path, type) => {
    const origin = 'https://app.example.com';
    const request = Request.fromRawDetails({ url: origin + path, sourceUrl: origin, type });
    return blocker.match(request).match;
  };

  it('match the ad by EasyList alone, and none of our calls', async () => {
    const { community, ann } = await adCommunity();
    const { imageUrl } = (await ann.get('/slot')).body.ad;
    const easyList = blockerWith('easylist');
    expect(matches(easyList, `${imageUrl}?r=1`, 'image')).toBe(true);
    expect(matches(easyList, `${imageUrl}?r=1`, 'xhr')).toBe(true);

    const both = blockerWith('easylist', 'easyprivacy');
    const paths = community.api.calls.flatMap((call: any) => {
      if (!call.path) return [];
      const path = fullPath(call).replace(/:\w+/g, '1');
      return [path, ...Object.keys(call.query?.shape ?? {}).map((key) => `${path}?${key}=1`)];
    });
    expect([...paths, '/health'].filter((path) => matches(both, path, 'xhr'))).toEqual([]);
    expect(matches(both, '/socket.io/?EIO=4&transport=websocket', 'websocket')).toBe(false);
  });
});

describe('the slot', () => {
  it('keeps its place as the ad arrives, and counts a view and a click', async () => {
    const { community, phone } = await adCommunity();
    const admin = await community.admin('root');
    let release;
    const released = new Promise((resolve) => (release = resolve));
    const page = await phone({
      prepare: (page) => page.route(BANNERS, (route) => released.then(() => route.continue())),
    });
    const { width, height } = await frameBox(page);
    release();
    await banner(page).waitFor();
    expect(await frameBox(page)).toMatchObject({ width, height });

    const opened = page.context().waitForEvent('page');
    await banner(page).click();
    await (await opened).waitForURL(/app\.example\.com/);
    await expect
      .poll(async () => (await admin.get('/admin/slot-figures')).body.ads[0].clicks)
      .toBe(1);
    expect((await admin.get('/admin/slot-figures')).body.ads[0].views).toBeGreaterThan(0);
  });

  it('counts no view until it is scrolled to, and a double tap as one click', async () => {
    const { community, phone } = await adCommunity();
    const admin = await community.admin('root');
    const figures = async () => (await admin.get('/admin/slot-figures')).body.ads[0];
    const page = await phone({
      viewport: { width: 390, height: 400 },
      prepare: (page) => page.clock.install(),
    });
    await banner(page).waitFor();
    expect((await frameBox(page)).y).toBeGreaterThan(400);
    await page.clock.runFor(3000);
    expect(await figures()).toMatchObject({ views: 0 });

    await banner(page).scrollIntoViewIfNeeded();
    await expect.poll(figures).toMatchObject({ views: 1 });
    await banner(page).dblclick();
    await expect.poll(figures).toMatchObject({ views: 1, clicks: 1 });
    await expect.poll(() => page.context().pages().length).toBe(2);
  });

  it.each([
    ["a proxy's 503 without our headers", 503],
    ["a captive portal's page", 200],
  ])('flags nobody for %s', async (_, status) => {
    const { phone, isFlagged } = await adCommunity({ separateHost: true });
    const { port } = await listenOnLoopback((_, response) =>
      response.writeHead(status, { 'content-type': 'text/html' }).end('<html>Sorry</html>'),
    );
    const page = await phone({ args: exampleHosts(`127.0.0.1:${port}`) });
    await shown(page, 'No ad right now').waitFor();
    expect(await isFlagged()).toBe(false);
  });

  it('flags nobody when an ad host that is newer than the page fails, and our own policy hides why', async () => {
    const { community, phone, isFlagged } = await adCommunity();
    const moveAds = async (route) => {
      const ads = { host: 'http://ads.example.com', probeUrl: `${community.url}/health` };
      community.setSettings({ ads });
      await route.continue();
    };
    const page = await phone({
      expectedErrors: /^CSP: .*ads\.example\.com/,
      async prepare(page) {
        await page.route('**/api/slot', moveAds);
        await page.route('http://ads.example.com/**', (route) => route.fulfill({ status: 503 }));
      },
    });
    await shown(page, 'No ad right now').waitFor();
    expect(await isFlagged()).toBe(false);
  });

  it('catches a rule for images only, and a second tab without it unlocks the first', async () => {
    const { phone, isFlagged } = await adCommunity();
    const imagesOnly = (route) =>
      route.request().resourceType() === 'image'
        ? route.abort('blockedbyclient')
        : route.continue();
    const first = await phone({ prepare: (page) => page.route(BANNERS, imagesOnly) });
    await button(first, 'The ad was blocked. See why').click();
    await shown(first, /You can still read everything/).waitFor();
    expect(await isFlagged()).toBe(true);

    await (await first.context().newPage()).goto('/');
    await expect.poll(isFlagged).toBe(false);
    await shown(first, /You can still read everything/).waitFor({ state: 'hidden' });
  });
});

it('staff with only `ads` reach a flagged member from the figures, and exempt them', async () => {
  const { community, ann } = await adCommunity();
  await ann.post('/me/slot-result', { adblockFlag: true, seq: 1 });
  await community.staff('sal', ['ads']);
  const page = await memberPhone(community, 'sal', { path: '/panel/ads' });
  await button(page, /^Flagged members/).waitFor();
  await screenshot(page, 'ad-figures');
  await button(page, /^Flagged members/).click();
  await button(page, /ann/).waitFor();
  await screenshot(page, 'ad-locks');
  await button(page, /ann/).click();
  await button(page, /Grant an exemption/).click();
  await page.getByLabel('Reason').fill('School network');
  await button(page, 'Grant exemption').click();
  await shown(page, 'Exempted by sal').waitFor();
  await screenshot(page, 'ad-lock');
  expect((await ann.get('/me')).body.adLocked).toBe(false);
});
