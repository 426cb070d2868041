import { isolate } from '@rpg/contract/bidi';
import type { MarkupNode } from '@rpg/contract/markup/nodes';
import { previewText } from '@rpg/contract/markup/post';
import type { Conversation, PrivateMessage } from '@rpg/contract/messages';
import { excerpt } from '@rpg/contract/text';
import { DELETED_MEMBER_NAME } from '@rpg/contract/user';

import { toIso } from '../../../core/clock';
import type { Db } from '../../../core/db/store';
import type { Audience } from '../../../core/db/tables/messages';
import { selectDetails } from '../../access/groups/queries';
import { lookUpNames } from '../../access/usernames';
import type { MessageRow, Side } from './queries';

const RECIPIENTS_NAMED = 20;

/** An erasure blanks a row before it deletes it. */
const parsed = <Value>(json: string | null) => (json?.trim() ? (JSON.parse(json) as Value) : null);

export function previewOf({ text, tree }: { text: string | null; tree: string | null }): string {
  const nodes = parsed<MarkupNode[]>(tree);
  return excerpt(nodes ? previewText(nodes) : (text ?? ''));
}

export const toPrivateMessage = (row: MessageRow, read: boolean): PrivateMessage => ({
  id: String(row.id),
  conversationId: String(row.conversationId),
  sequence: row.sequence,
  senderId: row.senderId,
  text: row.text,
  subject: row.subject,
  tree: parsed<MarkupNode[]>(row.tree),
  createdAt: toIso(row.createdAt),
  read,
});

/** Returns the way to name the recipients of any of these. */
async function lookUpRecipients(db: Db, audiences: Audience[]) {
  const named = ({ accountIds }: Audience) => accountIds.slice(0, RECIPIENTS_NAMED);
  const nameOf = await lookUpNames(db, audiences.flatMap(named));
  const groupIds = audiences.flatMap((audience) => audience.groupIds);
  const groups =
    groupIds.length > 0 ? await selectDetails(db, { ids: [...new Set(groupIds)] }) : [];
  return (audience: Audience): string[] => [
    ...groups.flatMap(({ id, title, hidden }) =>
      title && !hidden && audience.groupIds.includes(id) ? title : [],
    ),
    ...named(audience).map((id) => (nameOf(id) === id ? DELETED_MEMBER_NAME : nameOf(id))),
  ];
}

/** Even an app that knows only pairs then shows that it is no conversation of two. */
const titleOf = (senderName: string, to: string[], shared: boolean): string =>
  excerpt(
    `${isolate(senderName)} → ${[...to.map(isolate), ...(shared && to.length < 2 ? ['…'] : [])].join(', ')}`,
  );

export async function showConversations(db: Db, sides: Side[]): Promise<Conversation[]> {
  const audiences = sides.map((side) => parsed<Audience>(side.audience));
  const namesOf = await lookUpRecipients(
    db,
    audiences.filter((audience) => audience !== null),
  );
  return sides.map((side, index) => {
    const name = side.counterpartName ?? DELETED_MEMBER_NAME;
    const audience = audiences[index];
    const standalone = audience
      ? {
          subject: side.subject ?? '',
          senderName: name,
          to: namesOf(audience),
          shared: audience.shared,
        }
      : null;
    const namesAll = standalone && (standalone.shared || side.counterpartId === side.userId);
    return {
      id: String(side.conversationId),
      participantIds: [side.userId, side.counterpartId].sort(),
      counterpartId: side.counterpartId,
      counterpartName: namesAll ? titleOf(name, standalone.to, standalone.shared) : name,
      lastId: String(side.lastId ?? 0),
      lastSenderId: side.senderId ?? '',
      lastText: previewOf(side),
      lastAt: toIso(side.createdAt ?? 0),
      unread: side.unread,
      archived: side.archived === 1,
      muted: side.muted === 1,
      standalone,
    };
  });
}
