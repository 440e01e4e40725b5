import type { Answer } from './answers';
import { useApiQuery, type ApiQuery } from './queries';
import { useOwner } from './sessions';

export type ManagedKitchen = Answer<'/kitchens/{id}/manage'>;

/** The open kitchen's id. For screens whose route has the `owner` access. */
export const useKitchenId = (): string => useOwner()?.kitchenId ?? '';

export function useManagedKitchen(): ApiQuery<ManagedKitchen> {
  const id = useKitchenId();
  return useApiQuery({
    key: ['owner', 'kitchen'],
    call: (api) => api.GET('/kitchens/{id}/manage', { params: { path: { id } } }),
  });
}
