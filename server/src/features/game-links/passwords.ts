import { gameUnavailable, passwordLinkOff, wrongGamePassword } from '@rpg/contract/game-links';
import { nameKey } from '@rpg/contract/text';
import pLimit from 'p-limit';

import { Refusal } from '../../core/refusal';
import type { Services } from '../../core/services';
import { findGameAccount, type GameAccount } from '../../links/game-database/accounts';
import { type PasswordSource, passwordSourceOf } from '../../links/game-database/queries';
import { verifyOrStall } from '../../links/passwords/verify';
import { limitingGuesses, rateLimit } from '../access/rate-limit';
import { problemOf } from '../website/health';

const CONNECTIONS = 2;
const WAITING = 50;
const LONGEST_WAIT_MS = 5000;

interface Attempt {
  username: string;
  password: string;
}

/** Returns the function that answers the game account whose name and password a member gave. */
export function createPasswordCheck(services: Services) {
  const { log, settings } = services;
  const byMember = rateLimit(services, 5, 900);
  const forAccount = rateLimit(services, 20, 3600);
  const lookUps = rateLimit(services, 30, 600);
  const pool = pLimit(CONNECTIONS);
  const unavailable = () => new Refusal('unavailable', gameUnavailable());

  function lookUp(source: PasswordSource, name: string) {
    if (pool.pendingCount >= WAITING) throw unavailable();
    const waited = AbortSignal.timeout(LONGEST_WAIT_MS);
    return pool(() => {
      if (waited.aborted) throw unavailable();
      return findGameAccount(source, name).catch((error: unknown) => {
        log.error({ link: 'characters' }, problemOf(error));
        throw unavailable();
      });
    });
  }

  return (userId: string, { username, password }: Attempt): Promise<GameAccount> =>
    limitingGuesses('bad_credentials', async (count) => {
      const source = passwordSourceOf(settings.current);
      if (!source) throw new Refusal('not_found', passwordLinkOff());
      await count(byMember, userId);
      await lookUps.spend(userId);
      // Every spelling that finds an account has the same key.
      await count(forAccount, nameKey(username));
      const account = await lookUp(source, username);
      const context = { username: account?.name ?? username, pepper: source.pepper };
      const right = await verifyOrStall(password, account?.password ?? null, context);
      if (!account || !right) throw new Refusal('bad_credentials', wrongGamePassword());
      return account;
    });
}
