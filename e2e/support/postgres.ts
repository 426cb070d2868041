import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { createTestDatabase } from '../../server/src/testing/database';
import { freePort } from './mariadb';
import { findProgram } from './programs';

/** Debian keeps each version's programs here, off the PATH. */
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function programFolder(): string {
  const debian = (existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [])
    .map((version) => join(DEBIAN_VERSIONS, version, 'bin', 'initdb'))
    .findLast(existsSync);
  return dirname(debian ?? findProgram(['initdb'], 'postgresql'));
}

/** PostgreSQL refuses to run as root. */
function unprivileged() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** A PostgreSQL of its own on a free loopback port. With `realistic` it flushes and vacuums, as an owner's does. */
export async function startPostgres({ realistic = false } = {}) {
  const folder = programFolder();
  const user = unprivileged();
  const dir = mkdtempSync(join(tmpdir(), 'rpg-postgres-'));
  if (user) chownSync(dir, user.uid, user.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(folder, program), ['-D', 'data', ...args], { cwd: dir, ...user });

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  const port = await freePort();
  // An ordinary role cannot drop a database by force while autovacuum is in it.
  const shortcuts = realistic ? '' : '-c fsync=off -c max_connections=500 -c autovacuum=off';
  const options = `-p ${port} -h 127.0.0.1 -k ${dir} ${shortcuts}`;
  const resume = () => run('pg_ctl', 'start', '-l', 'log', '-o', options);
  const crash = () => run('pg_ctl', 'stop', '-m', 'immediate');
  await resume();
  // An ordinary role, as a hosted database would give.
  const address = ['-h', '127.0.0.1', '-p', String(port), '-U', 'postgres'];
  await promisify(execFile)(join(folder, 'createuser'), [...address, '--createdb', 'community']);

  const pidFile = join(dir, 'data', 'postmaster.pid');
  const url = `postgres://community@127.0.0.1:${port}/postgres`;

  return {
    url,
    /** The URL of a fresh, empty database. */
    database: async () => (await createTestDatabase(url)).url!,
    pid: () => parseInt(readFileSync(pidFile, 'utf8')),
    /** As plain statements, without the commands that only psql reads. */
    async dump(database: string) {
      const options = ['--no-owner', '--rows-per-insert=1000', database];
      const { stdout } = await promisify(execFile)(join(folder, 'pg_dump'), options);
      return stdout.replace(/^\\(un)?restrict .*$/gm, '');
    },
    crash,
    resume,
    async stop() {
      if (existsSync(pidFile)) await crash();
      rmSync(dir, { recursive: true, force: true });
    },
  };
}

export type Postgres = Awaited<ReturnType<typeof startPostgres>>;
