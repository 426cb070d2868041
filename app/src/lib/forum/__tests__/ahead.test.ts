import { waitFor } from '@testing-library/react-native';

import { signInAs, testCommunity } from '@/testing/phone';

import { dropAdminData } from '../../query/query-client';
import { connectionStore, keepConnected } from '../../socket/connection';
import { fetchThreadAhead, joinFetchAhead, takeFetchedAhead } from '../ahead';
import { cachedPages, cachedThreadIds, forgetThread } from '../cache';

it('drops a page that was fetched ahead with the right to read it, and trusts none offline', async () => {
  const community = await testCommunity();
  const bob = await community.member('bob');
  const opening = { title: 'Plans', body: 'xyzzy', clientKey: '1' };
  const { body: started } = await bob.post('/forum/categories/general/threads', opening);
  const thread = { ...started, unread: true };
  await community.account('ann');
  await signInAs('ann');
  const disconnect = keepConnected();
  await waitFor(() => expect(connectionStore.get()).toBe('connected'));

  for (const lose of [() => forgetThread(thread.id), dropAdminData]) {
    await fetchThreadAhead(thread);
    expect(cachedThreadIds()).toEqual([thread.id]);
    lose();
    expect(cachedPages(thread.id)).toEqual([]);
  }

  // A screen that opens meanwhile joins the request.
  void fetchThreadAhead(thread);
  expect((await joinFetchAhead(thread.id, { post: 'unread' })).items[0].body).toBe('xyzzy');

  // Without the socket, nothing would say that it is outdated.
  disconnect();
  const later = Date.now() + 5000;
  jest.spyOn(Date, 'now').mockReturnValue(later);
  expect(takeFetchedAhead(thread.id, { post: 'unread' })).toBeUndefined();
});
