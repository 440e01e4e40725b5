import { dateAt, minuteMs, type IsoDate } from '@tiffin/core';
import * as v from 'valibot';
import { createSavedStore, useStore } from '../platform/store';

/** How far the server's clock is ahead of this device's. The server decides what today is. */
export const clockOffset = createSavedStore({
  key: 'clock-offset',
  schema: v.number(),
  initial: 0,
});

export const toServerTime = (deviceTime: number): number => deviceTime + clockOffset.get();

function followClock(listener: () => void) {
  const timer = setInterval(listener, 5_000);
  const stop = clockOffset.subscribe(listener);
  return () => {
    clearInterval(timer);
    stop();
  };
}

const useClock = <T>(read: (now: number) => T) =>
  useStore({ subscribe: followClock, get: () => read(toServerTime(Date.now())) });

/** The server's time in epoch milliseconds, to the minute. */
export const useNow = (): number => useClock((now) => now - (now % minuteMs));

export const useToday = (): IsoDate => useClock(dateAt);
