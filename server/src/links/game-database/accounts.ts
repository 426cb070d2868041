import type { StoredPassword } from '@rpg/contract/accounts';
import { gameAccountKey } from '@rpg/contract/game-links';
import { cleanText, nameKey } from '@rpg/contract/text';

import { type Ban, collectBans } from '../website/bans';
import { type Row, textOf } from '../website/cells';
import { withDatabase } from '../website/mysql';
import { narrowed } from '../website/presets';
import { rowsNamed } from '../website/sql-sign-in';
import type { PasswordSource, Source } from './queries';

const LOOK_UP_TIMEOUT_SEC = 5;
const BANS_TIMEOUT_SEC = 20;

export interface GameAccount {
  id: string;
  name: string;
  password: StoredPassword | null;
}

export function gameAccountOf({ scheme, encoding }: PasswordSource, row: Row): GameAccount {
  const hash = textOf(row.password_hash);
  return {
    id: gameAccountKey(textOf(row.id) ?? ''),
    name: textOf(row.username) ?? '',
    password: hash ? { scheme, encoding, hash, salt: textOf(row.password_salt) } : null,
  };
}

/** An exact match first. The database's collation only proposes, as it takes José for jose. */
export async function findGameAccount(
  source: PasswordSource,
  name: string,
): Promise<GameAccount | undefined> {
  const rows = await withDatabase(source.database, { timeoutSec: LOOK_UP_TIMEOUT_SEC }, (reader) =>
    rowsNamed(reader, narrowed(source.query, 'username = :username'), name),
  );
  const named = rows
    .map((row) => gameAccountOf(source, row))
    .filter((account) => account.id && nameKey(account.name) === nameKey(name));
  return named.find((account) => cleanText(account.name) === name) ?? named[0];
}

/** The ban in force that ends last, by game account. */
export const readGameBans = ({ database, query }: Source, now: number, signal?: AbortSignal) =>
  withDatabase(database, { timeoutSec: BANS_TIMEOUT_SEC, signal }, async (reader) => {
    const bans = new Map<string, Ban>();
    for await (const rows of reader.slices(query)) {
      const keyed = rows.flatMap((row) => {
        const id = textOf(row.game_account_id);
        return id ? { ...row, account_id: gameAccountKey(id) } : [];
      });
      collectBans(bans, keyed, now, reader.utcOffsetMs);
    }
    return bans;
  });
