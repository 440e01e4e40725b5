import { sql, type Kysely } from 'kysely';
import { createHash } from 'node:crypto';
import { OperatorError } from '../operator-error';
import type { Db } from './database';
import { migrate } from './migrate';

type Row = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Row>>;

const batchSize = 1000;

/** A sum of row hashes, so that it does not depend on either engine's order. */
const digest = (rows: readonly Row[]): bigint =>
  rows.reduce(
    (sum, row) =>
      sum + BigInt(`0x${createHash('sha256').update(JSON.stringify(row)).digest('hex')}`),
    0n,
  );

async function* sqliteBatches(db: AnyDb, table: string): AsyncGenerator<Row[]> {
  let batch: Row[] = [];
  for await (const row of db.selectFrom(table).selectAll().stream()) {
    if (batch.push(row) < batchSize) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function* postgresBatches(trx: AnyDb, table: string): AsyncGenerator<Row[]> {
  await sql`declare ${sql.id(table)} cursor for select * from ${sql.table(table)}`.execute(trx);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(batchSize)} from ${sql.id(table)}`.execute(trx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close ${sql.id(table)}`.execute(trx);
}

/** Copies every row and reads it back, in one transaction: the target gets everything or nothing. */
export async function moveToPostgres(
  sqlite: Db,
  postgres: Db,
  onProgress: (table: string, rows: number) => void,
): Promise<void> {
  await migrate(postgres);
  if (await postgres.selectFrom('service').select('id').executeTakeFirst()) {
    throw new OperatorError('That PostgreSQL database already holds a service. Use an empty one.');
  }
  // In the order of creation, which puts each table after those that it refers to.
  const tables = await sql<{ name: string }>`
    select name from sqlite_schema where type = 'table' and name not like 'kysely%' and name not like 'sqlite%' order by rowid`.execute(
    sqlite,
  );

  await (postgres as unknown as AnyDb).transaction().execute(async (trx) => {
    for (const { name } of tables.rows) {
      let [copied, difference] = [0, 0n];
      for await (const rows of sqliteBatches(sqlite as unknown as AnyDb, name)) {
        await trx.insertInto(name).values(rows).execute();
        difference += digest(rows);
        onProgress(name, (copied += rows.length));
      }
      for await (const rows of postgresBatches(trx, name)) difference -= digest(rows);
      if (difference !== 0n)
        throw new OperatorError(
          `The copy of ${name} differs from the original. Nothing was moved.`,
        );
    }
  });
}
