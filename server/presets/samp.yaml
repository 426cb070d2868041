# An example for a SA-MP or open.mp gamemode in which the account row is the character.
# No two gamemodes share a schema, so copy these keys under `website` in community.yaml
# (`wealth` and the last query under website.characters) and put in your own tables and columns.

# Older rows often hold an earlier scheme in the same column. Each is tried with and without
# the salt, and the pepper if website.pepper is set.
passwordScheme: [whirlpool, sha256, md5]
# If players type passwords outside ASCII, set the code page of the game as well:
# passwordEncoding: windows-1251

wealth: [Cash, Bank]

queries:
  accounts: |
    SELECT id, username, registered AS registered_at,
      password AS password_hash, salt AS password_salt,
      admin_level > 0 AS is_admin,
      IF(admin_level > 0, CONCAT('Admin level ', admin_level), NULL) AS rank_title
    FROM accounts

  # Each row is one ban. This reads both a flag on the account and a table of timed bans.
  # Text that the game wrote in its code page into a latin1 column needs
  # CONVERT(CAST(reason AS BINARY) USING cp1251) in place of the bare column.
  bans: |
    SELECT account_id, reason, expires AS ends_at FROM bans
    UNION ALL
    SELECT id, NULL, NULL FROM accounts WHERE banned <> 0

  # The account's id is both the character's id and its owner.
  characters: |
    SELECT id, id AS account_id, REPLACE(username, '_', ' ') AS name,
      level, hours_played * 60 AS play_minutes, registered AS created_at,
      cash AS `Cash`, bank AS `Bank`
    FROM accounts
