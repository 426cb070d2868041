import { randomUUID } from 'node:crypto';

import { type AccountRecord, accountRecordSchema } from '@rpg/contract/accounts';

import { toIso, toIsoOrNull } from '../../core/clock';
import type { Tx } from '../../core/db/store';
import { describeIssue, OwnerError } from '../../core/refusal';
import type { Services } from '../../core/services';
import { applyAccounts, findByName, findBySignInName, LOCAL_PREFIX } from './actions';
import { nameProblem } from './columns';

type Change = Partial<Omit<AccountRecord, 'id' | 'username' | 'registeredAt'>>;

async function save(
  tx: Tx,
  { secrets }: Services,
  record: AccountRecord,
  asOf: number,
): Promise<string> {
  const checked = accountRecordSchema.safeParse(record);
  if (!checked.success) throw new OwnerError(describeIssue(checked.error));
  const problem = nameProblem(checked.data);
  if (problem) throw new OwnerError(problem);
  await applyAccounts(tx, [checked.data], {
    source: 'command',
    asOf,
    fingerprintKey: secrets.fingerprintKey,
  });
  return record.id;
}

/** An account for a community without a website. Returns its id. */
export const addLocalAccount = (
  services: Services,
  username: string,
  details: Change,
): Promise<string> =>
  services.store.write(async (tx) => {
    const [signsInSo] = await findBySignInName(tx.db, username);
    if (signsInSo ?? (await findByName(tx.db, username))) {
      throw new OwnerError(`The name ${username} is taken.`);
    }
    const fresh = { id: LOCAL_PREFIX + randomUUID(), username, registeredAt: toIso(tx.now) };
    return save(tx, services, { role: 'player', banned: false, ...details, ...fresh }, tx.now);
  });

export const changeLocalAccount = (
  services: Services,
  username: string,
  change: Change,
): Promise<string> =>
  services.store.write(async (tx) => {
    const held = await findByName(tx.db, username);
    if (!held) throw new OwnerError(`No account is named ${username}.`);
    if (held.source !== 'command')
      throw new OwnerError(`${held.username} comes from the website. Change it there.`);
    const record = {
      ...held,
      registeredAt: toIsoOrNull(held.registeredAt),
      banned: held.banned === 1,
      banUntil: toIsoOrNull(held.banUntil),
      password: null,
      restrictions: [],
    };
    return save(tx, services, { ...record, ...change }, Math.max(tx.now, held.asOf));
  });
