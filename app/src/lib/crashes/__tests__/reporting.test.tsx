import { createServer, request } from 'node:http';

import { waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { activeSession } from '@/lib/session/state';
import { diskContents, signInAs, testCommunity } from '@/testing/phone';
import { renderApp } from '@/testing/render-app';

jest.unmock('@sentry/react-native');
jest.mock('expo-device', () => ({ modelName: 'Pixel 8', osName: 'Android', osVersion: '15' }));

// Sentry's JavaScript is real. Its native side is this, and loses a report that meets an error.
const initNativeSdk = jest.fn(async (_options) => true);
NativeModules.RNSentry = {
  initNativeSdk,
  captureEnvelope: async () => true,
  disableNativeFramesTracking() {},
  addListener() {},
  removeListeners() {},
};

// Sentry looks for its native side as it loads.
const { setUpCrashReports } = jest.requireActual('../reporting');

function launchRelease() {
  Object.assign(globalThis, { __DEV__: false });
  setUpCrashReports();
  return initNativeSdk.mock.lastCall![0];
}

let proxy;
let proxiedUrl;

/** Stands before the community, and answers with `failure` while one is set. */
async function putProxyBefore({ url }) {
  const state = { failure: null, refused: 0 };
  proxy = createServer((asked, answer) => {
    if (state.failure) return answer.writeHead(state.failure).end(() => state.refused++);
    const { method, headers } = asked;
    asked.pipe(
      request(url + asked.url, { method, headers }, (reply) =>
        reply.pipe(answer.writeHead(reply.statusCode)),
      ),
    );
  });
  await new Promise((listening) => proxy.listen(0, '127.0.0.1', listening));
  proxiedUrl = jest
    .spyOn(require('@/lib/api/build-settings'), 'serverUrl')
    .mockReturnValue(`http://127.0.0.1:${proxy.address().port}`);
  return state;
}

afterEach(() => {
  Object.assign(globalThis, { __DEV__: true });
  proxy?.close();
  proxiedUrl?.mockRestore();
});

test('a fatal error outlasts 429, 502 and 503, and gives one report without the draft or the token', async () => {
  const community = await testCommunity();
  const admin = await community.admin('ann');
  await signInAs('ann');
  const gateway = await putProxyBefore(community);
  const closeApp = jest.fn();
  ErrorUtils.setGlobalHandler(closeApp);
  gateway.failure = 429;
  expect(launchRelease()).toMatchObject({ maxBreadcrumbs: 0, enableAutoSessionTracking: false });

  const { token } = activeSession()!;
  function sendDraft() {
    const error = new TypeError(`Meet Rosalind\nat Rosalind (the docks)\n${token}`);
    ErrorUtils.getGlobalHandler()(error, true);
  }
  sendDraft();
  await waitFor(() => expect(closeApp).toHaveBeenCalled());
  const [stored] = JSON.parse(await diskContents());
  const [, envelope] = stored.find(([key]) => key.startsWith('crash-report/'));
  expect(envelope).not.toMatch(/Rosalind|docks/);
  expect(envelope).not.toContain(token);

  for (const [earlier, status] of [502, 503].entries()) {
    await waitFor(() => expect(gateway.refused).toBe(earlier + 1));
    gateway.failure = status;
    launchRelease();
  }
  await waitFor(() => expect(gateway.refused).toBe(3));
  gateway.failure = null;
  launchRelease();
  await waitFor(async () => expect(await diskContents()).not.toContain('crash-report/'));
  expect((await admin.get('/admin/crashes')).body.items).toMatchObject([
    {
      count: 1,
      fatal: true,
      appVersion: '1.0.0',
      device: 'Pixel 8, Android 15',
      stack: expect.stringMatching(/^TypeError\n {2}at sendDraft /),
    },
  ]);
});

test("reports go to the owner's Sentry project when one is set", async () => {
  const sentryDsn = 'https://key@sentry.example.com/1';
  await testCommunity({ settings: { crashes: { sentryDsn } } });
  expect(launchRelease().dsn).toBe(sentryDsn);
});

test('a screen that fails to draw is reported as fatal', async () => {
  const admin = await (await testCommunity()).admin('ann');
  launchRelease();
  Object.assign(globalThis, { __DEV__: true });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = renderApp('/sign-in', {
    '(guest)/sign-in': () => {
      throw new RangeError('Rosalind');
    },
  });
  await app.findByText('This screen could not be shown');
  await waitFor(async () =>
    expect((await admin.get('/admin/crashes')).body.items).toMatchObject([
      { fatal: true, stack: expect.stringMatching(/^RangeError/) },
    ]),
  );
}, 180_000);
