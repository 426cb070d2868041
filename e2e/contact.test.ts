import { expect, it } from 'vitest';

import { webCommunity } from './support/community';
import { button, memberPhone, openSection, screenshot, shown } from './support/phone';

it('carries a kept draft from Contact to the admins, who mark it as handled', async () => {
  const community = await webCommunity();
  await community.account('Ada');
  await community.account('Mod', { role: 'admin' });
  const page = await memberPhone(community, 'Ada');
  await openSection(page, 'Contact');

  await page.getByLabel('Text', { exact: true }).fill('Too short');
  await button(page, 'Send').click();
  await shown(page, 'Use at least 10 characters.').waitFor();
  await screenshot(page, 'contact-errors');

  await page.getByLabel('Type', { exact: true }).selectOption('idea');
  await page.getByLabel('Subject', { exact: true }).fill('Night races');
  await page.getByLabel('Text', { exact: true }).fill('Races at the docks, after dark.');
  await page.getByRole('switch', { name: /Attach device info/ }).click();
  const deviceInfo = await shown(page, /^App: /).innerText();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/attachDevice\W+true/);
  await page.reload();
  await button(page, 'Send').click();
  await shown(page, 'Sent to the team. Thank you!').waitFor();
  expect(await page.getByLabel('Subject', { exact: true }).inputValue()).toBe('');
  await screenshot(page, 'contact-sent');

  const panel = await memberPhone(community, 'Mod', {
    path: '/panel/feedback',
    colorScheme: 'dark',
  });
  for (const text of ['Idea', 'Night races', 'Races at the docks, after dark.']) {
    await shown(panel, text).waitFor();
  }
  expect(await shown(panel, /^App: /).innerText()).toBe(deviceInfo);
  await screenshot(panel, 'feedback-open-dark');
  await button(panel, 'Mark as handled').click();
  await shown(panel, 'No open feedback').waitFor();
  await shown(panel, 'Handled').click();
  await shown(panel, /^Handled by Mod/).waitFor();
  await screenshot(panel, 'feedback-handled-dark');
});

it('takes a request for erasure to the admins, and signs the member out once it is done', async () => {
  const community = await webCommunity();
  await community.account('Ada');
  await community.account('Mod', { role: 'admin' });
  const page = await memberPhone(community, 'Ada');
  await openSection(page, 'User data');
  await button(page, /^Erase my data/).click();
  await button(page, 'Request erasure').waitFor();
  await screenshot(page, 'erasure');
  await button(page, 'Request erasure').click();
  await button(page, 'Send request').click();
  await shown(page, 'The admins have your request').waitFor();
  await screenshot(page, 'erasure-requested');

  const panel = await memberPhone(community, 'Mod', { path: '/panel/feedback' });
  await shown(panel, /with the id id-Ada\./).waitFor();
  await screenshot(panel, 'feedback-erasure');

  await community.ingest.delete('/accounts/id-Ada');
  await button(page, 'Sign in').waitFor();
});
