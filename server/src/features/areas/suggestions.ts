import { matchKey } from '@tiffin/core';
import type { Context } from '../../context';
import { transact } from '../../db/database';
import { pageSize } from '../../db/paging';
import { Refusal } from '../../refusal';
import { claimId } from '../limits/idempotency';

export const suggestArea = (ctx: Context, name: string, idempotencyKey?: string): Promise<void> =>
  transact(ctx.db, async (trx) => {
    const { id, replayed } = await claimId(ctx, trx, idempotencyKey, ['suggestion', name]);
    if (replayed) return;
    const nameKey = matchKey(name);
    const served = await trx
      .selectFrom('areas')
      .select('id')
      .where('nameKey', '=', nameKey)
      .where('active', '=', 1)
      .executeTakeFirst();
    if (served) throw new Refusal('area_exists');
    await trx
      .insertInto('areaSuggestions')
      .values({ id, name, nameKey, count: 1 })
      .onConflict((conflict) =>
        conflict
          .column('nameKey')
          .doUpdateSet((eb) => ({ count: eb('areaSuggestions.count', '+', 1) })),
      )
      .execute();
  });

/** The most wanted first. Adding or dismissing them brings up the rest. */
export const topSuggestions = (
  ctx: Context,
): Promise<{ id: string; name: string; count: number }[]> =>
  ctx.db
    .selectFrom('areaSuggestions')
    .select(['id', 'name', 'count'])
    .orderBy('count', 'desc')
    .limit(pageSize)
    .execute();

export async function dismissSuggestion(ctx: Context, id: string): Promise<void> {
  await transact(ctx.db, (trx) => trx.deleteFrom('areaSuggestions').where('id', '=', id).execute());
}
