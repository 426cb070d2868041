# phpBB 3.1 to 3.3. It follows phpbb/session.php and phpbb/auth/auth.php of 3.3.10.
tablePrefix: phpbb_
passwordScheme: phpbb
htmlEscaped: true
queries:
  # Founders (type 3) and administrators are full admins. Type 1 is inactive.
  # Bots and the guest (2) are left out.
  accounts: |
    SELECT u.user_id AS id, u.username, u.user_regdate AS registered_at,
      u.user_password AS password_hash, r.rank_title AS rank_title,
      u.user_type <> 1 AS is_activated,
      u.user_type = 3 OR u.user_id IN (
        SELECT m.user_id FROM {prefix}user_group m
        JOIN {prefix}groups g ON g.group_id = m.group_id
        WHERE m.user_pending = 0 AND g.group_type = 3 AND g.group_name = 'ADMINISTRATORS'
      ) AS is_admin
    FROM {prefix}users u
    LEFT JOIN {prefix}ranks r ON r.rank_id = u.user_rank
    WHERE u.user_type IN (0, 1, 3)

  # username_clean also folds look-alike letters, so it misses some names. The sync finds
  # those, and the second half covers members who registered since it last ran.
  signIn: |
    SELECT user_id AS id FROM {prefix}users WHERE username_clean = LOWER(:username)
    UNION
    SELECT user_id FROM (
      SELECT user_id, username FROM {prefix}users ORDER BY user_id DESC LIMIT 1000
    ) newest WHERE LOWER(username) = LOWER(:username)

  # No ban holds for a founder or an exempt account. A ban by e-mail address only keeps that
  # address from being registered: phpBB lets its holder sign in. ban_reason is private.
  bans: |
    SELECT b.ban_userid AS account_id, b.ban_give_reason AS reason, b.ban_end AS ends_at
    FROM {prefix}banlist b
    JOIN {prefix}users u ON u.user_id = b.ban_userid AND u.user_type <> 3
    WHERE b.ban_exclude = 0 AND NOT EXISTS (
      SELECT 1 FROM {prefix}banlist x
      WHERE x.ban_userid = b.ban_userid AND x.ban_exclude = 1
        AND (x.ban_end = 0 OR x.ban_end >= UNIX_TIMESTAMP())
    )

  # An exemption of the account or of the address outweighs every ban.
  addressBans: |
    SELECT u.user_id FROM {prefix}users u
    JOIN {prefix}banlist b ON (b.ban_userid = u.user_id AND b.ban_exclude = 1)
      OR (b.ban_ip <> '' AND :address LIKE LOWER(REPLACE(b.ban_ip, '*', '%')))
    WHERE u.user_id = :id AND u.user_type <> 3 AND (b.ban_end = 0 OR b.ban_end >= UNIX_TIMESTAMP())
    GROUP BY u.user_id HAVING MAX(b.ban_exclude) = 0

  # A member may post if some forum takes their topics or replies without approval.
  # Each permission is one bit: f_post 1, f_reply 2, f_read 4, f_noapprove 8, u_sendpm 16 and
  # u_readpm 32. It holds if the member or one of their groups has YES, and none has NEVER.
  # Members with the same groups share one answer in MariaDB's subquery cache, which a NULL in
  # own_id would defeat.
  restrictions: |
    WITH grants AS (
      SELECT a.group_id, a.user_id, a.forum_id,
        BIT_OR(IF(COALESCE(d.auth_setting, a.auth_setting) = 1, o.bit, 0)) AS yes,
        BIT_OR(IF(COALESCE(d.auth_setting, a.auth_setting) = 0, o.bit, 0)) AS never
      FROM (
        SELECT group_id, 0 AS user_id, forum_id, auth_option_id, auth_role_id, auth_setting
        FROM {prefix}acl_groups
        UNION ALL
        SELECT 0, user_id, forum_id, auth_option_id, auth_role_id, auth_setting
        FROM {prefix}acl_users
      ) a
      LEFT JOIN {prefix}acl_roles_data d ON d.role_id = a.auth_role_id
      JOIN (
        SELECT auth_option_id, 1 << FIELD(auth_option,
          'f_post', 'f_reply', 'f_read', 'f_noapprove', 'u_sendpm', 'u_readpm') >> 1 AS bit
        FROM {prefix}acl_options
      ) o ON o.auth_option_id = COALESCE(d.auth_option_id, a.auth_option_id) AND o.bit > 0
      WHERE a.forum_id = 0
        OR a.forum_id IN (SELECT forum_id FROM {prefix}forums WHERE forum_type = 1)
      GROUP BY a.group_id, a.user_id, a.forum_id
    )
    SELECT account_id,
      (
        SELECT 1 FROM grants s
        WHERE s.forum_id > 0 AND (s.user_id = m.own_id OR FIND_IN_SET(s.group_id, m.group_ids))
        GROUP BY s.forum_id HAVING (BIT_OR(s.yes) & ~BIT_OR(s.never) & 15) > 12 LIMIT 1
      ) IS NULL AS no_posting,
      (
        SELECT BIT_OR(s.yes) & ~BIT_OR(s.never) & 16 FROM grants s
        WHERE s.forum_id = 0 AND (s.user_id = m.own_id OR FIND_IN_SET(s.group_id, m.group_ids))
      ) = 0 AS no_messages,
      m.allows_pm = 0 OR (
        SELECT BIT_OR(s.yes) & ~BIT_OR(s.never) & 32 FROM grants s
        WHERE s.forum_id = 0 AND (s.user_id = m.own_id OR FIND_IN_SET(s.group_id, m.group_ids))
      ) = 0 AS no_inbox
    FROM (
      SELECT u.user_id AS account_id, MAX(u.user_allow_pm) AS allows_pm,
        IF(u.user_id IN (SELECT user_id FROM {prefix}acl_users), u.user_id, -1) AS own_id,
        CAST(GROUP_CONCAT(g.group_id ORDER BY g.group_id) AS CHAR(500) CHARACTER SET ascii) AS group_ids
      FROM {prefix}users u
      LEFT JOIN {prefix}user_group ug ON ug.user_id = u.user_id AND ug.user_pending = 0
      LEFT JOIN {prefix}groups g ON g.group_id = ug.group_id
        AND NOT (ug.group_leader = 1 AND g.group_skip_auth = 1)
      GROUP BY u.user_id
    ) m

  # phpBB has none of its own. These are the tables of two extensions.
  secondFactors:
    - optional: true
      sql: SELECT user_id AS account_id, secret AS totp_secret FROM {prefix}tfa_otp_reg
    - optional: true
      sql: SELECT user_id AS account_id FROM {prefix}tfa_registration
    - optional: true
      sql: SELECT user_id AS account_id FROM {prefix}tfa_methods

  groups:
    - SELECT user_id AS account_id, group_id FROM {prefix}user_group WHERE user_pending = 0
    - |
      SELECT m.user_id AS account_id, 'moderators' AS group_id
      FROM {prefix}user_group m JOIN {prefix}groups g ON g.group_id = m.group_id
      WHERE m.user_pending = 0 AND g.group_type = 3 AND g.group_name = 'GLOBAL_MODERATORS'

  # Built-in groups (type 3) are stored under names such as NEWLY_REGISTERED. Type 2 is hidden.
  groupNames:
    - |
      SELECT group_id AS id, group_colour AS colour, group_type = 2 AS is_hidden,
        IF(group_type = 3, CONCAT(LEFT(group_name, 1),
          LOWER(REPLACE(SUBSTRING(group_name, 2), '_', ' '))), group_name) AS title
      FROM {prefix}groups
    - |
      SELECT 'moderators' AS id, 'Global moderators' AS title, group_colour AS colour
      FROM {prefix}groups WHERE group_type = 3 AND group_name = 'GLOBAL_MODERATORS'
