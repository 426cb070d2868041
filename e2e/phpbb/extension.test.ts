import { randomUUID } from 'node:crypto';

import { beforeAll, expect, test } from 'vitest';

import { refusalOf } from '../../server/src/links/bridge/__tests__/contract/calls';
import { addForum, addMember, bridge, configure, GROUPS, post, sql, start } from './support/board';

let ann, bob, mod, boardId;

beforeAll(async () => {
  await configure({ flood_interval: 0, pm_max_msgs: 0, edit_time: 0, board_disable: 0 });
  ann = await addMember('Ann & <b>');
  bob = await addMember('bob');
  mod = await addMember('mod', { groups: [GROUPS.moderators] });
  boardId = await addForum();
});

test('a call starts no session', async () => {
  const before = await sql('select session_id from phpbb_sessions');
  await start(ann, boardId);
  expect(await sql('select session_id from phpbb_sessions')).toEqual(before);
});

test('members who only use the app leave the approval queue at the post limit', async () => {
  const dee = await addMember('dee', { isNew: true });
  expect((await start(dee, boardId)).state).toBe('pending');
  await sql(`update phpbb_users set user_posts = 3 where user_id = ${dee.accountId}`);
  expect((await start(dee, boardId)).state).toBe('visible');
});

test('testing another’s permissions changes nobody’s rights', async () => {
  const before = await bridge('rights');
  const setStored = (value) =>
    sql(`update phpbb_users set user_permissions = '${value}' where user_id = ${mod.accountId}`);
  await setStored('zik0zj');
  expect(await bridge('rights')).toEqual(before);
  await setStored('');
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

test('a post is stored as the website’s form stores it, with the member’s address', async () => {
  const { firstPostId } = await start(ann, boardId, '<script>"&amp;</script> 😀');
  expect(
    await sql(`select post_subject, poster_ip from phpbb_posts where post_id = ${firstPostId}`),
  ).toEqual([
    {
      post_subject: '&lt;script&gt;&quot;&amp;amp;&lt;/script&gt; &#128512;',
      poster_ip: '203.0.113.9',
    },
  ]);
});

test('a subject that fills its column is refused or cut, and never breaks a write', async () => {
  expect(await refusalOf(start(ann, boardId, '😀'.repeat(29)))).toBe('subject_long');
  expect(await refusalOf(start(ann, boardId, '&'.repeat(60)))).toBe('subject_long');
  const { id: threadId, title } = await start(ann, boardId, '😀'.repeat(28));
  expect(title).toBe('😀'.repeat(28));
  expect(await refusalOf(post(bob, { threadId }))).toBe('accepted');

  const subject = `😀${'x'.repeat(70)}`;
  const message = { ...ann, toAccountId: bob.accountId, subject, body: 'Hi' };
  for (const begins of [`😀${'x'.repeat(59)}`, `Re: 😀${'x'.repeat(55)}`]) {
    const { messages } = await bridge('sendMessage', { ...message, clientKey: randomUUID() });
    expect(messages[0].subject).toBe(begins);
  }
});

test('a topic whose pin ran out can be pinned again', async () => {
  const { id: threadId } = await start(ann, boardId);
  await sql(
    `update phpbb_topics set topic_type = 1, topic_time = 9, topic_time_limit = 9 where topic_id = ${threadId}`,
  );
  const { threads } = await bridge('moderate', { ...mod, operation: 'pin', threadId });
  expect(threads[0].pin).toBe('sticky');
});

test('restoring any post of a deleted topic brings the topic back', async () => {
  const { id: threadId } = await start(ann, boardId);
  const { postId } = await post(bob, { threadId });
  await post(ann, { threadId });
  await sql(`update phpbb_posts set post_time = post_id where topic_id = ${threadId}`);
  await sql(
    `update phpbb_topics set topic_time = topic_first_post_id where topic_id = ${threadId}`,
  );
  await bridge('moderate', { ...mod, operation: 'hide', threadId });
  const { threads } = await bridge('moderate', { ...mod, operation: 'restore', postId });
  expect(threads[0]).toMatchObject({ state: 'visible', firstPostId: postId });
});

test('a request that died after storing its post is settled by the next', async () => {
  const { id: threadId } = await start(ann, boardId);
  const request = { ...ann, threadId, body: 'Once', clientKey: randomUUID() };
  const { postId } = await bridge('createPost', request);
  await sql(`update phpbb_rpg_sends set item_id = 0 where kind = 'post' and item_id = ${postId}`);
  expect((await bridge('createPost', request)).postId).toBe(postId);
});

test('an edit keeps the topic’s poll, pin, author and attachments', async () => {
  const { id, firstPostId: postId } = await start(ann, boardId);
  await sql(`update phpbb_topics set poll_title = '<t>Why?</t>', poll_start = 5, poll_length = 90, topic_type = 1,
    topic_time_limit = 99999, topic_attachment = 1 where topic_id = ${id}`);
  await sql(`update phpbb_posts set post_attachment = 1 where post_id = ${postId}`);
  const kept = `select poll_title, poll_start, poll_length, topic_type, topic_time_limit, topic_attachment,
    topic_first_poster_name, post_attachment, post_time from phpbb_topics join phpbb_posts using (topic_id) where post_id = ${postId}`;
  const before = await sql(kept);
  await bridge('editPost', { ...ann, postId, body: 'New' });
  await bridge('editPost', { ...mod, postId, title: 'Better' });
  expect(await sql(kept)).toEqual(before);
});

test('a post from before phpBB 3.2 is parsed again', async () => {
  const { firstPostId } = await start(ann, boardId);
  await sql(
    `update phpbb_posts set post_text = '[b:abc12]a &amp; b[/b:abc12]', bbcode_uid = 'abc12' where post_id = ${firstPostId}`,
  );
  const { posts } = await bridge('posts', { ids: [firstPostId] });
  expect(posts[0].text.content).toBe('<r><B><s>[b]</s>a &amp; b<e>[/b]</e></B></r>');
});

test('moderation enters the log and keeps the counts', async () => {
  const { id: threadId } = await start(ann, boardId);
  const { postId } = await post(bob, { threadId });
  const target = await addForum();
  const steps = [
    ['LOG_TOPIC_TYPE_CHANGED', { operation: 'pin', threadId }],
    ['LOG_LOCK', { operation: 'lock', threadId }],
    ['LOG_MOVE', { operation: 'move', threadId, boardId: target }],
    ['LOG_SOFTDELETE_POST', { operation: 'hide', postId }],
    ['LOG_POST_RESTORED', { operation: 'restore', postId }],
    ['LOG_SOFTDELETE_TOPIC', { operation: 'hide', threadId }],
    ['LOG_TOPIC_RESTORED', { operation: 'restore', threadId }],
  ];
  // The repeats change nothing, and so log nothing.
  for (const [, step] of steps.flatMap((each) => [each, each]))
    await bridge('moderate', { ...mod, ...step });
  expect(
    await sql(`select log_operation from phpbb_log where topic_id = ${threadId} order by log_id`),
  ).toEqual(steps.map(([operation]) => ({ log_operation: operation })));
  const [counts] = await sql(`select * from phpbb_forums where forum_id = ${target}`);
  expect(Number(counts.forum_posts_approved)).toBe(2);
});

test('a report reaches the website’s queue once', async () => {
  const { firstPostId: postId } = await start(ann, boardId);
  for (const member of [bob, mod])
    await bridge('report', { ...member, postId, reason: 'abuse', note: '<b> 😀' });
  expect(await sql(`select report_text from phpbb_reports where post_id = ${postId}`)).toEqual([
    { report_text: 'abuse: &lt;b&gt; &#128512;' },
  ]);
});
