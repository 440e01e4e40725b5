import { addDays, minuteMs, type IsoDate } from '@tiffin/core';
import { useEffect } from 'react';
import type { Answer } from './answers';
import { useToday } from './clock';
import { useKitchenId } from './managed-kitchen';
import { useApiQuery, type ApiQuery } from './queries';
import { queryClient } from './query-client';

export type DaySheet = Answer<'/kitchens/{id}/sheet'>;
export type SheetMeal = DaySheet['meals'][number];
export type Delivery = SheetMeal['deliveries'][number];

export const sheetsKey = ['owner', 'sheet'] as const;

/** Today's and tomorrow's are kept on the device, and follow the diners' skips. */
export function useSheet(date: IsoDate): ApiQuery<DaySheet> {
  const id = useKitchenId();
  const today = useToday();
  const isNear = date === today || date === addDays(today, 1);
  return useApiQuery({
    key: [...sheetsKey, date],
    stored: isNear,
    pollMs: isNear ? 2 * minuteMs : undefined,
    call: (api) => api.GET('/kitchens/{id}/sheet', { params: { path: { id }, query: { date } } }),
  });
}

/** Keeps today's and tomorrow's sheets ready for offline, and drops older ones. Gives today's. */
export function useNearSheets(): DaySheet | undefined {
  const today = useToday();
  useSheet(addDays(today, 1));
  useEffect(() => {
    queryClient.removeQueries({
      queryKey: sheetsKey,
      type: 'inactive',
      predicate: ({ queryKey: [, , date] }) => typeof date === 'string' && date < today,
    });
  }, [today]);
  return useSheet(today).data;
}
