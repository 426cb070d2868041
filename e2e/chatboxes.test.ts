import { expect, it } from 'vitest';

import { webCommunity } from './support/community';
import { button, memberPhone, openSection, screenshot, shown } from './support/phone';

const settings = { groups: { police: { title: 'Police', chat: true } } };
const composer = (page) => page.getByRole('textbox', { name: 'Message' }).filter({ visible: true });
const disk = (page): Promise<string> => page.evaluate('JSON.stringify(localStorage)');
const transcript = (page) => page.getByTestId('transcript').filter({ visible: true });

async function speaker(member) {
  const socket = await member.connect();
  const say = (text: string, rest = {}) =>
    socket.ask('message.send', {
      channel: 'public',
      text,
      clientKey: crypto.randomUUID(),
      ...rest,
    });
  return Object.assign(say, { socket });
}

async function inView(page, text) {
  const line = transcript(page).getByText(text, { exact: true }).first();
  if ((await line.count()) === 0) return false;
  const [box, list] = [await line.boundingBox(), await transcript(page).boundingBox()];
  return !!box && box.y >= list.y && box.y < list.y + list.height;
}

const comesIntoView = (page, text) =>
  expect.poll(() => inView(page, text), { timeout: 15_000 }).toBe(true);
const longPress = (page, text) =>
  transcript(page).getByText(text, { exact: true }).last().click({ delay: 700 });
const drawerRow = (page, name) =>
  page
    .getByRole('navigation', { includeHidden: true })
    .getByRole('button', { name, exact: true, includeHidden: true });
const isCounted = (page, name) => drawerRow(page, name).waitFor({ state: 'attached' });

it('jumps from a reply to a line far back, reads on, follows a block there and returns', async () => {
  const community = await webCommunity();
  const say = await speaker(await community.member('bob'));
  const admin = await speaker(await community.admin('ada'));
  const lines = [];
  for (let line = 1; line <= 400; line++) lines.push(await say(`Line ${line}`));
  await say('About that', { replyToId: lines[99].id });
  await say('And that', { replyToId: lines[364].id });
  await community.account('ann');
  const page = await memberPhone(community, 'ann', { path: '/chat' });

  await button(page, 'In reply to bob: Line 365').click();
  await comesIntoView(page, 'Line 365');
  await button(page, /^Go to the newest message/).click();
  await button(page, 'In reply to bob: Line 100').click();
  await comesIntoView(page, 'Line 100');
  await screenshot(page, 'chat-jump');
  await admin.socket.ask('message.block', { id: lines[99].id });
  await comesIntoView(page, 'Message removed');
  await say('Meanwhile');
  await button(page, 'Go to the newest message, 1 new').waitFor();
  expect(await inView(page, 'Line 101')).toBe(true);

  await transcript(page).hover();
  await expect
    .poll(async () => (await page.mouse.wheel(0, 500), inView(page, 'Line 170')), {
      interval: 100,
      timeout: 30_000,
    })
    .toBe(true);
  await button(page, /^Go to the newest message/).click();
  await comesIntoView(page, 'Meanwhile');
  await button(page, 'In reply to bob: Message removed').waitFor();

  await page.goto(`/chat?message=${lines[369].id}`);
  await comesIntoView(page, 'Line 370');
  await comesIntoView(page, 'Line 366');
  await page.goto(`/chat?message=${lines[19].id}`);
  await comesIntoView(page, 'Line 20');
  await composer(page).fill('From the past');
  await button(page, 'Send').click();
  await comesIntoView(page, 'From the past');
  await comesIntoView(page, 'Meanwhile');
});

