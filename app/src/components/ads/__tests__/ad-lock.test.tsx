import { adBlockerActive } from '@rpg/contract/session';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { openBrowserAsync } from 'expo-web-browser';

import { ToastHost } from '@/components/ui/ToastHost';
import { WriteLockNote } from '@/components/writing/WriteLockNote';
import { loadBanner } from '@/lib/ads/load-banner';
import { reviewSlot } from '@/lib/ads/slot';
import { closeApp, setNetwork, signInAs, testCommunity } from '@/testing/phone';
import { renderApp } from '@/testing/render-app';

import { AdSlot } from '../AdSlot';
import { MemberAdLock } from '../MemberAdLock';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const PATIENT = { timeout: 30_000 };
const PICTURE = readFileSync(join(__dirname, '../../../../../server/starter/ads/house.png'));
const ANSWERS = {
  serving: (response) => response.writeHead(200, { 'content-type': 'image/png' }).end(PICTURE),
  blocked: (response) => response.destroy(),
  broken: (response) => response.writeHead(503).end(),
  portal: (response) => response.writeHead(200, { 'content-type': 'text/html' }).end('Log in'),
  silent: () => {},
  cutting: (response) =>
    response
      .writeHead(200, { 'content-type': 'image/png', 'content-length': PICTURE.length })
      .write(PICTURE.subarray(0, 100), () => response.socket.end()),
};

// The ad host as this phone sees it. The backend's probe goes elsewhere and finds all well.
let mode;
let host;
let hostUrl;
beforeEach(async () => {
  host = createServer((_, response) => ANSWERS[mode](response)).listen(0, '127.0.0.1');
  await once(host, 'listening');
  hostUrl = `http://127.0.0.1:${host.address().port}`;
});
afterEach(() => host.close().closeAllConnections());

const launch = (...parts) =>
  renderApp('/', {
    '(member)/(drawer)/index': () => parts.map((Part, index) => <Part key={index} />),
  });
const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }, PATIENT));
const expectUnlocked = () =>
  waitFor(
    () => expect(screen.queryByText(adBlockerActive().message)).not.toBeOnTheScreen(),
    PATIENT,
  );

async function signedIn(firstMode, fields = {}) {
  mode = firstMode;
  const community = await testCommunity();
  await community.setSettings({ ads: { host: hostUrl, probeUrl: `${community.url}/health` } });
  const ann = await community.member('ann', fields);
  await signInAs('ann');
  return { community, ann, isFlagged: async () => (await ann.get('/me')).body.adblockFlag };
}

/** Flagged by another device, on a phone whose own check finds nothing out. */
async function launchLocked() {
  const world = await signedIn('broken');
  await world.ann.post('/me/slot-result', { adblockFlag: true, seq: 1 });
  launch(AdSlot, WriteLockNote, ToastHost);
  await screen.findByText('No ad right now', {}, PATIENT);
  await screen.findByText(adBlockerActive().message);
  return world;
}

it('shows the very bytes that it loaded, and takes a double tap as one click', async () => {
  const { community, ann } = await signedIn('serving', { role: 'admin' });
  launch(AdSlot);
  const ad = await screen.findByRole('link', { name: /^Ad: Bring a friend/ }, PATIENT);
  fireEvent.press(ad);
  fireEvent.press(ad);

  const { uri } = screen.UNSAFE_getByType(Image).props.source;
  expect(uri).toBe(`data:image/png;base64,${PICTURE.toString('base64')}`);
  expect(openBrowserAsync.mock.calls).toEqual([[`${community.url}/`]]);
  await waitFor(async () =>
    expect((await ann.get('/admin/slot-figures')).body.ads).toMatchObject([
      { views: 1, clicks: 1 },
    ]),
  );
});

it('locks on a screen with no slot, and a relaunched app unlocks by "Check again"', async () => {
  const { isFlagged } = await signedIn('blocked');
  launch(WriteLockNote);
  await screen.findByText(adBlockerActive().message, {}, PATIENT);
  expect(await isFlagged()).toBe(true);

  await closeApp();
  mode = 'broken';
  launch(WriteLockNote);
  await press('How to unlock');
  await press('Check again');
  await screen.findByText(/nothing has changed/, {}, PATIENT);
  mode = 'serving';
  await press('Check again');
  await expectUnlocked();
  expect(await isFlagged()).toBe(false);
});

it.each([
  ['on return to the foreground', () => [false, true].forEach((is) => focusManager.setFocused(is))],
  ['on a change of network', () => [false, true].forEach(setNetwork)],
  ['by its own retry', () => void reviewSlot()],
])('unlocks %s once the ad loads', async (_, happen) => {
  const { isFlagged } = await launchLocked();
  mode = 'serving';
  act(happen);
  await expectUnlocked();
  expect(await isFlagged()).toBe(false);
});

it.each(['broken', 'portal', 'cutting'])('flags nobody when the ad host is %s', async (failure) => {
  const { isFlagged } = await signedIn(failure);
  launch(AdSlot);
  await screen.findByText('No ad right now', {}, PATIENT);
  expect(await isFlagged()).toBe(false);
});

it('blames nobody when "Check again" meets an ad host that is down for all', async () => {
  const { community, ann } = await launchLocked();
  await press('How to unlock');
  await press('Check again');
  await screen.findByText(/^Ads cannot be checked now/, {}, PATIENT);

  mode = 'blocked';
  await press('Check again');
  await community.setSettings({ ads: { host: hostUrl } });
  await screen.findByText('Ads cannot be checked now. Writing is not locked.', {}, PATIENT);
  expect(screen.queryByText(/blocked/)).not.toBeOnTheScreen();
  expect((await ann.get('/me')).body.adLocked).toBe(false);
});

it('drops a withdrawn ad at the next look, even if its successor does not load', async () => {
  const { community } = await signedIn('serving');
  launch(AdSlot);
  await screen.findByRole('link', { name: /^Ad: Bring a friend/ }, PATIENT);
  mode = 'broken';
  await community.writeFile('ads/ads.yaml', '- { id: next, image: house.png, alt: Next, link: / }');
  await waitFor(async () => {
    await reviewSlot();
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  }, PATIENT);
});

it('flags nobody in airplane mode', async () => {
  const { community, isFlagged } = await signedIn('blocked');
  await community.pause();
  launch(AdSlot);
  await screen.findByText('No ad right now', {}, PATIENT);
  await community.restart();
  expect(await isFlagged()).toBe(false);
});

it('tells a timeout from a cut connection', async () => {
  mode = 'silent';
  const patience = new AbortController();
  host.once('request', () => patience.abort());
  expect(await loadBanner(hostUrl, patience.signal)).toEqual({ outcome: 'timeout' });
});

it('lets a locked admin grant and revoke an exemption', async () => {
  const { community, ann } = await signedIn('broken', { role: 'admin' });
  const bob = await community.member('bob');
  for (const member of [ann, bob])
    await member.post('/me/slot-result', { adblockFlag: true, seq: 1 });
  launch(() => <MemberAdLock userId="id-bob" />);
  await screen.findByText('Blocker detected', {}, PATIENT);

  await press(/Grant an exemption/);
  await press('Grant exemption');
  await screen.findByText('Write something first.');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'School network');
  await press('Grant exemption');
  await screen.findByText('Exempted by ann', {}, PATIENT);
  expect((await bob.get('/me')).body.adLocked).toBe(false);

  await press(/Revoke the exemption/);
  await press('Revoke');
  await screen.findByText('Exemption revoked by ann', {}, PATIENT);
  expect((await bob.get('/me')).body.adLocked).toBe(true);
});
