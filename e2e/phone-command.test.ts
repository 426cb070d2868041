import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';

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
      },
    },
  );
  onTestFinished(() => void phone.kill());
  let output = '';
  phone.stdout.on('data', (text) => (output += text));
  phone.stderr.on('data', (text) => (output += text));
  await expect.poll(() => output, { timeout: 200_000 }).toMatch(/Waiting on|Error|error:/);

  const [, url, dir] = /ready at (\S+)[^]*Data folder: (.*)[^]*Waiting on/.exec(output) ?? [];
  expect(url, output).toBeDefined();
  expect((await fetch(`${url}/openapi.json`)).status).toBe(200);
  const headers = { 'expo-platform': 'android', accept: 'application/json' };
  const manifest = await (await fetch(`http://127.0.0.1:${port}`, { headers })).text();
  expect(manifest).toContain('launchAsset');

  phone.kill();
  await once(phone, 'close');
  expect(existsSync(dir!)).toBe(false);
});
