import { isRunning, type IsoDate } from '@tiffin/core';
import { today, type Context } from '../../context';
import type { Trx } from '../../db/database';
import { invalid, notFound, Refusal } from '../../refusal';
import { claimId } from '../limits/idempotency';
import { withKitchen, type Kitchen } from '../listings/kitchens';
import { checkNotTooFar } from '../month/ranges';
import { handOver } from '../requests/hand-over';
import {
  mealColumns,
  updateRequest,
  withRequest,
  type Party,
  type RequestRow,
} from '../requests/rows';
import {
  areasServed,
  checkRoomFor,
  detailsOf,
  identityOf,
  newPlan,
  runningRegulars,
  type Regular,
} from './notebook';

async function checkRegular(
  ctx: Context,
  trx: Trx,
  kitchen: Kitchen,
  regular: Regular,
  current?: RequestRow,
): Promise<void> {
  const isServed =
    regular.areaId === current?.areaId ||
    (await areasServed(trx, kitchen)).some(({ id }) => id === regular.areaId);
  if (!isServed) throw invalid('areaId', 'area_unavailable');
  const running = await runningRegulars(trx, kitchen.id, today(ctx));
  const twin = running.get(identityOf(regular));
  if (twin !== undefined && twin !== current?.id) throw new Refusal('duplicate_regular');
  if (!current) checkRoomFor(running.size + 1);
}

export const addRegular = (
  ctx: Context,
  kitchenId: string,
  regular: Regular & { startDate?: IsoDate },
  idempotencyKey?: string,
): Promise<string> =>
  withKitchen(ctx, kitchenId, async (trx, kitchen) => {
    const { id, replayed } = await claimId(ctx, trx, idempotencyKey, [
      'regular',
      kitchenId,
      regular,
    ]);
    if (replayed) return id;
    const { startDate = today(ctx) } = regular;
    if (startDate < today(ctx)) throw invalid('startDate', 'date_past');
    checkNotTooFar('startDate', startDate, today(ctx));
    await checkRegular(ctx, trx, kitchen, regular);
    await trx
      .insertInto('requests')
      .values(newPlan(ctx, kitchenId, regular, startDate, id))
      .execute();
    return id;
  });

const withRegular: typeof withRequest = (ctx, owner, id, work) =>
  withRequest(ctx, owner, id, (trx, plan, kitchen) => {
    if (plan.userId !== null) throw notFound();
    return work(trx, plan, kitchen);
  });

/** Gives the id of the regular's plan: a new one from today, if other meals would alter the past. */
export const editRegular = (
  ctx: Context,
  owner: Party,
  id: string,
  regular: Regular,
): Promise<string> =>
  withRegular(ctx, owner, id, async (trx, plan, kitchen) => {
    const day = today(ctx);
    if (!isRunning(plan, day)) throw new Refusal('not_running');
    await checkRegular(ctx, trx, kitchen, regular, plan);
    const meals = mealColumns(regular.meals);
    if (meals.meals === plan.meals || plan.startDate >= day) {
      await updateRequest(ctx, trx, id, { ...detailsOf(regular), ...meals });
      return id;
    }
    const successor = { ...newPlan(ctx, kitchen.id, regular, day), replacesId: id };
    await trx.insertInto('requests').values(successor).execute();
    await handOver(ctx, trx, plan, { id: successor.id, meals: regular.meals, startDate: day });
    return successor.id;
  });

/** Erases the plan with those that it took over from, and so their meals. */
export const deleteRegular = (ctx: Context, owner: Party, id: string): Promise<void> =>
  withRegular(ctx, owner, id, async (trx) => {
    let next: string | null | undefined = id;
    while (next) {
      const deleted: { replacesId: string | null } | undefined = await trx
        .deleteFrom('requests')
        .where('id', '=', next)
        .returning('replacesId')
        .executeTakeFirst();
      next = deleted?.replacesId;
    }
  });
