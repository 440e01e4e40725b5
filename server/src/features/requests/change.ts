import { addDays, laterOf, type IsoDate } from '@tiffin/core';
import { today, type Context } from '../../context';
import type { Trx } from '../../db/database';
import { invalid, Refusal } from '../../refusal';
import { liveKitchen } from '../catalogue/catalogue';
import { claimId } from '../limits/idempotency';
import { handOver, startingOn } from './hand-over';
import { expireRequests, move } from './moves';
import { insertPending, priced, type PlanChoice } from './pending';
import { mealsOf, withRequest, type DinerParty, type RequestRow } from './rows';

const takeOverDay = (ctx: Context, old: RequestRow): IsoDate =>
  laterOf(addDays(today(ctx), 1), old.startDate);

/** A pending request beside the running plan, which stays as it is until the cook accepts. */
export const proposeChange = (
  ctx: Context,
  diner: DinerParty,
  planId: string,
  choice: PlanChoice,
  idempotencyKey?: string,
): Promise<string> =>
  withRequest(ctx, diner, planId, async (trx, running, kitchen) => {
    const { id, replayed } = await claimId(ctx, trx, idempotencyKey, ['change', planId, choice]);
    if (replayed) return id;
    if (running.status !== 'accepted') throw new Refusal('not_running');
    const plan = priced(await liveKitchen(trx, kitchen.id, { evenIfPaused: true }), choice);
    if (plan.meals === running.meals && plan.monthlyPrice === running.monthlyPrice)
      throw invalid('meals', 'plan_unchanged');

    const { userId, areaId, addressNotes, name } = running;
    await expireRequests(ctx, trx, diner.user.id);
    await insertPending(ctx, trx, kitchen, {
      id,
      userId,
      startDate: takeOverDay(ctx, running),
      areaId,
      addressNotes,
      name,
      replacesId: planId,
      ...plan,
    });
    return id;
  });

/** Accepts a proposed change, and gives its first day. */
export async function takeOver(
  ctx: Context,
  trx: Trx,
  change: RequestRow,
  old: RequestRow,
): Promise<IsoDate> {
  const startDate = takeOverDay(ctx, old);
  await handOver(ctx, trx, old, { id: change.id, meals: mealsOf(change), startDate });
  await move(ctx, trx, change.id, 'pending', {
    ...startingOn(startDate),
    addressNotes: old.addressNotes,
  });
  return startDate;
}
