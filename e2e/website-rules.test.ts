import { describe, expect, it } from 'vitest';

import { websiteSettings } from '../server/src/core/settings/website';
import { RECHECK_BATCH } from '../server/src/links/website/account-source';
import { accountSourceOf } from '../server/src/links/website/choose-source';
import { withMariaDb } from './support/linked-community';
import { MYBB, PHPBB, SAMP, SITE_PASSWORD, SMF } from './support/site-tables';

const { linkedCommunity, database } = withMariaDb();
const TABLES = { phpbb: PHPBB, mybb: MYBB, smf: SMF };
const [PAST, FUTURE] = [1_600_000_000, 2_100_000_000];

const phpbbBan = (columns, values) => `INSERT INTO phpbb_banlist (${columns}) VALUES (${values})`;
const mybbBob = (change) => `UPDATE mybb_users SET ${change} WHERE uid = 2`;
const mybbFilter = (filter) =>
  `${mybbBob("email = 'bob@mail.example'")}; INSERT INTO mybb_banfilters VALUES ('${filter}', 3)`;
const smfBob = (change) => `UPDATE smf_members SET ${change} WHERE id_member = 2`;
const smfBan = (flags, trigger, end: number | string = 'NULL') =>
  `${smfBob("email_address = 'bob@mail.example'")};
  INSERT INTO smf_ban_groups VALUES (1, 'Spam', ${end}, ${flags});
  INSERT INTO smf_ban_items VALUES (1, ${trigger})`;
const SMF_DENIAL = `INSERT INTO smf_permissions VALUES (4, 'pm_send', 0);
  INSERT INTO smf_board_permissions VALUES (4, 1, 'post_new', 0), (4, 1, 'post_reply_any', 0)`;

const BOTH = ['post', 'sendMessages'];

