import { hash } from 'node:crypto';

import { hashSync } from '@node-rs/bcrypt';

// Each website holds Ann (1, an admin), Bob (2), Tom&Żuk (3) and Idle (4, never activated).
// The tables have only the columns that the presets read.

export const SITE_PASSWORD = 'Correct-Horse7';

const md5 = (text: string) => hash('md5', text);
const bcrypt = (text: string) => hashSync(text, 4);
const PLAIN = bcrypt(SITE_PASSWORD);
const SALTED = md5(md5('salt') + md5(SITE_PASSWORD));
const MD5 = md5(SITE_PASSWORD);

/** Groups: 2 registered, 4 global moderators, 5 administrators, 7 newly registered, 8 hidden. */
export const PHPBB = `
  CREATE TABLE phpbb_users (user_id INT UNSIGNED PRIMARY KEY, username VARCHAR(255),
    username_clean VARCHAR(255) UNIQUE, user_password VARCHAR(255), user_type TINYINT DEFAULT 0,
    user_rank INT DEFAULT 0, user_regdate INT DEFAULT 1700000000, user_email VARCHAR(100),
    user_allow_pm TINYINT DEFAULT 1) COLLATE utf8mb3_bin;
  CREATE TABLE phpbb_groups (group_id INT, group_type TINYINT, group_name VARCHAR(255),
    group_colour VARCHAR(6), group_skip_auth TINYINT);
  CREATE TABLE phpbb_user_group (group_id INT, user_id INT, user_pending TINYINT,
    group_leader TINYINT, KEY (user_id));
  CREATE TABLE phpbb_ranks (rank_id INT PRIMARY KEY, rank_title VARCHAR(255));
  CREATE TABLE phpbb_banlist (ban_userid INT DEFAULT 0, ban_email VARCHAR(100) DEFAULT '',
    ban_end INT DEFAULT 0, ban_exclude TINYINT DEFAULT 0, ban_reason VARCHAR(255),
    ban_give_reason VARCHAR(255), ban_ip VARCHAR(40) DEFAULT '', KEY (ban_userid)) COLLATE utf8mb3_bin;
  CREATE TABLE phpbb_forums (forum_id INT, forum_type TINYINT);
  CREATE TABLE phpbb_acl_options (auth_option_id INT, auth_option VARCHAR(50));
  CREATE TABLE phpbb_acl_roles_data (role_id INT, auth_option_id INT, auth_setting TINYINT);
  CREATE TABLE phpbb_acl_groups (group_id INT, forum_id INT, auth_option_id INT, auth_role_id INT,
    auth_setting TINYINT);
  CREATE TABLE phpbb_acl_users (user_id INT, forum_id INT, auth_option_id INT, auth_role_id INT,
    auth_setting TINYINT);
  INSERT INTO phpbb_users (user_id, username, username_clean, user_password, user_type, user_rank)
    VALUES (1, 'Ann', 'ann', '${PLAIN}', 0, 1), (2, 'Bob', 'bob', '${PLAIN}', 0, 0),
    (3, 'Tom&amp;Żuk', 'tom&amp;żuk', '${PLAIN}', 0, 0), (4, 'Idle', 'idle', '${PLAIN}', 1, 0);
  INSERT INTO phpbb_groups VALUES (2, 3, 'REGISTERED', '', 0), (4, 3, 'GLOBAL_MODERATORS', '00AA00', 0),
    (5, 3, 'ADMINISTRATORS', 'AA0000', 0), (7, 3, 'NEWLY_REGISTERED', '', 0),
    (8, 2, 'Cops &amp; Co', '0000FF', 1);
  INSERT INTO phpbb_user_group VALUES (5, 1, 0, 0), (5, 2, 1, 0), (2, 1, 0, 0), (2, 2, 0, 0), (2, 3, 0, 0);
  INSERT INTO phpbb_ranks VALUES (1, 'Chief');
  INSERT INTO phpbb_forums VALUES (1, 0), (2, 1);
  INSERT INTO phpbb_acl_options VALUES (1, 'f_post'), (2, 'f_reply'), (3, 'f_read'),
    (4, 'f_noapprove'), (5, 'u_sendpm'), (6, 'u_readpm'), (7, 'u_sig');
  INSERT INTO phpbb_acl_roles_data VALUES (6, 5, 1), (6, 6, 1), (6, 7, 1), (23, 5, 0), (24, 4, 0),
    (15, 1, 1), (15, 2, 1), (15, 3, 1), (15, 4, 1);
  INSERT INTO phpbb_acl_groups VALUES (2, 0, 0, 6, 0), (2, 1, 0, 15, 0), (2, 2, 0, 15, 0),
    (7, 0, 0, 23, 0), (7, 2, 0, 24, 0)`;

