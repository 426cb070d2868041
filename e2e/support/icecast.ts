import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { createOggEncoder } from 'wasm-media-encoders';

import { createBroadcast } from '../../server/src/demo/broadcast';
import { renderTrack, SAMPLE_RATE, TRACKS } from '../../server/src/demo/music';
import { freePort } from './mariadb';
import { findProgram } from './programs';

const authorization = `Basic ${btoa('source:test-password')}`;
const UNPRIVILEGED = '<changeowner><user>nobody</user><group>nogroup</group></changeowner>';

async function sendVorbis(send: (audio: Buffer) => void) {
  const encoder = await createOggEncoder();
  encoder.configure({ sampleRate: SAMPLE_RATE, channels: 1, vbrQuality: 6 });
  let second = 0;
  function sendSecond() {
    const samples = renderTrack(TRACKS[0], (second++ % 20) * SAMPLE_RATE, SAMPLE_RATE);
    send(Buffer.from(encoder.encode([samples])));
  }
  const timer = setInterval(sendSecond, 500);
  return () => clearInterval(timer);
}

const sendMp3 = async (send) => (await createBroadcast(Date.now)).listen(send);

export async function setSong(origin: string, song: string) {
  const query = `mount=/live&mode=updinfo&song=${encodeURIComponent(song)}`;
  const update = () => fetch(`${origin}/admin/metadata?${query}`, { headers: { authorization } });
  await expect.poll(async () => (await update()).status).toBe(200);
}

export async function countListeners(origin: string) {
  const list = await fetch(`${origin}/admin/listclients?mount=/live`, {
    headers: { authorization },
  });
  return Number(/<listeners>(\d+)/i.exec(await list.text())?.[1]);
}

/** An Icecast whose mount `/live` is on the air. Resolves to its origin. */
export async function startIcecast(type = 'audio/mpeg') {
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
    `PUT /live HTTP/1.0\r\nAuthorization: ${authorization}\r\nContent-Type: ${type}\r\n\r\n`,
  );
  await once(source, 'data');
  const send = type === 'audio/mpeg' ? sendMp3 : sendVorbis;
  onTestFinished(await send((audio) => source.write(audio)));
  return origin;
}
