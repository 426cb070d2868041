import { expect, it } from 'vitest';

import { discPicture } from '../server/src/testing/pictures';
import { webCommunity } from './support/community';
import {
  button,
  memberPhone,
  openPhone,
  openSection,
  screenshot,
  shown,
  submitSignIn,
} from './support/phone';

const PATIENT = { timeout: 30_000 };
const LINKS = {
  website: 'https://example.org/',
  discord: 'https://example.org/invite',
  shop: 'https://example.org/shop',
};
const LEGAL = { termsUrl: 'https://example.org/terms', privacyUrl: 'https://example.org/privacy' };
const UKRAINIAN = `
Sign in: Увійти
Rules: Правила
'Welcome, {username}': Вітаю, {username}
`;

const inkOf = (control) => control.evaluate((node) => getComputedStyle(node).color);
const logos = (page) => page.locator('img[src*="/brand/logo.png"]').filter({ visible: true });

it("wears the owner's colour, logo and links, and follows a saved edit", async () => {
  const brand = { color: '#c2185b', logo: 'logo.png', links: LINKS };
  const name = 'Bay <City> & $& Co';
  const files = { 'logo.png': await discPicture(512, '#ff9800'), 'languages/uk.yaml': UKRAINIAN };
  const community = await webCommunity({ settings: { name, brand, ...LEGAL }, files });
  await community.account('ann');
  const page = await openPhone(community, { viewport: { width: 360, height: 800 } });
  await expect.poll(() => logos(page).evaluate((image) => image.naturalWidth), PATIENT).toBe(264);
  expect(await page.title()).toBe(name);
  expect(await inkOf(shown(page, 'Shop'))).toBe('rgb(194, 24, 91)');
  await screenshot(page, 'brand-sign-in');

  await submitSignIn(page, 'ann');
  await shown(page, 'Welcome, ann').waitFor();
  await expect.poll(() => logos(page).evaluate((image) => image.naturalWidth), PATIENT).toBe(264);
  await page.context().route(LINKS.shop, (route) => route.fulfill({ body: 'The shop' }));
  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Shop' }).click();
  await expect.poll(async () => (await opened).url(), PATIENT).toBe(LINKS.shop);
  await (await opened).close();
  await screenshot(page, 'brand-home');

  community.setSettings({ name, brand: { ...brand, color: 'yellow' }, ...LEGAL });
  await expect.poll(() => inkOf(shown(page, 'Shop')), PATIENT).toMatch(/^rgb\((\d+), \1, 0\)$/);
  await screenshot(page, 'brand-yellow');
  await page.emulateMedia({ colorScheme: 'dark' });
  await screenshot(page, 'brand-yellow-dark');
  await button(page, 'Open menu').click();
  await button(page, 'Privacy policy').scrollIntoViewIfNeeded();
  await screenshot(page, 'brand-drawer');
});

it("speaks the phone's language, else the owner's, and keeps a member's choice", async () => {
  const files = { 'languages/uk.yaml': UKRAINIAN, 'languages/fi.yaml': 'Sign in: Kirjaudu' };
  const community = await webCommunity({ settings: { language: 'fi' }, files });
  await community.account('ann');
  await button(await openPhone(community, { locale: 'ja-JP' }), 'Kirjaudu').waitFor();

  const loaded = [];
  const page = await openPhone(community, {
    locale: 'uk-UA',
    prepare: (fresh) =>
      fresh.on('request', (sent) => loaded.push(...(sent.url().match(/(?<=languages\/).*/) ?? []))),
  });
  await button(page, 'Увійти').waitFor();
  expect(await page.getAttribute('html', 'lang')).toBe('uk');
  await button(page, 'Українська').click();
  await button(page, 'Automatic').waitFor();
  await screenshot(page, 'language-sheet');
  await button(page, 'English').click();
  await button(page, 'Sign in').waitFor();
  await page.reload();
  await submitSignIn(page, 'ann');

  await openSection(page, 'User data');
  await shown(page, /15 Jan 2024/).waitFor();
  await button(page, 'Open menu').click();
  await button(page, 'Language').click();
  await button(page, 'Automatic').click();
  await shown(page, /15 січ\. 2024/).waitFor();
  expect(page.url()).toMatch(/account$/);
  await page.goto('/');
  await shown(page, /^Вітаю, .?ann/).waitFor();
  expect(loaded).toEqual(['uk', 'uk']);

  await page.route('**/api/languages/*', (route) => route.abort());
  await button(page, 'Open menu').click();
  await button(page, 'Language').click();
  await button(page, 'Suomi').click();
  await page.getByRole('alert').waitFor();
  expect(await page.getAttribute('html', 'lang')).toBe('uk');
});

it('asks for the terms before the first message, and takes a report about an ad', async () => {
  const community = await webCommunity({ settings: LEGAL });
  const admin = await community.admin('root');
  await community.account('ann');
  const page = await memberPhone(community, 'ann');
  await button(page, 'Report this ad').click();
  await button(page, 'It is offensive').click();
  await shown(page, /^Thank you/).waitFor();
  expect((await admin.get('/admin/feedback')).body.items).toMatchObject([
    { type: 'ad', username: 'ann', text: expect.stringMatching(/^It is offensive\n/) },
  ]);

  await openSection(page, 'Chatbox');
  const composer = page.getByRole('textbox').filter({ visible: true });
  await button(page, 'Read and accept').waitFor();
  expect(await composer.isEditable()).toBe(false);
  await screenshot(page, 'terms-note');
  await button(page, 'Read and accept').click();
  await page.getByRole('link', { name: 'Terms of use' }).waitFor();
  await screenshot(page, 'terms-sheet');
  await button(page, 'I accept the terms').click();
  await composer.fill('Hello, all');
  await button(page, 'Send').click();
  await expect
    .poll(async () => JSON.stringify((await admin.get('/chat/public/messages')).body), PATIENT)
    .toContain('Hello, all');
});
