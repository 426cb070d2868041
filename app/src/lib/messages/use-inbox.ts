import { useInfiniteQuery } from '@tanstack/react-query';

import { inboxQuery } from './queries';

export const useInbox = () => useInfiniteQuery(inboxQuery);

export const useUnreadTotal = (): number | undefined => useInbox().data?.pages[0]?.unread;
