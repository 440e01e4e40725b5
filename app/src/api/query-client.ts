import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { watchConnection } from '../platform/network';
import { useStore } from '../platform/store';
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

/** Has queries refresh when the connection, or the app, comes back. */
export function watchDevice(): void {
  onlineManager.setEventListener(watchConnection);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

const connection = {
  subscribe: (listener: () => void) => onlineManager.subscribe(listener),
  get: () => onlineManager.isOnline(),
};

export const useOnline = (): boolean => useStore(connection);

/** Fetches again whatever is on screen from this scope. */
export const refreshScope = (scope: Scope): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: [scope] });
