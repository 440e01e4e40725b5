import { setImmediate } from 'node:timers/promises';

let end: Promise<void> | undefined;

/** Settles once this turn of the event loop has read its sockets, for all who wait at once. */
export const endOfTurn = (): Promise<void> =>
  (end ??= setImmediate().then(() => {
    end = undefined;
  }));
