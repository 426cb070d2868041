import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, inject, onTestFinished, test } from 'vitest';

import { callBridge } from '../../server/src/links/bridge/client';
import { sign } from '../../server/src/links/bridge/protocol';
import {
  addForum,
  addMember,
  bridge,
  configure,
  grant,
  GROUPS,
  PASSWORD,
  php,
  sql,
} from './support/board';

const refusalOf = (call) =>
  call.then(
    () => 'accepted',
    (error) => error.answer?.refused ?? error.message,
  );
const post = (member, where, body = 'Some text') =>
  bridge('createPost', {
    ...member,
    address: '203.0.113.9',
    clientKey: randomUUID(),
    body,
    ...where,
  });
const start = async (member, boardId, title = 'A title') =>
  (await post(member, { boardId, title })).threads[0];
const tell = (from, to, body = 'Hello') =>
  bridge('sendMessage', {
    ...from,
    toAccountId: to.accountId,
    subject: 'Hi 😀',
    body,
    clientKey: randomUUID(),
  });

async function withSettings(during, after) {
  await configure(during);
  onTestFinished(() => configure(after));
}

async function takeChanges() {
  const taken = [];
  for (let acknowledge = []; ;) {
    const { changes } = await bridge('changes', { acknowledge });
    if (changes.length === 0) return taken;
    taken.push(...changes.map(({ kind, itemId }) => `${kind} ${itemId}`));
    acknowledge = changes.map(({ id }) => id);
  }
}

let ann, bob, mod, boardId;

beforeAll(async () => {
  await configure({ flood_interval: 0, pm_max_msgs: 0, edit_time: 0, board_disable: 0 });
  ann = await addMember('Ann & <b>');
  bob = await addMember('bob');
  mod = await addMember('mod', { groups: [GROUPS.moderators] });
  boardId = await addForum();
});

describe('signatures', () => {
  function send({ time = Math.floor(Date.now() / 1000), nonce = randomUUID(), protocol = 1 }) {
    const { url, secret } = inject('phpbb');
    const body = JSON.stringify({ action: 'site', protocol });
    const signature = sign(secret, 'request', String(time), nonce, body);
    const headers = {
      'x-bridge-time': String(time),
      'x-bridge-nonce': nonce,
      'x-bridge-signature': signature,
    };
    return fetch(url, { method: 'POST', headers, body }).then((answer) => answer.json());
  }

  test('a wrong secret learns nothing', async () => {
    const call = callBridge({ ...inject('phpbb'), secret: 'wrong' }, 'site', {});
    await expect(call).rejects.toThrow('does not accept the secret');
  });

  test('a request works once, while it is fresh, and in its own version', async () => {
    const nonce = randomUUID();
    expect((await send({ nonce })).result.product).toMatch(/^phpBB 3\.3/);
    expect(await send({ nonce })).toEqual({ refused: 'replay' });
    expect(await send({ time: Math.floor(Date.now() / 1000) - 400 })).toMatchObject({
      refused: 'clock',
    });
    expect(await send({ protocol: 2 })).toEqual({ refused: 'protocol', protocol: 1 });
  });

  test('a call starts no session', async () => {
    const before = await sql('select session_id from phpbb_sessions');
    await start(ann, boardId);
    expect(await sql('select session_id from phpbb_sessions')).toEqual(before);
  });
});

describe('accounts', () => {
  test('the password is checked as the website does', async () => {
    const signIn = async (username, password) =>
      (await bridge('signIn', { username, password })).account;
    expect(await signIn(ann.username.toUpperCase(), PASSWORD)).toMatchObject({
      id: ann.accountId,
      username: ann.username,
      admin: false,
    });
    expect(await signIn(mod.username, PASSWORD)).toMatchObject({ moderator: true });
    expect(await signIn(ann.username, 'wrong')).toBeNull();
    expect(await signIn('😀', PASSWORD)).toBeNull();
  });

  test('a ban shows its public reason, raises a change and stops writes', async () => {
    const cat = await addMember('cat');
    await takeChanges();
    await php(`user_ban('user', [$input], 0, '', 0, 'private', 'Spam &amp; eggs');`, cat.username);
    expect(await takeChanges()).toContain('banned 0');
    expect((await bridge('banned')).accountIds).toContain(cat.accountId);
    const { accounts } = await bridge('accounts', { ids: [cat.accountId] });
    expect(accounts[0].ban).toEqual({ reason: 'Spam & eggs', until: null });
    expect(await refusalOf(start(cat, boardId))).toBe('banned');
    expect(await refusalOf(tell(ann, cat))).toBe('recipient');
  });

  test('members who only use the app leave the approval queue at the post limit', async () => {
    const dee = await addMember('dee', { isNew: true });
    const thread = await start(dee, boardId);
    expect(thread.state).toBe('pending');
    const approval = await bridge('moderate', {
      ...mod,
      operation: 'approve',
      postId: thread.firstPostId,
    });
    expect(approval.threads[0].state).toBe('visible');
    await sql(`update phpbb_users set user_posts = 3 where user_id = ${dee.accountId}`);
    expect((await start(dee, boardId)).state).toBe('visible');
  });
});

