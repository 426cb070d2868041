import { t } from '@lingui/core/macro';
import { readOwnBan } from '@rpg/contract/session';
import { useQuery } from '@tanstack/react-query';

import { request } from '../api/client';
import { isRefusal } from '../api/failure';
import { serverNow } from '../api/server-clock';
import { showToast } from '../toast';
import { updateBan } from './lifecycle';
import type { SavedBan } from './state';

const SHORTEST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 60_000;

/** The next check falls just after the end date, and only the server says that a ban is over. */
export function banCheckDelay(until: string | null, now: number): number {
  const left = until === null ? Infinity : Date.parse(until) - now;
  if (left < -LONGEST_WAIT_MS) return LONGEST_WAIT_MS;
  return Math.min(Math.max(left, 0) + SHORTEST_WAIT_MS, LONGEST_WAIT_MS);
}

async function checkBan(banToken: string): Promise<null> {
  const { ban } = await request(readOwnBan, { body: { banToken } }).catch((error: unknown) => {
    // The server's keys have changed, so only signing in can tell.
    if (isRefusal(error, 'unauthorized')) return { ban: undefined };
    throw error;
  });
  const applied = await updateBan(banToken, ban ?? null);
  if (applied && ban === null) showToast(t`Your ban is over. Sign in again.`, { tone: 'success' });
  return null;
}

/** Asks about the ban on opening, on return, on reconnecting and at its end date. */
export function useFollowBan({ token, until }: SavedBan) {
  return useQuery({
    queryKey: [readOwnBan.path, token],
    queryFn: () => checkBan(token!),
    enabled: token !== undefined,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: () => banCheckDelay(until, serverNow()),
  });
}
