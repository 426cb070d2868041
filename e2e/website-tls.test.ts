import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { check } from './support/check';
import { startMariaDb } from './support/mariadb';
import { findProgram } from './support/programs';
import { SAMP } from './support/site-tables';

const dir = mkdtempSync(join(tmpdir(), 'rpg-tls-'));
const trusting = { env: { NODE_EXTRA_CA_CERTS: join(dir, 'ca.pem') } };
let mariadb, site;

function certify(file, ...options) {
  const request = `req -x509 -newkey rsa:2048 -nodes -keyout ${file}.key -out ${file}.pem`;
  execFileSync(
    findProgram(['openssl'], 'openssl'),
    [...request.split(' '), '-subj', `/CN=Test ${file}`, ...options],
    { cwd: dir, stdio: 'pipe' },
  );
}

const certifyServer = (name) =>
  certify('server', '-CA', 'ca.pem', '-CAkey', 'ca.key', '-addext', `subjectAltName=${name}`);

async function serveAs(name) {
  certifyServer(name);
  await site.run('FLUSH SSL');
}

const link = (change, options) =>
  check(
    { website: { preset: 'samp', database: { ...site.settings, tls: true, ...change } } },
    options,
  );

beforeAll(async () => {
  certify('ca');
  certifyServer('IP:127.0.0.1');
  mariadb = await startMariaDb([
    `--ssl-ca=${dir}/ca.pem`,
    `--ssl-cert=${dir}/server.pem`,
    `--ssl-key=${dir}/server.key`,
  ]);
  site = await mariadb.database(`${SAMP}; ALTER USER reader@'127.0.0.1' REQUIRE SSL`);
});

afterAll(async () => {
  await mariadb?.stop();
  rmSync(dir, { recursive: true });
});

it.each([
  { name: 'IP:127.0.0.1', host: '127.0.0.1', other: 'localhost' },
  { name: 'DNS:localhost', host: 'localhost', other: '127.0.0.1' },
])(
  "takes a private CA's certificate for $name at that host alone",
  async ({ name, host, other }) => {
    await serveAs(name);
    expect(await link({ host }, trusting)).toMatchObject({
      status: 0,
      output: expect.stringContaining('20 read'),
    });
    expect((await link({ host: other }, trusting)).output).toMatch(
      /FAILED +accounts: website\.database: .*does not match.*Set `host` to a name/,
    );
  },
);

it('refuses a certificate from an unknown CA, and says how to trust it', async () => {
  await serveAs('IP:127.0.0.1');
  expect((await link({})).output).toMatch(/FAILED +accounts: .*NODE_EXTRA_CA_CERTS/);
});

it('points to `tls` when the user may not connect without it', async () => {
  expect((await link({ tls: false })).output).toMatch(/Access denied.*`tls: true`/);
});
