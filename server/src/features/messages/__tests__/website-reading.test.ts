import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import {
  withMessage,
  withoutMessage,
  withReadMark,
} from '../../../../../app/src/lib/messages/patches';
import { freeReusedId } from '../../accounts/former-members';
import { inboxOf, linkedMembers, noticesOf, pagesOf, read, search, textsOf, write } from './scene';

const secondsAgo = (seconds) => ({ createdAt: Math.floor(Date.now() / 1000) - seconds });

test('the history arrives in order with its read state and formatting, and notifies nobody', async () => {
  const { ann, bob } = await linkedMembers((website, [ann, bob]) => {
    website.addMessage(ann, [bob], 'Oldest', secondsAgo(9000)).mailboxes[1].unread = false;
    // In another block of ids, which is imported first.
    website.state.lastIds.messages = 2500;
    website.addMessage(bob, [ann], 'A [b]bold[/b] one', {
      ...secondsAgo(60),
      subject: 'Boat',
      attachments: [{ id: '7', name: 'deed.pdf' }],
    });
    website.addMessage(ann, [bob], 'Newest', secondsAgo(60));
  });
  const [{ items, conversation }] = await pagesOf(ann);
  expect(conversation).toMatchObject({ counterpartName: 'Bob', lastText: 'Newest', unread: 1 });
  expect(items).toMatchObject([
    { text: 'Newest', tree: null, read: false },
    { subject: 'Boat', tree: ['A ', { type: 'bold' }, ' one', { name: 'deed.pdf' }] },
    { text: 'Oldest', read: true },
  ]);
  expect([...(await noticesOf(ann)), ...(await noticesOf(bob))]).toEqual([]);
  await read(bob, items[0]);
  expect((await inboxOf(bob)).unread).toBe(0);
});

test('a message sent on the website notifies for 72 hours, until it is read there', async () => {
  const { website, ann, bob, follow } = await linkedMembers();
  website.addMessage(ann, [bob], 'Delivered late', secondsAgo(73 * 3600));
  const { id } = website.addMessage(ann, [bob], 'Hello');
  await follow();
  expect(await noticesOf(bob)).toMatchObject([{ kind: 'pm', title: 'Ann' }]);

  website.actions.readMessages({ accountId: bob.accountId, ids: [id] });
  await follow();
  expect(await noticesOf(bob)).toEqual([]);
  expect((await pagesOf(ann))[0].items.map((item) => item.read)).toEqual([true, false]);
});

test('a message to several stands apart, takes no reply and names no blind copy', async () => {
  const { website, ann, bob, cat, follow } = await linkedMembers();
  website.addMessage(ann, [bob], 'Between us');
  website.addMessage(ann, [bob, cat], 'For the crew', {
    to: { accountIds: [bob.accountId], groupIds: [] },
  });
  await follow();
  expect(await textsOf(bob)).toEqual([['For the crew'], ['Between us']]);
  const [page] = await pagesOf(bob);
  expect(page.conversation).toMatchObject({
    counterpartName: 'Ann → Bob, …',
    standalone: { shared: true, senderName: 'Ann', to: ['Bob'] },
  });
  expect(JSON.stringify(page)).not.toContain('Cat');
  expect(page.conversation.participantIds).not.toContain(cat.id);
  const reply = { text: 'Psst', clientKey: 'k' };
  const path = `/conversations/${page.conversation.id}/messages`;
  expect((await bob.post(path, reply)).body.code).toBe('pm.standalone');

  await read(bob, page.items[0]);
  expect(await noticesOf(cat)).toMatchObject([{ title: 'Ann, to several members' }]);
  await cat.delete(`/messages/${page.items[0].id}`);
  expect((await cat.get(path)).status).toBe(404);
  expect((await bob.get(path)).status).toBe(200);
});

