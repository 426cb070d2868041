import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { onTestFinished } from 'vitest';

import { connectSocket, httpClient } from '../../server/src/testing/client';
import type { TestCommunity, TestMember } from '../../server/src/testing/community';

export const COMMAND = join(import.meta.dirname, '../../bin/rpg-community.js');

/** Serves a community's folder with the built command, in a process that a test can kill. */
export async function startInstance({ dir, env, integrity }: TestCommunity, port = 0) {
  const child = spawn(process.execPath, [COMMAND, 'serve', dir, '--port', String(port)], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const kill = async () => void (child.kill('SIGKILL'), await exited);
  onTestFinished(kill);

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      if (entry.msg === 'serving') resolve(entry.url);
    });
    void exited.then(() => reject(new Error('The server did not start.')));
  });

  return {
    kill,
    /** The same session, calling this instance. */
    as: ({ headers, token }: TestMember) => ({
      ...httpClient(() => `${url}/api`, headers),
      connect: () => connectSocket(url, { token, integrity }),
    }),
  };
}
