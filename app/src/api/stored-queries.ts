import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate, hydrate, type DehydratedState, type Query } from '@tanstack/react-query';
import { storage } from '../platform/storage';
import { isTemporary } from './api-error';
import { queryClient } from './query-client';
import { scopes, type Scope } from './scope';
import { ownerSession } from './sessions';

/** Change this when a stored answer changes its shape, and older copies are dropped. */
const buster = '1';
const queriesPerScope = 60;
const startedAt = Date.now();

/** A failed refresh must not drop the copy, but a refusal, such as a 404, must. */
function isWorthStoring({ meta, state, queryKey }: Query) {
  if (queryKey[0] === 'owner' && !ownerSession.get()?.deviceToken) return false;
  return (
    meta?.stored === true && state.data !== undefined && (!state.error || isTemporary(state.error))
  );
}

/** The scope's newest answers, without the errors that came after them. Never any write. */
function copyOf(scope: Scope): DehydratedState {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: (query) => query.queryKey[0] === scope && isWorthStoring(query),
  });
  return {
    mutations: [],
    queries: queries
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(0, queriesPerScope)
      .map((query) => ({
        ...query,
        state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
      })),
  };
}

async function storeScope(scope: Scope) {
  const persister = createAsyncStoragePersister({
    storage,
    key: `queries.${scope}`,
    throttleTime: 0,
  });
  try {
    const copy = await persister.restoreClient();
    if (copy?.buster === buster)
      hydrate(queryClient, copy.clientState, { defaultOptions: { queries: { gcTime: Infinity } } });
  } catch (error) {
    // The next answer overwrites a corrupt copy.
    console.warn(error);
  }

  queryClient.getQueryCache().subscribe((event) => {
    const { queryKey, meta } = event.query as Query;
    const settled = event.type === 'updated' && ['success', 'error'].includes(event.action.type);
    if ((settled || event.type === 'removed') && queryKey[0] === scope && meta?.stored) {
      void persister.persistClient({ buster, timestamp: Date.now(), clientState: copyOf(scope) });
    }
  });
}

/** Reads the stored answers, then keeps them current. Each scope is written only when it changes. */
export async function restoreQueries(): Promise<void> {
  await Promise.all(scopes.map(storeScope));
}

/** After a crash, drops what an earlier run stored, in case that was the cause. Says if there was any. */
export function dropRestoredQueries(): boolean {
  const cache = queryClient.getQueryCache();
  const restored = cache.findAll({
    predicate: ({ state }) => state.data !== undefined && !(state.dataUpdatedAt >= startedAt),
  });
  for (const query of restored) cache.remove(query);
  return restored.length > 0;
}
