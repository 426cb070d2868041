import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

import { readOwnerFile } from './owner-file';
import { yamlParser } from './owner-yaml';
import { OwnerError } from './refusal';

const KEY_LENGTH = 32;
const key = z.string().min(KEY_LENGTH);

const secretsSchema = z.object({
  sessionKey: key,
  integrityKey: key,
  ingestKey: key,
  fingerprintKey: key,
  crashKey: key,
});

export type Secrets = z.infer<typeof secretsSchema>;

export const SECRETS_FILE = 'secrets.json';

export function writeFreshSecrets(dir: string): void {
  const secrets = Object.keys(secretsSchema.shape).map((name) => [
    name,
    randomBytes(32).toString('hex'),
  ]);
  writeFileSync(
    join(dir, SECRETS_FILE),
    `${JSON.stringify(Object.fromEntries(secrets), null, 2)}\n`,
    {
      mode: 0o600,
      flag: 'wx',
    },
  );
}

export function readSecrets(dir: string, env: NodeJS.ProcessEnv): Secrets {
  const secrets = readOwnerFile(dir, SECRETS_FILE, yamlParser(secretsSchema));
  const ingestKey = env.RPG_INGEST_KEY ?? secrets.ingestKey;
  if (ingestKey.trim().length < KEY_LENGTH) {
    throw new OwnerError(
      `RPG_INGEST_KEY needs at least ${KEY_LENGTH} characters. Make one with \`openssl rand -hex 32\`, or unset it.`,
    );
  }
  return { ...secrets, ingestKey };
}
