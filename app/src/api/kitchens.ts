import type { Answer } from './answers';
import { prefetch, useApiQuery, type ApiQuery, type QueryOf } from './queries';

export type Area = Answer<'/areas'>['areas'][number];
export type KitchenSummary = Answer<'/kitchens'>['kitchens'][number];
export type Kitchen = Answer<'/kitchens/{id}'>;

// Fresh for long enough that Browse takes the answers of `prefetchBrowse`.
const shared = { stored: true, freshMs: 2_000 };
const areasQuery: QueryOf<Answer<'/areas'>> = {
  ...shared,
  key: ['public', 'areas'],
  call: (api) => api.GET('/areas'),
};
const kitchensQuery: QueryOf<Answer<'/kitchens'>> = {
  ...shared,
  key: ['browse', 'kitchens'],
  call: (api) => api.GET('/kitchens'),
};

/** The active areas. */
export const useAreas = (): ApiQuery<Answer<'/areas'>> => useApiQuery(areasQuery);

/** Every listed kitchen. Filters, search and sorting happen on the device. */
export const useKitchens = (): ApiQuery<Answer<'/kitchens'>> => useApiQuery(kitchensQuery);

/** Asks while the language is still loading, and so saves the first visit a round trip. */
export function prefetchBrowse(): void {
  prefetch(kitchensQuery);
  prefetch(areasQuery);
}

export const useKitchen = (id: string): ApiQuery<Kitchen> =>
  useApiQuery({
    key: ['public', 'kitchen', id],
    stored: true,
    call: (api) => api.GET('/kitchens/{id}', { params: { path: { id } } }),
  });

/** The names of those of `areas` that have one of these ids. */
export const areaNames = (areas: readonly Area[] | undefined, ids: readonly string[]): string[] =>
  (areas ?? []).filter((area) => ids.includes(area.id)).map((area) => area.name);
