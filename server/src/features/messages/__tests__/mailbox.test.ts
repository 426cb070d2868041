import fc from 'fast-check';
import { expect, test } from 'vitest';

import { testCommunity } from '../../../testing/test-community';
import { inboxOf, noticesOf, pageOf, read, search, write } from './scene';

async function threeMembers() {
  const community = await testCommunity();
  const [ann, bob, cat] = await Promise.all(['Ann', 'Bob', 'Cat'].map((n) => community.member(n)));
  return { community, ann, bob, cat };
}

test('typing reaches the counterpart alone, unless either has turned it off or ignores the other', async () => {
  const { ann, bob, cat } = await threeMembers();
  const { conversationId } = await write(ann, 'Bob', 'Hello');
  const sockets = await Promise.all([ann, bob, cat].map((member) => member.connect()));
  async function heardAfter(socket) {
    expect(await socket.ask('pm.typing', { conversationId })).toEqual({ ok: true });
    await Promise.all(sockets.map((each) => each.ask('pm.typing', { conversationId: '999' })));
    return sockets.map((each) => each.heard('pm.typing').length);
  }
  expect(await heardAfter(sockets[0])).toEqual([0, 1, 0]);
  expect(await heardAfter(sockets[2])).toEqual([0, 1, 0]);
  for (const [one, other] of [
    [ann, bob],
    [bob, ann],
  ]) {
    await one.put('/me/message-privacy', { typing: false });
    expect(await heardAfter(sockets[0])).toEqual([0, 1, 0]);
    await one.put('/me/message-privacy', { typing: true });
    await one.put(`/me/ignored/${other.id}`);
    expect(await heardAfter(sockets[0])).toEqual([0, 1, 0]);
    await one.delete(`/me/ignored/${other.id}`);
  }
  expect(await heardAfter(sockets[1])).toEqual([1, 1, 0]);
});

test('a member who turns "seen" off neither shows it nor sees it', async () => {
  const { ann, bob } = await threeMembers();
  const sockets = [await ann.connect(), await bob.connect()];
  expect((await bob.put('/me/message-privacy', { seen: false })).body).toEqual({
    typing: true,
    seen: false,
  });
  const toBob = await write(ann, 'Bob', 'One');
  await read(bob, toBob);
  await read(ann, await write(bob, 'Ann', 'Two'));
  const flags = async (member) => (await pageOf(member, toBob)).items.map((item) => item.read);

  expect([await flags(ann), await flags(bob)]).toEqual([
    [true, false],
    [false, true],
  ]);
  expect(sockets.map((socket) => socket.heard('pm.read').map((mark) => mark.readerId))).toEqual([
    [ann.id],
    [bob.id],
  ]);
  await bob.put('/me/message-privacy', { seen: true });
  expect(await flags(ann)).toEqual([true, false]);
});

test('the next message brings a conversation back from the archive, unless it is muted', async () => {
  const { ann, bob } = await threeMembers();
  const path = `/conversations/${(await write(ann, 'Bob', 'One')).conversationId}`;
  await bob.patch(path, { archived: true });
  expect(await inboxOf(bob)).toMatchObject({ items: [], unread: 0 });
  expect((await inboxOf(ann)).items).toMatchObject([{ archived: false }]);
  await write(ann, 'Bob', 'Two');
  expect(await inboxOf(bob)).toMatchObject({ items: [{ unread: 2 }], unread: 2 });
  expect(await noticesOf(bob)).toMatchObject([{ body: 'Two' }]);

  await bob.patch(path, { muted: true });
  expect(await inboxOf(bob)).toMatchObject({ items: [{ unread: 2, muted: true }], unread: 0 });
  await bob.patch(path, { archived: true });
  await write(ann, 'Bob', 'Three');
  expect((await inboxOf(bob, 'archive')).items).toMatchObject([{ lastText: 'Three' }]);
  expect(await noticesOf(bob)).toEqual([]);
  await write(bob, 'Ann', 'Four');
  expect((await inboxOf(bob)).items).toMatchObject([{ muted: true }]);
});

test("deleting empties one's own mailbox only, and the text goes with the last copy", async () => {
  const { community, ann, bob, cat } = await threeMembers();
  const [first, second] = [await write(ann, 'Bob', 'One'), await write(ann, 'Bob', 'Two')];
  expect((await cat.delete(`/messages/${second.id}`)).status).toBe(404);
  await bob.delete(`/messages/${second.id}`);
  expect(await inboxOf(bob)).toMatchObject({ items: [{ lastText: 'One' }], unread: 1 });
  expect(await noticesOf(bob)).toMatchObject([{ body: 'One' }]);
  expect((await search(bob, 'two')).items).toEqual([]);
  expect((await pageOf(ann, first)).items).toHaveLength(2);

  await ann.delete(`/messages/${first.id}`);
  expect(await noticesOf(bob)).toHaveLength(1);
  await ann.delete(`/messages/${second.id}`);
  expect((await inboxOf(ann)).items).toEqual([]);
  expect(await pageOf(ann, first)).toMatchObject({ items: [], conversation: { lastId: '0' } });
  const stored = community.services.store.db.selectFrom('privateMessages').select('text');
  expect(await stored.execute()).toEqual([{ text: 'One' }]);
});

test("search finds the starts of words, in any case and without accents, in one's own messages", async () => {
  const { ann, bob, cat } = await threeMembers();
  const { id } = await write(ann, 'Bob', 'Meet at the Łódź harbour, 100% sure');
  await write(cat, 'Bob', 'The harbour is closed');
  await write(ann, 'Bob', '明天在码头见');

  const { items } = await search(ann, 'HARB lodz');
  expect(items).toMatchObject([{ id, counterpartName: 'Bob' }]);
  const marked = items[0].markedText.filter(({ match }) => match).map(({ text }) => text);
  expect(marked).toEqual(['Łódź', 'harbour']);
  const counts = (q) =>
    Promise.all([ann, bob, cat].map(async (member) => (await search(member, q)).items.length));
  expect(await counts('harbour')).toEqual([1, 2, 1]);
  expect(await counts('码头')).toEqual([1, 1, 0]);
  for (const q of ['arbour', '%', '']) expect(await counts(q)).toEqual([0, 0, 0]);
});

test('paging either way from any message, and through a search, gives each message once', async () => {
  const { ann, bob } = await threeMembers();
  const sent = [];
  for (let n = 0; n < 130; n++)
    sent.unshift(await write(n % 3 ? ann : bob, n % 3 ? 'Bob' : 'Ann', `Line ${n}`));
  let held = sent.map(({ id }) => id);
  const idsOf = ({ items }) => items.map(({ id }) => id);

  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.nat(), async (wanted, deleted) => {
      const [around, gone] = [held[wanted % held.length], held[deleted % held.length]];
      const first = await pageOf(ann, sent[0], `around=${around}`);
      expect(idsOf(first)).toContain(around);
      await ann.delete(`/messages/${gone}`);
      held = held.filter((id) => id !== gone);

      const pages = [first];
      while (pages[0].newer) pages.unshift(await pageOf(ann, sent[0], `after=${pages[0].newer}`));
      while (pages.at(-1).next)
        pages.push(await pageOf(ann, sent[0], `before=${pages.at(-1).next}`));
      expect(pages.flatMap(idsOf).filter((id) => id !== gone)).toEqual(held);
    }),
    { seed: 1, numRuns: 20 },
  );

  const results = [await search(ann, 'line')];
  while (results.at(-1).next)
    results.push(await search(ann, 'line', `&before=${results.at(-1).next}`));
  expect(results.flatMap(idsOf)).toEqual(held);
});
