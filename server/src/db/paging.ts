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

export async function readPage<DB, Table extends keyof DB, Row extends { id: string }>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { by, after, oldestFirst = false, size = pageSize }: Paging,
): Promise<{ rows: Row[]; next: string | null }> {
  const id = sql.ref<string>(by);
  const rest = after === undefined ? query : query.where(id, oldestFirst ? '>' : '<', after);
  // One row more than the page shows whether another page follows.
  const rows = (await rest
    .orderBy(id, oldestFirst ? 'asc' : 'desc')
    .limit(size + 1)
    .execute()) as Row[];
  return {
    rows: rows.slice(0, size),
    next: rows.length > size ? (rows[size - 1]?.id ?? null) : null,
  };
}
