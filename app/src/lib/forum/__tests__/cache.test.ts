import { searchForum } from '@rpg/contract/forum-search';
import { listMemberPosts } from '@rpg/contract/members';
import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { pagedQuery } from '../../query/options';
import { queryClient } from '../../query/query-client';
import { cachedThreadIds, forgetThread, patchThread, refreshForum, replacePost } from '../cache';
import {
  categoriesQuery,
  recentPostsQuery,
  threadPageQuery,
  threadsQuery,
  unreadThreadsQuery,
} from '../queries';

const post = (id, threadId, body) => ({ id, threadId, body, hidden: false });
const FETCHED_AT = 1000;

beforeEach(() => {
  const thread = { id: '1', title: 'Rude title' };
  const items = [post('10', '1', 'rude words'), post('11', '1', 'a reply')];
  const other = { ...post('12', '2', 'elsewhere'), threadTitle: 'Other' };
  const listed = [other, ...items.map((item) => ({ ...item, threadTitle: thread.title }))];
  const found = listed.map((item) => ({ ...item, markedTitle: [{ text: item.threadTitle }] }));
  const paged = (items) => ({ pages: [{ items }], pageParams: [null] });
  const hold = ({ queryKey }, data) =>
    queryClient.setQueryData(queryKey, data, { updatedAt: FETCHED_AT });
  hold(threadPageQuery('1', 1), { thread, items });
  hold(categoriesQuery, { items: [{ id: 'general', latestThread: thread }] });
  hold(threadsQuery('general'), paged([thread]));
  hold(unreadThreadsQuery, paged([thread, { id: '3' }]));
  hold(recentPostsQuery, { items: listed });
  hold(pagedQuery(listMemberPosts, { params: { id: '7' } }), paged(listed));
  hold(pagedQuery(searchForum, { query: { q: 'a' } }), paged(found));
});

afterEach(() => queryClient.clear());

const everything = () => JSON.stringify(queryClient.getQueriesData({}));

it("leaves no copy of a hidden post's text or title in any cached list", () => {
  replacePost({ ...post('10', '1', ''), hidden: true });
  patchThread('1', { title: 'Title removed' });
  expect(everything()).not.toMatch(/rude/i);
  const recent = queryClient.getQueryData(recentPostsQuery.queryKey).items;
  expect(recent.map(({ id, threadTitle }) => [id, threadTitle])).toEqual([
    ['12', 'Other'],
    ['11', 'Title removed'],
  ]);
});

it('forgets every trace of a thread, and no other', () => {
  expect(cachedThreadIds().sort()).toEqual(['1', '2', '3']);
  forgetThread('1');
  expect(everything()).not.toMatch(/rude|a reply/i);
  expect(cachedThreadIds().sort()).toEqual(['2', '3']);
});

it('shows an edit without making the old page look freshly fetched', () => {
  replacePost(post('11', '1', 'a better reply'));
  const { data, dataUpdatedAt } = queryClient.getQueryState(threadPageQuery('1', 1).queryKey);
  expect([data.items[1].body, dataUpdatedAt]).toEqual(['a better reply', FETCHED_AT]);
});

it('does not settle for a first fetch that began before a post was hidden', async () => {
  const answers: ((page) => void)[] = [];
  const screen = new QueryObserver(queryClient, {
    ...threadPageQuery('3', 1),
    queryFn: () => new Promise((resolve) => answers.push(resolve)),
  });
  const close = screen.subscribe(() => {});
  const hidden = { ...post('30', '3', ''), hidden: true };
  refreshForum();
  await waitFor(() => expect(answers).toHaveLength(2));
  answers[1]({ items: [hidden] });
  answers[0]({ items: [post('30', '3', 'rude words')] });
  await waitFor(() => expect(screen.getCurrentResult().data).toEqual({ items: [hidden] }));
  close();
});
