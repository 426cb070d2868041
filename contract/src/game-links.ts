import { z } from 'zod';

import { httpCall, serverEvent } from './call';
import { phrase } from './phrase';
import { banSchema } from './session';
import {
  doneSchema,
  externalIdSchema,
  externalParams,
  listOf,
  serialParams,
  timeSchema,
} from './shapes';
import { TEXT_LIMITS, textSchema } from './text';

export const MAX_GAME_LINKS = 20;
const IDS_PER_CODE = 10;

/** FiveM writes one licence as `license:` or `license2:`, in either letter case. */
export const gameAccountKey = (id: string): string =>
  /^license2?:/i.test(id) ? id.toLowerCase().replace(/^license2:/, 'license:') : id;

export const gameAccountIdSchema = externalIdSchema.overwrite(gameAccountKey);

const gameLinkSchema = z.object({
  id: z.string(),
  gameAccountId: z.string(),
  /** The account's name in the game when it was linked, where the proof gave one. */
  name: z.string().nullable(),
  linkedAt: timeSchema,
  /** The names of its first few characters. */
  characters: z.array(z.string()),
  /** The game's ban that is in force. */
  ban: banSchema.nullable(),
});

const offerSchema = z.object({
  password: z.boolean(),
  /** What the player types in the game before a code. Null where codes are not offered. */
  command: z.string().nullable(),
});

export type GameLink = z.infer<typeof gameLinkSchema>;
export type LinkOffer = z.infer<typeof offerSchema>;

export const listGameLinks = httpCall({
  summary: "The caller's game accounts, and the ways to link one that the owner offers",
  method: 'GET',
  path: '/me/game-links',
  access: 'member',
  answer: listOf(gameLinkSchema).extend({ offer: offerSchema }),
});

export const gameCredentialsSchema = z.object({
  username: textSchema(TEXT_LIMITS.username),
  password: z.string().min(1).max(1024),
});

export const linkByPassword = httpCall({
  summary: "Link a game account by the game's name and password",
  method: 'POST',
  path: '/me/game-links',
  access: 'member',
  lock: 'open',
  body: gameCredentialsSchema,
  answer: gameLinkSchema,
});

export const createLinkCode = httpCall({
  summary: 'Get a one-time code to enter in the game. It replaces any earlier one',
  method: 'POST',
  path: '/me/game-link-code',
  access: 'member',
  lock: 'open',
  answer: z.object({ code: z.string(), expiresAt: timeSchema }),
});

export const linkByCode = httpCall({
  summary: 'Link the game accounts of the player who entered a code',
  method: 'POST',
  path: '/game-links',
  access: 'ingest',
  lock: 'open',
  bodyLimit: 16 * 1024,
  body: z.object({
    code: z.string().max(100),
    gameAccountIds: z.array(gameAccountIdSchema).min(1).max(IDS_PER_CODE),
    /** The player's name in the game. A name that cannot be shown is left out. */
    name: textSchema(TEXT_LIMITS.username).nullish().catch(null),
  }),
  answer: z.object({ userId: z.string(), username: z.string() }),
});

export const unlinkOwn = httpCall({
  summary: "Unlink one of the caller's game accounts",
  method: 'DELETE',
  path: '/me/game-links/:id',
  access: 'member',
  lock: 'open',
  params: serialParams,
  answer: doneSchema,
});

export const listMemberGameLinks = httpCall({
  summary: "A member's game accounts",
  method: 'GET',
  path: '/admin/users/:id/game-links',
  access: ['characters'],
  params: externalParams,
  answer: listOf(gameLinkSchema),
});

export const removeGameLink = httpCall({
  summary: "Unlink a member's game account",
  method: 'DELETE',
  path: '/admin/game-links/:id',
  access: ['characters'],
  lock: 'open',
  params: serialParams,
  answer: doneSchema,
});

/** To a member whose game accounts or their bans changed. `proved` after a proof of their own. */
export const gameLinksChanged = serverEvent<{ proved: boolean }>('gameLinks.changed');

export const linkNotFound = phrase('gameLinks.notFound', 'This game account is not linked.');
export const wrongGamePassword = phrase(
  'gameLinks.wrongPassword',
  'The game name or password is wrong.',
);
export const passwordLinkOff = phrase(
  'gameLinks.passwordOff',
  'This community does not link game accounts by password.',
);
export const unknownLinkCode = phrase(
  'gameLinks.unknownCode',
  'This code is wrong, used or too old. Get a new one in the app.',
);
export const gameUnavailable = phrase(
  'gameLinks.unavailable',
  'The game’s database is not answering. Try again soon.',
);
export const tooManyGameLinks = phrase<{ limit: number }>(
  'gameLinks.limit',
  'You can link at most {limit, plural, one {# game account} other {# game accounts}}. Unlink one first.',
);
export const gameAccountUnlinked = phrase('gameLinks.lost', 'A game account was unlinked');
export const provedByAnother = phrase<{ account: string }>(
  'gameLinks.moved',
  'Another member proved that {account} is theirs. If it is yours, secure it in the game and link it again.',
);
export const removedByStaff = phrase<{ account: string }>(
  'gameLinks.removed',
  'Staff removed your link to {account}.',
);