// prettier-ignore
const RULES = [
  ['phpbb', 'a ban of his e-mail address', `UPDATE phpbb_users SET user_email = 'bob@mail.example';
    ${phpbbBan('ban_email', "'bob@mail.example'), ('*@mail.example'")}`, []],
  ['phpbb', 'a ban and an exemption', phpbbBan('ban_userid, ban_exclude', '2, 0), (2, 1'), []],
  ['phpbb', 'an exemption that ended', phpbbBan('ban_userid, ban_exclude, ban_end', `2, 0, 0), (2, 1, ${PAST}`), 'banned'],
  ['phpbb', 'a ban as a founder', `UPDATE phpbb_users SET user_type = 3; ${phpbbBan('ban_userid', 2)}`, []],
  ['phpbb', 'the newly registered group', 'INSERT INTO phpbb_user_group VALUES (7, 2, 0, 0)', BOTH],
  ['phpbb', 'that group, and a forum without approval', `INSERT INTO phpbb_user_group VALUES (7, 2, 0, 0);
    INSERT INTO phpbb_forums VALUES (3, 1); INSERT INTO phpbb_acl_groups VALUES (2, 3, 0, 15, 0)`, ['sendMessages']],
  ['phpbb', 'his own NEVER for messages', 'INSERT INTO phpbb_acl_users VALUES (2, 0, 5, 0, 0)', ['sendMessages']],
  ['phpbb', 'his own NO for messages', 'INSERT INTO phpbb_acl_users VALUES (2, 0, 5, 0, -1)', []],
  ['phpbb', 'NEVER for topics alone', 'INSERT INTO phpbb_acl_users VALUES (2, 2, 1, 0, 0)', []],
  ['phpbb', 'NEVER for topics and replies', 'INSERT INTO phpbb_acl_users VALUES (2, 2, 1, 0, 0), (2, 2, 2, 0, 0)', ['post']],
  ['phpbb', 'the lead of a group that spares leaders', `INSERT INTO phpbb_user_group VALUES (8, 2, 0, 1);
    INSERT INTO phpbb_acl_groups VALUES (8, 0, 5, 0, 0)`, []],
  ['phpbb', 'no group', 'DELETE FROM phpbb_user_group WHERE user_id = 2', ['post', 'receiveMessages', 'sendMessages']],
  ['phpbb', 'messages switched off', 'UPDATE phpbb_users SET user_allow_pm = 0', ['receiveMessages']],
  ['mybb', 'a banned group', mybbBob('usergroup = 7'), 'banned'],
  ['mybb', 'a further banned group', mybbBob("additionalgroups = '7'"), 'banned'],
  ['mybb', 'a ban row and no banned group', "INSERT INTO mybb_banned VALUES (2, 'Old', 0, 2, '')", []],
  ['mybb', 'a ban that ended', `${mybbBob('usergroup = 7')}; INSERT INTO mybb_banned VALUES (2, 'Old', ${PAST}, 2, '')`, []],
  ['mybb', 'a filter with a wildcard', mybbFilter('B*@MAIL'), 'banned'],
  ['mybb', 'a filter with _ and %', mybbFilter('b_b@%'), []],
  ['mybb', 'a filter where addresses are kept', `${mybbFilter('*')}; INSERT INTO mybb_settings VALUES ('emailkeep', '1')`, []],
  ['mybb', 'suspended posting', mybbBob(`suspendposting = 1, suspensiontime = ${FUTURE}`), ['post']],
  ['mybb', 'a suspension that ended', mybbBob(`suspendposting = 1, suspensiontime = ${PAST}`), []],
  ['mybb', 'moderated posts', mybbBob('moderateposts = 1'), ['post']],
  ['mybb', 'a group that only reads', mybbBob('usergroup = 9'), BOTH],
  ['mybb', 'that group and another', mybbBob("usergroup = 9, additionalgroups = '2'"), []],
  ['mybb', 'that group and a forum for it', `${mybbBob('usergroup = 9')}; INSERT INTO mybb_forumpermissions VALUES (9, 0, 1, 0, 0)`, ['sendMessages']],
  ['smf', 'a ban by e-mail wildcard', smfBan('1, 0, 0', "0, '%@MAIL.example'"), 'banned'],
  ['smf', 'a ban from signing in, by e-mail', smfBan('0, 1, 0', "0, 'bob@mail.example'"), 'banned'],
  ['smf', 'a ban as an administrator', `${smfBob("additional_groups = '1'")}; ${smfBan('1, 0, 1', "2, ''")}`, []],
  ['smf', 'a ban from posting', smfBan('0, 0, 1', "2, ''"), BOTH],
  ['smf', 'the same by e-mail', smfBan('0, 0, 1', "0, '%@mail.example'"), BOTH],
  ['smf', 'such a ban that ended', smfBan('0, 0, 1', "2, ''", PAST), []],
  ['smf', 'a warning that needs approval', smfBob('warning = 35'), ['post']],
  ['smf', 'a warning that mutes', smfBob('warning = 100'), BOTH],
  ['smf', 'a denial', `${SMF_DENIAL}; INSERT INTO smf_settings VALUES ('permission_enable_deny', '1')`, BOTH],
  ['smf', 'a denial while denying is off', SMF_DENIAL, []],
  ['smf', 'messages from admins only', smfBob('pm_receive_from = 3'), ['receiveMessages']],
] as const;

it.each(RULES)('%s: Bob with %s', async (preset, _, change, expected) => {
  const { attempt, health, mirrored } = await linkedCommunity(`${TABLES[preset]}; ${change}`, {
    preset,
  });
  const synced = (await mirrored()).find(({ id }) => id === '2');
  expect(await health('accounts')).toMatchObject({ lastError: null });
  expect(synced.banned ? 'banned' : synced.restrictions).toBe(String(expected));
  const { error, user } = await attempt('Bob');
  expect(error ?? user.restrictions).toEqual(expected);
});

