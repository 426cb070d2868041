import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';

import { createBroadcast } from '../../server/src/demo/broadcast';
import { freePort } from './mariadb';
import { findProgram } from './programs';

export const authorization = `Basic ${btoa('source:test-password')}`;
const UNPRIVILEGED = '<changeowner><user>nobody</user><group>nogroup</group></changeowner>';

/** An Icecast whose mount `/live` is on the air. Resolves to its origin. */
export async function startIcecast() {
  const program = findProgram(['icecast2', 'icecast'], 'icecast2');
  const port = await freePort();

  const dir = mkdtempSync(join(tmpdir(), 'rpg-icecast-'));
  chmodSync(dir, 0o755);
  writeFileSync(
    join(dir, 'icecast.xml'),
    `<icecast>
      <hostname>127.0.0.1</hostname>
      <authentication><source-password>test-password</source-password></authentication>
      <listen-socket><port>${port}</port><bind-address>127.0.0.1</bind-address></listen-socket>
      <mount><mount-name>/live</mount-name><max-listeners>2</max-listeners></mount>
      <paths><logdir>${dir}</logdir><webroot>${dir}</webroot><adminroot>${dir}</adminroot></paths>
      <logging><accesslog>-</accesslog><errorlog>-</errorlog></logging>
      <security>${process.getuid?.() === 0 ? UNPRIVILEGED : ''}</security>
    </icecast>`,
  );
  const icecast = spawn(program, ['-c', join(dir, 'icecast.xml')], { stdio: 'ignore' });
  onTestFinished(() => {
    icecast.kill('SIGKILL');
    rmSync(dir, { recursive: true });
  });
  const origin = `http://127.0.0.1:${port}`;
  await expect.poll(() => fetch(`${origin}/live`).then(({ status }) => status)).toBe(404);

  const source = connect(port, '127.0.0.1').on('error', () => {});
  source.write(
    `PUT /live HTTP/1.0\r\nAuthorization: ${authorization}\r\nContent-Type: audio/mpeg\r\n\r\n`,
  );
  await once(source, 'data');
  onTestFinished((await createBroadcast(Date.now)).listen((audio) => source.write(audio)));
  return origin;
}
