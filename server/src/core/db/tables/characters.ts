import type { CharacterEvent, Figures, MoverWindow } from '@rpg/contract/characters';
import type { Generated } from 'kysely';

import type { Ddl } from '../ddl';

export type FeedSource = 'ingest' | 'sql';

export interface CharacterRow extends Figures {
  id: string;
  userId: string;
  name: string;
  searchKey: string;
  createdAt: number | null;
  /** JSON. */
  details: string;
  /** Counts its owners. A member sees only the history of the present tenure. */
  tenure: number;
  ownedSince: number;
  /** Its first sighting, or that of the new character that took over a removed one's id. */
  trackedSince: number;
  /** The time of its newest point of history. */
  changedAt: number;
  removedAt: number | null;
}

export interface CharactersTables {
  characters: CharacterRow;
  /**
   * The newest word on each id, kept apart so that an unchanged record rewrites a few bytes.
   * A row without a digest is a tombstone.
   */
  characterReports: { id: string; source: FeedSource; asOf: number; digest: string | null };
  characterPoints: Figures & {
    characterId: string;
    at: number;
    tenure: number;
    expiresAt: number | null;
  };
  /** An event that ends a tenure belongs to that tenure and its owner. */
  characterEvents: Pick<CharacterEvent, 'kind' | 'from' | 'to'> & {
    id: Generated<number>;
    characterId: string;
    userId: string;
    tenure: number;
    at: number;
  };
  /** The change of money over a window, which holds until `reviewAt` unless a report comes first. */
  characterMoves: { characterId: string; span: MoverWindow; change: number; reviewAt: number };
}

const TEXT = 'text not null';
const NUMBER = 'bigint not null';
const FIGURES = { level: 'integer', money: NUMBER, playMinutes: 'integer' };

export async function createCharactersTables({ table, index, serial }: Ddl): Promise<void> {
  // With a row id, as `details` may make a row too wide for a clustered key.
  await table('characters', {
    id: `${TEXT} primary key`,
    userId: TEXT,
    name: TEXT,
    searchKey: TEXT,
    ...FIGURES,
    createdAt: 'bigint',
    tenure: NUMBER,
    ownedSince: NUMBER,
    trackedSince: NUMBER,
    changedAt: NUMBER,
    removedAt: 'bigint',
    details: TEXT,
  });
  await index('characters', ['userId']);

  await table('characterReports', { id: TEXT, source: TEXT, asOf: NUMBER, digest: 'text' }, ['id']);

  await table(
    'characterPoints',
    { characterId: TEXT, at: NUMBER, tenure: NUMBER, ...FIGURES, expiresAt: 'bigint' },
    ['characterId', 'at'],
  );
  await index('characterPoints', ['expiresAt'], { where: '"expiresAt" is not null' });

  await table('characterEvents', {
    id: serial,
    characterId: TEXT,
    userId: TEXT,
    tenure: NUMBER,
    at: NUMBER,
    kind: TEXT,
    from: 'text',
    to: 'text',
  });
  await index('characterEvents', ['characterId', 'id']);
  await index('characterEvents', ['userId']);

  await table(
    'characterMoves',
    { characterId: TEXT, span: TEXT, change: NUMBER, reviewAt: NUMBER },
    ['characterId', 'span'],
  );
  await index('characterMoves', ['span', 'change']);
  await index('characterMoves', ['reviewAt']);
}
