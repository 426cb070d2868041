import { hash, timingSafeEqual } from 'node:crypto';

import type { WriteLock } from '@rpg/contract/call';
import type { Requirement } from '@rpg/contract/groups';
import { AD_LOCK_NOTE } from '@rpg/contract/refusal';
import type { Grant, IntegrityClaims, Me, SessionClaims } from '@rpg/contract/session';

import { SECOND } from '../../core/clock';
import { Refusal } from '../../core/refusal';
import type { Services } from '../../core/services';
import { SESSION_LIFETIME } from './actions';
import { type Caller, muteOf, refuseIfBanned, runsAdBlocker, toUser } from './caller';
import { lookUpGroups } from './groups/views';
import { requireAcceptedBuild } from './integrity';
import { selectCaller, selectReceipt } from './queries';
import { rateLimit } from './rate-limit';
import { requireRight, rightsFrom } from './rights';
import { signToken, tokenReader } from './tokens';

const signedOut = () => new Refusal('unauthorized', 'Sign in again.');
const digestOf = (text: string) => hash('sha256', text, 'buffer');

/** The checks that every HTTP call and socket event passes, in the order of their methods. */
export function createGate(services: Services) {
  const { clock, secrets, settings, store } = services;
  const readIntegrity = tokenReader<IntegrityClaims>(secrets.integrityKey);
  const readSession = tokenReader<SessionClaims>(secrets.sessionKey);
  const limits = {
    signedOut: rateLimit(services, 600, 60),
    read: rateLimit(services, 1200, 60),
    open: rateLimit(services, 300, 60),
    locked: rateLimit(services, 30, 10),
  };
  let isAdLockEnforced = () => false;

  const isAdLocked = (caller: Caller) => runsAdBlocker(caller, clock()) && isAdLockEnforced();

  async function loadCaller(sessionId: string): Promise<Caller> {
    const now = clock();
    const row = await selectCaller(store.db, { sessionId, now });
    if (!row) throw signedOut();
    refuseIfBanned(row, now);
    const groupSettings = settings.current.groups;
    return { ...row, rights: rightsFrom(row, groupSettings), groupSettings };
  }

  async function describe(caller: Caller): Promise<Me> {
    const { rights, groupSettings } = caller;
    const show = await lookUpGroups(store.db, groupSettings, rights, rights.groups);
    const now = clock();
    return {
      ...toUser(caller, now, groupSettings),
      adLocked: isAdLocked(caller),
      mute: muteOf(caller, now),
      fullAdmin: rights.fullAdmin,
      permissions: [...rights.permissions],
      groups: show(rights.groups).map((group) => ({
        ...group,
        chat: groupSettings.get(group.id)!.chat,
      })),
    };
  }

  return {
    checkIngestKey(key = ''): void {
      if (timingSafeEqual(digestOf(key), digestOf(secrets.ingestKey))) return;
      throw new Refusal('unauthorized', 'Send the ingest key as "Authorization: Bearer KEY".');
    },

    checkBuild(integrity: unknown, reported: unknown): void {
      requireAcceptedBuild(readIntegrity(integrity), reported, settings.current);
    },

    limitSignedOut: limits.signedOut.spend,

    sessionOf(token: unknown): string {
      const claims = readSession(token);
      if (!claims || claims.exp * SECOND <= clock()) throw signedOut();
      return claims.sid;
    },

    /** Session and ban, from the database. */
    loadCaller,

    /** Session, ban, permission and rate. */
    async admit(
      sessionId: string,
      { access, lock }: { access: Requirement; lock?: WriteLock },
    ): Promise<Caller> {
      const caller = await loadCaller(sessionId);
      requireRight(caller, access);
      await limits[lock ?? 'read'].spend(caller.id);
      return caller;
    },

    /** Mute and ad-block lock. A retry of what is already stored passes: it writes nothing. */
    async checkWriteLock(caller: Caller, { clientKey }: { clientKey?: string }): Promise<void> {
      const mute = muteOf(caller, clock());
      if (!mute && !isAdLocked(caller)) return;
      if (clientKey && (await selectReceipt(store.db, { authorId: caller.id, clientKey }))) return;
      throw mute
        ? new Refusal('muted', `You are muted: ${mute.reason}`)
        : new Refusal('adblock', AD_LOCK_NOTE);
    },

    enforceAdLockWhile(condition: () => boolean): void {
      isAdLockEnforced = condition;
    },

    isAdLocked,
    describe,

    async grant(caller: Caller): Promise<Grant> {
      const user = await describe(caller);
      const iat = Math.floor(clock() / SECOND);
      const exp = iat + SESSION_LIFETIME / SECOND;
      const claims: SessionClaims = {
        sub: caller.id,
        sid: caller.sessionId,
        role: user.role,
        iat,
        exp,
      };
      return { token: signToken(secrets.sessionKey, claims), user };
    },
  };
}

export type Gate = ReturnType<typeof createGate>;
