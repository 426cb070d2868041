import { createHmac } from 'node:crypto';

import type { PasswordScheme } from '@rpg/contract/accounts';
import { unserialize } from 'php-serialize';
import { z } from 'zod';

import { hexDigest, isHex, sameHex, type BytesCheck } from './digests';
import { argon2Check, bcryptCheck, bcryptLike, phpassCheck, phpassLike } from './slow-hashes';

export interface Attempt {
  password: string;
  username: string;
  pepper: string;
}

export interface Verifier {
  check: BytesCheck;
  /** Each text that the website may have hashed for this attempt. The password, if left out. */
  texts?: (attempt: Attempt) => string[];
}

/** Reads a stored hash. Null means that it is not of this scheme, or costs absurdly much. */
type Scheme = (hash: string, salt: string) => Verifier | null;

const verifier = (check: BytesCheck | null, texts?: Verifier['texts']): Verifier | null =>
  check && { check, texts };

const prepared = (check: BytesCheck | null, prepare: (password: Buffer) => Promise<string>) =>
  check && (async (password: Buffer) => check(Buffer.from(await prepare(password))));

const hexCheck = (
  hash: string,
  length: number,
  digest: (password: Buffer) => string | Promise<string>,
): BytesCheck | null =>
  isHex(hash, length) ? async (password) => sameHex(await digest(password), hash) : null;

const phpCheck = (hash: string) => bcryptCheck(hash) ?? argon2Check(hash) ?? phpassCheck(hash);

/** phpBB and WordPress still take it, and it is how their owners reset a password in SQL. */
const bareMd5Check = (hash: string) => hexCheck(hash, 32, (password) => hexDigest('md5', password));

const phpTrim = (text: string) => text.replace(/^[ \t\n\r\0\v]+|[ \t\n\r\0\v]+$/g, '');

const HTML_ESCAPES: Record<string, string> = { '&': 'amp', '<': 'lt', '>': 'gt', '"': 'quot' };

const PHPBB_CHAIN = /^\$H\\(2[ay])\$([./\w]{9})\$(\d\d)\\([./\w]{22})\$([./\w]{31})$/;

/** phpBB's clean-up job wraps the digest of an old phpass hash in bcrypt. */
function phpbbChainCheck(hash: string): BytesCheck | null {
  const [, version, setting, cost, salt, digest] = PHPBB_CHAIN.exec(hash) ?? [];
  const inner = `$H$${setting}`;
  if (!phpassCheck(inner.padEnd(34, '.'))) return null;
  return prepared(bcryptCheck(`$${version}$${cost}$${salt}${digest}`), async (password) =>
    (await phpassLike(inner, password)).slice(inner.length),
  );
}

const phpbb: Scheme = (hash) =>
  verifier(phpCheck(hash) ?? phpbbChainCheck(hash) ?? bareMd5Check(hash), ({ password }) => [
    phpTrim(password)
      .normalize('NFC')
      .replace(/[&<>"]/g, (sign) => `&${HTML_ESCAPES[sign]};`),
  ]);

const wordpress: Scheme = (hash) =>
  verifier(
    hash.startsWith('$wp$')
      ? prepared(bcryptCheck(hash.slice(3)), async (password) =>
          createHmac('sha384', 'wp-sha384').update(password).digest('base64'),
        )
      : (phpCheck(hash) ?? bareMd5Check(hash)),
    // The web form adds backslashes before it hashes; other routes do not.
    ({ password }) => [phpTrim(password).replace(/['"\\]/g, '\\$&'), phpTrim(password)],
  );

const mybb: Scheme = (hash, salt) =>
  verifier(
    hexCheck(hash, 32, (password) =>
      hexDigest('md5', hexDigest('md5', salt), hexDigest('md5', password)),
    ),
  );

const smf: Scheme = (hash) =>
  verifier(
    bcryptCheck(hash) ?? hexCheck(hash, 40, (text) => hexDigest('sha1', text)),
    // By its version, SMF lowers the whole name (a final Σ becomes ς), each letter, or ASCII alone.
    ({ username, password }) =>
      [/.+/g, /./gu, /[A-Z]/g].map(
        (parts) => username.replace(parts, (part) => part.toLowerCase()) + password,
      ),
  );

const woltlab: Scheme = (hash) => {
  if (hash.startsWith('Bcrypt:')) return verifier(bcryptCheck(hash.slice('Bcrypt:'.length)));
  const twice = hash.replace(/^DoubleBcrypt:/, '');
  return verifier(prepared(bcryptCheck(twice), (password) => bcryptLike(twice, password)));
};

const xenforoData = z.object({
  hash: z.string(),
  salt: z.string().default(''),
  hashFunc: z.enum(['sha256', 'sha1']).optional(),
});

function readXenforoData(serialised: string) {
  try {
    return xenforoData.parse(unserialize(serialised));
  } catch {
    return null;
  }
}

const xenforo: Scheme = (serialised) => {
  const data = readXenforoData(serialised);
  if (!data) return null;
  const { hash, salt, hashFunc } = data;
  if (!hashFunc) return verifier(phpCheck(hash));
  return verifier(
    hexCheck(hash, hashFunc === 'sha1' ? 40 : 64, (password) =>
      hexDigest(hashFunc, hexDigest(hashFunc, password), salt),
    ),
  );
};

/** A gamemode's own digest. Rows from before it had a pepper or salt share the column. */
const gamemode =
  (length: number, digest: (text: Buffer) => string | Promise<string>): Scheme =>
  (hash, salt) =>
    verifier(hexCheck(hash, length, digest), ({ password, pepper }) =>
      [pepper + password, password].flatMap((text) => [text + salt, text]),
    );

export const SCHEMES: Record<PasswordScheme, Scheme> = {
  bcrypt: (hash) => verifier(bcryptCheck(hash)),
  argon2: (hash) => verifier(argon2Check(hash)),
  phpbb,
  wordpress,
  mybb,
  smf,
  woltlab,
  xenforo,
  whirlpool: gamemode(128, async (text) => (await import('hash-wasm')).whirlpool(text)),
  sha256: gamemode(64, (text) => hexDigest('sha256', text)),
  md5: gamemode(32, (text) => hexDigest('md5', text)),
};