describe('rights', () => {
  const rightsOf = async ({ accountId }) =>
    (await bridge('rights')).classes.find(({ accountIds }) => accountIds.includes(accountId));

  test("a NEVER outweighs a group's YES, and testing another's permissions changes nothing", async () => {
    const eve = await addMember('eve');
    await grant(eve, boardId, { f_reply: 0 });
    await sql(
      `update phpbb_users set user_permissions = 'zik0zj' where user_id = ${eve.accountId}`,
    );
    expect((await rightsOf(eve)).boards[boardId]).toEqual(expect.arrayContaining(['read', 'post']));
    expect((await rightsOf(eve)).boards[boardId]).not.toContain('reply');
    expect((await rightsOf(mod)).boards[boardId]).toContain('move');
    expect(await refusalOf(post(eve, { threadId: (await start(ann, boardId)).id }))).toBe(
      'forbidden',
    );
  });

  test('a forum with a password is left out, with what lies below it', async () => {
    const parent = await addForum();
    const child = await addForum({ parent_id: parent });
    const thread = await start(ann, child);
    await sql(`update phpbb_forums set forum_password = 'x' where forum_id = ${parent}`);
    const ids = (await bridge('boards')).boards.map(({ id }) => id);
    expect([boardId, parent, child].filter((id) => ids.includes(id))).toEqual([boardId]);
    expect((await bridge('posts', { ids: [thread.firstPostId] })).posts).toEqual([]);
    expect(await refusalOf(post(ann, { threadId: thread.id }))).toBe('not_found');
  });
});

