import { createHmac, randomInt } from 'node:crypto';

import { unknownLinkCode } from '@rpg/contract/game-links';

import { MINUTE, toIso } from '../../core/clock';
import { found } from '../../core/refusal';
import type { Services } from '../../core/services';
import { limitingGuesses, rateLimit } from '../access/rate-limit';
import { linkAccounts, type Proof } from './actions';
import * as queries from './queries';

/** Without 0, O, 1, I and L, which are easily confused. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const LENGTH = 8;
const LIFETIME = 10 * MINUTE;

const randomCode = () =>
  Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export function createLinkCodes(services: Services) {
  const { secrets, store } = services;
  const fromOnePlayer = rateLimit(services, 10, 600);
  const fromEveryone = rateLimit(services, 1000, 600);

  const digestOf = (typed: string) =>
    createHmac('sha256', secrets.fingerprintKey)
      .update(`link ${typed.replace(/[\s-]/g, '').toUpperCase()}`)
      .digest('base64url');

  return {
    issue: (userId: string) =>
      store.write(async ({ db, now }) => {
        const [code, expiresAt] = [randomCode(), now + LIFETIME];
        await queries.deleteCodesOf(db, userId);
        await queries.insertCode(db, { digest: digestOf(code), userId, expiresAt });
        return { code, expiresAt: toIso(expiresAt) };
      }),

    redeem: (code: string, proof: Proof) =>
      limitingGuesses('not_found', async (count) => {
        for (const id of new Set(proof.gameAccountIds)) await count(fromOnePlayer, id);
        await count(fromEveryone, '');
        return store.write(async (tx) => {
          const held = await queries.takeCode(tx.db, digestOf(code), tx.now);
          return linkAccounts(tx, found(held, unknownLinkCode).userId, proof);
        });
      }),
  };
}
