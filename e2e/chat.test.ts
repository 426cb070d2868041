import { describe, expect, it } from 'vitest';

import { webCommunity } from './support/community';
import { button, memberPhone, openSection, screenshot, shown } from './support/phone';

const DAY_MS = 24 * 60 * 60_000;
const composer = (page) => page.getByRole('textbox', { name: 'Message' }).filter({ visible: true });
const disk = (page): Promise<string> => page.evaluate('JSON.stringify(localStorage)');

async function speaker(member) {
  const socket = await member.connect();
  return (text: string, channel = 'public') =>
    socket.ask('message.send', { channel, text, clientKey: crypto.randomUUID() });
}

async function chatPhone(community, name, options = {}) {
  const page = await memberPhone(community, name, options);
  await openSection(page, 'Chatbox');
  await shown(page, 'Live').waitFor();
  return page;
}

async function write(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
  await expect.poll(() => composer(page).inputValue()).toBe('');
  await shown(page, 'Sending…').waitFor({ state: 'hidden' });
}

function linesOn(page) {
  const list = page.getByTestId('transcript');
  const top = async (line) => (await shown(page, `Line ${line}`).boundingBox()).y;
  const inView = async (line) => {
    const [y, box] = [await top(line), await list.boundingBox()];
    return y >= box.y && y < box.y + box.height;
  };
  return { list, top, inView };
}

