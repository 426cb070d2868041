import type { Channel } from '@rpg/contract/chat';
import { suggestMentions } from '@rpg/contract/chatboxes';
import type { Person } from '@rpg/contract/moderation';
import { isStorable } from '@rpg/contract/text';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { callQuery } from '../query/options';

/** The chatbox's readers whose name begins with `q`. The last answer stands until the next. */
export function useReadersNamed(channel: Channel, q: string | undefined): Person[] {
  // Once no name begins so, the rest of the sentence asks the server nothing.
  const [unknown, setUnknown] = useState<string>();
  const asking = q !== undefined && isStorable(q) && !(unknown && q.startsWith(unknown));
  const { data, isPlaceholderData } = useQuery({
    ...callQuery(suggestMentions, { params: { channel }, query: { q } }),
    enabled: asking,
    placeholderData: keepPreviousData,
  });
  if (asking && q && !isPlaceholderData && data?.items.length === 0) setUnknown(q);
  return data?.items ?? [];
}
