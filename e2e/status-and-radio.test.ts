import { describe, expect, it, onTestFinished } from 'vitest';

import { startRadioStation, STREAM_PATH } from '../server/src/demo/radio-station';
import { testPlayer } from '../server/src/testing/radio';
import { say } from './support/chat';
import { webCommunity } from './support/community';
import { setSong, startIcecast } from './support/icecast';
import { button, memberPhone, openSection, screenshot, shown } from './support/phone';

// The app's audio element is never in the page, so it is caught as it is made.
const WATCH_AUDIO = `{
  const Native = Audio;
  window.Audio = function () {
    window.audio = new Native();
    audio.crossOrigin = 'anonymous';
    return audio;
  };
  window.controls = {};
  navigator.mediaSession.setActionHandler = (action, handler) => (controls[action] = handler);
  window.loudness = () => {
    if (!window.meter) {
      const context = new AudioContext();
      window.meter = context.createAnalyser();
      context.createMediaStreamSource(audio.captureStream()).connect(meter);
    }
    const samples = new Float32Array(meter.fftSize);
    meter.getFloatTimeDomainData(samples);
    return Math.max(...samples);
  };
}`;

const prepare = (page) => page.addInitScript(WATCH_AUDIO);

async function radioPhone(options = {}, now = Date.now) {
  const radio = await startRadioStation('127.0.0.1', now);
  onTestFinished(radio.close);
  const streamUrl = `http://127.0.0.1:${radio.port}${STREAM_PATH}`;
  const community = await webCommunity({ settings: { radio: { name: 'Harbour FM', streamUrl } } });
  await community.account('ann');
  return {
    radio,
    community,
    page: await memberPhone(community, 'ann', { path: '/radio', prepare, ...options }),
  };
}

describe('the radio', () => {
  it("acceptance check 9: sounds, plays on behind other screens and tabs, and stops from the system's controls", async () => {
    const { page } = await radioPhone();
    const position = () => page.evaluate<number>('audio.currentTime');
    await button(page, 'Play radio').click();
    await shown(page, 'Playing').waitFor();
    await expect.poll(() => page.evaluate('loudness()')).toBeGreaterThan(0.05);
    expect(await page.evaluate('navigator.mediaSession.metadata.artist')).toBe('Harbour FM');
    await screenshot(page, 'radio-playing');

    await openSection(page, 'Server data');
    await (await page.context().newPage()).bringToFront();
    const left = await position();
    await expect.poll(position).toBeGreaterThan(left + 2);

    await page.evaluate('controls.stop()');
    expect(await page.evaluate('[audio.paused, audio.src]')).toEqual([true, '']);
    await page.bringToFront();
    await openSection(page, 'Radio');
    await shown(page, 'Stopped').waitFor();
  });

  it('retries a station that goes off the air three times, then gives up', async () => {
    const { page, radio } = await radioPhone({ colorScheme: 'dark' });
    await button(page, 'Play radio').click();
    await shown(page, 'Playing').waitFor();
    await page.evaluate("window.tries = 0; audio.addEventListener('loadstart', () => tries++)");
    await radio.close();
    await shown(page, 'Radio unavailable.').waitFor({ timeout: 90_000 });
    expect(await page.evaluate('tries')).toBe(3);
    await screenshot(page, 'radio-unavailable');
    await openSection(page, 'Forum');
    await shown(page, 'Radio unavailable.').waitFor();
    await screenshot(page, 'radio-bar-unavailable');
    await button(page, 'Close the player').click();
    await shown(page, 'Radio unavailable.').waitFor({ state: 'hidden' });
  });

  it('follows the member in a bar that covers neither a toast nor the composer', async () => {
    let ahead = 0;
    const { page, community } = await radioPhone({}, () => Date.now() + ahead);
    const bar = page.getByTestId('radio-bar').filter({ visible: true });
    await button(page, 'Play radio').click();
    await shown(page, 'Playing').waitFor();
    expect(await bar.count()).toBe(0);
    ahead = 30_000;

    await openSection(page, 'Chatbox');
    await (await community.member('bob')).connect().then((bob) => say(bob, 'Good song'));
    await shown(page, 'Good song').click({ delay: 800 });
    await button(page, /^Copy/).click();
    const toast = page.getByRole('alert');
    await toast.waitFor();
    const composer = page.getByRole('textbox');
    const boxes = await Promise.all([toast, bar, composer].map((part) => part.boundingBox()));
    for (const n of [0, 1])
      expect(boxes[n].y + boxes[n].height).toBeLessThanOrEqual(boxes[n + 1].y);
    await screenshot(page, 'radio-bar-chat');

    await openSection(page, 'Private messages');
    await button(page, /^New message/)
      .first()
      .click();
    await button(page, 'Back').waitFor();
    await screenshot(page, 'radio-bar-form');
    await bar.getByText('Harbour FM').click();
    await shown(page, 'Played earlier').waitFor({ timeout: 40_000 });
    await screenshot(page, 'radio-last-titles');

    await openSection(page, 'Home');
    await screenshot(page, 'radio-home');
    expect(await button(page, 'Stop radio').count()).toBe(1);
    await openSection(page, 'Forum');
    await bar.getByText('Harbour FM').click();
    await shown(page, 'Played earlier').waitFor();
    await openSection(page, 'Forum');
    await bar.getByRole('button', { name: 'Stop radio' }).click();
    await bar.waitFor({ state: 'hidden' });
    expect(await page.evaluate('audio.src')).toBe('');
  });

  it("plays a real Icecast's Ogg stream that it joins late", async () => {
    const origin = await startIcecast('application/ogg');
    const community = await webCommunity({ settings: { radio: { streamUrl: `${origin}/live` } } });
    const early = await testPlayer(
      (await (await community.member('ann')).get('/radio')).body.streamUrl,
    );
    await setSong(origin, 'Vorbis song');
    const page = await memberPhone(community, 'ann', { path: '/radio', prepare });
    await expect.poll(() => early.heard().length, { timeout: 60_000 }).toBeGreaterThan(120_000);
    await button(page, 'Play radio').click();
    await shown(page, 'Playing').waitFor();
    await expect.poll(() => page.evaluate('loudness()')).toBeGreaterThan(0.05);
    await shown(page, 'Vorbis song').waitFor();
  });
});