/** Groups: 2 registered, 3 super moderators, 4 administrators, 7 banned, 9 may only read. */
export const MYBB = `
  CREATE TABLE mybb_users (uid INT PRIMARY KEY, username VARCHAR(120), usergroup INT,
    additionalgroups VARCHAR(200), password VARCHAR(120) DEFAULT '${SALTED}',
    salt VARCHAR(10) DEFAULT 'salt', regdate INT DEFAULT 1700000000, email VARCHAR(220) DEFAULT '',
    suspendposting TINYINT DEFAULT 0, suspensiontime INT DEFAULT 0, moderateposts TINYINT DEFAULT 0,
    moderationtime INT DEFAULT 0, receivepms TINYINT DEFAULT 1) ENGINE MyISAM CHARSET utf8mb3;
  CREATE TABLE mybb_usergroups (gid INT, title VARCHAR(120), cancp TINYINT, issupermod TINYINT,
    isbannedgroup TINYINT, namestyle VARCHAR(200), canview TINYINT, canpostthreads TINYINT,
    canpostreplys TINYINT, canusepms TINYINT, cansendpms TINYINT, modposts TINYINT DEFAULT 0,
    modthreads TINYINT DEFAULT 0);
  CREATE TABLE mybb_banned (uid INT, reason VARCHAR(255), lifted INT, oldgroup INT,
    oldadditionalgroups TEXT) CHARSET utf8mb3;
  CREATE TABLE mybb_banfilters (filter VARCHAR(200), type TINYINT) CHARSET utf8mb3;
  CREATE TABLE mybb_settings (name VARCHAR(120), value TEXT);
  CREATE TABLE mybb_forumpermissions (gid INT, canpostthreads TINYINT, canpostreplys TINYINT,
    modposts TINYINT, modthreads TINYINT);
  INSERT INTO mybb_users (uid, username, usergroup, additionalgroups)
    VALUES (1, 'Ann', 8, '2,4'), (2, 'Bob', 2, ''), (3, 'Tom&Żuk', 2, ''), (4, 'Idle', 5, '');
  INSERT INTO mybb_usergroups VALUES (2, 'Registered', 0, 0, 0, '{username}', 1, 1, 1, 1, 1, 0, 0),
    (3, 'Super Moderators', 0, 1, 0, '<b style="color: #0A0;">{username}</b>', 1, 1, 1, 1, 1, 0, 0),
    (4, 'Admins', 1, 1, 0, '', 1, 1, 1, 1, 1, 0, 0), (7, 'Banned', 0, 0, 1, '', 0, 0, 0, 1, 0, 0, 0),
    (8, 'Chief', 0, 0, 0, '<span style="color: blue;">{username}</span>', 1, 1, 1, 1, 1, 0, 0),
    (9, 'Readers', 0, 0, 0, '', 1, 0, 0, 1, 0, 0, 0)`;

