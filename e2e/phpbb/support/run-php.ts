import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { EXTENSION_NAME } from '../../../server/src/cli/extension';

export const switchExtension = (dir: string, step: 'enable' | 'disable' | 'purge') =>
  promisify(execFile)('php', ['bin/phpbbcli.php', `extension:${step}`, EXTENSION_NAME], {
    cwd: dir,
  });

/** Runs PHP inside the board, with `$input`, and resolves to what it returns. */
export const runPhp = (dir: string, code: string, input: unknown = {}): Promise<any> =>
  new Promise((resolve, reject) => {
    const script = join(import.meta.dirname, 'run.php');
    execFile('php', [script], { cwd: dir, maxBuffer: Infinity }, (error, output, errors) =>
      error ? reject(new Error(output + errors)) : resolve(JSON.parse(output)),
    ).stdin!.end(JSON.stringify({ code, input }));
  });
