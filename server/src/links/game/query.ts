import { excerpt } from '@rpg/contract/text';
import type { QueryOptions, QueryResult } from 'gamedig';

import { resolveGameType } from './game-types';

export interface GameAddress {
  type: string;
  host: string;
  port?: number;
  /** The code page of the server's name, where it is not the game's usual one. */
  encoding?: string;
}

export interface GameAnswer {
  name: string | null;
  players: number | null;
  maxPlayers: number | null;
  version: string | null;
}

/** One lost packet fails an attempt, so a single attempt would call a healthy server down. */
const ATTEMPTS = 3;
const PACKET_TIMEOUT_MS = 2000;
const MAX_COUNT = 1_000_000;
const COLOUR_CODES = /\^\d|\{[\da-f]{6}\}/gi;

function label(text: string | undefined): string | null {
  const plain = (text ?? '').replace(COLOUR_CODES, '').replace(/[\p{Cc}\p{Cs}]/gu, ' ');
  return excerpt(plain.trim(), 200) || null;
}

/** FiveM sends its counts as strings. */
function count(value: number | string): number | null {
  const number = Number(value);
  return Number.isInteger(number) && number >= 0 && number <= MAX_COUNT ? number : null;
}

function toAnswer(result: QueryResult): GameAnswer {
  const { info } = (result.raw ?? {}) as { info?: { server?: string } };
  return {
    name: label(result.name),
    // Never the length of the list: SA-MP sends none from 100 players up.
    players: count(result.numplayers),
    maxPlayers: count(result.maxplayers),
    // For FiveM, gamedig's `version` is a checksum of the resource list.
    version: label(typeof info?.server === 'string' ? info.server : result.version),
  };
}

/** Null when the game does not answer. Throws only when the settings cannot work. */
export async function queryGame(
  game: GameAddress,
  packetTimeoutMs = PACKET_TIMEOUT_MS,
): Promise<GameAnswer | null> {
  // It is large, and a community that reports by ingest never needs it.
  const { GameDig, games } = await import('gamedig');
  const options: QueryOptions & Pick<GameAddress, 'encoding'> = {
    type: resolveGameType(game.type, games),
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
  return GameDig.query(options).then(toAnswer, () => null);
}
