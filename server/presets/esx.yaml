# ESX Legacy. Run against [SQL]/legacy.sql at esx-framework/esx_core c0260923bbc4.
# ESX has no accounts: website.characters.owners links each licence to one.
queries:
  # Money is cash plus bank. ESX has no level.
  characters: |
    SELECT u.identifier AS id, u.identifier AS licence,
      COALESCE(NULLIF(CONCAT_WS(' ', u.firstname, u.lastname), ''), 'Unnamed') AS name,
      COALESCE(JSON_VALUE(u.accounts, '$.money'), 0)
        + JSON_VALUE(u.accounts, '$.bank') AS money,
      JSON_VALUE(u.metadata, '$.lastPlaytime') / 60 AS play_minutes,
      JSON_VALUE(u.accounts, '$.money') + 0 AS `Cash`,
      JSON_VALUE(u.accounts, '$.bank') + 0 AS `Bank`,
      COALESCE(j.label, u.job) AS `Job`
    FROM users u
    LEFT JOIN jobs j ON j.name = u.job
