import { hash } from 'node:crypto';

import { signInAgain } from '@rpg/contract/refusal';

import { HOUR } from '../../core/clock';
import { Refusal } from '../../core/refusal';
import type { Services } from '../../core/services';
import type { Caller } from '../access/caller';
import type { Gate } from '../access/gate';
import { signToken, tokenReader } from '../access/tokens';
import { selectSessionIds } from './queries';

interface Ticket {
  userId: string;
  /** A digest, because an address ends up in logs and a session's id can end the session. */
  session: string;
  until: number;
}

const digestOf = (sessionId: string) => hash('sha256', sessionId, 'base64url').slice(0, 22);

/** Audio players cannot always send headers, so the relay's address holds a ticket that opens only it. */
export function relayTickets({ clock, secrets, store }: Services, gate: Gate) {
  const key = `radio ${secrets.sessionKey}`;
  const read = tokenReader<Ticket>(key);
  return {
    /** Good for one to two hours. It stays the same for an hour, and so does the app's copy. */
    issue({ id, sessionId }: Caller): string {
      const until = (Math.floor(clock() / HOUR) + 2) * HOUR;
      return signToken(key, { userId: id, session: digestOf(sessionId), until } satisfies Ticket);
    },

    /** The member, as the gate sees them now. */
    async redeem(text: unknown): Promise<Caller> {
      const ticket = read(text);
      const sessions =
        ticket && ticket.until > clock() ? await selectSessionIds(store.db, ticket.userId) : [];
      const session = sessions.find(({ id }) => digestOf(id) === ticket?.session);
      if (!session) throw new Refusal('unauthorized', signInAgain());
      return gate.loadCaller(session.id);
    },
  };
}