const smfRange = (columns, values) => `${smfBan('1, 0, 0', "0, ''")};
  ALTER TABLE smf_ban_items ADD (${columns.map((name) => `${name} ${values.type}`)});
  UPDATE smf_ban_items SET ${columns.map((name, index) => `${name} = ${values.list[index]}`)}`;
const OCTETS = [1, 2, 3, 4].flatMap((place) => [`ip_low${place}`, `ip_high${place}`]);

// The addresses are only stated, as the owner's proxy does.
it.each([
  [
    'phpbb',
    phpbbBan('ban_ip, ban_exclude', "'203.0.113.*', 0), ('203.0.113.200', 1"),
    '203.0.113.200',
  ],
  [
    'mybb',
    "INSERT INTO mybb_banfilters VALUES ('203.0.113.0/25', 1), ('2001:db8::/32', 1)",
    '203.0.113.128',
  ],
  [
    'mybb',
    "INSERT INTO mybb_banfilters VALUES ('203.0.*', 1), ('198.51.100.7', 1)",
    '198.51.100.70',
  ],
  [
    'smf',
    smfRange(['ip_low', 'ip_high'], {
      type: 'VARBINARY(16)',
      list: ["INET6_ATON('203.0.113.0')", "INET6_ATON('203.0.113.99')"],
    }),
    '203.0.113.100',
  ],
  [
    'smf',
    smfRange(OCTETS, { type: 'INT', list: [203, 203, 0, 0, 113, 113, 0, 99] }),
    '203.0.113.100',
  ],
])('%s: refuses a sign-in from an address that it bans (%#)', async (preset, change, spared) => {
  const { community } = await linkedCommunity(`${TABLES[preset]}; ${change}`, { preset });
  const from = async (address) => {
    const given = { username: 'Bob', password: SITE_PASSWORD };
    const { body } = await community.guest.send('POST', '/session', given, {
      'x-forwarded-for': address,
    });
    return body.code ?? body.user.id;
  };
  expect(await from('::ffff:203.0.113.9')).toBe('signIn.addressBanned');
  expect(await from(spared)).toBe('2');
  expect(await from('2001:db9::1')).toBe('2');
});

it('refuses each kind of write while the website does, and tells the open app', async () => {
  const { signIn, site, recheck } = await linkedCommunity(PHPBB, { preset: 'phpbb' });
  const bob = await signIn('Bob');
  const socket = await bob.connect();
  const [board] = (await bob.get('/forum/categories')).body.items.slice(-1);
  let round = 0;
  async function refusals() {
    const key = (kind) => ({ clientKey: `${kind}-${++round}` });
    const answers = [
      await socket.ask('message.send', { channel: 'public', text: 'Hi', ...key('chat') }),
      (
        await bob.post(`/forum/categories/${board.id}/threads`, {
          title: 'Hello',
          body: 'Hi',
          ...key('post'),
        })
      ).body,
      (await bob.post('/messages', { to: 'Ann', text: 'Hi', ...key('pm') })).body,
    ];
    return answers.map(({ code }) => code);
  }
  expect(await refusals()).toEqual([undefined, undefined, undefined]);

  await site.run('INSERT INTO phpbb_acl_users VALUES (2, 0, 5, 0, 0)');
  await recheck();
  expect(await refusals()).toEqual([undefined, undefined, 'restriction.sendMessages']);
  await expect
    .poll(() => socket.heard('me.changed').at(-1)?.restrictions)
    .toEqual(['sendMessages']);

  await site.run('DELETE FROM phpbb_acl_users; INSERT INTO phpbb_acl_users VALUES (2, 2, 3, 0, 0)');
  await recheck();
  expect(await refusals()).toEqual(['restriction.post', 'restriction.post', undefined]);
});

it.each(Object.keys(TABLES))('%s: answers a recheck of several full batches', async (preset) => {
  const { settings } = await database(TABLES[preset]);
  const source = accountSourceOf(websiteSettings.parse({ preset, database: settings }));
  const ids = Array.from({ length: 3 * RECHECK_BATCH }, (_, index) => String(index + 1));
  const reading = { now: Date.now(), signal: new AbortController().signal };
  expect((await source.recheck(ids, reading, async () => {})).missing).toEqual(ids.slice(3));
});

