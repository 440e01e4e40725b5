import { cutoffAt, type Cutoffs } from './cutoffs';
import { addDays, dateAt, dayOf, type IsoDate } from './dates';
import { dishFor, type Menu } from './menu';
import { slotKey, slotsIn, type Slot, type SlotRange } from './slots';
import type { Meal } from './vocabulary';

/** An accepted request, or a regular's standing order. */
export interface Plan {
  meals: readonly Meal[];
  firstSlot: Slot;
  lastDay: IsoDate | null;
}

/** A kitchen's history, kept by day so that a later change cannot reach an earlier count. */
export interface KitchenCalendar {
  /** Newest first, each with the day on which it went live. */
  menus: readonly { from: IsoDate; menu: Menu }[];
  /** By `slotKey`. */
  closures: ReadonlySet<string>;
  /** `until` is the day on which the kitchen came back. */
  hidden: readonly { from: IsoDate; until: IsoDate | null }[];
}

export const mealStates = ['due', 'skipped', 'closed'] as const;
export type MealState = (typeof mealStates)[number];

export interface PlanMeal extends Slot {
  dish: string;
  state: MealState;
}

export const isInPlan = (plan: Plan, slot: Slot): boolean =>
  plan.meals.includes(slot.meal) &&
  slotKey(slot) >= slotKey(plan.firstSlot) &&
  (plan.lastDay === null || slot.date <= plan.lastDay);

export interface KitchenMeal extends Slot {
  dish: string | undefined;
  closed: boolean;
}

/** What the kitchen cooks in each slot of the range, whoever eats it. */
export const kitchenMeals = (calendar: KitchenCalendar, range: SlotRange): KitchenMeal[] =>
  slotsIn(range).map((slot) => {
    const menu = calendar.menus.find(({ from }) => from <= slot.date)?.menu ?? [];
    const hidden = calendar.hidden.some(
      ({ from, until }) => from <= slot.date && (until === null || slot.date < until),
    );
    return {
      ...slot,
      dish: dishFor(menu, dayOf(slot.date), slot.meal),
      closed: hidden || calendar.closures.has(slotKey(slot)),
    };
  });

/**
 * The one rule for what is due, behind every sheet, tally and calendar.
 * Only meals with a dish count, and closed beats skipped.
 */
export const planMeals = (
  plan: Plan,
  cooked: readonly KitchenMeal[],
  skips: ReadonlySet<string>,
): PlanMeal[] =>
  cooked.flatMap(({ dish, closed, ...slot }): PlanMeal[] => {
    if (dish === undefined || !isInPlan(plan, slot)) return [];
    return [
      { ...slot, dish, state: closed ? 'closed' : skips.has(slotKey(slot)) ? 'skipped' : 'due' },
    ];
  });

export function tallyOf(counted: readonly { state: MealState }[]): Record<MealState, number> {
  const tally = { due: 0, skipped: 0, closed: 0 };
  for (const { state } of counted) tally[state] += 1;
  return tally;
}

/** Accepted on or after its start date, a plan begins with the first meal whose cut-off is ahead. */
export function firstSlotOf(
  request: { startDate: IsoDate; meals: readonly Meal[] },
  cutoffs: Cutoffs,
  acceptedAt: number,
): Slot {
  const today = dateAt(acceptedAt);
  if (today < request.startDate) return { date: request.startDate, meal: 'breakfast' };
  const soon = slotsIn({ from: today, to: addDays(today, 1), meals: request.meals });
  // No cut-off is earlier than the day before its meal, so the day after tomorrow is always open.
  return (
    soon.find((slot) => cutoffAt(cutoffs, slot) > acceptedAt) ?? {
      date: addDays(today, 2),
      meal: 'breakfast',
    }
  );
}
