import { dateAt, type IsoDate } from '@tiffin/core';
import type { Logger } from 'pino';
import type { Db } from './db/database';
import type { Keys } from './keys';
import type { Settings } from './settings';

/** All that a use case may reach outside itself. */
export interface Context {
  db: Db;
  /** The one clock, in milliseconds since the epoch. */
  now: () => number;
  keys: Keys;
  settings: Settings;
  log: Logger;
}

export const today = (ctx: Context): IsoDate => dateAt(ctx.now());

/** State, such as a cache, that is made on first use and lives as long as its context. */
export function perContext<State extends object>(
  create: (ctx: Context) => State,
): (ctx: Context) => State {
  const states = new WeakMap<Context, State>();
  return (ctx) => {
    let state = states.get(ctx);
    if (!state) states.set(ctx, (state = create(ctx)));
    return state;
  };
}
