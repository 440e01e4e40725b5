import {
  kitchenMeals,
  planMeals,
  slotKey,
  type IsoDate,
  type KitchenMeal,
  type Plan,
  type PlanMeal,
  type SlotRange,
} from '@tiffin/core';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import { parseMenu } from '../listings/revisions';
import { mealsOf, type RequestRow } from '../requests/rows';

// Loads what core's rule for meals due needs, in a fixed number of queries.

/** Undefined for a request that was never accepted. */
export const planOf = (row: RequestRow): Plan | undefined =>
  row.firstDate === null || row.firstMeal === null
    ? undefined
    : {
        meals: mealsOf(row),
        firstSlot: { date: row.firstDate, meal: row.firstMeal },
        lastDay: row.lastDay,
      };

/** A kitchen's requests that had not closed before `date`. */
export const openOn =
  (kitchenId: string, date: IsoDate) =>
  (eb: ExpressionBuilder<Tables, 'requests'>): Expression<SqlBool> =>
    eb('requests.kitchenId', '=', kitchenId).and(
      eb('requests.closedOn', 'is', null).or('requests.closedOn', '>=', date),
    );

export async function cookedIn(
  db: Db,
  kitchenId: string,
  range: SlotRange,
): Promise<KitchenMeal[]> {
  const wentLive = db.selectFrom('revisions').where('kitchenId', '=', kitchenId);
  const liveAtStart = wentLive
    .select((eb) => eb.fn.coalesce(eb.fn.max('liveFrom'), eb.val('')).as('from'))
    .where('liveFrom', '<=', range.from);
  const menus = await wentLive
    .select(['liveFrom', 'menu'])
    .where('liveFrom', '>=', liveAtStart)
    .where('liveFrom', '<=', range.to)
    .orderBy('liveFrom', 'desc')
    .orderBy('id', 'desc')
    .$narrowType<{ liveFrom: IsoDate }>()
    .execute();
  const closures = await db
    .selectFrom('closures')
    .select(['date', 'meal'])
    .where('kitchenId', '=', kitchenId)
    .where('date', '>=', range.from)
    .where('date', '<=', range.to)
    .execute();
  const hidden = await db
    .selectFrom('hiddenSpells')
    .select(['from', 'until'])
    .where('kitchenId', '=', kitchenId)
    .execute();
  return kitchenMeals(
    {
      menus: menus.map((row) => ({ from: row.liveFrom, menu: parseMenu(row.menu) })),
      closures: new Set(closures.map(slotKey)),
      hidden,
    },
    range,
  );
}

const skipsIn = (db: Db, { from, to }: SlotRange) =>
  db
    .selectFrom('skips')
    .select(['requestId', 'date', 'meal'])
    .where('date', '>=', from)
    .where('date', '<=', to);

export async function mealsOfPlan(
  db: Db,
  request: RequestRow,
  range: SlotRange,
): Promise<PlanMeal[]> {
  const plan = planOf(request);
  if (!plan) return [];
  const skips = await skipsIn(db, range).where('requestId', '=', request.id).execute();
  return planMeals(plan, await cookedIn(db, request.kitchenId, range), new Set(skips.map(slotKey)));
}

export interface Customer {
  request: RequestRow & { areaName: string; userPhone: string | null };
  meals: PlanMeal[];
}

/** Each of a kitchen's open requests with its share of `cooked`, which lies within `range`. */
export async function customersIn(
  db: Db,
  kitchenId: string,
  range: SlotRange,
  cooked: readonly KitchenMeal[],
): Promise<Customer[]> {
  const open = db.selectFrom('requests').where(openOn(kitchenId, range.from));
  const requests = await open
    .innerJoin('areas', 'areas.id', 'requests.areaId')
    .leftJoin('users', 'users.id', 'requests.userId')
    .selectAll('requests')
    .select(['areas.name as areaName', 'users.phone as userPhone'])
    .execute();
  const skips = new Map(requests.map(({ id }) => [id, new Set<string>()]));
  for (const skip of await skipsIn(db, range)
    .where('requestId', 'in', open.select('id'))
    .execute()) {
    skips.get(skip.requestId)?.add(slotKey(skip));
  }
  return requests.map((request) => {
    const plan = planOf(request);
    return {
      request,
      meals: plan ? planMeals(plan, cooked, skips.get(request.id) ?? new Set()) : [],
    };
  });
}