/** Groups: 1 administrators, 2 global moderators, 4 by post count, 8 invisible. */
export const SMF = `
  CREATE TABLE smf_members (id_member INT PRIMARY KEY, member_name VARCHAR(80), passwd VARCHAR(64),
    id_group INT, is_activated TINYINT, additional_groups VARCHAR(255) DEFAULT '',
    email_address VARCHAR(255), date_registered INT DEFAULT 1700000000, real_name VARCHAR(255),
    id_post_group INT DEFAULT 4, warning TINYINT DEFAULT 0, pm_receive_from TINYINT DEFAULT 1,
    tfa_secret VARCHAR(24) DEFAULT '') CHARSET utf8mb3;
  CREATE TABLE smf_membergroups (id_group INT, group_name VARCHAR(80), online_color VARCHAR(20),
    hidden TINYINT, tfa_required TINYINT);
  CREATE TABLE smf_ban_groups (id_ban_group INT, reason VARCHAR(255), expire_time INT,
    cannot_access TINYINT, cannot_login TINYINT, cannot_post TINYINT);
  CREATE TABLE smf_ban_items (id_ban_group INT, id_member INT, email_address VARCHAR(255))
    CHARSET utf8mb3;
  CREATE TABLE smf_settings (variable VARCHAR(255) PRIMARY KEY, value TEXT);
  CREATE TABLE smf_boards (id_profile INT);
  CREATE TABLE smf_permissions (id_group INT, permission VARCHAR(30), add_deny TINYINT);
  CREATE TABLE smf_board_permissions (id_group INT, id_profile INT, permission VARCHAR(30),
    add_deny TINYINT);
  INSERT INTO smf_members (id_member, member_name, passwd, id_group, is_activated) VALUES
    (1, 'Ann', '${bcrypt(`ann${SITE_PASSWORD}`)}', 1, 1),
    (2, 'Bob', '${hash('sha1', `bob${SITE_PASSWORD}`)}', 0, 1),
    (3, 'Tom&amp;Żuk', '${bcrypt(`tom&amp;żuk${SITE_PASSWORD}`)}', 0, 1),
    (4, 'Idle', '${hash('sha1', `idle${SITE_PASSWORD}`)}', 0, 0);
  UPDATE smf_members SET real_name = member_name;
  INSERT INTO smf_membergroups VALUES (1, 'Chief', '', 0, 0), (2, 'Global Moderator', '#00AA00', 0, 0),
    (4, 'Newbie', '', 0, 0), (8, 'Cops &amp; Co', 'blue', 2, 0);
  INSERT INTO smf_settings VALUES ('tfa_mode', '1'), ('warning_moderate', '35'), ('warning_mute', '60');
  INSERT INTO smf_boards VALUES (1);
  INSERT INTO smf_permissions VALUES (0, 'pm_send', 1), (0, 'pm_read', 1);
  INSERT INTO smf_board_permissions VALUES (0, 1, 'post_new', 1), (0, 1, 'post_reply_any', 1);
  INSERT INTO smf_ban_groups VALUES (9, 'Only barred from registering', NULL, 0, 0, 0);
  INSERT INTO smf_ban_items VALUES (9, 2, '')`;

/** Ann, Bob, and Player_3 to Player_20. A ban's end is text, so that it can take any form. */
export const SAMP = `
  CREATE TABLE accounts (id BIGINT PRIMARY KEY, username VARCHAR(24),
    password VARCHAR(128) DEFAULT '${MD5}', salt VARCHAR(16), admin_level FLOAT DEFAULT 0,
    registered DATETIME DEFAULT '2024-01-15 14:00:00', banned TINYINT DEFAULT 0,
    cash BIGINT DEFAULT 100, bank BIGINT DEFAULT 0, level INT DEFAULT 1, hours_played INT DEFAULT 2
  ) CHARSET utf8mb3;
  CREATE TABLE bans (account_id BIGINT, reason VARCHAR(100), expires VARCHAR(20));
  INSERT INTO accounts (id, username, admin_level) VALUES (1, 'Ann', 0.5), (2, 'Bob', 0);
  INSERT INTO accounts (id, username) SELECT seq, CONCAT('Player_', seq) FROM seq_3_to_20`;

export const ESX = `
  CREATE TABLE users (identifier VARCHAR(60) PRIMARY KEY, firstname VARCHAR(16),
    lastname VARCHAR(16), accounts LONGTEXT, metadata LONGTEXT, job VARCHAR(20));
  CREATE TABLE jobs (name VARCHAR(50) PRIMARY KEY, label VARCHAR(50));
  INSERT INTO jobs VALUES ('taxi', 'Taxi');
  INSERT INTO users VALUES
    ('char1:abc123', 'Rita', 'Vale', '{"money":500,"bank":3000000000}', '{"lastPlaytime":7230}', 'taxi'),
    ('char1:nobody', 'No', 'Owner', '{"money":1,"bank":1}', NULL, 'taxi')`;

export const QBCORE = `
  CREATE TABLE players (citizenid VARCHAR(50) PRIMARY KEY, license VARCHAR(255), name VARCHAR(255),
    money TEXT, charinfo TEXT, job TEXT, gang TEXT);
  INSERT INTO players (citizenid, license, name, money, charinfo, job) VALUES
    ('QB1', 'license:abc123', 'steam name', '{"cash":500.75,"bank":3000000000,"crypto":9}',
      '{"firstname":"Rita","lastname":"Vale"}', '{"label":"Taxi","grade":{"name":"Driver"}}'),
    ('QB2', 'license:nobody', 'other', '{"cash":1,"bank":1}', NULL, '{}')`;
