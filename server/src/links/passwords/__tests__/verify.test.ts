import { createHash } from 'node:crypto';

import { hash as bcrypt } from '@node-rs/bcrypt';
import { PASSWORD_SCHEMES } from '@rpg/contract/accounts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { hashPassword } from '../hash';
import { storedPasswordProblem, verifyPassword } from '../verify';
import vectors from './vectors.json';

const someone = { username: 'Test_Player' };
const hex = (algorithm, text) => createHash(algorithm).update(text).digest('hex');

describe.each(vectors)('vector %#: $scheme for $username', (vector) => {
  it('takes the right password and no other', async () => {
    expect(await verifyPassword(vector.password, vector, vector)).toBe(true);
    expect(await verifyPassword(`x${vector.password}`, vector, vector)).toBe(false);
    expect(await storedPasswordProblem(vector)).toBeNull();
  });
});

describe('a column that mixes schemes', () => {
  it('tries each scheme, and older rows without the pepper or salt', async () => {
    const mixed = { scheme: ['whirlpool', 'md5'], salt: 'added-later' };
    const older = vectors.filter((row) => mixed.scheme.includes(row.scheme) && !row.salt);
    expect(older.length).toBeGreaterThan(2);
    for (const row of older) {
      const context = { username: row.username, pepper: 'added-later' };
      expect(await verifyPassword(row.password, { ...row, ...mixed }, context)).toBe(true);
    }
  });

  it('needs the pepper that a row was hashed with', async () => {
    const peppered = vectors.find((row) => row.pepper);
    expect(await verifyPassword(peppered.password, peppered, someone)).toBe(false);
  });
});

describe("a website's own preparation", () => {
  it('uses only the first 72 bytes for bcrypt', async () => {
    const stored = { scheme: 'bcrypt', hash: await bcrypt('ż'.repeat(36), 4) };
    expect(await verifyPassword(`${'ż'.repeat(36)}tail`, stored, someone)).toBe(true);
    expect(await verifyPassword('ż'.repeat(35), stored, someone)).toBe(false);
  });

  it('trims and composes for phpBB', async () => {
    const stored = { scheme: 'phpbb', hash: await bcrypt('é&amp;', 4) };
    expect(await verifyPassword(' e\u0301& ', stored, someone)).toBe(true);
  });

  it('reads a phpass hash that phpBB has wrapped in bcrypt', async () => {
    const hash = '$H\\2y$9aB3./xYz$10\\wURsU./pvJzCZ0U3gzuQAO$gCHI05BZugqQbmml.LPNaF.x9KuhePa';
    expect(await verifyPassword('Correct-Horse7', { scheme: 'phpbb', hash }, someone)).toBe(true);
    expect(await verifyPassword('Correct-Horse8', { scheme: 'phpbb', hash }, someone)).toBe(false);
  });

  it('takes a WordPress password with or without added backslashes', async () => {
    for (const hashed of ["it's", "it\\'s"]) {
      const stored = { scheme: 'wordpress', hash: await bcrypt(hashed, 4) };
      expect(await verifyPassword("it's", stored, someone)).toBe(true);
    }
  });

  it.each(['phpbb', 'wordpress'])(
    'takes the bare MD5 of a %s reset made in SQL',
    async (scheme) => {
      const stored = { scheme, hash: hex('md5', 'secret') };
      expect(await verifyPassword('secret', stored, someone)).toBe(true);
      expect(await verifyPassword(stored.hash, stored, someone)).toBe(false);
    },
  );

  it('lowers an SMF name as any version does', async () => {
    for (const lowered of ['dj νικος', 'dj νικοσ', 'dj ΝΙΚΟΣ']) {
      const stored = { scheme: 'smf', hash: hex('sha1', `${lowered}secret`) };
      expect(await verifyPassword('secret', stored, { username: 'DJ ΝΙΚΟΣ' })).toBe(true);
    }
  });

  it('checks an Argon2 hash of a password in a code page', async () => {
    const hash =
      '$argon2id$v=19$m=1024,t=2,p=1$eUxlL2ZTY0dsZlJHR09pRA$jA84G5N8MmsWL+hlQezwvt4XZSXMQ0UZ5cQBQ3T37xk';
    const stored = { scheme: 'argon2', hash, encoding: 'windows-1251' };
    expect(await verifyPassword('Пароль7', stored, someone)).toBe(true);
    expect(await verifyPassword('пароль7', stored, someone)).toBe(false);
  });

  it('does not let a letter outside the code page pass as a question mark', async () => {
    const stored = { scheme: 'md5', hash: hex('md5', 'why?'), encoding: 'windows-1250' };
    expect(await verifyPassword('why?', stored, someone)).toBe(true);
    expect(await verifyPassword('whyЖ', stored, someone)).toBe(false);
  });
});

describe('a hash that cannot be checked', () => {
  it.each([
    ['bcrypt', `$2y$31$${'a'.repeat(53)}`],
    ['argon2', '$argon2id$v=19$m=4294967295,t=4,p=1$c29tZXNhbHQ$c29tZWhhc2hzb21laGFzaA'],
    ['argon2', '$argon2id$v=19$m=65536,t=999999,p=1$c29tZXNhbHQ$c29tZWhhc2hzb21laGFzaA'],
    ['wordpress', `$P$z${'a'.repeat(30)}`],
    ['xenforo', 'a:999999999:{s:4:"hash";'],
    ['sha256', hex('md5', 'secret')],
  ])('is refused unrun: %s %s', async (scheme, hash) => {
    expect(await verifyPassword('secret', { scheme, hash }, someone)).toBe(false);
    expect(await storedPasswordProblem({ scheme, hash })).toContain(scheme);
  });

  it('names an unknown code page', async () => {
    const stored = { scheme: 'md5', hash: hex('md5', 'secret'), encoding: 'cp-nowhere' };
    expect(await verifyPassword('secret', stored, someone)).toBe(false);
    expect(await storedPasswordProblem(stored)).toContain('cp-nowhere');
  });

  it('never throws or matches when cut short', async () => {
    const cut = fc.tuple(fc.constantFrom(...vectors), fc.nat({ max: 30 }));
    const refuses = fc.asyncProperty(cut, async ([row, length]) => {
      const stored = { ...row, scheme: [...PASSWORD_SCHEMES], hash: row.hash.slice(0, length) };
      expect(await verifyPassword(row.password, stored, row)).toBe(false);
    });
    await fc.assert(refuses, { seed: 7 });
  });
});

it('hashes a local password with salted Argon2id', async () => {
  const [first, second] = await Promise.all([hashPassword('пароль'), hashPassword('пароль')]);
  expect(first.hash).toMatch(/^\$argon2id\$/);
  expect(first.hash).not.toBe(second.hash);
  expect(await verifyPassword('пароль', first, someone)).toBe(true);
  expect(await verifyPassword('Пароль', first, someone)).toBe(false);
});
