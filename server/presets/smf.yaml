# Simple Machines Forum 2.0 and 2.1. It follows Sources/Security.php, LogInOut.php and Load.php
# of 2.1.4.
tablePrefix: smf_
passwordScheme: smf
htmlEscaped: true

fragments:
  addressBans: |
    {prefix}ban_items i
    JOIN {prefix}ban_groups b ON b.id_ban_group = i.id_ban_group
    JOIN {prefix}members m ON m.id_member = :id
    WHERE (b.cannot_access = 1 OR b.cannot_login = 1)
      AND (b.expire_time IS NULL OR b.expire_time > UNIX_TIMESTAMP())
      AND m.id_group <> 1 AND NOT FIND_IN_SET('1', m.additional_groups)

queries:
  # Administrators (group 1) are full admins. is_activated is 1 when active, and a ban adds 10.
  accounts: |
    SELECT m.id_member AS id, m.member_name AS username, m.real_name AS display_name,
      m.date_registered AS registered_at, m.passwd AS password_hash,
      IF(g.hidden = 2, NULL, g.group_name) AS rank_title,
      m.is_activated IN (1, 11) AS is_activated,
      m.id_group = 1 OR FIND_IN_SET('1', m.additional_groups) AS is_admin
    FROM {prefix}members m
    LEFT JOIN {prefix}membergroups g ON g.id_group = m.id_group

  # By account, or by e-mail address with wildcards. No ban holds for an administrator.
  bans: |
    SELECT m.id_member AS account_id, b.reason, b.expire_time AS ends_at
    FROM {prefix}ban_items i
    JOIN {prefix}ban_groups b ON b.id_ban_group = i.id_ban_group
    JOIN {prefix}members m ON m.id_member = i.id_member
    WHERE (b.cannot_access = 1 OR b.cannot_login = 1)
      AND m.id_group <> 1 AND NOT FIND_IN_SET('1', m.additional_groups)
    UNION ALL
    SELECT m.id_member, b.reason, b.expire_time
    FROM {prefix}ban_items i
    JOIN {prefix}ban_groups b ON b.id_ban_group = i.id_ban_group
    JOIN {prefix}members m ON i.email_address <> '' AND m.email_address LIKE i.email_address
    WHERE (b.cannot_access = 1 OR b.cannot_login = 1)
      AND m.id_group <> 1 AND NOT FIND_IN_SET('1', m.additional_groups)

  # 2.1 keeps a range as two binary addresses, and 2.0 as the bounds of each of its four numbers.
  addressBans:
    - optional: true
      sql: |
        SELECT 1 FROM {addressBans} AND LENGTH(i.ip_low) = LENGTH(INET6_ATON(:address))
          AND INET6_ATON(:address) BETWEEN i.ip_low AND i.ip_high
    - optional: true
      sql: |
        SELECT 1 FROM {addressBans}
          AND INET_ATON(:address) >> 24 BETWEEN i.ip_low1 AND i.ip_high1
          AND INET_ATON(:address) >> 16 & 255 BETWEEN i.ip_low2 AND i.ip_high2
          AND INET_ATON(:address) >> 8 & 255 BETWEEN i.ip_low3 AND i.ip_high3
          AND INET_ATON(:address) & 255 BETWEEN i.ip_low4 AND i.ip_high4

  restrictions:
    # A ban from posting stops private messages too.
    - |
      SELECT m.id_member AS account_id, 1 AS no_posting, 1 AS no_messages, b.expire_time AS ends_at
      FROM {prefix}ban_items i
      JOIN {prefix}ban_groups b ON b.id_ban_group = i.id_ban_group
      JOIN {prefix}members m ON m.id_member = i.id_member
      WHERE b.cannot_post = 1 AND m.id_group <> 1 AND NOT FIND_IN_SET('1', m.additional_groups)
      UNION ALL
      SELECT m.id_member, 1, 1, b.expire_time
      FROM {prefix}ban_items i
      JOIN {prefix}ban_groups b ON b.id_ban_group = i.id_ban_group
      JOIN {prefix}members m ON i.email_address <> '' AND m.email_address LIKE i.email_address
      WHERE b.cannot_post = 1 AND m.id_group <> 1 AND NOT FIND_IN_SET('1', m.additional_groups)
    # A warning level that mutes, or that sends posts for approval.
    - |
      SELECT m.id_member AS account_id, 1 AS no_posting, s.variable = 'warning_mute' AS no_messages
      FROM {prefix}settings s JOIN {prefix}members m ON s.value > 0 AND m.warning >= s.value + 0
      WHERE s.variable IN ('warning_mute', 'warning_moderate')
        AND m.id_group <> 1 AND NOT FIND_IN_SET('1', m.additional_groups)
    # The groups' permissions. A denial outweighs a grant where denying is switched on.
    - |
      SELECT m.account_id,
        (
          SELECT 1 FROM {prefix}board_permissions p
          WHERE p.permission IN ('post_new', 'post_reply_any')
            AND FIND_IN_SET(p.id_group, m.group_ids)
            AND p.id_profile IN (SELECT id_profile FROM {prefix}boards)
          GROUP BY p.id_profile, p.permission
          HAVING IF(m.denies, MIN(p.add_deny), MAX(p.add_deny)) = 1 LIMIT 1
        ) IS NULL AS no_posting,
        (
          SELECT COALESCE(IF(m.denies, MIN(p.add_deny), MAX(p.add_deny)), 0)
          FROM {prefix}permissions p
          WHERE p.permission = 'pm_send' AND FIND_IN_SET(p.id_group, m.group_ids)
        ) = 0 AS no_messages,
        m.pm_receive_from = 3 OR (
          SELECT COALESCE(MIN(p.add_deny), 0) FROM {prefix}permissions p
          WHERE p.permission = 'pm_read' AND FIND_IN_SET(p.id_group, m.group_ids)
        ) = 0 AS no_inbox
      FROM (
        SELECT id_member AS account_id, pm_receive_from,
          CONCAT_WS(',', id_group, id_post_group, additional_groups) AS group_ids,
          EXISTS (
            SELECT 1 FROM {prefix}settings WHERE variable = 'permission_enable_deny' AND value = '1'
          ) AS denies
        FROM {prefix}members WHERE id_group <> 1 AND NOT FIND_IN_SET('1', additional_groups)
      ) m

  # SMF 2.0 has none. tfa_mode is 1 where members may choose, 2 where some groups must have one and
  # 3 where all must. One who must and has none gets no further on the website than setting it up.
  secondFactors:
    - optional: true
      sql: |
        SELECT m.id_member AS account_id, m.tfa_secret AS totp_secret
        FROM {prefix}members m JOIN {prefix}settings s ON s.variable = 'tfa_mode' AND s.value > 0
        WHERE m.tfa_secret <> '' OR s.value = 3 OR (s.value = 2 AND EXISTS (
          SELECT 1 FROM {prefix}membergroups g WHERE g.tfa_required = 1
            AND (g.id_group = m.id_group OR FIND_IN_SET(g.id_group, m.additional_groups))
        ))

  groups:
    - |
      SELECT m.id_member AS account_id, g.id_group AS group_id
      FROM {prefix}members m JOIN {prefix}membergroups g
        ON g.id_group IN (m.id_group, m.id_post_group) OR FIND_IN_SET(g.id_group, m.additional_groups)
    - |
      SELECT id_member AS account_id, 'moderators' AS group_id FROM {prefix}members
      WHERE id_group = 2 OR FIND_IN_SET('2', additional_groups)

  # hidden is 2 for an invisible group, and 1 for one that is only left out of the legend.
  groupNames:
    - |
      SELECT id_group AS id, group_name AS title, online_color AS colour, hidden = 2 AS is_hidden
      FROM {prefix}membergroups
    - |
      SELECT 'moderators' AS id, group_name AS title, online_color AS colour, hidden = 2 AS is_hidden
      FROM {prefix}membergroups WHERE id_group = 2
