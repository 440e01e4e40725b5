import { mkdirSync } from 'node:fs';
import type { Context } from './context';
import { openDatabase, transact, type Db } from './db/database';
import { migrate } from './db/migrate';
import type { Tables } from './db/tables';
import { ensureKeys, fingerprint, readKeys } from './keys';
import { backupBeforeMigration } from './operations/backups';
import { OperatorError } from './operator-error';

/** The first start records the mode and the keys. */
async function recordOf(
  db: Db,
  first: Pick<Tables['service'], 'mode' | 'keyFingerprint'>,
): Promise<Tables['service']> {
  const recorded = await db.selectFrom('service').selectAll().executeTakeFirst();
  if (recorded) return recorded;
  await transact(db, (trx) =>
    trx
      .insertInto('service')
      .values({ id: 1, catalogueVersion: 0, ...first })
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
  return recordOf(db, first);
}

/** `anyMode` takes on the database's mode, and `anyKeys` is for replacing lost keys. */
export interface Leniency {
  anyMode?: boolean;
  anyKeys?: boolean;
}

/** Opens and migrates the database, and checks that it belongs with these keys and this mode. */
export async function openContext(
  { settings, now, log }: Pick<Context, 'settings' | 'now' | 'log'>,
  { anyMode, anyKeys }: Leniency = {},
): Promise<Context> {
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  if (!settings.keys) ensureKeys(settings.dataDir);
  const keys = readKeys(settings);
  const db = await openDatabase(settings);
  try {
    await migrate(db, () => backupBeforeMigration(settings, now()));
    const { mode, keyFingerprint } = await recordOf(db, {
      mode: settings.mode,
      keyFingerprint: fingerprint(keys),
    });
    if (mode !== settings.mode && !anyMode) {
      throw new OperatorError(
        `This is a ${mode} database, and it does not open in ${settings.mode} mode. Set TIFFIN_DATA_DIR to another folder.`,
      );
    }
    if (keyFingerprint !== fingerprint(keys) && !anyKeys) {
      throw new OperatorError(
        'This database was made with other keys. Use its own keys.json or TIFFIN_KEYS; if they are lost, run `tiffin keys replace`.',
      );
    }
    return { settings: { ...settings, mode }, now, log, db, keys };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
