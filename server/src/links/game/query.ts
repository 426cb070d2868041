import { MAX_PLAYER_NAME_LENGTH, MAX_PLAYER_NAMES } from '@rpg/contract/status';
import { excerpt } from '@rpg/contract/text';
import type { QueryOptions } from 'gamedig';

import { queryFivem } from './fivem';
import { resolveGameType } from './game-types';

interface GameAddress {
  type: string;
  host: string;
  port?: number;
  /** The code page of the server's name, where it is not the game's usual one. */
  encoding?: string;
  /** Whether to ask who is playing. */
  withNames?: boolean;
}

interface GameAnswer {
  name: string | null;
  players: number | null;
  maxPlayers: number | null;
  version: string | null;
  playerNames?: string[] | null;
}

/** One lost packet fails an attempt, so a single attempt would call a healthy server down. */
const ATTEMPTS = 3;
const PACKET_TIMEOUT_MS = 2000;
const FIVEM_PORT = 30_120;
const MAX_COUNT = 1_000_000;
const COLOUR_CODES = /\^\d|\{[\da-f]{6}\}/gi;
const MTA_COLOURS = /#[\da-f]{6}/gi;

function label(text: string | undefined, length = 200): string | null {
  const plain = (text ?? '').replace(COLOUR_CODES, '').replace(/[\p{Cc}\p{Cs}]/gu, ' ');
  return excerpt(plain.trim(), length) || null;
}

/** FiveM sends its counts as strings. */
function count(value: number | string | undefined): number | null {
  const number = Number(value);
  return Number.isInteger(number) && number >= 0 && number <= MAX_COUNT ? number : null;
}

interface RawAnswer {
  name?: string;
  numplayers?: number | string;
  maxplayers?: number | string;
  version?: string;
  players?: { name?: string }[];
}

/** Null when there are players but the game lists none of them. */
function namesOf({ players = [], numplayers }: RawAnswer): string[] | null {
  const names = players
    .slice(0, MAX_PLAYER_NAMES)
    .flatMap(({ name }) => label(name?.replace(MTA_COLOURS, ''), MAX_PLAYER_NAME_LENGTH) ?? []);
  return names.length > 0 || count(numplayers) === 0 ? names : null;
}

function toAnswer(result: RawAnswer, { withNames }: GameAddress): GameAnswer {
  return {
    name: label(result.name),
    // Never the length of the list: SA-MP sends none from 100 players up.
    players: count(result.numplayers),
    maxPlayers: count(result.maxplayers),
    version: label(result.version),
    ...(withNames && { playerNames: namesOf(result) }),
  };
}

/** Null when the game does not answer. Throws only when the settings cannot work. */
export async function queryGame(
  game: GameAddress,
  packetTimeoutMs = PACKET_TIMEOUT_MS,
): Promise<GameAnswer | null> {
  // It is large, and a community that reports by ingest never needs it.
  const { GameDig, games } = await import('gamedig');
  const type = resolveGameType(game.type, games);
  if (games[type]?.options.protocol === 'fivem') {
    const address = { ...game, port: game.port ?? FIVEM_PORT };
    const result = await queryFivem(address, ATTEMPTS, packetTimeoutMs);
    return result && toAnswer(result, game);
  }
  const options: QueryOptions & Pick<GameAddress, 'encoding'> = {
    type,
    host: game.host,
    // gamedig lays these options over the game's own, so an undefined one would erase its default.
    ...(game.port && { port: game.port }),
    encoding: game.encoding,
    maxRetries: ATTEMPTS,
    socketTimeout: packetTimeoutMs,
    // Its UDP socket is IPv4, and "localhost" may resolve to ::1 first.
    ipFamily: 4,
    portCache: false,
  };
  return GameDig.query(options).then(
    (result) => toAnswer(result, game),
    () => null,
  );
}
