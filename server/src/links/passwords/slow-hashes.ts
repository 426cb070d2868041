import { timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';

import pLimit from 'p-limit';

import { sameSecret, type BytesCheck } from './digests';

/** Leaves half the cores to chat and one of libuv's four threads to files, and bounds memory. */
export const inTurn = pLimit(Math.min(3, Math.ceil(availableParallelism() / 2)));

// Most communities use one of the two, and a bridged one neither.
export const loadArgon2 = () => import('@node-rs/argon2');
const loadBcrypt = () => import('@node-rs/bcrypt');

// Far above what websites use. A hash beyond these would hold a thread for minutes.
const MAX_BCRYPT_COST = 16;
const MAX_PHPASS_COST = 20;
const MAX_ARGON2 = { memoryKiB: 262_144, passes: 32, lanes: 64 };

const BCRYPT = /^\$2[abxy]\$(\d\d)\$([./A-Za-z0-9]{22})[./A-Za-z0-9]{31}$/;
const ARGON2 = /^\$argon2(?:id|i|d)\$(?:v=\d+\$)?m=(\d+),t=(\d+),p=(\d+)\$[\w+/]+\$[\w+/]+$/;
const PHPASS = /^\$[HP]\$[./A-Za-z0-9]{31}$/;

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const BASE64_ALPHABET = `${LETTERS}0123456789+/`;
const BCRYPT_ALPHABET = `./${LETTERS}0123456789`;
const PHPASS_ALPHABET = `./0123456789${LETTERS}`;

export function bcryptCheck(hash: string): BytesCheck | null {
  const cost = Number(BCRYPT.exec(hash)?.[1]);
  if (!(cost >= 4 && cost <= MAX_BCRYPT_COST)) return null;
  return (password) => inTurn(async () => (await loadBcrypt()).verify(password, hash));
}

/** Hashes with the version, cost and salt that open a bcrypt hash, as PHP's `crypt` does. */
export async function bcryptLike(model: string, password: Buffer): Promise<string> {
  const salt = model
    .slice(7, 29)
    .replace(/./g, (digit) => BASE64_ALPHABET.charAt(BCRYPT_ALPHABET.indexOf(digit)));
  const cost = Number(model.slice(4, 6));
  const { hash } = await loadBcrypt();
  const made = await inTurn(() => hash(password, cost, Buffer.from(salt, 'base64')));
  return model.slice(0, 4) + made.slice(4);
}

/** The library's own `verify` takes UTF-8 alone, and so no password in a code page. */
async function fitsArgon2(hash: string, password: Buffer): Promise<boolean> {
  const [salt = '', digest = ''] = hash.split('$').slice(-2);
  const { hashRaw, parseOptions } = await loadArgon2();
  const options = { ...parseOptions(hash), salt: Buffer.from(salt, 'base64') };
  const made = await inTurn(() => hashRaw(password, options));
  return timingSafeEqual(made, Buffer.from(digest, 'base64'));
}

export function argon2Check(hash: string): BytesCheck | null {
  const [memoryKiB = 0, passes = 0, lanes = 0] = ARGON2.exec(hash)?.slice(1).map(Number) ?? [];
  const affordable =
    memoryKiB <= MAX_ARGON2.memoryKiB && passes <= MAX_ARGON2.passes && lanes <= MAX_ARGON2.lanes;
  if (!lanes || !affordable) return null;
  // The library throws on a salt or digest of an impossible length, which no password matches.
  return (password) => fitsArgon2(hash, password).catch(() => false);
}

// Source text rather than a file, so that it survives bundling.
const MD5_ROUNDS_WORKER = `
  const { hash } = require('node:crypto');
  const { parentPort, workerData: { salt, password, rounds } } = require('node:worker_threads');
  let digest = hash('md5', Buffer.concat([salt, password]), 'buffer');
  for (let round = 0; round < rounds; round++) {
    digest = hash('md5', Buffer.concat([digest, password]), 'buffer');
  }
  parentPort.postMessage(digest);
`;

/** The whole phpass hash for a setting: its first twelve characters, with the cost and salt. */
export async function phpassLike(setting: string, password: Buffer): Promise<string> {
  const rounds = 2 ** PHPASS_ALPHABET.indexOf(setting.charAt(3));
  const workerData = { salt: Buffer.from(setting.slice(4, 12)), password, rounds };
  const [digest] = (await inTurn(() =>
    once(new Worker(MD5_ROUNDS_WORKER, { eval: true, execArgv: [], workerData }), 'message'),
  )) as [Uint8Array];
  const bits = digest.reduceRight((sum, byte) => (sum << 8n) | BigInt(byte), 0n);
  const digits = Array.from({ length: 22 }, (_, place) =>
    PHPASS_ALPHABET.charAt(Number((bits >> BigInt(6 * place)) & 63n)),
  );
  return setting.slice(0, 12) + digits.join('');
}

export function phpassCheck(hash: string): BytesCheck | null {
  const cost = PHPASS_ALPHABET.indexOf(hash.charAt(3));
  if (!PHPASS.test(hash) || cost > MAX_PHPASS_COST) return null;
  return async (password) => sameSecret(await phpassLike(hash, password), hash);
}