describe('posting', () => {
  test('HTML and emoji in a subject stay text', async () => {
    const title = '<script>"&amp;</script> 😀';
    const thread = await start(ann, boardId, title);
    expect(thread).toMatchObject({ title, author: { name: ann.username } });
    const [stored] = await sql(
      `select topic_title from phpbb_topics where topic_id = ${thread.id}`,
    );
    expect(stored.topic_title).toBe('&lt;script&gt;&quot;&amp;amp;&lt;/script&gt; &#128512;');
  });

  test('a key stores one post, also when its requests race or one dies after storing', async () => {
    const { id: threadId } = await start(ann, boardId);
    const request = { ...ann, threadId, body: 'Once', clientKey: randomUUID() };
    await Promise.allSettled([1, 2, 3].map(() => bridge('createPost', request)));
    const { postId } = await bridge('createPost', request);
    await sql(`update phpbb_rpg_sends set item_id = 0 where kind = 'post' and item_id = ${postId}`);
    expect((await bridge('createPost', request)).postId).toBe(postId);
    expect(await sql(`select post_id from phpbb_posts where topic_id = ${threadId}`)).toHaveLength(
      2,
    );
    expect(await refusalOf(bridge('createPost', { ...request, body: 'Other' }))).toBe('conflict');
    expect((await bridge('cancelSend', request)).stored).toEqual({ kind: 'post', id: postId });
  });

  test('a cancelled key stores nothing', async () => {
    const request = { ...ann, boardId, title: 'Late', body: 'Late', clientKey: randomUUID() };
    expect((await bridge('cancelSend', request)).stored).toBeNull();
    expect(await refusalOf(bridge('createPost', request))).toBe('cancelled');
  });

  test("the website's rules refuse a lock, a flood, a heading, too long a text and a closed board", async () => {
    const { id: threadId } = await start(ann, boardId);
    await bridge('moderate', { ...mod, operation: 'lock', threadId });
    expect(await refusalOf(post(bob, { threadId }))).toBe('locked');
    expect(await refusalOf(start(bob, '1'))).toBe('forbidden');
    await expect(post(bob, { boardId, title: 'Long' }, 'x'.repeat(60_001))).rejects.toMatchObject({
      answer: { refused: 'text', message: expect.stringContaining('60000') },
    });
    await withSettings({ flood_interval: 600 }, { flood_interval: 0, board_disable: 0 });
    expect(await refusalOf(start(ann, boardId))).toBe('flood');
    await configure({ board_disable: 1 });
    expect(await refusalOf(start(ann, boardId))).toBe('closed');
  });

  test("an edit keeps the topic's poll, pin, author and attachments", async () => {
    const thread = await start(ann, boardId);
    const postId = thread.firstPostId;
    await sql(`update phpbb_topics set poll_title = '<t>Why?</t>', poll_start = 5, poll_length = 90, topic_type = 1,
      topic_time_limit = 99999, topic_attachment = 1 where topic_id = ${thread.id}`);
    await sql(`update phpbb_posts set post_attachment = 1 where post_id = ${postId}`);
    const kept = `select poll_title, poll_start, poll_length, topic_type, topic_time_limit, topic_attachment, topic_title,
      topic_first_poster_name, post_attachment, post_time from phpbb_topics join phpbb_posts using (topic_id) where post_id = ${postId}`;
    const before = await sql(kept);

    const { revision } = await bridge('postSource', { ...ann, postId });
    const body = '[b]New[/b] <i> & [unknown]tag[/unknown] 😀';
    await bridge('editPost', { ...ann, postId, body, revision });
    expect(await sql(kept)).toEqual(before);
    expect((await bridge('postSource', { ...ann, postId })).body).toBe(body);
    expect(await refusalOf(bridge('editPost', { ...ann, postId, body: 'Stale', revision }))).toBe(
      'changed',
    );
    expect(await refusalOf(bridge('editPost', { ...mod, postId, body: 'Not mine' }))).toBe(
      'forbidden',
    );
    const retitled = await bridge('editPost', { ...mod, postId, title: 'Better' });
    expect(retitled.threads[0]).toMatchObject({ title: 'Better', pin: 'sticky' });
    expect((await bridge('postSource', { ...ann, postId })).body).toBe(body);
  });

  test('an author deletes only a last post', async () => {
    const thread = await start(ann, boardId);
    const { postId } = await post(bob, { threadId: thread.id });
    expect(await refusalOf(bridge('deletePost', { ...ann, postId: thread.firstPostId }))).toBe(
      'replied',
    );
    expect((await bridge('deletePost', { ...bob, postId })).posts[0].state).toBe('hidden');
  });

  test('a post from before phpBB 3.2 is parsed again', async () => {
    const { firstPostId } = await start(ann, boardId);
    await sql(
      `update phpbb_posts set post_text = '[b:abc12]a &amp; b[/b:abc12]', bbcode_uid = 'abc12' where post_id = ${firstPostId}`,
    );
    const { posts } = await bridge('posts', { ids: [firstPostId] });
    expect(posts[0].text.content).toBe('<r><B><s>[b]</s>a &amp; b<e>[/b]</e></B></r>');
  });
});

