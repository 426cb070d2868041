import { isStaff } from '@rpg/contract/groups';
import {
  cannotMessageSelf,
  conversationNotFound,
  recipientIgnoresYou,
  takesNoReplies,
  unknownRecipient,
  youIgnoreRecipient,
} from '@rpg/contract/messages';
import { nameKey } from '@rpg/contract/text';

import type { Db } from '../../core/db/store';
import type { UserRow } from '../../core/db/tables/accounts';
import { found, Refusal } from '../../core/refusal';
import { isBanned } from '../access/bans';
import type { Caller } from '../access/caller';
import { restrictedRefusal, restrictionsOf } from '../access/restrictions';
import { findByName } from '../accounts/actions';
import { selectUsers } from '../accounts/queries';
import { selectIgnore } from '../ignores/queries';
import { selectSides } from './reading/queries';
import { selectDeactivated } from './storage/queries';

export type Address = { username: string } | { conversationId: number };

/** A ban can end and an account can return, so messages to them are kept. */
export async function canRead(db: Db, userId: string, now: number): Promise<boolean> {
  const [member] = await selectUsers(db, [userId]);
  return member?.state === 'active' && !isBanned(member, now);
}

const memberNamed = async (db: Db, username: string): Promise<UserRow> =>
  found(
    (await findByName(db, username)) ?? (await selectDeactivated(db, nameKey(username))),
    unknownRecipient,
  );

/** Nobody writes to someone who could not answer them. */
async function requireOpenBothWays(
  db: Db,
  sender: Caller,
  recipient: Pick<UserRow, 'id' | 'username' | 'restrictions'>,
): Promise<void> {
  if (recipient.id === sender.id) throw new Refusal('invalid', cannotMessageSelf());
  if (await selectIgnore(db, sender.groupSettings, sender.id, recipient.id)) {
    throw new Refusal('forbidden', youIgnoreRecipient({ name: recipient.username }));
  }
  if (await selectIgnore(db, sender.groupSettings, recipient.id, sender.id)) {
    throw new Refusal('forbidden', recipientIgnoresYou());
  }
  if (restrictionsOf(recipient).includes('receiveMessages') && !isStaff(sender.rights)) {
    throw restrictedRefusal('receiveMessages');
  }
}

async function counterpartIn(db: Db, userId: string, conversationId: number): Promise<UserRow> {
  const [held] = await selectSides(db, { id: userId, ownOnly: false }, [conversationId]);
  const side = found(held, conversationNotFound);
  if (side.standaloneId) throw new Refusal('invalid', takesNoReplies());
  return (await selectUsers(db, [side.counterpartId]))[0]!;
}

/** Refuses unless the sender may write to them. */
export async function recipientAt(db: Db, sender: Caller, address: Address): Promise<UserRow> {
  const recipient =
    'username' in address
      ? await memberNamed(db, address.username)
      : await counterpartIn(db, sender.id, address.conversationId);
  await requireOpenBothWays(db, sender, recipient);
  return recipient;
}
