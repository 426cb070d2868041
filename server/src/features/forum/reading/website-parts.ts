import type { ForumPost } from '@rpg/contract/forum-shapes';
import type { ExternalRef, MarkupElement, MarkupNode } from '@rpg/contract/markup/nodes';

import type { Db } from '../../../core/db/store';
import type { ThreadRow } from '../../../core/db/tables/forum';
import type { BoardAccess } from '../../access/boards/board-access';
import { selectExternalPosts, selectExternalThreads } from './queries';

/** Further links on one page open on the website. */
const MAX_REFERENCES = 500;

type Referring = Extract<MarkupElement, { type: 'link' | 'quote' }>;

function branchesOf(element: MarkupElement): MarkupNode[][] {
  if (element.type === 'list') return element.items;
  if (element.type === 'table') return element.rows.flat().map((cell) => cell.children);
  return 'children' in element ? [element.children] : [];
}

/** Collects what refers to the website's threads, and drops attachments unless they are kept. */
function survey(nodes: MarkupNode[], keepsAttachments: boolean, found: Referring[]): void {
  for (const [index, node] of nodes.entries()) {
    if (typeof node === 'string') continue;
    if (node.type === 'attachment' && !keepsAttachments) nodes[index] = '';
    if ('external' in node) found.push(node);
    for (const branch of branchesOf(node)) survey(branch, keepsAttachments, found);
  }
}

async function resolve(db: Db, access: BoardAccess, nodes: Referring[]): Promise<void> {
  async function lookUp<Row extends { externalId: string | null }>(
    kind: ExternalRef['kind'],
    select: (db: Db, access: BoardAccess, ids: string[]) => Promise<Row[]>,
  ) {
    const ids = nodes.flatMap(({ external }) => (external?.kind === kind ? external.id : []));
    const rows = ids.length > 0 ? await select(db, access, ids.slice(0, MAX_REFERENCES)) : [];
    const byId = new Map(rows.map((row) => [row.externalId, row]));
    return ({ external }: Referring) => (external?.kind === kind ? byId.get(external.id) : null);
  }
  const postOf = await lookUp('post', selectExternalPosts);
  const threadOf = await lookUp('thread', selectExternalThreads);

  for (const node of nodes) {
    const [post, thread] = [postOf(node), threadOf(node)];
    delete node.external;
    if (node.type === 'quote') node.postId = post ? String(post.id) : null;
    else if (post) node.path = `/thread/${post.threadId}?post=${post.id}`;
    else if (thread) node.path = `/thread/${thread.id}`;
  }
}

/** For text that is no post: its links to threads that the reader may open lead into the app. */
export async function resolveLinks(db: Db, access: BoardAccess, trees: (MarkupNode[] | null)[]) {
  const referring: Referring[] = [];
  for (const tree of trees) survey(tree ?? [], true, referring);
  await resolve(db, access, referring);
}

/** Completes the website's posts with what depends on the reader, or on what is mirrored by now. */
export async function withWebsiteParts(
  db: Db,
  access: BoardAccess,
  thread: Pick<ThreadRow, 'externalId' | 'categoryId' | 'poll' | 'firstPostId'>,
  posts: ForumPost[],
): Promise<ForumPost[]> {
  if (thread.externalId === null) return posts;
  const keepsAttachments = access.require(thread.categoryId).showsAttachments === true;
  const referring: Referring[] = [];
  for (const { id, tree } of posts) {
    if (!tree) continue;
    if (thread.poll && id === String(thread.firstPostId)) tree.unshift(...JSON.parse(thread.poll));
    survey(tree, keepsAttachments, referring);
  }
  await resolve(db, access, referring);
  return posts;
}
