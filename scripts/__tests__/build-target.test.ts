import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { buildIfStale } from '../build-target';

let root;
const at = (path) => join(root, path);
const target = {
  name: 'part',
  inputs: ['src'],
  async write(outDir) {
    mkdirSync(outDir);
    writeFileSync(join(outDir, 'out'), readdirSync(at('src')).join());
  },
};

beforeEach(async () => {
  root = mkdtempSync(join(tmpdir(), 'rpg-build-'));
  mkdirSync(at('src'));
  writeFileSync(at('src/a.ts'), 'one');
  await buildIfStale(root, target);
});

afterEach(() => rmSync(root, { recursive: true }));

describe('a build', () => {
  it('is kept when only a time or a test changed', async () => {
    utimesSync(at('src/a.ts'), 5, 5);
    mkdirSync(at('src/__tests__'));
    writeFileSync(at('src/__tests__/a.test.ts'), 'test');
    expect(await buildIfStale(root, target)).toBe(false);
  });

  it.each([
    ['an edit', () => writeFileSync(at('src/a.ts'), 'two')],
    ['a rename', () => renameSync(at('src/a.ts'), at('src/b.ts'))],
    ['the loss of its output', () => rmSync(at('dist/part'), { recursive: true })],
  ])('is made again after %s', async (_, change) => {
    change();
    expect(await buildIfStale(root, target)).toBe(true);
    expect(await buildIfStale(root, target)).toBe(false);
  });

  it('survives a failed attempt, and stays stale', async () => {
    writeFileSync(at('src/b.ts'), 'two');
    const failing = { ...target, write: () => Promise.reject(new Error('broken')) };
    await expect(buildIfStale(root, failing)).rejects.toThrow('broken');
    expect(readFileSync(at('dist/part/out'), 'utf8')).toBe('a.ts');
    expect(await buildIfStale(root, target)).toBe(true);
  });
});
