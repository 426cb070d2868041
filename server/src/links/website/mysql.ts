import { connect } from 'node:net';
import { addAbortSignal } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Connection } from 'mysql2';

import { DATABASE_FIX, plainDatabaseHost } from '../../core/settings/plain-text';
import type { DatabaseSettings } from '../../core/settings/website';
import type { Row } from './cells';
import { connectionFailure, LinkFailure, queryFailure } from './failure';
import { requirePrivateHost } from './private-network';

/** A database or a query, with the setting to name when it fails. */
export type Database = DatabaseSettings & { setting: string };
export interface Query {
  setting: string;
  sql: string;
  /** Those that it must return. */
  columns: readonly string[];
  /** It reads what only some versions or add-ons have, and gives no rows where that is absent. */
  optional?: boolean;
}

interface Limits {
  /** For each statement. The database itself enforces it, so that no work is left behind there. */
  timeoutSec: number;
  signal?: AbortSignal;
}

type Values = string[] | Record<string, string>;

export interface Reader {
  /** The rows in slices. The database waits while a slice is handled. */
  slices(query: Query, values?: Values): AsyncGenerator<Row[]>;
  rows(query: Query, values?: Values): Promise<Row[]>;
  /** How far the database's clock is ahead of UTC, by which to read its DATETIME values. */
  utcOffsetMs: number;
}

const LOOPBACK = /^(localhost|127(\.\d+){3}|::1)$/i;
const SLICE_ROWS = 100;
const CONNECT_TIMEOUT_MS = 5000;
const LOCK_TIMEOUT_SEC = 5;
/** How long after a statement's timeout a silent database counts as hanging. */
const GRACE_SEC = 3;
const NO_SUCH_TABLE_OR_COLUMN = [1146, 1054];

export const FULL_READ_TIMEOUT_SEC = 300;

const sessionSetup = (timeoutSec: number) => [
  'SET SESSION TRANSACTION READ ONLY',
  // MariaDB runs only the first comment, and MySQL only the second.
  `SET SESSION lock_wait_timeout = ${LOCK_TIMEOUT_SEC}
    /*M! , max_statement_time = ${timeoutSec} */
    /*!50708 , max_execution_time = ${timeoutSec * 1000} */`,
  // Buffering frees table locks at once. A slow reader would block writes to a MyISAM forum.
  'SET SESSION sql_buffer_result = 1, net_write_timeout = 600',
  'SELECT TIMESTAMPDIFF(MINUTE, UTC_TIMESTAMP(), NOW()) AS minutes',
];

function requireColumns({ setting, columns }: Query, row: Row): void {
  const missing = columns.filter((column) => !(column in row)).join(', ');
  if (!missing) return;
  const fix = `Name the columns with AS, in lower case: ${columns.join(', ')}.`;
  throw new LinkFailure(setting, `The query does not return ${missing}.`, fix);
}

async function* slicesOf(
  connection: Connection,
  broken: AbortSignal,
  query: Query,
  values?: Values,
): AsyncGenerator<Row[]> {
  try {
    broken.throwIfAborted();
    const command = values ? connection.execute(query.sql, values) : connection.query(query.sql);
    let slice: Row[] = [];
    for await (const row of addAbortSignal(broken, command.stream({ highWaterMark: SLICE_ROWS }))) {
      if (slice.length === 0) requireColumns(query, row as Row);
      if (slice.push(row as Row) < SLICE_ROWS) continue;
      yield slice;
      slice = [];
      // A fast database fills the socket with far more than one slice, and chat needs its turn.
      await nextTurn();
    }
    // The driver ends a cut-off stream as if it were complete.
    broken.throwIfAborted();
    // MariaDB can lose track of a subquery's columns when it runs a prepared statement again.
    if (values) connection.unprepare(query.sql);
    if (slice.length > 0) yield slice;
  } catch (error) {
    broken.throwIfAborted();
    if (error instanceof LinkFailure) throw error;
    const failure = queryFailure(query.setting, error as Error);
    if (!query.optional || !NO_SUCH_TABLE_OR_COLUMN.includes(failure.errno ?? 0)) throw failure;
  }
}

/**
 * Runs `work` on a read-only connection of its own, which `signal` cuts off. Connecting costs
 * little beside a password hash, and leaves no idle connection to go stale.
 */
export async function withDatabase<Result>(
  database: Database,
  { timeoutSec, signal }: Limits,
  work: (reader: Reader) => Promise<Result>,
): Promise<Result> {
  const { createConnection } = await import('mysql2');
  const { host, port, user, password, name, tls, setting } = database;
  if (plainDatabaseHost(database)) await requirePrivateHost(host, setting, DATABASE_FIX);
  const socket = database.socket
    ? connect(database.socket)
    : connect({ host, port, noDelay: true });
  // The driver does not tell TLS of an IP address, and Node would check the certificate against
  // "localhost" instead. This is where Node keeps the name of a host that it looked up.
  Object.assign(socket, { _host: host });
  const connection = createConnection({
    stream: socket,
    host,
    port,
    user,
    password,
    database: name,
    // MySQL 8 wants the password over TLS or a Unix socket, or encrypted with its key. A key
    // fetched across a network could be anyone's.
    socketPath: database.socket,
    serverPublicKey: database.publicKey,
    allowPublicKeyRetrieval: LOOPBACK.test(host),
    ssl: tls ? { verifyIdentity: true } : undefined,
    connectTimeout: CONNECT_TIMEOUT_MS,
    flags: ['-LOCAL_FILES'],
    namedPlaceholders: true,
    supportBigNumbers: true,
    dateStrings: true,
  });

  // A lost connection is reported on the connection alone, not on the query that it cut off.
  const broken = new AbortController();
  const breakOff = (error: Error) => broken.abort(connectionFailure(setting, error));
  const giveUp = () => breakOff(new Error('The database did not answer in time'));
  connection.on('error', breakOff);
  socket.setTimeout((timeoutSec + GRACE_SEC) * 1000, giveUp);
  signal?.addEventListener('abort', giveUp);
  if (signal?.aborted) giveUp();

  const slices: Reader['slices'] = (...asked) => slicesOf(connection, broken.signal, ...asked);
  const rows: Reader['rows'] = async (...asked) => {
    const all: Row[] = [];
    for await (const slice of slices(...asked)) all.push(...slice);
    return all;
  };

  try {
    let answer: Row | undefined;
    for (const sql of sessionSetup(timeoutSec))
      [answer] = await rows({ setting, sql, columns: [] });
    const result = await work({ slices, rows, utcOffsetMs: Number(answer?.minutes) * 60_000 });
    connection.end();
    return result;
  } catch (error) {
    socket.destroy();
    throw error;
  } finally {
    signal?.removeEventListener('abort', giveUp);
  }
}
