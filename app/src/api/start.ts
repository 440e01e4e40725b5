import type { Store } from '../platform/store';
import { clockOffset } from './clock';
import { clearDrafts, drafts } from './drafts';
import { queryClient, watchDevice } from './query-client';
import type { Scope } from './scope';
import { dinerSession, ownerSession } from './sessions';
import { restoreQueries } from './stored-queries';

/** However a session ends or changes hands, its private answers and drafts go with it. */
function eraseWith<T>(session: Store<T | null>, holderOf: (session: T) => string, owned: Scope[]) {
  const holder = () => {
    const current = session.get();
    return current && holderOf(current);
  };
  const erase = () => {
    for (const scope of owned) {
      queryClient.removeQueries({ queryKey: [scope] });
      clearDrafts([scope]);
    }
  };
  let last = holder();
  if (last === null) erase();
  session.subscribe(() => {
    if (last !== null && last !== holder()) erase();
    last = holder();
  });
}

/** Reads everything that the device has stored. The first screen waits for it. */
export async function startApi(): Promise<void> {
  watchDevice();
  await Promise.all([
    dinerSession.loaded,
    ownerSession.loaded,
    clockOffset.loaded,
    drafts.loaded,
    restoreQueries(),
  ]);
  eraseWith(dinerSession, ({ user }) => user.id, ['diner', 'reviewer']);
  eraseWith(ownerSession, ({ kitchenId }) => kitchenId, ['owner']);
}
