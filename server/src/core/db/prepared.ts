import { type Compilable, type CompiledQuery, type Expression, sql } from 'kysely';

import type { Db } from './store';

/** Names an argument in SQL. The builder never holds the values, so it cannot branch on one. */
export type Params<Args> = <Name extends keyof Args>(name: Name) => Expression<Args[Name]>;

class Placeholder<Args> {
  constructor(readonly name: keyof Args) {}
}

/** A query for hot paths, compiled once for each dialect instead of on every call. */
export function prepared<Row, Args extends object = Record<string, never>>(
  build: (db: Db, param: Params<Args>) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const param: Params<Args> = (name) => sql`${new Placeholder<Args>(name)}`;
  const compiled = new Map<unknown, CompiledQuery<Row>>();
  return async (db, args) => {
    const dialect = db.getExecutor().adapter.constructor;
    let query = compiled.get(dialect);
    if (!query) compiled.set(dialect, (query = build(db, param).compile()));
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? args[value.name as keyof Args] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** The same, for a query of at most one row. */
export function preparedOne<Row, Args extends object>(
  build: (db: Db, param: Params<Args>) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row | undefined> {
  const run = prepared(build);
  return async (db, args) => (await run(db, args))[0];
}
