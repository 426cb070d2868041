import { externalIdSchema } from '@rpg/contract/shapes';

import type { Db } from '../core/db/store';
import { OwnerError } from '../core/refusal';
import { findByName } from '../features/accounts/actions';
import { selectUsers } from '../features/accounts/queries';
import { eraseMember } from '../features/erasure/actions';
import { withServices } from './with-services';

async function byName(db: Db, name: string) {
  const held = await findByName(db, name);
  if (held) return held;
  throw new OwnerError(`No active account is named ${name}. For any other, give its id and --id.`);
}

async function byId(db: Db, id: string) {
  if (!externalIdSchema.safeParse(id).success) throw new OwnerError('That is not an account id.');
  const [held] = await selectUsers(db, [id]);
  return held ?? { id, username: 'an account not seen yet' };
}

export const eraseUser = (dir: string, who: string, options: { id?: boolean; yes?: boolean }) =>
  withServices(dir, async ({ store }) => {
    const { id, username } = await (options.id ? byId : byName)(store.db, who);
    if (!options.yes) {
      throw new OwnerError(`This erases ${username} (id ${id}) for good. Add --yes to go ahead.`);
    }
    await eraseMember(store, id, 'command');
    console.log(`Erased ${username} (id ${id}).`);
  });
