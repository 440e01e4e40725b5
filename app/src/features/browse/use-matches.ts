import { matchesFilter, matchKey, searchFor } from '@tiffin/core';
import { useMemo } from 'react';
import type { KitchenSummary } from '../../api/kitchens';
import type { BrowseChoices } from './browse-choices';

const searchKeys = new WeakMap<KitchenSummary, string>();

/** Made at the first search and not before, so that a large city still opens at once. */
function searchKeyOf(kitchen: KitchenSummary) {
  const key =
    searchKeys.get(kitchen) ?? matchKey([kitchen.name, ...Object.values(kitchen.dishes)].join(' '));
  searchKeys.set(kitchen, key);
  return key;
}

export function useMatches(
  kitchens: readonly KitchenSummary[],
  { areaIds, diet, cheapestFirst }: BrowseChoices,
  search: string,
): KitchenSummary[] {
  const ordered = useMemo(
    () => (cheapestFirst ? [...kitchens].sort((a, b) => a.lowestPrice - b.lowestPrice) : kitchens),
    [kitchens, cheapestFirst],
  );
  return useMemo(() => {
    const isFound = searchFor(search);
    return ordered.filter(
      (kitchen) =>
        matchesFilter(kitchen, { areaIds, diet }) &&
        (search === '' || isFound(searchKeyOf(kitchen))),
    );
  }, [ordered, areaIds, diet, search]);
}