it("adds the owner's ban queries to the preset's, which only a setting drops", async () => {
  const queries = { bans: ['SELECT 3 AS account_id', 'SELECT 99 AS account_id'] };
  const tables = `${PHPBB}; ${phpbbBan('ban_userid', 2)}`;
  const { attempt, relink } = await linkedCommunity(tables, { preset: 'phpbb', queries });
  const errors = async () => [(await attempt('Bob')).error, (await attempt('Tom&Żuk')).error];
  expect(await errors()).toEqual(['banned', 'banned']);
  relink({ dropPresetQueries: ['bans'] });
  expect(await errors()).toEqual([undefined, 'banned']);
});

describe('groups', () => {
  it.each([
    [
      'phpbb',
      'INSERT INTO phpbb_user_group VALUES (4, 2, 0, 0), (8, 2, 0, 0)',
      'Cops & Co',
      'Global moderators',
    ],
    ['mybb', mybbBob("additionalgroups = '3,8'"), 'Chief', 'Super Moderators'],
    ['smf', smfBob("additional_groups = '2,8'"), 'Cops & Co', 'Global Moderator'],
  ])(
    'come from %s, whose global moderators only moderate',
    async (preset, change, own, moderators) => {
      const groups = { 8: { permissions: ['push'] } };
      const { signIn, site, recheck } = await linkedCommunity(
        TABLES[preset],
        { preset },
        { groups },
      );
      const bob = await signIn('Bob');
      await site.run(change);
      await recheck();
      expect((await bob.get('/me')).body).toMatchObject({
        fullAdmin: false,
        permissions: ['moderate', 'members', 'push'],
        groups: [
          { id: '8', title: own, colour: '#0000ff' },
          { id: 'moderators', title: moderators, colour: '#00aa00' },
        ],
      });
      expect((await (await signIn('Ann')).get('/me')).body.fullAdmin).toBe(true);
    },
  );

  it.each([
    [
      'phpbb',
      'INSERT INTO phpbb_user_group VALUES (8, 1, 0, 0)',
      'UPDATE phpbb_groups SET group_type = 1 WHERE group_id = 8',
    ],
    [
      'smf',
      "UPDATE smf_members SET id_group = 8, additional_groups = '1' WHERE id_member = 1",
      'UPDATE smf_membergroups SET hidden = 1',
    ],
  ])('that %s hides stay hidden', async (preset, change, reveal) => {
    const tables = `${TABLES[preset]}; ${change}`;
    const { signIn, site, recheck } = await linkedCommunity(
      tables,
      { preset },
      { groups: { 8: { permissions: ['push'] } } },
    );
    const admins = async (name) => JSON.stringify((await (await signIn(name)).get('/admins')).body);
    expect(await admins('Bob')).not.toContain('Cops');
    await site.run(reveal);
    await recheck();
    expect(await admins('Bob')).toContain('Cops');
  });

  it("and restrictions come from the owner's own queries", async () => {
    const queries = {
      groups: "SELECT id AS account_id, 'helpers' AS group_id FROM accounts WHERE level > 1",
      restrictions: 'SELECT id AS account_id, level > 1 AS no_posting FROM accounts',
    };
    const { signIn, site, recheck } = await linkedCommunity(
      `${SAMP}; UPDATE accounts SET level = 2`,
      { preset: 'samp', queries },
      { groups: { helpers: { permissions: ['members'] } } },
    );
    const bob = await signIn('Bob');
    expect((await bob.get('/me')).body).toMatchObject({
      permissions: ['members'],
      restrictions: ['post'],
    });
    await site.run('UPDATE accounts SET level = 1');
    await recheck();
    expect((await bob.get('/me')).body).toMatchObject({ permissions: [], restrictions: [] });
  });
});
