// Shaped like each gamemode's tables, with only the columns that are read here.

/** Whirlpool of GAME_PASSWORD, in the upper case that SA-MP's plugin writes. */
const WHIRLPOOL =
  '85B9AB2A3A34007050DB90C81C51C26C876CA04A72799C69A320BFEF4AC399DF3B7667C385735095893DA901546E62E024F1D07FB16DA6BD44C0DA02E0A40B5E';
export const GAME_PASSWORD = 'in-game-secret';

/** Rita (account 1) has the characters 1 and 2, and José (2) has 3. */
export const SC_RP = `
  CREATE TABLE accounts (ID INT PRIMARY KEY, Username VARCHAR(24), Password VARCHAR(129)) CHARSET latin1;
  CREATE TABLE characters (ID INT PRIMARY KEY, Username VARCHAR(24), \`Character\` VARCHAR(24),
    Money INT, BankMoney INT, Faction INT DEFAULT -1, JailTime INT DEFAULT 0) CHARSET latin1;
  CREATE TABLE blacklist (IP VARCHAR(16), Username VARCHAR(24), Reason VARCHAR(128)) CHARSET latin1;
  CREATE TABLE cars (carID INT, carModel INT, carOwner INT, carLocked INT) CHARSET latin1;
  CREATE TABLE houses (houseOwner INT, housePrice INT, houseAddress VARCHAR(32)) CHARSET latin1;
  CREATE TABLE inventory (ID INT, invItem VARCHAR(32), invQuantity INT) CHARSET latin1;
  CREATE TABLE tickets (ID INT, ticketFee INT, ticketDate VARCHAR(36), ticketReason VARCHAR(64)) CHARSET latin1;
  INSERT INTO accounts VALUES (1, 'Rita', '${WHIRLPOOL}'), (2, 'José', '${WHIRLPOOL}');
  INSERT INTO characters VALUES (1, 'Rita', 'Rita_Vale', 500, 7000, 3, 5400),
    (2, 'Rita', 'Rex_Vale', 10, 0, -1, 0), (3, 'José', 'Jose_Luna', 1, 1, -1, 0);
  INSERT INTO cars VALUES (1, 411, 1, 1), (2, 593, 1, 0), (3, 9999, 1, 0), (4, 400, 3, 0);
  INSERT INTO houses VALUES (1, 185000, '4 Grove Street');
  INSERT INTO tickets VALUES (1, 250, '01/02/2015, 10:00', 'Speeding')`;

/** Beside the `ESX` tables. The models are the hashes of adder, signed, and of an unlisted car. */
export const ESX_BELONGINGS = `
  ALTER TABLE users ADD job_grade INT DEFAULT 1;
  CREATE TABLE job_grades (job_name VARCHAR(50), grade INT, label VARCHAR(50), salary INT);
  CREATE TABLE vehicles (name VARCHAR(60), model VARCHAR(60));
  CREATE TABLE owned_vehicles (owner VARCHAR(60), plate VARCHAR(12), vehicle LONGTEXT, \`stored\` TINYINT);
  INSERT INTO job_grades VALUES ('taxi', 0, 'Recruit', 12), ('taxi', 1, 'Cabby', 24);
  INSERT INTO vehicles VALUES ('Adder', 'ADDER');
  INSERT INTO owned_vehicles VALUES ('char1:abc123', 'AAA 111', '{"model":-1216765807}', 1),
    ('char1:abc123', 'BBB 222', '{"model":5}', 0)`;

/** Beside the `QBCORE` tables. */
export const QBCORE_BELONGINGS = `
  UPDATE players SET job = JSON_SET(job, '$.name', 'taxi'), gang = '{"name":"ballas","label":"Ballas"}';
  CREATE TABLE bans (license VARCHAR(50), reason TEXT, expire INT);
  CREATE TABLE player_vehicles (citizenid VARCHAR(50), vehicle VARCHAR(50), plate VARCHAR(50),
    garage VARCHAR(50), fuel INT, state INT);
  INSERT INTO player_vehicles VALUES ('QB1', 'sultan', '12AB', 'pillboxgarage', 80, 1)`;
