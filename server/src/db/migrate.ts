import { Migrator, sql, type Migration } from 'kysely';
import { OperatorError } from '../operator-error';
import { patiently, type Db } from './database';
import { faultOf } from './faults';
import * as initial from './migrations/001-initial';

const knownMigrations: Record<string, Migration> = { '001-initial': initial };

export function checkNotNewer(
  applied: readonly { name: string }[],
  migrations = knownMigrations,
): void {
  if (applied.every(({ name }) => name in migrations)) return;
  throw new OperatorError(
    'This database was written by a newer version of tiffin. Install that version.',
  );
}

async function appliedMigrations(db: Db): Promise<{ name: string }[]> {
  try {
    return (await sql<{ name: string }>`select name from kysely_migration`.execute(db)).rows;
  } catch (error) {
    // A new database has no such table.
    if (faultOf(error)) throw error;
    return [];
  }
}

/** `beforeUpgrade` runs when a database that holds data is about to change. */
export const migrate = (
  db: Db,
  beforeUpgrade?: () => void,
  migrations = knownMigrations,
): Promise<void> =>
  patiently(async () => {
    const applied = await appliedMigrations(db);
    checkNotNewer(applied, migrations);
    if (applied.length === Object.keys(migrations).length) return;
    if (applied.length > 0) beforeUpgrade?.();
    const provider = { getMigrations: () => Promise.resolve(migrations) };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) throw error as Error;
  });
