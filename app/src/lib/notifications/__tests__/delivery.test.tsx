import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { signOut } from '@/lib/session/lifecycle';
import * as backoff from '@/lib/socket/backoff';
import { connectionStore } from '@/lib/socket/connection';
import {
  resetSystem,
  runBackgroundTasks,
  system,
  tapNotification,
} from '@/testing/notification-system';
import { closeApp, signInAs, testCommunity } from '@/testing/phone';
import { renderApp } from '@/testing/render-app';

import { drainInbox } from '../drain';
import { silence } from '../silence';

const DAY = 24 * 60 * 60 * 1000;
const DENIED = { granted: false, canAskAgain: false, status: 'denied' };

let keys = 0;
const clientKey = () => `key-${++keys}`;
const posted = () => system.posted.map(({ content }) => `${content.title}: ${content.body}`);
const setAppState = (currentState) => Object.assign(AppState, { currentState });

async function setUp() {
  const community = await testCommunity();
  const ann = await community.member('ann');
  const bob = await community.admin('bob');
  await signInAs('ann');
  const write = async (text = 'The code is 4711') =>
    (await bob.post('/messages', { to: 'ann', text, clientKey: clientKey() })).body;
  const push = (title = 'News') =>
    bob.post('/admin/pushes', { target: 'global', title, body: 'Hello', clientKey: clientKey() });
  const figures = async () => (await bob.get('/admin/pushes')).body.items[0].figures;
  return { community, ann, bob, write, push, figures };
}

async function launch() {
  const app = renderApp('/notifications');
  await screen.findByLabelText('Forum replies');
  await waitFor(() => expect(system.registeredTasks.size).toBe(1));
  return app;
}

beforeEach(() => {
  resetSystem();
  setAppState('active');
});
afterEach(() => jest.restoreAllMocks());

it('shows a push as it arrives, counts it, and does not show it again after a relaunch', async () => {
  const { push, figures } = await setUp();
  await launch();
  await push();
  await waitFor(async () => expect(await figures()).toMatchObject({ delivered: 1 }));
  await closeApp();
  await launch();
  await act(() => Promise.all([drainInbox(), drainInbox()]));
  expect(posted()).toEqual(['News: Hello']);
  expect(system.posted[0].trigger).toEqual({ channelId: 'push' });
});

it('reads the inbox in the background task, and a tap opens its screen from a cold start', async () => {
  const { push } = await setUp();
  await launch();
  await closeApp();
  await push();
  setAppState('background');
  expect(await runBackgroundTasks()).toEqual([1]);
  expect(posted()).toEqual(['News: Hello']);

  await closeApp();
  setAppState('active');
  tapNotification(system.posted[0]);
  const app = renderApp('/');
  await screen.findByText('Hello');
  expect(app.getPathname()).toBe('/latest');
});

it('reconnects the socket in the background task, where its retry timer stands still', async () => {
  const frozen = jest.spyOn(backoff, 'reconnectDelay').mockReturnValue(2 ** 30);
  const { community } = await setUp();
  await launch();
  await waitFor(() => expect(connectionStore.get()).toBe('connected'));
  await act(() => community.restart());
  await waitFor(() => expect(connectionStore.get()).toBe('connecting'));

  await act(runBackgroundTasks);
  await waitFor(() => expect(connectionStore.get()).toBe('connected'));
  frozen.mockRestore();
});

it('collapses a conversation, withholds its text, and clears it once read elsewhere', async () => {
  const { ann, write } = await setUp();
  await write();
  const { id, conversationId } = await write();
  await drainInbox();
  expect(posted()).toEqual([expect.stringMatching(/bob.*2 new private messages/)]);
  expect(system.posted[0].content.data.link).toBe(`/conversation/${conversationId}`);
  expect(JSON.stringify(system.posted)).not.toContain('4711');

  await ann.post(`/conversations/${conversationId}/read`, { throughId: id });
  await drainInbox();
  expect(system.tray.size).toBe(0);
});

it('keeps the open conversation silent, unless the app is in the background', async () => {
  const { write } = await setUp();
  const end = silence(`/conversation/${(await write()).conversationId}`);
  await drainInbox();
  expect(posted()).toEqual([]);
  setAppState('background');
  await write();
  await drainInbox();
  end();
  expect(posted().length).toBe(1);
});

