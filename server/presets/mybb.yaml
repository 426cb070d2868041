# MyBB 1.8. Run against install/resources/mysql_db_tables.php at mybb/mybb 468900dc9a8a (1.8.37).
tablePrefix: mybb_
passwordScheme: mybb
queries:
  # Members of a group with the Admin CP, and super moderators, are admins in the app.
  # Group 5 is awaiting activation.
  accounts: |
    SELECT u.uid AS id, u.username, u.regdate AS registered_at,
      u.password AS password_hash, u.salt AS password_salt, g.title AS rank_title,
      g.cancp = 1 OR g.issupermod = 1 OR (u.additionalgroups <> '' AND EXISTS (
        SELECT 1 FROM {prefix}usergroups extra
        WHERE (extra.cancp = 1 OR extra.issupermod = 1)
          AND FIND_IN_SET(extra.gid, u.additionalgroups)
      )) AS is_admin
    FROM {prefix}users u
    LEFT JOIN {prefix}usergroups g ON g.gid = u.usergroup
    WHERE u.usergroup <> 5

  # A member who was merely moved into a banned group has no row in the banned table.
  bans: |
    SELECT uid AS account_id, reason, lifted AS ends_at FROM {prefix}banned
    UNION ALL
    SELECT u.uid, NULL, NULL
    FROM {prefix}usergroups g JOIN {prefix}users u ON u.usergroup = g.gid
    WHERE g.isbannedgroup = 1
      AND NOT EXISTS (SELECT 1 FROM {prefix}banned b WHERE b.uid = u.uid)
