import { Platform } from 'react-native';

import { audio, players } from '@/testing/audio-system';

import { openOutput } from '../output';

const STATION = { name: 'Harbour FM', streamUrl: 'https://radio.example/live', title: null };
const PLAYING = { playing: true, timeControlStatus: 'playing' };
const PAUSED = { playing: false, timeControlStatus: 'paused' };

const settled = () => new Promise((resolve) => setImmediate(resolve));

async function playingOn(system) {
  jest.replaceProperty(Platform, 'OS', system);
  const events = { advanced: jest.fn(), failed: jest.fn(), paused: jest.fn() };
  const output = openOutput(STATION, events);
  output.play(STATION.streamUrl);
  await settled();
  const player = players.at(-1);
  player.report(PLAYING);
  return { output, events, player };
}

it('takes the audio focus back after a rebuffer on Android, and only then', async () => {
  const { player } = await playingOn('android');
  player.report({ ...PLAYING, isLoaded: false, playbackState: 'buffering' });
  expect(audio.held).toBe(false);
  player.report(PLAYING);
  expect(audio.held).toBe(true);

  player.play.mockClear();
  player.report(PLAYING);
  expect(player.play).not.toHaveBeenCalled();
});

it("tells iOS's own pause inside `replace` from the member's", async () => {
  const { output, events, player } = await playingOn('ios');
  output.play(STATION.streamUrl);
  await settled();
  player.reportLate(PAUSED);
  expect(events.paused).not.toHaveBeenCalled();
  player.report(PAUSED);
  expect(events.paused).toHaveBeenCalled();
});

it("keeps iOS's session when a stream ends, so that a retry works in the background", async () => {
  const { events, player } = await playingOn('ios');
  player.report({ ...PAUSED, didJustFinish: true });
  expect(events.failed).toHaveBeenCalled();
  expect(audio.held).toBe(true);
});

it.each(['ios', 'android'])('frees the sound for other apps at Stop on %s', async (system) => {
  const { output } = await playingOn(system);
  output.close();
  await settled();
  expect(audio.held).toBe(false);
  await playingOn(system);
  expect(audio.held).toBe(true);
});
