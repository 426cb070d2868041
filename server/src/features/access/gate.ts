import { hash, timingSafeEqual } from 'node:crypto';

import type { Call, WriteLock } from '@rpg/contract/call';
import { accountErased } from '@rpg/contract/erasure';
import type { Requirement } from '@rpg/contract/groups';
import { phrase } from '@rpg/contract/phrase';
import { signInAgain } from '@rpg/contract/refusal';
import type { Grant, IntegrityClaims, Me, SessionClaims } from '@rpg/contract/session';

import { SECOND } from '../../core/clock';
import { Refusal } from '../../core/refusal';
import type { Services } from '../../core/services';
import { SESSION_LIFETIME } from './actions';
import { refuseIfBanned } from './bans';
import { BoardAccess, type BoardSource } from './boards/board-access';
import { ownBoards } from './boards/own-boards';
import { type Caller, muteOf, runsAdBlocker, toUser } from './caller';
import { chatGroupsOf } from './chatboxes';
import { isSessionErased } from './erased-sessions';
import { lookUpGroups } from './groups/views';
import { requireAcceptedBuild } from './integrity';
import { selectCaller, selectReceipt } from './queries';
import { rateLimit } from './rate-limit';
import { restrictionsOf } from './restrictions';
import { requireRight, rightsFrom } from './rights';
import { signToken, tokenReader } from './tokens';
import { writeRefusal } from './write-lock';

/** What a request or a socket's handshake presents. */
interface Visitor {
  address: string;
  token?: unknown;
  integrity?: unknown;
  build?: unknown;
}

interface MemberCall {
  access: Requirement;
  lock?: WriteLock;
  evenIfBanned?: true;
}

const ingestKeyNeeded = phrase(
  'ingest.keyNeeded',
  'Send the ingest key as "Authorization: Bearer KEY".',
);
const signedOut = () => new Refusal('unauthorized', signInAgain());
const digestOf = (text: string) => hash('sha256', text, 'buffer');

/** The checks that every HTTP call and socket event passes. */
export function createGate(services: Services) {
  const { clock, secrets, settings, store } = services;
  const readIntegrity = tokenReader<IntegrityClaims>(secrets.integrityKey);
  const readSession = tokenReader<SessionClaims>(secrets.sessionKey);
  const limits = {
    signedOut: rateLimit(services, 600, 60),
    wrongIngestKey: rateLimit(services, 20, 60),
    read: rateLimit(services, 1200, 60),
    open: rateLimit(services, 300, 60),
    locked: rateLimit(services, 30, 10),
  };
  const boardSources: BoardSource[] = [ownBoards(services)];
  let isAdLockEnforced = () => false;

  const isAdLocked = (caller: Caller) => runsAdBlocker(caller, clock()) && isAdLockEnforced();
  const needsTerms = (caller: Caller) =>
    settings.current.termsUrl !== undefined && caller.termsAcceptedAt === null;

  function checkBuild({ integrity, build }: Omit<Visitor, 'address'>): void {
    requireAcceptedBuild(readIntegrity(integrity), build, settings.current);
  }

  function sessionOf(token: unknown): string {
    const claims = readSession(token);
    if (!claims || claims.exp * SECOND <= clock()) throw signedOut();
    return claims.sid;
  }

  /** Session, ban and rights, from the database. */
  async function loadCaller(sessionId: string, call?: MemberCall): Promise<Caller> {
    const now = clock();
    const row = await selectCaller(store.db, { sessionId, now });
    if (!row) {
      const erased = await isSessionErased(store.db, sessionId);
      throw erased ? new Refusal('unauthorized', accountErased()) : signedOut();
    }
    if (!call?.evenIfBanned) refuseIfBanned(row, now, secrets);
    const groupSettings = settings.current.groups;
    const member = Object.assign(row, { groupSettings, rights: rightsFrom(row, groupSettings) });
    const boards = boardSources.map((source) => source(member));
    return Object.assign(member, { boards: new BoardAccess(row.id, boards) });
  }

  /** Rate and permission. */
  async function authorize(caller: Caller, { access, lock }: MemberCall): Promise<void> {
    await limits[lock ?? 'read'].spend(caller.id);
    requireRight(caller, access);
  }

  async function describe(caller: Caller): Promise<Me> {
    const { rights, groupSettings } = caller;
    const chatGroups = chatGroupsOf(caller);
    const named = [...rights.groups, ...chatGroups];
    const show = await lookUpGroups(store.db, groupSettings, rights, named);
    const now = clock();
    return {
      ...toUser(caller, now, groupSettings),
      adLocked: isAdLocked(caller),
      needsTerms: needsTerms(caller),
      mute: muteOf(caller, now),
      restrictions: restrictionsOf(caller),
      fullAdmin: rights.fullAdmin,
      permissions: [...rights.permissions],
      boards: caller.boards.levels(),
      groups: show(rights.groups).map((group) => ({
        ...group,
        chat: groupSettings.get(group.id)!.chat,
      })),
      chatboxes: show(chatGroups),
    };
  }

  return {
    /** Past the limit the right key is refused too, or guessing could go on. */
    async admitIngest({ token, address }: Visitor): Promise<void> {
      await limits.wrongIngestKey.spend(address);
      if (!timingSafeEqual(digestOf(String(token)), digestOf(secrets.ingestKey))) {
        throw new Refusal('unauthorized', ingestKeyNeeded());
      }
      limits.wrongIngestKey.refund(address);
    },

    async admitGuest(visitor: Visitor): Promise<void> {
      await limits.signedOut.spend(visitor.address);
      checkBuild(visitor);
    },

    /** Whoever turns out not to be signed in is counted with the signed-out calls. */
    async admitMember(visitor: Visitor, call: MemberCall): Promise<Caller> {
      let caller: Caller;
      try {
        checkBuild(visitor);
        caller = await loadCaller(sessionOf(visitor.token), call);
      } catch (error) {
        if (error instanceof Refusal) await limits.signedOut.spend(visitor.address);
        throw error;
      }
      await authorize(caller, call);
      return caller;
    },

    checkBuild,
    loadCaller,
    authorize,

    /** A retry of what is already stored passes, as it writes nothing. */
    async checkWriteLock(
      caller: Caller,
      call: Pick<Call, 'lock' | 'restriction' | 'publishes'>,
      body: { clientKey?: string },
    ): Promise<void> {
      const standing = { now: clock(), isAdLocked, needsTerms };
      const refusal = writeRefusal(caller, call, body, standing);
      if (!refusal) return;
      const { clientKey } = body;
      const receipt =
        clientKey && (await selectReceipt(store.db, { authorId: caller.id, clientKey }));
      if (!receipt || receipt.awaits) throw refusal;
    },

    enforceAdLockWhile(condition: () => boolean): void {
      isAdLockEnforced = condition;
    },

    /** Their boards are listed in this order. */
    boardSources,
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
