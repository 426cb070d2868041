import {
  AbortedTransactionError,
  CompiledQuery,
  type DatabaseConnection,
  DummyDriver,
  Kysely,
  PostgresDialect,
  type QueryResult,
} from 'kysely';
import type pg from 'pg';

import type { Schema } from './schema';
import type { Db, Statement } from './store';

// Kysely's own driver names no statement, and waits for each answer before it sends the next.
// A round trip costs more than most of our queries, so these use pg's pipeline mode instead.

type Execute = (statement: Statement) => Promise<QueryResult<unknown>>;

class StatementDriver extends DummyDriver {
  private readonly connection: DatabaseConnection;

  constructor(execute: Execute) {
    super();
    const streamQuery = () => {
      throw new Error('Rows are not streamed.');
    };
    this.connection = { executeQuery: execute as DatabaseConnection['executeQuery'], streamQuery };
  }

  override acquireConnection = async () => this.connection;
  override beginTransaction = () => Promise.reject(new Error('Write through store.write.'));
}

function kyselyOver(pool: pg.Pool, execute: Execute): Db {
  const createDriver = () => new StatementDriver(execute);
  return new Kysely<Schema>({
    dialect: Object.assign(new PostgresDialect({ pool }), { createDriver }),
  });
}

async function send(client: pg.PoolClient, { sql: text, parameters, name }: Statement) {
  // Statements that are sent together share one packet.
  const { stream } = client.connection;
  stream.cork();
  process.nextTick(() => stream.uncork());
  const { rows, rowCount } = await client.query({ name, text, values: parameters as unknown[] });
  return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
}

/** A connection for all who ask in this turn of the event loop, held until they are answered. */
function shareConnection(pool: pg.Pool, onClosed: () => void): Execute {
  const answers: Promise<unknown>[] = [];
  const connected = new Promise((resolve) => setImmediate(resolve)).then(() => {
    onClosed();
    return pool.connect();
  });
  connected.then(
    (client) => Promise.allSettled(answers).then(() => client.release()),
    () => {},
  );
  return (statement) => {
    const answer = connected.then((client) => send(client, statement));
    answers.push(answer);
    return answer;
  };
}

/** Prepared queries are quick, so they share connections. Any other gets one of its own. */
export function readerOver(pool: pg.Pool, preparedPool: pg.Pool): Db {
  let shared: Execute | undefined;
  return kyselyOver(pool, async (statement) => {
    if (statement.name)
      return (shared ??= shareConnection(preparedPool, () => (shared = undefined)))(statement);
    const client = await pool.connect();
    return send(client, statement).finally(() => client.release());
  });
}

/** Savepoints go out with the statement that follows them. If one fails, nothing is committed. */
function withinTransaction(client: pg.PoolClient): Execute {
  const savepoints: string[] = [];
  let isAborted = false;
  let savepointFailure: unknown;
  return async (statement) => {
    if (savepointFailure) throw savepointFailure;
    if (statement.isSavepoint && !isAborted) {
      savepoints.push(statement.sql);
      return { rows: [] };
    }
    if (savepoints.length > 0) {
      const sent = send(client, CompiledQuery.raw(savepoints.splice(0).join(';')));
      sent.catch((error: unknown) => (savepointFailure ??= error));
    }
    try {
      const result = await send(client, statement);
      isAborted = false;
      return result;
    } catch (error) {
      isAborted = true;
      throw savepointFailure ?? error;
    }
  };
}

/** `begin` is the SQL that opens the transaction. */
export async function inTransaction(pool: pg.Pool, begin: string, work: (db: Db) => Promise<void>) {
  const client = await pool.connect();
  const db = kyselyOver(pool, withinTransaction(client));
  try {
    await client.query(begin);
    await work(db).finally(() => db.destroy());
    // After a failed statement, PostgreSQL answers a commit by rolling back.
    if ((await client.query('commit')).command !== 'COMMIT') throw new AbortedTransactionError();
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
  client.release();
}
