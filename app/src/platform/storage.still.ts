import type { KeyValue } from './key-value';

/** A still is drawn for a device that has stored nothing. */
export const storage: KeyValue = {
  getItem: () => Promise.resolve(null),
  setItem: () => Promise.resolve(),
  removeItem: () => Promise.resolve(),
};
