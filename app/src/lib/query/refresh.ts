import type { HttpCall } from '@rpg/contract/call';
import type { QueryKey } from '@tanstack/react-query';

import { callKey } from './options';
import { queryClient } from './query-client';

/** Outdates the queries under a key. Only those on screen are fetched again at once. */
export async function refresh(queryKey: QueryKey, client = queryClient): Promise<void> {
  // Invalidating alone would settle for a first fetch that began before the change.
  await client.cancelQueries({ queryKey });
  await client.invalidateQueries({ queryKey });
}

export async function refreshCalls(...calls: HttpCall[]): Promise<void> {
  await Promise.all(calls.map((call) => refresh(callKey(call))));
}
