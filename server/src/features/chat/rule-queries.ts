import type { Channel } from '@rpg/contract/chat';
import type { Updateable } from 'kysely';

import { type Params, preparedOne } from '../../core/db/prepared';
import type { Schema } from '../../core/db/schema';
import type { Db } from '../../core/db/store';

export const selectPause = preparedOne((db, param: Params<{ channel: Channel }>) =>
  db.selectFrom('chatboxes').select('slowModeSeconds').where('channel', '=', param('channel')),
);

export const selectRules = (db: Db, channels: Channel[]) =>
  db.selectFrom('chatboxes').selectAll().where('channel', 'in', channels).execute();

export type RuleChange = Updateable<Schema['chatboxes']>;

export const upsertRules = (db: Db, channel: Channel, change: RuleChange) =>
  db
    .insertInto('chatboxes')
    .values({ ...change, channel })
    .onConflict((conflict) => conflict.column('channel').doUpdateSet(change))
    .execute();
