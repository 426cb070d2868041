import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { onTestFinished } from 'vitest';

import { selfSigned } from './certificate';
import { freePort } from './mariadb';
import { findProgram } from './programs';

const GUIDE = readFileSync(join(import.meta.dirname, '../../docs/deploy.md'), 'utf8');

/** The guide's first block of code in a language. */
const documented = (language: string): string =>
  GUIDE.split(`\`\`\`${language}\n`)[1]!.split('```')[0]!;

/** Caddy with the guide's Caddyfile, on loopback ports and with a self-signed certificate. */
export async function startProxy(serverPort: number) {
  const dir = mkdtempSync(join(tmpdir(), 'rpg-proxy-'));
  const ca = selfSigned(dir).cert;
  const url = `https://127.0.0.1:${await freePort()}`;
  const plainUrl = `http://127.0.0.1:${await freePort()}`;
  const site = documented('caddyfile').replace('127.0.0.1:3000', `127.0.0.1:${serverPort}`);
  const at = (address: string, more = '') =>
    site.replace('community.example.com {', `${address} {\nbind 127.0.0.1\n${more}`);
  const options = '{\nadmin off\nauto_https disable_redirects\n}\n';
  writeFileSync(join(dir, 'Caddyfile'), options + at(url, 'tls cert.pem key.pem') + at(plainUrl));

  const child = spawn(findProgram(['caddy'], 'caddy'), ['run'], {
    cwd: dir,
    env: { HOME: dir },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exited = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exited;
  });
  await new Promise<void>((resolve, reject) => {
    let last = '';
    createInterface(child.stderr).on('line', (line) => {
      if ((last = line).includes('serving initial configuration')) resolve();
    });
    void exited.then(() => reject(new Error(`Caddy did not start: ${last}`)));
  });
  return { url, ca, plainUrl };
}
