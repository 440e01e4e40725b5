import type { Answer } from './answers';
import { useApiQuery, usePagedQuery, type ApiQuery, type PagedQuery } from './queries';

export type Reviewed = Answer<'/review/kitchens/{id}'>;
export type Report = Answer<'/review/reports'>['reports'][number];

/** Inactive areas too, which a listing may still name. */
export const useAllAreas = (): ApiQuery<Answer<'/review/areas'>> =>
  useApiQuery({ key: ['reviewer', 'areas'], call: (api) => api.GET('/review/areas') });

export const useQueue = (): PagedQuery<Reviewed> =>
  usePagedQuery({
    key: ['reviewer', 'queue'],
    call: (api, after) => api.GET('/review/queue', { params: { query: { after } } }),
    items: (page) => page.listings,
  });

export const useReports = (): PagedQuery<Report> =>
  usePagedQuery({
    key: ['reviewer', 'reports'],
    call: (api, after) => api.GET('/review/reports', { params: { query: { after } } }),
    items: (page) => page.reports,
  });
