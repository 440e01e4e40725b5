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

class ImmediateDriver extends SqliteDriver {
  // A plain BEGIN fails at its first write when another process has written since.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function open(file: string): SqliteDatabase {
  const sqlite = new Sqlite(file, { timeout: 1000 });
  sqlite.pragma('journal_mode = WAL');
  // The default under WAL can lose a commit in a power cut.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = FAST');
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (sql) => sqlite.prepare(sql),
  });
  return { prepare: (sql) => statements.memo(sql), close: () => sqlite.close() };
}

export function sqliteDialect(file: string): Dialect {
  const config = { database: open(file) };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new ImmediateDriver(config);
  dialect.createAdapter = () => new TransactionalDdlAdapter();
  return dialect;
}

export const isSqliteUnavailable = (error: unknown): boolean =>
  error instanceof Sqlite.SqliteError &&
  /^SQLITE_(BUSY|LOCKED|FULL|IOERR|CANTOPEN|READONLY|CORRUPT|NOTADB|NOMEM)/.test(error.code);
