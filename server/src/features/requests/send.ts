import {
  addDays,
  defaultMeals,
  isAllowedStart,
  laterOf,
  menuColumns,
  mondayOf,
  priceKeys,
  statusOn,
  type IsoDate,
  type Meal,
  type Offer,
  type PlanSize,
} from '@tiffin/core';
import type { Insertable } from 'kysely';
import { today, type Context } from '../../context';
import type { Trx } from '../../db/database';
import type { Tables } from '../../db/tables';
import { prepared } from '../../db/prepared';
import { invalid, Refusal } from '../../refusal';
import { liveKitchen } from '../catalogue/catalogue';
import { claimId } from '../limits/idempotency';
import { withKitchen, type Kitchen } from '../listings/kitchens';
import { tellCookOfRequest } from '../notices/notices';
import { expireRequests } from './moves';
import { mealColumns, withRequest, type Party } from './rows';

type Diner = Party & { kind: 'diner' };

interface PlanChoice {
  mealsPerDay: PlanSize;
  meals?: Meal[];
  expectedMonthlyPrice?: number;
}

export interface NewRequest extends PlanChoice {
  kitchenId: string;
  startDate: IsoDate;
  areaId: string;
  addressNotes: string;
  name: string;
}

/** The chosen plan at today's price, which must be the price that the diner saw. */
function priced(
  offer: Offer,
  choice: PlanChoice,
): ReturnType<typeof mealColumns> & { monthlyPrice: number } {
  const { mealsPerDay, meals = defaultMeals(offer.menu, mealsPerDay) } = choice;
  const monthlyPrice = offer[priceKeys[mealsPerDay]];
  if (monthlyPrice === undefined) throw invalid('mealsPerDay', 'plan_not_offered');
  const columns = menuColumns(offer);
  if (meals.length !== mealsPerDay || !meals.every((meal) => columns.includes(meal)))
    throw invalid('meals', 'meals_mismatch');
  if ((choice.expectedMonthlyPrice ?? monthlyPrice) !== monthlyPrice)
    throw new Refusal('price_changed');
  return { ...mealColumns(meals), monthlyPrice };
}

/** The unique indexes refuse a second open request, and a second proposed change. */
const insertOnce = prepared((db, row: Insertable<Tables['requests']>) =>
  db
    .insertInto('requests')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id'),
);

const earlierRequests = prepared(
  (db, { userId, kitchenId }: { userId: string; kitchenId: string }) =>
    db
      .selectFrom('requests')
      .select(['status', 'startDate', 'lastDay'])
      .where('userId', '=', userId)
      .where('kitchenId', '=', kitchenId),
);

const countDemand = prepared((db, cell: { week: IsoDate; areaId: string }) =>
  db
    .insertInto('demand')
    .values({ ...cell, requests: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['week', 'areaId'])
        .doUpdateSet((eb) => ({ requests: eb('demand.requests', '+', 1) })),
    ),
);

async function insertPending(
  ctx: Context,
  trx: Trx,
  kitchen: Kitchen,
  request: Omit<Insertable<Tables['requests']>, 'kitchenId' | 'status' | 'createdAt' | 'updatedAt'>,
): Promise<void> {
  const [inserted] = await insertOnce(trx, {
    ...request,
    kitchenId: kitchen.id,
    status: 'pending',
    createdAt: ctx.now(),
    updatedAt: ctx.now(),
  });
  if (!inserted) throw new Refusal('duplicate_request');
  await tellCookOfRequest(ctx, trx, kitchen);
}

/** Refuses while another request here is open, or an ended plan still delivers on the start date. */
async function checkNoOverlap(
  ctx: Context,
  trx: Trx,
  userId: string,
  { kitchenId, startDate }: NewRequest,
): Promise<void> {
  for (const request of await earlierRequests(trx, { userId, kitchenId })) {
    const status = statusOn(request, today(ctx));
    if (status === 'pending' || status === 'accepted' || (request.lastDay ?? '') >= startDate)
      throw new Refusal('duplicate_request');
    if (status !== request.status) await expireRequests(ctx, trx, userId);
  }
}

export const sendRequest = (
  ctx: Context,
  { user }: Diner,
  request: NewRequest,
  idempotencyKey?: string,
): Promise<string> =>
  withKitchen(ctx, request.kitchenId, async (trx, kitchen) => {
    const { id, replayed } = await claimId(ctx, trx, idempotencyKey, ['request', user.id, request]);
    if (replayed) return id;
    const { startDate, areaId, addressNotes, name } = request;
    const offer = await liveKitchen(trx, kitchen.id);
    if (!isAllowedStart(startDate, today(ctx))) throw invalid('startDate', 'start_date_range');
    if (!offer.areaIds.includes(areaId)) throw invalid('areaId', 'area_unavailable');
    const plan = priced(offer, request);
    await checkNoOverlap(ctx, trx, user.id, request);
    if (offer.full) throw new Refusal('kitchen_full');

    await insertPending(ctx, trx, kitchen, {
      id,
      userId: user.id,
      startDate,
      areaId,
      addressNotes,
      name,
      ...plan,
    });
    await countDemand(trx, { week: mondayOf(today(ctx)), areaId });
    return id;
  });

/** A pending request beside the running plan, which stays as it is until the cook accepts. */
export const proposeChange = (
  ctx: Context,
  diner: Diner,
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
    const startDate = laterOf(addDays(today(ctx), 1), running.startDate);
    await expireRequests(ctx, trx, diner.user.id);
    await insertPending(ctx, trx, kitchen, {
      id,
      userId,
      startDate,
      areaId,
      addressNotes,
      name,
      replacesId: planId,
      ...plan,
    });
    return id;
  });
