import { addDays, dayMs } from '@tiffin/core';
import { sql } from 'kysely';
import { today, type Context } from '../context';
import { transact, type Trx } from '../db/database';
import { expireRequests } from '../features/requests/moves';

const expiring = ['codes', 'sessions', 'ownerSessions', 'attempts', 'idempotencyKeys'] as const;

/** Clears what has served its purpose. No answer depends on when this runs. */
export async function keepHouse(ctx: Context): Promise<void> {
  const longAgo = addDays(today(ctx), -90);
  const chores: ((trx: Trx) => Promise<unknown>)[] = [
    ...expiring.map(
      (table) => (trx: Trx) => trx.deleteFrom(table).where('expiresAt', '<=', ctx.now()).execute(),
    ),
    // Kept for a day, which is as far back as `tiffin status` looks.
    (trx) =>
      trx
        .deleteFrom('outbox')
        .where('finishedAt', '<=', ctx.now() - dayMs)
        .execute(),
    (trx) => trx.deleteFrom('departures').where('date', '<=', longAgo).execute(),
    (trx) => expireRequests(ctx, trx),
    (trx) =>
      trx
        .updateTable('requests')
        .set({ addressNotes: '' })
        .where('closedOn', '<=', longAgo)
        .where('addressNotes', '!=', sql.lit(''))
        .execute(),
  ];
  for (const chore of chores) await transact(ctx.db, chore);
}
