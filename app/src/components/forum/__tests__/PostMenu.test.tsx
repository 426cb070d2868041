import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { openNotificationLink } from '@/lib/notifications/open-notification';
import { signInAs, testCommunity } from '@/testing/phone';
import { renderApp } from '@/testing/render-app';

it('closes when a notification opens another screen', async () => {
  const ann = await (await testCommunity()).member('ann');
  const [category] = (await ann.get('/forum/categories')).body.items;
  const thread = await ann.post(`/forum/categories/${category.id}/threads`, {
    title: 'Court day',
    body: 'Who comes?',
    clientKey: '1',
  });
  await signInAs('ann');
  renderApp(`/thread/${thread.body.id}`);
  fireEvent.press(await screen.findByRole('button', { name: 'Options for post 1' }));
  expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(1);

  openNotificationLink('/latest');
  await screen.findByText('Nothing new');
  expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0);
});
