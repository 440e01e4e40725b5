import { Kysely, SqliteAdapter, type SelectQueryBuilder, type Transaction } from 'kysely';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { faultOf } from './faults';
import { commitInGroup } from './group-commit';
import { sqliteDialect } from './sqlite';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;

export const sqliteFile = (dataDir: string): string => join(dataDir, 'tiffin.db');

export async function openDatabase({
  dataDir,
  databaseUrl,
}: {
  dataDir: string;
  databaseUrl?: string;
}): Promise<Db> {
  const dialect = databaseUrl
    ? (await import('./postgres')).postgresDialect(databaseUrl)
    : sqliteDialect(sqliteFile(dataDir));
  return new Kysely<Tables>({ dialect });
}

/** Tries again, for about two seconds, while another writer is in the way. */
export async function patiently<T>(work: () => Promise<T>): Promise<T> {
  const giveUpAt = performance.now() + 2000;
  for (let tries = 1; ; tries += 1) {
    try {
      return await work();
    } catch (error) {
      if (faultOf(error) !== 'contended' || performance.now() > giveUpAt) throw error;
      await pause(Math.random() * Math.min(100, 5 * tries));
    }
  }
}

const isSqlite = (db: Db): boolean => db.getExecutor().adapter instanceof SqliteAdapter;

/** Every write goes through here. `work` may run again, so it must touch nothing but `trx`. */
export const transact = <T>(db: Db, work: (trx: Trx) => Promise<T>): Promise<T> =>
  patiently(() => (isSqlite(db) ? commitInGroup(db, work) : db.transaction().execute(work)));

/** Keeps other writers from the rows until the transaction ends. On SQLite, `transact` already does. */
export const holding = <Table extends keyof Tables, Row>(
  trx: Db,
  query: SelectQueryBuilder<Tables, Table, Row>,
): typeof query => (isSqlite(trx) ? query : query.forNoKeyUpdate());