test('a message to a large group is delivered and removed at most 50 copies to a write', async () => {
  let crowd;
  const { website, community, ann, cat, follow } = await linkedMembers((site) => {
    crowd = Array.from({ length: 120 }, (_, n) => site.addMember(`Member${n}`));
  });
  const { store } = community.services;
  const countCopies = async (db) =>
    (await db.selectFrom('mailboxes').select('userId').execute()).length;
  let largest = 0;
  for (const name of ['write', 'writeSlice'] as const) {
    const write = store[name].bind(store);
    vi.spyOn(store, name).mockImplementation((work) =>
      write(async (tx) => {
        const [before, result] = [await countCopies(tx.db), await work(tx)];
        largest = Math.max(largest, Math.abs((await countCopies(tx.db)) - before));
        return result;
      }),
    );
  }

  const { id } = website.addMessage(ann, [...crowd, cat], 'For everyone');
  await follow();
  expect(await countCopies(store.db)).toBe(122);
  expect(await noticesOf(cat)).toMatchObject([{ title: 'Ann, to several members' }]);
  website.actions.deleteMessages({ accountId: ann.accountId, ids: [id] });
  await follow();
  expect([await countCopies(store.db), await noticesOf(cat)]).toEqual([0, []]);
  expect(largest).toBe(50);
});

test("a deleted sender's message shows, and a recalled one goes", async () => {
  const { website, ann, bob, follow } = await linkedMembers();
  website.addMessage('', [bob], 'From beyond');
  const { id } = website.addMessage(ann, [bob], 'Regretted');
  await follow();
  website.actions.deleteMessages({ accountId: ann.accountId, ids: [id] });
  await follow();
  expect((await inboxOf(bob)).items).toMatchObject([
    { counterpartName: 'Deleted member', lastText: 'From beyond', standalone: { shared: false } },
  ]);
  expect(await noticesOf(bob)).toMatchObject([{ body: 'From beyond' }]);
});

test("without the website's right to read, a member has only the app's own messages", async () => {
  const { website, community, ann, bob, cat, follow, sync } = await linkedMembers((site) =>
    site.configure({ messages: 'limited' }),
  );
  await write(ann, 'Bob', 'From the app');
  website.configure({ messages: 'on' });
  await sync();
  for (const from of [ann, cat]) website.addMessage(from, [bob], 'Secret');
  await follow();
  const fromCat = (await inboxOf(bob)).items.find((item) => item.counterpartId === cat.id);

  const socket = await bob.connect();
  website.changeMember(bob, { messages: [] });
  website.addMessage(ann, [bob], 'Secret too');
  await follow();
  expect(await inboxOf(bob)).toMatchObject({
    items: [{ lastText: 'From the app', unread: 1 }],
    unread: 1,
  });
  expect(await textsOf(bob)).toEqual([['From the app']]);
  expect((await search(bob, 'secret')).items).toEqual([]);
  expect((await bob.get(`/conversations/${fromCat.id}/messages`)).status).toBe(404);
  expect(JSON.stringify([socket.heard('pm.new'), await noticesOf(bob)])).not.toContain('too');
  expect(await noticesOf(bob)).toMatchObject([{ body: 'From the app' }]);

  website.changeMember(bob, { messages: ['read'] });
  await follow();
  expect((await search(bob, 'secret')).items).toHaveLength(3);
  community.setSettings({});
  expect((await search(bob, 'secret')).items).toEqual([]);
});

test('what an ignored member sends on the website goes quietly to the archive', async () => {
  const { website, ann, bob, follow } = await linkedMembers();
  await bob.put(`/me/ignored/${ann.id}`);
  website.addMessage(ann, [bob], 'Round the back');
  await follow();
  expect(await inboxOf(bob)).toMatchObject({ items: [], unread: 0 });
  expect(await noticesOf(bob)).toEqual([]);
  expect((await inboxOf(bob, 'archive')).items).toHaveLength(1);
});

test('erased messages never return, even once the website has forgotten their sender', async () => {
  const { website, community, ann, bob, cat, sync } = await linkedMembers();
  const gone = { subject: 'secret subject' };
  website.addMessage(ann, [bob], '[b]secret[/b]', gone);
  website.addMessage(bob, [ann], 'secret', gone);
  website.addMessage(ann, [bob, cat], 'secret', gone);
  website.addMessage(cat, [ann, bob], 'Stays');
  await sync();
  await community.ingest.delete(`/accounts/${ann.id}`);
  website.addMessage(ann, [cat], 'secret', gone);
  await sync();
  for (const message of website.state.messages.values()) {
    if (message.author.accountId === ann.id) message.author = { accountId: null, name: '' };
    website.state.note('message', message.id);
  }
  await sync();

  const { db } = community.services.store;
  const rows = (table) => db.selectFrom(table).selectAll().execute();
  expect(await rows('privateMessages')).toMatchObject([{ text: 'Stays' }]);
  for (const table of ['mailboxes', 'inboxes'])
    expect((await rows(table)).map((row) => row.userId).sort()).toEqual([bob.id, cat.id]);
  expect(await noticesOf(bob)).toMatchObject([{ body: 'Stays' }]);
  expect((await inboxOf(bob)).items[0].standalone.to).toEqual(['Deleted member', 'Bob']);
});

