import { sharedValue } from '../../core/db/shared-value';
import type { Tx } from '../../core/db/store';
import type { Services } from '../../core/services';
import { type SourcedReport, STALE_AFTER, type StatusSource } from './observation';

const stored = sharedValue<{ names: string[]; at: number; source: StatusSource } | null>(
  'game.players',
);
const alphabet = new Intl.Collator('en', { numeric: true });

/** Names are kept only while the owner shows them. */
export async function recordPlayerList(
  tx: Tx,
  { online, playerNames, source }: SourcedReport,
  at: number,
  isShown: boolean,
): Promise<void> {
  if (isShown && online && playerNames) {
    const names = playerNames.map((name) => name.trim()).filter(Boolean);
    return stored.write(tx, { names: names.sort(alphabet.compare), at, source });
  }
  const held = await stored.read(tx.db);
  // A game's script may list the players that its query port does not.
  const outlasts = isShown && online && held?.source !== source;
  if (held && !outlasts) await stored.write(tx, null);
}

export async function playerNames({ clock, settings, store }: Services): Promise<string[] | null> {
  if (!settings.current.status.showPlayers) return null;
  const held = await stored.read(store.db);
  return held && clock() - held.at <= STALE_AFTER ? held.names : null;
}
