import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { queryClient } from '../../query/query-client';
import { cachedPages, replacePost } from '../cache';
import { recentPostsQuery, threadPageQuery, threadsQuery } from '../queries';

const post = (id, threadId, body) => ({ id, threadId, body, hidden: false });
const FETCHED_AT = 1000;

beforeEach(() => {
  const thread = { id: '1', title: 'Rude title' };
  const items = [post('10', '1', 'rude words'), post('11', '1', 'a reply')];
  const other = { ...post('12', '2', 'elsewhere'), threadTitle: 'Other' };
  const hold = ({ queryKey }, data) =>
    queryClient.setQueryData(queryKey, data, { updatedAt: FETCHED_AT });
  hold(threadPageQuery('1', { page: 1 }), { thread, items });
  hold(threadPageQuery('1', { post: '11' }), { thread, items });
  hold(threadsQuery('general'), { pages: [{ items: [thread] }], pageParams: [null] });
  hold(recentPostsQuery, {
    items: [other, ...items.map((item) => ({ ...item, threadTitle: thread.title }))],
  });
});

afterEach(() => queryClient.clear());

const recent = () => queryClient.getQueryData(recentPostsQuery.queryKey).items;

it("leaves no copy of a hidden post's text or title in any cached list", () => {
  replacePost({ ...post('10', '1', ''), hidden: true }, 'Thread removed');
  expect(JSON.stringify(queryClient.getQueriesData({}))).not.toMatch(/rude/i);
  expect(recent().map(({ id, threadTitle }) => [id, threadTitle])).toEqual([
    ['12', 'Other'],
    ['11', 'Thread removed'],
  ]);
});

it('shows an edit in every copy, without making the old pages look freshly fetched', () => {
  replacePost(post('11', '1', 'a better reply'));
  expect(cachedPages('1').map(({ page, fetchedAt }) => [page.items[1].body, fetchedAt])).toEqual([
    ['a better reply', FETCHED_AT],
    ['a better reply', FETCHED_AT],
  ]);
  expect(recent()[2]).toMatchObject({ body: 'a better reply', threadTitle: 'Rude title' });
});

it('does not settle for a first fetch that began before a post was hidden', async () => {
  const answers: ((page) => void)[] = [];
  const screen = new QueryObserver(queryClient, {
    ...threadPageQuery('3', { page: 1 }),
    queryFn: () => new Promise((resolve) => answers.push(resolve)),
  });
  const close = screen.subscribe(() => {});
  const hidden = { ...post('30', '3', ''), hidden: true };
  replacePost(hidden);
  await waitFor(() => expect(answers).toHaveLength(2));
  answers[1]({ items: [hidden] });
  answers[0]({ items: [post('30', '3', 'rude words')] });
  await waitFor(() => expect(screen.getCurrentResult().data).toEqual({ items: [hidden] }));
  close();
});
