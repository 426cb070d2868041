import { createPublicKey } from 'node:crypto';
import { isIPv6 } from 'node:net';

import { z } from 'zod';

import { flag, looseText, webAddress } from './fields';
import {
  DATABASE_FIX,
  HOOK_FIX,
  isPublicAddress,
  PLAIN_TEXT_PROBLEM,
  plainDatabaseHost,
  plainHookHost,
} from './plain-text';

// As a number, 007 or 1e5 would silently become another secret.
export const secret = z
  .string('Put this in quotes.')
  .refine((text) => !/^[‘’“”„].*[‘’“”]$/.test(text), "Use 'straight quotes', not curly ones.");

function isPublicKey(pem: string): boolean {
  try {
    return createPublicKey(pem).asymmetricKeyType === 'rsa';
  } catch {
    return false;
  }
}

// A pasted connection string holds the password, and a failed look-up would repeat it.
const bareHost = looseText.refine(
  (host) => isIPv6(host) || !/[\s/:@=]/.test(host),
  'Write only the host name or IP address here, and the rest under its own keys.',
);

export const databaseSchema = z
  .strictObject({
    host: bareHost.default('127.0.0.1'),
    port: z.int().min(1).max(65_535).default(3306),
    socket: looseText.optional(),
    user: looseText,
    password: secret.optional(),
    name: looseText,
    tls: flag.default(false),
    tunnel: flag.default(false),
    publicKey: z
      .string()
      .refine(isPublicKey, 'Paste the whole key, from BEGIN to END, under `publicKey: |`.')
      .optional(),
  })
  .refine((database) => !isPublicAddress(plainDatabaseHost(database) ?? ''), {
    path: ['host'],
    error: `${PLAIN_TEXT_PROBLEM} ${DATABASE_FIX}`,
  });

/** A program on the website to which we send members' passwords. */
export const endpointSchema = z
  .strictObject({
    url: webAddress.refine(
      (url) => !/^\w+:\/\/[^/?#]*@/.test(url),
      'Leave the user and password out of the address: the secret guards it.',
    ),
    secret: secret.regex(/^[!-~]{16,}$/, 'Use 16 or more ASCII letters, digits or signs.'),
    tunnel: flag.default(false),
  })
  .refine((endpoint) => !isPublicAddress(plainHookHost(endpoint) ?? ''), {
    path: ['url'],
    error: `${PLAIN_TEXT_PROBLEM} ${HOOK_FIX}`,
  });
