import { isStaff } from '@rpg/contract/groups';
import { accountErased } from '@rpg/contract/erasure';
import type { RefusalBody } from '@rpg/contract/refusal';
import type { Ban, Grant, Me } from '@rpg/contract/session';
import { replaceEqualDeep } from '@tanstack/react-query';

import { closeDrafts, dropMemoryOnlyDrafts, eraseDrafts, openDrafts } from '../drafts/store';
import { closeCache, eraseCache, openCache } from '../query/persistence';
import { dropAdminData, queryClient } from '../query/query-client';
import { retryRevocations, revoke } from './revocation';
import { eraseSavedSession, readSavedSession, saveProfile } from './saved';
import { activeSession, type Session, sessionStore } from './state';
import { claimsOf } from './token';
import { tokenStorage } from './secret-store';
import { runWipers } from './wipe';

let queue: Promise<unknown> = Promise.resolve();

/** Storage work runs in order, so that a slow wipe cannot erase the next member's sign-in. */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = queue.then(work);
  queue = result.catch(() => undefined);
  return result;
}

async function enter(token: string, me: Me): Promise<void> {
  await Promise.allSettled([openCache(me.id), openDrafts(me.id)]);
  sessionStore.set({ status: 'signedIn', token, me, lifetime: new AbortController() });
}

/** Clears the screen and the memory at once. The promise is for the features' own wiping. */
function leave(next: Session): Promise<unknown> {
  const session = activeSession();
  sessionStore.set(next);
  session?.lifetime.abort();
  closeCache();
  closeDrafts();
  return session ? runWipers() : Promise.resolve();
}

async function adoptSavedSession(): Promise<void> {
  const saved = await readSavedSession();
  const current = activeSession();
  if (!saved) {
    if (sessionStore.get().status !== 'signedOut') {
      void leave({ status: 'signedOut', expired: false });
      // The app may have been closed halfway through a wipe, or this tab may have saved since.
      await eraseCache();
    }
  } else if ('ban' in saved) {
    void leave({ status: 'banned', ban: saved.ban });
    await Promise.all([eraseCache(), eraseDrafts()]);
  } else if (current && claimsOf(current.token)?.sid === claimsOf(saved.token)?.sid) {
    sessionStore.set({ ...current, token: saved.token });
  } else {
    if (current) void leave({ status: 'loading' });
    await enter(saved.token, saved.me);
  }
}

/** Reads the saved session once, offline. While the keychain is locked it stays `loading`. */
export const restoreSession = (): Promise<void> =>
  inTurn(async () => {
    if (sessionStore.get().status === 'loading') await adoptSavedSession();
  }).catch(() => undefined);

/** With the app on screen, storage that cannot be read must not hold the splash for ever. */
export async function restoreOrAskToSignIn(): Promise<void> {
  await restoreSession();
  if (sessionStore.get().status === 'loading') {
    sessionStore.set({ status: 'signedOut', expired: false });
  }
}

/** Follows a sign-in, sign-out, ban or renewal made in another browser tab. */
export const followOtherTab = (): Promise<void> => inTurn(adoptSavedSession).catch(() => undefined);

export const acceptGrant = ({ token, user }: Grant): Promise<void> =>
  inTurn(async () => {
    if (activeSession()) void leave({ status: 'loading' });
    void retryRevocations();
    // With no room to save it, the session still lasts until the app closes.
    await Promise.allSettled([saveProfile(user), tokenStorage.write(token)]);
    await enter(token, user);
  });

async function end(next: Session, { keepDrafts }: { keepDrafts: boolean }): Promise<void> {
  const token = activeSession()?.token;
  const wiped = leave(next);
  await inTurn(async () => {
    // Before the token is erased, or closing the app now would leave the session open.
    if (token) await revoke(token);
    await Promise.allSettled([
      eraseSavedSession(next.status === 'banned' ? next.ban : null),
      eraseCache(),
      keepDrafts || eraseDrafts(),
    ]);
  });
  await wiped;
}

/** Never waits for the network. */
export const signOut = (): Promise<void> =>
  end({ status: 'signedOut', expired: false }, { keepDrafts: false });

export async function endByRefusal(refusal: RefusalBody): Promise<void> {
  const { error, banReason, banUntil, banToken } = refusal;
  if (error === 'banned') {
    const ban = { reason: banReason ?? null, until: banUntil ?? null, token: banToken };
    await end({ status: 'banned', ban }, { keepDrafts: false });
  } else if (activeSession()) {
    const keepDrafts = refusal.code !== accountErased().code;
    await end({ status: 'signedOut', expired: keepDrafts }, { keepDrafts });
  }
}

/** Applies the server's answer about the ban on screen. False if the member has left it meanwhile. */
export async function updateBan(token: string, ban: Ban | null): Promise<boolean> {
  const session = sessionStore.get();
  if (session.status !== 'banned' || session.ban.token !== token) return false;
  if (!ban) await signOut();
  else if (ban.reason !== session.ban.reason || ban.until !== session.ban.until) {
    const changed = { ...ban, token };
    sessionStore.set({ status: 'banned', ban: changed });
    await inTurn(() => eraseSavedSession(changed));
  }
  return true;
}

/** All that decides what a member may see, as one list. */
const rightsOf = ({ fullAdmin, permissions, groups, boards, chatboxes }: Me): string[] => [
  ...(fullAdmin ? ['admin'] : []),
  ...permissions,
  ...groups.map(({ id }) => `group:${id}`),
  ...chatboxes.map(({ id }) => `chatbox:${id}`),
  ...Object.entries(boards).map(([id, level]) => `board:${id}:${level}`),
];

/** Applies what the server has said about the signed-in member. */
export function updateMe(change: Partial<Me>): void {
  const session = activeSession();
  if (!session) return;
  const me = replaceEqualDeep(session.me, { ...session.me, ...change });
  if (me === session.me) return;
  sessionStore.set({ ...session, me });
  void inTurn(async () => session.lifetime.signal.aborted || saveProfile(me));

  const [before, after] = [rightsOf(session.me), rightsOf(me)];
  if (isStaff(session.me) && !isStaff(me)) dropMemoryOnlyDrafts();
  if (before.some((right) => !after.includes(right))) dropAdminData();
  else if (after.length > before.length) void queryClient.invalidateQueries();
}

export async function updateToken(token: string): Promise<void> {
  const session = activeSession();
  if (!session) return;
  sessionStore.set({ ...session, token });
  await inTurn(async () => session.lifetime.signal.aborted || tokenStorage.write(token));
}
