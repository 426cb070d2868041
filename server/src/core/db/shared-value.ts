import { type Params, preparedOne } from './prepared';
import type { Db, Tx } from './store';

const selectValue = preparedOne((db, param: Params<{ key: string }>) =>
  db.selectFrom('sharedValues').select('value').where('key', '=', param('key')),
);

/** A small JSON value that all instances see and that outlives a restart. */
export const sharedValue = <Value>(key: string) => ({
  async read(db: Db): Promise<Value | undefined> {
    const row = await selectValue(db, { key });
    return row && (JSON.parse(row.value) as Value);
  },
  async write({ db }: Pick<Tx, 'db'>, next: Value): Promise<void> {
    const value = JSON.stringify(next);
    await db
      .insertInto('sharedValues')
      .values({ key, value })
      .onConflict((conflict) => conflict.column('key').doUpdateSet({ value }))
      .execute();
  },
});
