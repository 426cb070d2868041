import { randomBytes } from 'node:crypto';

import pg from 'pg';

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** With RPG_TEST_POSTGRES set to a server's URL, each community gets a database of its own there. */
export async function createTestDatabase(server = process.env.RPG_TEST_POSTGRES) {
  if (!server) return { url: undefined, drop: async () => {} };
  const name = `rpg_${randomBytes(6).toString('hex')}`;
  await administer(server, `create database ${name}`);
  return {
    url: new URL(`/${name}`, server).href,
    drop: () => administer(server, `drop database ${name} with (force)`),
  };
}
