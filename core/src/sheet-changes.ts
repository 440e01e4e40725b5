import * as v from 'valibot';
import { meals, type Meal } from './vocabulary';

interface SheetMeal<Person> {
  meal: Meal;
  closed: boolean;
  deliveries: readonly Person[];
  skipped: readonly Person[];
}

interface Identified {
  requestId: string;
}

/** Who was due each meal when a sheet was read. Ids alone, so that no name outlives an erasure. */
export const sheetLookSchema = v.record(v.picklist(meals), v.array(v.string()));
export type SheetLook = v.InferOutput<typeof sheetLookSchema>;

export const lookAt = (sheetMeals: readonly SheetMeal<Identified>[]): SheetLook =>
  Object.fromEntries(
    sheetMeals.map(({ meal, deliveries }) => [meal, deliveries.map(({ requestId }) => requestId)]),
  );

/** The same look, with one person's meal as the cook has just set it herself. */
export function withDue(look: SheetLook, meal: Meal, requestId: string, due: boolean): SheetLook {
  const others = (look[meal] ?? []).filter((id) => id !== requestId);
  return { ...look, [meal]: due ? [...others, requestId] : others };
}

export interface MealChange<Person> {
  meal: Meal;
  before: number;
  now: number;
  added: Person[];
  skipped: Person[];
  /** How many left the list without skipping, as when a plan ends. */
  gone: number;
}

/** The open meals whose people differ from that look, even where the count is the same. */
export function changesSince<Person extends Identified>(
  look: SheetLook,
  sheetMeals: readonly SheetMeal<Person>[],
): MealChange<Person>[] {
  return sheetMeals.flatMap(({ meal, closed, deliveries, skipped: allSkipped }) => {
    const seen = new Set(look[meal]);
    const added = deliveries.filter(({ requestId }) => !seen.has(requestId));
    const skipped = allSkipped.filter(({ requestId }) => seen.has(requestId));
    const gone = seen.size - (deliveries.length - added.length) - skipped.length;
    return closed || added.length + skipped.length + gone === 0
      ? []
      : [{ meal, before: seen.size, now: deliveries.length, added, skipped, gone }];
  });
}
