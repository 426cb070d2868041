import { WebsiteRefusal } from '../../../links/bridge/client';
import type { Bridge } from '../../bridge/bridge';
import { mirrorRecords, mirrorWrite } from '../../bridge/sync/answers';
import type { Collection } from '../../bridge/sync/collection';
import { accountsNamedBy } from './accounts';
import * as queries from './queries';
import { removeMessages, storeMessages } from './store';

const READS_PER_RUN = 500;

export const MESSAGES: Collection<'messages'> = {
  name: 'messages',
  change: 'message',
  isMirrored: (site) => site.messages === 'on',
  // Oldest first, as they were sent.
  idsIn: ({ messages }) => messages.map(({ id }) => id).sort((left, right) => left - right),
  accountsIn: ({ messages }) => messages.flatMap(accountsNamedBy),
  store: (slice, { messages }, ids) =>
    storeMessages(
      slice,
      ids.map((wanted) => messages.find(({ id }) => id === wanted)!),
    ),
  heldIds: queries.selectHeldIds,
  remove: removeMessages,
  count: queries.countMirrored,
};

/** These members have opened their mailbox on the website, where reading raises no entry of its own. */
export async function receiveReads(bridge: Bridge, accountIds: number[]): Promise<void> {
  for (const accountId of accountIds.map(String)) {
    const here = await queries.selectUnreadMirrored(bridge.store.db, accountId);
    if (here.length === 0) continue;
    const there = new Set((await bridge.call('mailbox', { accountId })).unreadIds);
    const ids = here.map(({ externalId }) => Number(externalId));
    await mirrorRecords(
      bridge,
      MESSAGES,
      ids.filter((id) => !there.has(id)),
    );
  }
}

/** Tells the website what was read in the app. That waits for as long as the website is away. */
export async function sendReads(bridge: Bridge): Promise<void> {
  const waiting = await queries.selectReadsToSend(bridge.store.db, READS_PER_RUN);
  for (const accountId of new Set(waiting.map(({ userId }) => userId))) {
    const reads = waiting.filter(({ userId }) => userId === accountId);
    const ids = reads.map(({ externalId }) => Number(externalId));
    await mirrorWrite(bridge, MESSAGES, () =>
      bridge.call('readMessages', { accountId, ids }),
    ).catch((error: unknown) => {
      if (!(error instanceof WebsiteRefusal)) throw error;
    });
    const sequences = reads.map(({ sequence }) => sequence);
    await bridge.store.writeSlice(({ db }) =>
      queries.updateCopies(db, accountId, sequences, { readToSend: 0 }),
    );
  }
}
