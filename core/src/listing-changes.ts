import type { Listing } from './listing';
import { dishFor } from './menu';
import { days, meals, type Day, type Meal } from './vocabulary';

/** The fields of a listing that hold one value each. */
export const plainFields = [
  'name',
  'contactPhone',
  'diet',
  'priceOneMeal',
  'priceTwoMeal',
  'priceThreeMeal',
  'fssaiNumber',
] as const;

export type ListingChange =
  | { field: (typeof plainFields)[number]; before?: string | number; after?: string | number }
  | { field: 'areaIds'; added: string[]; removed: string[] }
  | { field: 'menu'; day: Day; meal: Meal; before?: string; after?: string };

/** Empty when the two listings say the same. */
export function listingChanges(before: Listing, after: Listing): ListingChange[] {
  const differs = (change: { before?: unknown; after?: unknown }): boolean =>
    change.before !== change.after;
  const added = after.areaIds.filter((id) => !before.areaIds.includes(id));
  const removed = before.areaIds.filter((id) => !after.areaIds.includes(id));
  const cells = days.flatMap((day) =>
    meals.map((meal) => ({
      field: 'menu' as const,
      day,
      meal,
      before: dishFor(before.menu, day, meal),
      after: dishFor(after.menu, day, meal),
    })),
  );
  return [
    ...plainFields
      .map((field) => ({ field, before: before[field], after: after[field] }))
      .filter(differs),
    ...(added.length + removed.length > 0 ? [{ field: 'areaIds' as const, added, removed }] : []),
    ...cells.filter(differs),
  ];
}
