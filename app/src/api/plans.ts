import type { IsoDate } from '@tiffin/core';
import type { Answer } from './answers';
import { useApiQuery, type ApiQuery } from './queries';

/** A plan has two sides, which use the same routes. */
export type Party = 'diner' | 'owner';

export type PlanRequest = Answer<'/requests/{id}'>;
export type Tally = Answer<'/requests/{id}/tally'>;
export type PlanMeal = Tally['meals'][number];

export const useRequest = (party: Party, id: string): ApiQuery<PlanRequest> =>
  useApiQuery({
    key: [party, 'request', id],
    stored: party === 'diner',
    call: (api) => api.GET('/requests/{id}', { params: { path: { id } } }),
  });

/** The plan month that starts on this day. */
export const useTally = (party: Party, id: string, date: IsoDate): ApiQuery<Tally> =>
  useApiQuery({
    key: [party, 'tally', id, date],
    stored: party === 'diner',
    call: (api) => api.GET('/requests/{id}/tally', { params: { path: { id }, query: { date } } }),
  });
