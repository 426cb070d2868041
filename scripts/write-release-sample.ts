// Run once for a release, after its last migration: npx tsx scripts/write-release-sample.ts
// core/__tests__/releases.test.ts then opens what it wrote with every later release.
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { startPostgres } from '../e2e/support/postgres';
import { writeBackup } from '../server/src/core/db/backup';
import { readRecord } from '../server/src/core/db/folder-database';
import { copyToPostgres } from '../server/src/core/db/move';
import { packageFile, packageVersion } from '../server/src/core/package-files';
import { PASSWORD } from '../server/src/testing/community';
import { startFullCommunity } from '../server/src/testing/full-community/full-community';

const SAMPLES = packageFile('server', 'src', 'core', '__tests__', 'releases');
const write = (ending: string, content: string | Buffer) =>
  writeFileSync(join(SAMPLES, `${packageVersion()}.${ending}`), content);

const postgres = await startPostgres();
const { community, ann, root, thread, stop } = await startFullCommunity({
  env: { DATABASE_URL: '' },
});
const { dir } = community;
const backup = `${dir}.backup`;
try {
  await community.pause();
  await writeBackup(dir, backup);
  write('backup.gz', gzipSync(readFileSync(backup)));

  const onSqlite = readRecord(dir);
  const url = await postgres.database();
  await copyToPostgres(dir, url);
  write('postgres.sql.gz', gzipSync(await postgres.dump(url)));

  const facts = {
    writtenAt: new Date().toISOString(),
    records: { sqlite: onSqlite, postgres: readRecord(dir) },
    admin: { username: ann.username, token: ann.token },
    signIn: { username: root.username, password: PASSWORD },
    thread: { id: thread.id, format: 'bbcode', word: 'boats' },
  };
  write('json', `${JSON.stringify(facts, null, 2)}\n`);
} finally {
  rmSync(backup, { force: true });
  await stop();
  await postgres.stop();
}