describe('moderation', () => {
  test("each action needs the website's right, raises a change and enters its log", async () => {
    const { id: threadId } = await start(ann, boardId);
    const { postId } = await post(bob, { threadId });
    const target = await addForum();
    await grant(mod, boardId, { f_sticky: 1 });
    const steps = [
      [{ operation: 'pin', threadId }, { threads: [{ pin: 'sticky' }] }],
      [{ operation: 'lock', threadId }, { threads: [{ locked: true }] }],
      [{ operation: 'move', threadId, boardId: target }, { threads: [{ boardId: target }] }],
      [{ operation: 'hide', postId }, { posts: [{ state: 'hidden' }] }],
      [{ operation: 'restore', postId }, { posts: [{ state: 'visible' }] }],
      [{ operation: 'hide', threadId }, { threads: [{ state: 'hidden' }] }],
      [{ operation: 'restore', threadId }, { threads: [{ state: 'visible' }] }],
    ];
    for (const [step, outcome] of steps) {
      expect(await refusalOf(bridge('moderate', { ...ann, ...step }))).toMatch(
        /forbidden|not_found/,
      );
      await takeChanges();
      expect(await bridge('moderate', { ...mod, ...step })).toMatchObject(outcome);
      expect(await takeChanges()).toContain(`thread ${threadId}`);
    }
    expect(await sql(`select log_id from phpbb_log where topic_id = ${threadId}`)).toHaveLength(
      steps.length,
    );
    const [counts] = await sql(
      `select forum_posts_approved from phpbb_forums where forum_id = ${target}`,
    );
    expect(Number(counts.forum_posts_approved)).toBe(2);
  });

  test("a report reaches the website's queue once", async () => {
    const { firstPostId: postId } = await start(ann, boardId);
    for (const member of [bob, mod])
      await bridge('report', { ...member, postId, reason: 'abuse', note: '<b> 😀' });
    expect(await sql(`select report_text from phpbb_reports where post_id = ${postId}`)).toEqual([
      { report_text: '&lt;b&gt; &#128512;' },
    ]);
  });
});

test('a change made in SQL changes its block’s checksum', async () => {
  const { id, firstPostId } = await start(ann, boardId);
  const { messageId } = await tell(ann, bob);
  const edits = [
    [
      'posts',
      firstPostId,
      `update phpbb_posts set post_text = '<t>x</t>' where post_id = ${firstPostId}`,
    ],
    ['threads', id, `update phpbb_topics set topic_status = 1 where topic_id = ${id}`],
    [
      'messages',
      messageId,
      `update phpbb_privmsgs_to set pm_unread = 0 where msg_id = ${messageId}`,
    ],
  ];
  for (const [kind, itemId, statement] of edits) {
    const sums = () =>
      bridge('checksums', { kind, firstBlock: Math.floor(itemId / 1000), count: 2 });
    const before = await sums();
    expect(await sums()).toEqual(before);
    await sql(statement);
    expect(await sums()).not.toEqual(before);
  }
});

test('a read mark is stored as the website stores its own', async () => {
  const thread = await start(ann, boardId);
  await sql(`update phpbb_users set user_lastmark = 5 where user_id = ${bob.accountId}`);
  await bridge('markRead', { ...bob, threadId: thread.id, through: thread.createdAt });
  const { marks } = await bridge('readMarks', { accountIds: [bob.accountId] });
  expect(marks[0].threads[thread.id]).toBe(thread.createdAt);
});

describe('private messages', () => {
  test('each mailbox reads and deletes for itself', async () => {
    const { messageId, messages } = await tell(bob, mod, '[b]as typed[/b]');
    expect(messages[0]).toMatchObject({
      subject: 'Hi 😀',
      soleRecipientId: mod.accountId,
      text: { content: '<t>[b]as typed[/b]</t>' },
    });
    expect((await bridge('mailbox', mod)).unreadIds).toContain(messageId);
    await bridge('readMessages', { ...mod, ids: [messageId] });
    expect((await bridge('mailbox', mod)).unreadIds).toEqual([]);
    expect((await tell(mod, bob)).messages[0].subject).toBe('Re: Hi 😀');
    const left = await bridge('deleteMessages', { ...bob, ids: [messageId] });
    expect(left.messages[0].mailboxes).toEqual([{ accountId: mod.accountId, unread: false }]);
  });

  test('deleting from the outbox recalls the message', async () => {
    const { messageId } = await tell(ann, bob);
    expect((await bridge('deleteMessages', { ...ann, ids: [messageId] })).messages).toEqual([]);
  });

  test('a member who allows no messages gets them from staff alone', async () => {
    const fay = await addMember('fay');
    await sql(`update phpbb_users set user_allow_pm = 0 where user_id = ${fay.accountId}`);
    expect(await refusalOf(tell(ann, fay))).toBe('recipient');
    expect(await refusalOf(tell(mod, fay))).toBe('accepted');
  });

  test('nothing is sent while folders have a limit', async () => {
    await withSettings({ pm_max_msgs: 50 }, { pm_max_msgs: 0 });
    expect((await bridge('site')).messages).toBe('limited');
    expect(await refusalOf(tell(ann, bob))).toBe('closed');
  });
});
