import { Secret, TOTP } from 'otpauth';
import { beforeAll, expect, inject, onTestFinished, test } from 'vitest';

import { checkBridge } from '../../server/src/cli/check-bridge';
import {
  bodiesIn,
  postsIn,
  threadTitled,
} from '../../server/src/features/bridge/__tests__/linked-scene';
import { followWebsite, syncWebsite } from '../../server/src/testing/linked-community';
import { testCommunity } from '../../server/src/testing/test-community';
import {
  addForum,
  addMember,
  bridge,
  configure,
  GROUPS,
  PASSWORD,
  php,
  post,
  sql,
  unique,
} from './support/board';

let ann, bob, boardId;

beforeAll(async () => {
  await configure({ flood_interval: 0 });
  [ann, bob, boardId] = [await addMember('Ann'), await addMember('Bob'), await addForum()];
});

async function linkedAs({ username }) {
  const { url, secret } = inject('phpbb');
  const community = await testCommunity({ settings: { website: { bridge: { url, secret } } } });
  await syncWebsite(community);
  return { community, member: await community.signIn(username, PASSWORD) };
}

test("phpBB's formatting, censors and links arrive as it shows them", async () => {
  const { url } = inject('phpbb');
  const word = unique('rude');
  const first = await post(ann, { boardId, title: `<b>&</b> ${word}` }, `A ${word}ness 😀`);
  const threadId = first.threads[0].id;
  const body = `[quote="Ann" post_id=${first.postId}]Hi[/quote]
[b]Bold[/b] :) [color=#FF0000]red[/color] ${url}viewtopic.php?t=${threadId}
[list=1]
[*]one
[*]two
[/list]
[code]<x> [b]y[/b][/code]
[img]https://example.com/a.png[/img]`;
  await post(bob, { threadId }, body);
  const { community, member } = await linkedAs(ann);

  const [opening, reply] = await postsIn(member, boardId, `<b>&</b> ${word}`);
  expect(reply.tree).toMatchObject([
    { type: 'quote', author: 'Ann', postId: opening.id, children: ['Hi'] },
    { type: 'bold', children: ['Bold'] },
    ' ',
    { type: 'smiley', url: `${url}images/smilies/icon_e_smile.gif` },
    ' ',
    { type: 'color', color: '#ff0000' },
    ' ',
    { type: 'link', path: `/thread/${opening.threadId}` },
    { type: 'list', marker: 'number', items: [['one'], ['two']] },
    { type: 'code', text: '<x> [b]y[/b]' },
    { type: 'image', url: 'https://example.com/a.png' },
  ]);

  await sql(`INSERT INTO phpbb_words (word, replacement) VALUES ('${word}*', 'nice')`);
  onTestFinished(() => sql(`DELETE FROM phpbb_words WHERE word = '${word}*'`));
  await php(`$phpbb_log->add('admin', 2, '', 'LOG_WORD_ADD', false, ['word']);`);
  await syncWebsite(community);
  expect((await bodiesIn(member, boardId, '<b>&</b> nice'))[0]).toBe('A nice 😀');
  expect(await checkBridge({ ...inject('phpbb'), tunnel: false, tags: {} })).toContainEqual(
    expect.stringMatching(/^phpBB 3\.3/),
  );
});

test('read marks travel both ways, and an old one never makes a topic unread there', async () => {
  const threadIds: number[] = [];
  for (const title of ['Read there', 'Read here'])
    threadIds.push((await post(bob, { boardId, title }, 'Text')).threads[0].id);
  await sql(
    `UPDATE phpbb_users SET user_lastmark = 1, user_regdate = 1 WHERE user_id = ${ann.accountId}`,
  );
  await sql(`DELETE FROM phpbb_forums_track WHERE user_id = ${ann.accountId}`);
  const { community, member } = await linkedAs(ann);
  const marks = async () => (await bridge('readMarks', { accountIds: [ann.accountId] })).marks[0];
  expect((await threadTitled(member, boardId, 'Read there')).unread).toBe(true);

  await bridge('markRead', {
    ...ann,
    threadId: threadIds[0],
    through: Math.floor(Date.now() / 1000),
  });
  await followWebsite(community);
  expect((await threadTitled(member, boardId, 'Read there')).unread).toBe(false);

  const thread = await threadTitled(member, boardId, 'Read here');
  await member.post(`/forum/threads/${thread.id}/read`, { throughId: thread.lastPostId });
  await syncWebsite(community);
  const { threads, boards } = await marks();
  expect(threads[threadIds[1]!] ?? boards[boardId]).toBeGreaterThanOrEqual(
    Date.parse(thread.lastPostAt) / 1000,
  );

  const unmarked = (await post(bob, { boardId, title: 'Read with its forum' }, 'Text')).threads[0]
    .id;
  await bridge('markRead', { ...ann, boardId, through: Math.floor(Date.now() / 1000) + 1 });
  await bridge('markRead', { ...ann, threadId: unmarked, through: 5 });
  expect((await marks()).threads[unmarked]).toBeUndefined();
});

test('a new member, and one who takes no messages, are restricted here too', async () => {
  await sql(`UPDATE phpbb_users SET user_allow_pm = 0 WHERE user_id = ${bob.accountId}`);
  const { community, member } = await linkedAs(bob);
  expect((await member.get('/me')).body.restrictions).toEqual(['receiveMessages']);
  const newcomer = await addMember('New', { isNew: true, groups: [GROUPS.newlyRegistered] });
  const { body } = await (await community.signIn(newcomer.username, PASSWORD)).get('/me');
  expect(body.restrictions).toContain('postInApp');
});

test('a member with an authenticator app signs in with its code', async () => {
  const { community } = await linkedAs(bob);
  const secret = new Secret();
  await sql('CREATE TABLE phpbb_tfa_otp_reg (user_id INTEGER, secret VARCHAR(64))');
  onTestFinished(() => sql('DROP TABLE phpbb_tfa_otp_reg'));
  await sql(`INSERT INTO phpbb_tfa_otp_reg VALUES (${ann.accountId}, '${secret.base32}')`);
  const signIn = async (code?: string) =>
    (await community.guest.post('/session', { username: ann.username, password: PASSWORD, code }))
      .body;
  expect((await signIn()).error).toBe('code_required');
  expect((await signIn(TOTP.generate({ secret }))).user.id).toBe(ann.accountId);
});
