import { useSyncExternalStore } from 'react';
import * as v from 'valibot';
import type { KeyValue } from './key-value';
import { storage } from './storage';

/** One value that lives outside React and that components can follow. */
export interface Store<T> {
  get: () => T;
  set: (value: T) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createStore<T>(initial: T): Store<T> {
  let value = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      value = next;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useStore<T>(store: Omit<Store<T>, 'set'>): T {
  return useSyncExternalStore(store.subscribe, store.get, store.get);
}

interface SavedOptions<T> {
  key: string;
  schema: v.GenericSchema<unknown, T>;
  initial: T;
  place?: KeyValue;
  /** A value for which this is false lasts only until the app closes. */
  keep?: (value: T) => boolean;
}

export interface SavedStore<T> extends Store<T> {
  /** Settles once the saved value has been read. Never rejects. */
  loaded: Promise<void>;
}

/** A store that outlives the app. A saved value that is corrupt or of another shape is ignored. */
export function createSavedStore<T>({
  key,
  schema,
  initial,
  place = storage,
  keep = (value) => value !== null,
}: SavedOptions<T>): SavedStore<T> {
  const store = createStore(initial);
  return {
    ...store,
    set(value) {
      store.set(value);
      const saving = keep(value)
        ? place.setItem(key, JSON.stringify(value))
        : place.removeItem(key);
      saving.catch(console.warn);
    },
    loaded: place
      .getItem(key)
      .then((text) => {
        if (text !== null && store.get() === initial) store.set(v.parse(schema, JSON.parse(text)));
      })
      .catch(console.warn),
  };
}
