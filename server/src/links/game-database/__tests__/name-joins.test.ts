import { expect, it } from 'vitest';

import { characterQueriesOf } from '../../website/presets';
import { nameJoinIn } from '../name-joins';

it.each([
  'SELECT 1 FROM characters c JOIN phpbb_users u ON u.username = c.Username',
  'SELECT 1 FROM players p JOIN smf_members m ON LOWER(m.member_name) = REPLACE(p.`Name`, "_", " ")',
  'SELECT (SELECT uid FROM mybb_users WHERE username LIKE c.owner) AS account_id FROM chars c',
  'SELECT 1 FROM a JOIN b USING (Nick)',
  'SELECT LOWER(username) AS licence, user_id AS account_id FROM phpbb_users',
  'SELECT 1 FROM a, b WHERE a.active = 1 AND a.name = b.real_name',
])('finds the join on names in %s', (sql) => expect(nameJoinIn(sql)).not.toBeNull());

it.each([
  'SELECT c.name, u.user_id AS account_id FROM chars c JOIN users u ON u.user_id = c.forum_id',
  "SELECT licence, uid AS account_id FROM links WHERE username <> '' AND name = 'x' -- was username = name",
  'SELECT 1 FROM players p JOIN logins l ON l.login_id = p.id',
  ...['esx', 'qbcore', 'samp'].map(
    (preset) => characterQueriesOf({ database: {}, characters: { preset } }).characters.sql,
  ),
])('finds none in %s', (sql) => expect(nameJoinIn(sql)).toBeNull());
