import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { withDatabase } from '../mysql';

const packet = (sequence, body) => Buffer.concat([Buffer.of(body.length, 0, 0, sequence), body]);
const GREETING = Buffer.from(
  `\n8.0.33\0\x01\0\0\0scramble\0\xff\xf7\xff\x02\0\x08\0\x15${'\0'.repeat(10)}` +
    'twelve-bytes\0caching_sha2_password\0',
  'latin1',
);
const FULL_AUTHENTICATION = Buffer.of(1, 4);
const KEY_REQUEST = Buffer.of(2);
/** Loopback under a name that the link takes for another machine's. */
const REMOTE = '127.1';

/** What the link sends when a MySQL 8, which MariaDB does not imitate, asks for the password. */
async function answerTo(settings) {
  let sent;
  const server = createServer((socket) => {
    socket.on('error', () => undefined).write(packet(0, GREETING));
    socket.once('data', () => {
      socket.write(packet(2, FULL_AUTHENTICATION));
      socket.once('data', (bytes) => {
        sent = bytes.subarray(4);
        socket.end();
      });
    });
  });
  await once(server.listen(settings.socket ?? { host: '127.0.0.1', port: 0 }), 'listening');
  onTestFinished(() => void server.close());
  const { port } = server.address() as any;
  const link = { port, user: 'reader', password: 'secret', name: 'site', setting: 'database' };
  const failure = await withDatabase(
    { ...link, ...settings },
    { timeoutSec: 10 },
    async () => null,
  ).catch((error) => error);
  return { sent, failure };
}

it("fetches MySQL's key on loopback", async () => {
  expect((await answerTo({ host: '127.0.0.1' })).sent).toEqual(KEY_REQUEST);
});

it('sends the password itself through a Unix socket', async () => {
  const dir = mkdtempSync(join(tmpdir(), 'rpg-socket-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  const { sent } = await answerTo({ host: '127.0.0.1', socket: join(dir, 'mysql') });
  expect(String(sent)).toBe('secret\0');
});

it('sends another machine the password only under the key that the owner gave', async () => {
  const { sent, failure } = await answerTo({ host: REMOTE });
  expect(sent).toBeUndefined();
  expect(failure.message).toMatch(/only encrypted.*`publicKey`/);

  const { publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const pem = publicKey.export({ type: 'spki', format: 'pem' });
  expect((await answerTo({ host: REMOTE, publicKey: pem })).sent).toHaveLength(256);
});
