import {
  addDays,
  cutoffAt,
  laterOf,
  limits,
  mealStates,
  planMonth,
  tallyOf,
  type IsoDate,
  type SlotRange,
} from '@tiffin/core';
import * as v from 'valibot';
import { today, type Context } from '../../context';
import { date, integer, named, slot, text } from '../../http/wire';
import { cutoffsOf, findKitchen } from '../listings/kitchens';
import { findRequest, type Party, type RequestRow } from '../requests/rows';
import { mealsOfPlan } from './schedule';

export const planMeal = named(
  'PlanMeal',
  v.object({
    ...slot.entries,
    dish: text,
    state: v.picklist(mealStates),
    cutoffAt: v.pipe(integer, v.description('Milliseconds since the epoch')),
  }),
);
type PlanMeal = v.InferOutput<typeof planMeal>;

export const tally = named(
  'Tally',
  v.object({
    from: date,
    to: date,
    due: integer,
    skipped: integer,
    closed: integer,
    meals: v.array(planMeal),
  }),
);

async function withCutoffs(
  { db }: Context,
  request: RequestRow,
  range: SlotRange,
): Promise<PlanMeal[]> {
  const cutoffs = cutoffsOf(await findKitchen(db, request.kitchenId));
  return (await mealsOfPlan(db, request, range)).map((meal) => ({
    ...meal,
    cutoffAt: cutoffAt(cutoffs, meal),
  }));
}

/** Both sides call this, so their counts cannot differ. */
export async function tallyFor(
  ctx: Context,
  party: Party,
  id: string,
  day?: IsoDate,
): Promise<v.InferOutput<typeof tally>> {
  const request = await findRequest(ctx.db, party, id);
  const latest =
    request.lastDay !== null && request.lastDay < today(ctx) ? request.lastDay : today(ctx);
  const month = planMonth(request.startDate, day ?? latest);
  const meals = await withCutoffs(ctx, request, month);
  return { ...month, ...tallyOf(meals), meals };
}

/** The plan's next week, or as far as its next due meal when the diner is away for longer. */
export async function comingMeals(ctx: Context, party: Party, id: string): Promise<PlanMeal[]> {
  const request = await findRequest(ctx.db, party, id);
  const from = laterOf(today(ctx), request.startDate);
  const isToCome = (meal: PlanMeal): boolean => meal.state === 'due' && meal.cutoffAt > ctx.now();
  const week = await withCutoffs(ctx, request, { from, to: addDays(from, 7) });
  if (week.some(isToCome)) return week;
  const later = await withCutoffs(ctx, request, {
    from: addDays(from, 8),
    to: addDays(from, limits.planningDaysAhead),
  });
  return [...week, ...later.filter(isToCome).slice(0, 1)];
}
