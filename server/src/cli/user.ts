import { timeInputSchema } from '@rpg/contract/shapes';
import { type Role, roleSchema } from '@rpg/contract/user';

import { OwnerError } from '../core/refusal';
import { addLocalAccount, changeLocalAccount } from '../features/accounts/local';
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

const change = (dir: string, username: string, fields: Parameters<typeof changeLocalAccount>[2]) =>
  withServices(dir, (services) => changeLocalAccount(services, username, fields));

export async function addUser(
  dir: string,
  username: string,
  options: { role: string; rank?: string },
): Promise<void> {
  const role = parseRole(options.role);
  await withServices(dir, async (services) =>
    addLocalAccount(services, username, {
      role,
      rank: options.rank,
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
  await change(dir, username, { banned: false, banReason: null, banUntil: null });
  console.log(`${username} is not banned.`);
}
