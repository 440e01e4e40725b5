import { isRunning } from '@tiffin/core';
import { today, type Context } from '../../context';
import { transact } from '../../db/database';
import { newId } from '../../db/ids';
import type { Diner } from '../../http/route';

/** Sessions, skips and reports go by cascade. Abuse counters stay until they expire. */
export async function deleteAccount(ctx: Context, user: Diner['user']): Promise<void> {
  const date = today(ctx);
  await transact(ctx.db, async (trx) => {
    const requests = await trx
      .deleteFrom('requests')
      .where('userId', '=', user.id)
      .returning(['kitchenId', 'areaId', 'meals', 'status', 'startDate', 'lastDay'])
      .execute();
    const departures = requests
      .filter((request) => isRunning(request, date))
      .map(({ kitchenId, areaId, meals }) => ({ id: newId(), kitchenId, areaId, meals, date }));
    if (departures.length > 0) await trx.insertInto('departures').values(departures).execute();
    await trx.deleteFrom('users').where('id', '=', user.id).execute();
    await trx.deleteFrom('codes').where('phone', '=', user.phone).execute();
    await trx
      .deleteFrom('outbox')
      .where('recipient', '=', user.phone)
      .where('kitchenId', 'is', null)
      .execute();
  });
}
