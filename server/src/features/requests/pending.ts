import {
  defaultMeals,
  menuColumns,
  priceKeys,
  type Meal,
  type Offer,
  type PlanSize,
} from '@tiffin/core';
import type { Insertable } from 'kysely';
import type { Context } from '../../context';
import type { Trx } from '../../db/database';
import { preparedWrite } from '../../db/prepared';
import type { Tables } from '../../db/tables';
import { invalid, Refusal } from '../../refusal';
import type { Kitchen } from '../listings/kitchens';
import { tellCookOfRequest } from '../notices/notices';
import { mealColumns } from './rows';

// What a new request and a change of plan share.

export interface PlanChoice {
  mealsPerDay: PlanSize;
  meals?: Meal[];
  expectedMonthlyPrice?: number;
}

/** The chosen plan at today's price, which must be the price that the diner saw. */
export function priced(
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
  return { monthlyPrice, ...mealColumns(meals) };
}

/** The unique indexes refuse a second open request, and a second proposed change. */
const insertOnce = preparedWrite((db, row: Insertable<Tables['requests']>) =>
  db
    .insertInto('requests')
    .values(row)
    .onConflict((conflict) => conflict.doNothing()),
);

export async function insertPending(
  ctx: Context,
  trx: Trx,
  kitchen: Kitchen,
  request: Omit<Insertable<Tables['requests']>, 'kitchenId' | 'status' | 'createdAt' | 'updatedAt'>,
): Promise<void> {
  const inserted = await insertOnce(trx, {
    kitchenId: kitchen.id,
    status: 'pending',
    createdAt: ctx.now(),
    updatedAt: ctx.now(),
    ...request,
  });
  if (!inserted) throw new Refusal('duplicate_request');
  await tellCookOfRequest(ctx, trx, kitchen);
}