it('replies and mentions from the composer, and shows the line before the next frame', async () => {
  const community = await webCommunity();
  const say = await speaker(await community.member('bob'));
  const sam = await community.member('Sam Lee');
  await say('Who has the boat?');
  await community.account('ann');
  const page = await memberPhone(community, 'ann', {
    path: '/chat',
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await longPress(page, 'Who has the boat?');
  await button(page, 'View profile').waitFor();
  await screenshot(page, 'chat-menu');
  await button(page, 'Copy text').click();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe('Who has the boat?');
  await longPress(page, 'Who has the boat?');
  await button(page, 'Reply').click();
  await expect.poll(() => page.evaluate('document.activeElement.ariaLabel')).toBe('Message');
  await page.keyboard.type('Ask @sam l');
  const suggestion = page.getByRole('group', { name: 'Members to mention' }).getByText('Sam Lee');
  await suggestion.waitFor();
  await screenshot(page, 'chat-mention');
  await suggestion.click();
  await page.keyboard.type('please');
  expect(await composer(page).inputValue()).toBe('Ask @Sam Lee please');

  await page.reload();
  await button(page, 'Cancel the reply').waitFor();
  await shown(page, 'Live').waitFor();
  const listedByNextFrame = await button(page, 'Send').evaluate(async (send: any) => {
    send.click();
    await new Promise((globalThis as any).requestAnimationFrame);
    return send.ownerDocument.querySelector('[data-testid=transcript]').textContent;
  });
  expect(listedByNextFrame).toContain('Ask @Sam Lee please');
  await shown(page, '@Sam Lee').waitFor();
  expect(await button(page, 'Cancel the reply').count()).toBe(0);
  expect((await sam.get('/chat/public/messages')).body.items[0]).toMatchObject({
    replyTo: { text: 'Who has the boat?' },
    mentions: [{ userId: sam.id }],
  });
});

it("counts a group's unread lines on two devices, and forgets them when the member leaves", async () => {
  const community = await webCommunity({ settings });
  const say = await speaker(await community.member('bob', { groups: ['police'] }));
  await community.account('ann', { groups: ['police'] });
  const [phone, tablet] = [
    await memberPhone(community, 'ann', { colorScheme: 'dark' }),
    await memberPhone(community, 'ann'),
  ];
  const police = { channel: 'police' };
  await say('Secret one', police);
  await isCounted(phone, 'Police, 1 new');
  await openSection(phone, 'Police');
  await isCounted(tablet, 'Police');
  await openSection(phone, 'Home');

  const { id } = await say('Secret two', police);
  await say('@ann secret three', { ...police, replyToId: id });
  for (const page of [phone, tablet]) await isCounted(page, 'Police, 1 mention, 2 new');
  await button(tablet, 'Notifications, 1 new').waitFor();
  await screenshot(tablet, 'home-bell');
  await button(tablet, 'Open menu').click();
  await drawerRow(tablet, 'Home').hover();
  await screenshot(tablet, 'chat-drawer');
  await drawerRow(tablet, 'Home').click();

  await button(phone, 'Notifications, 1 new').click();
  await shown(phone, 'New').waitFor();
  await button(tablet, 'Notifications').waitFor();
  await screenshot(phone, 'notifications-unread');
  await shown(phone, 'bob mentioned you').click();
  await shown(phone, 'New messages').waitFor();
  const topOf = async (text) => (await shown(phone, text).first().boundingBox()).y;
  expect(await topOf('New messages')).toBeGreaterThan(await topOf('Secret one'));
  await isCounted(tablet, 'Police');
  await screenshot(phone, 'chat-group-dark');

  await composer(phone).fill('Secret draft');
  await expect.poll(() => disk(phone)).toContain('Secret draft');
  await community.account('ann', { groups: [] });
  await shown(phone, 'This chatbox is for a group that you are not in').waitFor();
  await expect
    .poll(async () => (await disk(phone)) + (await phone.content()))
    .not.toMatch(/secret (one|two|three|draft)/i);
  await say('While away', police);
  await community.account('ann', { groups: ['police'] });
  await shown(phone, 'While away').waitFor();
});

it("keeps an admin's tap for blocking, and sets slow mode, a notice and hiding", async () => {
  const community = await webCommunity();
  await community.account('ann');
  await community.account('ada', { role: 'admin' });
  const [member, admin] = [
    await memberPhone(community, 'ann', { path: '/chat' }),
    await memberPhone(community, 'ada', { path: '/chat' }),
  ];
  await composer(member).fill('Hello');
  await button(member, 'Send').click();

  await shown(admin, 'Hello').click();
  await shown(admin, 'Block this message?').waitFor();
  await button(admin, 'No').click();
  for (const open of [
    () => longPress(admin, 'Hello'),
    () => shown(admin, 'Hello').click({ button: 'right' }),
    () => button(admin, 'Options for this message').press('Enter'),
  ]) {
    await open();
    await button(admin, 'Reply').waitFor();
    await button(admin, 'Close').last().click();
    await button(admin, 'Reply').waitFor({ state: 'hidden' });
  }

  await button(admin, 'Chatbox options').click();
  await button(admin, 'Slow mode and notice').click();
  await admin.getByText('5 minutes').click();
  await admin
    .getByLabel('Notice', { exact: true })
    .fill(
      'Race night starts at nine. Keep the airport road clear, and read www.example.com/rules first.',
    );
  await screenshot(admin, 'chat-rules');
  await button(admin, 'Pin the notice').click();
  await button(member, /^Pinned notice: Race night/).waitFor();
  await composer(member).fill('Again');
  await shown(member, /^Slow mode: you can send again in/).waitFor();
  expect(await button(member, 'Send').isDisabled()).toBe(true);
  await shown(member, '2 online').waitFor();
  await screenshot(member, 'chat-slow');

  await button(member, 'Who is online').click();
  await shown(member, 'Staff').waitFor();
  await screenshot(member, 'chat-online');
  await member.getByRole('switch', { name: /^Hide that I am online/ }).click();
  await shown(admin, '1 online').waitFor();
});

it("leads back to the first of many unread lines, in a game group's chatbox", async () => {
  const community = await webCommunity({
    settings: { groups: { 'game:7': { title: 'Medics', chat: true } } },
  });
  const say = await speaker(await community.admin('bob'));
  const ada = await community.admin('ada');
  const medics = { channel: 'game:7' };
  const { id } = await say('Already read', medics);
  await ada.post('/chat/game%3A7/read', { throughId: id });
  for (let line = 1; line <= 70; line++) await say(`Line ${line}`, medics);
  const page = await memberPhone(community, 'ada', { viewport: { width: 320, height: 640 } });

  await openSection(page, 'Medics');
  await comesIntoView(page, 'Line 70');
  await screenshot(page, 'chat-missed');
  await page.getByText('Go to the first of 70 new messages').click();
  await comesIntoView(page, 'New messages');
  expect(await inView(page, 'Line 1')).toBe(true);
  await screenshot(page, 'chat-first-unread');
});
