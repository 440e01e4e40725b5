import type { Answer } from './answers';
import { useApiQuery, type ApiQuery } from './queries';
import type { Key } from './scope';

export type Area = Answer<'/areas'>['areas'][number];
export type KitchenSummary = Answer<'/kitchens'>['kitchens'][number];
export type Kitchen = Answer<'/kitchens/{id}'>;

export const areasKey = ['public', 'areas'] as const;
export const kitchensKey = ['browse', 'kitchens'] as const;
export const kitchenKey = (id: string): Key => ['public', 'kitchen', id];

/** The active areas. */
export const useAreas = (): ApiQuery<Answer<'/areas'>> =>
  useApiQuery({ key: areasKey, stored: true, call: (api) => api.GET('/areas') });

/** Every listed kitchen. Filters, search and sorting happen on the device. */
export const useKitchens = (): ApiQuery<Answer<'/kitchens'>> =>
  useApiQuery({ key: kitchensKey, stored: true, call: (api) => api.GET('/kitchens') });

export const useKitchen = (id: string): ApiQuery<Kitchen> =>
  useApiQuery({
    key: kitchenKey(id),
    stored: true,
    call: (api) => api.GET('/kitchens/{id}', { params: { path: { id } } }),
  });
