import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { existsSync } from 'node:fs';
import { compileFunction } from 'node:vm';
import { faultOf } from './faults';

class ImmediateDriver extends SqliteDriver {
  constructor(private readonly sqlite: Sqlite.Database) {
    super({ database: withStatementCache(sqlite) });
  }

  // A plain BEGIN fails at its first write when another process has written since.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // On a full disk SQLite has rolled back already, and a second try would hide that error.
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.sqlite.inTransaction) await super.rollbackTransaction(connection);
  }
}

class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function open(file: string): Sqlite.Database {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // The default under WAL can lose a commit in a power cut.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = FAST');
  sqlite.pragma('temp_store = MEMORY');
  // In KB, and half the driver's default: the system caches the file as well.
  sqlite.pragma('cache_size = -8000');
  // A longer log lets a busy page be copied back once, not after every few commits.
  sqlite.pragma('wal_autocheckpoint = 8000');
  // Waiting here would stop the event loop, so `transact` waits instead.
  sqlite.pragma('busy_timeout = 1');
  return sqlite;
}

/** Takes rows as arrays and names their cells in one object literal, which is the fastest way. */
function prepare(sqlite: Sqlite.Database, sql: string): SqliteStatement {
  const statement = sqlite.prepare<[readonly unknown[]], unknown[]>(sql);
  if (!statement.reader) return statement;
  const fields = statement
    .raw()
    .columns()
    .map(({ name }, index) => `${JSON.stringify(name)}: cells[${index}]`);
  const toRow = compileFunction(`return { ${fields.join()} }`, ['cells']) as (
    cells: unknown[],
  ) => object;
  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    all: (parameters) => statement.all(parameters).map(toRow),
    *iterate(parameters) {
      for (const cells of statement.iterate(parameters)) yield toRow(cells);
    },
  };
}

function withStatementCache(sqlite: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (sql) => prepare(sqlite, sql),
  });
  return { prepare: (sql) => statements.memo(sql), close: () => sqlite.close() };
}

export function sqliteDialect(file: string): Dialect {
  const database = open(file);
  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new ImmediateDriver(database);
  dialect.createAdapter = () => new TransactionalDdlAdapter();
  return dialect;
}

/** Under WAL, every open connection holds a shared lock on the file. */
export function isInUse(file: string): boolean {
  if (!existsSync(file)) return false;
  const sqlite = new Sqlite(file, { timeout: 200 });
  try {
    sqlite.exec('pragma locking_mode = exclusive; begin exclusive; commit');
    return false;
  } catch (error) {
    return faultOf(error) === 'contended';
  } finally {
    sqlite.close();
  }
}
