import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

it('runs the demo beside Expo, and stops both together', { timeout: 240_000 }, async () => {
  const port = String(await freePort());
  // Stopping Expo can leave Metro's cache half written, so no other run shares it.
  const caches = mkdtempSync(join(tmpdir(), 'rpg-expo-'));
  const phone = spawn(
    process.execPath,
    ['--import', 'tsx', 'scripts/phone.ts', '--localhost', '--port', port],
    // Headless, Expo does not download its desktop debugger.
    {
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        PHONE_HOST: '127.0.0.1',
        PORT: '0',
        TMPDIR: caches,
      },
    },
  );
  const closed = once(phone, 'close');
  onTestFinished(async () => {
    phone.kill();
    await closed;
    rmSync(caches, { recursive: true });
  });
  let output = '';
  phone.stdout.on('data', (text) => (output += text));
  phone.stderr.on('data', (text) => (output += text));
  // Metro also prints errors that it recovers from, so only an exit is a failure.
  const settled = () => output.includes('Waiting on') || phone.exitCode !== null;
  await expect.poll(settled, { timeout: 200_000 }).toBe(true);

  const [, url, dir] = /ready at (\S+)[^]*Data folder: (.*)[^]*Waiting on/.exec(output) ?? [];
  expect(url, output).toBeDefined();
  expect((await fetch(`${url}/openapi.json`)).status).toBe(200);
  const headers = { 'expo-platform': 'android', accept: 'application/json' };
  const manifest = await (await fetch(`http://127.0.0.1:${port}`, { headers })).text();
  expect(manifest).toContain('launchAsset');

  phone.kill();
  await closed;
  expect(existsSync(dir!)).toBe(false);
});
