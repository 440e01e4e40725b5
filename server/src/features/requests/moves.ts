import { earliestPendingStart } from '@tiffin/core';
import { sql } from 'kysely';
import { today, type Context } from '../../context';
import type { Trx } from '../../db/database';
import { Refusal } from '../../refusal';
import type { RequestChanges } from './rows';

/** Each change of status is this one conditional update, so a race has one winner. */
export async function move(
  ctx: Context,
  trx: Trx,
  id: string,
  from: 'pending' | 'accepted',
  changes: RequestChanges,
): Promise<void> {
  const { numUpdatedRows } = await trx
    .updateTable('requests')
    .set({ ...changes, updatedAt: ctx.now() })
    .where('id', '=', id)
    .where('status', '=', from)
    .$if(from === 'pending', (query) =>
      query.where('startDate', '>=', earliestPendingStart(today(ctx))),
    )
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new Refusal(from === 'pending' ? 'not_pending' : 'not_running');
}

/** Stores the expiry that reads already derive, for one diner or for all. */
export async function expireRequests(ctx: Context, trx: Trx, userId?: string): Promise<void> {
  const stale = trx
    .updateTable('requests')
    .set({ status: 'expired', closedOn: today(ctx), updatedAt: ctx.now() })
    .where('status', '=', sql.lit('pending'))
    .where('startDate', '<', earliestPendingStart(today(ctx)));
  await (userId === undefined ? stale : stale.where('userId', '=', userId)).execute();
}