describe('server data', () => {
  it.each(['light', 'dark'])(
    'shows the address, the players and their history (%s)',
    async (colorScheme) => {
      const address = 'play.a-rather-long-community-name.example:7777';
      const maintenance = 'Restart on Tuesday at 06:00.';
      const status = { address, playLink: `samp://${address}`, showPlayers: true, maintenance };
      const community = await webCommunity({ settings: { status } });
      await community.account('ann');
      const report = (minutesAgo, body) =>
        community.ingest.put('/status', {
          fetchedAt: new Date(Date.now() - minutesAgo * 60_000).toISOString(),
          ...body,
        });
      for (let ago = 3000; ago > 2800; ago -= 60) await report(ago, { online: true, players: 91 });
      for (let ago = 900; ago > 0; ago -= 4) {
        const online = ago > 120 || ago <= 100;
        if (ago > 600 || ago < 400)
          await report(ago, { online, players: 20 + Math.round(ago / 30) });
      }
      const playerNames = Array.from({ length: 14 }, (_, n) => `Citizen_${n}`);
      await report(0, { online: true, players: 16, maxPlayers: 100, playerNames });

      const page = await memberPhone(community, 'ann', { colorScheme });
      await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
      await shown(page, maintenance).click();
      await button(page, 'Copy the address').click();
      expect(await page.evaluate('navigator.clipboard.readText()')).toBe(address);
      await screenshot(page, `server-address-${colorScheme}`);
      await page.evaluate('window.open = (url) => void (window.opened = url)');
      await button(page, /^Play$/).click();
      expect(await page.evaluate('opened')).toBe(`samp://${address}`);

      await button(page, 'Show 2 more').click();
      await shown(page, 'The game does not name 2 more players.').waitFor();
      await screenshot(page, `server-players-${colorScheme}`);
      await shown(page, '1 outage').waitFor();
      await shown(page, '20 min').waitFor();
      await shown(page, /^A gap in the line/).scrollIntoViewIfNeeded();
      await screenshot(page, `server-day-${colorScheme}`);
      await page.getByRole('tab', { name: '7 days' }).click();
      await page.getByRole('img', { name: /^Players over 7 days/ }).waitFor();
      await shown(page, /^91$/).scrollIntoViewIfNeeded();
      await screenshot(page, `server-week-${colorScheme}`);
    },
  );

  it('refreshes each minute, and tells a server that is down from a phone that is offline', async () => {
    const community = await webCommunity();
    const game = { name: 'Harbour', players: 545, maxPlayers: 1000, version: '0.3.7' };
    await community.ingest.put('/status', { ...game, online: true, uptimeSec: 93_600 });
    await community.account('ann');
    const prepare = (page) => page.clock.install();
    const page = await memberPhone(community, 'ann', { path: '/server', prepare });
    for (const text of ['Online', '545', 'of 1,000 players', '1 d 2 h', '0.3.7']) {
      await shown(page, text).first().waitFor();
    }
    await screenshot(page, 'server-online');

    await community.ingest.put('/status', { online: false });
    await page.clock.fastForward(60_000);
    await shown(page, 'Offline').first().waitFor();
    await screenshot(page, 'server-down');

    await page.context().setOffline(true);
    await shown(page, /^You are offline\. Shown as of /)
      .first()
      .waitFor();
    await screenshot(page, 'server-phone-offline');
  });
});

it('says "as of" on Home while the connection stalls, and why the uptime is a dash', async () => {
  const community = await webCommunity();
  await community.account('ann');
  await community.ingest.put('/status', { online: true, players: 1 });
  const page = await memberPhone(community, 'ann', { prepare: (page) => page.clock.install() });
  const card = page.getByTestId('status-card');
  await expect.poll(() => card.innerText()).toMatch(/Online\s+1\s+player$/);

  await page.route('**/api/status', () => {});
  await page.clock.runFor(66_000);
  await expect.poll(() => card.innerText()).toMatch(/Shown as of /);
  await card.click();
  await shown(page, 'Unknown until the next restart is seen').waitFor();
  await screenshot(page, 'server-data-stalled');
});