test('an old message keeps the name of a recipient whose id has passed to a newcomer', async () => {
  const { website, community, ann, bob, cat, follow } = await linkedMembers();
  website.addMessage(ann, [bob, cat], 'To both');
  await follow();
  await community.services.store.write(async (tx) => {
    await tx.db.updateTable('users').set({ idReused: 1 }).where('id', '=', cat.id).execute();
    await freeReusedId(tx, cat.id);
  });
  await community.account('Newcomer', { id: cat.id });
  expect((await inboxOf(bob)).items[0].standalone.to).toEqual(['Bob', 'Cat']);
});

test('after any actions on both sides, old pages and events make a fresh fetch, and that is the website', async () => {
  const { website, ann, bob, sync } = await linkedMembers();
  const { conversationId } = await write(ann, 'Bob', 'Start');
  const fetchPage = async (member) =>
    (await member.get(`/conversations/${conversationId}/messages`)).body;
  const apps = await Promise.all(
    [ann, bob].map(async (member) => {
      const app = {
        member,
        socket: await member.connect(),
        pages: [await fetchPage(member)],
        stale: false,
      };
      app.socket.on('pm.new', (message) => (app.pages = withMessage(app.pages, message)));
      app.socket.on('pm.read', (mark) => (app.pages = withReadMark(app.pages, mark)));
      app.socket.on('pm.deleted', ({ id }) => (app.pages = withoutMessage(app.pages, id)));
      app.socket.on('pm.changed', () => (app.stale = true));
      return app;
    }),
  );
  const heldThere = ({ accountId }) =>
    [...website.state.messages.values()].flatMap((message) =>
      message.mailboxes.flatMap((box) =>
        box.accountId === accountId ? { ...message, ...box } : [],
      ),
    );
  const onWebsite = (action) => (who, _other, pick) => {
    const ids = [pick(heldThere(who))?.id ?? 1];
    website.actions[action]({ accountId: who.accountId, ids });
  };
  const inApp = (act) => async (who, _other, pick) => {
    const message = pick((await fetchPage(who)).items);
    if (message) await act(who, message);
  };
  let sent = 0;
  const actions = [
    (who, other) => write(who, other.username, `Line ${sent++}`),
    (who, other) => website.addMessage(who, [other], `Line ${sent++}`),
    inApp(read),
    inApp((who, { id }) => who.delete(`/messages/${id}`)),
    onWebsite('readMessages'),
    onWebsite('deleteMessages'),
  ];

  const steps = fc.array(fc.tuple(fc.nat(5), fc.boolean(), fc.nat()), {
    minLength: 1,
    maxLength: 3,
  });
  for (const run of fc.sample(steps, { seed: 3, numRuns: 40 })) {
    for (const [action, isAnn, index] of run)
      await actions[action]!(
        isAnn ? ann : bob,
        isAnn ? bob : ann,
        (items) => items[index % items.length],
      );
    await sync();
    for (const app of apps) {
      await app.socket.ask('pm.typing', { conversationId: '999' });
      const fresh = await fetchPage(app.member);
      if (app.stale) Object.assign(app, { pages: [fresh], stale: false });
      expect(app.pages[0].items).toEqual(fresh.items);
      const isUnread = (item) => item.senderId !== app.member.id && !item.read;
      expect(fresh.items.map((item) => [item.text, isUnread(item)]).reverse()).toEqual(
        heldThere(app.member).map(({ text, unread }) => [
          /Line \d+|Start/.exec(text.content)![0],
          unread,
        ]),
      );
    }
  }
});
