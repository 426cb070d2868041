import fc from 'fast-check';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';

import {
  inboxOf,
  noticesOf,
  pagesOf,
  read,
  search,
  textsOf,
  write,
} from '../../server/src/features/messages/__tests__/scene';
import { startCommunity } from '../../server/src/testing/community';
import { syncWebsite } from '../../server/src/testing/linked-community';
import { addMember, configure, grant, php, sql, unique } from './support/board';
import { visitAs } from './support/visitor';

let community;
const sync = () => syncWebsite(community);

async function join(account) {
  // First, as the website then hashes the password anew, which ends the app's sessions.
  const site = await visitAs(account);
  await sync();
  const member = await community.signIn(account.username, account.password);
  return { ...account, ...member, site };
}

async function members(...names) {
  const joined = [];
  for (const name of names) joined.push(await join(await addMember(name)));
  return joined;
}

/** Oldest first. */
const heldThere = ({ accountId }) =>
  sql(`select m.msg_id, message_text, pm_unread from phpbb_privmsgs_to t
    join phpbb_privmsgs m on m.msg_id = t.msg_id
    where user_id = ${accountId} and pm_deleted = 0 order by m.msg_id`);

const sendToMany = (from, addresses, message) =>
  php(
    `$data = ['from_user_id' => $input['from'], 'from_user_ip' => '127.0.0.1', 'from_username' => 'x',
      'address_list' => $input['addresses'], 'message' => "<t>{$input['message']}</t>", 'icon_id' => 0,
      'bbcode_bitfield' => '', 'bbcode_uid' => '', 'enable_sig' => 0, 'enable_bbcode' => 1,
      'enable_smilies' => 1, 'enable_urls' => 1];
    return submit_pm('post', 'To many', $data);`,
    { from: Number(from.accountId), addresses, message },
  );

let early;

beforeAll(async () => {
  await configure({ flood_interval: 0, pm_max_msgs: 0, allow_privmsg: 1, board_disable: 0 });
  await sql('update phpbb_groups set group_message_limit = 0');
  early = [await addMember('ann'), await addMember('bob')];
  const site = await visitAs(early[0]);
  await site.sendMessage(early[1].accountId, 'Boat <b> & 🚤', 'It is [b]yours[/b] <i> 🙂');
  const { url, secret } = inject('phpbb');
  community = await startCommunity({ settings: { website: { bridge: { url, secret } } } });
});

afterAll(() => community?.stop());

test('the history shows quietly, and a conversation goes on across both sides', async () => {
  const [ann, bob] = [await join(early[0]), await join(early[1])];
  const [{ items }] = await pagesOf(bob);
  expect(items).toMatchObject([
    { subject: 'Boat <b> & 🚤', tree: ['It is ', { type: 'bold' }, ' <i> 🙂'], read: false },
  ]);
  expect(await noticesOf(bob)).toEqual([]);

  await read(bob, items[0]);
  const text = 'Thanks <b> & [b]so[/b] :) 🙂\nSee https://example.com/a?b=1&c=2';
  expect(await write(bob, ann.username, text)).toMatchObject({ text, tree: null });
  await sync();
  const [first, answer] = await heldThere(bob);
  expect(Number(first.pm_unread)).toBe(0);
  expect(await noticesOf(ann)).toMatchObject([{ title: bob.username }]);

  await ann.site.openInbox();
  expect(await ann.site.readMessage(answer.msg_id)).toContain('Thanks &lt;b&gt; &amp; [b]so[/b]');
  await expect.poll(async () => (await pagesOf(bob))[0].items[0].read).toBe(true);
  expect(await noticesOf(ann)).toEqual([]);
  await ann.site.sendMessage(bob.accountId, 'Again', 'Any time');
  await expect.poll(() => noticesOf(bob)).toMatchObject([{ body: 'Any time' }]);
});

test('any first message makes a subject that the website takes', async () => {
  const [ann] = await members('ann');
  for (const text of ['🙂'.repeat(50), '<&">'.repeat(20), '\u200b.', 'x']) {
    const other = await addMember('other');
    await sync();
    expect(await write(ann, other.username, text)).toMatchObject({ text });
  }
});

