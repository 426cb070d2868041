# QBCore, and Qbox under the name qbox. Run against qbcore.sql at qbcore-framework/qb-core
# 37d3b84866b0, and qbx_core.sql at Qbox-project/qbx_core 959b77b6d59c.
# Neither has accounts: website.characters.owners links each licence to one.
queries:
  # Money is cash plus bank. There is no level, play time or creation date.
  characters: |
    SELECT citizenid AS id, license AS licence,
      COALESCE(NULLIF(CONCAT_WS(' ', JSON_VALUE(charinfo, '$.firstname'),
        JSON_VALUE(charinfo, '$.lastname')), ''), name) AS name,
      COALESCE(JSON_VALUE(money, '$.cash'), 0) + JSON_VALUE(money, '$.bank') AS money,
      JSON_VALUE(money, '$.cash') + 0 AS `Cash`,
      JSON_VALUE(money, '$.bank') + 0 AS `Bank`,
      JSON_VALUE(job, '$.label') AS `Job`,
      JSON_VALUE(job, '$.grade.name') AS `Position`,
      JSON_VALUE(charinfo, '$.phone') AS `Phone`
    FROM players

  # Qbox stores a character under its player's license2, which differs from the license that
  # most websites know. Its users table pairs them. QBCore has no such table.
  sameLicences:
    - optional: true
      sql: SELECT license AS licence, license2 AS other_licence FROM users
