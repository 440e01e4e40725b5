import { useAreas, type Area } from '../../api/kitchens';
import { useManagedKitchen, type ManagedKitchen } from '../../api/managed-kitchen';
import type { QueryLike } from '../../components/query-state';

interface Served {
  kitchen: ManagedKitchen | undefined;
  areas: Area[] | undefined;
  /** The query to show the state of, until there are areas. */
  waitingFor: QueryLike<unknown>;
}

/** Where a regular can live: the areas of the live listing, and of an edit under review. */
export function useServedAreas(): Served {
  const kitchenQuery = useManagedKitchen();
  const areasQuery = useAreas();
  const kitchen = kitchenQuery.data;
  const ids = kitchen && [...kitchen.listing.areaIds, ...(kitchen.live?.areaIds ?? [])];
  return {
    kitchen,
    areas: ids && areasQuery.data?.areas.filter(({ id }) => ids.includes(id)),
    waitingFor: kitchen ? areasQuery : kitchenQuery,
  };
}
