/** Why a link does not work, in words for the owner. It never holds a secret. */
export class LinkFailure extends Error {
  constructor(
    readonly setting: string,
    readonly problem: string,
    readonly fix: string,
    /** The driver's own code, where it gave one. */
    readonly errno?: number,
  ) {
    super(`${setting}: ${problem} ${fix}`);
  }
}

interface DriverError extends Error {
  code?: string;
  errno?: number;
  /** Node sets it on a certificate that was made for another host. */
  cert?: unknown;
}

const ADDRESS_FIX = 'Check the host and port, and that the database is running and reachable.';
const LOGIN_FIX =
  'Check the user and password, that the user may connect from this machine, ' +
  'and whether it needs `tls: true`.';
const CERTIFICATE_NAME_FIX =
  "Set `host` to a name or address that the database's certificate lists.";
const NAME_FIX = 'Check the name of the database, and that the user has SELECT on it.';

const CONNECTION_FIXES: Record<string, string> = {
  ER_ACCESS_DENIED_ERROR: LOGIN_FIX,
  ER_ACCESS_DENIED_NO_PASSWORD_ERROR: LOGIN_FIX,
  ER_HOST_NOT_PRIVILEGED: LOGIN_FIX,
  ER_SECURE_TRANSPORT_REQUIRED: 'Set `tls: true`.',
  PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED: 'Set `tls: true` or `publicKey`, as docs/connect.md shows.',
  ENOENT: 'Check the path under `socket`, and that the database is running.',
  ER_BAD_DB_ERROR: NAME_FIX,
  ER_DBACCESS_DENIED_ERROR: NAME_FIX,
  HANDSHAKE_NO_SSL_SUPPORT: 'Turn on TLS in the database, or remove `tls`.',
  HANDSHAKE_SSL_ERROR: "Have Node trust the database's certificate, with NODE_EXTRA_CA_CERTS.",
};

const SLOW_FIX = 'See what holds a lock on the database, such as a backup, or speed the query up.';
/** A lock wait, and the statement timeouts of MariaDB and MySQL. */
const TIMEOUT_ERRNOS = [1205, 1969, 3024];

export const isTimeout = ({ errno }: { errno?: number }) => TIMEOUT_ERRNOS.includes(errno ?? 0);

const QUERY_FIXES: Record<string, string> = {
  ER_NO_SUCH_TABLE:
    "Check the preset or the table's name, the database's name and website.tablePrefix.",
  ER_TABLEACCESS_DENIED_ERROR: "Check the table's name, and grant the user SELECT on it.",
  ER_COLUMNACCESS_DENIED_ERROR: 'Grant the user SELECT on that column.',
  ER_BAD_FIELD_ERROR: 'Correct the column, or add the missing one with AS.',
  ER_CANT_EXECUTE_IN_READ_ONLY_TRANSACTION: 'The link only reads: use a SELECT.',
};

const causeOf = ({ message, code }: DriverError) =>
  // The driver's own words for this one name its options, which are not ours.
  code === 'PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED'
    ? 'MySQL takes a password from another machine only encrypted.'
    : `${(message || code)?.replace(/\.$/, '')}.`;

export const connectionFailure = (setting: string, error: DriverError) =>
  new LinkFailure(
    setting,
    causeOf(error),
    error.cert ? CERTIFICATE_NAME_FIX : (CONNECTION_FIXES[error.code ?? ''] ?? ADDRESS_FIX),
  );

export const queryFailure = (setting: string, error: DriverError) =>
  new LinkFailure(
    setting,
    causeOf(error),
    isTimeout(error)
      ? SLOW_FIX
      : (QUERY_FIXES[error.code ?? ''] ?? 'Run the query in a database client and correct it.'),
    error.errno,
  );
