import { expect, test } from 'vitest';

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

const ODD_IDS = [
  'a b',
  ' a ',
  '100%',
  'a%20b',
  '%41',
  'a/b?c#d&e+f',
  'ż.png',
  '(a)',
  '[id]',
  '..a',
];

test('an id opens its page whatever it holds, by a tap and by its address', async () => {
  const community = await webCommunity();
  const { id: userId } = await community.account('ann');
  const characters = ODD_IDS.map((id, n) => ({ id, userId, name: `Vale_${n}`, money: n }));
  await community.ingest.put('/characters', { asOf: new Date().toISOString(), characters });
  const page = await memberPhone(community, 'ann');

  for (const { id, name } of characters) {
    await page.goto('/characters');
    await shown(page, name).click();
    const title = page.getByRole('heading', { name, exact: true });
    await expect.poll(() => title.count(), { message: id }).toBe(1);
    await page.reload();
    await expect.poll(() => title.count(), { message: `${id} reloaded` }).toBe(1);
  }
});

test('a link opens after sign-in, and Back leads to Home', async () => {
  const community = await webCommunity();
  await community.admin('root');
  await community.account('Odd', { id: 'a b%20' });
  const page = await openPhone(community, {
    path: `/panel/member/${encodeURIComponent('a b%20')}`,
  });
  await submitSignIn(page, 'root');
  await page.getByRole('heading', { name: 'Odd' }).first().waitFor();

  await page.reload();
  await button(page, 'Back').click();
  await button(page, 'Open menu').waitFor();
  expect(page.url()).toBe(`${community.url}/`);
});

test('a screen that comes back to the front shows what changed meanwhile', async () => {
  const community = await webCommunity();
  const [ann] = [await community.member('ann'), await community.admin('root')];
  const page = await memberPhone(community, 'root');
  const openFeedback = () =>
    page
      .getByRole('button', { name: /^Feedback/ })
      .last()
      .click();
  const write = (subject) =>
    ann.post('/feedback', { type: 'bug', subject, text: 'It does not float.', clientKey: subject });

  await write('First boat');
  await openSection(page, 'Admin panel');
  await openFeedback();
  await shown(page, 'First boat').waitFor();
  await button(page, 'Back').click();
  await write('Second boat');
  await openFeedback();
  await shown(page, 'Second boat').waitFor();
  await screenshot(page, 'refreshed-feedback');
  await button(page, 'Back').click();

  community.writeFile('pages/rules.md', 'No swimming.');
  await openSection(page, 'Rules');
  await shown(page, 'No swimming.').waitFor();
  await openSection(page, 'Home');
  community.writeFile('pages/rules.md', 'No diving.');
  await openSection(page, 'Rules');
  await shown(page, 'No diving.').waitFor();
});
