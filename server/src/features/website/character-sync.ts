import type { CharacterRecord } from '@rpg/contract/character-records';

import type { Db } from '../../core/db/store';
import type { Services } from '../../core/services';
import type { CharacterQueries } from '../../links/website/presets';
import { readAllCharacters } from '../../links/website/sql-characters';
import { ERASED } from '../accounts/actions';
import { applyCharacters, unseenCharacters } from '../characters/actions';
import { selectLinks } from '../characters/feed/queries';
import { haltOnMassDisappearance } from './halt';
import { recordHealth, RowCount } from './health';
import { firstSyncProgress } from './progress';

async function withOwners(db: Db, characters: CharacterRecord[]): Promise<CharacterRecord[]> {
  const unclaimed = characters.flatMap(({ gameAccountId }) => gameAccountId ?? []);
  const linked = (await selectLinks(db, unclaimed)).map(({ gameAccountId }) => gameAccountId);
  return characters.filter(({ gameAccountId }) => !gameAccountId || linked.includes(gameAccountId));
}

/** Mirrors every character, and only then removes those that the read did not hold. */
export async function syncCharacters(
  services: Services,
  source: CharacterQueries,
  signal: AbortSignal,
): Promise<void> {
  const { store } = services;
  const feed = { source: 'sql' as const, asOf: services.clock() };
  const rows = new RowCount();
  const progress = await firstSyncProgress(services, 'characters');
  // A row that cannot be read is not gone.
  const skipped = new Set<string>();

  await readAllCharacters(source, signal, async (read) => {
    // A licence that `owners` no longer lists counts as gone, so a broken mapping halts the sync.
    const characters = source.owners ? await withOwners(store.db, read) : read;
    const { refused } = await applyCharacters(services, { ...feed, characters });
    rows.read += characters.length;
    progress.advance(rows.read);
    for (const { index, message } of refused) {
      if (message.endsWith(ERASED.refused)) continue;
      const { id } = characters[index]!;
      skipped.add(id);
      rows.skip(id, message);
    }
  });
  rows.requireSomeUsable(source.characters.setting);

  const { ids, total } = await unseenCharacters(store.db, feed.source, feed.asOf);
  const removed = ids.filter((id) => !skipped.has(id));
  const gone = { missing: removed.length, total, empty: rows.read === 0 };
  const halt = await store.write((tx) => haltOnMassDisappearance(tx, 'characters', gone));
  if (!halt) await applyCharacters(services, { ...feed, characters: [], removed });
  await recordHealth(services, 'characters', { cycle: halt }, rows.note);
  progress.finish(rows.read - rows.skipped);
}
