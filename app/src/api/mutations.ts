import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { newId } from '../platform/ids';
import type { ApiError } from './api-error';
import { orThrow, send, type Api, type Reply } from './client';
import { queryClient } from './query-client';
import type { Key, Scope } from './scope';

interface Options<Input, T> {
  as: Scope;
  call: (api: Api, input: Input) => Reply<T>;
  /** The queries to fetch again, by the start of their keys. By default, all of the same scope. */
  refresh?: readonly Key[];
  onSuccess?: (answer: T, input: Input) => void;
  onError?: (error: ApiError) => void;
}

export type ApiMutation<Input, T> = UseMutationResult<T, ApiError, Input>;

/**
 * A write. Every try carries the same Idempotency-Key until one succeeds, so a retry after a lost
 * reply happens once. It stays pending until the screens that it changed are true again.
 */
export function useApiMutation<T, Input = void>({
  as,
  call,
  refresh = [[as]],
  onSuccess,
  onError,
}: Options<Input, T>): ApiMutation<Input, T> {
  const idempotencyKey = useRef<string>(undefined);
  return useMutation<T, ApiError, Input>({
    async mutationFn(input) {
      idempotencyKey.current ??= newId();
      const result = await send(as, (api) => call(api, input), idempotencyKey.current);
      if (result.isOk()) idempotencyKey.current = undefined;
      // A refusal may mean that someone else got there first, and a lost reply may hide a success.
      const refreshing = Promise.all(
        refresh.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
      );
      if (result.isOk() || result.error.status === 409) await refreshing;
      return orThrow(result);
    },
    onSuccess,
    onError,
  });
}
