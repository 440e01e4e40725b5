import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { Stored } from '../../http/answers';
import { stateFor } from '../../state-for';
import { catalogueEdition } from './version';

type Remember<T> = (ctx: Context, key: string, build: () => Promise<T>) => Promise<T>;

/** Keeps up to `maxSize` of built values until the catalogue or the date changes. */
export function catalogueCache<T extends object>(
  maxSize: number,
  sizeOf: (value: T) => number,
): Remember<T> {
  const empty = (): LRUCache<string, T, () => Promise<T>> =>
    new LRUCache({
      maxSize,
      sizeCalculation: sizeOf,
      ignoreFetchAbort: true,
      fetchMethod: (_key, _stale, { context: build }) => build(),
    });
  const stateOf = stateFor(() => ({ edition: '', values: empty() }));

  return async (ctx, key, build) => {
    const edition = await catalogueEdition(ctx);
    const state = stateOf(ctx);
    if (state.edition !== edition) Object.assign(state, { edition, values: empty() });
    return state.values.get(key) ?? state.values.forceFetch(key, { context: build });
  };
}

// The extra kilobyte stands for the entry itself, so that small answers cannot pile up unseen.
export const publicAnswer = catalogueCache<Stored>(12 * 2 ** 20, ({ size }) => size + 1024);

export const publicJson = (
  ctx: Context,
  key: string,
  build: () => Promise<unknown>,
): Promise<Stored> =>
  publicAnswer(ctx, key, async () => new Stored('application/json', JSON.stringify(await build())));
