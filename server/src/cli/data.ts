import { existsSync } from 'node:fs';
import { openDatabase, sqliteFile } from '../db/database';
import { moveToPostgres } from '../db/move';
import { keysFile } from '../keys';
import { backup, checkStopped, restore } from '../operations/backups';
import { replaceKeys } from '../operations/replace-keys';
import { serviceStatus } from '../operations/status';
import { OperatorError } from '../operator-error';
import { operate, operatorSettings, withContext } from './environment';

function checkServiceExists(): void {
  const { dataDir, databaseUrl } = operatorSettings();
  if (!databaseUrl && !existsSync(sqliteFile(dataDir)))
    throw new OperatorError(`There is no database in ${dataDir}. Set TIFFIN_DATA_DIR.`);
}

export function printStatus(): Promise<void> {
  checkServiceExists();
  return operate(async (ctx) => {
    const findings = await serviceStatus(ctx);
    for (const { ok, text } of findings) console.log(`${ok ? 'ok     ' : 'PROBLEM'} ${text}`);
    if (findings.some(({ ok }) => !ok)) process.exitCode = 1;
  });
}

export function takeBackup(file: string): void {
  checkServiceExists();
  backup(operatorSettings(), file);
  console.log(`Saved and checked ${file}. It holds the keys, so keep it private.`);
}

export function restoreBackup(file: string): void {
  const keptIn = restore(operatorSettings(), file, Date.now());
  console.log(`Restored ${file}.${keptIn ? ` What it replaced is in ${keptIn}.` : ''}`);
}

export function renewKeys(): Promise<void> {
  checkServiceExists();
  return withContext(
    operatorSettings(),
    async (ctx) => {
      await replaceKeys(ctx);
      console.log(
        `New keys are in ${keysFile(ctx.settings.dataDir)}. Everyone must sign in again.`,
      );
      if (ctx.settings.keys)
        console.log('Put its content in TIFFIN_KEYS on every process, and restart them.');
    },
    { anyMode: true, anyKeys: true },
  );
}

export async function move(): Promise<void> {
  const { dataDir, databaseUrl } = operatorSettings();
  if (!databaseUrl)
    throw new OperatorError('DATABASE_URL must be set to the empty PostgreSQL database.');
  if (!existsSync(sqliteFile(dataDir)))
    throw new OperatorError(`There is no SQLite database in ${dataDir} to move.`);
  checkStopped(dataDir);
  const postgres = await openDatabase({ dataDir, databaseUrl });
  const report = (table: string, rows: number): void => console.log(`${table}: ${rows} rows`);
  await withContext(
    { ...operatorSettings(), databaseUrl: undefined },
    (ctx) => moveToPostgres(ctx.db, postgres, report),
    { anyMode: true },
  ).finally(() => postgres.destroy());
  console.log(
    'Moved and verified. Start the server with this DATABASE_URL; the SQLite file is unchanged.',
  );
}
