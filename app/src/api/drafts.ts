import * as v from 'valibot';
import { createSavedStore } from '../platform/store';
import type { Key } from './scope';

export const drafts = createSavedStore({
  key: 'drafts',
  schema: v.record(v.string(), v.unknown()),
  initial: {},
});

const pathOf = (key: Key) => `${key.join('/')}/`;

/** What was last typed under this key, if it still has this shape. */
export function readDraft<T>(key: Key, shape: v.GenericSchema<unknown, T>): T | undefined {
  const draft = v.safeParse(shape, drafts.get()[pathOf(key)]);
  return draft.success ? draft.output : undefined;
}

export function saveDraft(key: Key, value: unknown): void {
  drafts.set({ ...drafts.get(), [pathOf(key)]: value });
}

/** Drops the drafts whose keys start with this one, or those of them whose rest passes the test. */
export function clearDrafts(key: Key, test: (rest: string) => boolean = () => true): void {
  const start = pathOf(key);
  const kept = Object.entries(drafts.get()).filter(
    ([path]) => !(path.startsWith(start) && test(path.slice(start.length))),
  );
  drafts.set(Object.fromEntries(kept));
}
