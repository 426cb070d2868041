import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { redirectSystemPath } from '@/app/+native-intent';
import { signInAs, testCommunity } from '@/testing/phone';
import { renderApp, submitSignInForm } from '@/testing/render-app';

jest.setTimeout(180_000);

async function communityWithThread() {
  const community = await testCommunity();
  const ann = await community.member('ann');
  const opening = { title: 'Harbour night', body: 'Bring a boat', clientKey: 'a' };
  await ann.post('/forum/categories/general/threads', opening);
}

test("the system's Back leads from a linked screen to Home", async () => {
  await communityWithThread();
  await signInAs('ann');
  const app = renderApp('/thread/1');
  await screen.findByText('Bring a boat');
  expect(router.canGoBack()).toBe(true);
  act(() => router.back());
  expect(app.getPathname()).toBe('/');
});

test.each([
  ['launches the app', () => renderApp('/thread/1?page=1')],
  [
    'arrives on the sign-in screen',
    () => (redirectSystemPath({ path: 'rpgcommunity://thread/1?page=1' }), renderApp('/sign-in')),
  ],
])('a link that %s opens after sign-in, with Home behind it', async (_, launch) => {
  await communityWithThread();
  const app = launch();
  await submitSignInForm('ann');
  await waitFor(() => expect(app.getPathnameWithParams()).toBe('/thread/1?page=1'));
  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));
  await waitFor(() => expect(app.getPathname()).toBe('/'));
});