describe('the chatbox', () => {
  it('acceptance check 5: an admin taps a message and presses Yes, and players see it removed', async () => {
    const community = await webCommunity();
    await community.account('Boss', { role: 'admin' });
    await community.account('Ann');
    community.clock.advance(-DAY_MS);
    const say = await speaker(await community.member('Bob'));
    await say('Who is flying to the desert strip tonight? I have two seats left in the Dodo.');
    community.clock.advance(DAY_MS);
    await say('The route is at https://example.org/routes/desert-strip');
    const admin = await chatPhone(community, 'Boss', {
      colorScheme: 'dark',
      prepare: (page) => page.clock.install(),
    });
    const player = await chatPhone(community, 'Ann');
    await write(player, 'Count me in');
    await write(player, 'Cheap gold for sale');

    await shown(admin, 'Cheap gold for sale').click();
    await shown(admin, 'Block this message?').waitFor();
    await button(admin, 'Yes').click();
    await shown(player, 'Message removed').waitFor();
    await shown(admin, /Blocked by Boss/).waitFor();
    expect(await player.content()).not.toContain('Cheap gold');
    for (const page of [player, admin]) {
      await expect.poll(() => disk(page), { timeout: 10_000 }).toContain('blocked');
      expect(await disk(page)).not.toContain('Cheap gold');
    }
    await screenshot(player, 'chat-light');
    await screenshot(admin, 'chat-admin-dark');

    // With the clock stopped, the tap on Yes is the second half of a double tap.
    await admin.clock.pauseAt((await admin.evaluate(() => Date.now())) + 1000);
    await shown(admin, 'Cheap gold for sale').click();
    await button(admin, 'Yes').click({ force: true });
    expect(await shown(admin, 'Unblock this message?').count()).toBe(1);
    await admin.clock.resume();
    await button(admin, 'Yes').click();
    await shown(player, 'Cheap gold for sale').waitFor();
  });

  it('acceptance check 11: a send in airplane mode shows the retry toast and keeps the draft', async () => {
    const community = await webCommunity();
    const ann = await community.member('Ann');
    const page = await chatPhone(community, 'Ann');
    await shown(page, 'No messages yet').waitFor();
    await page.context().setOffline(true);
    await shown(page, 'Offline').waitFor();
    await composer(page).fill('See you at the docks');
    await button(page, 'Send').click();
    await shown(page, 'No connection. Check your network and try again.').waitFor();
    await button(page, 'Retry').waitFor();
    expect(await composer(page).inputValue()).toBe('See you at the docks');
    await screenshot(page, 'chat-offline');

    await page.context().setOffline(false);
    await page.reload();
    await shown(page, 'Live').waitFor();
    expect(await composer(page).inputValue()).toBe('See you at the docks');
    await composer(page).press('Enter');
    await expect.poll(() => composer(page).inputValue()).toBe('');
    await shown(page, 'Sending…').waitFor({ state: 'hidden' });
    await shown(page, 'See you at the docks').waitFor();
    expect((await ann.get('/chat/public/messages')).body.items).toHaveLength(1);
  });

  it('opens at the newest message, and loads older ones without moving what is being read', async () => {
    const community = await webCommunity();
    await community.account('Ann');
    const say = await speaker(await community.member('Bob'));
    for (let line = 1; line <= 130; line++) await say(`Line ${line}`);
    const page = await chatPhone(community, 'Ann');
    const { list, top, inView } = linesOn(page);
    const scrollToStart = () => list.evaluate((node) => node.scrollTo({ top: 0 }));
    await expect.poll(() => inView(130)).toBe(true);
    await say('Line 131');
    await expect.poll(() => inView(131)).toBe(true);

    let release;
    const released = new Promise((resolve) => (release = resolve));
    await page.route(/before=/, (route) => released.then(() => route.continue()));
    await scrollToStart();
    // Rows drawn at estimated heights shift until they are measured, and a leap can land short.
    let before = NaN;
    await expect
      .poll(
        async () => {
          const still = before === (before = await top(82)) && (await inView(82));
          if (!still) await scrollToStart();
          return still;
        },
        { interval: 1000 },
      )
      .toBe(true);
    release();
    await shown(page, 'Line 80').waitFor();
    await say('Line 132');
    await expect.poll(async () => Math.abs((await top(82)) - before)).toBeLessThan(2);
    expect(await page.getByText(/^Line \d+$/).count()).toBeLessThan(50);
    await screenshot(page, 'chat-history');

    await expect
      .poll(() => scrollToStart().then(() => shown(page, 'Line 1').count()), { timeout: 20_000 })
      .toBe(1);
    await button(page, 'Go to the newest message, 1 new').click();
    await expect.poll(() => inView(132)).toBe(true);
  });

  it('closes a sheet that is dragged down, but not one that is only nudged', async () => {
    const community = await webCommunity();
    await community.account('Ann');
    await (
      await speaker(await community.member('Bob'))
    )('Hello');
    const page = await chatPhone(community, 'Ann');
    await shown(page, 'Hello').click();
    const title = shown(page, 'Message from Bob');
    async function drag(distance) {
      await title.hover();
      const { x, y, height } = await title.boundingBox();
      await page.mouse.down();
      await page.mouse.move(x, y + height / 2 + distance, { steps: 4 });
      await page.mouse.up();
    }
    await drag(20);
    expect(await title.count()).toBe(1);
    await drag(100);
    await title.waitFor({ state: 'hidden' });
  });

  it('stays at the newest message through a rush, and while another screen is open', async () => {
    const community = await webCommunity();
    await community.account('Ann');
    const say = await speaker(await community.member('Bob'));
    const page = await chatPhone(community, 'Ann');
    const { inView } = linesOn(page);
    for (let line = 1; line <= 400; line++) await say(`Line ${line}`);
    await expect.poll(() => inView(400)).toBe(true);

    await openSection(page, 'Rules');
    for (let line = 401; line <= 480; line++) await say(`Line ${line}`);
    await openSection(page, 'Chatbox');
    await expect.poll(() => inView(480)).toBe(true);
  });

  it('keeps its place, and draws no more rows, while another screen covers it', async () => {
    const community = await webCommunity();
    await community.account('Ann');
    const say = await speaker(await community.member('Bob'));
    const page = await chatPhone(community, 'Ann');
    const { list, top, inView } = linesOn(page);
    for (let line = 1; line <= 150; line++) await say(`Line ${line}`);
    await expect.poll(() => inView(150)).toBe(true);
    await list.hover();
    const isDrawn = async () => (await shown(page, 'Line 120').count()) > 0;
    await expect.poll(() => page.mouse.wheel(0, -200).then(isDrawn)).toBe(true);
    let before = NaN;
    const isStill = async () => before === (before = await top(120));
    await expect.poll(isStill, { interval: 1000 }).toBe(true);

    await openSection(page, 'Rules');
    await say('Line 151');
    await openSection(page, 'Chatbox');
    await button(page, 'Go to the newest message, 1 new').waitFor();
    await expect.poll(async () => Math.abs((await top(120)) - before)).toBeLessThan(2);
    expect(await page.getByText(/^Line \d+$/).count()).toBeLessThan(50);
  });

  it('does not jump when the member scrolls up again after the oldest messages went', async () => {
    const community = await webCommunity();
    await community.account('Ann');
    const say = await speaker(await community.member('Bob'));
    const page = await chatPhone(community, 'Ann');
    const { list, inView } = linesOn(page);
    async function scroll(top, state) {
      await list.evaluate((node, by) => node.scrollBy({ top: by }), top);
      await button(page, 'Go to the newest message').waitFor({ state });
    }
    async function receive(first, last) {
      for (let line = first; line <= last; line++) await say(`Line ${line}`);
      await expect.poll(() => inView(last)).toBe(true);
      // The list ignores scrolling for a moment after its top has changed.
      await page.evaluate('new Promise((resolve) => setTimeout(resolve, 500))');
    }
    await receive(1, 299);
    await scroll(-100, 'visible');
    await scroll(100, 'hidden');
    await receive(300, 301);
    await scroll(-100, 'visible');
    expect(await inView(295)).toBe(true);
  });

  it('shows markup as typed, and lets a player report a message and ignore its author', async () => {
    const community = await webCommunity();
    await community.account('Ann');
    const markup = '<img src=x onerror=alert(1)> javascript:alert(1)';
    await (
      await speaker(await community.member('<b>Bob</b>'))
    )(markup);
    const page = await chatPhone(community, 'Ann');
    await shown(page, markup).click();
    expect(await page.getByRole('link').count()).toBe(0);
    expect(await shown(page, 'Block this message?').count()).toBe(0);
    await button(page, 'Report').click();
    await shown(page, 'Spam').click();
    await button(page, 'Send report').click();
    await button(page, 'Send report').waitFor({ state: 'hidden' });

    await shown(page, '<b>Bob</b>').click();
    await button(page, 'Ignore').click();
    await shown(page, markup).waitFor({ state: 'hidden' });
  });

  it("keeps one member's text from spoiling the screen", async () => {
    const community = await webCommunity();
    await community.account('Ann');
    const gone = await community.member('Gone');
    await (
      await speaker(gone)
    )('Farewell');
    await community.ingest.delete(`/accounts/${gone.id}`);
    const say = await speaker(await community.member('Bob\u202Exyz'));
    await say(`a${'\n'.repeat(290)}b`);
    await say('tall\n'.repeat(59));
    await say('\u202Ehttps://example.org/moc.knab。下一句');
    const page = await chatPhone(community, 'Ann');
    const heightOf = async (text) => (await shown(page, text).boundingBox()).height;

    expect(await heightOf('a b')).toBeLessThan(80);
    expect(await heightOf(/^tall/)).toBeLessThan(200);
    expect(await page.getByRole('link').textContent()).toBe('https://example.org/moc.knab');
    expect(await page.locator('body').textContent()).not.toContain('\u202E');
    expect(await button(page, 'Deleted member').isDisabled()).toBe(true);
    await screenshot(page, 'chat-odd-text');
    await button(page, 'Show more').click();
    await expect.poll(() => heightOf(/^tall/)).toBeGreaterThan(1000);
  });

  it('asks before a reload loses an unsent line of the admin chatbox', async () => {
    const community = await webCommunity();
    await community.account('Boss', { role: 'admin' });
    let sends = 0;
    let line;
    const page = await memberPhone(community, 'Boss', {
      path: '/admin-chat',
      colorScheme: 'dark',
      prepare: (opened) =>
        opened.routeWebSocket(/socket\.io/, (route) => {
          const server = (line = route).connectToServer();
          route.onMessage((frame) => (frame.includes('Secret') ? sends++ : server.send(frame)));
        }),
    });
    await shown(page, 'Live').waitFor();
    await composer(page).fill('Secret plan');
    await button(page, 'Send').click();
    await composer(page).fill('Next');
    await expect.poll(() => sends).toBe(1);
    await line.close();
    await shown(page, 'Not sent').waitFor();
    await screenshot(page, 'admin-chat-failed');
    await composer(page).fill('');
    expect(await disk(page)).not.toContain('Secret');

    const asked = page.waitForEvent('dialog');
    await page.evaluate('setTimeout(() => location.reload())');
    expect((await asked).type()).toBe('beforeunload');
    await (await asked).dismiss();
    expect(await shown(page, 'Secret plan').count()).toBe(1);
  });

  it('discards one failed line on a double tap', async () => {
    const community = await webCommunity();
    await community.account('Ann');
    let line;
    const page = await chatPhone(community, 'Ann', {
      prepare: (opened) =>
        opened.routeWebSocket(/socket\.io/, (route) => {
          if (line) return route.close();
          const server = (line = route).connectToServer();
          route.onMessage((frame) => frame.includes('message.send') || server.send(frame));
        }),
    });
    for (const text of ['One', 'Two']) {
      await composer(page).fill(text);
      await composer(page).press('Enter');
    }
    await composer(page).fill('Three');
    await line.close();
    await expect.poll(() => shown(page, 'Not sent').count()).toBe(2);

    await button(page, 'Discard').last().dblclick({ delay: 60 });
    await shown(page, 'Two').waitFor({ state: 'hidden' });
    expect(await shown(page, 'One').count()).toBe(1);
  });

  it('keeps the admin chatbox and its draft off the disk, and offers no blocking there', async () => {
    const community = await webCommunity();
    await community.account('Boss', { role: 'admin' });
    const say = await speaker(await community.admin('Mod'));
    const page = await chatPhone(community, 'Boss');
    await openSection(page, 'Admin chatbox');
    await write(page, 'Secret plan');
    await say('Secret answer', 'admin');
    await shown(page, 'Secret answer').click();
    await button(page, 'Reply').waitFor();
    expect(await button(page, /^(Block message|Report|Yes)$/).count()).toBe(0);
    await button(page, 'Close').last().click();
    await composer(page).fill(`Secret draft ${'that runs on and on '.repeat(15)}`);
    await shown(page, 'Use at most 300 characters.').waitFor();
    await screenshot(page, 'admin-chat');

    await say('Public line');
    await expect.poll(() => disk(page), { timeout: 10_000 }).toContain('Public line');
    expect(await disk(page)).not.toContain('Secret');
  });
});
