import { execFile } from 'node:child_process';
import { join } from 'node:path';

/** Runs PHP inside the board, with `$input`, and resolves to what it returns. */
export const runPhp = (dir: string, code: string, input: unknown = {}): Promise<any> =>
  new Promise((resolve, reject) => {
    const script = join(import.meta.dirname, 'run.php');
    execFile('php', [script], { cwd: dir, maxBuffer: Infinity }, (error, output, errors) =>
      error ? reject(new Error(output + errors)) : resolve(JSON.parse(output)),
    ).stdin!.end(JSON.stringify({ code, input }));
  });
