import type { Cutoffs } from '@tiffin/core';
import type { ApiError } from './api-error';
import { useKitchenId, type ManagedKitchen } from './managed-kitchen';
import { useApiMutation, type ApiMutation } from './mutations';

interface Settings {
  paused?: boolean;
  full?: boolean;
  cutoffs?: Cutoffs;
}

export function useSettings(
  onError?: (error: ApiError) => void,
): ApiMutation<Settings, ManagedKitchen> {
  const id = useKitchenId();
  return useApiMutation({
    as: 'owner',
    call: (api, body: Settings) =>
      api.PATCH('/kitchens/{id}/settings', { params: { path: { id } }, body }),
    onError,
  });
}
