import { randomUUID } from 'node:crypto';

import { fullPath } from '@rpg/contract/call';

import { exampleFor } from '../bad-input';
import { PASSWORD } from '../community';
import type { FullCommunity } from './full-community';

type Values = Record<string, any>;

export const nameOf = (call: any): string => call.event ?? `${call.method} ${fullPath(call)}`;

export const urlOf = (call: any, params: Values, query: Values): string =>
  fullPath(call).replace(/:(\w+)/g, (_, name) => params[name]) +
  `?${Object.entries(query)
    .map((pair) => pair.join('='))
    .join('&')}`;

/** By the part of a path before `:id`. Any other id is 1. */
function idsIn(full: FullCommunity, onWebsite: boolean): Values {
  const message = onWebsite ? full.websiteMessage : full.message;
  const members = ['users', 'members', 'ignored', 'accounts'];
  return {
    categories: onWebsite ? `website.${full.site.board}` : 'general',
    threads: (onWebsite ? full.websiteThread : full.thread).id,
    posts: (onWebsite ? full.websitePost : full.post).id,
    conversations: message.conversationId,
    messages: message.id,
    characters: 'c1',
    ...Object.fromEntries(members.map((part) => [part, full.bob.id])),
  };
}

const exceptionsIn = (full: FullCommunity, ids: Values, onWebsite: boolean): Values => ({
  'POST /api/session': { username: 'Cat', password: PASSWORD },
  'POST /api/session/ban': { banToken: full.banToken },
  'POST /api/session/revoke': { sessionId: randomUUID() },
  'GET /api/forum/search': { q: 'boats' },
  'GET /api/languages/:code': { code: 'de' },
  'POST /api/conversations/:id/read': { throughId: ids.messages },
  'POST /api/forum/threads/:id/read': { throughId: ids.posts },
  'PATCH /api/forum/posts/:id': { version: onWebsite ? 1 : 2 },
  'DELETE /api/forum/posts/:id': { id: onWebsite ? ids.posts : full.lastPost.id },
  'POST /api/reports': { subject: { kind: 'post', id: onWebsite ? '1' : full.quoting.id } },
  'POST /api/slot/figures': { id: 'house' },
  'POST /api/admin/reports/:id/close': { id: '5', bulkRemoval: undefined },
  'POST /api/admin/users/:id/bulk-removals': { kind: 'post', throughId: '999' },
  'POST /api/admin/feedback/:id/decline': { id: '2' },
  'DELETE /api/admin/game-links/:id': { id: '2' },
  'POST /ingest/game-links': { code: full.linkCode },
});

/**
 * A request that Ann may make in a full community. `query` is what the call needs, and `filters`
 * all that it takes. With `onWebsite` it is about the website's board and messages.
 */
export function requestFor(call: any, full: FullCommunity, onWebsite = false) {
  const ids = idsIn(full, onWebsite);
  const known: Values = {
    id: ids[/([\w-]+)\/:id/.exec(call.path)?.[1] ?? ''] ?? '1',
    clientKey: randomUUID(),
    channel: 'public',
    key: 'rules',
    to: onWebsite ? 'Bob' : 'Root',
    categoryId: ids.categories,
    conversationId: ids.conversations,
    ...Object.fromEntries(['userId', 'targetUserId', 'authorId'].map((key) => [key, full.bob.id])),
    ...exceptionsIn(full, ids, onWebsite)[nameOf(call)],
  };
  const fill = (schema: any): [string, unknown][] =>
    Object.entries(exampleFor(schema)).map(([key, value]) => [
      key,
      key in known ? known[key] : value,
    ]);
  const isNeeded = (key: string) => !call.query.shape[key].safeParse(undefined).success;
  return {
    params: Object.fromEntries(fill(call.params)),
    query: Object.fromEntries(fill(call.query).filter(([key]) => isNeeded(key))),
    filters: Object.fromEntries(fill(call.query)),
    body: call.body && Object.fromEntries(fill(call.body)),
  };
}
