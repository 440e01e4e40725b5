import type { Answer } from '../../api/answers';
import { useApiQuery, type ApiQuery } from '../../api/queries';

export type Reviewed = Answer<'/review/kitchens/{id}'>;

/** Inactive areas too, which a listing may still name. */
export const useAllAreas = (): ApiQuery<Answer<'/review/areas'>> =>
  useApiQuery({ key: ['reviewer', 'areas'], call: (api) => api.GET('/review/areas') });
