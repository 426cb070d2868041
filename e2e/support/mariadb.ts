import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { createConnection, type RowDataPacket } from 'mysql2/promise';

import { findProgram } from './programs';

/** Debian keeps it off an ordinary user's PATH. */
const DEBIAN_SERVER = '/usr/sbin/mariadbd';
const READER = { user: 'reader', password: 'reader-secret' };

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A MariaDB of its own on a free loopback port. */
export async function startMariaDb(settings: string[] = []) {
  const installer = findProgram(['mariadb-install-db'], 'mariadb-server');
  const server = existsSync(DEBIAN_SERVER)
    ? DEBIAN_SERVER
    : findProgram(['mariadbd'], 'mariadb-server');
  const dir = mkdtempSync(join(tmpdir(), 'rpg-mariadb-'));
  const socketPath = join(dir, 'socket');
  const common = [
    '--no-defaults',
    `--datadir=${join(dir, 'data')}`,
    `--tmpdir=${dir}`,
    `--user=${userInfo().username}`,
    '--innodb-log-file-size=16M',
  ];
  const plainRoot = ['--auth-root-authentication-method=normal', '--skip-test-db'];
  await promisify(execFile)(installer, [...common, ...plainRoot]);

  const port = await freePort();
  const network = [`--port=${port}`, '--bind-address=127.0.0.1', `--socket=${socketPath}`];
  const options = ['--skip-name-resolve', '--default-time-zone=+02:00', '--sql-mode='];
  const child = spawn(server, [...common, ...network, ...options, ...settings], {
    stdio: 'ignore',
  });
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill('SIGKILL'));

  async function connect() {
    for (;;) {
      try {
        const charset = 'utf8mb4';
        return await createConnection({
          socketPath,
          user: 'root',
          charset,
          multipleStatements: true,
        });
      } catch (error) {
        if (child.exitCode !== null) throw new Error('MariaDB did not start.', { cause: error });
        await sleep(100);
      }
    }
  }

  const root = await connect();
  await root.query(`CREATE USER ${READER.user}@'127.0.0.1' IDENTIFIED BY '${READER.password}'`);
  let databases = 0;

  return {
    /** A fresh database. `settings` reach it as a user who may only SELECT. */
    async database(tables: string) {
      const name = `site_${++databases}`;
      await root.query(`CREATE DATABASE ${name} CHARACTER SET utf8mb4`);
      await root.query(`GRANT SELECT ON ${name}.* TO ${READER.user}@'127.0.0.1'`);
      const run = async (sql: string, values?: unknown[]) =>
        (await root.query<RowDataPacket[][]>(`USE ${name}; ${sql}`, values))[0].at(-1)!;
      await run(tables);
      return { settings: { host: '127.0.0.1', port, name, ...READER }, run };
    },
    async stop() {
      root.destroy();
      child.kill('SIGKILL');
      await exited;
      rmSync(dir, { recursive: true, force: true });
    },
  };
}

export type MariaDb = Awaited<ReturnType<typeof startMariaDb>>;
