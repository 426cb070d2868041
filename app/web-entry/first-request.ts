import { chatboxOf } from '@/lib/chat/chatboxes';
import { fetchThreadAt } from '@/lib/forum/ahead';
import { placeOf } from '@/lib/forum/places';
import { categoriesQuery, recentPostsQuery, threadsQuery } from '@/lib/forum/queries';
import { queryClient } from '@/lib/query/query-client';

/**
 * Asks for the content at an address before the router has started, which takes a slow phone longer
 * than the answer. The screen joins the request.
 */
export function requestContent({ pathname, search }: Location): Promise<void> | undefined {
  const [, screen, id] = pathname.split('/');
  if (screen === '') return queryClient.prefetchQuery(recentPostsQuery);
  if (screen === 'chat') return queryClient.prefetchQuery(chatboxOf('public').options);
  if (screen === 'forum') return queryClient.prefetchQuery(categoriesQuery);
  if (!id || !/^[\w-]+$/.test(id)) return;
  if (screen === 'category') return queryClient.prefetchInfiniteQuery(threadsQuery(id));
  if (screen === 'thread')
    return fetchThreadAt(id, placeOf(Object.fromEntries(new URLSearchParams(search))));
}
