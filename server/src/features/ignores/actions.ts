import { isStaff } from '@rpg/contract/groups';
import {
  cannotIgnoreSelf,
  cannotIgnoreStaff,
  IGNORE_LIMIT,
  ignoredChanged,
  type IgnoredMember,
  ignoresTooMany,
} from '@rpg/contract/ignores';
import { memberNotFound } from '@rpg/contract/refusal';

import type { Tx } from '../../core/db/store';
import { roomOf } from '../../core/hub';
import { Refusal } from '../../core/refusal';
import type { Caller } from '../access/caller';
import { rightsOf } from '../access/rights';
import { selectUsers } from '../accounts/queries';
import * as queries from './queries';

async function announce(tx: Tx, { id, groupSettings }: Caller): Promise<IgnoredMember[]> {
  const ignored = await queries.selectIgnored(tx.db, groupSettings, id);
  tx.afterCommit((hub) => hub.emit(roomOf(id), ignoredChanged, ignored));
  return ignored;
}

export async function ignore(tx: Tx, caller: Caller, ignoredId: string): Promise<IgnoredMember[]> {
  if (caller.id === ignoredId) throw new Refusal('invalid', cannotIgnoreSelf());
  const [member] = await selectUsers(tx.db, [ignoredId]);
  if (!member || member.state === 'erased') throw new Refusal('not_found', memberNotFound());
  if (isStaff(await rightsOf(tx.db, caller.groupSettings, ignoredId))) {
    throw new Refusal('forbidden', cannotIgnoreStaff());
  }
  await queries.insertIgnore(tx.db, caller.id, ignoredId, tx.now);
  const ignored = await announce(tx, caller);
  if (ignored.length <= IGNORE_LIMIT) return ignored;
  throw new Refusal('invalid', ignoresTooMany({ limit: IGNORE_LIMIT }));
}

export async function unignore(
  tx: Tx,
  caller: Caller,
  ignoredId: string,
): Promise<IgnoredMember[]> {
  await queries.deleteIgnore(tx.db, caller.id, ignoredId);
  return announce(tx, caller);
}