it('acceptance check 7: a private message from 4 days ago brings no notification', async () => {
  const { community, ann, write } = await setUp();
  await write();
  await community.clock.advance(4 * DAY);
  await drainInbox();
  expect(posted()).toEqual([]);
  expect((await ann.get('/conversations')).body.unread).toBe(1);
  await write();
  await drainInbox();
  expect(posted()).toEqual([expect.stringContaining('New private message')]);
});

it('is not misled by a phone clock five days fast', async () => {
  const { push } = await setUp();
  await push();
  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 5 * DAY);
  await drainInbox();
  expect(posted()).toEqual(['News: Hello']);
});

it('shows nothing for a member who signed out offline, once another has signed in', async () => {
  const { community, write, push } = await setUp();
  await launch();
  await push();
  await waitFor(() => expect(system.tray.size).toBe(1));
  await community.pause();
  await act(signOut);
  expect([system.tray.size, system.registeredTasks.size]).toEqual([0, 0]);

  await closeApp();
  await community.restart();
  await community.account('cat');
  await signInAs('cat');
  await launch();
  await write();
  await act(drainInbox);
  expect(posted()).toEqual(['News: Hello']);
});

it('without permission leaves a push pending in the background, and shows it in the app', async () => {
  const { push, figures } = await setUp();
  system.permission = DENIED;
  await push();
  setAppState('background');
  await drainInbox();
  expect(await figures()).toMatchObject({ delivered: 0 });

  setAppState('active');
  renderApp('/notifications');
  await screen.findByText('News: Hello');
  expect(posted()).toEqual([]);
});

it('without permission shows three pushes in turn, and counts none before it was on screen', async () => {
  const { bob, push } = await setUp();
  const delivered = async () =>
    (await bob.get('/admin/pushes')).body.items.map(({ figures }) => figures.delivered);
  system.permission = DENIED;
  for (const title of ['First', 'Second', 'Third']) await push(title);
  renderApp('/notifications');
  await screen.findByText('First: Hello');
  expect(screen.queryByText('Second: Hello')).not.toBeOnTheScreen();
  expect(await delivered()).toEqual([0, 0, 0]);

  await closeApp();
  expect(await delivered()).toEqual([0, 0, 0]);
  renderApp('/notifications');
  for (const title of ['First', 'Second', 'Third']) await screen.findByText(`${title}: Hello`);
  await waitFor(async () => expect(await delivered()).toEqual([1, 1, 1]));
});

async function replyToAnn({ ann, bob }, body: string) {
  const first = { title: 'Convoy', body: 'At nine.', clientKey: clientKey() };
  const thread = (await ann.post('/forum/categories/general/threads', first)).body;
  const reply = await bob.post(`/forum/threads/${thread.id}/posts`, {
    body,
    clientKey: clientKey(),
  });
  return { threadId: thread.id, postId: reply.body.id };
}

it('without permission counts a reply in the drawer, over a relaunch, until its thread is opened', async () => {
  const members = await setUp();
  const row = (name) => screen.findByLabelText(name, { includeHiddenElements: true });
  system.permission = DENIED;
  await launch();
  const { threadId } = await replyToAnn(members, 'Count me in.');
  await row('Latest notifications, 1 new');

  await closeApp();
  await launch();
  await row('Latest notifications, 1 new');
  act(() => router.push(`/thread/${threadId}`));
  await row('Latest notifications');
});

it('rewords an edited reply in the tray without a sound, and brings back none that was swiped away', async () => {
  const members = await setUp();
  const { postId } = await replyToAnn(members, 'You fool.');
  const edit = (body) => members.bob.patch(`/forum/posts/${postId}`, { body });
  await drainInbox();
  await edit('I disagree.');
  await drainInbox();
  await drainInbox();
  expect([...system.tray.values()].map(({ content }) => content.body)).toEqual(['I disagree.']);
  expect(system.posted.map(({ content }) => content.sound)).toEqual([true, false]);

  system.tray.clear();
  await edit('I strongly disagree.');
  await drainInbox();
  expect(system.tray.size).toBe(0);
});

it('reports a failed background check, and delivers in the next one', async () => {
  const { community, push } = await setUp();
  await launch();
  await closeApp();
  await push();
  setAppState('background');
  await community.pause();
  expect(await runBackgroundTasks()).toEqual([2]);
  await community.restart();
  expect(await runBackgroundTasks()).toEqual([1]);
  expect(posted()).toEqual(['News: Hello']);
});
