import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { watchConnection } from '../platform/network';
import { isTemporary } from './api-error';
import type { Scope } from './scope';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Offline, a read fails at once, so that its screen can say so. It is tried again later.
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      refetchInterval: (query) => isTemporary(query.state.error) && 20_000,
    },
    // By default a write made offline is queued and sent later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

onlineManager.setEventListener(watchConnection);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

const followConnection = (listener: () => void) => onlineManager.subscribe(listener);

export const useOnline = (): boolean =>
  useSyncExternalStore(followConnection, () => onlineManager.isOnline());

/** Fetches again whatever is on screen from this scope. */
export const refreshScope = (scope: Scope): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: [scope] });
