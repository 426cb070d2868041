# phpBB 3.1 to 3.3. Run against the tables that phpBB/phpbb/db/migration/data creates, with
# phpBB/install/schemas/schema_data.sql, at phpbb/phpbb b92ca5d1f808 (3.3.15).
tablePrefix: phpbb_
passwordScheme: phpbb
htmlEscaped: true
queries:
  # Founders (type 3), administrators and global moderators are admins in the app.
  # Inactive accounts (1), bots and the guest (2) are left out.
  accounts: |
    SELECT u.user_id AS id, u.username, u.user_regdate AS registered_at,
      u.user_password AS password_hash, r.rank_title AS rank_title,
      u.user_type = 3 OR u.user_id IN (
        SELECT m.user_id FROM {prefix}user_group m
        JOIN {prefix}groups g ON g.group_id = m.group_id
        WHERE m.user_pending = 0 AND g.group_type = 3
          AND g.group_name IN ('ADMINISTRATORS', 'GLOBAL_MODERATORS')
      ) AS is_admin
    FROM {prefix}users u
    LEFT JOIN {prefix}ranks r ON r.rank_id = u.user_rank
    WHERE u.user_type IN (0, 3)

  # Bans by account and by e-mail address, unless the account is exempt. ban_reason is private.
  bans: |
    SELECT hit.account_id, hit.reason, hit.ends_at FROM (
      SELECT ban_userid AS account_id, ban_give_reason AS reason, ban_end AS ends_at
      FROM {prefix}banlist WHERE ban_userid > 0 AND ban_exclude = 0
      UNION ALL
      SELECT u.user_id, b.ban_give_reason, b.ban_end
      FROM {prefix}banlist b JOIN {prefix}users u ON u.user_email = LOWER(b.ban_email)
      WHERE b.ban_email <> '' AND b.ban_exclude = 0
    ) hit
    WHERE NOT EXISTS (
      SELECT 1 FROM {prefix}banlist x
      WHERE x.ban_userid = hit.account_id AND x.ban_exclude = 1
        AND (x.ban_end = 0 OR x.ban_end > UNIX_TIMESTAMP())
    )

  # username_clean also folds look-alike letters, so it misses some names. The sync finds
  # those, and the second half covers members who registered since it last ran.
  signIn: |
    SELECT user_id AS id FROM {prefix}users WHERE username_clean = LOWER(:username)
    UNION
    SELECT user_id FROM (
      SELECT user_id, username FROM {prefix}users ORDER BY user_id DESC LIMIT 1000
    ) newest WHERE LOWER(username) = LOWER(:username)
