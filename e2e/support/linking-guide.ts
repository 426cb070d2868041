import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

const page = readFileSync(new URL('../../docs/linking.md', import.meta.url), 'utf8');
const [byPassword, byCode] = [...page.matchAll(/```yaml\n([^]*?)```/g)].map(([, text]) =>
  parse(text),
);

/** The settings that docs/linking.md shows, pointed at a test's database. */
export function guideSettings(proof: 'password' | 'code', database: object, characters = {}) {
  const { website, gameAccounts } = proof === 'password' ? byPassword : byCode;
  return {
    website: { characters: { ...website.characters, database, ...characters } },
    gameAccounts,
  };
}
