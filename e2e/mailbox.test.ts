import { expect, it } from 'vitest';

import { inboxOf, write } from '../server/src/features/messages/__tests__/scene';
import { syncWebsite } from '../server/src/testing/linked-community';
import { WEBSITE_PASSWORD } from '../server/src/testing/website/pages';
import { testWebsite } from '../server/src/testing/website/test-website';
import { webCommunity } from './support/community';
import { button, memberPhone, openPhone, screenshot, shown, submitSignIn } from './support/phone';

const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });

async function annAndBob() {
  const community = await webCommunity();
  return { community, ann: await community.member('Ann'), bob: await community.member('Bob') };
}

async function isInSight(page, text) {
  const [box] = await Promise.all(
    (await shown(page, text).all()).map((each) => each.boundingBox()),
  );
  const list = await page.getByTestId('transcript').boundingBox();
  return !!box && box.y >= list.y && box.y + box.height <= list.y + list.height;
}

it('suggests a recipient, and shows typing and "Seen" until they are turned off', async () => {
  const { community, ann, bob } = await annAndBob();
  await community.account('Bóris the Extraordinarily Long-Named Sailor');
  const page = await memberPhone(community, 'Ann', { path: '/conversation/new' });
  await field(page, 'Recipient').fill('bo');
  await button(page, /^Bóris/).waitFor();
  await screenshot(page, 'pm-suggestions');
  await button(page, 'Bob').click();
  await page.keyboard.type('Hello');
  await button(page, 'Send').click();
  await page.waitForURL(/conversation\/\d+/);

  const bobPage = await memberPhone(community, 'Bob', { path: '/messages', colorScheme: 'dark' });
  await button(bobPage, /^Ann .* Hello/).click();
  await shown(page, /· Seen$/).waitFor();
  await field(bobPage, 'Message').fill('Hi! See https://example.com/boats');
  await shown(page, 'Typing…').waitFor();
  await screenshot(page, 'pm-typing');
  await button(bobPage, 'Send').click();
  await page.getByRole('link', { name: 'https://example.com/boats' }).waitFor();
  expect(await shown(page, 'Typing…').count()).toBe(0);

  await button(bobPage, 'Back').click();
  await button(bobPage, 'Message privacy').click();
  for (const name of [/^Show when I am typing/, /^Show when I have seen/])
    await bobPage.getByRole('switch', { name }).click();
  await expect
    .poll(async () => (await bob.get('/me/message-privacy')).body)
    .toEqual({ typing: false, seen: false });
  await screenshot(bobPage, 'pm-privacy');
  expect((await ann.get('/me/message-privacy')).body).toEqual({ typing: true, seen: true });
});

it('opens a search result far back, and finds the way to the newest message', async () => {
  const { community, ann, bob } = await annAndBob();
  for (let n = 0; n < 220; n++)
    await write(
      n % 2 ? ann : bob,
      n % 2 ? 'Bob' : 'Ann',
      n === 60 ? 'The key is under the mat' : `Line ${n}`,
    );
  const page = await memberPhone(community, 'Ann', { path: '/messages' });
  await page.getByRole('searchbox').fill('zebra');
  await shown(page, 'No message matches').waitFor();
  await page.getByRole('searchbox').fill('MAT ke');
  await button(page, /under the mat/).waitFor();
  await screenshot(page, 'pm-search');
  await button(page, /under the mat/).click();
  await expect.poll(() => isInSight(page, 'Line 61')).toBe(true);
  await screenshot(page, 'pm-match');

  await page.mouse.move(195, 400);
  await expect
    .poll(() => page.mouse.wheel(0, 300).then(() => shown(page, 'Line 90').count()))
    .toBe(1);
  await field(page, 'Message').fill('Found it');
  await button(page, 'Send').click();
  await expect.poll(() => isInSight(page, 'Line 219')).toBe(true);
  await expect.poll(() => isInSight(page, 'Found it')).toBe(true);
});

it('deletes a message, then mutes and archives its conversation', async () => {
  const { community, ann, bob } = await annAndBob();
  await write(bob, 'Ann', 'Keep this');
  await write(bob, 'Ann', 'Forget this');
  const page = await memberPhone(community, 'Ann', { path: '/messages' });
  await button(page, /^Bob .* Forget this/).click();
  await button(page, /^Forget this/).click();
  await button(page, 'Delete for me').click();
  await screenshot(page, 'pm-delete');
  await button(page, 'Delete').dblclick();
  await expect.poll(() => shown(page, 'Forget this').count()).toBe(0);

  await button(page, 'Options for Bob').click();
  await screenshot(page, 'pm-menu');
  await button(page, 'Mute this conversation').click();
  await shown(page, 'Muted').waitFor();
  await button(page, 'Options for Bob').click();
  await button(page, 'Move to the archive').click();
  await shown(page, 'No conversations yet').waitFor();
  await write(bob, 'Ann', 'Quietly');
  await page.getByRole('tab', { name: 'Archive' }).click();
  await button(page, /^Bob .* Quietly.*Muted 1 unread$/).waitFor();
  await screenshot(page, 'pm-archive');
  await button(page, /^Bob .* Quietly/).click({ delay: 700 });
  await button(page, 'Move to the inbox').click();
  await expect.poll(async () => (await inboxOf(ann)).items).toMatchObject([{ muted: true }]);
});

it("shows the website's messages, and keeps the text of one that it refuses", async () => {
  const website = await testWebsite();
  const [ann, bob, cat] = ['Ann', 'Bob', 'Cat'].map((name) => website.addMember(name));
  const attachments = [{ id: '7', name: 'deed.pdf' }];
  website.addMessage('', [ann], 'Farewell', { subject: 'Leaving' });
  website.addMessage(bob, [ann], 'It is [b]yours[/b] for [color=#008800]12,000[/color].', {
    subject: 'The boat',
    attachments,
  });
  website.addMessage(ann, [bob], '[quote="Bob"]It is yours[/quote]Deal.', {
    subject: 'Re: The boat',
  });
  website.addMessage(cat, [ann, bob], 'We sail at nine.', { subject: 'Crew notice' });
  const community = await webCommunity({ settings: website.settings });
  await syncWebsite(community);
  const page = await openPhone(community, { path: '/messages' });
  await submitSignIn(page, 'Ann', WEBSITE_PASSWORD);

  await button(page, /^Deleted member .* Farewell/).waitFor();
  await screenshot(page, 'pm-website-inbox');
  await button(page, /^Cat → Ann, Bob .*To several members/).click();
  await button(page, 'Write to Cat alone').waitFor();
  expect(await field(page, 'Message').count()).toBe(0);
  await screenshot(page, 'pm-website-several');

  await button(page, 'Back').click();
  await button(page, /^Bob .* You: Deal/).click();
  await shown(page, 'deed.pdf').waitFor();
  website.refuse('sendMessage', { refused: 'flood', retryAfterSec: 9 });
  await field(page, 'Message').fill('When can I fetch it?');
  await button(page, 'Send').click();
  await page
    .getByRole('alert')
    .getByText(/9 seconds/)
    .waitFor();
  expect(await field(page, 'Message').inputValue()).toBe('When can I fetch it?');
  await screenshot(page, 'pm-website-flood');
  await button(page, 'Send').click();
  await expect.poll(() => website.state.messages.size).toBe(5);
  website.addMessage(bob, [ann], 'Tonight.', { subject: 'Re: The boat' });
  await shown(page, 'Tonight.').waitFor();
  await page.emulateMedia({ colorScheme: 'dark' });
  await screenshot(page, 'pm-website-dark');
});
