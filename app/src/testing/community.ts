import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const PASSWORD = 'correct horse';

function startServerProcess() {
  const child = fork(join(__dirname, 'community-process.mts'), {
    cwd: join(__dirname, '../../..'),
    execArgv: ['--import', 'tsx'],
    // Unlike JSON, this keeps undefined arguments and buffers.
    serialization: 'advanced',
  });
  const waiting = new Map();
  let lastId = 0;
  const exited = once(child, 'exit').then(() =>
    waiting.forEach(({ reject }) => reject(new Error('The test server has stopped.'))),
  );

  child.on('message', ({ id, error, handle, value }: any) => {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    if (error) reject(new Error(error));
    else resolve(handle === undefined ? value : remote(handle, [], value));
  });

  function remote(handle, path, known = {}) {
    const call = (...args) =>
      new Promise((resolve, reject) => {
        waiting.set(++lastId, { resolve, reject });
        child.send({ id: lastId, handle, path, args });
      });
    return new Proxy(call, {
      get(_, name) {
        if (name === 'then' || typeof name === 'symbol') return undefined;
        return Object.hasOwn(known, name) ? known[name] : remote(handle, [...path, name]);
      },
    });
  }

  async function stop() {
    if (child.connected) child.disconnect();
    await exited;
  }

  return { root: remote(0, []), stop };
}

// One for each test file, as loading the server takes longer than most tests.
let server;
afterAll(() => server?.stop());

/**
 * The server's test community (server/src/testing/community.ts) in a child process, with the app
 * pointed at it. Its methods, and those of its members and their sockets, all return promises.
 */
export async function startCommunity(options = {}): Promise<any> {
  server ??= startServerProcess();
  const community = await server.root.startCommunity(options);
  process.env.EXPO_PUBLIC_SERVER_URL = community.url;
  process.env.EXPO_PUBLIC_INTEGRITY_TOKEN = community.integrity;
  return community;
}
