import { Kysely, type Transaction } from 'kysely';
import { join } from 'node:path';
import { isSqliteUnavailable, sqliteDialect } from './sqlite';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;

export const sqliteFile = (dataDir: string): string => join(dataDir, 'tiffin.db');

export function openDatabase({ dataDir }: { dataDir: string }): Promise<Db> {
  return Promise.resolve(new Kysely<Tables>({ dialect: sqliteDialect(sqliteFile(dataDir)) }));
}

/** Every write goes through here. `work` may run again, so it must touch nothing but `trx`. */
export const transact = <T>(db: Db, work: (trx: Trx) => Promise<T>): Promise<T> =>
  db.transaction().execute(work);

/** Whether the database, not the call, is at fault. */
export const isUnavailable = (error: unknown): boolean => isSqliteUnavailable(error);
