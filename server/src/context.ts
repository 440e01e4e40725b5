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