test('blind copies stay private, and a deleted sender stays readable', async () => {
  const [ann, bob, cat] = await members('ann', 'bob', 'cat');
  const title = unique('Crew ');
  const groupId = await php(
    `$id = 0;
    group_create($id, GROUP_OPEN, $input['title'], '', ['group_receive_pm' => 1]);
    group_user_add($id, [$input['member']]);
    return $id;`,
    { title, member: Number(bob.accountId) },
  );
  await sendToMany(ann, { u: { [bob.accountId]: 'to', [cat.accountId]: 'bcc' } }, 'Blind');
  await sendToMany(ann, { g: { [groupId]: 'to' } }, 'Crew');
  await sync();
  const pages = await pagesOf(bob);
  expect(pages.map(({ conversation }) => conversation.standalone)).toMatchObject([
    { shared: true, to: [title] },
    { shared: true, to: [bob.username] },
  ]);
  expect(JSON.stringify(pages)).not.toContain(cat.username);

  await cat.site.openInbox();
  await php(`user_delete('retain', $input);`, [Number(ann.accountId)]);
  await sync();
  expect(await textsOf(cat)).toEqual([['Blind']]);
});

test("the website's refusals arrive as such, and its right to read holds", async () => {
  const [ann, bob] = await members('ann', 'bob');
  await write(ann, bob.username, 'First');
  await configure({ flood_interval: 60 });
  const flooded = await write(ann, bob.username, 'Second').finally(() =>
    configure({ flood_interval: 0 }),
  );
  expect(flooded).toMatchObject({ error: 'rate_limited', retryAfterSec: expect.any(Number) });
  await sql(`update phpbb_users set user_allow_pm = 0 where user_id = ${bob.accountId}`);
  expect((await write(ann, bob.username, 'Third')).error).toBe('forbidden');
  await grant(bob, '0', { u_sendpm: 0, u_readpm: 0 });
  expect((await write(bob, ann.username, 'Fourth')).error).toBe('forbidden');
  await sync();
  expect(await inboxOf(bob)).toMatchObject({ items: [], unread: 0 });
  expect(await heldThere(ann)).toHaveLength(1);
});

test('an erased member’s messages stay away after the website deletes the account', async () => {
  const [ann, bob] = await members('ann', 'bob');
  await write(ann, bob.username, 'Secret');
  await bob.site.openInbox();
  await community.ingest.delete(`/accounts/${ann.id}`);
  await php(`user_delete('retain', $input);`, [Number(ann.accountId)]);
  await sync();
  expect(await heldThere(bob)).toHaveLength(1);
  expect((await search(bob, 'secret')).items).toEqual([]);
});

test('after random sends, reads and deletions on both sides, the mirror equals the website', async () => {
  const [ann, bob] = await members('ann', 'bob');
  let sent = 0;
  const inApp = (act) => async (who, _other, pick) => {
    const message = pick((await pagesOf(who))[0]?.items ?? []);
    if (message) expect((await act(who, message)).status).toBe(200);
  };
  const onWebsite = (action) => async (who, _other, pick) => {
    await who.site.openInbox();
    const message = pick(await heldThere(who));
    if (message) await who.site[action](message.msg_id);
  };
  const actions = [
    (who, other) => write(who, other.username, `Line ${sent++}`),
    (who, other) => who.site.sendMessage(other.accountId, 'Subject', `Line ${sent++}`),
    inApp(read),
    inApp((who, { id }) => who.delete(`/messages/${id}`)),
    onWebsite('readMessage'),
    onWebsite('deleteMessage'),
  ];
  const steps = fc.sample(fc.tuple(fc.nat(5), fc.boolean(), fc.nat()), { seed: 5, numRuns: 60 });
  for (const [action, isAnn, index] of steps)
    await actions[action](
      isAnn ? ann : bob,
      isAnn ? bob : ann,
      (items) => items[index % items.length],
    );
  await sync();

  for (const member of [ann, bob]) {
    const there = await heldThere(member);
    const [{ items }] = await pagesOf(member);
    expect(there).not.toHaveLength(0);
    expect(
      items.map((item) => [item.text, item.senderId !== member.id && !item.read]).reverse(),
    ).toEqual(
      there.map((row) => [/Line \d+/.exec(row.message_text)![0], Number(row.pm_unread) === 1]),
    );
  }
});
