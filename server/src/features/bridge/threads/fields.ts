import type { MarkupNode } from '@rpg/contract/markup/nodes';
import { plainText, type PostText } from '@rpg/contract/markup/post';

import { SECOND } from '../../../core/clock';
import { toFlag } from '../../../core/db/flag';
import type { Db } from '../../../core/db/store';
import { NO_ACCOUNT, WITHDRAWN } from '../../../core/db/tables/forum';
import type { BridgeAuthor, BridgePost, BridgeThread } from '../../../links/bridge/records';
import { LINKED_SOURCES } from '../../accounts/actions';
import { FORMER_PREFIX } from '../../accounts/former-members';
import { selectOrigins } from '../accounts/queries';
import { categoryIdOf } from '../boards/ids';
import { renderText } from '../text/render';
import { storable, type TextStyle } from '../text/style';

/** The website does not say who. */
const HIDDEN_BY = 'website';
const MAX_POLL_OPTIONS = 100;
const PENDING = { visible: 0, pending: 1, hidden: WITHDRAWN } as const;

interface Authored {
  authorId: string;
  guestName: string | null;
}

export type AuthorOf = (author: BridgeAuthor, held?: Authored) => Authored;

export async function lookUpAuthors(db: Db, accountIds: (string | null)[]): Promise<AuthorOf> {
  const ids = [...new Set(accountIds)].filter((id) => id !== null);
  const rows = new Map((await selectOrigins(db, { ids })).map((row) => [row.id, row]));
  const isErased = (id: string) => rows.get(id)?.state === 'erased';
  return ({ accountId, name }, held) => {
    // Deleting the account on the website would otherwise bring an erased name back, as a guest's.
    if (held && (isErased(held.authorId) || held.authorId.startsWith(FORMER_PREFIX)))
      return { authorId: held.authorId, guestName: null };
    const row = rows.get(accountId ?? NO_ACCOUNT);
    return row && (isErased(row.id) || LINKED_SOURCES.includes(row.source))
      ? { authorId: row.id, guestName: null }
      : { authorId: NO_ACCOUNT, guestName: storable(name) };
  };
}

function pollOf({ id, poll }: BridgeThread, style: TextStyle): string | null {
  if (!poll) return null;
  const url = style.addressOf('thread', id);
  const render = (text: typeof poll.question) => renderText({ text, attachments: [] }, url, style);
  const nodes: MarkupNode[] = [
    { type: 'bold', children: render(poll.question) },
    { type: 'list', marker: 'bullet', items: poll.options.slice(0, MAX_POLL_OPTIONS).map(render) },
    { type: 'website', url },
    { type: 'rule' },
  ];
  return JSON.stringify(nodes);
}

/** Announcements come before sticky threads, and the one that was begun last comes first. */
const pinnedOf = ({ id, pin }: BridgeThread): number =>
  ({ none: 0, sticky: 1, announcement: 1 + id, global: 1 + id })[pin];

export const threadFields = (thread: BridgeThread, author: Authored, style: TextStyle) => ({
  externalId: String(thread.id),
  ...author,
  categoryId: categoryIdOf(thread.boardId),
  title: style.clean(thread.title),
  pinned: pinnedOf(thread),
  global: toFlag(thread.pin === 'global'),
  poll: pollOf(thread, style),
  locked: toFlag(thread.locked),
  hiddenBy: thread.state === 'hidden' ? HIDDEN_BY : null,
});

export const postFields = (post: BridgePost, thread: BridgeThread) => ({
  externalId: String(post.id),
  createdAt: post.createdAt * SECOND,
  editedAt: post.editedAt && post.editedAt * SECOND,
  hiddenBy: post.state === 'hidden' ? HIDDEN_BY : null,
  pending: PENDING[post.state === 'visible' && thread.state === 'pending' ? 'pending' : post.state],
});

/** The body holds only what is shown, since the typed text may hold what a tag or censor hides. */
export function postText(post: BridgePost, style: TextStyle): PostText {
  const tree = renderText(post, style.addressOf('post', post.id), style);
  return { body: plainText(tree), format: 'bbcode', tree };
}

/** The fields that would change the row. */
export const changesTo = <Fields extends object>(row: Fields, fields: Fields): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => row[name as keyof Fields] !== value),
  ) as Partial<Fields>;
