import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';
import { stringify } from 'yaml';

import { withMariaDb } from './support/linked-community';
import { SAMP } from './support/site-tables';

const { database } = withMariaDb();
const COMMAND = join(import.meta.dirname, '../bin/rpg-community.js');

function check(website) {
  const dir = mkdtempSync(join(tmpdir(), 'rpg-check-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  const run = (name) => spawnSync(process.execPath, [COMMAND, name, dir], { encoding: 'utf8' });
  run('init');
  writeFileSync(join(dir, 'community.yaml'), stringify({ name: 'Checked', website }));
  const { status, stdout, stderr } = run('check');
  return { status, output: stdout + stderr };
}

it('prints one account and one character, and no secret', async () => {
  const site = await database(SAMP);
  const { status, output } = check({
    preset: 'samp',
    database: site.settings,
    characters: { preset: 'samp' },
  });
  expect(status, output).toBe(0);
  expect(output).toMatch(/"username":"Ann"[^]*"money":100[^]*house\.png/);
  const [{ password }] = await site.run('SELECT password FROM accounts');
  expect(output).not.toContain(password);
  expect(output).not.toContain(site.settings.password);
});

it('names the setting at fault, the cause and the fix', async () => {
  const { settings } = await database(SAMP);
  for (const [change, expected] of [
    [{ database: { ...settings, password: 'not-this-one' } }, /database: Access denied.*Check the/],
    [{ preset: 'phpbb' }, /website\.queries\.bans: .*tablePrefix|website\.queries\.bans: .*grant/],
    [{ passwordScheme: 'bcrypt' }, /website\.passwordScheme: .*not in the form of bcrypt/],
    [{ queries: { accounts: 'SELECT 1 AS id' } }, /does not return username, password_hash/],
    [{ characters: { preset: 'esx' } }, /line \d+: website\.characters\.owners/],
  ]) {
    const { status, output } = check({ preset: 'samp', database: settings, ...change });
    expect(status).toBe(1);
    expect(output).toMatch(expected);
    expect(output).not.toContain('not-this-one');
  }
});
