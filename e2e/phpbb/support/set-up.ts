import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';

import type { TestProject } from 'vitest/node';

import { findProgram } from '../../support/programs';
import { EXTENSION, runPhp, switchExtension } from './run-php';

declare module 'vitest' {
  interface ProvidedContext {
    phpbb: { dir: string; url: string; secret: string };
  }
}

/** Installs the extension afresh in the board that RPG_TEST_PHPBB names, and serves that board. */
export default async function setUp(project: TestProject) {
  const dir = resolve(process.env.RPG_TEST_PHPBB ?? '');
  if (!existsSync(join(dir, 'config.php'))) {
    throw new Error('Set RPG_TEST_PHPBB to the folder of an installed, throwaway phpBB 3.3.');
  }
  const program = findProgram(['php'], 'php-cli');

  const target = join(dir, 'ext', EXTENSION);
  // Both fail where the extension was never installed.
  for (const step of ['disable', 'purge'] as const)
    await switchExtension(dir, step).catch(() => {});
  rmSync(target, { recursive: true, force: true });
  cpSync(join(import.meta.dirname, '../../../bridges/phpbb'), target, { recursive: true });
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
  project.provide('phpbb', { dir, url: `${url}/`, secret });
  return () => void process.kill(-server.pid!);
}
