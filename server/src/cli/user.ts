import { OWNER_ID } from '@rpg/contract/audit';
import { GAME_GROUP_PREFIX } from '@rpg/contract/groups';
import { timeInputSchema } from '@rpg/contract/shapes';
import { type Role, roleSchema } from '@rpg/contract/user';

import { OwnerError } from '../core/refusal';
import type { Services } from '../core/services';
import { findByName } from '../features/accounts/actions';
import { addLocalAccount, changeLocalAccount } from '../features/accounts/local';
import { liftBanOf } from '../features/bans/actions';
import { hashPassword } from '../links/passwords/hash';
import { readPassword } from './read-password';
import { withServices } from './with-services';

const newPassword = async () => hashPassword(await readPassword());

function parseRole(typed: string): Role {
  const role = roleSchema.safeParse(typed.toLowerCase());
  if (!role.success) throw new OwnerError(`"${typed}" is not a role. Use player or admin.`);
  return role.data;
}

function parseBanEnd(typed: string): string {
  const time = /^\d{4}-\d\d-\d\d$/.test(typed) ? `${typed}T00:00:00Z` : typed;
  if (!timeInputSchema.safeParse(time).success) {
    throw new OwnerError(
      '--until: Write a day or a time, as in 2030-01-31 or 2030-01-31T18:00:00Z.',
    );
  }
  if (Date.parse(time) <= Date.now()) throw new OwnerError('--until: That time has passed.');
  return time;
}

/** A misspelt id would give nothing, in silence. */
function parseGroups({ settings }: Services, typed: string[]): string[] {
  const ids = typed
    .flatMap((list) => list.split(','))
    .map((id) => id.trim())
    .filter(Boolean);
  const listed = [...settings.current.groups.keys()].filter(
    (id) => !id.startsWith(GAME_GROUP_PREFIX),
  );
  const unknown = ids.find((id) => !listed.includes(id));
  if (unknown === undefined) return ids;
  throw new OwnerError(
    `"${unknown}" is not a group that an account can be given. community.yaml has: ${listed.join(', ')}.`,
  );
}

const change = (dir: string, username: string, fields: Parameters<typeof changeLocalAccount>[2]) =>
  withServices(dir, (services) => changeLocalAccount(services, username, fields));

export async function addUser(
  dir: string,
  username: string,
  options: { role: string; rank?: string; groups?: string },
): Promise<void> {
  const role = parseRole(options.role);
  await withServices(dir, async (services) =>
    addLocalAccount(services, username, {
      role,
      rank: options.rank,
      groups: parseGroups(services, [options.groups ?? '']),
      password: await newPassword(),
    }),
  );
  console.log(`Added the ${role} ${username}.`);
}

export async function setPassword(dir: string, username: string): Promise<void> {
  await change(dir, username, { password: await newPassword() });
  console.log(`${username} has a new password, and is signed out everywhere.`);
}

export async function setRole(
  dir: string,
  username: string,
  typed: string,
  { rank }: { rank?: string },
): Promise<void> {
  const role = parseRole(typed);
  await change(dir, username, { role, ...(rank !== undefined && { rank: rank || null }) });
  console.log(`${username} now has the role ${role}.`);
}

export async function setUserGroups(dir: string, username: string, typed: string[]): Promise<void> {
  const groups = await withServices(dir, async (services) => {
    const ids = parseGroups(services, typed);
    await changeLocalAccount(services, username, { groups: ids });
    return ids;
  });
  console.log(`${username} is now in ${groups.join(', ') || 'no group'}.`);
}

export async function banUser(
  dir: string,
  username: string,
  { reason, until }: { reason?: string; until?: string },
): Promise<void> {
  const banUntil = until === undefined ? null : parseBanEnd(until);
  await change(dir, username, { banned: true, banReason: reason ?? null, banUntil });
  console.log(`${username} is banned ${banUntil ? `until ${banUntil}` : 'with no end date'}.`);
}

export async function unbanUser(dir: string, username: string): Promise<void> {
  const outcome = await withServices(dir, async (services) => {
    const { store } = services;
    const user = await findByName(store.db, username);
    const lifted = user && (await store.write((tx) => liftBanOf(tx, OWNER_ID, user.id)));
    if (lifted && user.source !== 'command') return 'is no longer banned from the app';
    await changeLocalAccount(services, username, {
      banned: false,
      banReason: null,
      banUntil: null,
    });
    return 'is not banned';
  });
  console.log(`${username} ${outcome}.`);
}
