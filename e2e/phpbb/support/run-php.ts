import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { EXTENSION_NAME } from '../../../server/src/cli/extension';

export async function switchExtension(dir: string, step: 'enable' | 'disable' | 'purge') {
  const command = (...words: string[]) =>
    promisify(execFile)('php', ['bin/phpbbcli.php', ...words], { cwd: dir });
  await command(`extension:${step}`, EXTENSION_NAME);
  // The admin panel does this by itself, and the command line does not.
  await command('cache:purge');
}

/** Runs PHP inside the board, with `$input`, and resolves to what it returns. */
export const runPhp = (dir: string, code: string, input: unknown = {}): Promise<any> =>
  new Promise((resolve, reject) => {
    const script = join(import.meta.dirname, 'run.php');
    execFile('php', [script], { cwd: dir, maxBuffer: Infinity }, (error, output, errors) =>
      error ? reject(new Error(output + errors)) : resolve(JSON.parse(output)),
    ).stdin!.end(JSON.stringify({ code, input }));
  });
