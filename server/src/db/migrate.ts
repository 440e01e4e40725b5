import { Migrator } from 'kysely';
import type { Db } from './database';
import * as initial from './migrations/001-initial';

const migrations = { '001-initial': initial };

export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error('The database could not be migrated.', { cause: error });
}
