# Simple Machines Forum 2.0 and 2.1. Run against other/install_2-1_mysql.sql at
# SimpleMachines/SMF 19a9de63d8b8 (2.1.4).
tablePrefix: smf_
passwordScheme: smf
htmlEscaped: true
queries:
  # Administrators (group 1) and global moderators (2) are admins in the app.
  # is_activated is 1 when active and 4 while a deletion is awaited; a ban adds 10.
  accounts: |
    SELECT m.id_member AS id, m.member_name AS username, m.date_registered AS registered_at,
      m.passwd AS password_hash, g.group_name AS rank_title,
      m.id_group IN (1, 2) OR FIND_IN_SET('1', m.additional_groups)
        OR FIND_IN_SET('2', m.additional_groups) AS is_admin
    FROM {prefix}members m
    LEFT JOIN {prefix}membergroups g ON g.id_group = m.id_group
    WHERE m.is_activated IN (1, 4, 11, 14)

  # Bans that keep a member out, by account or e-mail address. One that only stops posting or
  # registering does not count. SMF marks the members whom a full ban hits.
  bans: |
    SELECT i.id_member AS account_id, b.reason, b.expire_time AS ends_at
    FROM {prefix}ban_items i JOIN {prefix}ban_groups b ON b.id_ban_group = i.id_ban_group
    WHERE i.id_member > 0 AND (b.cannot_access = 1 OR b.cannot_login = 1)
    UNION ALL
    SELECT m.id_member, b.reason, b.expire_time
    FROM {prefix}members m
    JOIN {prefix}ban_items i ON i.email_address <> '' AND m.email_address LIKE i.email_address
    JOIN {prefix}ban_groups b ON b.id_ban_group = i.id_ban_group
    WHERE m.is_activated >= 10 AND b.cannot_access = 1
