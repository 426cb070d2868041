# ESX Legacy, after [SQL]/legacy.sql of esx-framework/esx_core.
# ESX has no accounts: members link their licence, or website.characters.owners maps it.
wealth: [Cash, Bank]

queries:
  # ESX has no level, and keeps gangs among its jobs.
  characters: |
    SELECT u.identifier AS id, u.identifier AS licence,
      COALESCE(NULLIF(CONCAT_WS(' ', u.firstname, u.lastname), ''), 'Unnamed') AS name,
      JSON_VALUE(u.metadata, '$.lastPlaytime') / 60 AS play_minutes,
      NULLIF(u.job, 'unemployed') AS group_ids,
      JSON_VALUE(u.accounts, '$.money') + 0 AS `Cash`,
      JSON_VALUE(u.accounts, '$.bank') + 0 AS `Bank`,
      COALESCE(j.label, u.job) AS `Job`
    FROM users u
    LEFT JOIN jobs j ON j.name = u.job

lists:
  esx-vehicles: SELECT model AS id, name FROM vehicles

sections:
  job:
    title: Job
    query: |
      SELECT g.label, g.salary FROM users u
      JOIN job_grades g ON g.job_name = u.job AND g.grade = u.job_grade
      WHERE u.identifier = :id
    columns:
      label: Position
      salary: { label: Salary, format: money }
  vehicles:
    title: Vehicles
    query: |
      SELECT JSON_VALUE(vehicle, '$.model') AS model, plate, `stored`
      FROM owned_vehicles WHERE owner = :id ORDER BY plate
    columns:
      model: { label: Model, list: esx-vehicles }
      plate: Plate
      stored: { label: In a garage, format: yesno }
  licences:
    title: Licences
    query: |
      SELECT COALESCE(l.label, u.type) AS label FROM user_licenses u
      LEFT JOIN licenses l ON l.type = u.type WHERE u.owner = :id ORDER BY 1
    columns:
      label: Licence
