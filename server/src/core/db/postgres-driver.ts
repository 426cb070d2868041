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

const COMMIT = CompiledQuery.raw('commit');
const IN_FAILED_TRANSACTION = '25P02';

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
  const values = parameters as unknown[];
  const { rows, rowCount, command } = await client.query({ name, text, values });
  return { rows, numAffectedRows: BigInt(rowCount ?? 0), command };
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

/**
 * Savepoints and deferred statements go out with the statement that follows them. If one fails,
 * nothing is committed.
 */
function withinTransaction(client: pg.PoolClient) {
  const savepoints: string[] = [];
  let isAborted = false;
  let lateFailure: unknown;

  function sendSavepoints(): void {
    if (savepoints.length === 0) return;
    const sent = send(client, CompiledQuery.raw(savepoints.splice(0).join(';')));
    sent.catch((error: unknown) => (lateFailure ??= error));
  }

  function defer(statement: Statement): void {
    sendSavepoints();
    send(client, statement).catch((error: pg.DatabaseError) => {
      // It only followed a statement that failed, which is dealt with by its own write.
      if (error.code !== IN_FAILED_TRANSACTION) lateFailure ??= error;
    });
  }

  const execute: Execute = async (statement) => {
    if (lateFailure) throw lateFailure;
    if (!isAborted && (statement.isSavepoint || statement.isDeferred)) {
      if (statement.isSavepoint) savepoints.push(statement.sql);
      else defer(statement);
      return { rows: [] };
    }
    sendSavepoints();
    try {
      const result = await send(client, statement);
      isAborted = false;
      if (lateFailure) throw lateFailure;
      return result;
    } catch (error) {
      isAborted = true;
      throw lateFailure ?? error;
    }
  };

  async function commit(): Promise<void> {
    // After a failed statement, PostgreSQL answers a commit by rolling back.
    const { command } = await send(client, COMMIT);
    if (command !== 'COMMIT') throw lateFailure ?? new AbortedTransactionError();
  }

  return { execute, commit };
}

/** `begin` is the SQL that opens the transaction. */
export async function inTransaction(pool: pg.Pool, begin: string, work: (db: Db) => Promise<void>) {
  const client = await pool.connect();
  const { execute, commit } = withinTransaction(client);
  const db = kyselyOver(pool, execute);
  try {
    await client.query(begin);
    await work(db).finally(() => db.destroy());
    await commit();
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
  client.release();
}
