const SQLITE_CODES = /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)/;
// The classes for connections, resources and operator action, a standby's read-only state, and a
// transaction that was ended for stalling.
const POSTGRES_CODES = /^((08|53|57|58)[0-9A-Z]{3}|25006|25P03)$/;
const SYSTEM_CODES = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|ENOSPC)/;
// pg gives these no code.
const POSTGRES_MESSAGES = /Connection terminated|timeout exceeded|not queryable|Query read timeout/;

/** Whether the database is lost or full, as opposed to a fault of the query. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = String((error as NodeJS.ErrnoException).code);
  return (
    SQLITE_CODES.test(code) ||
    POSTGRES_CODES.test(code) ||
    SYSTEM_CODES.test(code) ||
    POSTGRES_MESSAGES.test(error.message)
  );
}
