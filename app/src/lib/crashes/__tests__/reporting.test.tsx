import { CRASH_ENVELOPE_PATH } from '@rpg/contract/crashes';
import { waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { NativeModules } from 'react-native';

import { activeSession } from '@/lib/session/state';
import { signInAs, testCommunity } from '@/testing/phone';
import { renderApp } from '@/testing/render-app';

jest.unmock('@sentry/react-native');
jest.mock('expo-device', () => ({ modelName: 'Pixel 8', osName: 'Android', osVersion: '15' }));

// Sentry's JavaScript is real. Its native side, which stores and uploads, is this.
const stored: { envelope: string; hardCrashed: boolean }[] = [];
const initNativeSdk = jest.fn(async (_options) => true);
NativeModules.RNSentry = {
  initNativeSdk,
  captureEnvelope: async (base64, { hardCrashed }) =>
    stored.push({ envelope: Buffer.from(base64, 'base64').toString(), hardCrashed }),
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

afterEach(() => {
  Object.assign(globalThis, { __DEV__: true });
  stored.length = 0;
});

test('a fatal error that holds a draft and is uploaded twice gives one report, without the draft or the token', async () => {
  const community = await testCommunity();
  const admin = await community.admin('ann');
  await signInAs('ann');
  const closeApp = jest.fn();
  ErrorUtils.setGlobalHandler(closeApp);
  const { dsn, ...native } = launchRelease();
  expect(native).toMatchObject({ maxBreadcrumbs: 0, enableAutoSessionTracking: false });

  const { token } = activeSession()!;
  function sendDraft() {
    const error = new TypeError(`Meet Rosalind\nat Rosalind (the docks)\n${token}`);
    ErrorUtils.getGlobalHandler()(error, true);
  }
  sendDraft();
  await waitFor(() => expect(closeApp).toHaveBeenCalled());
  expect(stored).toMatchObject([{ hardCrashed: true }]);
  const { envelope } = stored[0]!;
  expect(envelope).not.toMatch(/Rosalind|docks/);
  expect(envelope).not.toContain(token);

  const key = /^http:\/\/(\w+)@127\.0\.0\.1:\d+\/api\/crash\/1$/.exec(dsn)![1];
  const headers = { 'x-sentry-auth': `Sentry sentry_key=${key}` };
  await axios.post(community.url + CRASH_ENVELOPE_PATH, envelope, { headers });
  await axios.post(community.url + CRASH_ENVELOPE_PATH, envelope, { headers });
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
  await testCommunity();
  launchRelease();
  Object.assign(globalThis, { __DEV__: true });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = renderApp('/sign-in', {
    '(guest)/sign-in': () => {
      throw new RangeError('Rosalind');
    },
  });
  await app.findByText('This screen could not be shown');
  await waitFor(() => expect(stored).toHaveLength(1));
  expect(stored[0]!.envelope).toMatch(/"level":"fatal".*"type":"RangeError"/);
}, 180_000);
