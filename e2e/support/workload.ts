import { sendChat } from '@rpg/contract/chat';
import { expect } from 'vitest';

import { allPages } from '../../server/src/features/forum/__tests__/scene';
import { accepted } from '../../server/src/testing/client';
import type { TestMember } from '../../server/src/testing/community';
import type { FullCommunity } from '../../server/src/testing/full-community/full-community';
import { nameOf, requestFor, urlOf } from '../../server/src/testing/full-community/requests';
import { syncWebsite } from '../../server/src/testing/linked-community';
import { readTables } from '../../server/src/testing/tables';

const OUTAGE = /"unavailable"|fetch failed|terminated|websocket error|disconnected/;

/** `send` is safe to repeat. It leaves its text in one row of `table`, under `column`. */
type Kind = [table: string, column: string, send: (text: string) => Promise<unknown>];

/** The writes of members, staff, the website and the game. */
function kindsOf(full: FullCommunity): Kind[] {
  const { community, website, site, ann, bob, cat, root } = full;
  const create = (member: TestMember, path: string, clientKey: string, body: object) =>
    accepted(member.post(path, { ...body, clientKey }));
  const replyIn = (thread: { id: string }) => (body: string) =>
    create(bob, `/forum/threads/${thread.id}/posts`, body, { body });
  const messageFrom = (sender: TestMember) => (text: string) =>
    create(sender, '/messages', text, { to: 'Bob', text });
  const mute = (reason: string) =>
    create(root, `/admin/users/${cat.id}/mutes`, reason, { minutes: 5, reason, shorten: true });

  async function sayToGroup(text: string) {
    const socket = await ann.connect();
    const line = { channel: 'police', text, clientKey: text };
    const answer = await socket.ask(sendChat.event, line).finally(() => socket.close());
    if (answer.error) throw new Error(JSON.stringify(answer));
  }

  async function ban(reason: string) {
    await community.account(reason);
    await create(root, `/admin/users/id-${reason}/bans`, reason, { minutes: null, reason });
  }

  async function linkNewcomer(name: string) {
    const newcomer = await community.member(name, { groups: ['police'] });
    await accepted(newcomer.post('/me/terms'));
    const { code } = await accepted(newcomer.post('/me/game-link-code'));
    await accepted(community.ingest.post('/game-links', { code, gameAccountIds: [name], name }));
  }

  const onWebsite = new Set<string>();
  async function postOnWebsite(text: string) {
    if (!onWebsite.has(text)) website.addThread(site.cat, site.board, 'News', text);
    onWebsite.add(text);
    await accepted(bob.post('/forum/read', {}));
  }

  return [
    ['posts', 'body', replyIn(full.thread)],
    ['posts', 'body', replyIn(full.websiteThread)],
    ['posts', 'body', postOnWebsite],
    ['privateMessages', 'text', messageFrom(root)],
    ['privateMessages', 'text', messageFrom(ann)],
    ['chatMessages', 'text', sayToGroup],
    ['mutes', 'reason', mute],
    ['appBans', 'reason', ban],
    ['gameLinks', 'name', linkNewcomer],
  ];
}

/** Writes of every kind to whatever serves the community's port. One that an outage ends is sent again. */
export function workloadOn(full: FullCommunity) {
  const { community, ann } = full;
  const written: { table: string; column: string; text: string }[] = [];
  let count = 0;

  const writers = kindsOf(full).map(([table, column, send]) => {
    let unanswered: string | undefined;
    return async function write(): Promise<boolean> {
      const text = (unanswered ??= `load${++count}x`);
      try {
        await send(text);
      } catch (error) {
        expect(`${error} ${JSON.stringify(error)}`).toMatch(OUTAGE);
        return false;
      }
      written.push({ table, column, text });
      unanswered = undefined;
      return true;
    };
  });
  const writeEach = () => Promise.all(writers.map((write) => write()));

  /** Needs the test's own server to be serving. */
  async function expectEachStoredOnce() {
    expect(await writeEach()).not.toContain(false);
    await syncWebsite(community);
    const tables = await readTables(community.services.store.db);
    const copiesOf = ({ table, column, text }: (typeof written)[number]) =>
      tables[table]!.filter((row) => row[column] === text).length;
    expect(written.filter((write) => copiesOf(write) !== 1)).toEqual([]);

    const ids = (rows: { id?: unknown }[]) => rows.map(({ id }) => String(id)).sort();
    const mirrored = tables.posts!.flatMap(({ externalId: id }) => (id ? { id } : []));
    expect(ids(mirrored)).toEqual(ids([...full.website.state.posts.values()]));
    const audited = (action: string) => tables.auditEntries!.filter((row) => row.action === action);
    expect(audited('ban.apply')).toHaveLength(tables.appBans!.length);
    expect(audited('mute.apply')).toHaveLength(tables.mutes!.length);
    for (const { id, postCount } of tables.threads!)
      expect(tables.posts!.filter(({ threadId }) => threadId === id).length).toBe(postCount);
    for (const { text } of written.filter(({ table }) => table === 'posts'))
      expect(await allPages(ann, `/forum/search?q=${text}`), text).toHaveLength(1);
  }

  return { writers, writeEach, written, expectEachStoredOnce };
}

/** Makes each of the contract's HTTP calls that `isWanted` once. Gives the names of the calls by status. */
export async function callEach(full: FullCommunity, isWanted = (_call: any) => true) {
  const { community, ann } = full;
  const names: Record<number, string[]> = {};
  for (const call of community.api.calls) {
    if (!('method' in call) || !isWanted(call)) continue;
    const { params, query, body } = requestFor(call, full);
    const { headers } = call.access === 'ingest' ? community.ingest : ann;
    const reply = await fetch(community.url + urlOf(call, params, query), {
      method: call.method,
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
    await reply.arrayBuffer();
    (names[reply.status] ??= []).push(nameOf(call));
  }
  return names;
}
