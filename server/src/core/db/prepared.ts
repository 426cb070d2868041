import { type Compilable, type Expression, sql, type SqlBool, SqliteAdapter } from 'kysely';

import type { Db, Statement } from './store';

/** Names an argument in SQL. The builder never holds the values, so it cannot branch on one. */
export interface Params<Args> {
  <Name extends keyof Args>(name: Name): Expression<Args[Name]>;
  /** `column in (…)` for an argument that is a list, of any length. */
  among: (column: string, name: keyof Args) => Expression<SqlBool>;
}

class Placeholder<Args> {
  constructor(readonly valueIn: (args: Args) => unknown) {}
}

function paramsFor<Args>(db: Db): Params<Args> {
  const bind = <Value>(valueIn: (args: Args) => Value) => sql<Value>`${new Placeholder(valueIn)}`;
  const param = <Name extends keyof Args>(name: Name) => bind((args) => args[name]);
  // SQLite has no arrays, so it is given the list as JSON.
  const among: Params<Args>['among'] = (column, name) =>
    db.getExecutor().adapter instanceof SqliteAdapter
      ? sql`${sql.ref(column)} in (select value from json_each(${bind((args) => JSON.stringify(args[name]))}))`
      : sql`${sql.ref(column)} = any(${param(name)})`;
  return Object.assign(param, { among });
}

type Options = Pick<Statement, 'isDeferred'>;

let statements = 0;

/** A quick query for hot paths, compiled once for each dialect instead of on every call. */
export function prepared<Row, Args extends object = Record<string, never>>(
  build: (db: Db, param: Params<Args>) => Compilable<Row>,
  options?: Options,
): (db: Db, args: Args) => Promise<Row[]> {
  const compiled = new Map<unknown, Statement<Row>>();
  const name = `prepared ${++statements}`;
  return async (db, args) => {
    const dialect = db.getExecutor().adapter.constructor;
    let query = compiled.get(dialect);
    if (!query)
      compiled.set(dialect, (query = { name, ...options, ...build(db, paramsFor(db)).compile() }));
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? value.valueIn(args) : value,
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

type Columns<Values> = { [Name in keyof Values]-?: Expression<Exclude<Values[Name], undefined>> };

/** An insert or update of the columns that `values` gives, compiled once for each set of them. */
export function preparedByColumns<Values extends object, Row>(
  build: (db: Db, columns: Columns<Values>) => Compilable<Row>,
  options?: Options,
): (db: Db, values: Values) => Promise<Row[]> {
  const variants = new Map<string, (db: Db, values: Values) => Promise<Row[]>>();
  const prepareFor = (names: (keyof Values)[]) =>
    prepared(
      (db, param: Params<Values>) =>
        build(db, Object.fromEntries(names.map((name) => [name, param(name)])) as Columns<Values>),
      options,
    );
  return (db, values) => {
    const given = Object.keys(values) as (keyof Values)[];
    const names = given.filter((name) => values[name] !== undefined);
    const key = names.join();
    if (!variants.has(key)) variants.set(key, prepareFor(names));
    return variants.get(key)!(db, values);
  };
}
