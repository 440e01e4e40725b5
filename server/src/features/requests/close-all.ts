import { isRunning, statusOn } from '@tiffin/core';
import { today, type Context } from '../../context';
import type { Trx } from '../../db/database';
import type { Kitchen } from '../listings/kitchens';
import { openOn } from '../month/schedule';
import { smsDate, tellDiner } from '../notices/notices';
import { decline } from './decide';
import { endingOn, updateRequest } from './rows';

/** For a kitchen's removal: declines what waits, ends what runs today, and erases her regulars. */
export async function closeKitchensRequests(
  ctx: Context,
  trx: Trx,
  kitchen: Kitchen,
): Promise<void> {
  const day = today(ctx);
  await trx
    .deleteFrom('requests')
    .where('kitchenId', '=', kitchen.id)
    .where('userId', 'is', null)
    .execute();
  for (const request of await trx
    .selectFrom('requests')
    .selectAll()
    .where(openOn(kitchen.id, day))
    .execute()) {
    if (statusOn(request, day) === 'pending') await decline(ctx, trx, kitchen, request);
    if (isRunning(request, day) && request.lastDay !== day) {
      await updateRequest(ctx, trx, request.id, endingOn(day));
      await tellDiner(ctx, trx, kitchen, request.userId, {
        template: 'plan_ended',
        date: smsDate(day),
      });
    }
  }
}
