import { addDays, type IsoDate } from './dates';
import type { Slot } from './slots';
import { inMealOrder, type Meal } from './vocabulary';

export interface SlotRun {
  from: IsoDate;
  to: IsoDate;
  meals: Meal[];
}

/** Joins days that follow one another and have the same meals. Takes slots in date order. */
export function slotRuns(slots: readonly Slot[]): SlotRun[] {
  const days = new Map<IsoDate, Meal[]>();
  for (const { date, meal } of slots)
    days.set(date, inMealOrder([...(days.get(date) ?? []), meal]));

  const runs: SlotRun[] = [];
  for (const [date, meals] of days) {
    const last = runs.at(-1);
    if (last?.to === addDays(date, -1) && last.meals.join() === meals.join()) last.to = date;
    else runs.push({ from: date, to: date, meals });
  }
  return runs;
}
