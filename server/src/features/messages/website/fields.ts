import type { MarkupNode } from '@rpg/contract/markup/nodes';
import { plainText } from '@rpg/contract/markup/post';

import { MINUTE, SECOND } from '../../../core/clock';
import type { Db, Tx } from '../../../core/db/store';
import type { BridgeMessage } from '../../../links/bridge/records';
import { renderText } from '../../bridge/text/render';
import type { TextStyle } from '../../bridge/text/style';
import { SEQUENCES_PER_MS } from '../storage/mailboxes';
import { selectNewestIn, selectSequencesFrom } from './queries';

/** The bridge refuses a clock that is further off. */
const CLOCK_SLACK = 5 * MINUTE;

/** The website marks up bare addresses and smilies, which read the same as plain text. */
const isPlain = (node: MarkupNode): boolean =>
  typeof node === 'string' ||
  node.type === 'smiley' ||
  (node.type === 'link' && !node.external && plainText(node.children) === node.url);

export function contentOf(record: BridgeMessage, style: TextStyle) {
  const nodes = renderText(record, style.addressOf('message', record.id), style);
  return {
    subject: style.clean(record.subject),
    text: plainText(nodes),
    tree: nodes.every(isPlain) ? null : JSON.stringify(nodes),
  };
}

export const timeOf = (record: BridgeMessage, now: number): number =>
  Math.min(record.createdAt * SECOND, now + CLOCK_SLACK);

async function freeSequenceFrom(db: Db, wanted: number): Promise<number> {
  for (let sequence = wanted; ;) {
    const taken = new Set((await selectSequencesFrom(db, sequence)).map((row) => row.sequence));
    if (!taken.has(sequence)) return sequence;
    while (taken.has(sequence)) sequence++;
  }
}

/**
 * By its second, and within that by its id. The website's clock is coarse and may be behind ours, so
 * a message that has just been sent also goes after what its conversation had before it.
 */
export async function sequenceFor(
  { db, now }: Tx,
  record: BridgeMessage,
  conversationId: number,
  isNew: boolean,
): Promise<number> {
  const byTime = timeOf(record, now) * SEQUENCES_PER_MS + (record.id % (SECOND * SEQUENCES_PER_MS));
  const newest = isNew ? await selectNewestIn(db, conversationId) : undefined;
  const follows =
    newest &&
    Number(newest.externalId) < record.id &&
    newest.sequence - byTime < 2 * CLOCK_SLACK * SEQUENCES_PER_MS;
  return freeSequenceFrom(db, follows ? Math.max(byTime, newest.sequence + 1) : byTime);
}
