import { matchKey } from './text';
import type { Diet } from './vocabulary';

export interface KitchenFilter {
  /** Any of them; none means all. */
  areaIds: readonly string[];
  diet?: Diet;
}

export const matchesFilter = (
  kitchen: { diet: Diet; areaIds: readonly string[] },
  { areaIds, diet }: KitchenFilter,
): boolean =>
  (diet === undefined || kitchen.diet === diet) &&
  (areaIds.length === 0 || kitchen.areaIds.some((id) => areaIds.includes(id)));

/** A test for a `matchKey`: true when it holds every word of `query`, in any order. */
export function searchFor(query: string): (key: string) => boolean {
  const words = matchKey(query).split(' ');
  return (key) => words.every((word) => key.includes(word));
}

/** The names of those of `areas` that have one of these ids. */
export const areaNames = (
  areas: readonly { id: string; name: string }[] | undefined,
  ids: readonly string[],
): string[] => (areas ?? []).filter((area) => ids.includes(area.id)).map((area) => area.name);
