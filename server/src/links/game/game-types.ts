import type { games } from 'gamedig';

/** What owners call the games that gamedig knows by other ids. */
const ALIASES = new Map([
  ['samp', 'gtasam'],
  ['sa-mp', 'gtasam'],
  ['openmp', 'gtasao'],
  ['open.mp', 'gtasao'],
  ['mta', 'gtasamta'],
  ['mtasa', 'gtasamta'],
  ['fivem', 'gta5f'],
  ['ragemp', 'gta5r'],
  ['altv', 'gta5am'],
]);

/** These gamedig protocols ask a hosted server list, not the game server. */
const THIRD_PARTY_PROTOCOLS = new Set(
  `altvmp asa beammp brokeprotocol discord epic factorio geneshift hawakening minetest ragemp
   renegadex renown scpsl squad starrupture theisleevrima vintagestory`.split(/\s+/),
);

export function gameIdOf(typed: string): string {
  const name = typed.trim().toLowerCase();
  return ALIASES.get(name) ?? name;
}

/** The gamedig id for what the owner typed. Throws, saying what to do, if there is none to use. */
export function resolveGameType(typed: string, known: typeof games): string {
  const id = gameIdOf(typed);
  const game = Object.hasOwn(known, id) ? known[id] : undefined;
  if (!game) {
    throw new Error(
      `"${typed}" is not a game type. Use samp, openmp, mta, fivem, minecraft or a gamedig id.`,
    );
  }
  if (THIRD_PARTY_PROTOCOLS.has(game.options.protocol)) {
    throw new Error(
      `${game.name} answers only through a third party's server list. ` +
        'Remove the game type and send its status to PUT /ingest/status.',
    );
  }
  return id;
}
