import { z } from 'zod';

import type { CharacterPageSettings } from './character-page';
import { secret } from './connections';
import { codePage, flag, looseText } from './fields';
import { schemes, sql, type WebsiteSettings } from './website';

export const gameAccountSettings = z
  .strictObject({
    code: flag.default(false),
    command: looseText.default('/link'),
    password: z
      .strictObject({
        query: sql,
        scheme: schemes,
        encoding: codePage.optional(),
        pepper: secret.optional(),
      })
      .optional(),
    bans: sql.optional(),
    bansCloseApp: flag.default(false),
  })
  .prefault({});

interface GameParts {
  website: WebsiteSettings;
  gameAccounts: z.output<typeof gameAccountSettings>;
  characterPage: CharacterPageSettings;
}

/** These queries run on the database that characters are read from. */
export function requireGameDatabase(settings: GameParts, context: z.RefinementCtx): void {
  const { website, gameAccounts, characterPage } = settings;
  if (website.characters?.database ?? website.database) return;
  const queries: [path: string[], isQuery: unknown][] = [
    [['gameAccounts', 'password'], gameAccounts.password],
    [['gameAccounts', 'bans'], gameAccounts.bans],
  ];
  for (const [id, { query }] of Object.entries(characterPage.sections)) {
    queries.push([['characterPage', 'sections', id, 'query'], query]);
  }
  for (const [id, list] of Object.entries(characterPage.lists)) {
    queries.push([['characterPage', 'lists', id], typeof list === 'string']);
  }
  const [path] = queries.find(([, isQuery]) => isQuery) ?? [];
  const message = "Name the game's database under website.characters.";
  if (path) context.addIssue({ code: 'custom', path, message });
}
