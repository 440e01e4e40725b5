import type { Compilable, CompiledQuery, QueryResult } from 'kysely';
import { stateFor } from '../state-for';
import type { Db } from './database';

class Placeholder {
  constructor(readonly name: string) {}
}

type Build<Values, Row> = (db: Db, values: Values) => Compilable<Row>;
type Run<Values, Result> = (db: Db, values: Values) => Promise<Result>;

function builtOnce<Values extends object, Row, Result>(
  build: Build<Values, Row>,
  read: (result: QueryResult<Row>) => Result,
): Run<Values, Result> {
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
    return read(await db.executeQuery<Row>({ ...query, parameters }));
  };
}

/**
 * A query that is built once, for the busiest routes: building one costs more than running it.
 * `build` gets placeholders. It may branch on whether a value is undefined, and on nothing else.
 */
export const prepared = <Values extends object, Row>(
  build: Build<Values, Row>,
): Run<Values, Row[]> => builtOnce(build, ({ rows }) => rows);

/** The same for a write. Gives whether it changed a row, which is cheaper than `returning`. */
export const preparedWrite = <Values extends object>(
  build: Build<Values, unknown>,
): Run<Values, boolean> => builtOnce(build, ({ numAffectedRows }) => Boolean(numAffectedRows));
