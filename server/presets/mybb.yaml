# MyBB 1.8. It follows inc/class_session.php and global.php of 1.8.38.
tablePrefix: mybb_
passwordScheme: mybb

# Each member's groups, one row for each. A ban sets the earlier groups aside until it ends, but
# MyBB writes them back only at the member's next visit.
fragments:
  memberships: |
    (
      SELECT u.uid, b.reason, b.lifted,
        g.gid, g.isbannedgroup, g.canview, g.issupermod, g.canpostthreads, g.canpostreplys,
        g.modposts, g.modthreads, g.canusepms, g.cansendpms, g.cancp
      FROM {prefix}users u
      LEFT JOIN {prefix}banned b ON b.uid = u.uid
        AND u.usergroup IN (SELECT gid FROM {prefix}usergroups WHERE isbannedgroup = 1)
      JOIN {prefix}usergroups g ON FIND_IN_SET(g.gid, CASE
        WHEN b.uid IS NULL THEN CONCAT_WS(',', u.usergroup, u.additionalgroups)
        WHEN b.lifted = 0 OR b.lifted > UNIX_TIMESTAMP() THEN CONCAT(u.usergroup)
        ELSE CONCAT_WS(',', b.oldgroup, b.oldadditionalgroups)
      END)
    )

queries:
  # Members of a group with the Admin CP are full admins. Group 5 is awaiting activation.
  accounts: |
    SELECT u.uid AS id, u.username, u.regdate AS registered_at,
      u.password AS password_hash, u.salt AS password_salt, g.title AS rank_title,
      u.usergroup <> 5 AS is_activated,
      g.cancp = 1 OR (u.additionalgroups <> '' AND EXISTS (
        SELECT 1 FROM {prefix}usergroups extra
        WHERE extra.cancp = 1 AND FIND_IN_SET(extra.gid, u.additionalgroups)
      )) AS is_admin
    FROM {prefix}users u
    LEFT JOIN {prefix}usergroups g ON g.gid = u.usergroup

  bans:
    # Any banned group bans, and so does having no group that may view the board. A row in the
    # banned table only gives the reason and the end.
    - |
      SELECT uid AS account_id, MAX(IF(lifted = 0 OR lifted > UNIX_TIMESTAMP(), reason, NULL)) AS reason,
        MAX(IF(lifted > UNIX_TIMESTAMP(), lifted, NULL)) AS ends_at
      FROM {memberships} m GROUP BY uid HAVING MAX(isbannedgroup) = 1 OR MAX(canview) = 0
    # A filter matches any part of an e-mail address, and * is its only wildcard. Its member can do
    # nothing but change the address, unless the board lets members keep it.
    - |
      SELECT u.uid AS account_id
      FROM {prefix}banfilters f JOIN {prefix}users u ON LOWER(u.email) LIKE CONCAT('%', LOWER(
        REPLACE(REPLACE(REPLACE(REPLACE(f.filter, '|', '||'), '%', '|%'), '_', '|_'), '*', '%')
      ), '%') ESCAPE '|'
      WHERE f.type = 3
        AND NOT EXISTS (SELECT 1 FROM {prefix}settings WHERE name = 'emailkeep' AND value = '1')

  # A filter is an address with wildcards, or a network such as 203.0.113.0/24. A network's bits
  # are compared a hexadecimal digit at a time, and then those of the last digit.
  addressBans: |
    SELECT 1 FROM (
      SELECT filter, HEX(INET6_ATON(:address)) AS visitor,
        HEX(INET6_ATON(SUBSTRING_INDEX(filter, '/', 1))) AS network,
        IF(filter LIKE '%/%', CAST(SUBSTRING_INDEX(filter, '/', -1) AS SIGNED), 128) AS bits
      FROM {prefix}banfilters WHERE type = 1
    ) f
    WHERE :address LIKE LOWER(REPLACE(filter, '*', '%')) OR (
      bits > 0 AND LENGTH(visitor) = LENGTH(network)
      AND LEFT(visitor, bits DIV 4) = LEFT(network, bits DIV 4)
      AND CONV(CONCAT('0', MID(visitor, bits DIV 4 + 1, 1)), 16, 10) >> (4 - bits % 4)
        = CONV(CONCAT('0', MID(network, bits DIV 4 + 1, 1)), 16, 10) >> (4 - bits % 4)
    )

  restrictions:
    # One member's posting is suspended, or waits for approval.
    - |
      SELECT uid AS account_id, 1 AS no_posting, suspensiontime AS ends_at
      FROM {prefix}users WHERE suspendposting = 1
      UNION ALL
      SELECT uid, 1, moderationtime FROM {prefix}users WHERE moderateposts = 1
    - SELECT uid AS account_id, 1 AS no_inbox FROM {prefix}users WHERE receivepms = 0
    # Groups add up. A forum's own permissions can let a group post that otherwise may not.
    - |
      SELECT uid AS account_id,
        MAX(m.issupermod) = 0 AND MAX(p.gid) IS NULL
          AND (MAX(canpostthreads) = 0 OR MAX(modthreads) = 1)
          AND (MAX(canpostreplys) = 0 OR MAX(modposts) = 1) AS no_posting,
        MAX(canusepms) = 0 OR MAX(cansendpms) = 0 AS no_messages,
        MAX(canusepms) = 0 AS no_inbox
      FROM {memberships} m
      LEFT JOIN (
        SELECT DISTINCT gid FROM {prefix}forumpermissions
        WHERE (canpostthreads = 1 AND modthreads = 0) OR (canpostreplys = 1 AND modposts = 0)
      ) p ON p.gid = m.gid
      GROUP BY uid

  # MyBB has none of its own. This is the table of the My2FA plugin.
  secondFactors:
    - optional: true
      sql: |
        SELECT uid AS account_id,
          IF(JSON_VALID(data), JSON_VALUE(data, '$.secret_key'), NULL) AS totp_secret
        FROM {prefix}my2fa_user_methods

  groups:
    - SELECT uid AS account_id, gid AS group_id FROM {memberships} m
    - |
      SELECT uid AS account_id, 'moderators' AS group_id FROM {memberships} m
      WHERE issupermod = 1 AND cancp = 0

  # The colour is the one in the HTML that MyBB wraps around a member's name.
  groupNames:
    - SELECT gid AS id, title, namestyle AS colour FROM {prefix}usergroups
    - SELECT 'moderators' AS id, title, namestyle AS colour FROM {prefix}usergroups WHERE gid = 3
