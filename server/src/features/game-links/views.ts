import type { GameLink, LinkOffer } from '@rpg/contract/game-links';

import { toIso, toIsoOrNull } from '../../core/clock';
import type { Db } from '../../core/db/store';
import type { Settings } from '../../core/settings/settings';
import { selectCharacterNames, selectLinksOf } from './queries';

const NAMES_SHOWN = 10;

export const offerOf = ({ gameAccounts }: Settings): LinkOffer => ({
  password: gameAccounts.password !== undefined,
  command: gameAccounts.code ? gameAccounts.command : null,
});

export async function linksOf(db: Db, userId: string, now: number): Promise<GameLink[]> {
  const rows = await selectLinksOf(db, [userId]);
  return Promise.all(
    rows.map(async ({ id, gameAccountId, name, linkedAt, bannedId, reason, until }) => ({
      id: String(id),
      gameAccountId,
      name,
      linkedAt: toIso(linkedAt),
      characters: (await selectCharacterNames(db, gameAccountId, NAMES_SHOWN)).map(
        (character) => character.name,
      ),
      ban:
        bannedId !== null && (until ?? Infinity) > now
          ? { reason, until: toIsoOrNull(until) }
          : null,
    })),
  );
}
