import * as v from 'valibot';
import { datesFrom, type IsoDate } from './dates';
import { dateField, mealsField } from './fields';
import { meals, type Meal } from './vocabulary';

/** One meal of one day. */
export interface Slot {
  date: IsoDate;
  meal: Meal;
}

/** Identifies a slot, and sorts in the order that slots are eaten. */
export const slotKey = ({ date, meal }: Slot): string => `${date}/${meals.indexOf(meal)}`;

export const slotRangeFields = { from: dateField, to: dateField, meals: v.optional(mealsField) };

/** Both ends are included, and no `meals` means all three. */
export interface SlotRange {
  from: IsoDate;
  to: IsoDate;
  meals?: readonly Meal[];
}

export const slotsIn = (range: SlotRange): Slot[] =>
  datesFrom(range.from, range.to).flatMap((date) =>
    (range.meals ?? meals).map((meal) => ({ date, meal })),
  );
