import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';
import { stringify } from 'yaml';

import { createDataFolder } from '../../server/src/core/data-folder';

const COMMAND = join(import.meta.dirname, '../../bin/rpg-community.js');

interface CheckOptions {
  env?: Record<string, string>;
  /** Owner files by their path in the data folder, over the starter ones. */
  files?: Record<string, string>;
  /** Stops reading standard output, as `head` does. */
  closeOutput?: boolean;
}

/** Runs the built `check` on a fresh data folder with these settings. */
export function check(settings: object, { env, files, closeOutput }: CheckOptions = {}) {
  const dir = mkdtempSync(join(tmpdir(), 'rpg-check-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  createDataFolder(dir);
  const written = { 'community.yaml': stringify({ name: 'Checked', ...settings }), ...files };
  for (const [name, text] of Object.entries(written)) writeFileSync(join(dir, name), text);
  return new Promise<{ status: number | null; output: string }>((resolve) => {
    const child = execFile(
      process.execPath,
      [COMMAND, 'check', dir],
      { env: { ...process.env, ...env } },
      (_, stdout, stderr) => resolve({ status: child.exitCode, output: stdout + stderr }),
    );
    if (closeOutput) child.stdout?.destroy();
  });
}
