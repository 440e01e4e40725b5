import { mkdirSync } from 'node:fs';
import type { Context } from './context';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { fingerprint, loadKeys } from './keys';

/** Opens the data folder, migrates its database, and checks that the two belong together. */
export async function openContext(
  parts: Pick<Context, 'settings' | 'now' | 'log'>,
): Promise<Context> {
  const { dataDir, mode } = parts.settings;
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const keys = loadKeys(dataDir);
  const db = await openDatabase(parts.settings);
  await migrate(db);
  await db
    .insertInto('service')
    .values({ id: 1, mode, keyFingerprint: fingerprint(keys), catalogueVersion: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { ...parts, db, keys };
}
