import { describe, expect, it, onTestFinished } from 'vitest';

import { startRadioStation, STREAM_PATH } from '../server/src/demo/radio-station';
import { webCommunity } from './support/community';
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

async function radioPhone(options = {}) {
  const radio = await startRadioStation('127.0.0.1');
  onTestFinished(radio.close);
  const streamUrl = `http://127.0.0.1:${radio.port}${STREAM_PATH}`;
  const community = await webCommunity({ settings: { radio: { name: 'Harbour FM', streamUrl } } });
  await community.account('ann');
  const prepare = (page) => page.addInitScript(WATCH_AUDIO);
  return {
    radio,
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
  });
});

describe('server data', () => {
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
