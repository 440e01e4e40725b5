import { sql, type SelectQueryBuilder } from 'kysely';

export const pageSize = 100;

interface Paging {
  /** The id column. Ids sort in the order that they were made. */
  by: `${string}.id`;
  /** The `next` of the page before. */
  after: string | undefined;
  oldestFirst?: boolean;
  size?: number;
}

/** Asks for one row more than the page, which shows whether another page follows. */
export function paged<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { by, after, oldestFirst = false, size = pageSize }: Paging,
): SelectQueryBuilder<DB, Table, Row> {
  const id = sql.ref<string>(by);
  const rest = after === undefined ? query : query.where(id, oldestFirst ? '>' : '<', after);
  // SQLite plans a query again on every run if its limit is a parameter.
  return rest.orderBy(id, oldestFirst ? 'asc' : 'desc').limit(sql.lit(size + 1));
}

interface Page<Row> {
  rows: Row[];
  next: string | null;
}

export const pageOf = <Row extends { id: string }>(rows: Row[], size = pageSize): Page<Row> => ({
  rows: rows.slice(0, size),
  next: rows.length > size ? (rows[size - 1]?.id ?? null) : null,
});

export const readPage = async <DB, Table extends keyof DB, Row extends { id: string }>(
  query: SelectQueryBuilder<DB, Table, Row>,
  paging: Paging,
): Promise<Page<Row>> => pageOf((await paged(query, paging).execute()) as Row[], paging.size);
