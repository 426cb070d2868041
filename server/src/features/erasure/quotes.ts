import { setImmediate as nextTurn } from 'node:timers/promises';

import { toNodes } from '@rpg/contract/markup/bbcode';
import { type Piece, readTags, type Tag } from '@rpg/contract/markup/tags';
import { nameKey } from '@rpg/contract/text';
import { DELETED_MEMBER_NAME } from '@rpg/contract/user';

import type { Db, Store, Tx } from '../../core/db/store';
import * as queries from './quote-queries';

const POSTS_PER_READ = 500;

interface Quoted {
  postIds: Set<string>;
  /** By key: whether another member has gone by that name too. */
  names: Map<string, boolean>;
}

/** A quote's tag holds no double quotation mark, so the app writes a single one in its place. */
const keyOf = (name: string): string => nameKey(name.replaceAll('"', "'"));

async function readQuoted(db: Db, userId: string): Promise<Quoted> {
  const names = new Map<string, boolean>();
  for (const { name, key } of await queries.selectNamesOf(db, userId)) {
    const others = await queries.selectNamesakes(db, userId, key);
    names.set(
      keyOf(name),
      others.some((other) => keyOf(other.name) === keyOf(name)),
    );
  }
  const isAnyShared = [...names.values()].includes(true);
  const posts = isAnyShared ? await queries.selectPostIdsOf(db, userId) : [];
  return { names, postIds: new Set(posts.map(({ id }) => String(id))) };
}

function openingOf(tag: Tag, { names, postIds }: Quoted): string {
  const [quote] = tag.name === 'quote' ? toNodes([{ ...tag, content: [] }]) : [];
  if (typeof quote !== 'object' || quote.type !== 'quote' || !quote.author) return tag.opening;
  const isShared = names.get(keyOf(quote.author));
  if (isShared === undefined || (isShared && !postIds.has(quote.postId ?? ''))) return tag.opening;
  return `[quote="${DELETED_MEMBER_NAME}"${quote.postId ? ` post_id=${quote.postId}` : ''}]`;
}

/** The same text, but for the quotes that name the member. */
function withoutAttribution(body: string, quoted: Quoted): string {
  const write = (piece: Piece): string =>
    typeof piece === 'string'
      ? piece
      : openingOf(piece, quoted) + piece.content.map(write).join('') + (piece.closing ?? '');
  return readTags(body).map(write).join('');
}

async function rewritePost({ db }: Tx, id: number, quoted: Quoted): Promise<void> {
  for (const text of await queries.selectQuotingTexts(db, id, id)) {
    const body = withoutAttribution(text.body, quoted);
    if (body !== text.body) await queries.updateText(db, { ...text, body });
  }
}

async function rewriteReportedPosts(store: Store, quoted: Quoted): Promise<void> {
  for (const filing of await queries.selectQuotingFilings(store.db)) {
    const text = withoutAttribution(filing.text, quoted);
    if (text !== filing.text)
      await store.writeSlice(({ db }) => queries.updateFiling(db, filing.id, text));
  }
}

/**
 * Takes the member's name off the quotes in our own posts, their earlier versions and reports'
 * copies. It is no edit, and previews and the search index never held the name.
 */
export async function eraseAttributions(store: Store, userId: string): Promise<void> {
  const quoted = await readQuoted(store.db, userId);
  if (quoted.names.size === 0) return;
  await rewriteReportedPosts(store, quoted);
  for (let from = 0; ; await nextTurn()) {
    const through = (await queries.selectPostIdsFrom(store.db, from, POSTS_PER_READ)).at(-1)?.id;
    if (through === undefined) return;
    const texts = await queries.selectQuotingTexts(store.db, from, through);
    const naming = texts.filter(({ body }) => withoutAttribution(body, quoted) !== body);
    const ids = [...new Set(naming.map(({ id }) => id))];
    await Promise.all(ids.map((id) => store.writeSlice((tx) => rewritePost(tx, id, quoted))));
    from = through + 1;
  }
}
