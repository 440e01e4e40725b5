import { addDays, type IsoDate, type Meal } from '@tiffin/core';
import type { Context } from '../../context';
import type { Trx } from '../../db/database';
import { move } from './moves';
import { endingOn, mealsOf, type RequestRow } from './rows';

/** The columns of an accepted plan that has all its meals from `date` on. */
export const startingOn = (
  date: IsoDate,
): Pick<RequestRow, 'status' | 'startDate' | 'firstDate' | 'firstMeal'> => ({
  status: 'accepted',
  startDate: date,
  firstDate: date,
  firstMeal: 'breakfast',
});

/** Ends `old` the day before its successor starts. A day away stays a day away. */
export async function handOver(
  ctx: Context,
  trx: Trx,
  old: RequestRow,
  successor: { id: string; meals: readonly Meal[]; startDate: IsoDate },
): Promise<void> {
  await move(ctx, trx, old.id, 'accepted', endingOn(addDays(successor.startDate, -1)));
  const skips = await trx
    .deleteFrom('skips')
    .where('requestId', '=', old.id)
    .where('date', '>=', successor.startDate)
    .returning(['date', 'meal'])
    .execute();
  const carried = [...new Set(skips.map(({ date }) => date))].flatMap((date) => {
    const isSkipped = (meal: Meal): boolean =>
      skips.some((skip) => skip.date === date && skip.meal === meal);
    const meals = mealsOf(old).every(isSkipped)
      ? successor.meals
      : successor.meals.filter(isSkipped);
    return meals.map((meal) => ({ requestId: successor.id, date, meal }));
  });
  if (carried.length > 0) await trx.insertInto('skips').values(carried).execute();
}
