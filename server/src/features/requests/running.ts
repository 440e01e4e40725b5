import { addDays, cutoffAt, isRunning, statusOn, type IsoDate } from '@tiffin/core';
import { today, type Context } from '../../context';
import { invalid, Refusal } from '../../refusal';
import { cutoffsOf } from '../listings/kitchens';
import { checkNotTooFar } from '../month/ranges';
import { mealsOfPlan } from '../month/schedule';
import { smsDate, tellDiner } from '../notices/notices';
import { move } from './moves';
import { endingOn, updateRequest, withRequest, type Party } from './rows';

export const endPlan = (ctx: Context, party: Party, id: string, lastDay: IsoDate): Promise<void> =>
  withRequest(ctx, party, id, async (trx, plan, kitchen) => {
    const day = today(ctx);
    await move(ctx, trx, id, 'accepted', endingOn(lastDay));
    checkNotTooFar('lastDay', lastDay, day);
    if (party.kind === 'diner') {
      // Only today's and tomorrow's cut-offs can have passed for a meal that is still to come.
      const soon = await mealsOfPlan(trx, plan, { from: day, to: addDays(day, 1) });
      const dropped = soon.filter((meal) => meal.date > lastDay && meal.state === 'due');
      if (dropped.some((meal) => cutoffAt(cutoffsOf(kitchen), meal) <= ctx.now()))
        throw new Refusal('cutoff_passed');
    }
    if (lastDay < day) throw invalid('lastDay', 'date_past');

    await trx
      .updateTable('requests')
      .set({ status: 'cancelled', closedOn: day, updatedAt: ctx.now() })
      .where('kitchenId', '=', kitchen.id)
      .where('replacesId', '=', id)
      .where('status', '=', 'pending')
      .execute();
    if (party.kind === 'owner')
      await tellDiner(ctx, trx, kitchen, plan.userId, {
        template: 'plan_ended',
        date: smsDate(lastDay),
      });
  });

export const editAddress = (
  ctx: Context,
  diner: Party,
  id: string,
  addressNotes: string,
): Promise<void> =>
  withRequest(ctx, diner, id, async (trx, request) => {
    const day = today(ctx);
    if (statusOn(request, day) !== 'pending' && !isRunning(request, day))
      throw new Refusal('not_running');
    await updateRequest(ctx, trx, id, { addressNotes });
  });
