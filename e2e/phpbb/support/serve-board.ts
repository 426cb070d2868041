import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

import { unzipSync } from 'fflate';

import { EXTENSION_NAME, extensionZip } from '../../../server/src/cli/extension';
import { findProgram } from '../../support/programs';
import { runPhp, switchExtension } from './run-php';

/** Installs the extension afresh in the board that RPG_TEST_PHPBB names, and serves that board. */
export async function serveBoard() {
  const dir = resolve(process.env.RPG_TEST_PHPBB ?? '');
  if (!existsSync(join(dir, 'config.php'))) {
    throw new Error('Set RPG_TEST_PHPBB to the folder of an installed, throwaway phpBB 3.3.');
  }
  const program = findProgram(['php'], 'php-cli');

  const target = join(dir, 'ext', EXTENSION_NAME);
  // Both fail where the extension was never installed.
  for (const step of ['disable', 'purge'] as const)
    await switchExtension(dir, step).catch(() => {});
  rmSync(target, { recursive: true, force: true });
  for (const [name, content] of Object.entries(unzipSync(extensionZip()))) {
    const file = join(dir, 'ext', name);
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, content);
  }
  await switchExtension(dir, 'enable');
  const secret = await runPhp(dir, `return $config['rpg_bridge_secret'];`);

  const limits = ['-d', 'memory_limit=128M', '-d', 'max_execution_time=30'];
  // Tests switch the extension on the command line, which cannot empty the server's opcode cache.
  const fresh = ['-d', 'opcache.revalidate_freq=0'];
  const server = spawn(program, [...limits, ...fresh, '-S', '127.0.0.1:0'], {
    cwd: dir,
    env: { ...process.env, PHP_CLI_SERVER_WORKERS: '4' },
    stdio: ['ignore', 'ignore', 'pipe'],
    // Its workers end only with their group.
    detached: true,
  });
  const [greeting] = await once(server.stderr, 'data');
  const [url] = /http:[/\d.:]+/.exec(greeting)!;
  server.stderr.resume();
  const group = server.pid!;
  return { dir, url: `${url}/`, secret, group, stop: () => void process.kill(-group) };
}
