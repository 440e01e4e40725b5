import { minuteMs } from '@tiffin/core';
import type { Answer } from './answers';
import { useKitchenId } from './managed-kitchen';
import type { PlanRequest } from './plans';
import { useApiQuery, usePagedQuery, type ApiQuery, type PagedQuery } from './queries';

/** The first page is enough: answering a request makes room for the next. */
export function useWaitingRequests(): ApiQuery<Answer<'/kitchens/{id}/requests'>> {
  const id = useKitchenId();
  return useApiQuery({
    key: ['owner', 'requests', 'waiting'],
    pollMs: minuteMs,
    call: (api) =>
      api.GET('/kitchens/{id}/requests', { params: { path: { id }, query: { group: 'waiting' } } }),
  });
}

export const useWaitingCount = (): number => useWaitingRequests().data?.requests.length ?? 0;

export function useKitchenRequests(
  group: 'running' | 'past',
  enabled = true,
): PagedQuery<PlanRequest> {
  const id = useKitchenId();
  return usePagedQuery({
    key: ['owner', 'requests', group],
    enabled,
    call: (api, after) =>
      api.GET('/kitchens/{id}/requests', { params: { path: { id }, query: { group, after } } }),
    items: (page) => page.requests,
  });
}
