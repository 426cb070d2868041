import type { Ban, Me } from '@rpg/contract/session';

import { createStore } from '../store';

export interface SavedBan extends Ban {
  /** Reads this ban, and does nothing else. */
  token?: string;
}

export interface ActiveSession {
  status: 'signedIn';
  token: string;
  me: Me;
  /** Aborted when the session ends, which drops the replies still in flight. */
  lifetime: AbortController;
}

export type Session =
  | { status: 'loading' }
  | { status: 'signedOut'; expired: boolean }
  | { status: 'banned'; ban: SavedBan }
  | ActiveSession;

export const sessionStore = createStore<Session>({ status: 'loading' });

/** The server's words while it refuses this build. The session and the drafts stay as they are. */
export const updateNotice = createStore<string | null>(null);

export function activeSession(): ActiveSession | null {
  const session = sessionStore.get();
  return session.status === 'signedIn' ? session : null;
}
