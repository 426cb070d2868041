import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { callBridge } from '../../client';
import { sign } from '../../protocol';
import { refusalOf } from './calls';

export function testReading(scene) {
  const { website, bridge, post, start, tell, takeChanges } = scene;

  function send({ age = 0, nonce = randomUUID(), protocol = 1, sent = '' }) {
    const { url, secret } = website.address();
    const time = String(Math.floor(Date.now() / 1000) - age);
    const body = JSON.stringify({ action: 'site', protocol });
    const headers = {
      'x-bridge-time': time,
      'x-bridge-nonce': nonce,
      'x-bridge-signature': sign(secret, 'request', time, nonce, body),
    };
    return fetch(url, { method: 'POST', headers, body: sent || body }).then((got) => got.json());
  }

  test('a wrong secret, or a body changed after signing, learns nothing', async () => {
    const call = callBridge({ ...website.address(), secret: 'wrong' }, 'site', {});
    await expect(call).rejects.toThrow('does not accept the secret');
    expect(await send({ sent: '{"action":"groups","protocol":1}' })).toEqual({
      refused: 'signature',
    });
  });

  test('a request works once, while it is fresh, and in its own version', async () => {
    const nonce = randomUUID();
    expect((await send({ nonce })).result.name).toEqual(expect.any(String));
    expect(await send({ nonce })).toEqual({ refused: 'replay' });
    for (const age of [400, -400]) expect(await send({ age })).toMatchObject({ refused: 'clock' });
    expect(await send({ protocol: 2 })).toEqual({ refused: 'protocol', protocol: 1 });
  });

  test('the password is checked as the website does', async () => {
    const { ann, mod } = scene;
    const signIn = async (username, password) =>
      (await bridge('signIn', { username, password })).account;
    expect(await signIn(ann.username.toUpperCase(), ann.password)).toMatchObject({
      id: ann.accountId,
      username: ann.username,
      admin: false,
    });
    expect(await signIn(mod.username, mod.password)).toMatchObject({ moderator: true });
    expect(await signIn(ann.username, 'wrong')).toBeNull();
    expect(await signIn('😀', ann.password)).toBeNull();
  });

  test('a ban shows its public reason, raises a change and stops writes', async () => {
    const cat = await website.addMember('cat');
    await takeChanges();
    await website.ban(cat, 'Spam & eggs');
    expect(await takeChanges()).toContain('banned 0');
    expect((await bridge('banned')).accountIds).toContain(cat.accountId);
    const { accounts } = await bridge('accounts', { ids: [cat.accountId] });
    expect(accounts[0].ban).toEqual({ reason: 'Spam & eggs', until: null });
    expect(await refusalOf(start(cat, scene.boardId))).toBe('banned');
    expect(await refusalOf(tell(scene.ann, cat))).toBe('recipient');
  });

  test('a denied right raises a change, leaves its class and stops the write', async () => {
    const { ann, mod, boardId } = scene;
    const rightsOf = async ({ accountId }) =>
      (await bridge('rights')).classes.find(({ accountIds }) => accountIds.includes(accountId))
        .boards[boardId];
    const eve = await website.addMember('eve');
    await takeChanges();
    await website.deny(eve, boardId, 'reply');
    expect(await takeChanges()).toContain('rights 0');
    expect(await rightsOf(eve)).toEqual((await rightsOf(ann)).filter((held) => held !== 'reply'));
    expect(await rightsOf(mod)).toContain('move');
    const { id: threadId } = await start(ann, boardId);
    expect(await refusalOf(post(eve, { threadId }))).toBe('forbidden');
    await website.deny(eve, boardId, 'read');
    expect(await refusalOf(post(eve, { threadId }))).toBe('not_found');
  });

  test('a board below one that the member cannot see is closed', async () => {
    const parentId = await website.addBoard({ kind: 'heading' });
    const child = await website.addBoard({ parentId });
    expect((await bridge('boards')).boards.slice(-2)).toMatchObject([
      { id: parentId, kind: 'heading' },
      { id: child, parentId, kind: 'board' },
    ]);
    expect(await refusalOf(start(scene.bob, parentId))).toBe('forbidden');
    await website.deny(scene.bob, parentId, 'list');
    expect(await refusalOf(start(scene.bob, child))).toBe('not_found');
  });

  test('posts come highest id first, with their threads and as they were parsed', async () => {
    const thread = await start(scene.ann, scene.boardId);
    const quote = '[quote="A b" post_id=1]x[/quote]';
    const { postId } = await post(scene.bob, { threadId: thread.id }, `${quote}[b]<&[/b]\ny`);
    const page = await bridge('posts', { from: thread.firstPostId, to: postId + 5 });
    expect(page).toMatchObject({
      posts: [{ id: postId }, { id: thread.firstPostId, text: { content: '<t>Some text</t>' } }],
      threads: [thread],
      next: null,
    });
    expect(page.posts[0].text.content).toBe(
      `<r><QUOTE author="A b" post_id="1"><s>[quote="A b" post_id=1]</s>x<e>[/quote]</e></QUOTE><B><s>[b]</s>&lt;&amp;<e>[/b]</e></B><br/>\ny</r>`,
    );
    expect((await bridge('site')).lastIds).toMatchObject({ posts: postId, threads: thread.id });
  });

  test('a change that raises no entry changes its block’s checksum, and empty blocks name the next id', async () => {
    const { id, firstPostId } = await start(scene.ann, scene.boardId);
    const { messageId } = await tell(scene.ann, scene.bob);
    const items = { posts: firstPostId, threads: id, messages: messageId };
    for (const [kind, itemId] of Object.entries(items)) {
      const sums = () =>
        bridge('checksums', { kind, firstBlock: Math.floor(itemId / 1000), count: 2 });
      const before = await sums();
      expect(await sums()).toEqual({ ...before, checksums: [before.checksums[0], ''] });
      await website.changeSilently(kind, itemId);
      expect(await sums()).not.toEqual(before);
      const nextBelow = async (firstBlock) =>
        (await bridge('checksums', { kind, firstBlock, count: 1 })).next;
      expect([await nextBelow(2_000_000), await nextBelow(0)]).toEqual([itemId, null]);
    }
  });

  test('a read mark is stored', async () => {
    const { id: threadId, createdAt } = await start(scene.ann, scene.boardId);
    await start(scene.ann, scene.boardId);
    await bridge('markRead', { ...scene.mod, threadId, through: createdAt });
    const { marks } = await bridge('readMarks', { accountIds: [scene.mod.accountId] });
    expect(marks[0].threads[threadId]).toBe(createdAt);
  });
}
