import { PostgresDialect, type Dialect } from 'kysely';
import { Socket } from 'node:net';
import pg from 'pg';

// Instants and counts are 64-bit, and all fit in a number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** A server that freezes or vanishes sends nothing, so silence itself must end the wait. */
function socket(): Socket {
  const stream = new Socket();
  return stream.setTimeout(8000, () =>
    stream.destroy(Object.assign(new Error('PostgreSQL is silent.'), { code: 'ETIMEDOUT' })),
  );
}

export function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({
    connectionString,
    stream: socket,
    connectionTimeoutMillis: 3000,
    idleTimeoutMillis: 5000,
    lock_timeout: 3000,
    // Frees the locks of a process that has died without closing its socket.
    idle_in_transaction_session_timeout: 10_000,
  });
  // A lost connection fails its own query. Without listeners it would end the process too.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
