import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiError } from './api-error';
import { orThrow, send, type Api, type Call, type Reply } from './client';
import type { Key } from './scope';

interface Options {
  /** Its first part chooses the token that the call carries. */
  key: Key;
  enabled?: boolean;
  /** Shows the last key's answer while a new one loads, as when searching. */
  keepPrevious?: boolean;
  /** Keeps the answer on the device. An owner's is kept only on a remembered device. */
  stored?: boolean;
  /** Asks again this often while the app is in front. */
  pollMs?: number;
}

function settingsOf({ key, enabled, keepPrevious, stored, pollMs }: Options) {
  return {
    queryKey: key,
    enabled,
    meta: { stored },
    ...(stored && { gcTime: Infinity }),
    ...(pollMs && { refetchInterval: pollMs }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  };
}

export type ApiQuery<T> = UseQueryResult<T, ApiError>;

export function useApiQuery<T>({ call, ...options }: Options & { call: Call<T> }): ApiQuery<T> {
  return useQuery<T, ApiError>({
    ...settingsOf(options),
    queryFn: async () => orThrow(await send(options.key[0], call)),
  });
}

interface PagedOptions<Page, Item> extends Options {
  call: (api: Api, after: string | undefined) => Reply<Page>;
  items: (page: Page) => readonly Item[];
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[], ApiError>;

/** For routes that answer with a `next` cursor. `data` is the items of all pages so far. */
export function usePagedQuery<Page extends { next: string | null }, Item>({
  call,
  items,
  ...options
}: PagedOptions<Page, Item>): PagedQuery<Item> {
  return useInfiniteQuery<Page, ApiError, Item[], Key, string | undefined>({
    ...settingsOf(options),
    queryFn: async ({ pageParam }) =>
      orThrow(await send(options.key[0], (api) => call(api, pageParam))),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap(items),
  });
}
