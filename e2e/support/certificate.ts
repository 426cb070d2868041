import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

/** A certificate for 127.0.0.1, also as key.pem and cert.pem in `dir`. */
export function selfSigned(dir = mkdtempSync(join(tmpdir(), 'rpg-tls-'))) {
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }));
  const key = '-newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -keyout key.pem';
  const name = '-subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', `req -x509 ${key} ${name} -out cert.pem`.split(' '), {
    cwd: dir,
    stdio: 'pipe',
  });
  return { key: readFileSync(join(dir, 'key.pem')), cert: readFileSync(join(dir, 'cert.pem')) };
}
