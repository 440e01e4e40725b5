import type { Compilable, CompiledQuery } from 'kysely';
import { stateFor } from '../state-for';
import type { Db } from './database';

class Placeholder {
  constructor(readonly name: string) {}
}

/**
 * A query that is built once, for the busiest routes: building one costs more than running it.
 * `build` gets placeholders. It may branch on whether a value is undefined, and on nothing else.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const queriesOf = stateFor(() => new Map<string, CompiledQuery<Row>>());
  return async (db, values) => {
    const given = values as Record<string, unknown>;
    const names = Object.keys(given).filter((name) => given[name] !== undefined);
    // The adapter stands for the engine, and a database shares it with its transactions.
    const queries = queriesOf(db.getExecutor().adapter);
    let query = queries.get(names.join());
    if (!query) {
      const placeholders = Object.fromEntries(names.map((name) => [name, new Placeholder(name)]));
      queries.set(names.join(), (query = build(db, placeholders as Values).compile()));
    }
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? given[value.name] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
