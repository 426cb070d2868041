import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { hashSync } from '@node-rs/bcrypt';
import { stringify } from 'yaml';

import { createDataFolder } from '../core/data-folder';
import { createLog } from '../core/log';
import { issueBuildToken } from '../features/access/integrity';
import { openServer } from '../server';
import { connectSocket, httpClient } from './client';
import { createMigratedDatabase } from './database';

export const PASSWORD = 'correct horse';
const STORED_PASSWORD = { scheme: 'bcrypt', hash: hashSync(PASSWORD, 4) };

export interface CommunityOptions {
  /** Written as community.yaml. */
  settings?: object;
  /** Owner files by their path in the data folder, over the starter ones. */
  files?: Record<string, string | Buffer>;
  rateLimits?: boolean;
  webRoot?: string;
  env?: Record<string, string>;
}

/** A real server on a free loopback port, with its own data folder and database. */
export async function startCommunity(options: CommunityOptions = {}) {
  const dir = mkdtempSync(join(tmpdir(), 'rpg-test-'));
  const database = options.env?.DATABASE_URL ? undefined : await createMigratedDatabase(dir);
  const write = (name: string, content: string | Buffer) => {
    mkdirSync(dirname(join(dir, name)), { recursive: true });
    writeFileSync(join(dir, name), content);
  };
  let ownSettings: { groups?: object } | undefined = options.settings;
  const staffGroups: Record<string, object> = {};
  const settingsText = () =>
    stringify({
      name: 'Test Community',
      ...ownSettings,
      groups: { ...staffGroups, ...ownSettings?.groups },
    });
  createDataFolder(dir);
  write('community.yaml', settingsText());
  for (const [name, content] of Object.entries(options.files ?? {})) write(name, content);

  let offset = 0;
  let frozenAt: number | undefined;
  const now = () => (frozenAt ?? Date.now()) + offset;
  const logged: any[] = [];
  const log = createLog('debug', {
    write(line) {
      logged.push(JSON.parse(line));
      if (process.env.RPG_TEST_LOG && logged.at(-1).level > 30) console.error(line);
    },
  });
  const env = {
    DATABASE_URL: database?.url,
    RPG_RATE_LIMITS: options.rateLimits ? 'on' : 'off',
    ...options.env,
  };
  const open = () => openServer({ dir, env, clock: now, log, webRoot: options.webRoot });

  let server = await open();
  const port = await server.listen({ port: 0, host: '127.0.0.1' });
  let running = true;
  const url = `http://127.0.0.1:${port}`;
  const { settings, secrets } = server.services;
  const integrity = issueBuildToken('1.0.0', settings.current, secrets).token;
  const client = (headers = {}) =>
    httpClient(() => `${url}/api`, { 'x-app-integrity': integrity, ...headers });
  const ingest = httpClient(() => `${url}/ingest`, {
    authorization: `Bearer ${secrets.ingestKey}`,
  });
  const accounts = new Map<string, object>();

  /** Creates or changes an account through ingest. Its id is `id-NAME` unless `fields` has one. */
  async function account(name: string, fields: object = {}) {
    const fresh = { id: `id-${name}`, username: name, role: 'player', banned: false };
    const rest = { registeredAt: '2024-01-15T12:00:00Z', password: STORED_PASSWORD };
    const record = { ...fresh, ...rest, ...accounts.get(name), ...fields };
    accounts.set(name, record);
    const { body } = await ingest.put('/accounts', {
      asOf: new Date(now()).toISOString(),
      accounts: [record],
    });
    if (body.accepted !== 1)
      throw new Error(`The account was not accepted: ${JSON.stringify(body)}`);
    return record;
  }

  /** A new session, as on one more device. */
  async function signIn(username: string, password = PASSWORD) {
    const { body } = await client().post('/session', { username, password });
    if (!body.token) throw new Error(`Sign-in failed: ${JSON.stringify(body)}`);
    return {
      id: body.user.id as string,
      username,
      token: body.token as string,
      ...client({ authorization: `Bearer ${body.token}` }),
      connect: () => connectSocket(url, { token: body.token, integrity }),
    };
  }

  async function member(name: string, fields: object = {}) {
    await account(name, fields);
    return signIn(name);
  }

  /** Stops serving and keeps the data. */
  async function pause() {
    if (running) await server.close();
    running = false;
  }

  /** Serves again on the same port. */
  async function restart() {
    await pause();
    server = await open();
    await server.listen({ port, host: '127.0.0.1' });
    running = true;
  }

  function writeFile(name: string, content: string | Buffer) {
    write(name, content);
    server.services.files.refresh();
  }

  function setSettings(next: object | undefined) {
    ownSettings = next;
    writeFile('community.yaml', settingsText());
  }

  /** A member of a group of their own, `NAME-group`, with these permissions. Call it again to change them. */
  function staff(name: string, permissions: string[], fields: object = {}) {
    staffGroups[`${name}-group`] = { permissions };
    setSettings(ownSettings);
    return member(name, { groups: [`${name}-group`], ...fields });
  }

  return {
    url,
    port,
    dir,
    env,
    integrity,
    logged,
    get services() {
      return server.services;
    },
    get api() {
      return server.api;
    },
    clock: {
      now,
      advance: (ms: number) => void (offset += ms),
      freeze(at = now()) {
        [frozenAt, offset] = [at, 0];
      },
    },
    /** Calls under /api with an integrity token and no session. */
    guest: client(),
    ingest,
    account,
    signIn,
    member,
    admin: (name: string, fields: object = {}) => member(name, { role: 'admin', ...fields }),
    writeFile,
    staff,
    setSettings,
    pause,
    restart,
    async stop() {
      await pause();
      await database?.drop();
      rmSync(dir, { recursive: true, force: true });
    },
  };
}

export type TestCommunity = Awaited<ReturnType<typeof startCommunity>>;
export type TestMember = Awaited<ReturnType<TestCommunity['signIn']>>;
