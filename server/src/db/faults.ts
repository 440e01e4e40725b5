const faults = {
  /** Another writer was in the way, so the same work may succeed at once. */
  contended: /^(SQLITE_(BUSY|LOCKED)|40001|40P01)/,
  /** A row that this one refers to was erased meanwhile, as by an account's deletion. */
  row_gone: /^(SQLITE_CONSTRAINT_FOREIGNKEY|23503)/,
  // PostgreSQL's classes: connection, read-only, resources, lock time-out, shutdown and I/O.
  unavailable:
    /^(SQLITE_(FULL|IOERR|CANTOPEN|READONLY|CORRUPT|NOTADB|NOMEM)|08|25006|25P03|53|55P03|57|58|E(CONN|NOTFOUND|AI_AGAIN|TIMEDOUT|PIPE|HOSTUNREACH|NETUNREACH))/,
};
type Fault = keyof typeof faults;

// pg gives these no code.
const lostConnection =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Names an error that is the database's doing, not the call's or the code's. */
export function faultOf(error: unknown): Fault | undefined {
  const { code = '', message = '' } = error as Partial<NodeJS.ErrnoException>;
  if (lostConnection.test(message)) return 'unavailable';
  return (Object.keys(faults) as Fault[]).find((fault) => faults[fault].test(code));
}
