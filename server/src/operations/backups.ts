import Sqlite from 'better-sqlite3';
import {
  closeSync,
  copyFileSync,
  existsSync,
  fsyncSync,
  mkdirSync,
  openSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { sqliteFile } from '../db/database';
import { checkNotNewer } from '../db/migrate';
import { isInUse } from '../db/sqlite';
import { keysFile, readKeys, saveKeys } from '../keys';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { backupFile, replacedFolder } from './backup-names';

// A backup is a SQLite file: the whole database, and one more table that holds the keys.

function using<T>(file: string, work: (sqlite: Sqlite.Database) => T): T {
  const sqlite = new Sqlite(file, { fileMustExist: true });
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}

function checkWhole(sqlite: Sqlite.Database): void {
  const verdict = sqlite.pragma('integrity_check', { simple: true });
  if (verdict !== 'ok') throw new OperatorError(`The database is damaged: ${String(verdict)}`);
}

/** Works on a private draft, so that a failure leaves no file that looks finished. */
function drafting(draft: string, work: () => void): void {
  writeFileSync(draft, '', { mode: 0o600 });
  try {
    work();
  } finally {
    rmSync(draft, { force: true });
  }
}

function moveDurably(from: string, to: string): void {
  const handle = openSync(from, 'r+');
  fsyncSync(handle);
  closeSync(handle);
  renameSync(from, to);
}

function checkSqlite({ databaseUrl }: Settings): void {
  if (databaseUrl)
    throw new OperatorError(
      'On PostgreSQL, use pg_dump and pg_restore, and keep a copy of keys.json with the dump.',
    );
}

export function checkStopped(dataDir: string): void {
  if (isInUse(sqliteFile(dataDir)))
    throw new OperatorError('The server is running on this data folder. Stop it first.');
}

export function backup(settings: Settings, file: string): void {
  checkSqlite(settings);
  const source = sqliteFile(settings.dataDir);
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const draft = `${file}.partial`;
  drafting(draft, () => {
    // One read transaction, so the copy is consistent and holds up no writer.
    using(source, (sqlite) => sqlite.prepare('vacuum into ?').run(draft));
    using(draft, (sqlite) => {
      sqlite
        .prepare('create table "backupKeys" as select ? as "json"')
        .run(JSON.stringify(readKeys(settings)));
      checkWhole(sqlite);
    });
    moveDurably(draft, file);
  });
}

export function backupBeforeMigration(settings: Settings, now: number): void {
  if (!settings.databaseUrl) backup(settings, backupFile(settings, 'before-migration', now));
}

/** Checks a copy of a backup, and takes the keys out of it. */
function takeKeys(copy: string, name: string): string {
  try {
    return using(copy, (sqlite) => {
      checkWhole(sqlite);
      checkNotNewer(
        sqlite.prepare<[], { name: string }>('select name from kysely_migration').all(),
      );
      const keys = String(sqlite.prepare('select "json" from "backupKeys"').pluck().get());
      sqlite.exec('pragma secure_delete = on; drop table "backupKeys"');
      return keys;
    });
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError)) throw error;
    throw new OperatorError(
      `${name} is not a whole tiffin backup (${error.message}). Nothing was changed.`,
    );
  }
}

/** Gives the folder that keeps what was replaced, if anything was. */
export function restore(settings: Settings, file: string, now: number): string | undefined {
  const { dataDir } = settings;
  checkSqlite(settings);
  checkStopped(dataDir);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const target = sqliteFile(dataDir);
  const replaced = [target, `${target}-wal`, `${target}-shm`, keysFile(dataDir)].filter((path) =>
    existsSync(path),
  );
  const keptIn = replacedFolder(settings, now);
  const draft = `${target}.restoring`;
  drafting(draft, () => {
    copyFileSync(file, draft);
    const keys = readKeys({ dataDir, keys: takeKeys(draft, file) });
    if (replaced.length > 0) mkdirSync(keptIn, { mode: 0o700 });
    for (const path of replaced) renameSync(path, join(keptIn, basename(path)));
    saveKeys(dataDir, keys);
    moveDurably(draft, target);
  });
  return replaced.length > 0 ? keptIn : undefined;
}
