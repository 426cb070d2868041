import { mkdirSync, mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';

import { expectLinearWork } from '../../testing/linear-work';
import { createDataFolder } from '../data-folder';
import { readOwnerFile } from '../owner-file';
import { yamlParser } from '../owner-yaml';
import { readSecrets } from '../secrets';

const parse = (text) => yamlParser(z.unknown())(text, 0);
const lines = (count, line) => Array.from({ length: count }, (_, n) => line(n)).join('\n');

function folder() {
  const dir = mkdtempSync(join(tmpdir(), 'rpg-files-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  return dir;
}

test('a file over 1 MiB is refused unread', () => {
  const [dir, parser] = [folder(), vi.fn()];
  writeFileSync(join(dir, 'big.yaml'), '#'.repeat(1024 * 1024 + 1));
  expect(() => readOwnerFile(dir, 'big.yaml', parser)).toThrow('big.yaml: the file is larger');
  expect(parser).not.toHaveBeenCalled();
});

test.each([
  ['brackets', `a: 1\nb: ${'['.repeat(500_000)}`, 'nested too deeply'],
  ['dashes', `a:\n${'- '.repeat(400_000)}`, 'nested too deeply'],
  ['entries', `a: 1\nb: [${'1,'.repeat(400_000)}]`, 'too many entries'],
  ['aliases', `a: &a 1\nb: [${'*a,'.repeat(50_000)}]`, 'anchors and aliases'],
])('YAML with endless %s is refused by its line', (_, text, problem) => {
  expect(() => parse(text)).toThrow(
    expect.objectContaining({ line: 2, message: expect.stringContaining(problem) }),
  );
});

test('aliases work, but may not multiply each other', () => {
  expect(parse('a: &a { x: 1 }\nb: *a')).toEqual({ a: { x: 1 }, b: { x: 1 } });
  const laughs = lines(20, (n) => `k${n + 1}: &k${n + 1} [${`*k${n},`.repeat(9)}]`);
  expect(() => parse(`k0: &k0 ha\n${laughs}`)).toThrow('alias count');
});

test('a repeated key is found, in time that grows with the keys', () => {
  expect(() => parse('a: 1\nb: 2\na: 3')).toThrow(expect.objectContaining({ line: 3 }));
  expectLinearWork((size) => lines(size, (n) => `key${n}: 1`), parse, 24_000);
});

test('a data folder made in an existing folder is private', () => {
  const dir = join(folder(), 'shared');
  mkdirSync(dir, { mode: 0o755 });
  createDataFolder(dir);
  for (const name of ['.', ...readdirSync(dir, { recursive: true })]) {
    const stats = statSync(join(dir, name));
    expect(stats.mode & 0o777, name).toBe(stats.isDirectory() ? 0o700 : 0o600);
  }
});

test('a short ingest key is refused', () => {
  const dir = folder();
  createDataFolder(dir);
  for (const RPG_INGEST_KEY of ['', 'x', 'x'.repeat(31), `x${' '.repeat(40)}`])
    expect(() => readSecrets(dir, { RPG_INGEST_KEY })).toThrow('at least 32 characters');
  expect(readSecrets(dir, { RPG_INGEST_KEY: 'x'.repeat(32) }).ingestKey).toBe('x'.repeat(32));
});
