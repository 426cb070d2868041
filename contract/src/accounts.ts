import { z } from 'zod';

import { httpCall } from './call';
import { groupIdSchema } from './groups';
import { ingestRecordsSchema, ingestResultSchema } from './ingest';
import { restrictionSchema } from './restrictions';
import { externalIdSchema, storableSchema, timeInputSchema } from './shapes';
import { TEXT_LIMITS, textSchema } from './text';
import { roleSchema } from './user';

export const PASSWORD_SCHEMES = [
  'bcrypt',
  'argon2',
  'phpbb',
  'wordpress',
  'mybb',
  'smf',
  'woltlab',
  'xenforo',
  'whirlpool',
  'sha256',
  'md5',
] as const;

export type PasswordScheme = (typeof PASSWORD_SCHEMES)[number];

const schemeSchema = z.enum(PASSWORD_SCHEMES);

export const storedPasswordSchema = z.object({
  /** A list where one column mixes several schemes. */
  scheme: z.union([schemeSchema, z.array(schemeSchema).min(1).max(PASSWORD_SCHEMES.length)]),
  hash: storableSchema(1000).min(1),
  salt: storableSchema(255).nullish(),
  /** The code page in which the password was hashed, when not UTF-8. */
  encoding: storableSchema(40).nullish(),
  /** In base 32. With one, sign-in asks for a code. */
  totpSecret: storableSchema(255).nullish(),
});

export type StoredPassword = z.infer<typeof storedPasswordSchema>;

export const accountRecordSchema = z.object({
  id: externalIdSchema,
  username: textSchema(TEXT_LIMITS.username),
  /** Shown in place of `username`, which then serves only to sign in. */
  displayName: storableSchema(400).nullish(),
  role: roleSchema,
  groups: z
    .array(z.union([groupIdSchema, z.int().transform(String)]))
    .max(500)
    .nullish(),
  restrictions: z.array(restrictionSchema).max(10).nullish(),
  rank: storableSchema(100).nullish(),
  registeredAt: timeInputSchema.nullable(),
  banned: z.boolean(),
  banReason: storableSchema(2000).nullish(),
  banUntil: timeInputSchema.nullish(),
  /** Left out, the password already held stays. */
  password: storedPasswordSchema.nullish(),
});

export type AccountRecord = z.infer<typeof accountRecordSchema>;

export const ingestAccounts = httpCall({
  summary: "Mirror the website's accounts",
  method: 'PUT',
  path: '/accounts',
  access: 'ingest',
  lock: 'open',
  body: z.object({ asOf: timeInputSchema, accounts: ingestRecordsSchema(accountRecordSchema) }),
  answer: ingestResultSchema,
});
