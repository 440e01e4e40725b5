import {
  addDays,
  datesFrom,
  meals,
  slotKey,
  statusOn,
  type IsoDate,
  type MealState,
  type Slot,
} from '@tiffin/core';
import * as v from 'valibot';
import { today, type Context } from '../../context';
import { date, flag, integer, meal, named, optionalText, text } from '../../http/wire';
import { findKitchen, kitchenName } from '../listings/kitchens';
import { mealsOf } from '../requests/rows';
import { contactForOwner } from '../requests/views';
import { cookedIn, customersIn } from './schedule';

const delivery = named(
  'Delivery',
  v.object({
    requestId: text,
    name: text,
    phone: optionalText,
    areaId: text,
    areaName: text,
    address: optionalText,
    regular: flag,
  }),
);
type Delivery = v.InferOutput<typeof delivery>;

export const sheet = named(
  'Sheet',
  v.object({
    date,
    kitchenName: text,
    meals: v.array(
      v.object({
        meal,
        dish: optionalText,
        closed: flag,
        count: integer,
        deliveries: v.array(delivery),
        skipped: v.array(delivery),
      }),
    ),
    week: v.pipe(
      v.array(v.object({ date, breakfast: integer, lunch: integer, dinner: integer })),
      v.description('Counts for seven days from `date`'),
    ),
    departures: v.pipe(
      v.array(v.object({ id: text, date, areaName: text, meals: v.array(meal) })),
      v.description('Customers who erased their account in the week up to `date`'),
    ),
    waiting: v.pipe(integer, v.description('Requests that wait for an answer')),
  }),
);
export type Sheet = v.InferOutput<typeof sheet>;

const byAreaThenName = (a: Delivery, b: Delivery): number =>
  a.areaName.localeCompare(b.areaName, 'en') ||
  a.name.localeCompare(b.name, 'en') ||
  a.requestId.localeCompare(b.requestId, 'en');

async function departuresUpTo(
  { db }: Context,
  kitchenId: string,
  day: IsoDate,
): Promise<Sheet['departures']> {
  const rows = await db
    .selectFrom('departures')
    .innerJoin('areas', 'areas.id', 'departures.areaId')
    .select(['departures.id', 'date', 'meals', 'name as areaName'])
    .where('kitchenId', '=', kitchenId)
    .where('date', '>', addDays(day, -7))
    .where('date', '<=', day)
    .orderBy('departures.id')
    .execute();
  return rows.map((row) => ({ ...row, meals: mealsOf(row) }));
}

export async function dailySheet(
  ctx: Context,
  kitchenId: string,
  day = today(ctx),
): Promise<Sheet> {
  const week = { from: day, to: addDays(day, 6) };
  const kitchen = await findKitchen(ctx.db, kitchenId);
  const cooked = await cookedIn(ctx.db, kitchenId, week);
  const customers = await customersIn(ctx.db, kitchenId, week, cooked);

  const lists = new Map(
    cooked.map((slot): [string, Record<MealState, Delivery[]>] => [
      slotKey(slot),
      { due: [], skipped: [], closed: [] },
    ]),
  );
  for (const { request, meals: planMeals } of customers) {
    const { id: requestId, name, areaId, areaName, userId } = request;
    const row = {
      requestId,
      name,
      areaId,
      areaName,
      regular: userId === null,
      ...contactForOwner(request, kitchen.hiddenNote !== null, today(ctx)),
    };
    for (const planMeal of planMeals) lists.get(slotKey(planMeal))?.[planMeal.state].push(row);
  }
  const listOf = (slot: Slot, state: MealState): Delivery[] =>
    lists.get(slotKey(slot))?.[state] ?? [];

  return {
    date: day,
    kitchenName: await kitchenName(ctx.db, kitchen),
    meals: cooked.slice(0, meals.length).map((slot) => ({
      meal: slot.meal,
      dish: slot.dish ?? null,
      closed: slot.closed,
      count: listOf(slot, 'due').length,
      deliveries: listOf(slot, 'due').sort(byAreaThenName),
      skipped: listOf(slot, 'skipped').sort(byAreaThenName),
    })),
    week: datesFrom(week.from, week.to).map((date) => {
      const count = (meal: Slot['meal']): number => listOf({ date, meal }, 'due').length;
      return {
        date,
        breakfast: count('breakfast'),
        lunch: count('lunch'),
        dinner: count('dinner'),
      };
    }),
    departures: await departuresUpTo(ctx, kitchenId, day),
    waiting: customers.filter(({ request }) => statusOn(request, today(ctx)) === 'pending').length,
  };
}
