# QBCore, and Qbox under the name qbox. Run against qbcore.sql at qbcore-framework/qb-core
# 37d3b84866b0, and qbx_core.sql at Qbox-project/qbx_core 959b77b6d59c.
# Neither has accounts: members link their licence, or website.characters.owners maps it.
wealth: [Cash, Bank]

queries:
  # There is no level, play time or creation date.
  characters: |
    SELECT citizenid AS id, license AS licence,
      COALESCE(NULLIF(CONCAT_WS(' ', JSON_VALUE(charinfo, '$.firstname'),
        JSON_VALUE(charinfo, '$.lastname')), ''), name) AS name,
      CONCAT_WS(',', NULLIF(JSON_VALUE(job, '$.name'), 'unemployed'),
        NULLIF(JSON_VALUE(gang, '$.name'), 'none')) AS group_ids,
      JSON_VALUE(money, '$.cash') + 0 AS `Cash`,
      JSON_VALUE(money, '$.bank') + 0 AS `Bank`,
      JSON_VALUE(job, '$.label') AS `Job`,
      JSON_VALUE(job, '$.grade.name') AS `Position`,
      IF(JSON_VALUE(gang, '$.name') = 'none', NULL, JSON_VALUE(gang, '$.label')) AS `Gang`,
      JSON_VALUE(charinfo, '$.phone') AS `Phone`
    FROM players

  # Qbox stores a character under its player's license2, which differs from the license that
  # most websites know. Its users table pairs them. QBCore has no such table.
  sameLicences:
    - optional: true
      sql: SELECT license AS licence, license2 AS other_licence FROM users

sections:
  vehicles:
    title: Vehicles
    query: |
      SELECT vehicle, plate, garage, state = 1 AS parked, fuel
      FROM player_vehicles WHERE citizenid = :id ORDER BY vehicle, plate
    columns:
      vehicle: Model
      plate: Plate
      garage: Garage
      parked: { label: In the garage, format: yesno }
      fuel: { label: Fuel, format: number }
